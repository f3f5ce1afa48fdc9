import escapeHtml from 'escape-html';
import { getSheetLayout, NAME_LINE, PAPER_SIZES, SHEET_MARGIN } from '../../utilities/print/printJob';
import { formatPageElements } from './pageSvg';

function formatNameLine() {
    const { x, y, width, fontSize } = NAME_LINE;
    const label = `<text x="${x}" y="${y - 4}" font-family="sans-serif" font-size="${fontSize}">Name</text>`;
    return `${label}<path d="M${x} ${y}h${width}" stroke="black"/>`;
}

function formatSheetDefinition(page, sheetId, options) {
    const { sheet, isLandscape, pageBounds } = getSheetLayout(page.lineArt, options);
    const rotation = isLandscape ? ` transform="translate(${sheet.height} 0) rotate(90)"` : '';
    const placement = `translate(${pageBounds.x} ${pageBounds.y}) scale(${pageBounds.width / page.lineArt.width})`;
    const nameLine = options.hasNameLine ? formatNameLine() : '';
    return `<g id="${sheetId}"${rotation}>${nameLine}<g transform="${placement}">${formatPageElements(page)}</g></g>`;
}

/**
 * Builds the printer service's document from `pages` of `{ lineArt, isInverted, colorImageUri }`.
 * Each page is defined once and referenced by its copies, so `copyCount` adds almost nothing to the size.
 */
export function buildPrintDocument(pages, { title, paper, copyCount = 1, hasNameLine = false }) {
    const { width, height } = PAPER_SIZES[paper];
    const definitions = pages.map((page, index) =>
        formatSheetDefinition(page, `sheet-${index}`, { paper, hasNameLine }),
    );
    // A sheet ends inside its bottom margin, because iOS follows content as tall as the paper with a blank page.
    const viewBox = `0 0 ${width} ${height - SHEET_MARGIN / 2}`;
    const sheets = pages.map((_, index) =>
        `<section><svg viewBox="${viewBox}"><use href="#sheet-${index}"/></svg></section>`.repeat(copyCount),
    );

    const html = `<!doctype html>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>
@page { size: ${width}pt ${height}pt; margin: 0; }
body { margin: 0; }
svg { display: block; }
section + section { page-break-before: always; }
</style>
<svg width="0" height="0"><defs>${definitions.join('')}</defs></svg>
${sheets.join('')}`;
    return { html, width, height };
}
