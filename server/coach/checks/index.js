// What every model reply must pass. A problem is `{code, advice}`: the advice goes back to the
// model for the repair, and only the code is logged, since the advice may quote the reply.
import { PROPOSAL_TYPES, proposalObstacle, TRIAL_DAYS } from '../../../utils/coach/proposals.js';
import { shamingPhrase } from '../../../utils/coach/tone.js';
import { compareSize } from '../../../utils/minimum/resize.js';
import { tidyLine } from '../../../utils/text/words.js';
import { isPattern, untoldPatterns } from '../novelty.js';
import { inventedFigures } from './figures.js';

const OBSTACLES = {
  'too-early': `the current minimum has not had ${TRIAL_DAYS} days yet`,
  declined: 'they declined that recently',
  resting: 'it is not the time for that',
  health: 'they raised a health concern',
  ratings: 'their ratings of the current minimum go against it',
};

/** For each type of proposal that the request rules out, the reason. */
export const whyNotAllowed = (body) =>
  Object.fromEntries(PROPOSAL_TYPES.map((type) => [type, OBSTACLES[proposalObstacle(body, type)]]));

export const problem = (code, advice) => ({ code, advice });

const comparable = (text) => tidyLine(text.toLowerCase().replace(/[.,!?*]/g, ''));

export const isSameText = (a, b) => comparable(a) === comparable(b);

function evidenceProblems({ evidence }, { facts }) {
  return evidence
    .filter((id) => !facts.some((fact) => fact.id === id))
    .map((id) => problem('evidence', `No fact has the id ${JSON.stringify(id)}.`));
}

function wordingProblems(text, body) {
  const phrase = shamingPhrase(text);
  return [
    ...inventedFigures(text, body).map((figure) =>
      problem('figure', `The facts do not give ${figure} for that. Quote a fact or leave it out.`),
    ),
    phrase && problem('tone', `"${phrase}" blames or shames. Say it kindly or leave it out.`),
  ];
}

function proposalProblems({ proposal }, body) {
  if (body.habit && body.asksForSmaller && !proposal) {
    return [problem('proposal', 'They asked for a smaller minimum, so propose one.')];
  }
  if (!proposal) return [];
  const { type, minimumVersion } = proposal;
  const obstacle = proposalObstacle(body, type);
  if (obstacle) return [problem('proposal', `Do not propose to ${type}: ${OBSTACLES[obstacle]}.`)];
  if (!minimumVersion) return [];

  const current = body.habit.minimumVersion;
  const order = isSameText(minimumVersion, current)
    ? 0
    : compareSize(minimumVersion, current, body.habit.name);
  if (order === null || (type === 'shrink' ? order < 0 : order > 0)) return [];
  const size = type === 'shrink' ? 'smaller' : 'larger';
  return [problem('proposal', `To ${type}, the new minimum must be ${size} than the current one.`)];
}

/** For replies that name their kind of change in `field` as well as in the proposal. */
export function agreementProblem(reply, field) {
  const named = ['shrink', 'expand'].includes(reply[field]) ? reply[field] : undefined;
  if (reply.proposal?.type === named) return null;
  return problem(
    'proposal',
    `Give a proposal of the same type when "${field}" is shrink or expand, and null otherwise.`,
  );
}

/** For insights and reviews: `text` is the part that must differ from the `previous` ones. */
export function repeatProblems({ evidence, proposal }, text, previous, body) {
  const untold = untoldPatterns(body).map(({ id }) => id);
  return [
    previous.some((earlier) => isSameText(earlier, text)) &&
      problem('repeat', 'You have said that lately. Say something new.'),
    evidence.some((id) => isPattern({ id }) && !untold.includes(id)) &&
      problem('repeat', 'They have already been told that pattern. Leave it out.'),
    proposal?.minimumVersion &&
      text.includes(proposal.minimumVersion) &&
      problem('repeat', 'The proposal shows the new minimum, so leave it out of your words.'),
  ];
}

/** Everything that is wrong with a reply which already fits its schema. */
export function replyProblems(kind, reply, body) {
  const texts = [...kind.textsOf(reply), reply.proposal?.reason ?? ''];
  return [
    ...evidenceProblems(reply, body),
    ...wordingProblems(texts.join('\n'), body),
    ...proposalProblems(reply, body),
    ...kind.problemsOf(reply, body),
  ].filter(Boolean);
}
