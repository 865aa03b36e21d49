import { STATUS_CODES } from 'node:http';

import { metadataRequestSchema } from '@tuckreel/core/schemas/metadata.js';

import { createOEmbedBody } from './oembed.js';
import { renderEmptyPage, renderSignInPage, renderVideoPage } from './pages.js';
import { getSignInUrl, identifyResource } from './resources.js';
import { renderThumbnail } from './thumbnails.js';

const OEMBED_STATUS_BY_RESTRICTION = { unembeddable: 401, 'sign-in': 403, removed: 404 };

const sendStatus = (reply, status) => reply.code(status).send(STATUS_CODES[status]);
const sendHtml = (reply, html) => reply.type('text/html; charset=utf-8').send(html);

async function sendThumbnail(reply, video, version) {
  if (video.restriction === 'removed') return sendStatus(reply, 404);
  if (version < video.thumbnailVersion) return sendStatus(reply, 403);
  return reply.type('image/jpeg').send(await renderThumbnail(video));
}

function sendOEmbed(reply, video) {
  if (video.restriction) return sendStatus(reply, OEMBED_STATUS_BY_RESTRICTION[video.restriction]);
  if (video.redirectUrl) return sendStatus(reply, 400);
  return reply.send(createOEmbedBody(video));
}

function sendPage(reply, video) {
  if (video.redirectUrl) return reply.redirect(video.redirectUrl, 301);
  if (video.restriction === 'sign-in') return reply.redirect(getSignInUrl(video));
  if (video.restriction === 'removed') {
    return sendHtml(reply.code(video.platform === 'youtube' ? 200 : 404), renderEmptyPage(video));
  }
  return sendHtml(reply, renderVideoPage(video));
}

/** `GET /platforms?url=` responds as the platform that hosts `url` would. */
export async function platformRoutes(app, { catalog }) {
  const schema = { querystring: metadataRequestSchema };
  app.get('/platforms', { schema }, async (request, reply) => {
    const { type, videoUrl, version } = identifyResource(request.query.url);
    const video = catalog.findVideo(videoUrl);
    if (!video) return sendStatus(reply, 404);
    if (type === 'thumbnail') return sendThumbnail(reply, video, version);
    if (type === 'sign-in') return sendHtml(reply, renderSignInPage(video));

    video.requestCount += 1;
    if (video.heldResponses) await new Promise((resolve) => video.heldResponses.push(resolve));
    if (video.status) return sendStatus(reply, video.status);
    return type === 'oembed' ? sendOEmbed(reply, video) : sendPage(reply, video);
  });
}
