import { fitSize } from '../fitSize';

// All lengths are in points, and y points down. A matrix is `[a, b, c, d, e, f]`, as in SVG and PDF.
export const PAPER_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
export const PRINT_MARGIN = 24;

const transposeSize = ({ width, height }) => ({ width: height, height: width });

/** The part of a sheet that one page takes, turned so that the page is upright. */
export function getPageSize({ paper, pagesPerSheet, isLandscape }) {
    const { width, height } = PAPER_SIZES[paper];
    const portraitSize = pagesPerSheet === 2 ? { width: height / 2, height: width } : { width, height };
    return isLandscape ? transposeSize(portraitSize) : portraitSize;
}

/** Returns the `{ scale, x, y }` that centers `size` in the rectangle `area`, as large as it fits. */
export function getCenteredPlacement(size, area) {
    const { width, height } = fitSize(size, area);
    return { scale: width / size.width, x: area.x + (area.width - width) / 2, y: area.y + (area.height - height) / 2 };
}

/** Turns a landscape rectangle a quarter clockwise, and moves any rectangle's left edge to `left`. */
export function getPortraitMatrix({ width, height }, left = 0) {
    return width > height ? [0, 1, -1, 0, left + height, 0] : [1, 0, 0, 1, left, 0];
}

/** Puts results of getPageSize on one sheet. Returns its upright `{ width, height }` and one of `matrices` per page. */
export function arrangePages(pageSizes, paper) {
    const paperSize = PAPER_SIZES[paper];
    const [{ width, height }] = pageSizes;
    const isFullSheet = Math.max(width, height) === paperSize.height;
    if (isFullSheet) {
        return { width, height, matrices: [[1, 0, 0, 1, 0, 0]] };
    }
    const matrices = pageSizes.map((pageSize, index) => getPortraitMatrix(pageSize, (index * paperSize.height) / 2));
    return { ...transposeSize(paperSize), matrices };
}
