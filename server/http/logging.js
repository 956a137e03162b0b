// Logs are built from an allow-list. Paths, queries, headers and bodies never enter them, nor do
// error messages, which can quote a query's values, a request's text or a model's reply.

const FRAME = /^ {4}at .*(?:file:|node:|[/\\]node_modules[/\\]).*:\d+:\d+\)?$/;
const NAME = /^\w*Error$/;
const CODE = /^[A-Z\d_]+$/;

const ifShaped = (pattern, value) => (pattern.test(value) ? value : undefined);

/** A stack starts with the message, which may have many lines. */
function stackFrames({ stack, message }) {
  const afterMessage = String(stack).replace(message, '');
  return afterMessage.split('\n').filter((line) => FRAME.test(line));
}

/** What may be written about anything thrown. One from the reader's process is a plain object. */
export function describeError(thrown) {
  const error = Object(thrown);
  return {
    type: error instanceof Error ? error.constructor.name : ifShaped(NAME, error.name),
    code: ifShaped(CODE, error.code),
    at: stackFrames(error),
  };
}

/** Fastify and pino take an error's message as the line's own wherever they have no other. */
function logMethod([first, words], write) {
  const fields = first instanceof Error ? { err: first } : first;
  const wouldQuote = fields?.err && (words === undefined || words === fields.err.message);
  write.call(this, fields, wouldQuote ? 'failed' : words);
}

export const loggerOptions = (level, stream) => ({
  level,
  stream,
  hooks: { logMethod },
  serializers: {
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    res: (reply) => ({ statusCode: reply.statusCode }),
    err: describeError,
  },
});
