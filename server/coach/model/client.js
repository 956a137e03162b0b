import OpenAI from 'openai';
import { isBlank } from '../../../utils/text/words.js';
import { CoachReplyInvalid, CoachUnavailable } from '../errors.js';
import { portableSchema } from './portableSchema.js';

/** Far more than a reply needs, because a reasoning model spends some of it on thinking. */
const MAX_TOKENS = 8192;

/** The server understood the request and will never accept it, so there is no use in retrying. */
const REJECTED_STATUSES = [400, 413, 422];

export const REFUSED = Object.freeze({ refused: true });

function createClient({ url, key }) {
  const headers = { accept: 'application/json', 'content-type': 'application/json' };
  if (key) headers.authorization = `Bearer ${key}`;
  return new OpenAI({
    baseURL: url,
    maxRetries: 0,
    logLevel: 'off',
    // The SDK insists on a key and adds headers from OPENAI_* variables, so ours replace them all.
    // A redirect would send the user's record to a host that they have not agreed to.
    apiKey: 'unused',
    fetch: (address, init) => fetch(address, { ...init, headers, redirect: 'manual' }),
  });
}

const rootOf = (error) => (error.cause ? rootOf(error.cause) : error);

function statusFailure(status, message) {
  const Failure = REJECTED_STATUSES.includes(status) ? CoachReplyInvalid : CoachUnavailable;
  return new Failure(`status-${status}`, message);
}

function failureOf(error) {
  if (error instanceof SyntaxError) return new CoachReplyInvalid('no-completion');
  if (!error.status) return new CoachUnavailable('unreachable', rootOf(error).message);
  return statusFailure(error.status, error.message);
}

/** A gateway sends its 200 before the model has answered, and the real status as `code`. */
function reportedFailure({ code, message }) {
  return statusFailure(/^[45]\d\d$/.test(code) ? Number(code) : 502, message);
}

/** Some servers send a list of parts, with the model's thinking among them. */
const textOf = (content) =>
  Array.isArray(content)
    ? content.map((part) => (part?.type === 'text' ? part.text : '')).join('')
    : content;

function contentOf(completion) {
  const choice = completion?.choices?.[0];
  const reported = completion?.error ?? choice?.error;
  if (reported || choice?.finish_reason === 'error') throw reportedFailure(reported ?? {});
  if (!choice?.message) throw new CoachReplyInvalid('no-completion');
  if (choice.message.refusal || choice.finish_reason === 'content_filter') return REFUSED;
  if (choice.finish_reason === 'length') throw new CoachReplyInvalid('cut-off');
  const text = textOf(choice.message.content);
  if (typeof text !== 'string' || isBlank(text)) throw new CoachReplyInvalid('empty');
  return text;
}

/** The operator's options go over our fields, and one that is null takes its field out. */
function requestFor({ name, options = {} }, instructions, turns) {
  const schema = portableSchema(instructions.shape);
  const request = {
    model: name,
    messages: [{ role: 'system', content: instructions.text }, ...turns],
    response_format: {
      type: 'json_schema',
      json_schema: { name: instructions.name, strict: true, schema },
    },
    // The cap has an older name too, and some servers reject a request that has both.
    max_completion_tokens: 'max_tokens' in options ? null : MAX_TOKENS,
    ...options,
  };
  return Object.fromEntries(Object.entries(request).filter(([, value]) => value !== null));
}

/** Returns a function that makes one call, and resolves to the model's text or to `REFUSED`. */
export function connectModel(model) {
  if (!model.url) throw new TypeError('A model needs a URL.');
  const client = createClient(model);

  return async function complete(instructions, turns, signal) {
    const request = requestFor(model, instructions, turns);
    let completion;
    try {
      completion = await client.chat.completions.create(request, { signal });
    } catch (error) {
      signal?.throwIfAborted();
      if (error.code === 'content_filter') return REFUSED;
      throw failureOf(error);
    }
    return contentOf(completion);
  };
}
