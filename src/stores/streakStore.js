import { createStore } from 'zustand/vanilla';
import { EMPTY_STREAK, streakSchema, updateStreak } from '../utilities/habit/streak';
import { createPersistedSlice } from './persistedSlice';
import { getUserKey } from './storedRecord';

export function createStreakStore({ services, uid }) {
    const persistence = { services, key: getUserKey(uid, 'streak'), schema: streakSchema, defaults: EMPTY_STREAK };

    return createStore((set, get) => ({
        ...createPersistedSlice(persistence, set, get),

        /** Never overwrites a stored streak that cannot be read. Only `reset` does. */
        async recordColoredDay(today) {
            if (get().hasLoadFailed) {
                await get().load();
            }
            if (!get().hasLoadFailed) {
                await get().save(updateStreak(get(), today));
            }
        },

        reset: () => get().save(EMPTY_STREAK),
    }));
}
