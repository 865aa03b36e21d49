import { getUntrackedQuery } from './support/trackingParameters.js';
import { findCapture, getHostname, getParameter, getPath } from './support/urls.js';

const ORIGIN = 'https://www.instagram.com';
const TRACKING_PARAMETERS = ['hl', 'ig_rid', 'ig_mid', 'r'];

const SHORT_LINK_PATTERN = /^\/share(?:\/(?:p|reels?|tv))?\/[\w-]+$/;
const POST_PATTERN =
  /^(?:\/(?!(?:share|stories|explore)\/)[\w.]+)?\/(?:p|reels?|tv|reels\/videos)\/(?!(?:audio|videos)(?:\/|$))([\w-]+)(?![\w%-])/;

// `NAME on Instagram: "CAPTION"`. The preposition and the quotation marks vary by language.
const TITLE_PATTERN = /^(.+?) \S{1,4} Instagram(?: ?: ["“„«]? ?(.*?) ?["”“»]?)?$/;
// `COUNTS - HANDLE on DATE: "CAPTION".`
const DESCRIPTION_PATTERN = /\d{4}: "(.*)"/;

/** @type {import('./registry.js').Platform} */
export const instagram = {
  id: 'instagram',
  name: 'Instagram',
  domains: ['instagram.com', 'instagr.am'],
  mirrorDomains: ['ddinstagram.com', 'kkinstagram.com', 'vxinstagram.com', 'instagramez.com'],
  contentSubdomainPattern: /^(?:www|m)$/,
  interstitialPathPattern: /^\/(?:accounts|challenge|auth_platform)(?:\/|$)/,
  interstitialTitlePattern: /^[^:•]+ • Instagram$/,
  placeholderImagePattern: /\/rsrc\.php\/|instagram\.com\/static\//,
  hasExpiringThumbnails: true,

  getRedirectTarget(url) {
    if (getHostname(url) === 'l.instagram.com') return getParameter(url, 'u');
    return /^\/(?:accounts|challenge)(?:\/|$)/.test(getPath(url))
      ? getParameter(url, 'next')
      : null;
  },

  identifyResource(url) {
    const path = getPath(url);
    if (SHORT_LINK_PATTERN.test(path))
      return { type: 'short-link', canonicalUrl: `${ORIGIN}${path}/` };

    const id = findCapture(path, POST_PATTERN);
    if (id) return { type: 'video', id, canonicalUrl: `${ORIGIN}/p/${id}/` };

    if (/^\/stories\/[\w.]+\/\d+$/.test(path)) {
      return { type: 'post', canonicalUrl: `${ORIGIN}${path.toLowerCase()}/` };
    }
    const pagePath = findCapture(path, /^(?:\/_u)?(\/[\w.]+)$/)?.toLowerCase() ?? path;
    const query = getUntrackedQuery(url, TRACKING_PARAMETERS);
    return { type: 'page', canonicalUrl: `${ORIGIN}${pagePath}/${query}` };
  },

  getEmbed({ id }) {
    return { src: `${ORIGIN}/p/${id}/embed`, isVertical: true };
  },

  parsePageTitle({ title, description }) {
    const profileName = findCapture(title, /^([^:]+) \(@[\w.]+\) • /, /^Instagram \w+ by (.+?) • /);
    if (profileName) {
      return { title: findCapture(description, DESCRIPTION_PATTERN), authorName: profileName };
    }

    const match = TITLE_PATTERN.exec(title);
    return match
      ? { title: match[2], authorName: match[1].replace(/ \(@[\w.]+\)$/, '') }
      : { title };
  },
};
