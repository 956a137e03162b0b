import { isHard } from '../checkIns/difficulty.js';
import { checkInsOf, versionsOf } from '../records/select.js';
import { hintsFor } from './hints.js';
import { TRIAL_DAYS } from './proposals.js';

const MOST_OPENERS = 3;
const NEW_MINIMUM_FOR_DAYS = 21;
const CHECK_INS_TO_LOOK_BACK_ON = 7;

/** A few questions worth asking the coach, given the record. The most pressing comes first. */
export function openersFor(records, habitId, now) {
  const { averageDifficulty, favours, daysOnMinimum, streak, missedDays } = hintsFor(
    records,
    habitId,
    now,
  );
  const checkIns = checkInsOf(records, habitId).length;
  const wasTried = daysOnMinimum >= TRIAL_DAYS;
  const isNewMinimum =
    versionsOf(records, habitId).length > 1 && daysOnMinimum <= NEW_MINIMUM_FOR_DAYS;
  // Missed days alone favour a smaller minimum too, but they do not say that it felt hard.
  const feelsHard = favours === 'shrink' && isHard(averageDifficulty);

  return [
    checkIns === 0 && 'How do I get started?',
    checkIns > 0 && streak === 0 && missedDays > 1 && 'How do I get back into it?',
    wasTried && feelsHard && 'This has felt hard lately. What should I change?',
    wasTried && favours === 'expand' && 'Am I ready for more?',
    wasTried && isNewMinimum && 'How is my new minimum going?',
    checkIns >= CHECK_INS_TO_LOOK_BACK_ON && 'When am I at my best?',
    'How do I make it stick?',
    'What should I do on a bad day?',
  ]
    .filter(Boolean)
    .slice(0, MOST_OPENERS);
}
