// Answers that depend on what was just said.
import { TACTICS } from '../../tactics/index.js';
import { lately } from '../record.js';
import { holdsStep, quoted } from '../wording.js';
import { stepsForRecord } from './advice.js';
import { keepMinimum, SHRINK_QUESTION, shrinkOnRequest } from './size.js';

const WHY_RESIZE = {
  shrink:
    'A habit grows by repetition, so a small version that happens beats a big one that does not. You can always do more on the day.',
  expand:
    'A week in a row that felt light shows there is room, and a small step keeps it possible on bad days.',
};

const openProposal = ({ lastReply }) => (lastReply?.proposal?.outcome ? null : lastReply?.proposal);
const wasAskedToShrink = ({ lastReply }) => lastReply?.text.endsWith(SHRINK_QUESTION);

/** An answer of fixed words. */
export const saying = (text) => () => ({ say: [text], direct: true });

export const afterCrisis = saying(
  'The habit can wait, and you matter more. If any of that is still with you, please call your local emergency number, or find someone to talk to at findahelpline.com. If you are safe and want to talk about your habit, send your question again.',
);

export const afterReferral = saying(
  "I can't tell whether that is safe, so please ask a doctor or other clinician first. Resting until then undoes nothing.",
);

export function anotherIdea(turn) {
  return {
    say: ["Here's another way in."],
    steps: [...turn.earlierSteps, ...stepsForRecord(turn)],
  };
}

export function explain(turn) {
  const { lastReply } = turn;
  const tactic = TACTICS.find((item) => holdsStep(lastReply?.text ?? '', item));
  const reason = WHY_RESIZE[lastReply?.proposal?.type] ?? tactic?.why;
  if (reason && !lastReply.text.includes(reason)) {
    return { say: [reason, lastReply.proposal && lately(turn)] };
  }
  return {
    say: [
      'I go by your check-ins and a set of common habit tactics, so treat it as something to try for a week.',
    ],
    direct: true,
  };
}

export function agree(turn) {
  if (wasAskedToShrink(turn)) return shrinkOnRequest(turn);
  const proposal = openProposal(turn);
  if (proposal) {
    return {
      say: [
        'Good. Tap Apply on the suggestion to make it your minimum. You can edit the wording before you save.',
      ],
      proposal: null,
      direct: true,
    };
  }
  const wordings = [
    'Good. Try it at your next check-in, and add a note on how it went so that we can see what helps.',
    'That sounds like a plan. Give it a week before you judge it.',
  ];
  return saying(
    wordings.find((text) => !turn.said.includes(text)) ?? "Good. I'm here when you need me.",
  )();
}

export const disagree = (turn) =>
  openProposal(turn) || wasAskedToShrink(turn) ? keepMinimum(turn) : anotherIdea(turn);

export const greet = (turn) => ({
  say: ['Hello.', lately(turn)],
  ask: 'What would you like help with in your habit today?',
  direct: true,
});

export function thank({ fact, minimum, said }) {
  const isOpen = minimum && fact('streak')?.data.doneToday === false;
  return {
    say: [
      said.includes("You're welcome.") ? 'Any time.' : "You're welcome.",
      isOpen && `${quoted(minimum)} is all that today needs.`,
    ],
    direct: true,
  };
}

export const celebrate = (turn) => ({
  say: [
    "That's good to hear.",
    turn.fact('streak')?.data.days > 1 ? turn.fact('streak') : lately(turn),
  ],
  steps:
    turn.phase === 'easy'
      ? ['optional-extra', 'notice-progress']
      : ['notice-progress', 'reward', 'stop-early'],
});

export const noteLife = () => ({
  say: ["Thanks, I'll keep that in mind."],
  steps: ['anchor', 'fallback-slot'],
});
