import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '../scheduling/taskQueue';
import { createPagesStore } from './pagesStore';

const GUEST_UID = 'guest';
// After this time, whoever signs in may not be the person who chose the photo.
const MAX_GUEST_PAGE_AGE_MS = 24 * 60 * 60 * 1000;

/**
 * `page` is the result of the Tour's "Try your photo", or null. It is stored apart from My Pages, which needs premium.
 * The store without a `uid` serves the signed-out Tour. The next user's store moves that page into the user's own
 * data, so no other user sees it and it is deleted with the account.
 */
export function createTrialPageStore({ services, uid = GUEST_UID }) {
    const enqueue = createTaskQueue();

    async function openTrialPages(ownerUid) {
        const store = createPagesStore({ services, uid: `${ownerUid}/trial` });
        await store.getState().load();
        return store.getState();
    }

    async function settleGuestPages() {
        const { pages, exportPage, deletePage } = await openTrialPages(GUEST_UID);
        for (const { id, createdAt } of pages) {
            if (Date.now() - Date.parse(createdAt) > MAX_GUEST_PAGE_AGE_MS) {
                await deletePage(id);
            } else if (uid !== GUEST_UID) {
                // Deleted first, so that a failed import cannot leave the page for another user.
                const exportedPage = await exportPage(id).finally(() => deletePage(id));
                const { importPage } = await openTrialPages(uid);
                await importPage(exportedPage);
            }
        }
    }

    return createStore((set, get) => {
        /** Removes the stored page once `addPage(trialPages)` has resolved to its successor, or to null. */
        async function replacePage(addPage) {
            const trialPages = await openTrialPages(uid);
            const page = await addPage(trialPages);
            await Promise.all(trialPages.pages.map(({ id }) => trialPages.deletePage(id)));
            set({ page });
        }

        async function loadPage() {
            await settleGuestPages().catch(services.crashReporter.reportError);
            const { pages } = await openTrialPages(uid);
            set({ page: pages[0] ?? null });
        }

        return {
            page: null,

            load: () => enqueue(loadPage),

            /** `fields` are those of the pages store's `createPage`. */
            savePage: (fields) => enqueue(() => replacePage(({ createPage }) => createPage(fields))),

            /** Resolves to the input of the pages store's `importPage`. */
            exportPage: () => enqueue(async () => (await openTrialPages(uid)).exportPage(get().page.id)),

            removePage: () => enqueue(() => replacePage(() => null)),
        };
    });
}
