/** An expected failure. `code` selects the text that the user sees (messages/describeError.js). */
export class ServiceError extends Error {
  constructor(code, { details = {}, cause } = {}) {
    super(`Service call failed with code "${code}"`, { cause });
    this.name = 'ServiceError';
    this.code = code;
    this.details = details;
  }
}

/** Returns `value` parsed by the zod `schema`, or throws with the message of its first issue. */
export function parseInput(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (error) {
    throw new ServiceError('invalid_input', { details: { message: error.issues[0].message } });
  }
  return data;
}
