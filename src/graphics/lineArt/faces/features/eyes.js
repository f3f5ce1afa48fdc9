import { clamp } from '../../../../utilities/clamp';
import { getMean, interpolateValues } from '../../../../utilities/math/series';
import { getDistance, interpolatePoints } from '../../../drawing/curves';
import { bendCurve, createArch, createEllipse, getCurveY, getSag, movePoint } from '../../../drawing/shapes';
import { selectPoints } from '../landmarks';

// Life-size eyes look small and stern as lines, so they are drawn larger, and narrow ones are opened most.
const ENLARGEMENT = 1.1;
const IRIS_ENLARGEMENT = 1.3;
const MAX_IRIS_RADIUS = 5.8;
const getDrawnOpening = (opening) => Math.min(9.3, 0.85 * opening + 2.9);
/**
 * The opening plus twice the arch of the upper lid, from which eyes are drawn open, by the mouth's expression. Narrow
 * eyes are asleep above a resting mouth, squint above an open one, and are shut tight in a laugh.
 */
const MIN_OPENNESS = { resting: 5.5, open: 4, laughing: 7.5 };

/** The pen's detail from which each part is drawn. */
const MIN_DETAIL = { lashes: -1, wholeLowerLid: -0.8, crease: -0.1, colorableIris: 0.15 };

function readEye(side, landmarks) {
    const [upperLid, lowerLid, iris] = [side.upperLid, side.lowerLid, side.iris].map((indexes) =>
        selectPoints(landmarks, indexes),
    );
    const [innerCorner, outerCorner] = [upperLid[0], upperLid[upperLid.length - 1]];
    const width = getDistance(innerCorner, outerCorner);
    return {
        direction: side.direction,
        innerCorner,
        outerCorner,
        width,
        arch: -getSag(upperLid),
        opening: getSag(lowerLid) - getSag(upperLid),
        gaze: (iris[0].x - (innerCorner.x + outerCorner.x) / 2) / width,
        irisRadius: getDistance(iris[2], iris[4]) / 2,
    };
}

/** Both eyes share their opening, iris size and most of their gaze, so that neither winks nor squints. */
export function measureEyes({ landmarks, visibleSides, youth }, { expression }) {
    const eyes = visibleSides.map((side) => readEye(side, landmarks));
    const opening = Math.max(...eyes.map((eye) => eye.opening));
    const arch = Math.max(...eyes.map((eye) => eye.arch));
    const gaze = getMean(eyes.map((eye) => eye.gaze));
    const irisRadius = IRIS_ENLARGEMENT * getMean(eyes.map((eye) => eye.irisRadius));
    const isOpen = opening + 2 * arch > MIN_OPENNESS[expression];
    const isLaughing = expression === 'laughing';

    return eyes.map(({ direction, innerCorner, outerCorner, width, gaze: ownGaze }) => {
        // A child's eyes are rounder.
        const [start, end] = [0.04 * youth, ENLARGEMENT - 0.04 * youth].map((share) =>
            interpolatePoints(innerCorner, outerCorner, share),
        );
        const exponent = interpolateValues(0.8, 0.62, youth);
        if (!isOpen) {
            const sag = (isLaughing ? -0.2 : 0.18) * width;
            return { direction, isOpen: false, isLaughing, upperLid: createArch(start, end, { sag }) };
        }
        const height = getDrawnOpening(opening) + 0.7 * youth;
        const upperShare = clamp(arch / opening, 0.58, 0.74);
        const radius = clamp(irisRadius, 0.57 * height, MAX_IRIS_RADIUS);
        const aspect = clamp(width / (2.8 * radius), 0.6, 1);
        return {
            direction,
            isOpen: true,
            upperLid: createArch(start, end, { sag: -upperShare * height, skew: -0.08, exponent }),
            lowerLid: createArch(start, end, { sag: (1 - upperShare) * height, skew: 0.2, exponent }),
            iris: {
                x: (start.x + end.x) / 2 - 0.04 * direction * width + interpolateValues(gaze, ownGaze, 0.3) * width,
                radius,
                aspect,
            },
        };
    });
}

function drawIris({ upperLid, lowerLid, iris: { x, radius, aspect } }, pen) {
    const [top, bottom] = [getCurveY(upperLid, x), getCurveY(lowerLid, x)];
    // The upper lid covers the top of the iris. White above it would be a stare.
    const y = interpolateValues(top, bottom, 0.43);
    const pointCount = pen.detail > MIN_DETAIL.wholeLowerLid ? 28 : 14;
    const createDisk = (diskRadius, dy) =>
        createEllipse({ x, y: y + dy }, aspect * diskRadius, diskRadius, pointCount).map((point) => ({
            x: point.x,
            y: clamp(point.y, getCurveY(upperLid, point.x) - 0.3, getCurveY(lowerLid, point.x) + 0.2),
        }));
    const size = Math.min(radius, 0.65 * (bottom - top));
    const highlight = createEllipse(
        { x: x + 0.27 * aspect * size, y: y - 0.25 * size },
        0.27 * aspect * size,
        0.27 * size,
        pointCount / 2 + 2,
    );
    if (pen.detail < MIN_DETAIL.colorableIris) {
        return [[createDisk(radius, 0), highlight]];
    }
    return [
        [createDisk(radius, 0), createDisk(radius - 0.7 * pen.width, 0.15 * pen.width)],
        [createDisk(0.64 * radius, -0.13 * radius), highlight],
    ];
}

/** Three lashes from the outer half of `lid`. `rise` is negative for lashes that point up. */
const drawLashes = (lid, direction, rise, pen) =>
    lid.slice(-4, -1).map((root, index) => {
        const spread = (1.3 + 0.5 * index) * direction;
        return pen.drawLine(
            [root, movePoint(root, 0.6 * spread, 0.4 * rise), movePoint(root, spread, rise)],
            0.7,
            [1.2, 0.25],
        );
    });

export function drawEye(eye, pen, { hasMakeup, hasBeard }) {
    const { upperLid, lowerLid, direction } = eye;
    const lidWeight = clamp(2.4 / pen.width, 0.8, 2.4);
    const hasRoomForLashes = pen.detail > MIN_DETAIL.lashes && !hasBeard;
    if (!eye.isOpen) {
        const lashes =
            hasRoomForLashes && !eye.isLaughing ? drawLashes(upperLid.slice(0, -1), direction, 2.6, pen) : [];
        return [pen.drawLine(upperLid, 0.8 * lidWeight, [0.3, 0.9, 1, 1, 0.4]), ...lashes];
    }

    // The lids' ink lies outside the opening, so that a thick pen does not close the eye.
    const upperLine = bendCurve(upperLid, -0.42 * lidWeight * pen.width);
    const lowerLine = bendCurve(lowerLid, 0.2 * pen.width);
    const tip = movePoint(upperLid[upperLid.length - 1], 1.2 * direction, 0.7);
    const fills = [
        pen.drawLine([...upperLine, tip], lidWeight, [0.28, 0.75, 1, 1, 1, 0.9, 0.25]),
        ...drawIris(eye, pen),
    ];
    fills.push(
        pen.detail > MIN_DETAIL.wholeLowerLid
            ? pen.drawLine(lowerLine, 0.5, [0.8, 0.8, 1, 1.1])
            : pen.drawLine(lowerLine.slice(2), 0.5, [0.3, 0.9, 1, 1]),
    );
    if (hasMakeup && hasRoomForLashes) {
        fills.push(...drawLashes(upperLine, direction, -2.8, pen));
    }
    if (pen.detail > MIN_DETAIL.crease) {
        fills.push(
            pen.drawLine(
                upperLine.slice(1, hasMakeup ? -3 : -2).map((point) => movePoint(point, 0, -1.3 - 1.1 * pen.width)),
                0.45,
            ),
        );
    }
    return fills;
}
