import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { OperatorError } from '../errors.js';

// A holder refreshes its lock every second. One that is still running may only be busy, so it
// gets a minute; one that was killed is waited out.
const HOLDER_RUNNING = { stale: 60_000 };
const HOLDER_GONE = { stale: 3000, retries: { retries: 20, factor: 1, minTimeout: 250 } };

async function isRunning(pidFile) {
  try {
    const pid = Number(await readFile(pidFile, 'utf8'));
    return pid > 0 && pid !== process.pid && process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** Embedded PostgreSQL has no guard of its own against a second process. Resolves to the unlock. */
export async function lockFolder(folder) {
  const pidFile = join(folder, 'pid');
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const unlock = await lockfile.lock(folder, {
      lockfilePath: join(folder, 'lock'),
      update: 1000,
      ...((await isRunning(pidFile)) ? HOLDER_RUNNING : HOLDER_GONE),
    });
    await writeFile(pidFile, String(process.pid));
    return unlock;
  } catch (error) {
    throw new OperatorError(
      error.code === 'ELOCKED'
        ? `The data folder ${folder} is in use by another process: stop that one first, or set another DATA_DIR.`
        : `The data folder ${folder} cannot be used (${error.code}): set DATA_DIR to a folder that you can write to.`,
    );
  }
}
