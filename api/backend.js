// The one way into api/. It is loaded on demand, so a free user's start pays for none of it.
import { createSession } from './session';
import { startSync } from './sync';

export function connectBackend(store) {
  const session = createSession(store);
  return {
    ...session,
    startSync: (userId, onStatus) => startSync({ store, session, userId, onStatus }),
  };
}
