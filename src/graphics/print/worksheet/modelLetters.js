import { getDirection, getDistance, getLength, resampleCurve } from '../../drawing/curves';
import { BASELINE } from './letterforms';
import { createDot, createMark, MARK_COLORS, transformMarks } from './marks';
import { splitAtCorners } from './tracingRow';
import { writeText } from './writeText';

// All lengths are in glyph units.
const OUTER_WIDTH = 14.6;
const INNER_WIDTH = 12.4;
const BADGE_DIAMETER = 10;
const NUMBER_HEIGHT = 5.4;
const ARROW_LENGTH = 12;
const ARROWHEAD_SIZE = 2.5;
const ARROW_WIDTH = 1.1;

/** One center per stroke: its start, or the first point along it that earlier badges leave free. */
function listBadgeCenters(letter) {
    const centers = [];
    const isFree = (point) => centers.every((center) => getDistance(center, point) > BADGE_DIAMETER + 1);
    letter.forEach((points) => centers.push(resampleCurve(points, 1).find(isFree)));
    return centers;
}

function drawBadge(center, index) {
    const { letters, width } = writeText(String(index + 1));
    const scale = NUMBER_HEIGHT / BASELINE;
    const digit = letters.flat().map((points) => createMark(points, 18, MARK_COLORS.paper));
    const placement = { scale, x: center.x - (scale * width) / 2, y: center.y - NUMBER_HEIGHT / 2 };
    return [createDot(center, BADGE_DIAMETER), ...transformMarks(digit, placement)];
}

/** An arrow along `section`, where it is farthest from the `obstacles` points. */
function drawArrow(section, obstacles) {
    const points = resampleCurve(section, 1);
    const clearances = points
        .slice(ARROW_LENGTH / 2, -ARROW_LENGTH / 2)
        .map((point) => Math.min(...obstacles.map((obstacle) => getDistance(point, obstacle))));
    const startIndex = clearances.indexOf(Math.max(...clearances));
    const shaft = points.slice(startIndex, startIndex + ARROW_LENGTH + 1);
    const tip = shaft[ARROW_LENGTH];
    const { x, y } = getDirection(tip, shaft[ARROW_LENGTH - 3]);
    const getBarb = (side) => ({
        x: tip.x + ARROWHEAD_SIZE * (1.2 * x + side * y),
        y: tip.y + ARROWHEAD_SIZE * (1.2 * y - side * x),
    });
    return [shaft, [getBarb(1), tip, getBarb(-1)]].map((line) => createMark(line, ARROW_WIDTH, MARK_COLORS.tracing));
}

function drawStrokeOrder(letter) {
    const badgeCenters = listBadgeCenters(letter);
    const sections = letter.flatMap(splitAtCorners).filter((points) => getLength(points) > 2 * ARROW_LENGTH);
    const arrows = sections.flatMap((section) => {
        const otherPoints = sections.filter((other) => other !== section).flatMap((other) => resampleCurve(other, 6));
        return drawArrow(section, [section[0], section[section.length - 1], ...badgeCenters, ...otherPoints]);
    });
    return [...arrows, ...badgeCenters.flatMap(drawBadge)];
}

/** Hollow `letters` that show the order and direction of their strokes. */
export function drawModelLetters(letters) {
    const strokes = letters.flat();
    return [
        ...strokes.map((points) => createMark(points, OUTER_WIDTH)),
        ...strokes.map((points) => createMark(points, INNER_WIDTH, MARK_COLORS.paper)),
        ...letters.flatMap(drawStrokeOrder),
    ];
}
