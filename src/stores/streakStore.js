import { createStore } from 'zustand/vanilla';
import { EMPTY_STREAK, streakRecordType, updateStreak } from '../utilities/habit/streak';
import { createPersistedSlice } from './persistedSlice';
import { getUserKey } from './storedRecord';

export function createStreakStore({ services, uid }) {
    const persistence = { services, key: getUserKey(uid, 'streak'), ...streakRecordType, defaults: EMPTY_STREAK };

    return createStore((set, get) => ({
        ...createPersistedSlice(persistence, set, get),

        recordColoredDay: (today) => get().save((streak) => updateStreak(streak, today)),
    }));
}
