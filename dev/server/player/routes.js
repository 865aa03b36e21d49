import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { drawScene } from '../../samples/scenes.js';
import { getPlayerMessages } from './messages.js';

const TEMPLATE_URL = new URL('./player.html', import.meta.url);
const PLAYBACK_RESTRICTIONS = ['removed', 'unembeddable'];

const querySchema = z.object({ videoUrl: z.url(), embedUrl: z.url() });

function getPlayerSettings({ platform, title, authorName, artwork, restriction }, embedUrl) {
  const availability = PLAYBACK_RESTRICTIONS.includes(restriction) ? restriction : 'playable';
  const { searchParams } = new URL(embedUrl);
  const isYouTube = platform === 'youtube';
  const isMessagingEnabled = !isYouTube || searchParams.get('enablejsapi') === '1';
  return {
    title: title ?? 'Untitled video',
    authorName,
    isPlayable: availability === 'playable',
    startSeconds: Number(searchParams.get('start')),
    landscapeSvg: drawScene({ ...artwork, width: 640, height: 360 }),
    portraitSvg: drawScene({ ...artwork, width: 360, height: 640 }),
    messages: isMessagingEnabled ? getPlayerMessages(platform, availability) : [],
    requiresHandshake: isYouTube,
  };
}

/**
 * Serves a fake of the embedded player for any video in `catalog`. The link control routes apply:
 * a `restriction` makes it report an error, and a `status` or a hold keeps it from becoming ready.
 */
export async function playerRoutes(app, { catalog }) {
  const template = await readFile(TEMPLATE_URL, 'utf8');

  app.get('/player', { schema: { querystring: querySchema } }, async (request, reply) => {
    const video = catalog.findVideo(request.query.videoUrl);
    if (!video) return reply.code(404).send();
    if (video.heldResponses) await new Promise((resolve) => video.heldResponses.push(resolve));
    if (video.status) return reply.code(video.status).send();

    const settings = getPlayerSettings(video, request.query.embedUrl);
    const settingsJson = JSON.stringify(settings).replaceAll('<', '\\u003c');
    return reply.type('text/html').send(template.replace('"SETTINGS"', () => settingsJson));
  });
}
