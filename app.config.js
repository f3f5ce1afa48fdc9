// Adds the plugins that depend on environment variables to the configuration in app.json.
module.exports = ({ config }) => {
    const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
    const plugins = [...config.plugins];

    if (googleIosClientId) {
        // Google returns to the app through a URL scheme that is the client id in reverse.
        const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
        plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
    }
    if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
        plugins.push([
            '@sentry/react-native/expo',
            { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
        ]);
    }
    return { ...config, plugins };
};
