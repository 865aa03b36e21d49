import { MAX_URL_LENGTH } from '../links/index.js';
import { escapeLinkBoundaries } from '../links/linkBoundary.js';
import { identifyLink } from '../platforms/identifyLink.js';
import { classifyRedirect } from './classifyRedirect.js';
import { fetchOembed } from './fetchOembed.js';
import { fetchPage } from './fetchPage.js';
import { createLookupClient } from './lookupClient.js';
import { mergeMetadata } from './mergeMetadata.js';

/** Returns the metadata and the link that it belongs to. The request limit ends the recursion. */
async function lookUpLink(link, client) {
  const oembed = await fetchOembed(link, client);
  if (oembed?.title.trim() && oembed.thumbnailUrl) {
    return { link, metadata: mergeMetadata(link, [oembed]) };
  }

  const startUrl = new URL(link.canonicalUrl);
  const page = await fetchPage(startUrl, {
    client,
    shouldFollow: (url) => classifyRedirect(link, url) === 'follow',
  });
  if (page.url !== startUrl && classifyRedirect(link, page.url) === 'target') {
    return lookUpLink(identifyLink(page.url.href), client);
  }
  return { link, metadata: mergeMetadata(link, [oembed, page.metadata]) };
}

/** Returns the link with its start time, in a form that `readSharedLink` accepts whole. */
function formatResolvedUrl({ targetUrl, canonicalUrl }) {
  return escapeLinkBoundaries(
    targetUrl.href.length > MAX_URL_LENGTH ? canonicalUrl : targetUrl.href,
  );
}

/**
 * Looks up a video's metadata: resolves a short link, asks oEmbed, then reads the page.
 *
 * `title` is null when a host responded without a usable one. `resolvedUrl` is the target of a
 * short link, also when the later steps fail. Rejects with the error of `sendRequest` when no host
 * responded, and at once when that error has `isFatal`.
 *
 * @param {string} canonicalUrl
 * @param {{ sendRequest: import('./lookupClient.js').SendRequest, signal?: AbortSignal }} dependencies
 * @returns {Promise<{ title: string | null, thumbnailUrl: string | null,
 *   authorName: string | null, resolvedUrl: string | null }>}
 */
export async function fetchMetadata(canonicalUrl, { sendRequest, signal }) {
  const link = identifyLink(canonicalUrl);
  if (!link) throw new TypeError('canonicalUrl must be an http or https URL');

  const client = createLookupClient({ sendRequest, signal });
  const { link: finalLink, metadata } = await lookUpLink(link, client);
  client.assertAnyResponse();

  const isResolved = link.type === 'short-link' && finalLink.type !== 'short-link';
  return { ...metadata, resolvedUrl: isResolved ? formatResolvedUrl(finalLink) : null };
}
