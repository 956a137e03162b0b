// Records are stored as pages that are never rewritten, and an index that lists them. A change
// writes its pages under new keys and then the index, so it takes effect whole or not at all.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEFINITIONS } from '../utils/records/definitions';
import { NO_RECORDS, RECORD_KINDS } from '../utils/records/kinds';
import { CAPACITY } from './capacity';
import { damaged, newerFormat } from './errors';
import { INDEX_KEY, pageKey } from './keys';
import { FORMAT, migrate } from './migrations';
import { PAGE_LENGTH, repaginate } from './pages';
import { bringBack, readPageTexts, setMakingRoom, storedKeys, writePageTexts } from './values';

/** Over the capacity, so that the export of a store that has been full for years still restores. */
const LARGEST_RESTORE = 1.2 * CAPACITY;

/**
 * A snapshot is what one index describes: its text, the pages of each kind, the records `stored`
 * in them, and those `records` in the latest format.
 */
export const EMPTY_SNAPSHOT = {
  index: null,
  revision: 0,
  pages: NO_RECORDS,
  stored: NO_RECORDS,
  records: NO_RECORDS,
};

const mapKinds = (valueOf) => Object.fromEntries(RECORD_KINDS.map((kind) => [kind, valueOf(kind)]));
const pageKeys = (pages) =>
  RECORD_KINDS.flatMap((kind) => pages[kind].map(({ id }) => pageKey(kind, id)));

/** The characters in all the pages. */
export const lengthOf = (pages) =>
  RECORD_KINDS.flatMap((kind) => pages[kind]).reduce((sum, { length }) => sum + length, 0);

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw damaged();
  }
}

function entriesOf(listed, kind) {
  if (listed?.[kind] === undefined && !DEFINITIONS[kind].isAlwaysListed) return [];
  if (!Array.isArray(listed?.[kind])) throw damaged();
  return listed[kind];
}

function parseIndex(text) {
  const { format, revision, pages: listed } = parse(text) ?? {};
  if (format > FORMAT) throw newerFormat();
  if (!Number.isInteger(format) || format < 1) throw damaged();
  const pages = mapKinds((kind) => entriesOf(listed, kind));
  // Records of a kind that a later release added would be lost at our next write.
  const unknown = Object.keys(listed).filter((kind) => !RECORD_KINDS.includes(kind));
  if (unknown.some((kind) => listed[kind]?.length)) throw newerFormat();
  return { format, revision, pages };
}

const indexText = (revision, pages) =>
  JSON.stringify({
    format: FORMAT,
    revision,
    pages: mapKinds((kind) => pages[kind].map(({ id, length }) => ({ id, length }))),
  });

async function readPages(kind, entries, knownPages) {
  const known = new Map(knownPages.map((page) => [page.id, page]));
  const keys = entries.filter(({ id }) => !known.has(id)).map((entry) => pageKey(kind, entry.id));
  if (keys.length === 0 && entries.length === known.size) return knownPages;

  const texts = await readPageTexts(keys);
  return entries.map((entry) => {
    if (known.has(entry.id)) return known.get(entry.id);
    const text = texts.get(pageKey(kind, entry.id));
    const records = text?.length === entry.length ? parse(text) : null;
    if (!Array.isArray(records)) throw damaged();
    return { ...entry, records };
  });
}

/**
 * What is stored now. Only pages that `known` lacks are read. An older format is migrated in
 * memory and stored with the next change, so opening the app needs no room and writes nothing.
 */
export async function readSnapshot(known) {
  const index = await AsyncStorage.getItem(INDEX_KEY);
  if (index === null) {
    if ((await storedKeys()).length > 0) throw damaged();
    return EMPTY_SNAPSHOT;
  }
  if (index === known.index) return known;

  const { format, revision, pages: entries } = parseIndex(index);
  const pages = Object.fromEntries(
    await Promise.all(
      RECORD_KINDS.map(async (kind) => [
        kind,
        await readPages(kind, entries[kind], known.pages[kind]),
      ]),
    ),
  );
  const stored = mapKinds((kind) =>
    pages[kind] === known.pages[kind]
      ? known.stored[kind]
      : [].concat(...pages[kind].map((page) => page.records)),
  );
  return { index, revision, pages, stored, records: migrate(stored, format) };
}

/** Pages with no index mean damage, so a new store gets an empty index before its first page. */
async function createIndexIfNew() {
  if ((await storedKeys()).length > 0) return null;
  const index = indexText(0, NO_RECORDS);
  await AsyncStorage.setItem(INDEX_KEY, index);
  return index;
}

/** Stores `records` in place of the `current` snapshot's. */
export async function writeSnapshot(current, records) {
  // Taking the time keeps new keys apart from those of a store whose index could not be read.
  const revision = Math.max(current.revision + 1, Date.now());
  const writes = [];
  const pages = mapKinds((kind) => {
    if (records[kind] === current.stored[kind]) return current.pages[kind];
    return repaginate(current.pages[kind], records[kind]).map((page, number) => {
      if (page.id) return page;
      const entry = { id: `${revision.toString(36)}.${number}`, length: page.text.length };
      writes.push([pageKey(kind, entry.id), page.text]);
      return { ...entry, records: page.records };
    });
  });

  const previous = current.index ?? (await createIndexIfNew());
  // Only a restore adds more than a page, so no other change is refused for want of room.
  const longest = Math.max(LARGEST_RESTORE, lengthOf(current.pages) + PAGE_LENGTH);
  await writePageTexts(writes, { mayOverflow: lengthOf(pages) <= longest });
  const index = indexText(revision, pages);
  try {
    await setMakingRoom(INDEX_KEY, index);
  } catch (error) {
    // iOS goes on reading back a value that never reached the disk, until it is set again.
    if (previous) await AsyncStorage.setItem(INDEX_KEY, previous).catch(() => {});
    throw error;
  }
  return { index, revision, pages, stored: records, records };
}

/**
 * Whether a page was written before this snapshot and is no part of it. Only such a page is safe to
 * remove from the overflow: a tab can see the overflow sooner than it sees another tab's new index.
 */
export function isOutdated({ revision, pages }, key) {
  const writtenAt = Number.parseInt(key.slice(key.lastIndexOf(':') + 1), 36);
  return writtenAt <= revision && !pageKeys(pages).includes(key);
}

/** By the stored index: the keys of pages that it does not list, and of those in the overflow. */
export async function locatePages() {
  const index = await AsyncStorage.getItem(INDEX_KEY);
  if (index === null) return { unlisted: [], overflowed: [] };
  const listed = new Set([INDEX_KEY, ...pageKeys(parseIndex(index).pages)]);
  const stored = new Set(await storedKeys());
  return {
    unlisted: [...stored].filter((key) => !listed.has(key)),
    overflowed: [...listed].filter((key) => !stored.has(key)),
  };
}

/**
 * Removes replaced pages and unfinished writes, and gives their room to pages in the overflow.
 * Resolves to the keys of those that still do not fit.
 */
export async function settlePages() {
  const { unlisted, overflowed } = await locatePages();
  if (unlisted.length > 0) await AsyncStorage.multiRemove(unlisted);
  return bringBack(overflowed);
}
