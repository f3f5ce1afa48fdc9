function findLatestPage(pages) {
    return pages.reduce((latest, page) => (page.updatedAt > latest.updatedAt ? page : latest), pages[0]);
}

/** Returns the draft that was changed last, or undefined. */
export function findLatestDraft(pages) {
    return findLatestPage(pages.filter(({ status }) => status === 'draft'));
}

/**
 * Describes the user's copies of the ready-made page `itemId`. `startedPage` is the latest draft with color,
 * and `latestPage` the latest copy, preferring one with color. Both may be undefined.
 */
export function getProgress(pages, itemId) {
    const copies = pages.filter(({ libraryItemId }) => libraryItemId === itemId);
    const coloredCopies = copies.filter(({ colorLayerPath }) => colorLayerPath !== null);
    return {
        startedPage: findLatestDraft(coloredCopies),
        latestPage: findLatestPage(coloredCopies) ?? findLatestPage(copies),
        hasFinishedCopy: copies.some(({ status }) => status === 'finished'),
    };
}
