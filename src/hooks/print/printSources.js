// A print source is `{ title, hasColor, isInverted, hasWorksheet, load(options) }`.
import { drawCover } from '../../graphics/books/drawCover';
import { getBook, listBookItems } from '../../utilities/books/book';
import { getBookTitle } from '../../utilities/books/bookTitle';
import { getLibraryItem } from '../../utilities/pages/library';

/** Returns the `{ letter, word }` of a letter page, or null. */
function getWorksheet(libraryItemId) {
    const item = getLibraryItem(libraryItemId);
    if (item?.category !== 'letters') {
        return null;
    }
    const [letter, word] = item.title.split(' is for ');
    return { letter, word: word.toLowerCase() };
}

export function createPageSource({ pages, readLineArt, readColorLayer }, pageId) {
    const { title, filter, colorLayerPath, libraryItemId } = pages.find(({ id }) => id === pageId);
    const worksheet = getWorksheet(libraryItemId);
    return {
        title,
        hasColor: colorLayerPath !== null,
        isInverted: filter.invert,
        hasWorksheet: worksheet !== null,
        async load({ isColored, isDark, isWorksheet }) {
            const colorImage = isColored ? await readColorLayer(pageId) : null;
            return {
                lineArt: await readLineArt(pageId),
                // Colors were chosen against the dark paper, so they keep it.
                isInverted: filter.invert && (isDark || colorImage !== null),
                colorImage,
                worksheet: isWorksheet ? worksheet : null,
            };
        },
    };
}

export function createLibrarySource(itemId) {
    const { title, loadLineArt } = getLibraryItem(itemId);
    const worksheet = getWorksheet(itemId);
    return {
        title,
        hasWorksheet: worksheet !== null,
        load: async ({ isWorksheet }) => ({ lineArt: loadLineArt(), worksheet: isWorksheet ? worksheet : null }),
    };
}

function getBookContents(book, pagesState) {
    const title = getBookTitle(book);
    const coverSources = book.coverSceneId ? [{ title, load: async () => ({ lineArt: drawCover(book) }) }] : [];
    const pageSources = listBookItems(book, pagesState.pages).map(({ id, page }) =>
        page ? createPageSource(pagesState, id) : createLibrarySource(id),
    );
    return { title, sources: [...coverSources, ...pageSources] };
}

/** Returns the `{ title, sources }` of the job for one of `pageIds`, `libraryItemIds` and `bookId`. */
export function getJobContents({ pages, books }, { pageIds, libraryItemIds, bookId }) {
    if (bookId) {
        return getBookContents(getBook(books.getState().books, bookId), pages.getState());
    }
    const sources =
        libraryItemIds?.map(createLibrarySource) ?? pageIds.map((id) => createPageSource(pages.getState(), id));
    return { title: sources.length === 1 ? sources[0].title : 'Coloring pages', sources };
}
