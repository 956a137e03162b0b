// Answers for when the coach is out of its depth. What it cannot follow may be someone saying, in
// words that the safety screen does not know, that they are not all right.
import { holds } from '../../../../utils/coach/safety/matching.js';
import { SOUNDS_VERY_LOW } from '../phrases/wellbeing.js';
import { quoted } from '../wording.js';

const BEYOND_THE_HABIT =
  'If this goes beyond the habit, please talk to someone you trust, or try findahelpline.com.';

export const checkOnThem = () => ({
  say: [
    'I may not have followed all of that, but it sounds hard, and you matter more than any habit.',
    'If you feel low, please talk to someone you trust, or find free support at findahelpline.com.',
    'If you feel unwell, ask a doctor or other clinician.',
  ],
  ask: 'If it is about the habit, what is getting in the way?',
  direct: true,
});

export const notUnderstood = ({ body }) => ({
  say: [
    "I don't have an answer for that. I'm the built-in coach, and I only know about keeping up",
    body.habit ? `your habit, ${quoted(body.habit.name)}.` : 'your habit.',
    'I can tell you how it is going, check the size of your minimum, or help with what gets in the way, like time, energy or forgetting.',
  ],
  direct: true,
});

/** Advice to someone who sounds very low also says where to find a person. */
export const withConcern = ({ meaning }, answer) =>
  !answer.concern && answer.steps && holds(meaning, SOUNDS_VERY_LOW)
    ? { ...answer, concern: BEYOND_THE_HABIT }
    : answer;
