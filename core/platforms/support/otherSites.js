import { findDomain } from './urls.js';

/**
 * @typedef {object} Site A well-known site that is not a platform of its own.
 * @property {string} domain Matched on a dot boundary.
 * @property {string} [origin] The canonical origin of `domain` and its `aliasSubdomains`.
 * @property {string[]} [aliasSubdomains] Subdomains that serve the same paths as `origin`.
 * @property {RegExp} [videoPathPattern] Matches a video's whole path, without a trailing slash.
 * @property {string} [videoPath] The canonical path, as a replacement for `videoPathPattern`.
 * @property {RegExp} [shortLinkPattern]
 * @property {string[]} [trackingParameters] Parameters that never select a video on this site.
 * @property {string} [oembedEndpoint]
 */

const BILIBILI_TRACKING_PARAMETERS = `spm_id_from from_spmid spmid vd_source buvid mid up_id plat_id
  is_story_h5 share_source share_medium share_plat share_session_id share_tag share_from timestamp
  unique_k bbid ts t`.split(/\s+/);

/** @type {Site[]} */
const SITES = [
  {
    domain: 'dailymotion.com',
    origin: 'https://www.dailymotion.com',
    aliasSubdomains: ['www', 'touch'],
    videoPathPattern: /^(?:\/embed)?\/video\/([a-z\d]+)(?:_[^/]*)?$/i,
    videoPath: '/video/$1',
    trackingParameters: ['start', 'autoplay'],
    oembedEndpoint: 'https://www.dailymotion.com/services/oembed',
  },
  {
    domain: 'reddit.com',
    origin: 'https://www.reddit.com',
    aliasSubdomains: ['www', 'old', 'new', 'm', 'np', 'sh'],
    // A longer path is a comment, which can hold a video of its own.
    videoPathPattern: /^(\/(?:r|user)\/[\w-]+\/comments\/\w+)(?:\/[^/]+)?$/,
    videoPath: '$1/',
    shortLinkPattern: /^\/(?:r|u|user)\/[\w-]+\/s\/\w+$/,
    trackingParameters: ['share_id', 'rdt', 'ref', 'ref_source', 'context'],
    oembedEndpoint: 'https://www.reddit.com/oembed',
  },
  {
    domain: 'rumble.com',
    origin: 'https://rumble.com',
    aliasSubdomains: ['www'],
    trackingParameters: ['e9s', 'mref', 'mc', 'sci', 'start'],
    oembedEndpoint: 'https://rumble.com/api/Media/oembed.json',
  },
  {
    domain: 'bilibili.com',
    origin: 'https://www.bilibili.com',
    aliasSubdomains: ['www', 'm'],
    videoPathPattern: /^\/video\/(\w+)$/,
    videoPath: '/video/$1',
    trackingParameters: BILIBILI_TRACKING_PARAMETERS,
  },
  {
    domain: 'nicovideo.jp',
    origin: 'https://www.nicovideo.jp',
    aliasSubdomains: ['www', 'sp'],
    videoPathPattern: /^\/watch\/(\w+)$/,
    videoPath: '/watch/$1',
    trackingParameters: ['ref', 'from', 'rf', 'rp', 'ra'],
  },
  {
    domain: 'loom.com',
    origin: 'https://www.loom.com',
    aliasSubdomains: ['www'],
    videoPathPattern: /^\/(?:share|embed)\/([\da-f]{32})$/,
    videoPath: '/share/$1',
    trackingParameters: ['sid', 't'],
  },
  ...['threads.com', 'threads.net'].map((domain) => ({
    domain,
    origin: 'https://www.threads.com',
    aliasSubdomains: ['www'],
    trackingParameters: ['xmt', 'slof', 'hl'],
  })),
  { domain: 'linkedin.com', trackingParameters: ['rcm', 'trk', 'trackingId', 'lipi'] },
  { domain: 'snapchat.com', trackingParameters: ['share_id', 'locale'] },
  { domain: 'pinterest.com', trackingParameters: ['invite_code', 'sender', 'sfo'] },
  { domain: 'drive.google.com', trackingParameters: ['usp'] },
  { domain: 'netflix.com', trackingParameters: ['trackId', 'trkid', 'tctx'] },
  { domain: 'b23.tv', trackingParameters: BILIBILI_TRACKING_PARAMETERS },
  { domain: 't.co', trackingParameters: ['amp', 'ssr'] },
];

/** @returns {Site | undefined} */
export function findSite(url) {
  return SITES.find(({ domain }) => findDomain(url, [domain]));
}
