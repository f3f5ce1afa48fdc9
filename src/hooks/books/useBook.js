import { getBook, listBookItems, MAX_BOOK_PAGE_COUNT } from '../../utilities/books/book';
import { useStoreState } from '../useStoreState';

/** One book, which need not be stored yet. `freeCount` is the number of pages that it can still take. */
export function useBook(bookId) {
    const { books, updateBook } = useStoreState('books');
    const pages = useStoreState('pages', (state) => state.pages);
    const book = getBook(books, bookId);
    const items = listBookItems(book, pages);

    return {
        book,
        items,
        freeCount: Math.max(0, MAX_BOOK_PAGE_COUNT - items.length),
        changeBook: (getChanges) => updateBook(bookId, getChanges),
    };
}
