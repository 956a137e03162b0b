// Splits a kind's records into pages, reusing every page whose records have not changed.

/** Small enough that rewriting one costs little, and far below what Android can read back. */
export const PAGE_LENGTH = 16_000;

const holdsAt = (list, start, { records }) =>
  records.every((record, index) => list[start + index] === record);

function fillPages(records) {
  const pages = [];
  let length = Infinity;
  for (const record of records) {
    const json = JSON.stringify(record);
    if (length + json.length > PAGE_LENGTH) {
      pages.push({ records: [], parts: [] });
      length = 0;
    }
    pages.at(-1).records.push(record);
    pages.at(-1).parts.push(json);
    length += json.length + 1;
  }
  return pages.map((page) => ({ records: page.records, text: `[${page.parts.join(',')}]` }));
}

/** The pages for `list`: those that are kept as they were, around new ones that carry `text`. */
export function repaginate(pages, list) {
  // The last page never counts as a kept start, so that new records fill it up.
  let first = 0;
  let start = 0;
  while (first < pages.length - 1 && holdsAt(list, start, pages[first])) {
    start += pages[first++].records.length;
  }

  let last = pages.length;
  let end = list.length;
  while (last > first) {
    const from = end - pages[last - 1].records.length;
    if (from < start || !holdsAt(list, from, pages[last - 1])) break;
    end = from;
    last -= 1;
  }

  return [...pages.slice(0, first), ...fillPages(list.slice(start, end)), ...pages.slice(last)];
}
