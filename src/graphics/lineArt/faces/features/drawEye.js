import { clamp } from '../../../../utilities/clamp';
import { interpolateValues } from '../../../../utilities/math/series';
import { bendCurve, createEllipse, createShape, getCurveY, movePoint, positionShape } from '../../../drawing/shapes';
import { MIN_DETAIL, TAPERS, WEIGHTS } from '../lineStyle';

/** The upper lid is this thick on any face, as far as the range of weights allows. */
const LID = { thickness: 2.4, weightRange: [0.8, 2.4] };
/** A lid's line moves away from the opening by this share of its width, so that a thick pen does not close the eye. */
const LID_OUTSET = 0.42;
/** From the outer corner to the end of the upper lid's line. */
const LID_TIP = { x: 0.9, y: 0.9 };
const CREASE_HEIGHT = { base: 1.3, penWidths: 1.1 };

// prettier-ignore
const LASH = createShape([[0, 0], [0.8, 1.2], [1.35, 3]]);
/** How far each lash leans outward, from the middle of the lid to its corner. */
const LASH_LEANS = [1.3, 1.8, 2.3];

/** The center of the iris as a share of the opening. The upper lid covers its top: white above it would be a stare. */
const IRIS_HEIGHT_SHARE = 0.43;
/** How far the iris reaches under the lids, which leaves no gap beside their lines. */
const LID_OVERLAP = 0.25;
/** A share of the opening. The highlight of a narrow eye is sized by it. */
const MAX_VISIBLE_RADIUS_SHARE = 0.65;
/** Shares of the iris's radius. */
const PUPIL = { radius: 0.68, y: -0.13 };
const HIGHLIGHTS = [
    { radius: 0.3, x: 0.27, y: -0.25 },
    { radius: 0.14, x: -0.36, y: 0.42 },
];

function drawIris({ upperLid, lowerLid, iris: { x, radius, aspect } }, pen, isSimplified) {
    const [top, bottom] = [getCurveY(upperLid, x), getCurveY(lowerLid, x)];
    const y = interpolateValues(top, bottom, IRIS_HEIGHT_SHARE);
    const pointCount = pen.detail > MIN_DETAIL.small ? 28 : 14;
    const createDisk = (diskRadius, dy) =>
        createEllipse({ x, y: y + dy }, aspect * diskRadius, diskRadius, pointCount).map((point) => ({
            x: point.x,
            y: clamp(point.y, getCurveY(upperLid, point.x) - LID_OVERLAP, getCurveY(lowerLid, point.x) + LID_OVERLAP),
        }));
    const visibleRadius = Math.min(radius, MAX_VISIBLE_RADIUS_SHARE * (bottom - top));
    const [highlight, glint] = HIGHLIGHTS.map((spot) =>
        positionShape(
            createEllipse(spot, spot.radius, spot.radius, pointCount / 2 + 2),
            { x, y },
            aspect * visibleRadius,
            visibleRadius,
        ),
    );
    if (pen.detail < MIN_DETAIL.closeUp) {
        return [[createDisk(radius, 0), highlight]];
    }
    // In a large eye, a white ring around the pupil would be a stare.
    if (isSimplified) {
        return [[createDisk(radius, 0), highlight, glint]];
    }
    return [
        [createDisk(radius, 0), createDisk(radius - WEIGHTS.light * pen.width, 0)],
        [createDisk(PUPIL.radius * radius, PUPIL.y * radius), highlight],
    ];
}

/** Draws lashes from the last points before the end of `lid`. `verticalSign` is -1 for lashes that point up. */
function drawLashes(lid, direction, verticalSign, pen) {
    return lid.slice(-1 - LASH_LEANS.length, -1).map((root, index) => {
        const lash = positionShape(LASH, root, direction * LASH_LEANS[index], verticalSign);
        return pen.drawLine(lash, WEIGHTS.regular, TAPERS.hair);
    });
}

function drawLowerLid(lowerLid, pen) {
    const line = bendCurve(lowerLid, LID_OUTSET * WEIGHTS.fine * pen.width);
    return pen.drawLine(
        pen.detail > MIN_DETAIL.small ? line : line.slice(2),
        pen.detail > MIN_DETAIL.large ? WEIGHTS.light : WEIGHTS.fine,
        TAPERS.lowerLid,
    );
}

/** With `hasLashes` the crease ends earlier, before the lashes. */
function drawCrease(upperLine, hasLashes, pen) {
    const height = CREASE_HEIGHT.base + CREASE_HEIGHT.penWidths * pen.width;
    const crease = upperLine.slice(1, hasLashes ? -3 : -2).map((point) => movePoint(point, 0, -height));
    return pen.drawLine(crease, WEIGHTS.fine);
}

/** An eye that `isSimplified` has no crease and a solid iris. */
export function drawEye(eye, pen, { hasLashes, isSimplified }) {
    const { upperLid, lowerLid, direction } = eye;
    const lidWeight = clamp(LID.thickness / pen.width, ...LID.weightRange);
    const canHaveLashes = pen.detail > MIN_DETAIL.small;
    if (!eye.isOpen) {
        const lashes =
            canHaveLashes && (hasLashes || isSimplified) && !eye.isLaughing
                ? drawLashes(upperLid.slice(0, -1), direction, 1, pen)
                : [];
        return [pen.drawLine(upperLid, WEIGHTS.bold * lidWeight, TAPERS.upperLid), ...lashes];
    }

    const upperLine = bendCurve(upperLid, -LID_OUTSET * lidWeight * pen.width);
    const tip = movePoint(upperLid[upperLid.length - 1], direction * LID_TIP.x, LID_TIP.y);
    return [
        pen.drawLine([...upperLine, tip], lidWeight, TAPERS.upperLid),
        ...drawIris(eye, pen, isSimplified),
        drawLowerLid(lowerLid, pen),
        ...(hasLashes && canHaveLashes ? drawLashes(upperLine, direction, -1, pen) : []),
        ...(pen.detail > MIN_DETAIL.large && !isSimplified ? [drawCrease(upperLine, hasLashes, pen)] : []),
    ];
}
