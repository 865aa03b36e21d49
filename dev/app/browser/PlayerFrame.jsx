import { readSharedLink } from '@tuckreel/core/links/index.js';
import { useEffect, useMemo, useRef } from 'react';

import { SAMPLES } from '../../samples/index.js';
import { devSettings } from '../devSettings.js';

const SAMPLE_URLS = new Set(SAMPLES.map(({ url }) => readSharedLink(url).canonicalUrl));
const BRIDGE_SCRIPT =
  "window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '/') };";
const FRAME_STYLE = { width: '100%', height: '100%', border: 0 };

function getPlayerUrl({ baseUrl, embedUrl, videoUrl }) {
  if (devSettings.isOffline || SAMPLE_URLS.has(videoUrl)) {
    return `${devSettings.fakesUrl}/player?${new URLSearchParams({ videoUrl, embedUrl })}`;
  }
  // An iframe cannot take `baseUrl` as its origin, so the platform is given the app's own.
  const { origin, hostname } = new URL(baseUrl);
  return embedUrl
    .replace(encodeURIComponent(origin), encodeURIComponent(window.location.origin))
    .replace(hostname, window.location.hostname);
}

function buildFrameHtml(page) {
  const pageDocument = new DOMParser().parseFromString(page.html, 'text/html');
  pageDocument.querySelector('iframe').dataset.src = getPlayerUrl(page);
  pageDocument.querySelector('script').prepend(BRIDGE_SCRIPT);
  return pageDocument.documentElement.outerHTML;
}

/**
 * The browser's `PlayerView`: the same page, in an iframe. It never calls `onNavigate` or `onError`,
 * because a browser reports neither for a frame of another origin. Links open in a new tab.
 */
export function PlayerFrame({ page, onMessage }) {
  const frameRef = useRef(null);
  const html = useMemo(() => buildFrameHtml(page), [page]);

  useEffect(() => {
    function handleMessage({ source, data }) {
      if (source === frameRef.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title="Video player"
      srcDoc={html}
      allow="autoplay *; encrypted-media *; fullscreen *; picture-in-picture *"
      style={FRAME_STYLE}
    />
  );
}
