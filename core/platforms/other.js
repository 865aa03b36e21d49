import { getWrapperTarget } from './support/redirectWrappers.js';
import { getUntrackedQuery } from './support/trackingParameters.js';
import { buildUrl, findDomain, getHostname } from './support/urls.js';

const SHORTENER_HOSTNAMES = new Set(
  `t.co bit.ly j.mp tinyurl.com goo.gl share.google search.app ow.ly buff.ly is.gd v.gd t.ly rb.gy
  cutt.ly rebrand.ly shorturl.at tiny.cc dlvr.it ift.tt trib.al lnkd.in flip.it pin.it redd.it
  v.redd.it b23.tv v.douyin.com v.kuaishou.com xhslink.com t.snapchat.com nico.ms naver.me vk.cc
  clck.ru amzn.to apple.co spoti.fi`.split(/\s+/),
);

/** Sites without a platform of their own that have an oEmbed endpoint or their own trackers. */
const SITES = [
  {
    domain: 'dailymotion.com',
    oembedEndpoint: 'https://www.dailymotion.com/services/oembed',
  },
  {
    domain: 'reddit.com',
    oembedEndpoint: 'https://www.reddit.com/oembed',
    shortLinkPattern: /^\/(?:r|u|user)\/[\w-]+\/s\/\w+\/?$/,
    trackingParameters: ['share_id', 'rdt', 'ref', 'ref_source'],
  },
  {
    domain: 'rumble.com',
    oembedEndpoint: 'https://rumble.com/api/Media/oembed.json',
    trackingParameters: ['e9s', 'mref', 'mc', 'sci'],
  },
  {
    domain: 'bilibili.com',
    trackingParameters: `spm_id_from from_spmid spmid vd_source buvid mid up_id plat_id is_story_h5
      share_source share_medium share_plat share_session_id share_tag share_from timestamp
      unique_k bbid ts`.split(/\s+/),
  },
  { domain: 'netflix.com', trackingParameters: ['trackId', 'trkid', 'tctx'] },
  { domain: 'loom.com', trackingParameters: ['sid'] },
];

// Any other fragment may be a client-side route that selects the video, so it is kept.
const IGNORED_FRAGMENT_PATTERN =
  /^#(?:t=[\d:.,hms]+|(?:utm_\w+|xtor|Echobox)=.*|_=_|comments|top)?$/;

function findSite(url) {
  return SITES.find(({ domain }) => findDomain(url, [domain]));
}

function isShortLink(url) {
  if (SHORTENER_HOSTNAMES.has(getHostname(url))) return /^\/[\w-][\w/-]*$/.test(url.pathname);
  return findSite(url)?.shortLinkPattern?.test(url.pathname) ?? false;
}

function getContentFragment(url) {
  const [fragment] = url.hash.split(':~:');
  return IGNORED_FRAGMENT_PATTERN.test(fragment) ? '' : fragment;
}

/** @type {import('./registry.js').Platform} */
export const other = {
  id: 'other',
  name: 'Other',
  domains: [],

  getRedirectTarget: getWrapperTarget,

  identifyResource(url) {
    // The origin omits any user name and password, which must not reach the server.
    const origin = url.origin.toLowerCase();
    const query = getUntrackedQuery(url, findSite(url)?.trackingParameters);
    return {
      type: isShortLink(url) ? 'short-link' : 'page',
      canonicalUrl: origin + url.pathname + query + getContentFragment(url),
    };
  },

  getOembedUrl({ targetUrl, type, canonicalUrl }) {
    const endpoint = findSite(targetUrl)?.oembedEndpoint;
    return endpoint && type === 'page' ? buildUrl(endpoint, { url: canonicalUrl }) : null;
  },
};
