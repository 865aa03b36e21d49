/** Sends an error in the format of Google's JSON APIs. */
export function sendGoogleError(reply, code, reason, message) {
  const errors = [{ domain: 'global', reason, message }];
  return reply.code(code).send({ error: { code, message, errors } });
}
