// What keeps insights and reviews from repeating themselves, whichever coach writes them.
import { MAX_COUNT } from '../../utils/coach/limits.js';
import { clip } from '../../utils/text/length.js';
import { numbersIn } from './checks/numbers.js';

const PATTERN = 'pattern:';
const SUBJECT_IN_MARK = 40;

/** A pattern is news again once its gap has moved by this much. */
const CHANGE = { difficulty: 1, shareOfDays: 0.3 };

export const isPattern = ({ id }) => id.startsWith('pattern-');

const nameOf = ({ kind, subject }) =>
  `${PATTERN}${kind}:${clip(String(subject), SUBJECT_IN_MARK)}:`;

const gapOf = (data) =>
  data.kind === 'weekday'
    ? data.daysDone / data.days - data.otherDaysDone / data.otherDays
    : data.average - data.otherAverage;

/** Whether a reply has already told this pattern, much as it stands now. */
function wasTold({ data }, said) {
  const change = data.kind === 'weekday' ? CHANGE.shareOfDays : CHANGE.difficulty;
  const told = said.findLast((mark) => mark.startsWith(nameOf(data)));
  return Boolean(told) && Math.abs(told.split(':').at(-1) - gapOf(data)) < change;
}

export const untoldPatterns = ({ facts, said }) =>
  facts.filter((fact) => isPattern(fact) && !wasTold(fact, said));

/** Notes the patterns that a reply cites as told, and drops each chip that repeats `text`. */
export function withoutRepeats(reply, text, { facts }) {
  const cited = reply.evidence.map((id) => facts.find((fact) => fact.id === id));
  const told = cited.filter(isPattern).map(({ data }) => nameOf(data) + gapOf(data).toFixed(1));
  const stated = numbersIn(text);
  const addsToText = ({ label }) => !numbersIn(label).some((figure) => stated.includes(figure));
  return {
    ...reply,
    said: [...reply.said, ...told].slice(0, MAX_COUNT.said),
    evidence: cited.filter(addsToText).map(({ id }) => id),
  };
}
