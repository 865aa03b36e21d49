/** An error that the API sends as `{ code, message }` with the given status code. */
export class HttpError extends Error {
  /**
   * @param {number} statusCode
   * @param {string} code A snake_case identifier that clients branch on.
   * @param {string} message Sent to the client, so it must not contain secrets.
   * @param {ErrorOptions} [options]
   */
  constructor(statusCode, code, message, options) {
    super(message, options);
    this.name = 'HttpError';
    this.statusCode = statusCode;
    this.code = code;
  }
}
