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
});
const defaults = { enabled: false, lockedPackages: [], unlockedDate: null, hasConsented: false, wasRevoked: false };

export function createAppLockStore({ services, uid }) {
    const { appLock, crashReporter } = services;

    return createStore((set, get) => ({
        ...createPersistedSlice({ services, key: getUserKey(uid, 'appLock'), schema, defaults }, set, get),
        hasPermission: false,
        isAwaitingPermission: false,
        hasSyncFailed: false,

        /** Turns the lock on when the requested permission has been granted, and off when it has been revoked. */
        async refreshPermission() {
            const hasPermission = appLock.isSupported && (await appLock.hasPermission());
            set({ hasPermission });
            if (hasPermission && get().isAwaitingPermission) {
                set({ isAwaitingPermission: false });
                await get().setEnabled(true);
            } else if (!hasPermission && get().enabled) {
                await get().save({ enabled: false, wasRevoked: true });
            }
        },

        /** Records consent to the disclosure, then opens the system settings unless the permission is granted. */
        async acceptDisclosure() {
            await get().save({ hasConsented: true });
            if (!get().hasPermission) {
                await appLock.openPermissionSettings();
            }
            set({ isAwaitingPermission: true });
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

        /** Copies this state to the native module, unless it is only the defaults of a failed read. Never rejects. */
        async syncConfig({ premiumEndMs, draftPageId }) {
            if (!appLock.isSupported || get().hasLoadFailed) {
                return;
            }
            const { enabled, lockedPackages, unlockedDate } = get();
            try {
                await appLock.setConfig({ enabled, lockedPackages, unlockedDate, premiumEndMs, draftPageId });
                set({ hasSyncFailed: false });
            } catch (error) {
                crashReporter.reportError(error);
                set({ hasSyncFailed: true });
            }
        },
    }));
}
