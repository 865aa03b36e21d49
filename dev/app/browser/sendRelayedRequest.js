import { devSettings } from '../devSettings.js';

/** The browser's `sendRequest`. CORS blocks a direct read, so the fakes server makes the request. */
export async function sendRelayedRequest(url, { signal }) {
  const controller = new AbortController();
  const response = await fetch(
    `${devSettings.fakesUrl}/relay/request?url=${encodeURIComponent(url)}`,
    {
      signal: AbortSignal.any([signal, controller.signal]),
    },
  );
  if (!response.ok) throw new Error(`The relay answered with status ${response.status}`);
  return {
    status: Number(response.headers.get('x-upstream-status')),
    contentType: response.headers.get('x-upstream-content-type'),
    location: response.headers.get('x-upstream-location'),
    body: response.body,
    cancel: () => controller.abort(),
  };
}
