import { userOfSession } from '../accounts/sessions.js';
import { ApiError } from '../errors.js';

export const bearerToken = (request) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Makes every route of this scope need a session, checked before the body is read. */
export function requireSession(scope, db) {
  scope.decorateRequest('user', null);
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });
  scope.addHook('onRequest', async (request) => {
    const token = bearerToken(request);
    request.user = token && (await userOfSession(db, token));
    if (!request.user) throw new ApiError('signed_out');
  });
}
