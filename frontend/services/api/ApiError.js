/** A failed API call. */
export class ApiError extends Error {
  /**
   * @param {object} failure
   * @param {string} failure.code The server's error code, or 'network_error', 'timeout',
   *   'canceled' or 'invalid_response'.
   * @param {number | null} [failure.status] The HTTP status, or null when no response arrived.
   */
  constructor({ code, status = null }) {
    super(`API request failed with code ${code} and status ${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}
