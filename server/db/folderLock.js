import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { OperatorError } from '../errors.js';
import { isDiskFull } from './failures.js';

// A holder refreshes its lock every second. One that is alive keeps it however long it has been
// suspended; one that was killed is waited out.
const HOLDER_ALIVE = { stale: Infinity };
const HOLDER_GONE = { stale: 3000, retries: { retries: 20, factor: 1, minTimeout: 250 } };

/**
 * A process id can pass to another program, above all after a power cut. So a holder also reserves
 * a loopback port, which carries nothing, and which the system frees only when the holder ends.
 */
async function reservePort(port) {
  const socket = createSocket('udp4').unref();
  await once(socket.bind(port, '127.0.0.1'), 'listening').catch((error) => {
    socket.close();
    throw error;
  });
  return socket;
}

async function holderIsAlive(folder) {
  const read = async (name) => Number(await readFile(join(folder, name), 'utf8'));
  try {
    process.kill(await read('pid'), 0);
    (await reservePort(await read('port'))).close();
    return false;
  } catch (error) {
    return error.code === 'EADDRINUSE';
  }
}

async function takeLock(folder) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const release = await lockfile.lock(folder, {
    lockfilePath: join(folder, 'lock'),
    update: 1000,
    ...((await holderIsAlive(folder)) ? HOLDER_ALIVE : HOLDER_GONE),
  });
  const socket = await reservePort(0);
  await writeFile(join(folder, 'pid'), String(process.pid));
  await writeFile(join(folder, 'port'), String(socket.address().port));
  return () => release().finally(() => socket.close());
}

/** Embedded PostgreSQL has no guard of its own against a second process. Resolves to the unlock. */
export const lockFolder = (folder) =>
  takeLock(folder).catch((error) => {
    if (isDiskFull(error)) throw error;
    throw new OperatorError(
      error.code === 'ELOCKED'
        ? `The data folder ${folder} is in use by another process: stop that one first, or set another DATA_DIR.`
        : `The data folder ${folder} cannot be used (${error.code}): set DATA_DIR to a folder that you can write to.`,
    );
  });
