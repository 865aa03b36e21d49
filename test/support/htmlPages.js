/** Builds an HTML document. `meta` maps each property to its content, which is escaped. */
export function buildPage({ title, meta = {}, head = '', body = '' }) {
  const metaTags = Object.entries(meta).map(
    ([property, content]) =>
      `<meta property="${property}" content="${content.replaceAll('&', '&amp;').replaceAll('"', '&quot;')}">`,
  );
  const titleTag = title === undefined ? '' : `<title>${title}</title>`;
  return `<!doctype html>\n<html><head>${head}\n${titleTag}\n${metaTags.join('\n')}</head>\n<body>${body}</body></html>`;
}

/** Yields a string (as UTF-8) or bytes in chunks of `chunkBytes`. */
export async function* streamBytes(content, chunkBytes = 16 * 1024) {
  const bytes = new Uint8Array(Buffer.from(content));
  for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
    yield bytes.subarray(offset, offset + chunkBytes);
  }
}

/** Returns a stream of `prefix` followed by `unit` forever, which counts the bytes read. */
export function createEndlessStream(prefix, unit) {
  const repeatedChunk = Buffer.from(unit.repeat(1024));
  return {
    byteCount: 0,
    async *[Symbol.asyncIterator]() {
      for (let chunk = Buffer.from(prefix); ; chunk = repeatedChunk) {
        this.byteCount += chunk.length;
        yield new Uint8Array(chunk);
      }
    },
  };
}
