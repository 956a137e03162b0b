import * as z from 'zod/mini';
import { mapValues } from '../objects/mapValues.js';
import { COACH_REQUESTS } from '../requests/index.js';
import { isBlank } from '../text/words.js';
import * as parts from './parts.js';
import { sentReply } from './replies.js';

/** `{ body, reply }` for each type of coach request. */
export const REQUEST_SCHEMAS = mapValues(COACH_REQUESTS, ({ body }, type) => ({
  body: z.object(body(parts)),
  reply: z.object(sentReply(type)),
}));

/** What the backend sent as `{ reply }`, or as `{ failure }` when it cannot be stored. */
export function readReply(type, sent) {
  if (!sent) return { failure: 'empty_reply' };
  if (typeof sent !== 'object') return { failure: 'invalid_reply' };
  if (sent.refused) return { failure: 'refused' };

  const schema = REQUEST_SCHEMAS[type].reply;
  // A null counts as a field that was left out.
  const { data: reply } = schema.safeParse(mapValues(sent, (value) => value ?? undefined));
  if (reply) return { reply };
  const [mainField] = Object.keys(schema.shape);
  const main = sent[mainField] ?? '';
  return { failure: typeof main === 'string' && isBlank(main) ? 'empty_reply' : 'invalid_reply' };
}
