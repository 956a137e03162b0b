import { z } from 'zod';
import { pairingCodeMatches, passwordMatches } from '../accounts/secrets.js';
import { openSession } from '../accounts/sessions.js';
import { createUser, findUser, replacePassword } from '../accounts/users.js';
import { ApiError } from '../errors.js';
import { createAttemptLimits } from '../http/attempts.js';
import { bearerToken, requireSession } from '../http/signedIn.js';
import { NO_CONTENT, replies } from './shapes.js';

const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Use an email of at most 254 characters.')
  .regex(/^[^\s@\0]+@[^\s@\0]+\.[^\s@\0]+$/, 'Enter an email like name@example.org.');
const password = z.string().max(200, 'Use a password of at most 200 characters.');
const givenPassword = password.min(1, 'Enter your password.');
const newPassword = password.min(8, 'Use a password of at least 8 characters.');

const signInBody = z.object({ email, password: givenPassword });
const signUpBody = z.object({
  email,
  password: newPassword,
  pairingCode: z.string().max(40).nullish().describe('Needed in phone mode'),
});
const changeBody = z.object({ password: givenPassword, newPassword });
const response = replies({ 200: z.object({ userId: z.uuid(), token: z.string() }) });

const NOT_CURRENT = { field: 'password', message: 'That is not your current password.' };

export async function authRoutes(app, { db, settings }) {
  const limits = await createAttemptLimits(app, db, settings);

  app.decorateRequest('claimed', null);
  async function findClaimed(request) {
    const { email: address } = request.user ?? request.body;
    request.claimed = (await findUser(db, address)) ?? { email: address };
  }
  const limitGuesses = [limits.perAddress, findClaimed, ...limits.perEmail];

  async function requirePassword(request, refusal) {
    const isRight = await passwordMatches(request.body.password, request.claimed.passwordHash);
    if (!isRight) throw new ApiError('wrong_credentials', refusal);
    await limits.forgetGuesses(request);
  }

  async function signIn(user) {
    const token = await openSession(db, user);
    if (!token) throw new ApiError('wrong_credentials');
    return { userId: user.id, token };
  }

  app.post('/auth/signup', {
    schema: { summary: 'Create an account and sign in', body: signUpBody, response },
    preHandler: limits.perAddress,
    async handler({ body }) {
      const { pairingCode } = settings;
      if (pairingCode && !pairingCodeMatches(body.pairingCode ?? '', pairingCode)) {
        throw new ApiError('pairing_code', { field: 'pairingCode' });
      }
      const user = await createUser(db, body);
      if (!user) throw new ApiError('email_taken', { field: 'email' });
      return signIn(user);
    },
  });

  app.post('/auth/signin', {
    schema: { summary: 'Sign in', body: signInBody, response },
    preHandler: limitGuesses,
    async handler(request) {
      await requirePassword(request);
      return signIn(request.claimed);
    },
  });

  app.register(async (signedIn) => {
    requireSession(signedIn, db);
    signedIn.post('/auth/password', {
      schema: {
        summary: 'Change the password, and end every other session',
        body: changeBody,
        response: NO_CONTENT,
      },
      preHandler: limitGuesses,
      async handler(request, reply) {
        await requirePassword(request, NOT_CURRENT);
        const { id, passwordHash: checkedHash } = request.claimed;
        const terms = { checkedHash, keptToken: bearerToken(request) };
        const isChanged = await replacePassword(db, id, request.body.newPassword, terms);
        if (!isChanged) throw new ApiError('wrong_credentials', NOT_CURRENT);
        return reply.code(204).send();
      },
    });
  });
}
