import { identifyLink } from '../platforms/identifyLink.js';

/** Returns whether only a network request can tell which video `canonicalUrl` points to. */
export function isShortLink(canonicalUrl) {
  return identifyLink(canonicalUrl)?.type === 'short-link';
}
