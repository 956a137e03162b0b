// A server that ignores `response_format` lets the model think aloud, fence its JSON, or put words
// before and after it.

/** Where the object that opens at `start` ends. Braces inside its strings do not count. */
function endOfObject(text, start) {
  let depth = 0;
  for (const { 0: token, index } of text.slice(start).matchAll(/"(?:[^"\\]|\\.)*"|[{}]/gs)) {
    if (token === '{') depth += 1;
    if (token === '}') depth -= 1;
    if (depth === 0) return start + index + 1;
  }
  return text.length;
}

/** The source of each outermost object, so that a piece of a broken one never passes for a reply. */
function objectsIn(text) {
  const opening = /\{\s*"/g;
  const sources = [];
  for (let found = opening.exec(text); found; found = opening.exec(text)) {
    opening.lastIndex = endOfObject(text, found.index);
    sources.push(text.slice(found.index, opening.lastIndex));
  }
  return sources;
}

function parsedOrNone(source) {
  try {
    return [JSON.parse(source)];
  } catch {
    return [];
  }
}

/** The object after any thinking that has the most of `fields`, and of two such the later. */
export function findJson(text, fields) {
  const fit = (object) => fields.filter((field) => field in object).length;
  return objectsIn(text.split('</think>').at(-1))
    .flatMap(parsedOrNone)
    .sort((one, other) => fit(one) - fit(other))
    .at(-1);
}
