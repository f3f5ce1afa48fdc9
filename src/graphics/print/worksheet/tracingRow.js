import { getDirection, getDistance, resampleCurve } from '../../drawing/curves';
import { BASELINE, MIDLINE } from './letterforms';
import { createDot, createMark, createRule, MARK_COLORS, transformMarks } from './marks';
import { writeText } from './writeText';

// All lengths are in glyph units.
const PENCIL_WIDTH = 5.5;
const DOT_DIAMETER = 5.2;
const DOT_SPACING = 9.5;
const START_DOT_DIAMETER = 11.5;
const DASH_PERIOD = 22;
const ROW_PADDING = 26;
const LETTER_GAP = 30;
const MIN_REPEAT_GAP = 80;
const MAX_CORNER_COSINE = 0.8;

/** Splits a pencil stroke at its corners. */
export function splitAtCorners(points) {
    const sections = [[points[0]]];
    points.slice(1).forEach((point, previousIndex) => {
        sections[sections.length - 1].push(point);
        const nextPoint = points[previousIndex + 2];
        const before = getDirection(points[previousIndex], point);
        const after = nextPoint ? getDirection(point, nextPoint) : before;
        if (before.x * after.x + before.y * after.y < MAX_CORNER_COSINE) {
            sections.push([point]);
        }
    });
    return sections;
}

/** The top line, the dashed midline and the baseline, `width` long. */
export function drawGuides(width, lineWidth) {
    const dashCount = Math.round(width / DASH_PERIOD);
    const period = width / (dashCount - 0.5);
    const dashes = Array.from({ length: dashCount }, (_, index) =>
        createRule({ left: index * period, right: (index + 0.5) * period, y: MIDLINE }, lineWidth, MARK_COLORS.guide),
    );
    return [
        ...dashes,
        createRule({ left: 0, right: width, y: 0 }, lineWidth, MARK_COLORS.guide),
        createRule({ left: 0, right: width, y: BASELINE }, 1.5 * lineWidth, MARK_COLORS.guide),
    ];
}

export function drawSolidLetters(letters, width = PENCIL_WIDTH) {
    return letters.flat().map((points) => createMark(points, width));
}

function drawStartDots(letters) {
    return letters.map(([[startPoint]]) => createDot(startPoint, START_DOT_DIAMETER));
}

// Straight sections come first, so where a ball meets its stick the dots stay on the stick.
function listDotCenters(letter) {
    const sections = letter.flatMap(splitAtCorners).sort((first, second) => first.length - second.length);
    const centers = [];
    for (const point of sections.flatMap((points) => resampleCurve(points, DOT_SPACING))) {
        if (centers.every((center) => getDistance(center, point) > 0.65 * DOT_SPACING)) {
            centers.push(point);
        }
    }
    return centers;
}

function drawDottedLetters(letters) {
    const dots = letters.flatMap(listDotCenters).map((center) => createDot(center, DOT_DIAMETER, MARK_COLORS.tracing));
    return [...dots, ...drawStartDots(letters)];
}

const DRAW_STYLES = { solid: drawSolidLetters, dotted: drawDottedLetters, startDots: drawStartDots };

/**
 * Repeats `text` along handwriting guides of `width`. `styles` names a key of DRAW_STYLES for each repeat, and its last
 * one continues to the end of the row.
 */
export function drawTracingRow({ text, styles }, width) {
    const { letters, width: textWidth } = writeText(text, LETTER_GAP);
    const innerWidth = width - 2 * ROW_PADDING;
    const repeatCount = Math.floor((innerWidth + MIN_REPEAT_GAP) / (textWidth + MIN_REPEAT_GAP));
    const advance = (innerWidth + MIN_REPEAT_GAP) / repeatCount;
    const styledMarks = styles.map((style) => DRAW_STYLES[style](letters));
    const repeats = Array.from({ length: repeatCount }, (_, index) => {
        const marks = styledMarks[Math.min(index, styles.length - 1)];
        return transformMarks(marks, { scale: 1, x: ROW_PADDING + index * advance, y: 0 });
    });
    return [...drawGuides(width, 1.4), ...repeats.flat()];
}
