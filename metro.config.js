const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug id with which Sentry matches a bundle to its source map.
module.exports = getSentryExpoConfig(__dirname);
