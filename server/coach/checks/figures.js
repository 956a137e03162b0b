// Finds figures that a reply states about the user's record and that the request does not support.
// Each number is judged by the words around it, so "your streak is 9" needs a streak of 9, while
// advice ("try 2 minutes"), the user's own words and the research pass.
import { AFTER, AROUND, BEFORE, CLAUSE_END, REPORTS } from './figureCues.js';
import { knownFigures } from './knownFigures.js';
import { NUMBER, withDigits } from './numbers.js';

/** The findings that the prompt lets a model cite, and the 21 days that they refute. */
const RESEARCH_FIGURES = [18, 254, 59, 66, 2, 94, 0.65, 21];
const TOP_RATING = 5;

/** Whether `stated` is one of `values`, rounded as far as it is written. */
function isAmong(stated, values) {
  const margin = 0.5 / 10 ** (stated.split('.')[1]?.length ?? 0);
  return values.some((value) => Math.abs(value - Number(stated)) <= margin + 1e-9);
}

function looksAhead({ before, after, sentence }) {
  if (BEFORE.possessed.test(before)) return false;
  if (BEFORE.condition.test(before)) return true;
  if (BEFORE.later.test(before) && AROUND.future.test(sentence)) return true;
  const sinceReporting = before.split(REPORTS).at(-1);
  if (BEFORE.suggestion.test(sinceReporting)) return true;
  return !REPORTS.test(before) && !AROUND.person.test(before) && AROUND.future.test(after);
}

function isCited({ stated, before, sentence }, known) {
  const isQuoted = BEFORE.quotation.test(before);
  if (isQuoted && isAmong(stated, known.said)) return true;
  const isResearch = AROUND.research.test(sentence) && (isQuoted || !AROUND.person.test(before));
  return isResearch && isAmong(stated, RESEARCH_FIGURES);
}

// Each reader gives the values that a number may have if it is of the reader's sort, or else null.

function asStreak({ before, after, clause }, known) {
  if (!BEFORE.streak.test(before) && !AFTER.streak.test(after)) return null;
  if (AROUND.gap.test(clause)) return null;
  const which = before.match(/\b(?:longest|best|current)\b/g)?.at(-1);
  if (which === 'current') return known.currentStreak;
  return which ? known.longestStreak : [...known.currentStreak, ...known.longestStreak];
}

function asRating({ stated, before, after }, known) {
  if (!AFTER.rating.test(after) || Number(stated) > 2 * TOP_RATING) return null;
  if (stated.includes('.')) return [...known.averages, ...known.gaps];
  if (!BEFORE.rating.test(before) || BEFORE.window.test(before)) return null;
  return before.includes('averag') ? known.averages : [...known.averages, ...known.ratings];
}

function asShare({ stated, after }, known) {
  const whole = Number(after.match(AFTER.share)?.[1]);
  if (!whole) return null;
  // A minimum may hold a fraction of its own: "1/2 mile".
  const isInMinimum = [Number(stated), whole].every((number) => known.ofHabit.includes(number));
  if (isInMinimum && after.startsWith('/')) return null;
  const parts = known.shares.filter((share) => share[1] === whole).map(([part]) => part);
  return whole === TOP_RATING ? [...parts, ...known.ratings] : parts;
}

function asPercentage({ after, clause }, known) {
  if (!AFTER.percent.test(after) || !AROUND.rate.test(clause)) return null;
  return [...known.percentages, ...known.ofHabit];
}

function asReport({ before, after, clause }, known) {
  if (!REPORTS.test(clause) || BEFORE.window.test(before)) return null;
  if (AFTER.date.test(after)) return [...known.dates, ...known.inFacts];
  const unit = after.match(AFTER.span)?.[1];
  if (unit) return [...known.spans[unit], ...known.said];

  const theirOwn = [...known.said, ...known.ofHabit];
  if (!AFTER.count.test(after)) return [...known.inFacts, ...known.ratings, ...theirOwn];
  return AROUND.checkingIn.test(clause) ? known.counts : [...known.counts, ...theirOwn];
}

const READERS = [asStreak, asRating, asShare, asPercentage, asReport];

function isInvented(figure, known) {
  if (AFTER.clock.test(figure.after) || BEFORE.continuation.test(figure.before)) return false;
  if (looksAhead(figure) || isCited(figure, known)) return false;
  const values = READERS.map((read) => read(figure, known)).find(Boolean);
  return values !== undefined && !isAmong(figure.stated, values);
}

const figuresIn = (sentence) =>
  sentence.split(CLAUSE_END).flatMap((clause) =>
    [...clause.matchAll(NUMBER)].map(({ 0: stated, index }) => ({
      stated,
      before: clause.slice(0, index),
      after: clause.slice(index + stated.length),
      clause,
      sentence,
    })),
  );

/** The numbers in `text` that are stated about the record without support in the request. */
export function inventedFigures(text, body) {
  const known = knownFigures(body);
  return withDigits(text)
    .split(/(?<=[.!?])\s+/)
    .flatMap(figuresIn)
    .filter((figure) => isInvented(figure, known))
    .map(({ stated }) => stated);
}
