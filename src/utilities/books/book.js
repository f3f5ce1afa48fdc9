import { z } from 'zod';
import { SCENE_LOADERS } from '../../../assets/scenes';
import { getLibraryItem } from '../pages/library';
import { MAX_BOOK_TITLE_LENGTH } from './bookTitle';

export const MAX_BOOK_PAGE_COUNT = 40;
export const MAX_PICKED_PHOTO_COUNT = 24;

const EMPTY_BOOK = { title: '', coverSceneId: 'birthday', hasPageScenes: true, itemIds: [] };

const bookSchema = z.object({
    id: z.string(),
    title: z.string().max(MAX_BOOK_TITLE_LENGTH),
    // Null for a book without a cover.
    coverSceneId: z.enum(Object.keys(SCENE_LOADERS)).nullable(),
    // Whether photos that are added get a scene around their subject.
    hasPageScenes: z.boolean(),
    // The ids of saved pages and of library items, in print order.
    itemIds: z.array(z.string()),
    updatedAt: z.iso.datetime(),
});

export const booksRecordType = { schema: z.object({ books: z.array(bookSchema) }) };

/** Returns the book with `bookId`, or a new, empty one. */
export function getBook(books, bookId) {
    return books.find(({ id }) => id === bookId) ?? { ...EMPTY_BOOK, id: bookId };
}

/**
 * Returns `{ id, page }` or `{ id, libraryItem }` for each page of `book`. A deleted or unreadable page is left out. Its
 * id stays in the book, so restoring the page puts it back.
 */
export function listBookItems(book, pages) {
    return book.itemIds
        .map((id) => ({ id, page: pages.find((page) => page.id === id), libraryItem: getLibraryItem(id) }))
        .filter(({ page, libraryItem }) => page || libraryItem);
}

export function addItems({ itemIds }, addedIds) {
    return { itemIds: [...new Set([...itemIds, ...addedIds])] };
}

export function removeItem({ itemIds }, removedId) {
    return { itemIds: itemIds.filter((id) => id !== removedId) };
}

/** Exchanges two ids. When only one of them is in the book, the other replaces it. */
export function swapItems({ itemIds }, firstId, secondId) {
    const replacements = new Map([
        [firstId, secondId],
        [secondId, firstId],
    ]);
    return { itemIds: itemIds.map((id) => replacements.get(id) ?? id) };
}

/** Keeps the later version of each book, newest first. */
export function mergeBooks(localValues, backupValues) {
    const books = [...localValues.books, ...backupValues.books].sort(
        (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
    );
    return { books: books.filter((book, index) => books.findIndex(({ id }) => id === book.id) === index) };
}
