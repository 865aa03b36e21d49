import { PAGE_BASE_URL } from './buildPlayerPage.js';

// Players also create empty frames and fill them by script.
const ALLOWED_SUBFRAME_URL_PATTERN = /^(?:https:\/\/|about:(?:blank|srcdoc)$)/i;
const WEB_URL_PATTERN = /^https?:\/\//i;

/**
 * Decides every navigation in the player's web view.
 *
 * @param {{ url: string, target: 'top-frame' | 'subframe' | 'new-window' }} navigation
 * @returns {'load' | 'open-externally' | 'block'}
 */
export function getNavigationAction({ url, target }) {
  if (target === 'subframe') return ALLOWED_SUBFRAME_URL_PATTERN.test(url) ? 'load' : 'block';
  // iOS reports the initial load of the page under its base URL.
  if (url === PAGE_BASE_URL) return target === 'top-frame' ? 'load' : 'block';
  return WEB_URL_PATTERN.test(url) ? 'open-externally' : 'block';
}
