import { appLockModule } from '../../modules/app-lock';

/** When `isSupported` is false, no other member may be called. */
export function createAppLock() {
    return {
        isSupported: appLockModule !== null,

        hasPermission: () => appLockModule.hasPermission(),

        openPermissionSettings: () => appLockModule.openPermissionSettings(),

        /** Resolves to the lockable apps, `[{ packageName, label, iconUri }]`, sorted by label. */
        listApps: () => appLockModule.listApps(),

        /**
         * Stores `{ enabled, lockedPackages, unlockedDate, premiumEndMs, draftPageId }` natively, where the
         * accessibility service reads it while JavaScript is not running.
         */
        setConfig: (config) => appLockModule.setConfig(config),

        clearConfig: () => appLockModule.clearConfig(),
    };
}
