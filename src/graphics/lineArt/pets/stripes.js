// Tabbies share one pattern: a fan of stripes on the forehead, one behind each eye and one on each cheek.
import { createRange, getMedian } from '../../../utilities/math/series';
import { getLength, interpolateSpline, resampleCurve } from '../../drawing/curves';
import { createShape, getCentroid, movePoint } from '../../drawing/shapes';
import { getSidePoints } from '../lines/line';
import { EYE_DISTANCE, SIDES } from './headSpace';
import { sampleMean } from './readHead';

/** The spines of the stripes, from the point between the eyes. All but the first are mirrored. */
// prettier-ignore
const STRIPES = [
    [[0, -18], [0.6, -28], [-0.5, -40], [0.3, -54]],
    [[8, -7], [6.2, -18], [8.4, -32], [8.6, -50]],
    [[14.5, -13], [14.6, -21], [17.5, -30], [18, -40]],
    [[33, -3], [39, -3], [46, 1], [54, 9]],
    [[18, 13], [27, 15], [36, 16], [45, 20]],
].map(createShape);
/** The half widths of a stripe, from end to end. */
const RADII = [0, 0.9, 1.3, 2, 2.1, 1.9, 1.2, 0];
const POINT_SPACING = 2;
const MIN_POINT_COUNT = 10;
/** Across a tabby's forehead, the pigment differs this much from that at this distance to both sides. */
const RIPPLE = { contrast: 0.043, distance: 3 };

function hasStripedForehead({ getLightness, getYellowness }, bridge) {
    const getPigment = (x, y) => getYellowness(x, y) - getLightness(x, y) ** 2;
    const ripples = [-17, -27].flatMap((y) => {
        const profile = createRange(-18, 18).map((x) =>
            sampleMean(
                createRange(-4, 4, 2).map((offset) => movePoint(bridge, x, y + offset)),
                getPigment,
            ),
        );
        const { distance } = RIPPLE;
        return profile
            .slice(distance, -distance)
            .map((value, index) => Math.abs(value - (profile[index] + profile[index + 2 * distance]) / 2));
    });
    return getMedian(ripples) > RIPPLE.contrast;
}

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

/** Returns the contours of the stripes on a cat's face, as far as `isOnFace(point)`, or none if its coat is plain. */
export function findStripes(patch, { eyes, turn }, isOnFace) {
    const bridge = getCentroid(eyes);
    if (eyes.length < 2 || !hasStripedForehead(patch, bridge)) {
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
