// Playwright calls the returned stop function after the last test.
export { startDevStack as default } from './devStack.js';
