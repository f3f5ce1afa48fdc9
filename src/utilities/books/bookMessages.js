import { getBookTitle } from './bookTitle';

/** The sentence that warns before deleting the page `pageId`, or '' when no book uses it. */
export function getBookWarning(books, pageId) {
    const titles = books.filter(({ itemIds }) => itemIds.includes(pageId)).map(getBookTitle);
    if (titles.length === 0) {
        return '';
    }
    return `It will also leave ${titles.length === 1 ? `your book “${titles[0]}”` : `${titles.length} of your books`}.`;
}

/** Names picked photos by their `number` in the selection, and by `fileName` where the picker gave one. */
export function getFailedPhotosMessage(photos) {
    const names = photos.map(({ number, fileName }) => `photo ${number}${fileName ? ` (${fileName})` : ''}`);
    return `We couldn’t make a page from ${names.join(', ')}.`;
}
