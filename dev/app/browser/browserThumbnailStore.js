import { useDevControls } from '../devControls.js';
import { devSettings } from '../devSettings.js';

const KEY_PREFIX = 'thumbnails/';
const THUMBNAIL_HEIGHT = 480;
const JPEG_QUALITY = 0.7;
const UNLOADABLE_URI = 'data:,';

/** Stands in for the phone's image cache, which still serves these URLs in airplane mode. */
const requestedUrls = new Set();

function getRemoteUri(url) {
  if (useDevControls.getState().isAirplaneMode && !requestedUrls.has(url)) return UNLOADABLE_URI;
  requestedUrls.add(url);
  return `${devSettings.fakesUrl}/relay/image?url=${encodeURIComponent(url)}`;
}

async function encodeThumbnail(blob) {
  const bitmap = await createImageBitmap(blob, {
    resizeHeight: THUMBNAIL_HEIGHT,
    resizeQuality: 'high',
  });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: bitmap.width,
    height: bitmap.height,
  });
  canvas.getContext('2d').drawImage(bitmap, 0, 0);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

async function deleteFiles(paths) {
  for (const path of paths) localStorage.removeItem(path);
}

/** Keeps each thumbnail as a data URL in localStorage. */
export const browserThumbnailStore = {
  async saveFile(url, { signal }) {
    const response = await fetch(getRemoteUri(url), { signal });
    const path = `${KEY_PREFIX}${crypto.randomUUID()}.jpg`;
    localStorage.setItem(path, await encodeThumbnail(await response.blob()));
    return path;
  },
  deleteFiles,
  deleteAllFiles: () =>
    deleteFiles(Object.keys(localStorage).filter((key) => key.startsWith(KEY_PREFIX))),
  getFileUri: (path) => localStorage.getItem(path),
  getRemoteUri,
};
