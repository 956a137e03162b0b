import OpenAI from 'openai';
import { isBlank } from '../../../utils/text/words.js';
import { CoachReplyInvalid, CoachUnavailable } from '../errors.js';

/** Far more than a reply needs, because a reasoning model spends some of it on thinking. */
const MAX_TOKENS = 2048;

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

function failureOf(error) {
  if (error instanceof SyntaxError) return new CoachReplyInvalid('no-completion');
  if (!error.status) return new CoachUnavailable('unreachable', rootOf(error).message);
  const Failure = REJECTED_STATUSES.includes(error.status) ? CoachReplyInvalid : CoachUnavailable;
  return new Failure(`status-${error.status}`, error.message);
}

function contentOf(completion) {
  const choice = completion?.choices?.[0];
  if (!choice?.message) throw new CoachReplyInvalid('no-completion');
  const { content, refusal } = choice.message;
  if (refusal || choice.finish_reason === 'content_filter') return REFUSED;
  if (choice.finish_reason === 'length') throw new CoachReplyInvalid('cut-off');
  if (typeof content !== 'string' || isBlank(content)) throw new CoachReplyInvalid('empty');
  return content;
}

/** Returns a function that makes one call, and resolves to the model's text or to `REFUSED`. */
export function connectModel(model) {
  if (!model.url) throw new TypeError('A model needs a URL.');
  const client = createClient(model);

  return async function complete(instructions, turns, signal) {
    const request = {
      model: model.name,
      messages: [{ role: 'system', content: instructions.text }, ...turns],
      response_format: {
        type: 'json_schema',
        json_schema: { name: instructions.name, strict: true, schema: instructions.shape },
      },
      max_completion_tokens: MAX_TOKENS,
    };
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
