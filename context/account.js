import { createContext, useContext, useEffect, useState } from 'react';
import { FAILURE_MESSAGES } from '../constants/failures';
import { hasTokens } from '../storage/token';
import {
  hasConsented,
  hasEarlierConsent,
  mayAskCoach,
  signedInAccount,
  standingOf,
} from '../utils/account/access';
import { belongsTo } from '../utils/account/authors';
import { isOpen, requestFor } from '../utils/requests/queue';
import { useClock } from './clock';
import { useRecords, useStore } from './records';

const RELOAD_MS = 15_000;

const BackendContext = createContext(null);
const SyncContext = createContext(null);

function backendLoader(store) {
  let backend;
  return async () => {
    const { connectBackend } = await import('../api/backend').catch((cause) => {
      throw new Error(FAILURE_MESSAGES.get('unreachable'), { cause });
    });
    backend ??= connectBackend(store);
    return backend;
  };
}

export function AccountProvider({ children }) {
  const store = useStore();
  const [loadBackend] = useState(() => backendLoader(store));
  const [syncStatus, setSyncStatus] = useState({ isOnline: true, stalled: [] });
  const userId = useRecords((records) => signedInAccount(records)?.id);

  useEffect(() => {
    let isWanted = true;
    let stop;
    async function start() {
      // Signed out, the only work is a token that the backend has yet to revoke.
      if (!userId && !(await hasTokens().catch(() => false))) return;
      // On the web this code is fetched, which can fail.
      const backend = await loadBackend().catch(() => null);
      if (!isWanted) return;
      if (backend) stop = backend.startSync(userId, setSyncStatus);
      else setTimeout(start, RELOAD_MS);
    }
    start();
    return () => {
      isWanted = false;
      stop?.();
    };
  }, [userId, loadBackend]);

  return (
    <BackendContext value={loadBackend}>
      <SyncContext value={syncStatus}>{children}</SyncContext>
    </BackendContext>
  );
}

/** A function that resolves to what `connectBackend` gives, loading it on first use. */
export const useBackend = () => useContext(BackendContext);

/** The signed-in account, if any, and its `standingOf`. */
export function useAccount() {
  const account = useRecords(signedInAccount);
  return { account, standing: useClock((now) => standingOf(account, now)) };
}

const useMayAsk = (account) => useClock((now) => mayAskCoach(account, now));

export function useAccess() {
  const { account, standing } = useAccount();
  return {
    isPremium: standing === 'premium',
    hasConsent: hasConsented(account),
    hasEarlierConsent: hasEarlierConsent(account),
    mayAsk: useMayAsk(account),
    recipient: account?.recipient ?? null,
  };
}

/** Whether a message, insight or review is another account's than the one that is signed in. */
export const useIsAnothers = (habitId, record) =>
  useRecords((records) => {
    const userId = signedInAccount(records)?.id;
    return Boolean(userId) && !belongsTo(records, { userId, habitId }, record);
  });

/**
 * How the request for a message, insight or review stands: "running", "waiting" (for a retry),
 * "offline", "stalled" (its outcome could not be stored), "held" (for its own user, with premium
 * and consent), or null when none is open.
 */
export function useRequestState(subjectId) {
  const request = useRecords((records) => requestFor(records, subjectId));
  const account = useRecords(signedInAccount);
  const mayAsk = useMayAsk(account);
  const { isOnline, stalled } = useContext(SyncContext);
  if (!request || !isOpen(request)) return null;
  if (!mayAsk || account.id !== request.userId) return 'held';
  if (!isOnline) return 'offline';
  if (stalled.includes(request.type)) return 'stalled';
  return request.state === 'backing-off' ? 'waiting' : 'running';
}
