import { sweepSessions } from './accounts/sessions.js';
import { sweepCounters } from './db/counters.js';
import { sweepHistory } from './turns/history.js';

/** Deletes whatever has outlived its time. Safe to run in several processes at once. */
export async function sweep(db) {
  await sweepHistory(db);
  await sweepSessions(db);
  await sweepCounters(db);
}
