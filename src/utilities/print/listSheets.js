const repeatItems = (items, count) => Array(count).fill(items).flat();

/**
 * Returns the page indexes on each sheet. `order` is 'sets' (ABC ABC) or 'stacks' (AA BB CC). Two pages on a sheet are
 * two copies of one page where possible, so cutting the pile in half leaves both halves in order.
 */
export function listSheets(pageCount, { copyCount, pagesPerSheet, order }) {
    const pageIndexes = Array.from({ length: pageCount }, (_, index) => index);
    const fullSheets = pageIndexes.map((index) => Array(pagesPerSheet).fill(index));
    const repeatCount = Math.floor(copyCount / pagesPerSheet);
    const sheets =
        order === 'sets'
            ? repeatItems(fullSheets, repeatCount)
            : fullSheets.flatMap((sheet) => repeatItems([sheet], repeatCount));

    const hasUnpairedCopy = copyCount % pagesPerSheet !== 0;
    const unpairedSheets = pageIndexes
        .filter((index) => hasUnpairedCopy && index % pagesPerSheet === 0)
        .map((index) => pageIndexes.slice(index, index + pagesPerSheet));
    return [...sheets, ...unpairedSheets];
}
