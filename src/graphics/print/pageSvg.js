import escapeHtml from 'escape-html';
import { getPageColors } from '../page/pageColors';
import { getRasterSize } from '../page/pageSize';

const EXPORT_LONG_EDGE_MM = 280;

/** SVG elements for one page, in its line art's units. `colorImageUri` is an opaque data URI or absent. */
export function formatPageElements({ lineArt, isInverted, colorImageUri }) {
    const { paper, ink } = getPageColors(isInverted);
    const size = `width="${lineArt.width}" height="${lineArt.height}"`;
    return [
        isInverted ? `<rect ${size} fill="${paper}"/>` : '',
        colorImageUri ? `<image ${size} preserveAspectRatio="none" href="${colorImageUri}"/>` : '',
        ...lineArt.fills.map((path) => `<path fill="${ink}" fill-rule="evenodd" d="${path}"/>`),
        `<g fill="none" stroke="${ink}" stroke-linecap="round" stroke-linejoin="round">`,
        ...lineArt.strokes.map(({ path, width }) => `<path stroke-width="${width}" d="${path}"/>`),
        '</g>',
    ].join('');
}

/** An SVG file of the black lines alone, for cutting machines and drawing programs. */
export function formatLineArtSvg(lineArt, title) {
    const { width, height } = getRasterSize(lineArt, EXPORT_LONG_EDGE_MM);
    const size = `width="${width}mm" height="${height}mm" viewBox="0 0 ${lineArt.width} ${lineArt.height}"`;
    const content = `<title>${escapeHtml(title)}</title>${formatPageElements({ lineArt })}`;
    return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content}</svg>`;
}
