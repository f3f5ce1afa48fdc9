// Tabbies share one pattern: a fan of stripes on the forehead and two on each cheek.
import { getLength, interpolateSpline, resampleCurve } from '../../drawing/curves';
import { createShape, getCentroid, movePoint } from '../../drawing/shapes';
import { createCoverTest, createPart, setMargin } from '../anatomy/parts';
import { SIDES } from '../featureKit/faceSpace';
import { getSidePoints } from '../lines/line';
import { EYE_DISTANCE, placeShape } from './headSpace';

/** The spines of the stripes, from the point between the eyes. All but the first are mirrored. */
// prettier-ignore
const STRIPES = [
    [[0, -18], [0.6, -28], [-0.5, -40], [0.3, -54]],
    [[8, -7], [6.2, -18], [8.4, -32], [8.6, -50]],
    [[14.5, -13], [14.6, -21], [17.5, -30], [18, -40]],
].map(createShape);
/** The outline of a stripe on the cheek, from the eye's outer corner. The edge of the face cuts it. */
// prettier-ignore
const CHEEK_STRIPE = createShape([[45, -6], [16, -3.2], [4, 0], [16, 1.8], [45, 2]]);
/** The half widths of a stripe, from end to end. */
const RADII = [0, 0.9, 1.3, 2, 2.1, 1.9, 1.2, 0];
const POINT_SPACING = 2;
const MIN_POINT_COUNT = 10;

function outlineStripe(spine) {
    const points = resampleCurve(spine, getLength(spine) / (RADII.length - 1));
    const [left, right] = [0, 1].map((side) =>
        interpolateSpline(
            RADII.map((radius, index) => getSidePoints(points, index, radius)[side]),
            POINT_SPACING / 2,
        ),
    );
    return [...left, ...right.reverse().slice(1, -1)];
}

/** Returns the contours of the stripes on a cat's forehead, as far as `isOnFace(point)`, or none if it is plain. */
export function findStripes({ eyes, turn, isTabby }, isOnFace) {
    const bridge = getCentroid(eyes);
    if (eyes.length < 2 || !isTabby) {
        return [];
    }
    const scaleX = (eyes[1].x - eyes[0].x) / EYE_DISTANCE;
    // The forehead and the cheeks curve away from the viewer, so a turn moves them against the nose.
    const placeSpine = (spine, side) =>
        spine.map(({ x, y }) => movePoint(bridge, side * scaleX * x - (turn * (x * x + y * y)) / 110, y));
    const cutSpine = (points) => points.slice(0, [...points.map(isOnFace), false].indexOf(false));
    return STRIPES.flatMap((spine, index) =>
        (index === 0 ? [1] : SIDES).map((side) => cutSpine(interpolateSpline(placeSpine(spine, side), POINT_SPACING))),
    )
        .filter((spine) => spine.length >= MIN_POINT_COUNT)
        .map(outlineStripe);
}

/** Returns the parts for the stripes that run from the edge of a tabby's face onto its cheeks. */
export function outlineCheekStripes({ eyes, skull }) {
    const isOnFace = createCoverTest([skull.contour]);
    return eyes.flatMap((eye) =>
        [0, 0.25].map((tilt) => {
            const origin = movePoint(eye, (1 - tilt) * eye.radiusX, 4 * tilt * eye.radiusY);
            const frame = {
                ...origin,
                radiusX: Math.sign(eye.radiusX),
                radiusY: 1,
                tilt: Math.sign(eye.radiusX) * tilt,
            };
            const line = resampleCurve(placeShape(CHEEK_STRIPE, frame), POINT_SPACING / 2);
            const facePoints = line.filter(isOnFace);
            const drawnPoints = facePoints.length > 2.2 * MIN_POINT_COUNT ? facePoints : [];
            return createPart(setMargin(drawnPoints, 0), {
                contour: [],
                ends: ['cut', 'cut'],
                isSoft: false,
                isFine: true,
            });
        }),
    );
}
