import escapeHtml from 'escape-html';
import { formatContours } from '../drawing/formatLineArt';
import { UNITS_PER_MM } from './cutShape';

const formatLength = (length) => `${(length / UNITS_PER_MM).toFixed(2)}mm`;

/** An SVG file of a CutShape. It is one compound path, so its pieces keep their positions on the cutting mat. */
export function formatCutSvg({ width, height, contours }, title) {
    const size = `width="${formatLength(width)}" height="${formatLength(height)}" viewBox="0 0 ${width} ${height}"`;
    // XML has no way to write control characters.
    const titleText = escapeHtml(title.replace(/\p{Cc}/gu, ' '));
    return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>
<title>${titleText}</title>
<path fill="#000000" fill-rule="evenodd" d="${formatContours(contours)}"/>
</svg>
`;
}
