export { findUnsupportedScheme } from './findUnsupportedScheme.js';
export { getFallbackTitle } from './getFallbackTitle.js';
export { isShortLink } from './isShortLink.js';
export { MAX_URL_LENGTH } from './limits.js';
export { readSharedLink, readTypedLink } from './readLink.js';
