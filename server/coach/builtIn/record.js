import { goesAgainstRatings } from '../../../utils/coach/minimumFeel.js';
import { oneOf } from './wording.js';

/** The least change that is worth a remark. */
export const CLEAR_DIFFERENCE = { difficulty: 0.5, daysPerWeek: 1 };

const AWAY_FROM_DAYS = 3;
const SETTLED_FROM_DAYS = 4;

const WHY_RESIZE = {
  hard: [
    'It has been feeling hard. Try a smaller minimum for a week, and treat anything more as a bonus.',
    'It is still taking a lot out of you. A smaller minimum would count just the same.',
    'A minimum should be possible on your worst day, and this one feels heavy on most. You could go smaller for a week and compare.',
  ],
  patchy: [
    'It has been fitting into only some of your days. A smaller minimum would fit into more.',
    'On full days there seems to be no room for it. Try a size that needs hardly any.',
  ],
  easy: [
    'It has been light and regular, so there is room for a small step up. Step back if it starts to feel heavy.',
    'It is still feeling light. A small step up is there if you want it, and staying put is fine too.',
    'This size has become comfortable. If you would like a little more, a small step keeps it possible on bad days.',
  ],
};

function phaseOf({ hints, minimumFeels }, fact) {
  if (fact('streak')?.data.daysSinceLast >= AWAY_FROM_DAYS) return 'away';
  if (hints?.favours === 'shrink') return minimumFeels === 'hard' ? 'hard' : 'patchy';
  if (hints?.favours === 'expand' && minimumFeels === 'easy') return 'easy';
  return !hints || hints.daysOnMinimum < SETTLED_FROM_DAYS ? 'new' : 'steady';
}

const saidNaturally = (fact) => ({
  ...fact,
  sentence: fact.sentence
    .replace(/\b(\d+) of (the|your) last \1\b(?! day\b)/, 'all of $2 last $1')
    .replace(/^all/, 'All'),
});

/**
 * A request with its facts to hand. `phase` sums up the last days: "new", "away", "hard",
 * "patchy", "steady" or "easy". `favours` is the hint, unless the minimum's ratings go against it.
 */
export function readRecord(body) {
  const facts = body.facts.map(saidNaturally);
  const fact = (id) => facts.find((item) => item.id === id);
  const hint = body.hints?.favours ?? 'none';
  return {
    body,
    fact,
    phase: phaseOf(body, fact),
    favours: goesAgainstRatings(hint, body.minimumFeels) ? 'none' : hint,
    feelsHard: body.minimumFeels === 'hard',
    minimum: body.habit?.minimumVersion ?? null,
  };
}

/** The fact in other words. Nothing, when the fact is absent. */
export const reworded = (fact, word) => fact && { ...fact, sentence: word(fact.data) };

/** The days done and their difficulty in one sentence, as far as they are known. */
export function lately({ fact }) {
  if (!fact('total')?.data.daysDone) return null;
  const [days, difficulty] = [fact('recent-days'), fact('recent-difficulty')];
  const isRated = difficulty && !difficulty.data.beforeChange;
  if (!days?.data.daysDone || days.data.days < AWAY_FROM_DAYS || !isRated) return fact('total');
  const average = difficulty.data.average.toFixed(1);
  return {
    id: [days.id, difficulty.id],
    sentence: `${days.sentence.slice(0, -1)}, and recent difficulty averages ${average} out of 5.`,
  };
}

/** The case for a proposal on a card, whose chip gives the figure and whose buttons give the size. */
export function whyResize({ fact, feelsHard, body }, { type }) {
  const cause = type === 'expand' ? 'easy' : feelsHard ? 'hard' : 'patchy';
  const { id } =
    fact('week') ?? fact(cause === 'patchy' ? 'recent-days' : 'recent-difficulty') ?? {};
  return { ...oneOf(body, `resize.${cause}`, WHY_RESIZE[cause]), id };
}

export const usualTime = ({ fact }) => fact('usual-time');

export const patternsThat = ({ patterns }, effect) =>
  patterns.filter(({ data }) => data.effect === effect);
