import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createPersistedSlice } from './persistedSlice';
import { getUserKey } from './storedRecord';

const schema = z.object({
    enabled: z.boolean(),
    lockedPackages: z.array(z.string()),
    unlockedDate: z.iso.date().nullable(),
    hasConsented: z.boolean(),
    // True from a revocation that turned the lock off until the banner is dismissed or the lock is turned on.
    wasRevoked: z.boolean(),
    // Stored, because Android can end the app while the user is in the system settings.
    isAwaitingPermission: z.boolean(),
});
const migrations = [(settings) => ({ ...settings, isAwaitingPermission: false })];
const defaults = {
    enabled: false,
    lockedPackages: [],
    unlockedDate: null,
    hasConsented: false,
    wasRevoked: false,
    isAwaitingPermission: false,
};

export function createAppLockStore({ services, uid }) {
    const { appLock, crashReporter } = services;

    return createStore((set, get) => ({
        ...createPersistedSlice({ services, key: getUserKey(uid, 'appLock'), schema, migrations, defaults }, set, get),
        hasPermission: false,
        hasSyncFailed: false,

        /** Turns the lock on when the requested permission has been granted, and off when it has been revoked. */
        async refreshPermission() {
            const hasPermission = appLock.isSupported && (await appLock.hasPermission());
            set({ hasPermission });
            if (hasPermission && get().isAwaitingPermission) {
                await get().save({ enabled: true, wasRevoked: false, isAwaitingPermission: false });
            } else if (!hasPermission && get().enabled) {
                await get().save({ enabled: false, wasRevoked: true });
            }
        },

        /** Records consent to the disclosure, then opens the system settings unless the permission is granted. */
        async acceptDisclosure() {
            await get().save({ hasConsented: true, isAwaitingPermission: true });
            if (!get().hasPermission) {
                await appLock.openPermissionSettings();
            }
            await get().refreshPermission();
        },

        setEnabled: (enabled) => get().save({ enabled, wasRevoked: false }),

        setPackageLocked(packageName, isLocked) {
            return get().save(({ lockedPackages }) => {
                const otherPackages = lockedPackages.filter((lockedPackage) => lockedPackage !== packageName);
                return { lockedPackages: isLocked ? [...otherPackages, packageName] : otherPackages };
            });
        },

        dismissRevocation: () => get().save({ wasRevoked: false }),

        unlockApps: (today) => get().save({ unlockedDate: today }),

        /** Sends `config` to the native module. Never rejects. */
        async syncConfig(config) {
            if (!appLock.isSupported) {
                return;
            }
            try {
                await appLock.setConfig(config);
                set({ hasSyncFailed: false });
            } catch (error) {
                crashReporter.reportError(error);
                set({ hasSyncFailed: true });
            }
        },
    }));
}
