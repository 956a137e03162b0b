import { TIME_OF_DAY_LABELS } from '../../constants/checkIn.js';
import { countOf } from '../text/words.js';
import { toTenths } from './fact.js';
import { AT_TIME } from './patternDays.js';

const totalOf = (days) => days.reduce((sum, day) => sum + day.value, 0);

function difficultyPattern({ kind, subject }, inside, outside) {
  const [average, otherAverage] = [inside, outside].map((days) => totalOf(days) / days.length);
  const helps = average < otherAverage;
  const easier = helps ? 'easier' : 'harder';
  const { label, when } = {
    time: { label: `${TIME_OF_DAY_LABELS[subject]}s are ${easier}`, when: AT_TIME[subject] },
    weekend: { label: `Weekends are ${easier}`, when: 'at weekends' },
    word: {
      label: `“${subject}” in ${countOf(inside.length, 'note')}`,
      when: `on days when your note says “${subject}”`,
    },
  }[kind];
  return {
    label,
    sentence: `It has felt ${easier} ${when}.`,
    basis: `Difficulty averaged ${average.toFixed(1)} on those ${inside.length} days and ${otherAverage.toFixed(1)} on the other ${outside.length}.`,
    data: {
      effect: helps ? 'helps' : 'hurts',
      average: toTenths(average),
      otherAverage: toTenths(otherAverage),
    },
  };
}

function daysDonePattern({ subject }, inside, outside) {
  const [daysDone, otherDaysDone] = [inside, outside].map(totalOf);
  const helps = daysDone / inside.length > otherDaysDone / outside.length;
  const name = subject === 'weekend' ? 'Weekends' : `${subject}s`;
  const when = subject === 'weekend' ? 'at weekends' : `on ${name}`;
  return {
    label: `${name} are ${helps ? 'steadier' : 'quieter'}`,
    sentence: `It fits into your day ${helps ? 'more' : 'less'} often ${when}.`,
    basis: `You checked in on ${daysDone} of those ${inside.length} days and on ${otherDaysDone} of the other ${outside.length}.`,
    data: { effect: helps ? 'helps' : 'hurts', daysDone, otherDaysDone },
  };
}

/** Puts a comparison into words. `inside` are its subject's days and `outside` are the rest. */
export function describePattern(comparison, inside, outside) {
  const { kind, subject } = comparison;
  const describe = kind === 'weekday' ? daysDonePattern : difficultyPattern;
  const { data, ...words } = describe(comparison, inside, outside);
  return {
    ...words,
    data: { kind, subject, days: inside.length, otherDays: outside.length, ...data },
  };
}
