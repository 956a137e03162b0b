// Gathers the records that are left in a damaged store. `utils/backup/mend.js` makes them whole.
import { mapValues } from '../utils/objects/mapValues';
import { DEFINITIONS } from '../utils/records/definitions';
import { loadSchemas } from '../utils/schemas/load';
import { readFailed } from './errors';
import { INDEX_KEY, pageKey } from './keys';
import { FORMAT, migrate } from './migrations';
import { readRawValues } from './values';

function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** A page's list or, when it is cut off or garbled, the records before that place. */
function readableStart(text) {
  let list = parseOrNull(text);
  let end = text.length;
  while (!Array.isArray(list) && end > 0) {
    end = text.lastIndexOf('}', end - 1);
    list = parseOrNull(`${text.slice(0, end + 1)}]`);
  }
  return Array.isArray(list) ? list.filter((record) => typeof record?.id === 'string') : [];
}

/** With no list to go by, every page of the kind counts. A later write has a later key. */
function pagesOf(kind, listed, values) {
  if (Array.isArray(listed) && listed.every((entry) => entry?.id)) {
    return listed.map(({ id, length }) => ({ text: values[pageKey(kind, id)] ?? '', length }));
  }
  const keys = Object.keys(values).filter((key) => key.startsWith(pageKey(kind, '')));
  return keys.sort().map((key) => ({ text: values[key] ?? '', length: values[key]?.length }));
}

/** The `records` in the pages, and a guess from their lengths at how many more are `unread`. */
function gather(pages) {
  const lists = pages.map(({ text }) => readableStart(text));
  const records = [...new Map(lists.flat().map((record) => [record.id, record])).values()];
  const gaps = pages.map(({ length }, place) => length - JSON.stringify(lists[place]).length);
  if (gaps.every((gap) => gap === 0)) return { records, unread: 0 };
  const usualLength = JSON.stringify(records).length / records.length;
  const guess = Math.round(gaps.reduce((sum, gap) => sum + gap) / usualLength);
  return { records, unread: guess > 1 ? guess : 1 };
}

export async function salvage(env) {
  const values = await readRawValues().catch((cause) => Promise.reject(readFailed(cause)));
  const index = parseOrNull(values[INDEX_KEY]);
  const found = mapValues(DEFINITIONS, (_definition, kind) =>
    gather(pagesOf(kind, index?.pages?.[kind], values)),
  );
  const stored = mapValues(found, ({ records }) => records);
  const format = index?.format >= 1 ? index.format : FORMAT;
  const unreadCounts = mapValues(found, ({ unread }) => unread);
  const { mend } = await loadSchemas();
  return mend(migrate(stored, format), unreadCounts, env);
}
