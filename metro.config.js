const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug id with which Sentry matches a bundle to its source map.
const config = getSentryExpoConfig(__dirname);
config.resolver.assetExts.push('onnx');

module.exports = config;
