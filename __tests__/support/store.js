import { createRecordStore } from '../../storage/recordStore';

export const now = Date.parse('2027-01-06T09:00:00Z');

/** A store on what the fake disk holds, with a fixed clock and ids. `records` replace its own. */
export async function openStore(records) {
  let ids = 0;
  const store = createRecordStore(() => ({ now, deviceZone: 'UTC', newId: () => String(ids++) }));
  await store.refresh();
  if (records) await store.run(() => records);
  return store;
}

/** The state that the app would start with now. */
export const reopened = async () => (await openStore()).getState();
