const DEFAULT_MAX_RESPONSE_BYTES = 1024 * 1024;

/**
 * Wraps `fetch` with a deadline for the whole exchange and a limit on the decompressed response.
 * Every request to a store, the drive or the model goes through such a wrapper.
 */
export function createBoundedFetch({ fetch, timeoutMs, maxBytes = DEFAULT_MAX_RESPONSE_BYTES }) {
  return async (url, { method, headers, body }) => {
    const response = await fetch(url, {
      method,
      headers,
      body,
      duplex: 'half',
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    return new Response(response.body?.pipeThrough(createByteLimiter(maxBytes)), response);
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
