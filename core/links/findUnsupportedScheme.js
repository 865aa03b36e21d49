// A scheme without `//` must be a known one, since "Note:text" has the same shape.
const SCHEME_PATTERN =
  /(?<![a-z\d])(?:([a-z][a-z\d+.-]{0,30}):\/\/|(mailto|tel|sms|magnet|data|javascript|spotify|vnd\.youtube):(?=\S))/gi;

/** Returns the first URL scheme in `text` other than http(s), in lower case, or null. */
export function findUnsupportedScheme(text) {
  for (const match of (text ?? '').matchAll(SCHEME_PATTERN)) {
    const scheme = (match[1] ?? match[2]).toLowerCase();
    if (!/https?$/.test(scheme)) return scheme;
  }
  return null;
}
