import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '../scheduling/taskQueue';
import { DEFAULT_FILTER } from '../utilities/create/filterPresets';
import { sortNewestFirst } from '../utilities/pages/pageSchema';
import { createPageRepository } from './pageRepository';

const encodeJson = (value) => value && new TextEncoder().encode(JSON.stringify(value));

function createDraft(id, { title, source, libraryItemId = null, filter = DEFAULT_FILTER }) {
    const createdAt = new Date().toISOString();
    return {
        id,
        title,
        source,
        libraryItemId,
        filter,
        colorLayerPath: null,
        photoPath: null,
        recipePath: null,
        status: 'draft',
        createdAt,
        updatedAt: createdAt,
        finishedAt: null,
    };
}

export function createPagesStore({ services, uid }) {
    const { crashReporter, device } = services;
    const repository = createPageRepository(services, uid);
    // Reads share the queue with writes, so a read never opens a file that a save is about to replace.
    const enqueue = createTaskQueue();

    /** A copy of the same age replaces `localPage` only to repair its files. */
    async function shouldReplacePage(localPage, { updatedAt }) {
        if (updatedAt === localPage.updatedAt) {
            return !(await repository.isIntact(localPage));
        }
        return updatedAt > localPage.updatedAt;
    }

    return createStore((set, get) => {
        function getPage(pageId) {
            const page = get().pages.find(({ id }) => id === pageId);
            if (!page) {
                throw new Error(`No page has pageId ${pageId}`);
            }
            return page;
        }

        function updatePage(pageId, changes, files) {
            return enqueue(async () => {
                const oldPage = getPage(pageId);
                // A restore compares updatedAt, so it must increase even when the clock has been set back.
                const updatedAt = new Date(Math.max(Date.now(), Date.parse(oldPage.updatedAt) + 1)).toISOString();
                const savedPage = await repository.write({ ...oldPage, ...changes, updatedAt }, files, oldPage);
                set({ pages: get().pages.map((page) => (page.id === pageId ? savedPage : page)) });
                return savedPage;
            });
        }

        const readFile = (pageId, field) => enqueue(() => repository.readFile(getPage(pageId), field));
        const readJson = (pageId, field) => enqueue(() => repository.readJson(getPage(pageId), field));

        async function loadPages() {
            try {
                const { records, damagedIds } = await repository.readAll();
                set({ status: 'ready', pages: sortNewestFirst(records), damagedIds });
            } catch (error) {
                crashReporter.reportError(error);
                set({ status: 'error' });
            }
        }

        const retryFailedLoad = () => get().status === 'error' && loadPages();

        async function listPages() {
            await retryFailedLoad();
            if (get().status === 'error') {
                throw new Error('The stored page records cannot be read');
            }
            return get().pages;
        }

        return {
            status: 'loading',
            pages: [],
            damagedIds: [],

            load: () => enqueue(loadPages),

            /** `thumbnail` is PNG bytes. The optional `photo` is JPEG bytes, and `recipe` any JSON object. */
            createPage: ({ lineArt, thumbnail, photo, recipe, ...fields }) =>
                enqueue(async () => {
                    await retryFailedLoad();
                    const page = await repository.write(createDraft(device.createUuid(), fields), {
                        lineArtPath: encodeJson(lineArt),
                        thumbPath: thumbnail,
                        photoPath: photo,
                        recipePath: encodeJson(recipe),
                    });
                    set({ pages: [page, ...get().pages] });
                    return page;
                }),

            // Each rejects when its file is damaged. All but readLineArt resolve to null for a page without one.
            readLineArt: (pageId) => readJson(pageId, 'lineArtPath'),
            readColorLayer: (pageId) => readFile(pageId, 'colorLayerPath'),
            readPhoto: (pageId) => readFile(pageId, 'photoPath'),
            readRecipe: (pageId) => readJson(pageId, 'recipePath'),

            /** The page becomes a draft, unless `finishedAt` gives the date at which it stays or is again finished. */
            saveColorLayer: (pageId, { colorLayer, thumbnail, finishedAt = null }) =>
                updatePage(
                    pageId,
                    { status: finishedAt ? 'finished' : 'draft', finishedAt },
                    { colorLayerPath: colorLayer, thumbPath: thumbnail },
                ),

            /** Keeps the page's color and status. The optional `recipe` replaces the stored one. */
            saveLineArt: (pageId, { lineArt, thumbnail, recipe }) =>
                updatePage(
                    pageId,
                    {},
                    { lineArtPath: encodeJson(lineArt), thumbPath: thumbnail, recipePath: encodeJson(recipe) },
                ),

            markFinished: (pageId) => updatePage(pageId, { status: 'finished', finishedAt: new Date().toISOString() }),

            renamePage: (pageId, title) => updatePage(pageId, { title }),

            deletePage: (pageId) =>
                enqueue(async () => {
                    await repository.remove(pageId);
                    set({ pages: get().pages.filter(({ id }) => id !== pageId) });
                }),

            /** Resolves to every stored page. Rejects when `pages` is incomplete because of a failed read. */
            listPages: () => enqueue(listPages),

            /** Resolves to `{ page, files }` of one revision, where `files` holds bytes by path field. */
            exportPage: (pageId) =>
                enqueue(async () => ({ page: getPage(pageId), files: await repository.readFiles(getPage(pageId)) })),

            /** Stores a result of `exportPage` unless the local page is up to date. Resolves to whether it did. */
            importPage: ({ page, files }) =>
                enqueue(async () => {
                    const localPage = (await listPages()).find(({ id }) => id === page.id);
                    if (localPage && !(await shouldReplacePage(localPage, page))) {
                        return false;
                    }
                    const savedPage = await repository.write({ ...page, checksums: {} }, files, localPage);
                    set({
                        pages: sortNewestFirst([savedPage, ...get().pages.filter(({ id }) => id !== page.id)]),
                        damagedIds: get().damagedIds.filter((id) => id !== page.id),
                    });
                    return true;
                }),
        };
    });
}
