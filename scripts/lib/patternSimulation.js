// Made-up eight-week histories, with a pattern planted or none, run through the app's own rules.
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { TIMES_OF_DAY } from '../../constants/checkIn.js';
import { patternsFor } from '../../utils/coach/patterns.js';
import { recordsFrom } from './sampleRecords.js';
import { DAY_MS } from '../../utils/days/arithmetic.js';

const DAYS = 56;
const SHARE_DONE = 0.75;
const NOISE = 0.8;
const SHIFT = 1.5;
const SHARE_PLANTED = 1 / 3;
const SHARE_WITH_NOTES = 0.7;
const FIRST_NOW = Date.parse('2027-01-04T12:00:00Z');

const PLANTED_WORDS = ['tired', 'rain', 'deadline', 'music', 'travelling', 'coffee'];

/** Earlier ones come up more often, as words do. */
const OTHER_WORDS = `work home kids busy lunch sofa dinner quiet friends train cold sunny meeting
  garden dog phone tea kitchen office shopping visitors film park school laundry library rushed
  calm cooking emails neighbour bus windy guests podcast balcony errands cleaning`.split(/\s+/);

function dice(seed) {
  const generator = mersenne(seed);
  const uniform = () => uniformFloat64(generator);
  return {
    uniform,
    chance: (share) => uniform() < share,
    pick: (list, skew = 1) => list[Math.floor(uniform() ** skew * list.length)],
    normal: () => Math.sqrt(-2 * Math.log(1 - uniform())) * Math.cos(2 * Math.PI * uniform()),
  };
}

/** `kind` is "time", "word" or "none". Times and notes vary in all three, to tempt false claims. */
function makeHistory(kind, { uniform, chance, pick, normal }) {
  const subject = pick(kind === 'time' ? TIMES_OF_DAY : PLANTED_WORDS);
  const otherTimes = TIMES_OF_DAY.filter((time) => time !== subject);
  const shift = kind === 'none' ? 0 : pick([SHIFT, -SHIFT]);
  // Both levels lie between 2 and 4, so that the ends of the scale do not swallow the shift.
  const usual = 2 + Math.max(0, -shift) + uniform() * (2 - Math.abs(shift));

  const now = FIRST_NOW + Math.floor(uniform() * 7) * DAY_MS;
  const days = Array.from({ length: DAYS }, () => (chance(SHARE_DONE) ? 'x' : '.')).join('');
  const records = recordsFrom({ days, now });
  const checkIns = records.checkIns.map((checkIn) => {
    const planted = chance(SHARE_PLANTED);
    const wordCount = chance(SHARE_WITH_NOTES) ? pick([1, 2, 3, 4, 5]) : 0;
    const words = Array.from({ length: wordCount }, () => pick(OTHER_WORDS, 2));
    if (planted && kind !== 'time') words.push(subject);
    const difficulty = Math.round(usual + (planted ? shift : 0) + NOISE * normal());
    return {
      ...checkIn,
      difficulty: Math.min(5, Math.max(1, difficulty)),
      timeOfDay: planted && kind === 'time' ? subject : pick(otherTimes),
      note: words.join(' ') || null,
    };
  });
  return { records: { ...records, checkIns }, now, subject, effect: shift > 0 ? 'hurts' : 'helps' };
}

function isClaimed(kind, random) {
  const { records, now, subject, effect } = makeHistory(kind, random);
  const patterns = patternsFor(records, records.habits[0].id, now);
  if (kind === 'none') return patterns.length > 0;
  return patterns.some(({ data }) => data.subject === subject && data.effect === effect);
}

/**
 * For "time" and "word", the share of histories in which the planted pattern was named, the right
 * way round. For "none", the share in which any pattern at all was claimed.
 */
export function simulatePatterns({ seed, histories }) {
  const random = dice(seed);
  const shareOf = (kind) =>
    Array.from({ length: histories }).filter(() => isClaimed(kind, random)).length / histories;
  return { time: shareOf('time'), word: shareOf('word'), none: shareOf('none') };
}
