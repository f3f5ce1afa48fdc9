import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createPersistedSlice } from './persistedSlice';

const copySchema = z.object({ pageId: z.string(), originalId: z.string(), updatedAt: z.string() });

const persistence = {
    key: 'childMode',
    schema: z.object({ isActive: z.boolean(), copies: z.array(copySchema) }),
    defaults: { isActive: false, copies: [] },
};

/** An unreadable record counts as active, so that a failed read cannot end child mode. */
export const selectIsChildMode = ({ isActive, hasLoadFailed }) => isActive || hasLoadFailed;

/**
 * Child mode belongs to the device, so it outlasts the session. `copies` lists the only pages that the child may
 * change. A copy that changes between `exit` and `enter` has become an adult's work, and leaves the list.
 */
export function createChildModeStore({ services }) {
    return createStore((set, get) => ({
        ...createPersistedSlice({ services, ...persistence }, set, get),
        initialPageId: null,

        addCopy: ({ id: pageId, updatedAt }, originalId) =>
            get().save(({ copies }) => ({ copies: [...copies, { pageId, originalId, updatedAt }] })),

        /** Call before `enter`, with the user's `pages`. */
        removeChangedCopies: (pages) =>
            get().save(({ copies }) => ({
                copies: copies.filter((copy) =>
                    pages.some(({ id, updatedAt }) => id === copy.pageId && updatedAt === copy.updatedAt),
                ),
            })),

        /** Rejects, and stays inactive, when the write fails: a restart would end child mode. */
        enter(initialPageId = null) {
            set({ initialPageId });
            return get().replace({ isActive: true, copies: get().copies });
        },

        /** Takes effect at once, also when the write fails. The child can continue `childPages` the next time. */
        exit(childPages) {
            const copies = childPages.map(({ id, updatedAt }) => ({
                ...get().copies.find(({ pageId }) => pageId === id),
                updatedAt,
            }));
            set({ isActive: false, copies, hasLoadFailed: false });
            return get().save();
        },
    }));
}
