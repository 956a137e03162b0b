import { readSecret, removeSecret, writeSecret } from './secret';

const KEY = 'session';

/** The token is kept with its user's id, so that nothing can go out under another account's. */
export const writeToken = (userId, token) => writeSecret(KEY, JSON.stringify({ userId, token }));

export async function readToken(userId) {
  const session = JSON.parse(await readSecret(KEY));
  return session?.userId === userId ? session.token : null;
}

export const removeToken = () => removeSecret(KEY);
