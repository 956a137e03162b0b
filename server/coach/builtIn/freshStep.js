// The next step of an insight or a review. Someone who has a plan is never handed another cue.
import { hasMostDays } from '../../../utils/coach/stretch.js';
import { tacticById } from '../tactics/index.js';
import { fitToLife, LIFE } from './life.js';
import { freshest, quoted, stepOf } from './wording.js';

const PLAN_STEPS = {
  'plan-sight': (plan) =>
    `Your plan is ${plan}, so leave what you need right where that moment finds you.`,
  'plan-backup': (plan) =>
    `Keep your plan, ${plan}, and choose one backup moment for the days when it falls through.`,
  'plan-move': (plan) =>
    `If ${plan} keeps landing at a bad moment, move your plan to an easier point in your day.`,
};

/** The tactics that choose a time or a cue, each with what takes its place beside a plan. */
const TIMING_STEPS = {
  anchor: 'plan-sight',
  'visible-cue': 'plan-sight',
  reminder: 'plan-sight',
  'before-sitting': 'plan-sight',
  'same-slot': 'plan-move',
  earlier: 'plan-move',
  'not-mornings': 'plan-move',
  'shift-anchor': 'plan-move',
  'new-routine': 'plan-move',
  'fallback-slot': 'plan-backup',
  'weekend-cue': 'plan-backup',
  'busy-day': 'plan-backup',
  'before-going-out': 'plan-backup',
  'around-children': 'plan-backup',
  'waiting-time': 'plan-backup',
  travel: 'plan-backup',
};

const ONLY_WHEN_ASKED = ['rest-day'];

/** The plan in quotation marks, to stand inside a sentence. */
export const quotedPlan = ({ habit }) => habit.plan && quoted(habit.plan.replace(/[.!]+$/, ''));

/** Whether the plan has had a week, and been kept to on most days. */
export function isPlanWorking({ fact }) {
  const stretch = fact('plan-current')?.data;
  return stretch?.days >= 7 && hasMostDays(stretch);
}

export const lifeIn = async ({ memories }, reader) =>
  (await reader.readLife(memories)).flat().map((id) => LIFE[id]);

/** Of these tactics, fitted to the person, the first unsaid or else the one said longest ago. */
export function freshStep({ body, life, minimum }, ids) {
  const plan = quotedPlan(body);
  const steps = fitToLife(
    ids.filter((id) => !ONLY_WHEN_ASKED.includes(id)),
    life,
  ).map(({ id }) => {
    const own = plan && TIMING_STEPS[id];
    const sentence = own ? PLAN_STEPS[own](plan) : stepOf(tacticById(id), minimum);
    return { mark: own || id, sentence, isTiming: id in TIMING_STEPS };
  });
  return freshest(body, steps);
}
