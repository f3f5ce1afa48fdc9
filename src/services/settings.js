function requireSetting(name, value) {
    if (!value) {
        throw new Error(`The environment variable ${name} is not set; see .env.example`);
    }
    return value;
}

/** Reads the build's settings. Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions. */
export function readSettings() {
    return {
        firebase: {
            apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
            projectId: requireSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
        },
        functionsUrl: requireSetting('EXPO_PUBLIC_FUNCTIONS_URL', process.env.EXPO_PUBLIC_FUNCTIONS_URL),
        google: {
            webClientId: requireSetting(
                'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
                process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
            ),
            iosClientId: requireSetting(
                'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
                process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
            ),
        },
        sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    };
}
