import { JSONParser } from '@streamparser/json';

// Parsed values can take far more memory than their text, so the byte limit alone is not enough.
const MAX_RETAINED_TOKEN_COUNT = 100_000;
const MAX_ROW_COUNT = 2_000_000;

/**
 * Returns an incremental JSON parser that replaces each row of a backup with null as it goes.
 * Unlike JSON.parse, it neither holds every row in memory nor blocks the event loop.
 *
 * @param {(document: unknown) => void} onDocument Called when the top-level value is complete.
 */
export function createEnvelopeParser(onDocument) {
  const parser = new JSONParser({ paths: ['$', '$.*', '$.*.*'] });
  let retainedTokenCount = 0;
  let pendingTokenCount = 0;
  let rowCount = 0;

  parser.onToken = () => {
    pendingTokenCount += 1;
    if (retainedTokenCount + pendingTokenCount > MAX_RETAINED_TOKEN_COUNT) {
      throw new RangeError(`Envelope and current row exceed ${MAX_RETAINED_TOKEN_COUNT} tokens`);
    }
  };

  parser.onValue = ({ value, key, parent, stack }) => {
    const isRow = stack.length === 2 && stack[1].key !== 'restoredBackups';
    if (isRow) {
      parent[key] = null;
      rowCount += 1;
      if (rowCount > MAX_ROW_COUNT) throw new RangeError(`Backup exceeds ${MAX_ROW_COUNT} rows`);
    } else {
      retainedTokenCount += pendingTokenCount;
    }
    pendingTokenCount = 0;
    if (stack.length === 0) onDocument(value);
  };

  return parser;
}
