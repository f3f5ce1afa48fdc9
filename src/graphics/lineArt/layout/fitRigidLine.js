import { getDirection, getDistance, getLength, simplifyCurve } from '../../drawing/curves';
import { fillGaps, isLoop } from '../lines/line';
import { fitLine } from './fitLine';

const TOLERANCE = 2.2;
/** A shorter stretch between two sides is their rounded corner. */
const MIN_SIDE_LENGTH = 17;
/** Two sides that turn by less than this sine, about 30 degrees, are parts of one curve. */
const MIN_CORNER_SINE = 0.5;

/** Returns the point at which two successive sides meet, or null if they do not form a corner. */
function findCorner(first, second) {
    const sine = first.direction.x * second.direction.y - first.direction.y * second.direction.x;
    const { x, y, salience } = first.end;
    const distance = ((second.start.x - x) * second.direction.y - (second.start.y - y) * second.direction.x) / sine;
    const corner = { x: x + distance * first.direction.x, y: y + distance * first.direction.y, salience };
    const isNear = Math.max(Math.abs(distance), getDistance(corner, second.start)) < MIN_SIDE_LENGTH;
    return Math.abs(sine) > MIN_CORNER_SINE && isNear ? corner : null;
}

/** Redraws a line of a hard object with a ruler if it consists of straight sides, and like any other line if not. */
export function fitRigidLine(line, looseness) {
    const vertices = simplifyCurve(line, TOLERANCE);
    const sides = vertices
        .slice(1)
        .map((end, index) => ({ start: vertices[index], end, direction: getDirection(vertices[index], end) }))
        .filter(({ start, end }) => getDistance(start, end) > MIN_SIDE_LENGTH);
    const sideLength = sides.reduce((sum, { start, end }) => sum + getDistance(start, end), 0);
    const corners = sides
        .slice(isLoop(line) ? 0 : 1)
        .map((_, index) => findCorner(sides[index], sides[(index + 1) % sides.length]));
    if (sideLength <= 0.75 * getLength(line) || corners.includes(null)) {
        return fitLine(line, looseness);
    }
    return fillGaps(
        isLoop(line) ? [...corners, corners[0]] : [sides[0].start, ...corners, sides[sides.length - 1].end],
    );
}
