import { once } from 'node:events';
import { ApiError } from '../errors.js';

/** Gives each turn a signal that aborts at its deadline, or sooner when the backend stops. */
export function createDeadlines(timeoutMs) {
  const running = new Set();
  return {
    async within(work) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(new ApiError('timeout')), timeoutMs);
      running.add(controller);
      try {
        return await work(controller.signal);
      } finally {
        clearTimeout(timer);
        running.delete(controller);
      }
    },

    /** The app retries these, since the fault is not in the request. */
    interruptAll() {
      for (const controller of running) controller.abort(new ApiError('coach_unavailable'));
    },
  };
}

/** Fails with the signal's own reason as soon as it aborts, however `work` takes the news. */
export async function untilAborted(signal, work) {
  signal.throwIfAborted();
  const aborted = once(signal, 'abort');
  try {
    return await Promise.race([aborted, work()]);
  } finally {
    signal.throwIfAborted();
  }
}
