// Turns an answer (answers/advice.js) into a reply.
import { MAX_COACH_TEXT, MAX_COUNT } from '../../../utils/coach/limits.js';
import { tacticById } from '../tactics/index.js';
import { fitToLife } from './life.js';
import { offerOf } from './proposing.js';
import { TOPICS } from './topics/index.js';
import { evidenceOf, marked, oneOf, quoted, stepOf, textOf, within } from './wording.js';

// A reply stays under 120 words with the line for someone who is low. Escaping can double characters.
const LIMIT = { words: 100, characters: MAX_COACH_TEXT.reply / 2 - 60 };

const OUT_OF_IDEAS = [
  "I've given you my best ideas on this. Pick the one that seems easiest and try it for a week, or tell me what stopped it working.",
  'More ideas would only be more to choose from, so give one of the earlier ones a fair try.',
  'If none of my ideas fits, a smaller minimum nearly always does. Just ask me for one.',
];

/** Replies are shown as Markdown, and what they quote of the user's must stay plain text. */
const escapeMarkdown = (text) => text.replace(/[\\`*_~[\]<>&]/g, '\\$&');

/** A tactic's if-then plan is the sentence that it quotes after a colon. */
const PLAN = /: “([A-Z][^“”]*\.)”/;

const inMarkdown = (text) => escapeMarkdown(text).replace(PLAN, ': **$1**');

const untried = ({ life, said }, steps) =>
  fitToLife(steps, life).filter(({ id }) => !said.includes(id));

function nextStep(turn, steps) {
  const [step] = untried(turn, steps);
  if (!step) return [oneOf(turn, 'out-of-ideas', OUT_OF_IDEAS)];
  return [step.since, marked(step.id, stepOf(tacticById(step.id), turn.minimumToName))];
}

/** Beside a new minimum, the if-then plan for the obstacle that they named. */
function planToTry(turn, steps = []) {
  const [step] = untried(turn, steps);
  const plan = step && tacticById(step.id).text.match(PLAN)?.[1];
  return plan && marked(step.id, `Pair it with a plan: ${quoted(plan)}`);
}

export function compose(turn, { say = [], steps, proposal = null, ask, choices = [] }) {
  const minimumToName = textOf(say).includes(quoted(turn.minimum)) ? null : turn.minimum;
  const next = proposal
    ? [offerOf(proposal), planToTry(turn, steps)]
    : steps && nextStep({ ...turn, minimumToName }, steps);
  const closing = [...(next ?? []), ask].filter(Boolean);
  const opening = within([...closing, ...say], LIMIT).filter((part) => !closing.includes(part));
  return {
    text: inMarkdown([opening, closing].map(textOf).filter(Boolean).join('\n\n')),
    evidence: evidenceOf(opening),
    proposal,
    choices: choices.map((id) => TOPICS[id].choice),
    said: [...opening, ...closing].flatMap(({ mark }) => mark ?? []).slice(-MAX_COUNT.said),
  };
}
