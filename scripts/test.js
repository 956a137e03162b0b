import { installIfStale } from './lib/install.js';
import { npm, runCommand } from './lib/project.js';

await runCommand(async () => {
  await installIfStale();
  for (const script of ['lint', 'test:node', 'test:app']) await npm(['run', script]);
});
