/** Returns a `URL`, or null unless `text` (resolved against `base`) is a valid http(s) URL. */
export function parseHttpUrl(text, base) {
  try {
    const url = new URL(text, base);
    return url.protocol === 'https:' || url.protocol === 'http:' ? url : null;
  } catch {
    return null;
  }
}

/** Returns the lower-case hostname without the trailing dot of a fully qualified name. */
export function getHostname(url) {
  return url.hostname.toLowerCase().replace(/\.$/, '');
}

/** Returns the entry of `domains` that is the URL's hostname or a parent domain of it. */
export function findDomain(url, domains) {
  const hostname = getHostname(url);
  return domains.find((domain) => hostname === domain || hostname.endsWith(`.${domain}`));
}

/** Returns the path without repeated or trailing slashes; the root path is the empty string. */
export function getPath(url) {
  return url.pathname.replace(/\/+/g, '/').replace(/\/$/, '');
}

/** Returns the first non-empty query parameter among `names`, or the empty string. */
export function getParameter(url, ...names) {
  return names.map((name) => url.searchParams.get(name)).find(Boolean) ?? '';
}

/**
 * Returns the URL's query string with the parameters whose name passes `shouldKeep`. It filters
 * the raw text, because `URLSearchParams` re-encodes values and so invalidates signed URLs.
 */
export function filterQuery(url, shouldKeep) {
  const pairs = url.search
    .slice(1)
    .split('&')
    .filter((pair) => pair !== '' && shouldKeep(pair.split('=', 1)[0]));
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

/** Appends the truthy entries of `parameters` to `baseUrl` as a query string. */
export function buildUrl(baseUrl, parameters) {
  const query = new URLSearchParams(Object.entries(parameters).filter(([, value]) => value));
  return query.toString() === '' ? baseUrl : `${baseUrl}?${query.toString()}`;
}

/** Returns the first capture group of the first of `patterns` that matches `text`, or null. */
export function findCapture(text, ...patterns) {
  for (const pattern of patterns) {
    const match = pattern.exec(text);
    if (match) return match[1];
  }
  return null;
}
