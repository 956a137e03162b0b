import { isHard } from '../../../utils/checkIns/difficulty.js';

/** The least change that is worth a remark. */
export const CLEAR_DIFFERENCE = { difficulty: 0.5, daysPerWeek: 1 };

const AWAY_FROM_DAYS = 3;
const SETTLED_FROM_DAYS = 4;

function phaseOf({ hints }, fact) {
  if (fact('streak')?.data.daysSinceLast >= AWAY_FROM_DAYS) return 'away';
  if (hints?.favours === 'shrink') return isHard(hints.averageDifficulty) ? 'hard' : 'patchy';
  if (hints?.favours === 'expand') return 'easy';
  return !hints || hints.daysOnMinimum < SETTLED_FROM_DAYS ? 'new' : 'steady';
}

const saidNaturally = (fact) => ({
  ...fact,
  sentence: fact.sentence.replace(/\b(\d+) of (the|your) last \1\b(?! day\b)/, 'all of $2 last $1'),
});

/**
 * A request with its facts to hand. `phase` sums up the last days: "new", "away", "hard",
 * "patchy", "steady" or "easy".
 */
export function readRecord(body) {
  const facts = body.facts.map(saidNaturally);
  const fact = (id) => facts.find((item) => item.id === id);
  return {
    body,
    fact,
    phase: phaseOf(body, fact),
    favours: body.hints?.favours ?? 'none',
    feelsHard: body.hints?.favours === 'shrink' && isHard(body.hints.averageDifficulty),
    minimum: body.habit?.minimumVersion ?? null,
  };
}

/** The fact in other words. Nothing, when the fact is absent. */
export const reworded = (fact, word) => fact && { ...fact, sentence: word(fact.data) };

/** The days done and their difficulty in one sentence, as far as they are known. */
export function lately({ fact }) {
  if (!fact('total')?.data.daysDone) return null;
  const [days, difficulty] = [fact('recent-days'), fact('recent-difficulty')];
  if (!days?.data.daysDone || days.data.days < AWAY_FROM_DAYS || !difficulty) return fact('total');
  const average = difficulty.data.average.toFixed(1);
  return {
    id: [days.id, difficulty.id],
    sentence: `${days.sentence.slice(0, -1)}, and recent difficulty averages ${average} out of 5.`,
  };
}

export const usualTime = ({ fact }) => fact('usual-time');

export const patternsThat = ({ patterns }, effect) =>
  patterns.filter(({ data }) => data.effect === effect);
