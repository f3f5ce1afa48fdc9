import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { LEVEL_LABELS } from '../utilities/daily/dailyItems';
import { createPersistedSlice } from './persistedSlice';
import { getUserKey } from './storedRecord';

const schema = z.object({ level: z.enum(Object.keys(LEVEL_LABELS)) });
const defaults = { level: 'simple' };

export function createDailySettingsStore({ services, uid }) {
    return createStore((set, get) => ({
        ...createPersistedSlice({ services, key: getUserKey(uid, 'dailySettings'), schema, defaults }, set, get),

        setLevel: (level) => get().save({ level }),
    }));
}
