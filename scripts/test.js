import { fetchEncoder } from './lib/encoder.js';
import { installIfStale } from './lib/install.js';
import { npm, runCommand } from './lib/project.js';

await runCommand(async () => {
  await installIfStale();
  const { readSettings } = await import('../server/settings.js');
  await fetchEncoder(readSettings(process.env).encoder);
  for (const script of ['lint', 'test:node', 'test:app']) await npm(['run', script]);
});
