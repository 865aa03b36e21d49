import { TextDecoder } from '@exodus/bytes/encoding.js';
import { Sniffer } from 'encoding-sniffer/sniffer';

// Many pages declare their charset later than the 1,024 bytes that the HTML standard allows.
const MAX_SNIFFED_BYTES = 8 * 1024;
const CHARSET_PARAMETER_PATTERN = /charset\s*=\s*["']?([\w:.-]+)/i;
// Text in these encodings can also be valid UTF-8, so validity says nothing about them.
const UTF8_COMPATIBLE_ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'ISO-2022-JP'];

/**
 * Returns a function that takes a page's next chunk and returns the page's encoding so far.
 * Pages converted to UTF-8 often keep their old declaration, so valid UTF-8 overrides it.
 */
export function createEncodingSniffer(contentType) {
  const sniffer = new Sniffer({
    maxBytes: MAX_SNIFFED_BYTES,
    transportLayerEncodingLabel: contentType?.match(CHARSET_PARAMETER_PATTERN)?.[1],
  });
  const strictDecoder = new TextDecoder('utf-8', { fatal: true });
  let isValidUtf8 = true;

  return function sniffEncoding(chunk) {
    sniffer.write(chunk);
    if (!isValidUtf8 || UTF8_COMPATIBLE_ENCODINGS.includes(sniffer.encoding))
      return sniffer.encoding;
    try {
      strictDecoder.decode(chunk, { stream: true });
      return 'UTF-8';
    } catch {
      isValidUtf8 = false;
      return sniffer.encoding;
    }
  };
}
