import { identifyLink } from '../platforms/identifyLink.js';
import { normalizeText } from '../platforms/support/normalizeText.js';
import { getHostname, getPath } from '../platforms/support/urls.js';

function decodePath(path) {
  try {
    return decodeURI(path);
  } catch {
    // The path is percent-encoded in a charset other than UTF-8.
    return path;
  }
}

/** Returns the host plus path of `url`, as the title of a video that has no metadata. */
export function getFallbackTitle(url) {
  const targetUrl = identifyLink(url)?.targetUrl;
  if (!targetUrl) return url;
  return normalizeText(
    getHostname(targetUrl).replace(/^www\./, '') + decodePath(getPath(targetUrl)),
  );
}
