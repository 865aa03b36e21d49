import { TextDecoder } from '@exodus/bytes/encoding.js';

import { createEncodingSniffer } from './encodingSniffer.js';
import { createTagParser } from './tagParser.js';

// YouTube's tags can start more than 600 KB into the page.
export const MAX_PAGE_BYTES = 2 * 1024 * 1024;
const MAX_CHUNK_BYTES = 16 * 1024;

/** Yields the first `MAX_PAGE_BYTES` in small chunks, so that parsing can stop inside a large one. */
async function* limitChunks(chunks) {
  let remainingBytes = MAX_PAGE_BYTES;
  for await (const chunk of chunks) {
    const allowedBytes = chunk.subarray(0, remainingBytes);
    for (let offset = 0; offset < allowedBytes.length; offset += MAX_CHUNK_BYTES) {
      yield allowedBytes.subarray(offset, offset + MAX_CHUNK_BYTES);
    }
    remainingBytes -= allowedBytes.length;
    if (remainingBytes === 0) return;
  }
}

/**
 * Reads an HTML byte stream until its metadata is known, it ends, or `MAX_PAGE_BYTES` are read.
 *
 * @param {AsyncIterable<Uint8Array>} chunks
 * @param {string | null} [contentType]
 * @returns {Promise<import('./pageTags.js').PageTags>}
 */
export async function readTags(chunks, contentType) {
  const sniffEncoding = createEncodingSniffer(contentType);
  const receivedChunks = [];
  let encoding = null;
  let decoder = null;
  let parser = createTagParser();

  for await (const chunk of limitChunks(chunks)) {
    const sniffedEncoding = sniffEncoding(chunk);
    // The Encoding standard maps its retired charsets to this name, which has no decoder.
    if (sniffedEncoding === 'replacement') break;

    // As in a browser, a charset declared in a later chunk restarts the parse.
    if (sniffedEncoding !== encoding) {
      encoding = sniffedEncoding;
      decoder = new TextDecoder(encoding);
      parser = createTagParser();
      for (const bytes of receivedChunks) parser.write(decoder.decode(bytes, { stream: true }));
    }
    receivedChunks.push(chunk);
    parser.write(decoder.decode(chunk, { stream: true }));
    if (parser.isComplete()) break;
  }
  return parser.tags;
}
