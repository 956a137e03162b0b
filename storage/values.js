// Where a page's text is kept: in AsyncStorage or, while that has no room, in the overflow. A page
// never changes and is copied before it is removed, so a stop in the middle of a move loses nothing.
// A page that did not fit is removed all the same: iOS would go on reading it back from memory.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { isOutOfRoom } from './errors';
import { INDEX_KEY, isRecordKey } from './keys';
import { overflowKeys, readOverflow, writeOverflow } from './overflow';

/** The keys of the index and the pages that are in AsyncStorage. */
export const storedKeys = async () => (await AsyncStorage.getAllKeys()).filter(isRecordKey);

/** Each page's text by its key, or null for one that is nowhere. */
export async function readPageTexts(keys) {
  const texts = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
  const absent = keys.filter((key) => texts.get(key) == null);
  await Promise.all(absent.map(async (key) => texts.set(key, await readOverflow(key))));
  return texts;
}

export async function writePageTexts(pairs, { mayOverflow }) {
  if (pairs.length === 0) return;
  try {
    await AsyncStorage.multiSet(pairs);
  } catch (error) {
    if (!mayOverflow || !isOutOfRoom(error)) throw error;
    await writeOverflow(pairs).catch(() => Promise.reject(error));
    await AsyncStorage.multiRemove(pairs.map(([key]) => key));
  }
}

/** Sets a value that has to be in AsyncStorage, moving pages to the overflow until it fits. */
export async function setMakingRoom(key, text) {
  try {
    await AsyncStorage.setItem(key, text);
  } catch (error) {
    const keys = isOutOfRoom(error) ? await storedKeys() : [];
    // One key always stays, since none at all reads as a new install.
    if (keys.length < 2) throw error;
    const page = keys.find((each) => each !== INDEX_KEY);
    await writeOverflow(await AsyncStorage.multiGet([page])).catch(() => Promise.reject(error));
    await AsyncStorage.removeItem(page);
    await setMakingRoom(key, text);
  }
}

/** Copies pages from the overflow into AsyncStorage while they fit. Resolves to the rest's keys. */
export async function bringBack(keys) {
  for (const [place, key] of keys.entries()) {
    const text = await readOverflow(key);
    try {
      if (text !== null) await AsyncStorage.setItem(key, text);
    } catch {
      await AsyncStorage.removeItem(key);
      return keys.slice(place);
    }
  }
  return [];
}

/** The index and every page as text, or null for one that cannot be read. */
export async function readRawValues() {
  const readAll = (keys, read) =>
    Promise.all(keys.map(async (key) => [key, await read(key).catch(() => null)]));
  return Object.fromEntries([
    ...(await readAll(await overflowKeys().catch(() => []), readOverflow)),
    ...(await readAll(await storedKeys(), (key) => AsyncStorage.getItem(key))),
  ]);
}
