const MAX_CAUSE_DEPTH = 4;

/**
 * Keeps an error's type, code and stack frames. The message and all other properties are dropped,
 * because libraries put URLs, host names, response bodies and tokens there.
 */
function serializeError(error, depth = 0) {
  const frames = String(error.stack)
    .replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  const hasCause = error.cause && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.name,
    code: error.code,
    stack: frames.join('\n'),
    cause: hasCause ? serializeError(error.cause, depth + 1) : undefined,
  };
}

/** Pino uses an error's message when a call has none, and some libraries log errors that way. */
function logWithFixedMessage([details, message, ...values], writeLog) {
  const needsMessage = typeof details === 'object' && message === undefined;
  writeLog.call(this, details, needsMessage ? 'library event' : message, ...values);
}

/** Returns Fastify's `logger` option. `stream` defaults to standard output. */
export function createLoggerOptions({ level, stream }) {
  return {
    level,
    stream,
    serializers: { err: (error) => serializeError(error) },
    hooks: { logMethod: logWithFixedMessage },
  };
}

/** An `onResponse` hook that logs the route pattern, never the request URL or client address. */
export async function logResponse(request, reply) {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'request completed',
  );
}
