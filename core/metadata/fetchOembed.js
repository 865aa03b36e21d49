import { TextDecoder } from '@exodus/bytes/encoding.js';
import { DomUtils, parseDocument } from 'htmlparser2';
import { z } from 'zod';

import { parseHttpUrl } from '../platforms/support/urls.js';

const MAX_OEMBED_BYTES = 128 * 1024;

const textSchema = z.string().catch('');
const oembedSchema = z.object({
  title: textSchema,
  author_name: textSchema,
  thumbnail_url: textSchema,
  html: textSchema,
});

async function readOembedResponse({ contentType, body }) {
  if (!/json/i.test(contentType)) return {};
  const decoder = new TextDecoder();
  let jsonText = '';
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > MAX_OEMBED_BYTES) return {};
    jsonText += decoder.decode(chunk, { stream: true });
  }
  try {
    return { content: oembedSchema.parse(JSON.parse(jsonText)) };
  } catch {
    return {};
  }
}

/** Returns the text of the first paragraph of an embed's HTML. */
function getQuotedText(html) {
  const document = parseDocument(html.replace(/<br\b/gi, ' <br'));
  return DomUtils.textContent(DomUtils.getElementsByTagName('p', document, true, 1));
}

/**
 * Returns the metadata from the platform's oEmbed endpoint, or null when it has none or fails.
 *
 * @param {import('../platforms/registry.js').Link} link
 * @returns {Promise<import('./mergeMetadata.js').SourceMetadata | null>}
 */
export async function fetchOembed(link, client) {
  const { getOembedUrl, getOembedTitle } = link.platform;
  const oembedUrl = getOembedUrl?.(link);
  if (!oembedUrl) return null;

  const { content } = await client.fetchContent(new URL(oembedUrl), {
    accept: 'application/json',
    readResponse: readOembedResponse,
  });
  if (!content) return null;
  return {
    title: getOembedTitle
      ? getOembedTitle({ quotedText: getQuotedText(content.html) })
      : content.title,
    thumbnailUrl: parseHttpUrl(content.thumbnail_url)?.href,
    authorName: content.author_name,
  };
}
