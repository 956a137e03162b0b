import { networkAddresses } from '../../server/http/addresses.js';
import { describeError } from '../../server/http/logging.js';
import { readSettings } from '../../server/settings.js';
import { checkPortIsFree, startBackend } from '../../server/start.js';
import { fetchEncoder } from './encoder.js';

function greeting(settings, { port, recipient, reading }) {
  const host = settings.mode === 'production' ? settings.host : '127.0.0.1';
  const lines = [
    `Single Habit Tracker is at http://${host}:${port}`,
    `  Coach: ${settings.model ? `${settings.model.name} at ${recipient}` : 'built-in'}`,
    `  Reads messages: ${reading}`,
    `  Accounts: ${settings.databaseUrl ? 'PostgreSQL at DATABASE_URL' : settings.dataDir}`,
  ];
  if (settings.mode === 'production') lines.push(`  Public address: ${settings.publicUrl.origin}`);
  if (settings.mode === 'phone') {
    lines.push(
      ...networkAddresses().map((address) => `  On your network: http://${address}:${port}`),
      '  This is plain HTTP: others on the network could read it, so use a network that you trust.',
      `  Pairing code, for creating an account: ${settings.pairingCode}`,
    );
  }
  return lines.join('\n');
}

/** Node's own report would print the error's message and fields, which may quote a user. */
function crash(error) {
  console.error('The backend has crashed:', JSON.stringify(describeError(error), null, 2));
  process.exit(1);
}

/** Starts the backend, says where it is, and stops it cleanly on a signal. */
export async function serve(env, { beforeStart } = {}) {
  const settings = readSettings(env);
  await checkPortIsFree(settings);
  await beforeStart?.(settings);
  await fetchEncoder(settings.encoder);
  const backend = await startBackend(settings);
  process.on('uncaughtException', crash);

  // Ctrl-C arrives twice under npm: from the terminal, and passed on.
  let stopping;
  const stop = () => (stopping ??= backend.stop());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);

  console.log(greeting(settings, backend));
  return { settings, port: backend.port, stop };
}
