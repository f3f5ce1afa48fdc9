import { createStore } from 'zustand/vanilla';
import { booksRecordType, getBook } from '../utilities/books/book';
import { createPersistedSlice } from './persistedSlice';
import { getUserKey } from './storedRecord';

const omitBook = (books, bookId) => books.filter(({ id }) => id !== bookId);

export function createBooksStore({ services, uid }) {
    const sliceOptions = { services, key: getUserKey(uid, 'books'), ...booksRecordType, defaults: { books: [] } };

    return createStore((set, get) => ({
        ...createPersistedSlice(sliceOptions, set, get),

        /** Applies `getChanges(book)`. A new book is stored by its first change. */
        updateBook: (bookId, getChanges) =>
            get().save(({ books }) => {
                const book = getBook(books, bookId);
                const updatedBook = { ...book, ...getChanges(book), updatedAt: new Date().toISOString() };
                return { books: [updatedBook, ...omitBook(books, bookId)] };
            }),

        deleteBook: (bookId) => get().save(({ books }) => ({ books: omitBook(books, bookId) })),
    }));
}
