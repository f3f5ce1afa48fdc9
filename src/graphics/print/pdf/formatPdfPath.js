import svgpath from 'svgpath';

// Rounding also prevents exponent notation, which PDF does not have.
const roundCoordinate = (value) => Math.round(value * 100) / 100;
const formatPoint = (x, y) => `${roundCoordinate(x)} ${roundCoordinate(y)}`;

/** `segment` is an absolute svgpath segment that starts at `x`, `y`. */
function formatSegment(segment, x, y) {
    switch (segment[0]) {
        case 'M':
            return `${formatPoint(segment[1], segment[2])} m`;
        case 'L':
            return `${formatPoint(segment[1], segment[2])} l`;
        case 'H':
            return `${formatPoint(segment[1], y)} l`;
        case 'V':
            return `${formatPoint(x, segment[1])} l`;
        case 'C': {
            const controls = `${formatPoint(segment[1], segment[2])} ${formatPoint(segment[3], segment[4])}`;
            return `${controls} ${formatPoint(segment[5], segment[6])} c`;
        }
        case 'Q': {
            const firstControl = formatPoint((x + 2 * segment[1]) / 3, (y + 2 * segment[2]) / 3);
            const secondControl = formatPoint((segment[3] + 2 * segment[1]) / 3, (segment[4] + 2 * segment[2]) / 3);
            return `${firstControl} ${secondControl} ${formatPoint(segment[3], segment[4])} c`;
        }
        default:
            return 'h';
    }
}

/** Converts SVG `pathData` to PDF path construction operators. */
export function formatPdfPath(pathData) {
    const operators = [];
    svgpath(pathData)
        .abs()
        .unarc()
        .unshort()
        .iterate((segment, _index, x, y) => {
            operators.push(formatSegment(segment, x, y));
        });
    return operators.join('\n');
}
