import { channel } from 'node:diagnostics_channel';
import { allowedProposals } from '../../../utils/coach/proposals.js';
import { problem, replyProblems } from '../checks/index.js';
import { CoachReplyInvalid } from '../errors.js';
import { mindingNotes } from '../kinds/shared.js';
import { REFUSED } from './client.js';
import { findJson } from './findJson.js';
import { documentFor, instructionsFor, repairRequest } from './prompt.js';

const MOST_PROBLEMS_TOLD = 8;

/** Tells a measurement of each draft that went back for repair, as a list of problem codes. */
export const repairs = channel('coach.repairs');

const codesOf = (problems) => [...new Set(problems.map(({ code }) => code))];

/** A small model overlooks a rule in its prompt, but cannot get round one in its schema. */
function allowingOnly(types, shape) {
  const [change, none] = structuredClone(shape.properties.proposal.anyOf);
  change.properties.type.enum = types;
  const proposal = types.length > 0 ? { anyOf: [change, none] } : none;
  return { ...shape, properties: { ...shape.properties, proposal } };
}

/** A small model writes `[""]` where it means an empty list, which is not worth a repair. */
const withoutEmptyItems = (json) =>
  Object.fromEntries(
    Object.entries(json).map(([field, value]) => [
      field,
      Array.isArray(value) ? value.filter(Boolean) : value,
    ]),
  );

/** `{reply}` when the model's text can be used, and `{problems}` when not. */
async function readDraft(kind, content, body, reader) {
  const json = findJson(content, Object.keys(kind.draft.shape));
  if (!json) return { problems: [problem('json', 'It is not one JSON object.')] };

  // A flag that leads to a fixed reply counts even when the rest of the draft is unusable.
  const flag = kind.draft.shape.safety.safeParse(json.safety).data;
  if (flag && kind.fixedReply(flag)) return { reply: { safety: flag } };

  const { data: reply, error } = kind.draft.safeParse(withoutEmptyItems(json));
  const known = reply?.proposal?.type === 'expand' ? await mindingNotes(body, reader) : body;
  const problems = error
    ? error.issues.map(({ path, message }) => problem('schema', `${path.join('.')}: ${message}`))
    : replyProblems(kind, reply, { ...known, healthFlag: known.healthFlag || Boolean(flag) });
  return problems.length > 0 ? { problems: problems.slice(0, MOST_PROBLEMS_TOLD) } : { reply };
}

/** Returns a function that gets a checked reply from the model in one call, or two with a repair. */
export function modelWriter(kind, complete, reader) {
  const instructions = instructionsFor(kind);

  return async function write(body, reading, { signal, spendCall }) {
    const shape = allowingOnly(allowedProposals(body), instructions.shape);

    async function attempt(turns) {
      signal?.throwIfAborted();
      await spendCall();
      const content = await complete({ ...instructions, shape }, turns, signal);
      return content === REFUSED
        ? { reply: REFUSED }
        : { content, ...(await readDraft(kind, content, body, reader)) };
    }

    const question = { role: 'user', content: documentFor(body, reading) };
    const first = await attempt([question]);
    if (first.reply) return first.reply;

    repairs.publish(codesOf(first.problems));
    const second = await attempt([
      question,
      { role: 'assistant', content: first.content },
      { role: 'user', content: repairRequest(first.problems) },
    ]);
    if (second.reply) return second.reply;

    const advice = second.problems.map((found) => found.advice);
    throw new CoachReplyInvalid(`checks-${codesOf(second.problems).join('-')}`, advice.join(' '));
  };
}
