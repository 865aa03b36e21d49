import { z } from 'zod';

import { readSharedLink } from '../links/index.js';
import { PLATFORM_IDS } from '../platforms/index.js';
import { tagInputSchema } from '../tags/tag.js';
import { normalizeLine, normalizeParagraphs } from '../text/userText.js';
import { backupEnvelopeSchema } from './backupEnvelope.js';

const idSchema = z.string().min(1).max(64);
const countSchema = z.int().nonnegative();
const timeSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));
const optionalTextSchema = z.string().nullable().default(null);
const httpUrlSchema = z.string().regex(/^https?:\/\//i);

/** Applies the current link rules, so that rules added since the backup reach old videos too. */
const linkSchema = httpUrlSchema
  .transform((text) => readSharedLink(text))
  .refine((link) => !link.error, 'Invalid link');

const videoSchema = z
  .object({
    id: idSchema,
    url: httpUrlSchema.refine((url) => !readSharedLink(url).error, 'Invalid link'),
    canonicalUrl: linkSchema,
    title: z.string().min(1),
    titleEdited: z.boolean().default(false),
    fetchedTitle: optionalTextSchema,
    thumbnailUrl: httpUrlSchema.nullable().default(null),
    authorName: optionalTextSchema,
    // No length limit: merging two duplicates keeps both notes.
    note: z.string().overwrite(normalizeParagraphs).default(''),
    language: optionalTextSchema,
    contentType: optionalTextSchema,
    metaStatus: z.enum(['pending', 'ok', 'failed']),
    createdAt: timeSchema,
    updatedAt: timeSchema,
  })
  .transform((video) => {
    const { canonicalUrl, platform } = video.canonicalUrl;
    const showsFetchedTitle = !video.titleEdited && video.metaStatus === 'ok';
    const fetchedTitle = showsFetchedTitle ? video.title : video.fetchedTitle;
    const title = video.titleEdited ? normalizeLine(video.title) : video.title;
    return { ...video, canonicalUrl, platform, title, fetchedTitle };
  });

const tagSchema = tagInputSchema
  .extend({ id: idSchema, createdAt: timeSchema, lastUsedAt: timeSchema.optional() })
  .transform((tag) => ({ ...tag, lastUsedAt: tag.lastUsedAt ?? tag.createdAt }));

const videoTagSchema = z.object({
  videoId: idSchema,
  tagId: idSchema,
  source: z.enum(['user', 'ai_accepted']),
});

const rejectionCountSchema = z.object({
  platform: z.enum(PLATFORM_IDS),
  contentType: z.string(),
  rejectCount: countSchema,
});

const shortLinkSchema = z.object({
  shortUrl: linkSchema.transform((link) => link.canonicalUrl),
  videoId: idSchema,
});

function hasValidReferences({ videos, tags, videoTags, habits, shortLinks }) {
  const videoIds = new Set(videos.map((video) => video.id));
  const tagIds = new Set(tags.map((tag) => tag.id));
  return (
    videoIds.size === videos.length &&
    tagIds.size === tags.length &&
    videoTags.every(({ videoId, tagId }) => videoIds.has(videoId) && tagIds.has(tagId)) &&
    habits.every(({ tagId }) => tagIds.has(tagId)) &&
    shortLinks.every(({ videoId }) => videoIds.has(videoId))
  );
}

/** A whole backup file. Row times are parsed to epoch milliseconds. */
export const backupFileSchema = backupEnvelopeSchema
  .partial({ appVersion: true, installId: true })
  .extend({
    videos: z.array(videoSchema),
    tags: z.array(tagSchema),
    videoTags: z.array(videoTagSchema),
    habits: z.array(rejectionCountSchema.extend({ tagId: idSchema, acceptCount: countSchema })),
    nameRejections: z.array(rejectionCountSchema.extend({ suggestionKey: z.string() })).default([]),
    shortLinks: z.array(shortLinkSchema).default([]),
  })
  .refine(hasValidReferences, 'Duplicate id, or reference to a missing video or tag');
