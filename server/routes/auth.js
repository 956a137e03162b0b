import { z } from 'zod';
import { pairingCodeMatches } from '../accounts/secrets.js';
import { openSession } from '../accounts/sessions.js';
import { createUser, verifyCredentials } from '../accounts/users.js';
import { ApiError } from '../errors.js';
import { createAttemptLimits } from '../http/attempts.js';
import { replies } from './shapes.js';

const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Use an email of at most 254 characters.')
  .regex(/^[^\s@\0]+@[^\s@\0]+\.[^\s@\0]+$/, 'Enter an email like name@example.org.');
const password = z.string().max(200, 'Use a password of at most 200 characters.');

const signInBody = z.object({ email, password: password.min(1, 'Enter your password.') });
const signUpBody = z.object({
  email,
  password: password.min(8, 'Use a password of at least 8 characters.'),
  pairingCode: z.string().max(40).nullish().describe('Needed in phone mode'),
});
const response = replies({ 200: z.object({ userId: z.uuid(), token: z.string() }) });

export async function authRoutes(app, { db, settings }) {
  const limits = await createAttemptLimits(app, db, settings);
  const signedIn = async (userId) => ({ userId, token: await openSession(db, userId) });

  app.post('/auth/signup', {
    schema: { summary: 'Create an account and sign in', body: signUpBody, response },
    preHandler: limits.perAddress,
    async handler({ body }) {
      const { pairingCode } = settings;
      if (pairingCode && !pairingCodeMatches(body.pairingCode ?? '', pairingCode)) {
        throw new ApiError('pairing_code', { field: 'pairingCode' });
      }
      const userId = await createUser(db, body);
      if (!userId) throw new ApiError('email_taken', { field: 'email' });
      return signedIn(userId);
    },
  });

  app.post('/auth/signin', {
    schema: { summary: 'Sign in', body: signInBody, response },
    preHandler: [limits.perAddress, ...limits.perEmail],
    async handler(request) {
      const userId = await verifyCredentials(db, request.body);
      if (!userId) throw new ApiError('wrong_credentials');
      await limits.forgetGuesses(request);
      return signedIn(userId);
    },
  });
}
