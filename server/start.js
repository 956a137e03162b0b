import { once } from 'node:events';
import { createServer } from 'node:net';
import { buildApp } from './app.js';
import { createCoach } from './coach/index.js';
import { startReader } from './coach/reader/start.js';
import { openDatabase } from './db/open.js';
import { OperatorError } from './errors.js';
import { sweep } from './sweep.js';

const SWEEP_EVERY_MS = 60 * 60 * 1000;

function listenFailure(error, { host, port }) {
  return new OperatorError(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is in use: stop what is using it, or set PORT (a browser keeps data for each port, so the app will look empty on another).`
      : `Cannot listen on ${host}:${port} (${error.code}): check HOST and PORT.`,
  );
}

/** Lets a start fail on a taken port before it spends time on a build or a database. */
export async function checkPortIsFree(settings) {
  const probe = createServer().listen(settings.port, settings.host);
  await once(probe, 'listening').catch((error) => {
    throw listenFailure(error, settings);
  });
  await once(probe.close(), 'close');
}

/** Opens the database, starts the reader and listens. `stop` lets requests finish, then ends all three. */
export async function startBackend(settings) {
  const db = await openDatabase(settings);
  const reader = await startReader(settings.encoder);
  const coach = createCoach({ model: settings.model, reader });
  const app = await buildApp({ settings, db, coach });
  const trySweep = () => sweep(db).catch((error) => app.log.error({ err: error }, 'sweep failed'));
  await trySweep();
  const sweeper = setInterval(trySweep, SWEEP_EVERY_MS);

  async function stop() {
    clearInterval(sweeper);
    await app.close();
    await Promise.all([db.destroy(), reader.stop()]);
  }

  await app.listen({ host: settings.host, port: settings.port }).catch(async (error) => {
    await stop();
    throw listenFailure(error, settings);
  });
  return {
    port: app.server.address().port,
    recipient: coach.recipient,
    reading: reader.description,
    stop,
  };
}
