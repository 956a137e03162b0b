// Turns an answer (answers/advice.js) into a reply.
import { GUIDE_CHOICES } from '../../../constants/guides.js';
import { MAX_COACH_TEXT, MAX_COUNT } from '../../../utils/coach/limits.js';
import { escapeMarkdown } from '../../../utils/text/markdown.js';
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

/** A tactic's if-then plan is the sentence that it quotes after a colon. */
const PLAN = /: “([A-Z][^“”]*\.)”/;

const inMarkdown = (text) => escapeMarkdown(text).replace(PLAN, ': **$1**');

/** Someone who has a plan is offered no other cue: their own stands in for each. */
const untried = ({ life, said, plan }, steps) =>
  fitToLife(steps, life)
    .map((step) =>
      plan && tacticById(step.id).cue
        ? { id: 'own-plan', since: `Your plan is ${quoted(plan)}.` }
        : step,
    )
    .filter(({ id }) => !said.includes(id));

/** The tactic, with its cue for the time of day at which they usually do it, if it has one. */
function tacticFor({ fact }, id) {
  const tactic = tacticById(id);
  const cue = tactic.otherCues?.get(fact('usual-time')?.data.timeOfDay);
  return cue ? { ...tactic, cue, text: tactic.text.replace(tactic.cue, cue) } : tactic;
}

/** One next step, with the plan that it offers to save, if any. */
function nextStep(turn, steps) {
  const [step] = untried(turn, steps);
  if (!step) return { parts: [oneOf(turn, 'out-of-ideas', OUT_OF_IDEAS)] };
  const tactic = tacticFor(turn, step.id);
  return {
    parts: [step.since, marked(step.id, stepOf(tactic, turn.minimumToName))],
    action: tactic.cue && turn.body.habit ? { type: 'plan', text: tactic.cue } : null,
    replies: tactic.cue || step.id === 'own-plan' ? [GUIDE_CHOICES.plan] : [],
  };
}

/** Beside a new minimum, the if-then plan for the obstacle that they named. */
function planToTry(turn, steps = []) {
  const [step] = untried(turn, steps);
  const plan = step && tacticFor(turn, step.id).text.match(PLAN)?.[1];
  return plan && marked(step.id, `Pair it with a plan: ${quoted(plan)}`);
}

export function compose(turn, answer) {
  const { say = [], steps, proposal = null, action, ask, choices = [], replies } = answer;
  const minimumToName = textOf(say).includes(quoted(turn.minimum)) ? null : turn.minimum;
  const next = proposal
    ? { parts: [offerOf(proposal), planToTry(turn, steps)] }
    : steps && nextStep({ ...turn, minimumToName }, steps);
  const closing = [...(next?.parts ?? []), ask].filter(Boolean);
  const opening = within([...closing, ...say], LIMIT).filter((part) => !closing.includes(part));
  return {
    text: inMarkdown([opening, closing].map(textOf).filter(Boolean).join('\n\n')),
    evidence: evidenceOf(opening),
    proposal,
    action: action ?? next?.action ?? null,
    choices: [...choices.map((id) => TOPICS[id].choice), ...(replies ?? next?.replies ?? [])].slice(
      0,
      MAX_COUNT.choices,
    ),
    said: [...opening, ...closing].flatMap(({ mark }) => mark ?? []).slice(-MAX_COUNT.said),
  };
}
