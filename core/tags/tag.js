import { z } from 'zod';

import { countCharacters, normalizeLine } from '../text/userText.js';

/**
 * @typedef {object} Tag
 * @property {string} id
 * @property {string} name
 * @property {string} color Upper-case `#RRGGBB`.
 * @property {number} createdAt Epoch milliseconds.
 * @property {number} lastUsedAt When the tag was created or last added to a video.
 */

export const MAX_TAG_COUNT = 200;
export const MAX_TAGS_PER_VIDEO = 20;
export const MAX_TAG_NAME_LENGTH = 30;

// Pasted text carries these. Joiners are not listed: emoji and Persian need them.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
// The lookahead spares the keycap emoji, which starts with "#".
const LEADING_HASH_SIGNS = /^(?:[#＃](?![\u20e3\ufe0f]) ?)+/;

/** Returns `name` as it is stored and shown. */
export function normalizeTagName(name) {
  return normalizeLine(name.replace(INVISIBLE_CHARACTERS, '')).replace(LEADING_HASH_SIGNS, '');
}

/** Returns the key that makes tag names unique: "ÉTÉ" equals "été" and differs from "ete". */
export function getTagNameKey(name) {
  return normalizeTagName(name).toLowerCase().normalize('NFC');
}

export function findTagByName(tags, name) {
  const nameKey = getTagNameKey(name);
  return tags.find((tag) => getTagNameKey(tag.name) === nameKey);
}

export const tagNameSchema = z
  .string()
  .overwrite(normalizeTagName)
  .min(1, 'Enter a name for the tag')
  .refine(
    (name) => countCharacters(name) <= MAX_TAG_NAME_LENGTH,
    `A tag name can have up to ${MAX_TAG_NAME_LENGTH} characters`,
  );

export const tagInputSchema = z.object({
  name: tagNameSchema,
  color: z
    .string()
    .toUpperCase()
    .regex(/^#[0-9A-F]{6}$/, 'Choose a colour'),
});
