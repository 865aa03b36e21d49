import { validateEnvelope } from './envelope.js';
import { createEnvelopeParser } from './envelopeParser.js';

/**
 * Reads and validates an uploaded backup.
 *
 * @param {import('node:stream').Readable} body
 * @returns {Promise<{ envelope: object, chunks: Buffer[], byteCount: number }>} The envelope's
 *   row arrays have their true lengths, but hold nulls.
 */
export async function readUpload(body) {
  let document;
  const parser = createEnvelopeParser((value) => {
    document = value;
  });

  const chunks = [];
  let byteCount = 0;
  try {
    // Destroying the request stream would close the socket before the error response is sent.
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      parser.write(chunk);
      chunks.push(chunk);
      byteCount += chunk.length;
    }
  } catch {
    document = undefined;
    body.resume();
  }
  return { envelope: validateEnvelope(document), chunks, byteCount };
}
