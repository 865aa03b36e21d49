import { getEmbed } from '@tuckreel/core/platforms/index.js';

import { PROTOCOLS_BY_PLATFORM } from './protocols.js';

// YouTube refuses an embed without a Referer, and asks apps to send their application id as its
// host. No request goes to this host.
const PAGE_HOST = 'com.tuckreel.app';
const PAGE_ORIGIN = `https://${PAGE_HOST}`;
const HANDSHAKE_INTERVAL_MS = 250;

export const PAGE_BASE_URL = `${PAGE_ORIGIN}/`;

/**
 * @typedef {object} PlayerPage
 * @property {string} html A document that frames the player and forwards its messages to the app.
 * @property {string} baseUrl The URL under which the web view must load `html`.
 * @property {string} embedUrl The URL of the framed player.
 * @property {string} videoUrl The video's canonical URL.
 * @property {number} aspectRatio Width over height.
 */

/** @returns {PlayerPage | null} Null when the video's site has no embedded player. */
export function buildPlayerPage({ url, canonicalUrl, platform }) {
  const embed = getEmbed({ url, canonicalUrl }, { parentHost: PAGE_HOST });
  if (!embed) return null;

  const protocol = PROTOCOLS_BY_PLATFORM[platform];
  const embedUrl = addParameters(embed.src, protocol.getParameters?.(PAGE_ORIGIN));
  return {
    html: renderHtml(embedUrl, protocol),
    baseUrl: PAGE_BASE_URL,
    embedUrl,
    videoUrl: canonicalUrl,
    aspectRatio: protocol.aspectRatio ?? (embed.isVertical ? 9 / 16 : 16 / 9),
  };
}

function addParameters(baseUrl, parameters = {}) {
  const url = new URL(baseUrl);
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  return url.href;
}

// URL serialization has percent-encoded every double quote, so only `&` needs an entity.
function renderHtml(
  embedUrl,
  { handshake = null, subscription = null, viewportWidth = 'device-width' },
) {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${viewportWidth}">
<title>Video player</title>
<link rel="icon" href="data:,">
<style>
  html, body, iframe { display: block; width: 100%; height: 100%; margin: 0; border: 0; }
  body { background: black; }
</style>
</head>
<body>
<iframe title="Video" data-src="${embedUrl.replaceAll('&', '&amp;')}"
  allow="autoplay; encrypted-media; fullscreen; picture-in-picture"
  referrerpolicy="strict-origin-when-cross-origin"></iframe>
<script>
  const frame = document.querySelector('iframe');
  const handshake = ${JSON.stringify(handshake)};
  const subscription = ${JSON.stringify(subscription)};
  const playerOrigin = new URL(frame.dataset.src).origin;
  let hasPlayerResponded = false;

  function postToApp(message) {
    window.ReactNativeWebView.postMessage(JSON.stringify(message));
  }

  function postToPlayer(message) {
    frame.contentWindow.postMessage(JSON.stringify(message), playerOrigin);
  }

  function repeatHandshake() {
    if (hasPlayerResponded) return;
    postToPlayer(handshake);
    setTimeout(repeatHandshake, ${HANDSHAKE_INTERVAL_MS});
  }

  window.addEventListener('message', ({ origin, data }) => {
    if (origin !== playerOrigin) return;
    if (subscription && !hasPlayerResponded) postToPlayer(subscription);
    hasPlayerResponded = true;
    postToApp({ type: 'player-message', data });
  });

  frame.addEventListener('load', () => {
    postToApp({ type: 'frame-load' });
    if (handshake) repeatHandshake();
  }, { once: true });

  // Loading starts only now, so that the listeners miss no event.
  frame.src = frame.dataset.src;
</script>
</body>
</html>`;
}
