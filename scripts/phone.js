import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { installIfStale } from './lib/install.js';
import { EXPO_CLI, ROOT, runCommand } from './lib/project.js';

await runCommand(async () => {
  await installIfStale();
  const { serve } = await import('./lib/serve.js');
  const { settings, port, stop } = await serve({ ...process.env, MODE: 'phone' });

  // --clear, because Metro caches the app config, and with it an earlier API_PORT.
  const args = ['start', '--clear', '--port', String(settings.devServerPort)];
  const expo = spawn(process.execPath, [EXPO_CLI, ...args, ...process.argv.slice(2)], {
    cwd: ROOT,
    // Not offline: Expo Go on an iPhone opens only a project whose developer is signed in.
    env: { EXPO_NO_TELEMETRY: '1', ...process.env, API_PORT: String(port) },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  const [code] = await once(expo, 'exit');
  await stop();
  process.exitCode = code ?? 0;
});
