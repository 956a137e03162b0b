// One secret holds the signed-in user's token, with their id so that nothing can go out under another
// account's. It also holds the retired tokens: those given up here that the backend has yet to revoke.
import { createTaskQueue } from '../utils/async/taskQueue';
import { readSecret, removeSecret, writeSecret } from './secret';

const KEY = 'session';

/** A phone's secure store may refuse a value over 2 KB. */
const MOST_RETIRED = 30;

const enqueue = createTaskQueue();

const read = async () => JSON.parse(await readSecret(KEY)) ?? {};

const change = (next) =>
  enqueue(async () => {
    const { retired = [], ...session } = next(await read());
    const left = retired.filter(Boolean).slice(-MOST_RETIRED);
    if (!session.token && left.length === 0) return removeSecret(KEY);
    return writeSecret(KEY, JSON.stringify({ ...session, retired: left }));
  });

/** Retires any token that this one replaces. */
export const writeToken = (userId, token) =>
  change(({ token: replaced, retired = [] }) => ({
    userId,
    token,
    retired: [...retired, replaced],
  }));

export async function readToken(userId) {
  const session = await read();
  return session.userId === userId ? session.token : null;
}

export const hasTokens = async () => Boolean(await readSecret(KEY));

export const retireToken = () =>
  change(({ token, retired = [] }) => ({ retired: [...retired, token] }));

/** For a token that the backend has revoked already. */
export const removeToken = () => change(({ retired }) => ({ retired }));

export const readRetiredTokens = async () => (await read()).retired ?? [];

export const removeRetiredToken = (token) =>
  change((held) => ({ ...held, retired: held.retired?.filter((other) => other !== token) }));
