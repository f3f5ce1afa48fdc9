import { readSegments } from '../../drawing/readSegments';

const OPERATORS = { M: 'm', L: 'l', C: 'c', Z: 'h' };

// Rounding also prevents exponent notation, which PDF does not have.
const roundCoordinate = (value) => Math.round(value * 100) / 100;

/** Converts SVG `pathData` to PDF path construction operators. */
export function formatPdfPath(pathData) {
    return readSegments(pathData)
        .map(({ command, values }) => `${values.map(roundCoordinate).join(' ')} ${OPERATORS[command]}`)
        .join('\n');
}
