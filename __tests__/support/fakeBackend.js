// The backend as jest sees it, in memory. It shows that the app handles each kind of answer. The
// browser tests, against the real backend, show that the calls are right.
import { randomUUID } from 'node:crypto';
import { ApiError } from '../../server/errors';

const REPLY = { evidence: [], proposal: null, safety: null, source: 'built-in' };

export const CANNED = {
  '/coach/messages': { ...REPLY, text: 'Keep it small today.', remember: [] },
  '/insights': { ...REPLY, text: 'A steady day.', frictionTags: [], suggestion: 'none' },
  '/reviews': {
    ...REPLY,
    patterns: 'Mornings went well.',
    frictionPoints: ['Late nights'],
    adjustment: 'Read with breakfast.',
    adjustmentType: 'timing',
  },
};

/** `calls` has every call that arrived: `{ method, path, params, body, userId }`. */
export const backend = {};

export function resetBackend() {
  Object.assign(backend, {
    recipient: 'built-in',
    sellsPremium: true,
    pairingCode: null,
    users: new Map(),
    sessions: new Map(),
    history: new Map(),
    calls: [],
  });
}

export const callsTo = (path) => backend.calls.filter((call) => call.path === path);

export const coachCalls = () => backend.calls.filter(({ path }) => path in CANNED);

/** A refusal as the real backend words it. */
export function problem(code, details) {
  const { statusCode, message, field } = new ApiError(code, details);
  return { status: statusCode, data: { code, message, field } };
}

const ok = (data) => ({ status: 200, data });
const NO_CONTENT = { status: 204, data: '' };

export function addUser({ email, password, granted = false }) {
  const user = { id: randomUUID(), email, password, granted, expiresAt: null };
  backend.users.set(user.id, user);
  return user;
}

export function openSession(user) {
  const token = randomUUID();
  backend.sessions.set(token, user.id);
  return { userId: user.id, token };
}

const userByEmail = (email) =>
  [...backend.users.values()].find((user) => user.email === email.trim().toLowerCase());

const isPremium = ({ granted, expiresAt }) => granted || Date.parse(expiresAt) > Date.now();

export const entitlementOf = (user) => ({
  entitlement: isPremium(user) ? 'premium' : 'free',
  checkedAt: new Date().toISOString(),
  expiresAt: isPremium(user) ? user.expiresAt : null,
  recipient: backend.recipient,
  sellsPremium: backend.sellsPremium,
});

const OPEN_ROUTES = {
  'GET /service': () =>
    ok({ needsPairingCode: Boolean(backend.pairingCode), recipient: backend.recipient }),

  'POST /auth/signup'({ body: { email, password, pairingCode } }) {
    if (backend.pairingCode && pairingCode !== backend.pairingCode) {
      return problem('pairing_code', { field: 'pairingCode' });
    }
    if (userByEmail(email)) return problem('email_taken', { field: 'email' });
    return ok(openSession(addUser({ email: email.trim().toLowerCase(), password })));
  },

  'POST /auth/signin'({ body: { email, password } }) {
    const user = userByEmail(email);
    return user?.password === password ? ok(openSession(user)) : problem('wrong_credentials');
  },
};

function answerCoach({ user, path, body, reply }) {
  if (!isPremium(user)) return problem('premium_needed');
  if (body.recipient !== backend.recipient) return problem('consent_needed');
  const key = `${user.id} ${path} ${body.requestId}`;
  if (!backend.history.has(key)) {
    const data = { ...CANNED[path], ...reply };
    backend.history.set(key, { userId: user.id, habitId: body.habitId, data });
  }
  return ok(backend.history.get(key).data);
}

function deleteHistory({ user, params }) {
  for (const [key, { userId, habitId }] of backend.history) {
    const isMeant = userId === user.id && (params?.habitId ?? habitId) === habitId;
    if (isMeant) backend.history.delete(key);
  }
  return NO_CONTENT;
}

const USER_ROUTES = {
  ...Object.fromEntries(Object.keys(CANNED).map((path) => [`POST ${path}`, answerCoach])),
  'DELETE /ai-history': deleteHistory,
  'GET /entitlement': ({ user }) => ok(entitlementOf(user)),

  'POST /entitlement'({ user, body }) {
    if (!backend.sellsPremium || body.userId !== user.id) return problem('receipt_refused');
    user.expiresAt = body.expiresAt;
    return ok(entitlementOf(user));
  },

  'POST /auth/signout'({ token }) {
    backend.sessions.delete(token);
    return NO_CONTENT;
  },

  'POST /auth/password'({ user, body }) {
    if (body.password !== user.password) return problem('wrong_credentials', { field: 'password' });
    user.password = body.newPassword;
    return NO_CONTENT;
  },

  'DELETE /account'({ user }) {
    backend.users.delete(user.id);
    return deleteHistory({ user });
  },
};

/** `{ status, data }` for a call. `reply` has fields to put in place of a coach's canned ones. */
export function answer(call, reply) {
  const route = `${call.method} ${call.path}`;
  if (route in OPEN_ROUTES) return OPEN_ROUTES[route](call);
  const user = backend.users.get(call.userId);
  return user ? USER_ROUTES[route]({ ...call, user, reply }) : problem('signed_out');
}
