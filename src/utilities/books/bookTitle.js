export const MAX_BOOK_TITLE_LENGTH = 40;
export const DEFAULT_BOOK_TITLE = 'My Coloring Book';

export function getBookTitle({ title }) {
    return title.trim() || DEFAULT_BOOK_TITLE;
}
