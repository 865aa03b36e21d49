// The platforms' URLs other than video pages: building them, and mapping them back to a video.

import { getInstantThumbnailUrl } from '@tuckreel/core/platforms/index.js';

const SECONDS_PER_DAY = 86_400;

const THUMBNAIL_HOSTS = {
  tiktok: 'p16-sign-va.tiktokcdn.com',
  instagram: 'scontent.cdninstagram.com',
  facebook: 'scontent.xx.fbcdn.net',
  x: 'pbs.twimg.com',
  vimeo: 'i.vimeocdn.com',
  twitch: 'static-cdn.jtvnw.net',
  other: 'images.fieldnotes.example',
};

export function getThumbnailUrl({ canonicalUrl, platform, thumbnailVersion }) {
  if (platform === 'youtube') return getInstantThumbnailUrl(canonicalUrl);

  const expiresAt = (Math.floor(Date.now() / 1000 / SECONDS_PER_DAY) + 3) * SECONDS_PER_DAY;
  const expiryParameters = {
    tiktok: { 'x-expires': expiresAt },
    instagram: { oe: expiresAt.toString(16).toUpperCase() },
    facebook: { oe: expiresAt.toString(16).toUpperCase() },
  };
  const query = new URLSearchParams({ ...expiryParameters[platform], version: thumbnailVersion });
  const fileName = Buffer.from(canonicalUrl).toString('hex');
  return `https://${THUMBNAIL_HOSTS[platform]}/thumbnails/${fileName}.jpg?${query}`;
}

export function getSignInUrl({ canonicalUrl, platform }) {
  const { origin, pathname, search } = new URL(canonicalUrl);
  const signInPath = platform === 'instagram' ? '/accounts/login/' : '/login/';
  return `${origin}${signInPath}?${new URLSearchParams({ next: pathname + search })}`;
}

/**
 * @returns {{ type: 'thumbnail' | 'oembed' | 'sign-in' | 'page', videoUrl: string,
 *   version?: number }} What `url` requests, and for which video.
 */
export function identifyResource(url) {
  const { hostname, origin, pathname, searchParams } = new URL(url);
  if (hostname === 'i.ytimg.com') {
    return {
      type: 'thumbnail',
      videoUrl: `https://youtu.be/${pathname.split('/')[2]}`,
      version: 1,
    };
  }
  const fileName = /^\/thumbnails\/([\da-f]+)\.jpg$/.exec(pathname)?.[1];
  if (fileName) {
    const videoUrl = Buffer.from(fileName, 'hex').toString();
    return { type: 'thumbnail', videoUrl, version: Number(searchParams.get('version')) };
  }
  if (/\/oembed(\.json)?$/.test(pathname)) {
    return { type: 'oembed', videoUrl: searchParams.get('url') ?? '' };
  }
  if (pathname.endsWith('/login/') && searchParams.has('next')) {
    return { type: 'sign-in', videoUrl: origin + searchParams.get('next') };
  }
  return { type: 'page', videoUrl: url };
}
