import { callbackify } from 'node:util';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { digest } from '../accounts/secrets.js';
import { countUse, forgetUses } from '../db/counters.js';
import { ApiError } from '../errors.js';

const WINDOW_MS = 15 * 60 * 1000;
const GUESSES_FROM_ONE_ADDRESS = 10;
const GUESSES_FROM_ANYWHERE = 100;

const databaseStore = (db) =>
  class {
    incr(key, done, windowMs) {
      callbackify(countUse)(db, digest(key), windowMs, done);
    }

    child() {
      return this;
    }
  };

/**
 * Rate limits for the routes that take a password. `perEmail` reads `request.claimed`, the account
 * that the caller says is theirs. Keys are hashed, so no address or email is stored.
 */
export async function createAttemptLimits(app, db, { authAttempts }) {
  await app.register(rateLimit, { global: false, store: databaseStore(db), timeWindow: WINDOW_MS });

  function limit(max, keyGenerator) {
    const count = app.createRateLimit({ max, keyGenerator });
    return async (request, reply) => {
      const { isExceeded, ttlInSeconds } = await count(request);
      if (!isExceeded) return;
      reply.header('retry-after', ttlInSeconds);
      throw new ApiError('too_many_attempts');
    };
  }

  const routeKey = (request) => `${request.routeOptions.url} ${normalizeIP(request.ip)}`;
  // Guesses count against one password, so a new password starts with none.
  const emailKey = ({ claimed }) => `email ${claimed.email} ${claimed.passwordHash}`;
  const guesserKey = (request) => `${emailKey(request)} ${normalizeIP(request.ip)}`;

  return {
    perAddress: limit(authAttempts, routeKey),
    // The tight limit is for each address, so that one stranger cannot lock the owner out.
    perEmail: [limit(GUESSES_FROM_ONE_ADDRESS, guesserKey), limit(GUESSES_FROM_ANYWHERE, emailKey)],
    forgetGuesses: (request) =>
      Promise.all([guesserKey, emailKey].map((key) => forgetUses(db, digest(key(request))))),
  };
}
