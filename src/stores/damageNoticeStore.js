import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createPersistedSlice } from './persistedSlice';
import { getUserKey } from './storedRecord';

const schema = z.object({ dismissedIds: z.array(z.string()) });
const defaults = { dismissedIds: [] };

/** The ids of the damaged pages that the user already knows about. Their records and files stay in storage. */
export function createDamageNoticeStore({ services, uid }) {
    return createStore((set, get) => ({
        ...createPersistedSlice({ services, key: getUserKey(uid, 'damageNotice'), schema, defaults }, set, get),

        dismissNotice: (damagedIds) => get().save({ dismissedIds: damagedIds }),
    }));
}
