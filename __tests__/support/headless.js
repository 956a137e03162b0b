// The app without its screens: the real store, session and queue, on the fake disk and network.
import { randomUUID } from 'node:crypto';
import { connectBackend } from '../../api/backend';
import { billingFor } from '../../billing/localBilling';
import { createRecordStore } from '../../storage/recordStore';
import { signedInAccount } from '../../utils/account/access';
import { giveConsent } from '../../utils/operations/accounts';
import { backend } from './fakeBackend';
import { device } from './phone/device';

const environment = () => ({ now: Date.now(), deviceZone: device.zone, newId: randomUUID });

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** Starts on what the disk holds and, as the app does, syncs for whoever is signed in. */
export async function launch() {
  const store = createRecordStore(environment);
  await store.refresh();
  const api = connectBackend(store);
  const records = () => store.getState().records;
  const userId = () => signedInAccount(records())?.id;

  let syncing = { userId: null };
  function follow() {
    if (userId() === syncing.userId) return;
    syncing.stop?.();
    syncing = { userId: userId() };
    syncing.stop = api.startSync(syncing.userId, () => {});
  }
  const unsubscribe = store.subscribe(follow);
  follow();
  await pass();

  async function run(operation, input) {
    await store.run(operation, input);
    await pass();
  }

  return {
    api,
    store,
    records,
    userId,
    run,

    /** Makes an account, buys premium and agrees. */
    async subscribe(credentials) {
      await api.signUp(credentials);
      await billingFor(userId()).purchase('yearly');
      await api.checkEntitlement(userId());
      await run(giveConsent, { userId: userId(), recipient: backend.recipient });
    },

    quit() {
      unsubscribe();
      syncing.stop?.();
    },
  };
}
