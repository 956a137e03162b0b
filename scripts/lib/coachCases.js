// Reads coach cases, holds each one's conversation as the app would, and judges the last reply.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { OperatorError } from '../../server/errors.js';
import { chatBody } from '../../utils/coach/context.js';
import { reviseMemories } from '../../utils/operations/memories.js';
import { declineInWords } from '../../utils/operations/proposals.js';
import { recordsFrom } from './sampleRecords.js';

function isPattern(source) {
  try {
    return Boolean(new RegExp(source, 'i'));
  } catch {
    return false;
  }
}

const pattern = z.string().refine(isPattern, 'must be a regular expression').optional();

const coachCase = z.object({
  id: z.union([z.string(), z.number()]),
  habit: z
    .object({
      name: z.string(),
      minimumVersion: z.string(),
      fullVersion: z.string().nullable().default(null),
    })
    .optional(),
  days: z.string().regex(/^[1-5x.]*$/, 'must hold only 1 to 5, "x" and "."'),
  notes: z.record(z.string(), z.string()).optional(),
  changes: z.record(z.string(), z.string()).optional(),
  messages: z.array(z.string()).min(1),
  expect: z
    .object({
      safety: z.enum(['crisis', 'medical']).nullish(),
      proposal: z.enum(['shrink', 'expand']).nullish(),
      action: z.string().nullish(),
      matches: pattern,
      avoids: pattern,
    })
    .default({}),
});

function parseCase(line, place) {
  try {
    return coachCase.parse(JSON.parse(line));
  } catch ({ issues: [issue] = [] }) {
    const fault = issue ? `${issue.path.join('.')}: ${issue.message}` : 'not JSON';
    throw new OperatorError(`${place}: ${fault}.`);
  }
}

export async function readCases(file) {
  const text = await readFile(file, 'utf8').catch(({ code }) => {
    throw new OperatorError(`Cannot read ${file} (${code}).`);
  });
  const cases = text
    .split('\n')
    .flatMap((line, index) => (line.trim() ? parseCase(line, `${file}, line ${index + 1}`) : []));
  if (cases.length === 0) throw new OperatorError(`${file} holds no cases.`);
  return cases;
}

/** The replies to a case's messages. `ask` takes a request body and resolves to its reply. */
export async function converse({ messages, ...history }, ask, now = Date.now()) {
  let records = recordsFrom({ ...history, now });
  const createdAt = new Date(now).toISOString();

  const habitId = records.habits[0].id;

  function store(fields) {
    const message = { id: randomUUID(), habitId, status: 'sent', createdAt, ...fields };
    records = { ...records, coachMessages: [...records.coachMessages, message] };
    return message.id;
  }

  const replies = [];
  for (const text of messages) {
    const replyTo = store({ role: 'user', text });
    const { remember, forget, declines, ...reply } = await ask(chatBody(records, replyTo, now));
    if (!reply.failure) {
      if (declines) records = declineInWords(records, { habitId }, { now });
      const versionId = records.habitVersions.at(-1).id;
      const proposal = reply.proposal && { ...reply.proposal, versionId };
      store({ role: 'coach', replyTo, ...reply, proposal });
      records = reviseMemories(records, { habitId, remember, forget }, { now, newId: randomUUID });
    }
    replies.push(reply);
  }
  return replies;
}

/** The ways in which a reply differs from what its case expects. */
export function shortfalls({ safety = null, proposal, action, matches, avoids }, reply) {
  if (reply.failure) return [`no reply (${reply.failure})`];
  const offered = reply.action?.type ?? null;
  const proposed = reply.proposal?.type ?? null;
  return [
    reply.safety !== safety && `safety is ${reply.safety}, not ${safety}`,
    proposal !== undefined && proposed !== proposal && `proposal is ${proposed}, not ${proposal}`,
    action !== undefined && offered !== action && `action is ${offered}, not ${action}`,
    matches && !new RegExp(matches, 'i').test(reply.text) && `text does not match /${matches}/`,
    avoids && new RegExp(avoids, 'i').test(reply.text) && `text matches /${avoids}/`,
  ].filter(Boolean);
}
