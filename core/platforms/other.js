import { findSite } from './support/otherSites.js';
import { getWrapperTarget } from './support/redirectWrappers.js';
import { getUntrackedQuery } from './support/trackingParameters.js';
import { buildUrl, getHostname, getPath } from './support/urls.js';

const SHORTENER_HOSTNAMES = new Set(
  `t.co bit.ly j.mp tinyurl.com goo.gl share.google search.app ow.ly buff.ly is.gd v.gd t.ly rb.gy
  cutt.ly rebrand.ly shorturl.at tiny.cc dlvr.it ift.tt trib.al lnkd.in flip.it pin.it redd.it
  v.redd.it b23.tv v.douyin.com v.kuaishou.com xhslink.com t.snapchat.com nico.ms naver.me vk.cc
  clck.ru amzn.to apple.co spoti.fi`.split(/\s+/),
);

// Any other fragment may be a client-side route that selects the video, so it is kept.
const IGNORED_FRAGMENT_PATTERN =
  /^#(?:t=[\d:.,hms]+|(?:utm_\w+|xtor|Echobox)=.*|_=_|comments|top)?$/;

function getCanonicalOrigin(url, site) {
  const subdomain = site && getHostname(url).slice(0, -site.domain.length - 1);
  const isAlias = site?.origin && (subdomain === '' || site.aliasSubdomains.includes(subdomain));
  // The origin omits any user name and password, which must not reach the server.
  return isAlias ? site.origin : url.origin.toLowerCase();
}

/** Returns the resource type of `url` and its canonical origin plus path. */
function identifyAddress(url, site) {
  const hostname = getHostname(url).replace(/^www\./, '');
  const path = getPath(url);
  if (SHORTENER_HOSTNAMES.has(hostname) && /^[\w/-]+$/.test(path)) {
    return { type: 'short-link', address: `https://${hostname}${path}` };
  }

  const origin = getCanonicalOrigin(url, site);
  if (site?.shortLinkPattern?.test(path)) return { type: 'short-link', address: origin + path };
  if (site?.videoPathPattern?.test(path)) {
    const videoPath = path.replace(site.videoPathPattern, site.videoPath);
    return { type: 'page', address: origin + videoPath, hasVideoPath: true };
  }
  // An unknown site may not serve https, or the same path without its trailing slash.
  return { type: 'page', address: origin + url.pathname };
}

function getContentFragment(url) {
  const [fragment] = url.hash.split(':~:');
  // A client-side route has a query of its own, where appended trackers end up.
  const route = fragment.replace(/\?.*/, (search) => getUntrackedQuery({ search }));
  return IGNORED_FRAGMENT_PATTERN.test(route) ? '' : route;
}

/** @type {import('./registry.js').Platform} */
export const other = {
  id: 'other',
  name: 'Other',
  domains: [],

  getRedirectTarget: getWrapperTarget,

  identifyResource(url) {
    const site = findSite(url);
    const { address, ...resource } = identifyAddress(url, site);
    const query = getUntrackedQuery(url, site?.trackingParameters);
    return { ...resource, canonicalUrl: address + query + getContentFragment(url) };
  },

  getOembedUrl({ targetUrl, type, canonicalUrl }) {
    const endpoint = findSite(targetUrl)?.oembedEndpoint;
    return endpoint && type !== 'short-link' ? buildUrl(endpoint, { url: canonicalUrl }) : null;
  },
};
