/** Keyed by the store ids that the server uses. */
export const APP_STORES = {
    apple: { storeName: 'the App Store', manageUrl: 'https://apps.apple.com/account/subscriptions' },
    google: { storeName: 'Google Play', manageUrl: 'https://play.google.com/store/account/subscriptions' },
};
