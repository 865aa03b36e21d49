import { z } from 'zod';

import { PLATFORM_IDS } from '../platforms/index.js';

/** A closed list, so that habit counts accumulate. Stored on devices: never rename a value. */
export const CONTENT_TYPES = [
  'tutorial',
  'recipe',
  'music',
  'comedy',
  'gaming',
  'sports',
  'news',
  'review',
  'documentary',
  'vlog',
  'other',
];

export const MAX_SUGGESTION_COUNT = 5;

export const suggestionRequestSchema = z.object({
  title: z.string().trim().min(1),
  author: z.string().nullish(),
  platform: z.enum(PLATFORM_IDS),
  tagNames: z.array(z.string()),
});

export const suggestionSchema = z.object({
  tagName: z.string().min(1),
  confidence: z.number().min(0).max(1),
});

export const suggestionResponseSchema = z.object({
  suggestions: z.array(suggestionSchema).max(MAX_SUGGESTION_COUNT),
  language: z
    .string()
    .regex(/^[a-z]{2,3}$/)
    .nullable(),
  contentType: z.enum(CONTENT_TYPES),
});
