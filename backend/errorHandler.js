import { HttpError } from './errors.js';

function convertToHttpError(error) {
  if (error instanceof HttpError) return error;
  // Fastify's own rejections: schema validation, malformed JSON, content type and body size.
  if (String(error.code).startsWith('FST_') && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'invalid_request', error.message);
  }
  return new HttpError(500, 'internal_error', 'The server failed to process the request.');
}

/** Sends every error as `{ code, message }` and logs the 5xx ones. */
export function handleError(error, request, reply) {
  const { statusCode, code, message } = convertToHttpError(error);
  if (statusCode === 500) request.log.error({ err: error }, 'request failed');
  if (statusCode > 500) request.log.warn({ err: error }, 'dependency failed');
  return reply.code(statusCode).send({ code, message });
}

export function handleNotFound(request, reply) {
  return reply.code(404).send({ code: 'not_found', message: 'No route matches the request.' });
}
