import { PROTOCOLS_BY_PLATFORM } from './protocols.js';

/**
 * Interprets one message from the player page. `messageText` is untrusted: on Android, any frame
 * in the web view can post one.
 *
 * @returns {import('./protocols.js').PlayerEvent | null} Null for a message that changes nothing.
 */
export function parsePlayerEvent(messageText, platform) {
  const { parseMessage } = PROTOCOLS_BY_PLATFORM[platform];
  const { type, data } = parseObject(messageText);
  if (!parseMessage) return type === 'frame-load' ? 'ready' : null;
  return type === 'player-message' ? parseMessage(parseObject(data)) : null;
}

// Players post objects, JSON strings and plain text.
function parseObject(value) {
  try {
    return (typeof value === 'string' ? JSON.parse(value) : value) ?? {};
  } catch {
    return {};
  }
}
