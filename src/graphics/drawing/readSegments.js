import svgpath from 'svgpath';

const COMMAND_PATTERN = /[mlhvcqz][^mlhvcqz]*/gi;
const NUMBER_PATTERN = /-?(?:\d+\.?\d*|\.\d+)(?:[eE][-+]?\d+)?/g;
const VALUE_COUNTS = { M: 2, L: 2, H: 1, V: 1, C: 6, Q: 4 };

function elevateQuadratic([startX, startY], [x, y, endX, endY]) {
    return [(startX + 2 * x) / 3, (startY + 2 * y) / 3, (endX + 2 * x) / 3, (endY + 2 * y) / 3, endX, endY];
}

/** `values` are absolute, and `point` is the `[x, y]` at which the segment starts. */
function createSegment(command, values, point) {
    switch (command) {
        case 'H':
            return { command: 'L', values: [values[0], point[1]] };
        case 'V':
            return { command: 'L', values: [point[0], values[0]] };
        case 'Q':
            return { command: 'C', values: elevateQuadratic(point, values) };
        default:
            return { command, values };
    }
}

/**
 * Reads any SVG path data as absolute `{ command, values }` segments, where `command` is M, L, C or Z.
 * svgpath only rewrites arcs and shorthand curves, because without a JIT its parser is several times slower.
 */
export function readSegments(pathData) {
    const plainData = /[ast]/i.test(pathData) ? svgpath(pathData).unshort().unarc().toString() : pathData;
    const segments = [];
    let point = [0, 0];
    let subpathStart = point;

    for (const text of plainData.match(COMMAND_PATTERN) ?? []) {
        const command = text[0].toUpperCase();
        if (command === 'Z') {
            segments.push({ command, values: [] });
            point = subpathStart;
            continue;
        }
        const numbers = (text.match(NUMBER_PATTERN) ?? []).map(Number);
        const valueCount = VALUE_COUNTS[command];
        const isRelative = command !== text[0];
        for (let offset = 0; offset + valueCount <= numbers.length; offset += valueCount) {
            const values = numbers.slice(offset, offset + valueCount);
            for (let index = 0; isRelative && index < valueCount; index += 1) {
                values[index] += point[command === 'V' ? 1 : index % 2];
            }
            // The pairs after a move's first are lines.
            const segment = createSegment(command === 'M' && offset > 0 ? 'L' : command, values, point);
            segments.push(segment);
            point = segment.values.slice(-2);
            subpathStart = segment.command === 'M' ? point : subpathStart;
        }
    }
    return segments;
}
