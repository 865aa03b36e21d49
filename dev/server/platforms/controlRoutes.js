import { readSharedLink } from '@tuckreel/core/links/index.js';
import { z } from 'zod';

import { getThumbnailUrl } from './resources.js';

const linkSchema = z.strictObject({
  url: z.string().refine((url) => !readSharedLink(url).error, 'must contain a link'),
});

const updateSchema = linkSchema.extend({
  status: z.int().min(200).max(599).nullish(),
  title: z.string().optional(),
  authorName: z.string().optional(),
  redirectUrl: z.url().nullish(),
  restriction: z.enum(['sign-in', 'removed', 'unembeddable']).nullish(),
});

function describeVideo(video) {
  const { canonicalUrl, title, authorName, redirectUrl, requestCount, heldResponses } = video;
  return {
    canonicalUrl,
    title,
    authorName,
    thumbnailUrl: getThumbnailUrl(video),
    redirectUrl,
    requestCount,
    heldCount: heldResponses?.length ?? 0,
  };
}

/** Routes for browser tests. Each affects one video, so tests with distinct links are isolated. */
export async function linkControlRoutes(app, { catalog }) {
  function addAction(name, bodySchema, applyAction) {
    app.post(`/control/links/${name}`, { schema: { body: bodySchema } }, async (request) => {
      const { url, ...fields } = request.body;
      const video = catalog.registerVideo(url);
      applyAction(video, fields);
      return describeVideo(video);
    });
  }

  addAction('inspect', linkSchema, () => {});
  addAction('update', updateSchema, (video, fields) => Object.assign(video, fields));
  addAction('hold', linkSchema, (video) => {
    video.heldResponses ??= [];
  });
  addAction('release', linkSchema, (video) => {
    video.heldResponses?.forEach((releaseResponse) => releaseResponse());
    video.heldResponses = null;
  });
  addAction('expire-thumbnail', linkSchema, (video) => {
    video.thumbnailVersion += 1;
  });
}
