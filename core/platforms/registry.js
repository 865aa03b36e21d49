import { facebook } from './facebook.js';
import { instagram } from './instagram.js';
import { other } from './other.js';
import { findDomain } from './support/urls.js';
import { tiktok } from './tiktok.js';
import { twitch } from './twitch.js';
import { vimeo } from './vimeo.js';
import { x } from './x.js';
import { youtube } from './youtube.js';

/**
 * @typedef {object} Resource What a URL points to. A platform may add fields for its own use.
 * @property {'video' | 'post' | 'playlist' | 'channel' | 'short-link' | 'page'} type
 *   A `post` is a single item without a player of its own, such as a story. A `page` is any URL
 *   that the platform does not recognize.
 * @property {string} canonicalUrl
 * @property {string} [id] Validated id, present only when the resource can be embedded.
 * @property {boolean} [hasVideoPath] True for a `page` that is a video on a well-known other site.
 */

/** @typedef {Resource & { platform: Platform, targetUrl: URL }} Link */

/**
 * @typedef {object} Platform
 * @property {string} id Stored with each video, so it never changes.
 * @property {string} name
 * @property {string[]} domains Matched on a dot boundary.
 * @property {string[]} [mirrorDomains] Third-party front ends that use the platform's paths.
 * @property {RegExp} [contentSubdomainPattern] Subdomains that serve the platform's content, as
 *   opposed to its help pages or blog.
 * @property {RegExp} [interstitialPathPattern] Paths of sign-in, consent and challenge pages.
 * @property {RegExp} [interstitialTitlePattern] Titles of those pages.
 * @property {RegExp} [placeholderImagePattern] URLs of logos served in place of a thumbnail.
 * @property {boolean} [hasExpiringThumbnails]
 * @property {(url: URL) => Resource} identifyResource
 * @property {(url: URL) => string | null} [getRedirectTarget] The URL or path in a wrapper.
 * @property {(link: Link) => string | null} [getOembedUrl]
 * @property {(oembed: { quotedText: string }) => string} [getOembedTitle] For an endpoint that
 *   returns the text only inside `html`.
 * @property {(link: Link) => string | null} [getInstantThumbnailUrl]
 * @property {(link: Link, context: { sharedUrl: URL, startSeconds: number, parentHost: string })
 *   => { src: string, isVertical: boolean }} [getEmbed] Called only for a link with an `id`.
 * @property {(page: { title: string, description: string, url: URL })
 *   => { title?: string | null, authorName?: string }} [parsePageTitle] Separates the caption and
 *   the author from the wording that the platform puts around them.
 */

/** @type {Platform[]} In display order. */
export const PLATFORMS = [youtube, tiktok, instagram, x, facebook, vimeo, twitch, other];

export function getPlatformByUrl(url) {
  return PLATFORMS.find(({ domains }) => findDomain(url, domains)) ?? other;
}

export function getPlatformById(id) {
  return PLATFORMS.find((platform) => platform.id === id) ?? other;
}
