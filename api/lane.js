import { withTabLock } from './tabLock';

/** The rest after a job throws, which means that it could not be done or could not be stored. */
const REST_AFTER_FAULT_MS = 30_000;

/**
 * Does one job at a time, across browser tabs too. `next()` gives the job that is due, if any.
 * `perform(job, signal)` resolves to how long to rest before the next, and is aborted when its job
 * stops being the one that is due. `onStall(isStalled)` tells of each rest after a job has thrown.
 */
export function createLane(name, { next, perform, onStall }) {
  let isRunning = false;
  let current = null;
  let endRest = () => {};

  const rest = (ms) =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, ms);
      endRest = () => {
        clearTimeout(timer);
        resolve();
      };
    });

  async function stall() {
    onStall(true);
    await rest(REST_AFTER_FAULT_MS);
    onStall(false);
  }

  async function takeTurn() {
    const job = next();
    if (!job) return;
    const control = new AbortController();
    current = { id: job.id, control };
    try {
      const restMs = await perform(job, control.signal);
      if (restMs && !control.signal.aborted) await rest(restMs);
    } catch {
      if (!control.signal.aborted) await stall();
    }
    current = null;
  }

  async function run() {
    isRunning = true;
    try {
      while (next()) await withTabLock(name, takeTurn);
    } finally {
      isRunning = false;
    }
  }

  return {
    /** To be called whenever `next()` may have changed. */
    update() {
      if (current && next()?.id !== current.id) {
        current.control.abort();
        endRest();
      }
      if (!isRunning) run();
    },

    /** Cuts a rest short. */
    hurry: () => endRest(),
  };
}
