// For a message that no intent claims. When the words say little, the record is the best guide.
import { stemmer } from 'stemmer';
import { holds } from '../../../../utils/coach/safety/matching.js';
import { plainWording } from '../../../../utils/coach/safety/wording.js';
import { PERSONAL } from '../phrases/wellbeing.js';
import { comeBack, nearestSteps, stepsForRecord } from './advice.js';
import { notUnderstood } from './care.js';
import { whatMatters } from './progress.js';
import { readyForMore, whatToChange } from './size.js';

const IN_CASE =
  'If you are feeling low or unwell, please talk to a doctor or someone at findahelpline.com.';

const REFERS_TO_IT = 'it, its, this, these, sessions?, days?, me (off|back|up)';
const TELLS_HOW_IT_GOES = '^(im|i) ~1 (*ing|keep|cant|barely|only)';
const ASKS_FOR_A_CAUSE = '^(why|what|whats|which|is there|how come|any)';
const ANSWER_IN_PHASE = { away: comeBack, hard: whatToChange, easy: readyForMore };

const stemsOf = (text) => (plainWording(text).match(/[a-z]{3,}/g) ?? []).map(stemmer);

/** Whether the message has a word of the habit's name or minimum, as "pages" is of "10 pages". */
function namesTheHabit({ body, minimum, meaning }) {
  const own = stemsOf(`habit minimum streak ${body.habit?.name ?? ''} ${minimum ?? ''}`);
  return stemsOf(meaning.wording).some(
    (stem) => !['the', 'and', 'for'].includes(stem) && own.includes(stem),
  );
}

function fromTheRecord(turn) {
  if (turn.patterns.length > 0 && holds(turn.meaning, ASKS_FOR_A_CAUSE)) return whatMatters(turn);
  return ANSWER_IN_PHASE[turn.phase]?.(turn);
}

export function bestGuess(turn) {
  const isNamed = namesTheHabit(turn);
  const isAboutIt = isNamed || holds(turn.meaning, REFERS_TO_IT);
  const nearest = nearestSteps(turn);
  const steps = isAboutIt ? [...nearest, ...stepsForRecord(turn)] : nearest;
  const concern = !isNamed && holds(turn.meaning, PERSONAL) ? IN_CASE : null;

  const answer = (isAboutIt || holds(turn.meaning, TELLS_HOW_IT_GOES)) && fromTheRecord(turn);
  if (answer) return { ...answer, concern };
  if (steps.length === 0) return { ...notUnderstood(turn), concern };
  return {
    say: ["I'm not sure I followed that, so here is the nearest idea I have for your habit."],
    steps,
    concern,
    direct: true,
  };
}
