import { randomBytes, randomInt } from 'node:crypto';

import { SAMPLES } from '../../../dev/samples/index.js';
import { sendControlRequest } from './devStack.js';

const generateSlug = () => randomBytes(6).toString('hex').slice(0, 11);

const URL_GENERATORS = {
  youtube: () => `https://www.youtube.com/watch?v=${generateSlug()}`,
  tiktok: () => `https://www.tiktok.com/@channel/video/7300000${randomInt(1e11, 1e12)}`,
  short: () => `https://vm.tiktok.com/${generateSlug()}/`,
};

export const getSample = (id) => SAMPLES.find((sample) => sample.id === id);

/** Returns a link that no other test uses. */
export const generateUrl = (kind = 'youtube') => URL_GENERATORS[kind]();

/** Publishes a video on the fake platforms and resolves with its link. */
export async function publishVideo({ kind, ...fields }) {
  const url = generateUrl(kind);
  await sendControlRequest('links/update', { url, ...fields });
  return url;
}
