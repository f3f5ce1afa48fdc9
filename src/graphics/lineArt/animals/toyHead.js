// Plush hides most of the seam between a teddy bear's head and its body, so the head is drawn from its usual shape: an
// oval with two round ears.
import { createRange, findBest } from '../../../utilities/math/series';
import { intersectInk, subtractFromInk, uniteContours } from '../../drawing/clipping';
import { getBounds, interpolatePoints, interpolateSpline } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { createScallop } from '../fur/tufts';
import { traceOval } from './oval';

/** In radii of the muzzle. */
const RADII = createRange(1.4, 2.8, 0.1);
/** How far the center of the head lies above the eyes, in its radii. */
const RISES = createRange(-0.15, 0.45, 0.1);
/** In radians from the top of the head, and in its radii. */
const EAR = { bearing: 0.8, radius: 0.25 };
/** The silhouette stands in for a line that it follows at up to this distance. */
const SILHOUETTE_MARGIN = 12;

/** `bearing` is in radians, clockwise from the top. */
const getRimPoint = (oval, bearing, factor = 1) =>
    movePoint(oval, factor * oval.radius * Math.sin(bearing), -factor * oval.radius * oval.aspect * Math.cos(bearing));

const placeEars = (skull) =>
    [-1, 1].map((side) => ({
        ...getRimPoint(skull, side * EAR.bearing, 1.1),
        radius: EAR.radius * skull.radius,
        aspect: 1,
    }));

function fitSkull({ rateCurve, isOnSubject }, center, muzzle) {
    const { left, right } = getBounds(muzzle);
    const ovals = RADII.map((share) => (share * (right - left)) / 2).flatMap((radius) =>
        RISES.map((rise) => ({ ...movePoint(center, 0, -rise * radius), radius, aspect: 0.9 })),
    );
    // The outline of the body also supports a large oval, but leaves no room for ears.
    const rateOval = (oval) =>
        rateCurve(createRange(-2.2, 2.2, 0.44).map((bearing) => getRimPoint(oval, bearing))) +
        (placeEars(oval).every(isOnSubject) ? 0.25 : 0);
    return findBest(ovals, rateOval).item;
}

/** Returns the `lines` of a toy's head inside the silhouette, and its `region`. `center` is between the eyes. */
export function outlineToyHead({ edges, silhouette, isPlush }, center, muzzle) {
    const skull = fitSkull(edges, center, muzzle);
    const rim = traceOval(skull).filter((_, index) => index % 2 === 0);
    const skullContour = interpolateSpline(
        isPlush ? rim.flatMap((point, index) => createScallop([point, rim[index + 1] ?? rim[0]])) : rim,
        3,
        true,
    );
    const ears = placeEars(skull).filter(edges.isOnSubject);

    function listVisibleArcs(oval, frontContour) {
        const points = oval === skull ? skullContour : interpolateSpline(traceOval(oval), 3, true);
        const ink = {
            strokes: [{ points, width: 1, isClosed: true }],
            fills: [],
        };
        const { strokes } = subtractFromInk(silhouette.length > 0 ? intersectInk(ink, silhouette) : ink, [
            frontContour,
        ]);
        const isClear = (point) =>
            edges.isOnSubject(interpolatePoints(oval, point, 1 + SILHOUETTE_MARGIN / oval.radius));
        return strokes
            .map(({ points }) => points)
            .filter((points) => points.filter(isClear).length > points.length / 4);
    }

    // The line of a muzzle can end on the silhouette, and leave its lower part open.
    const chin = [muzzle[muzzle.length - 1], muzzle[0]].map((point) => movePoint(point, 0, skull.radius));
    const earOvals = ears.flatMap((ear) => [ear, { ...ear, radius: 0.55 * ear.radius }]);
    return {
        lines: [
            ...listVisibleArcs(skull, [...muzzle, ...chin]),
            ...earOvals.flatMap((oval) => listVisibleArcs(oval, skullContour)),
        ],
        region: uniteContours([skull, ...ears].map((oval) => [traceOval(oval)])),
    };
}
