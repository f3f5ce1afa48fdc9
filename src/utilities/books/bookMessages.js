import { getBookTitle } from './bookTitle';

/** The sentence that warns before deleting the pages `pageIds`, or '' when no book uses any. */
export function getBookWarning(books, pageIds) {
    const titles = books.filter(({ itemIds }) => pageIds.some((id) => itemIds.includes(id))).map(getBookTitle);
    if (titles.length === 0) {
        return '';
    }
    const bookNames = titles.length === 1 ? `your book “${titles[0]}”` : `${titles.length} of your books`;
    return pageIds.length === 1 ? `It will also leave ${bookNames}.` : `This also takes pages out of ${bookNames}.`;
}

/** Names picked photos by their `number` in the selection, and by `fileName` where the picker gave one. */
export function getFailedPhotosMessage(photos) {
    const names = photos.map(({ number, fileName }) => `photo ${number}${fileName ? ` (${fileName})` : ''}`);
    return `We couldn’t make a page from ${names.join(', ')}.`;
}
