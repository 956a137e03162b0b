// Logs are built from an allow-list. Paths, queries, headers and bodies never enter them, nor do
// error messages, which can quote a query's values or a request's text.

function stackFrames({ stack = '', message = '' }) {
  const afterMessage = stack.slice(stack.indexOf(message) + message.length);
  return afterMessage.split('\n').filter((line) => line.startsWith('    at '));
}

export const loggerOptions = (level, stream) => ({
  level,
  stream,
  serializers: {
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    res: (reply) => ({ statusCode: reply.statusCode }),
    err: (error) => ({ type: error.constructor.name, code: error.code, at: stackFrames(error) }),
  },
});
