import { fitSize } from '../fitSize';

// All lengths are in points.
export const PAPER_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
export const SHEET_MARGIN = 24;
export const NAME_LINE = { x: 44, y: 52, width: 300, fontSize: 14 };
const NAME_AREA_HEIGHT = 36;

export const MAX_SHEET_COUNT = 200;
// Each colored page embeds an image, and the whole document is one string in memory.
const MAX_COLORED_PAGE_COUNT = 40;

// The regions whose paper size is US Letter in Unicode CLDR.
const LETTER_REGION_CODES = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export function getDefaultPaper(regionCode) {
    return LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}

/** The reason for refusing a job, in the user's words, or null. */
export function getLimitMessage({ sheetCount, coloredPageCount }) {
    if (sheetCount > MAX_SHEET_COUNT) {
        return `One job holds up to ${MAX_SHEET_COUNT} sheets. Choose fewer pages or copies.`;
    }
    if (coloredPageCount > MAX_COLORED_PAGE_COUNT) {
        return `One job holds up to ${MAX_COLORED_PAGE_COUNT} colored pages. Choose fewer, or print line art only.`;
    }
    return null;
}

/**
 * Places `lineArt` as large as it fits inside the margins. `sheet` is the paper turned to the page's orientation,
 * and `pageBounds` is in that sheet's coordinates.
 */
export function getSheetLayout(lineArt, { paper, hasNameLine }) {
    const { width, height } = PAPER_SIZES[paper];
    const isLandscape = lineArt.width > lineArt.height;
    const sheet = isLandscape ? { width: height, height: width } : { width, height };
    const top = SHEET_MARGIN + (hasNameLine ? NAME_AREA_HEIGHT : 0);
    const area = { width: sheet.width - 2 * SHEET_MARGIN, height: sheet.height - top - SHEET_MARGIN };
    const size = fitSize(lineArt, area);
    const pageBounds = { x: (sheet.width - size.width) / 2, y: top + (area.height - size.height) / 2, ...size };
    return { sheet, isLandscape, pageBounds };
}
