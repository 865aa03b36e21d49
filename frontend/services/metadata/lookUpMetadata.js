import { readSharedLink } from '@tuckreel/core/links/index.js';
import { fetchMetadata } from '@tuckreel/core/metadata/index.js';

import { runWithTimeout } from '../runWithTimeout.js';

const TOTAL_TIMEOUT_MS = 10_000;
const SERVER_TIMEOUT_MS = 6_000;

/**
 * @typedef {object} LookupResult
 * @property {'found' | 'failed' | 'unreachable' | 'private'} status 'unreachable' means that no
 *   host answered, as on captive Wi-Fi.
 * @property {{ title: string, thumbnailUrl: string | null, authorName: string | null }} [metadata]
 * @property {{ canonicalUrl: string, platform: string } | null} [resolvedLink] A short link's target.
 */

function buildResult({ resolvedUrl, ...metadata }) {
  const link = resolvedUrl ? readSharedLink(resolvedUrl) : null;
  const resolvedLink = link?.canonicalUrl ? link : null;
  return metadata.title
    ? { status: 'found', metadata, resolvedLink }
    : { status: 'failed', resolvedLink };
}

async function lookUpOnServer(canonicalUrl, { api, signal }) {
  try {
    return buildResult(await api.fetchMetadata(canonicalUrl, { signal }));
  } catch (error) {
    if (error.code === 'private_address') return { status: 'private' };
    return { status: error.code === 'network_error' ? 'unreachable' : 'failed' };
  }
}

async function lookUpOnDevice(canonicalUrl, { sendRequest, signal }) {
  try {
    return buildResult(await fetchMetadata(canonicalUrl, { sendRequest, signal }));
  } catch {
    return { status: signal.aborted ? 'failed' : 'unreachable' };
  }
}

/**
 * Asks the server, then reads the page from the device, within one time budget. Never rejects.
 *
 * @returns {Promise<LookupResult>}
 */
export function lookUpMetadata(canonicalUrl, { api, sendRequest, clock }) {
  return runWithTimeout(clock, TOTAL_TIMEOUT_MS, async (totalSignal) => {
    const serverResult = await runWithTimeout(clock, SERVER_TIMEOUT_MS, (signal) =>
      lookUpOnServer(canonicalUrl, { api, signal }),
    );
    if (serverResult.status === 'found' || serverResult.status === 'private') return serverResult;

    const pageUrl = serverResult.resolvedLink?.canonicalUrl ?? canonicalUrl;
    const deviceResult = await lookUpOnDevice(pageUrl, { sendRequest, signal: totalSignal });
    if (deviceResult.status === 'unreachable') return serverResult;
    return {
      ...deviceResult,
      resolvedLink: deviceResult.resolvedLink ?? serverResult.resolvedLink,
    };
  });
}
