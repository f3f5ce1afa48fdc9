import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { isLaterTime, mergeHistory } from '../../utilities/support/supportMessages';
import { createPersistedSlice } from '../persistedSlice';
import { getUserKey } from '../storedRecord';

// Keeps the record below Android's limit of 2 MB, even with messages of the maximum length.
const MAX_STORED_MESSAGE_COUNT = 100;

const messageSchema = z.object({
    id: z.string(),
    sequence: z.int(),
    fromAgent: z.boolean(),
    body: z.string(),
    createdAt: z.iso.datetime(),
});

const threadPersistence = {
    schema: z.object({
        history: z.array(messageSchema).overwrite((history) => history.slice(-MAX_STORED_MESSAGE_COUNT)),
        readAt: z.string().nullable(),
    }),
    defaults: { history: [], readAt: null },
};

const draftPersistence = { schema: z.object({ draft: z.string() }), defaults: { draft: '' } };

/** A persisted slice that discards a damaged record, which would otherwise block every later save. */
function createCacheSlice(options, set, get) {
    const slice = createPersistedSlice(options, set, get);
    return {
        ...slice,
        async load() {
            await slice.load();
            if (get().isRecordDamaged) {
                await slice.reset().catch(options.services.crashReporter.reportError);
            }
        },
    };
}

/**
 * The device's copy of the server's thread. `history` is oldest first, and `readAt` is the server time of the latest
 * reply that the user has read.
 */
export function createSupportThreadStore({ services, uid }) {
    return createStore((set, get) => ({
        ...createCacheSlice({ services, key: getUserKey(uid, 'supportThread'), ...threadPersistence }, set, get),

        async addMessages(page) {
            if (page.length > 0) {
                await get().save(({ history }) => ({ history: mergeHistory(history, page) }));
            }
        },

        /** Never moves `readAt` back. */
        markRead: (replyAt) =>
            get().save(({ readAt }) => ({ readAt: isLaterTime(replyAt, readAt) ? replyAt : readAt })),
    }));
}

/** The unsent text has a record of its own, so that typing does not write the thread again. */
export function createSupportDraftStore({ services, uid }) {
    return createStore((set, get) => ({
        ...createCacheSlice({ services, key: getUserKey(uid, 'supportDraft'), ...draftPersistence }, set, get),
        setDraft: (draft) => get().save({ draft }),
    }));
}
