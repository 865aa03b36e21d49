import { getPlatformName } from '@tuckreel/core/platforms/index.js';
import escapeHtml from 'escape-html';

import { getThumbnailUrl } from './resources.js';

/** Each platform's `<title>` and meta tags, with the text that it wraps around a caption. */
const TAG_BUILDERS = {
  youtube: ({ title }) => ({ title: `${title} - YouTube`, 'og:title': title }),
  tiktok: ({ title, authorName }) => ({
    title: `${title} | TikTok`,
    'og:title': `${authorName} on TikTok`,
    'og:description': title,
  }),
  instagram: ({ title, authorName }) => ({
    title: `${authorName} | ${title} | Instagram`,
    'og:title': `${authorName} on Instagram: "${title}"`,
  }),
  x: ({ title, authorName }) => ({
    title: `${authorName} on X: "${title} https://t.co/aB3dE5fG7h" / X`,
    'og:title': `${authorName} on X: "${title} https://t.co/aB3dE5fG7h" / X`,
  }),
  facebook: ({ title, authorName }) => ({
    title: `${title} | By ${authorName} | Facebook`,
    'og:title': `12K views · 340 reactions | ${title} | ${authorName}`,
    'og:description': title,
  }),
  vimeo: ({ title }) => ({ title: `${title} on Vimeo`, 'og:title': title }),
  twitch: ({ title, authorName }) => ({
    title: 'Twitch',
    'og:title': `${title} - ${authorName} on Twitch`,
    'og:description': `${authorName} went live on Twitch. Catch up on their VOD now.`,
  }),
  other: ({ title, authorName }) => ({
    title: `${title} | Field Notes`,
    'og:title': title,
    author: authorName,
  }),
};

const getSiteName = (platform) =>
  platform === 'other' ? 'Field Notes' : getPlatformName(platform);

function renderDocument({ title, ...tags }, { head = '', body = '' } = {}) {
  const metaElements = Object.entries(tags).map(([name, content]) => {
    const attribute = name.startsWith('og:') ? 'property' : 'name';
    return `<meta ${attribute}="${name}" content="${escapeHtml(content)}">`;
  });
  return `<!doctype html>
<html><head><meta charset="utf-8"><title>${escapeHtml(title)}</title>
${metaElements.join('\n')}
${head}</head><body>${body}</body></html>`;
}

/** YouTube names the channel in microdata, not in a meta tag. */
const renderAuthorMicrodata = (authorName) =>
  `<span itemprop="author" itemscope itemtype="http://schema.org/Person">` +
  `<link itemprop="name" content="${escapeHtml(authorName)}"></span>`;

export function renderVideoPage(video) {
  const tags = {
    'og:site_name': getSiteName(video.platform),
    'og:type': 'video.other',
    'og:url': video.canonicalUrl,
    'og:image': getThumbnailUrl(video),
    ...TAG_BUILDERS[video.platform](video),
  };
  const head = video.platform === 'youtube' ? renderAuthorMicrodata(video.authorName) : '';
  return renderDocument(tags, { head });
}

/** The page for a missing video: the site's title and no video tags. */
export function renderEmptyPage({ platform }) {
  return renderDocument({ title: platform === 'youtube' ? ' - YouTube' : getSiteName(platform) });
}

export function renderSignInPage({ platform }) {
  const siteName = getSiteName(platform);
  return renderDocument(
    { title: `Login • ${siteName}`, 'og:site_name': siteName, 'og:title': siteName },
    { body: '<form><input name="username"><input name="password" type="password"></form>' },
  );
}
