const DEFAULT_MAX_RESPONSE_BYTES = 1024 * 1024;

/**
 * Wraps `fetch` with a deadline for the whole exchange and a limit on the decompressed response.
 * Every request to a store, the drive or the model goes through such a wrapper.
 */
export function createBoundedFetch({ fetch, timeoutMs, maxBytes = DEFAULT_MAX_RESPONSE_BYTES }) {
  return async (url, { method, headers, body }) => {
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(() => {
      controller.abort(new DOMException(`Request exceeds ${timeoutMs} ms`, 'TimeoutError'));
    }, timeoutMs);
    const clearTimer = () => clearTimeout(timer);

    const options = { method, headers, body, signal, duplex: 'half', redirect: 'error' };
    const response = await fetch(url, options).catch((error) => {
      clearTimer();
      throw error;
    });
    if (!response.body) {
      clearTimer();
      return response;
    }

    // `fetch` follows its signal through a weak reference, which can be garbage-collected once the
    // headers have arrived. The pipe therefore takes the signal too.
    const { readable, writable } = createByteLimiter(maxBytes);
    response.body.pipeTo(writable, { signal }).then(clearTimer, clearTimer);
    return new Response(readable, response);
  };
}

function createByteLimiter(maxBytes) {
  let byteCount = 0;
  return new TransformStream({
    transform(chunk, controller) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) throw new RangeError(`Response exceeds ${maxBytes} bytes`);
      controller.enqueue(chunk);
    },
  });
}
