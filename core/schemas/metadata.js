import { z } from 'zod';

import { MAX_URL_LENGTH } from '../links/index.js';

/** Percent-encoding expands one UTF-16 code unit of a saved link to at most nine characters. */
const MAX_ENCODED_URL_LENGTH = MAX_URL_LENGTH * 9;

/** The body of `POST /metadata`. */
export const metadataRequestSchema = z.object({
  url: z
    .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
    .max(MAX_ENCODED_URL_LENGTH, `must be at most ${MAX_ENCODED_URL_LENGTH} characters`),
});

/** The 200 response of `POST /metadata`. A null `title` means that the host gave no usable one. */
export const metadataResponseSchema = z.object({
  title: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  authorName: z.string().nullable(),
  resolvedUrl: z.string().nullable(),
});
