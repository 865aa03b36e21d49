import { fromBase64any } from '@exodus/bytes/base64.js';
import { utf8toString } from '@exodus/bytes/utf8.js';

import { findCapture, getHostname, getParameter, getPath } from './urls.js';

/** Each `pattern` matches hostname plus path; `parameters` name where the target URL is. */
const QUERY_WRAPPERS = [
  { pattern: /^(?:\w+\.)?google\.(?:com?\.)?[a-z]{2,3}\/url$/, parameters: ['url', 'q'] },
  {
    pattern: /^(?:consent\.google\.(?:com?\.)?[a-z]{2,3}|www\.google\.com\/sorry)\//,
    parameters: ['continue'],
  },
  { pattern: /^accounts\.google\.com\//, parameters: ['continue'] },
  { pattern: /^l\.(?:messenger\.com|threads\.(?:net|com)|wl\.co)(?:\/|$)/, parameters: ['u'] },
  { pattern: /^[\w.]+\.safelinks\.protection\.outlook\.com(?:\/|$)/, parameters: ['url'] },
  { pattern: /^(?:www\.)?linkedin\.com\/(?:redir\/redirect|safety\/go)$/, parameters: ['url'] },
  { pattern: /^(?:out\.reddit\.com|slack-redir\.net)(?:\/|$)/, parameters: ['url'] },
  { pattern: /^duckduckgo\.com\/l$/, parameters: ['uddg'] },
  { pattern: /^(?:m\.|away\.)?vk\.(?:com|ru)\/away(?:\.php)?$/, parameters: ['to'] },
  { pattern: /^steamcommunity\.com\/linkfilter$/, parameters: ['u', 'url'] },
  { pattern: /^t\.umblr\.com\/redirect$/, parameters: ['z'] },
  { pattern: /^(?:t|telegram)\.me\/share(?:\/url)?$/, parameters: ['url'] },
];

/** Each `pattern` matches the URL from its hostname on; `prefix` plus its capture is the target. */
const PATH_WRAPPERS = [
  { pattern: /^(?:www\.)?google\.(?:com?\.)?[a-z]{2,3}\/amp\/s\/(.+)/, prefix: 'https://' },
  {
    pattern: /^(?:www\.)?google\.(?:com?\.)?[a-z]{2,3}\/search\?[^#]*#.*\bvid:([\w-]{11})(?![\w-])/,
    prefix: 'https://www.youtube.com/watch?v=',
  },
  { pattern: /^href\.li\/\?(.+)/, prefix: '' },
  { pattern: /^urldefense\.com\/v3\/__([^*]+?)__;/, prefix: '' },
  { pattern: /^dai\.ly\/(\w.*)/, prefix: 'https://www.dailymotion.com/video/' },
];

/** Bing's `u` parameter is `a1` followed by the target URL in base64. */
function decodeBingTarget(url) {
  try {
    return utf8toString(fromBase64any(getParameter(url, 'u').replace(/^a1/, '')));
  } catch {
    // A truncated wrapper is saved as it is.
    return null;
  }
}

/** Returns the target of a search, mail or chat service's redirect wrapper, or null. */
export function getWrapperTarget(url) {
  const hostname = getHostname(url);
  const address = hostname + getPath(url);
  if (/^(?:\w+\.)?bing\.com\/ck\/a$/.test(address)) return decodeBingTarget(url);

  const queryWrapper = QUERY_WRAPPERS.find(({ pattern }) => pattern.test(address));
  if (queryWrapper) return getParameter(url, ...queryWrapper.parameters);

  for (const { pattern, prefix } of PATH_WRAPPERS) {
    const target = findCapture(hostname + url.pathname + url.search + url.hash, pattern);
    if (target) return prefix + target;
  }
  return null;
}
