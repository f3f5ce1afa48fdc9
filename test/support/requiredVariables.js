export const REQUIRED_VARIABLES = {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-linnet',
    EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.invalid',
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web-id.apps.googleusercontent.com',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-id.apps.googleusercontent.com',
};
