// Answers about a given day, week or month. The app works out which, and sends it as a fact.
import { stemmer } from 'stemmer';
import { checkInsBetween } from '../../../../utils/checkIns/lookup.js';
import { termsOf } from '../../../../utils/coach/patternWords.js';
import { formatDayInFull } from '../../../../utils/days/format.js';
import { shorten } from '../../../../utils/text/length.js';
import { tidyLine } from '../../../../utils/text/words.js';
import { groundFor } from '../grounds.js';
import { lately } from '../record.js';
import { oneOf, quoted } from '../wording.js';

const LONGEST_QUOTE = 240;
const MOST_NOTES = 3;
const WORDS_OF_THE_QUESTION = ['note', 'last', 'write', 'wrote', 'say', 'said', 'read'].map(
  stemmer,
);

const quote = ({ note }) => quoted(shorten(tidyLine(note), LONGEST_QUOTE));

function notedIn({ body }, period) {
  const noted = body.checkIns.filter(({ note }) => note);
  return period ? checkInsBetween(noted, period.data.first, period.data.last) : noted;
}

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
  const [noted] = period.data.first === period.data.last ? notedIn(turn, period) : [];
  return {
    say: [
      period,
      noted && `Your note says ${quote(noted)}.`,
      turn.fact('other-period') ?? groundFor(turn, ['streak', 'total', 'small']),
    ],
  };
}

/** The notes of the days that were named, or those that share a word with the question, or the last. */
export function readNote(turn) {
  const { body } = turn;
  const period = turn.fact('period');
  const noted = notedIn(turn, period);
  const asked = termsOf(body.text)
    .map(({ key }) => key)
    .filter((key) => !WORDS_OF_THE_QUESTION.includes(key));
  const matching = noted.filter(({ note }) => termsOf(note).some(({ key }) => asked.includes(key)));
  const wantsSeveral = period || matching.length > 0 || /\bnotes\b/i.test(body.text);
  const found = (matching.length > 0 ? matching : noted).slice(wantsSeveral ? -MOST_NOTES : -1);
  const lines = found
    .reverse()
    .map(
      (day) => `On ${formatDayInFull(day.localDate, body.today ?? '')} you wrote ${quote(day)}.`,
    );
  const elsewhere = oneOf(turn, 'note', [
    'Every note is with its day in Calendar.',
    'I see only your recent check-ins, and Calendar has the rest.',
    'Tap any day in Calendar to read or edit its note.',
  ]);
  if (lines.length > 0) return { say: [...lines, elsewhere] };
  return {
    say: [
      `I can see no note ${period ? 'from then' : 'yet'} among your recent check-ins.`,
      period,
      elsewhere,
    ],
  };
}
