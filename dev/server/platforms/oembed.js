import { getPlatformName } from '@tuckreel/core/platforms/index.js';
import escapeHtml from 'escape-html';

import { getThumbnailUrl } from './resources.js';

/** X has no title or thumbnail field: the post's text is inside `html`. */
function createPostFields({ title, authorName, canonicalUrl }) {
  const mediaLink = '<a href="https://t.co/aB3dE5fG7h">pic.twitter.com/aB3dE5fG7h</a>';
  const handle = authorName.replace(/\W/g, '').toLowerCase();
  return {
    type: 'rich',
    url: canonicalUrl,
    html:
      `<blockquote class="twitter-tweet"><p lang="en" dir="ltr">${escapeHtml(title)} ${mediaLink}</p>` +
      `&mdash; ${escapeHtml(authorName)} (@${handle}) <a href="${canonicalUrl}">May 13, 2024</a></blockquote>`,
  };
}

function createVideoFields(video) {
  return {
    type: 'video',
    title: video.title,
    thumbnail_url: getThumbnailUrl(video),
    html: `<iframe width="640" height="360" title="${escapeHtml(video.title)}"></iframe>`,
  };
}

export function createOEmbedBody(video) {
  return {
    version: '1.0',
    provider_name: getPlatformName(video.platform),
    author_name: video.authorName,
    ...(video.platform === 'x' ? createPostFields(video) : createVideoFields(video)),
  };
}
