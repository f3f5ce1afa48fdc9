export const MAX_SHEET_COUNT = 200;
// Each colored page embeds an image, and the whole PDF is held in memory.
const MAX_COLORED_PAGE_COUNT = 40;

// The regions whose paper size is US Letter in Unicode CLDR.
const LETTER_REGION_CODES = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

/** How a sheet looks. `isDark` prints the line art of an inverted page white on black. */
export const DEFAULT_SHEET_OPTIONS = {
    isColored: false,
    isDark: false,
    isWorksheet: false,
    isPortraitOnly: false,
    hasNameLine: false,
    pagesPerSheet: 1,
};
export const DEFAULT_COPY_OPTIONS = { copyCount: 1, order: 'sets' };
export const DEFAULT_PRINT_OPTIONS = { ...DEFAULT_SHEET_OPTIONS, ...DEFAULT_COPY_OPTIONS };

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
