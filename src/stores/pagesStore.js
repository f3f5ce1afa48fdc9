import { createStore } from 'zustand/vanilla';
import { DEFAULT_FILTER } from '../utilities/create/filterPresets';
import { sortNewestFirst } from '../utilities/pages/pageSchema';
import { createTaskQueue } from '../utilities/taskQueue';
import { createPageRepository } from './pageRepository';

export function createPagesStore({ services, uid }) {
    const { mediaStore, device } = services;
    const repository = createPageRepository(services, uid);
    // Reads share the queue with writes, so a read never opens a file that a save is about to replace.
    const enqueue = createTaskQueue();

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
                const updatedAt = new Date().toISOString();
                const savedPage = await repository.write({ ...getPage(pageId), ...changes, updatedAt }, files);
                set({ pages: get().pages.map((page) => (page.id === pageId ? savedPage : page)) });
                return savedPage;
            });
        }

        return {
            status: 'loading',
            pages: [],
            damagedCount: 0,

            load: () =>
                enqueue(async () => {
                    try {
                        const { pages, damagedCount } = await repository.readAll();
                        set({ status: 'ready', pages: sortNewestFirst(pages), damagedCount });
                    } catch {
                        set({ status: 'error' });
                    }
                }),

            createPage: ({ title, source, libraryItemId = null, filter = DEFAULT_FILTER, lineArt, thumbnail }) =>
                enqueue(async () => {
                    const createdAt = new Date().toISOString();
                    const draft = {
                        id: device.createUuid(),
                        title,
                        source,
                        libraryItemId,
                        filter,
                        colorLayerPath: null,
                        status: 'draft',
                        createdAt,
                        updatedAt: createdAt,
                        finishedAt: null,
                    };
                    const page = await repository.write(draft, {
                        lineArtPath: new TextEncoder().encode(JSON.stringify(lineArt)),
                        thumbPath: thumbnail,
                    });
                    set({ pages: [page, ...get().pages] });
                    return page;
                }),

            async readLineArt(pageId) {
                return JSON.parse(await mediaStore.readText(getPage(pageId).lineArtPath));
            },

            readColorLayer: (pageId) =>
                enqueue(() => {
                    const { colorLayerPath } = getPage(pageId);
                    return colorLayerPath && mediaStore.read(colorLayerPath);
                }),

            saveColorLayer: (pageId, { colorLayer, thumbnail }) =>
                updatePage(
                    pageId,
                    { status: 'draft', finishedAt: null },
                    { colorLayerPath: colorLayer, thumbPath: thumbnail },
                ),

            markFinished: (pageId) => updatePage(pageId, { status: 'finished', finishedAt: new Date().toISOString() }),

            renamePage: (pageId, title) => updatePage(pageId, { title }),

            deletePage: (pageId) =>
                enqueue(async () => {
                    await repository.remove(pageId);
                    set({ pages: get().pages.filter(({ id }) => id !== pageId) });
                }),

            deleteAllPages: () =>
                enqueue(async () => {
                    await repository.removeAll();
                    set({ pages: [], damagedCount: 0 });
                }),
        };
    });
}
