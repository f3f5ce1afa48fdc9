// A picture is a tile of the child's chooser: `{ id, title, libraryItem, page, copy, isFinished }`. Its original is
// `libraryItem` or an adult's `page`. `copy` is the child's page that it opens; without one, it makes a blank copy.
import { listLibraryItems } from '../pages/library';
import { findLatestDraft } from '../pages/progress';

/** `copies` is the list in the child mode store. */
export function listChildPages(pages, copies) {
    return pages.filter(({ id }) => copies.some(({ pageId }) => pageId === id));
}

function addCopy(picture, pages, copies) {
    const copiedPages = listChildPages(
        pages,
        copies.filter(({ originalId }) => originalId === picture.id),
    );
    const copy = findLatestDraft(copiedPages);
    return { ...picture, copy, isFinished: !copy && copiedPages.length > 0 };
}

function describeChildPage(page) {
    return { id: page.id, title: page.title, copy: page, isFinished: page.status === 'finished' };
}

/** Copies of one page have the same line art, and the oldest stands for all of them. */
function listDistinctPages(pages) {
    return [...new Map(pages.map((page) => [page.checksums.lineArtPath ?? page.id, page])).values()];
}

/** Returns the pictures of each of the chooser's categories. */
export function listChildPictures(pages, copies) {
    const childPages = listChildPages(pages, copies);
    const photoPages = pages.filter((page) => page.source === 'photo' && !childPages.includes(page));
    const libraryPictures = listLibraryItems('all')
        .filter(({ isIntricate }) => !isIntricate)
        .map((libraryItem) => addCopy({ id: libraryItem.id, title: libraryItem.title, libraryItem }, pages, copies));

    return {
        drawings: libraryPictures.filter(({ libraryItem }) => libraryItem.category !== 'letters'),
        letters: libraryPictures.filter(({ libraryItem }) => libraryItem.category === 'letters'),
        photos: listDistinctPages(photoPages).map((page) => getPagePicture(page, pages, copies)),
        colored: childPages.filter(({ colorLayerPath }) => colorLayerPath !== null).map(describeChildPage),
    };
}

/** Returns the picture for any one of the user's `pages`. */
export function getPagePicture(page, pages, copies) {
    if (copies.some(({ pageId }) => pageId === page.id)) {
        return describeChildPage(page);
    }
    return addCopy({ id: page.libraryItemId ?? page.id, title: page.title, page }, pages, copies);
}
