import { fetch } from 'expo/fetch';

/** One streaming GET without cookies or redirects, as `fetchMetadata` in core/metadata needs. */
export async function sendRequest(url, { signal, headers }) {
  const controller = new AbortController();
  const response = await fetch(url, {
    headers,
    credentials: 'omit',
    redirect: 'manual',
    signal: AbortSignal.any([signal, controller.signal]),
  });
  return {
    status: response.status,
    contentType: response.headers.get('content-type'),
    location: response.headers.get('location'),
    body: response.body ?? [],
    cancel: () => controller.abort(),
  };
}
