// The overflow holds the pages that localStorage has no room for. IndexedDB has its own quota.
const NAME = 'overflow';

const resultOf = (request) =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/** Resolves to the result of the request that `act(pages)` returns, once it is on the disk. */
async function transact(mode, act) {
  const opening = indexedDB.open(NAME);
  opening.onupgradeneeded = () => opening.result.createObjectStore(NAME);
  const database = await resultOf(opening);
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(NAME, mode, { durability: 'strict' });
    const request = act(transaction.objectStore(NAME));
    transaction.oncomplete = () => resolve(request?.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
}

/** A browser keeps part of the disk free by itself. */
export async function reserveRoom() {}

export const overflowKeys = () => transact('readonly', (pages) => pages.getAllKeys());

export const readOverflow = async (key) =>
  (await transact('readonly', (pages) => pages.get(key))) ?? null;

export const writeOverflow = (pairs) =>
  transact('readwrite', (pages) => pairs.forEach(([key, text]) => pages.put(text, key)));

export const removeOverflow = (keys) =>
  transact('readwrite', (pages) => keys.forEach((key) => pages.delete(key)));
