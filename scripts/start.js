import './lib/smallHeap.js';
import { installIfStale } from './lib/install.js';
import { runCommand } from './lib/project.js';
import { buildWebIfStale } from './lib/webBuild.js';

await runCommand(async () => {
  await installIfStale();
  const { serve } = await import('./lib/serve.js');
  // A WEB_DIR is somebody's own build, and is served as it is.
  await serve(process.env, { beforeStart: () => process.env.WEB_DIR || buildWebIfStale() });
});
