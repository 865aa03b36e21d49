import sharp from 'sharp';

import { drawScene } from '../../samples/scenes.js';

const LANDSCAPE = { width: 640, height: 360, barHeight: 0 };
const PORTRAIT = { width: 360, height: 640, barHeight: 0 };
/** YouTube's `hqdefault.jpg` is 480 x 360: a 16:9 frame between two black bars. */
const LETTERBOXED = { width: 480, height: 270, barHeight: 45 };
const LAYOUTS_BY_PLATFORM = { youtube: LETTERBOXED, tiktok: PORTRAIT, instagram: PORTRAIT };

/** Bounded by the number of scene, hue and layout combinations. */
const renderedImages = new Map();

/** @returns {Promise<Buffer>} The video's thumbnail as a JPEG. */
export function renderThumbnail({ platform, artwork }) {
  const { width, height, barHeight } = LAYOUTS_BY_PLATFORM[platform] ?? LANDSCAPE;
  const key = [artwork.scene, artwork.hue, width].join();
  if (!renderedImages.has(key)) {
    const image = sharp(Buffer.from(drawScene({ ...artwork, width, height })))
      .extend({ top: barHeight, bottom: barHeight, background: 'black' })
      .jpeg({ quality: 88, chromaSubsampling: '4:4:4' });
    renderedImages.set(key, image.toBuffer());
  }
  return renderedImages.get(key);
}
