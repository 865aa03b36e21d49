const ERROR_TYPE_PATTERN = /^[A-Za-z]*Error$/;
const FUNCTION_NAME_PATTERN = /^[\w$.#]+$/;
const BUNDLE_NAME_PATTERN = /(?:index\.android\.bundle|main\.jsbundle)$/;

/**
 * Builds the event to send from an allow list of the fields in `event`, a Sentry error event.
 * Error messages are never sent, because any of them can quote a URL or a title.
 */
export function buildCrashEvent(event, { osName, osVersion }) {
  if (!event.exception?.values?.length) return null;
  return {
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: 'javascript',
    release: event.release,
    environment: event.environment,
    contexts: { os: { name: osName, version: osVersion } },
    exception: { values: event.exception.values.map(buildException) },
  };
}

function buildException({ type = '', mechanism, stacktrace }) {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: (stacktrace?.frames ?? []).filter(isBundleFrame).map(buildFrame) },
  };
}

// A stack trace starts with the message, and Sentry parses a message line with a URL as a frame.
function isBundleFrame({ filename = '' }) {
  return BUNDLE_NAME_PATTERN.test(filename);
}

function buildFrame({ filename, function: functionName = '', lineno, colno }) {
  const [bundleName] = filename.match(BUNDLE_NAME_PATTERN);
  return {
    filename: `app:///${bundleName}`,
    function: FUNCTION_NAME_PATTERN.test(functionName) ? functionName : '?',
    lineno,
    // Hermes bytecode offsets are zero-based; Sentry's columns are one-based.
    colno: colno + 1,
  };
}
