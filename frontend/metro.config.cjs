const { withSentryResolver } = require('@sentry/react-native/metro');

const createMetroConfig = require('./createMetroConfig.cjs');

const INCLUDES_SESSION_REPLAY = false;

module.exports = withSentryResolver(createMetroConfig(__dirname), INCLUDES_SESSION_REPLAY);
