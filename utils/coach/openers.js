import { GUIDE_CHOICES } from '../../constants/guides.js';
import { HABIT_MEMORY_PREFIXES } from '../../constants/memories.js';
import { checkInsOf, habitById, planTextOf, versionsOf } from '../records/select.js';
import { hintsFor } from './hints.js';
import { feelOfMinimum } from './minimumFeel.js';
import { TRIAL_DAYS } from './proposals.js';

const MOST_OPENERS = 3;
const NEW_MINIMUM_FOR_DAYS = 21;
const CHECK_INS_TO_LOOK_BACK_ON = 7;

/** A few questions worth asking the coach, given the record. The most pressing comes first. */
export function openersFor(records, habitId, now) {
  const { favours, daysOnMinimum, streak, missedDays } = hintsFor(records, habitId, now);
  const checkIns = checkInsOf(records, habitId).length;
  const hasReason = habitById(records, habitId).memories?.some(({ text }) =>
    text.startsWith(HABIT_MEMORY_PREFIXES.why),
  );
  const wasTried = daysOnMinimum >= TRIAL_DAYS;
  const isNewMinimum =
    versionsOf(records, habitId).length > 1 && daysOnMinimum <= NEW_MINIMUM_FOR_DAYS;
  const feel = feelOfMinimum(records, habitId);

  return [
    checkIns > 0 && streak === 0 && missedDays > 1 && GUIDE_CHOICES.comeBack,
    wasTried && feel === 'hard' && 'This has felt hard lately. What should I change?',
    wasTried && feel === 'easy' && favours === 'expand' && 'Am I ready for more?',
    wasTried && isNewMinimum && 'How is my new minimum going?',
    !planTextOf(records, habitId) && (hasReason ? GUIDE_CHOICES.plan : GUIDE_CHOICES.firstTalk),
    checkIns === 0 && 'How do I get started?',
    checkIns >= CHECK_INS_TO_LOOK_BACK_ON && 'When am I at my best?',
    'How do I make it stick?',
    'What should I do on a bad day?',
  ]
    .filter(Boolean)
    .slice(0, MOST_OPENERS);
}
