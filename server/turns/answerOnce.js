import { setTimeout as delay } from 'node:timers/promises';
import { ApiError } from '../errors.js';
import {
  CLAIM_SECONDS,
  claimAbandoned,
  claimNew,
  findRequest,
  releaseClaim,
  renewClaim,
  storeReply,
} from './history.js';

const POLL_MS = 150;
const RENEW_MS = (CLAIM_SECONDS * 1000) / 2;

async function answerUnderClaim(db, key, claim, answer) {
  // A missed renewal risks only a second model call, so it must not fail the turn.
  const renewal = setInterval(() => renewClaim(db, key, claim).catch(() => {}), RENEW_MS);
  try {
    const reply = await answer();
    await (reply.refused ? releaseClaim(db, key, claim) : storeReply(db, key, claim, reply));
    return reply;
  } catch (error) {
    await releaseClaim(db, key, claim);
    throw error;
  } finally {
    clearInterval(renewal);
  }
}

/**
 * Resolves to the one reply for `key`, calling `answer` only if no process has it or is working
 * on it. A repeat that arrives meanwhile waits, and takes over if the first try fails or dies.
 */
export async function answerOnce(db, { key, habitId, signal }, answer) {
  let claim = await claimNew(db, key, habitId);
  while (!claim) {
    signal.throwIfAborted();
    const earlier = await findRequest(db, key);
    if (!earlier) throw new ApiError('history_deleted');
    if (earlier.reply) return earlier.reply;
    claim = await claimAbandoned(db, key);
    if (!claim) await delay(POLL_MS);
  }
  return answerUnderClaim(db, key, claim, answer);
}
