/** A failure that the developer can fix. The launcher prints its message without a stack trace. */
export class LaunchError extends Error {
  constructor({ cause, fix }) {
    super(`Cause: ${cause}\nFix:   ${fix}`);
    this.name = 'LaunchError';
  }
}
