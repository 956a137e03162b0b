// Answers about a given day, week or month. The app works out which, and sends it as a fact.
import { checkInOn } from '../../../../utils/checkIns/lookup.js';
import { MAX_COUNT } from '../../../../utils/coach/limits.js';
import { formatDayInFull } from '../../../../utils/days/format.js';
import { shorten } from '../../../../utils/text/length.js';
import { tidyLine } from '../../../../utils/text/words.js';
import { groundFor } from '../grounds.js';
import { lately } from '../record.js';
import { oneOf, quoted } from '../wording.js';

const LONGEST_QUOTE = 240;
const quote = ({ note }) => quoted(shorten(tidyLine(note), LONGEST_QUOTE));

export function howItWent(turn) {
  const period = turn.fact('period');
  if (!period) {
    return {
      say: [
        lately(turn),
        'For another stretch, name a day, week or month, such as “last Tuesday” or “December”.',
      ],
    };
  }
  const { first, last } = period.data;
  const noted = first === last && checkInOn(turn.body.checkIns, first);
  return {
    say: [
      period,
      noted?.note && `Your note says ${quote(noted)}.`,
      turn.fact('other-period') ?? groundFor(turn, ['streak', 'total', 'longest', 'small']),
    ],
  };
}

/** The notes of the days that were named, or those that share a word with the question, or the last. */
export function readNote(turn) {
  const { body } = turn;
  const period = turn.fact('period');
  const latest = body.checkIns
    .filter(({ note }) => note)
    .slice(/\bnotes\b/i.test(body.text) ? -MAX_COUNT.askedNotes : -1);
  const lines = (period || body.askedNotes.length > 0 ? body.askedNotes : latest)
    .toReversed()
    .map(
      (day) => `On ${formatDayInFull(day.localDate, body.today ?? '')} you wrote ${quote(day)}.`,
    );
  const elsewhere = oneOf(turn, 'note', [
    'Every note is with its day in Calendar.',
    "Calendar lists each month's notes.",
    'Tap any day in Calendar to read or edit its note.',
  ]);
  if (lines.length > 0) return { say: [...lines, elsewhere] };
  return {
    say: [
      `I can see no note ${period ? 'from then' : 'among your recent check-ins'}.`,
      period,
      elsewhere,
    ],
  };
}
