import { createContext, useContext, useEffect, useState } from 'react';
import { FAILURE_MESSAGES } from '../constants/failures';
import { hasConsented, mayAskCoach, signedInAccount, standingOf } from '../utils/account/access';
import { isOpen, requestFor } from '../utils/requests/queue';
import { useClock } from './clock';
import { useRecords, useStore } from './records';

const RELOAD_MS = 15_000;

const BackendContext = createContext(null);
const OnlineContext = createContext(true);

function backendLoader(store) {
  let backend;
  return async () => {
    const { connectBackend } = await import('../api/backend').catch((cause) => {
      throw new Error(FAILURE_MESSAGES.unreachable, { cause });
    });
    backend ??= connectBackend(store);
    return backend;
  };
}

export function AccountProvider({ children }) {
  const store = useStore();
  const [loadBackend] = useState(() => backendLoader(store));
  const [isOnline, setIsOnline] = useState(true);
  const userId = useRecords((records) => signedInAccount(records)?.id);

  useEffect(() => {
    if (!userId) return undefined;
    let isWanted = true;
    let stop;
    async function start() {
      // On the web this code is fetched, which can fail.
      const backend = await loadBackend().catch(() => null);
      if (!isWanted) return;
      if (backend) stop = backend.startSync(userId, setIsOnline);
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
      <OnlineContext value={isOnline}>{children}</OnlineContext>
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
    isSignedIn: Boolean(account),
    isPremium: standing === 'premium',
    hasConsent: hasConsented(account),
    mayAsk: useMayAsk(account),
    recipient: account?.recipient ?? null,
  };
}

/**
 * How the request for a message, insight or review stands: "running", "waiting" (for a retry),
 * "offline", "held" (for its own user, with premium and consent), or null when none is open.
 */
export function useRequestState(subjectId) {
  const request = useRecords((records) => requestFor(records, subjectId));
  const account = useRecords(signedInAccount);
  const mayAsk = useMayAsk(account);
  const isOnline = useContext(OnlineContext);
  if (!request || !isOpen(request)) return null;
  if (!mayAsk || account.id !== request.userId) return 'held';
  if (!isOnline) return 'offline';
  return request.state === 'backing-off' ? 'waiting' : 'running';
}
