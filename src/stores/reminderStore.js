import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createPersistedSlice } from './persistedSlice';
import { getUserKey } from './storedRecord';

const schema = z.object({ enabled: z.boolean(), time: z.iso.time({ precision: z.TimePrecision.Minute }) });
const defaults = { enabled: false, time: '19:00' };

/** `enabled` is the user's choice. It survives a denied permission, so reminders start once that is granted. */
export function createReminderStore({ services, uid }) {
    const { crashReporter, reminders } = services;

    return createStore((set, get) => ({
        ...createPersistedSlice({ services, key: getUserKey(uid, 'reminder'), schema, defaults }, set, get),
        // Null until the system has answered.
        hasPermission: null,
        hasSyncFailed: false,

        async refreshPermission() {
            set({ hasPermission: await reminders.hasPermission() });
        },

        async setEnabled(enabled) {
            if (enabled) {
                set({ hasPermission: await reminders.requestPermission() });
            }
            await get().save({ enabled });
        },

        setTime: (time) => get().save({ time }),

        /** Schedules the notifications if `isActive`, and otherwise cancels them. Never rejects. */
        async syncSchedule({ isActive, time, skipToday, endMs }) {
            try {
                await (isActive ? reminders.schedule(time, { skipToday, endMs }) : reminders.cancelAll());
                set({ hasSyncFailed: false });
            } catch (error) {
                crashReporter.reportError(error);
                set({ hasSyncFailed: true });
            }
        },
    }));
}
