// Answers that depend on what the coach has just said.
import { lately } from '../record.js';
import { marked, oneOf } from '../wording.js';
import { stepsForRecord } from './advice.js';
import { keepMinimum, SHRINK_QUESTION, shrinkOnRequest } from './size.js';
import { askWhatFor } from './smallTalk.js';

const WHY_RESIZE = {
  shrink:
    'A habit grows by repetition, so a small version that happens beats a big one that does not. You can always do more on the day.',
  expand:
    'A week in a row that felt light shows there is room, and a small step keeps it possible on bad days.',
};

const HOW_TO_APPLY =
  'Tap Apply on the suggestion to make it your minimum. You can edit the wording before you save.';

const AFTER_FLAG = {
  crisis:
    "The habit can wait, and you matter more. If any of that is still with you, please talk to someone you trust, or find a person at findahelpline.com. I'm here for the habit whenever you want.",
  medical:
    "I can't tell what is safe for you, so please ask a doctor or other clinician first. Resting until then undoes nothing.",
};

/** A follow-up to a safety reply is about that reply, and gets no coaching. */
export const mindingLastFlag = (answer) => (turn) =>
  turn.lastReply?.safety ? { say: [AFTER_FLAG[turn.lastReply.safety]] } : answer(turn);

/** The mark of a reply that ends by asking whether the habit has stuck. */
export const STUCK_QUESTION = 'question.stuck';

const wasAskedToShrink = ({ lastReply }) => lastReply?.said.includes(SHRINK_QUESTION.mark);

export const anotherIdea = mindingLastFlag((turn) => {
  const subject = turn.earlierTopics.findLast(({ steps }) => steps.length > 0);
  return {
    say: [
      oneOf(turn, 'another-idea', [
        "Here's another way in.",
        'Fair enough. This may suit you better.',
        'Not every idea fits every life, so try this one.',
      ]),
    ],
    steps: subject?.openers ? subject.steps : stepsForRecord(turn),
  };
});

export const explain = mindingLastFlag((turn) => {
  const { lastReply, lastTactic } = turn;
  if (lastReply?.proposal) return { say: [WHY_RESIZE[lastReply.proposal.type], lately(turn)] };
  if (lastTactic && !lastReply.topics.includes('why')) {
    return { say: [marked(lastTactic.id, lastTactic.why)] };
  }
  return {
    say: [
      'I go by your check-ins and a set of common habit tactics. None works for everyone, so treat each as something to try for a week.',
    ],
  };
});

export const spellOut = mindingLastFlag((turn) => {
  const { lastReply, lastTactic, openProposal } = turn;
  if (openProposal) return { say: [HOW_TO_APPLY] };
  if (!lastTactic) return askWhatFor(turn);
  if (lastReply.topics.includes('how-exactly')) return anotherIdea(turn);
  return { say: [marked(lastTactic.id, lastTactic.how)] };
});

export const agree = mindingLastFlag((turn) => {
  if (wasAskedToShrink(turn)) return shrinkOnRequest(turn);
  if (turn.lastReply?.said.includes(STUCK_QUESTION)) {
    return {
      say: ['Then well done. Archive it whenever you are ready for the next one.'],
      action: { type: 'archive' },
    };
  }
  if (turn.openProposal) return { say: ['Good.', HOW_TO_APPLY] };
  if (turn.lastReply?.text.endsWith('?')) return { say: ['Go on, tell me a little more.'] };
  if (!turn.lastTactic) return { say: ["Good. I'm here when you need me."] };
  return {
    say: [
      oneOf(turn, 'yes', [
        'Good. Try it at your next check-in, and add a note on how it went so that we can see what helps.',
        'That sounds like a plan. Give it a week before you judge it.',
        'Good. Tell me how it goes.',
      ]),
    ],
  };
});

export const disagree = mindingLastFlag((turn) => {
  if (turn.openProposal || wasAskedToShrink(turn)) return keepMinimum(turn);
  return turn.lastTactic ? anotherIdea(turn) : { say: ["All right. I'm here when you need me."] };
});
