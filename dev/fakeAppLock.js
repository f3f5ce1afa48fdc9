import { SAMPLE_APPS } from './sampleApps';

/**
 * Lists sample apps and keeps the last `config`. It locks nothing: that decision exists only in Kotlin.
 * Opening the permission settings grants the permission. As on a phone, the app notices a revoked permission when it
 * next enters the foreground.
 */
export function createFakeAppLock() {
    let isPermissionGranted = false;

    const appLock = {
        isSupported: true,
        config: null,

        grantPermission() {
            isPermissionGranted = true;
        },
        revokePermission() {
            isPermissionGranted = false;
        },

        hasPermission: async () => isPermissionGranted,
        openPermissionSettings: async () => appLock.grantPermission(),
        listApps: async () => SAMPLE_APPS,
        async setConfig(config) {
            appLock.config = config;
        },
        async clearConfig() {
            appLock.config = null;
        },
    };
    return appLock;
}
