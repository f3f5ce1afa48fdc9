// Ball-and-stick manuscript. A glyph lists its pencil strokes in the order and direction in which children learn them.
// The top line is at y = 0, and a glyph's left edge at x = 0.
export const MIDLINE = 50;
export const BASELINE = 100;
export const DESCENDER_LINE = 148;

const ARC_STEP_DEGREES = 6;

/** `coordinates` alternate x and y. */
function line(...coordinates) {
    return coordinates.flatMap((x, index) => (index % 2 === 0 ? [{ x, y: coordinates[index + 1] }] : []));
}

/** Angles are in degrees, counterclockwise from three o'clock. `radius` is a number or `[radiusX, radiusY]`. */
function arc(centerX, centerY, radius, startAngle, endAngle) {
    const [radiusX, radiusY = radiusX] = [radius].flat();
    const stepCount = Math.ceil(Math.abs(endAngle - startAngle) / ARC_STEP_DEGREES);
    return Array.from({ length: stepCount + 1 }, (_, step) => {
        const angle = ((startAngle + ((endAngle - startAngle) * step) / stepCount) * Math.PI) / 180;
        return { x: centerX + radiusX * Math.cos(angle), y: centerY - radiusY * Math.sin(angle) };
    });
}

/** One stroke through all `parts`, without the points that they share. */
function join(...parts) {
    const isSamePoint = (first, second) => Math.hypot(first.x - second.x, first.y - second.y) < 0.5;
    return parts.flat().filter((point, index, points) => index === 0 || !isSamePoint(point, points[index - 1]));
}

const STEM = line(0, 0, 0, 100);
const SHORT_STEM = line(0, 50, 0, 100);
const BALL = arc(25, 75, 25, 55, 415);
const CLOCKWISE_BALL = arc(25, 75, 25, 160, -200);
const CAPITAL_BALL = arc(50, 50, 50, 60, 420);
const CAPITAL_BOWL = join(line(0, 0), arc(30, 25, 25, 90, -90), line(0, 50));

const createHump = (left, radius) =>
    join(arc(left + radius, 50 + radius, radius, 180, 0), line(left + 2 * radius, 100));
const createDot = (x) => line(x, 24, x, 25);

export const GLYPHS = {
    A: [line(40, 0, 0, 100), line(40, 0, 80, 100), line(14, 65, 66, 65)],
    B: [STEM, join(CAPITAL_BOWL, arc(33, 75, 25, 90, -90), line(0, 100))],
    C: [arc(50, 50, 50, 42, 318)],
    D: [STEM, join(line(0, 0), arc(22, 50, 50, 90, -90), line(0, 100))],
    E: [STEM, line(0, 0, 56, 0), line(0, 50, 46, 50), line(0, 100, 56, 100)],
    F: [STEM, line(0, 0, 56, 0), line(0, 50, 46, 50)],
    G: [join(arc(50, 50, 50, 42, 360), line(58, 50))],
    H: [STEM, line(66, 0, 66, 100), line(0, 50, 66, 50)],
    I: [line(25, 0, 25, 100), line(0, 0, 50, 0), line(0, 100, 50, 100)],
    J: [join(line(48, 0), arc(24, 76, 24, 0, -180)), line(23, 0, 73, 0)],
    K: [STEM, line(60, 0, 0, 50, 62, 100)],
    L: [line(0, 0, 0, 100, 56, 100)],
    M: [STEM, line(0, 0, 48, 100, 96, 0, 96, 100)],
    N: [STEM, line(0, 0, 68, 100, 68, 0)],
    O: [CAPITAL_BALL],
    P: [STEM, CAPITAL_BOWL],
    Q: [CAPITAL_BALL, line(60, 62, 100, 102)],
    R: [STEM, CAPITAL_BOWL, line(22, 50, 58, 100)],
    S: [join(arc(31, 25, [29, 25], 25, 270), arc(31, 75, [31, 25], 90, -160))],
    T: [line(36, 0, 36, 100), line(0, 0, 72, 0)],
    U: [join(line(0, 0), arc(34, 66, 34, 180, 360), line(68, 0))],
    V: [line(0, 0, 38, 100, 76, 0)],
    W: [line(0, 0, 29, 100, 58, 0, 87, 100, 116, 0)],
    X: [line(0, 0, 70, 100), line(70, 0, 0, 100)],
    Y: [line(0, 0, 36, 50), line(72, 0, 36, 50, 36, 100)],
    Z: [line(0, 0, 68, 0, 0, 100, 68, 100)],

    a: [BALL, line(50, 50, 50, 100)],
    b: [STEM, CLOCKWISE_BALL],
    c: [arc(25, 75, 25, 40, 320)],
    d: [BALL, line(50, 0, 50, 100)],
    e: [join(line(0, 75), arc(25, 75, 25, 0, 315))],
    f: [join(arc(35, 19, 19, 35, 180), line(16, 100)), line(0, 50, 38, 50)],
    g: [BALL, join(line(50, 50), arc(26, 124, 24, 0, -155))],
    h: [STEM, createHump(0, 23)],
    i: [SHORT_STEM, createDot(0)],
    j: [join(line(34, 50), arc(16, 130, 18, 0, -155)), createDot(34)],
    k: [STEM, line(38, 50, 0, 75, 42, 100)],
    l: [STEM],
    m: [SHORT_STEM, createHump(0, 19), createHump(38, 19)],
    n: [SHORT_STEM, createHump(0, 23)],
    o: [arc(25, 75, 25, 60, 420)],
    p: [line(0, 50, 0, 148), CLOCKWISE_BALL],
    q: [BALL, join(line(50, 50), arc(65, 133, 15, 180, 345))],
    r: [SHORT_STEM, arc(22, 72, 22, 180, 40)],
    s: [join(arc(19, 62.5, [18, 12.5], 25, 270), arc(19, 87.5, [19, 12.5], 90, -160))],
    t: [line(19, 0, 19, 100), line(0, 50, 38, 50)],
    u: [join(line(0, 50), arc(23, 77, 23, 180, 360)), line(46, 50, 46, 100)],
    v: [line(0, 50, 24, 100, 48, 50)],
    w: [line(0, 50, 19, 100, 38, 50, 57, 100, 76, 50)],
    x: [line(0, 50, 44, 100), line(44, 50, 0, 100)],
    y: [line(0, 50, 25, 100), line(50, 50, 1, 148)],
    z: [line(0, 50, 44, 50, 0, 100, 44, 100)],

    // The numbers of a letter's strokes.
    1: [line(0, 22, 24, 0, 24, 100)],
    2: [join(arc(29, 28, 28, 165, -38), line(0, 100, 60, 100))],
    3: [join(arc(28, 25, [27, 25], 155, -90), arc(28, 75, [30, 25], 90, -160))],
    4: [line(52, 100, 52, 0, 0, 70, 70, 70)],
};
