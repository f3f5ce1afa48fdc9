import { getDistance } from '../../drawing/curves';

// Ball-and-stick manuscript. A glyph lists its pencil strokes in the order and direction in which children learn them.
// The top line is at y = 0, and a glyph's left edge at x = 0.
export const MIDLINE = 50;
export const BASELINE = 100;
export const DESCENDER_LINE = 148;

const ARC_STEP_DEGREES = 6;

/** `coordinates` alternate x and y. */
function createLine(...coordinates) {
    return coordinates.flatMap((x, index) => (index % 2 === 0 ? [{ x, y: coordinates[index + 1] }] : []));
}

/** Angles are in degrees, counterclockwise from three o'clock. `radius` is a number or `[radiusX, radiusY]`. */
function createArc(centerX, centerY, radius, startAngle, endAngle) {
    const [radiusX, radiusY = radiusX] = [radius].flat();
    const stepCount = Math.ceil(Math.abs(endAngle - startAngle) / ARC_STEP_DEGREES);
    return Array.from({ length: stepCount + 1 }, (_, step) => {
        const angle = ((startAngle + ((endAngle - startAngle) * step) / stepCount) * Math.PI) / 180;
        return { x: centerX + radiusX * Math.cos(angle), y: centerY - radiusY * Math.sin(angle) };
    });
}

/** One stroke through all `parts`, without the points that they share. */
function joinParts(...parts) {
    const isSamePoint = (first, second) => getDistance(second, first) < 0.5;
    return parts.flat().filter((point, index, points) => index === 0 || !isSamePoint(point, points[index - 1]));
}

const STEM = createLine(0, 0, 0, 100);
const SHORT_STEM = createLine(0, 50, 0, 100);
const BALL = createArc(25, 75, 25, 55, 415);
const CLOCKWISE_BALL = createArc(25, 75, 25, 160, -200);
const CAPITAL_BALL = createArc(50, 50, 50, 60, 420);
const CAPITAL_BOWL = joinParts(createLine(0, 0), createArc(30, 25, 25, 90, -90), createLine(0, 50));

const createHump = (left, radius) =>
    joinParts(createArc(left + radius, 50 + radius, radius, 180, 0), createLine(left + 2 * radius, 100));
const createDot = (x) => createLine(x, 24, x, 25);

export const GLYPHS = {
    A: [createLine(40, 0, 0, 100), createLine(40, 0, 80, 100), createLine(14, 65, 66, 65)],
    B: [STEM, joinParts(CAPITAL_BOWL, createArc(33, 75, 25, 90, -90), createLine(0, 100))],
    C: [createArc(50, 50, 50, 42, 318)],
    D: [STEM, joinParts(createLine(0, 0), createArc(22, 50, 50, 90, -90), createLine(0, 100))],
    E: [STEM, createLine(0, 0, 56, 0), createLine(0, 50, 46, 50), createLine(0, 100, 56, 100)],
    F: [STEM, createLine(0, 0, 56, 0), createLine(0, 50, 46, 50)],
    G: [joinParts(createArc(50, 50, 50, 42, 360), createLine(58, 50))],
    H: [STEM, createLine(66, 0, 66, 100), createLine(0, 50, 66, 50)],
    I: [createLine(25, 0, 25, 100), createLine(0, 0, 50, 0), createLine(0, 100, 50, 100)],
    J: [joinParts(createLine(48, 0), createArc(24, 76, 24, 0, -180)), createLine(23, 0, 73, 0)],
    K: [STEM, createLine(60, 0, 0, 50, 62, 100)],
    L: [createLine(0, 0, 0, 100, 56, 100)],
    M: [STEM, createLine(0, 0, 48, 100, 96, 0, 96, 100)],
    N: [STEM, createLine(0, 0, 68, 100, 68, 0)],
    O: [CAPITAL_BALL],
    P: [STEM, CAPITAL_BOWL],
    Q: [CAPITAL_BALL, createLine(60, 62, 100, 102)],
    R: [STEM, CAPITAL_BOWL, createLine(22, 50, 58, 100)],
    S: [joinParts(createArc(31, 25, [29, 25], 25, 270), createArc(31, 75, [31, 25], 90, -160))],
    T: [createLine(36, 0, 36, 100), createLine(0, 0, 72, 0)],
    U: [joinParts(createLine(0, 0), createArc(34, 66, 34, 180, 360), createLine(68, 0))],
    V: [createLine(0, 0, 38, 100, 76, 0)],
    W: [createLine(0, 0, 29, 100, 58, 0, 87, 100, 116, 0)],
    X: [createLine(0, 0, 70, 100), createLine(70, 0, 0, 100)],
    Y: [createLine(0, 0, 36, 50), createLine(72, 0, 36, 50, 36, 100)],
    Z: [createLine(0, 0, 68, 0, 0, 100, 68, 100)],

    a: [BALL, createLine(50, 50, 50, 100)],
    b: [STEM, CLOCKWISE_BALL],
    c: [createArc(25, 75, 25, 40, 320)],
    d: [BALL, createLine(50, 0, 50, 100)],
    e: [joinParts(createLine(0, 75), createArc(25, 75, 25, 0, 315))],
    f: [joinParts(createArc(35, 19, 19, 35, 180), createLine(16, 100)), createLine(0, 50, 38, 50)],
    g: [BALL, joinParts(createLine(50, 50), createArc(26, 124, 24, 0, -155))],
    h: [STEM, createHump(0, 23)],
    i: [SHORT_STEM, createDot(0)],
    j: [joinParts(createLine(34, 50), createArc(16, 130, 18, 0, -155)), createDot(34)],
    k: [STEM, createLine(38, 50, 0, 75, 42, 100)],
    l: [STEM],
    m: [SHORT_STEM, createHump(0, 19), createHump(38, 19)],
    n: [SHORT_STEM, createHump(0, 23)],
    o: [createArc(25, 75, 25, 60, 420)],
    p: [createLine(0, 50, 0, 148), CLOCKWISE_BALL],
    q: [BALL, joinParts(createLine(50, 50), createArc(65, 133, 15, 180, 345))],
    r: [SHORT_STEM, createArc(22, 72, 22, 180, 40)],
    s: [joinParts(createArc(19, 62.5, [18, 12.5], 25, 270), createArc(19, 87.5, [19, 12.5], 90, -160))],
    t: [createLine(19, 0, 19, 100), createLine(0, 50, 38, 50)],
    u: [joinParts(createLine(0, 50), createArc(23, 77, 23, 180, 360)), createLine(46, 50, 46, 100)],
    v: [createLine(0, 50, 24, 100, 48, 50)],
    w: [createLine(0, 50, 19, 100, 38, 50, 57, 100, 76, 50)],
    x: [createLine(0, 50, 44, 100), createLine(44, 50, 0, 100)],
    y: [createLine(0, 50, 25, 100), createLine(50, 50, 1, 148)],
    z: [createLine(0, 50, 44, 50, 0, 100, 44, 100)],

    // The numbers of a letter's strokes.
    1: [createLine(0, 22, 24, 0, 24, 100)],
    2: [joinParts(createArc(29, 28, 28, 165, -38), createLine(0, 100, 60, 100))],
    3: [joinParts(createArc(28, 25, [27, 25], 155, -90), createArc(28, 75, [30, 25], 90, -160))],
    4: [createLine(52, 100, 52, 0, 0, 70, 70, 70)],
};
