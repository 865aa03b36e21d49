import { buildPage, streamBytes } from './htmlPages.js';

export function createPageResponse(page) {
  return { contentType: 'text/html; charset=utf-8', text: buildPage(page) };
}

export function createJsonResponse(value) {
  return { contentType: 'application/json', text: JSON.stringify(value) };
}

export function createRedirectResponse(location) {
  return { status: 302, location };
}

/**
 * Creates an in-memory `sendRequest`. `routes` maps a URL prefix to a response, or to an error to
 * reject with; the first matching prefix wins and any other URL gets a 404.
 */
export function createFakeSendRequest(routes) {
  const requests = [];

  async function sendRequest(url) {
    const request = { url, isCanceled: false };
    requests.push(request);
    const route = routes[Object.keys(routes).find((prefix) => url.startsWith(prefix))] ?? {
      status: 404,
    };
    if (route instanceof Error) throw route;

    const {
      status = 200,
      contentType = null,
      location = null,
      text = '',
      body = streamBytes(text),
    } = route;
    const cancel = () => {
      request.isCanceled = true;
    };
    return { status, contentType, location, body, cancel };
  }

  return { sendRequest, requests };
}
