import createConfig from '../app.config';

function getPlugins(variables) {
    Object.assign(process.env, { EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '', EXPO_PUBLIC_SENTRY_DSN: '' }, variables);
    return createConfig({ config: { plugins: ['expo-font'] } }).plugins;
}

test('adds no plugin without environment variables', () => {
    expect(getPlugins({})).toEqual(['expo-font']);
});

test('registers the reversed iOS client id as the URL scheme of Google sign-in', () => {
    const plugins = getPlugins({ EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '12-ab.apps.googleusercontent.com' });

    expect(plugins).toContainEqual([
        '@react-native-google-signin/google-signin',
        { iosUrlScheme: 'com.googleusercontent.apps.12-ab' },
    ]);
});

test('adds the Sentry plugin when a DSN is set', () => {
    const plugins = getPlugins({ EXPO_PUBLIC_SENTRY_DSN: 'dsn', SENTRY_ORG: 'org', SENTRY_PROJECT: 'linnet' });

    expect(plugins).toContainEqual(['@sentry/react-native/expo', { organization: 'org', project: 'linnet' }]);
});
