// Plush hides most of the seam between a teddy bear's head and its body, so the head is drawn from its usual shape: an
// oval with two round ears.
import { createRange, findBest, getMean } from '../../../utilities/math/series';
import { intersectInk, subtractFromInk, uniteContours } from '../../drawing/clipping';
import { interpolatePoints, interpolateSpline } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { traceOval } from './oval';

const RADII = createRange(55, 135, 8);
const ASPECTS = [0.8, 0.9, 1];
/** How far the center of the head lies above the eyes, in its radii. */
const RISES = createRange(-0.15, 0.45, 0.1);
/** In radians from the top of the head. */
const EAR_BEARINGS = [0.65, 0.8, 0.95];
/** In radii of the head. */
const EAR_RADIUS = 0.27;
/** The silhouette stands in for a line that it follows at up to this distance. */
const SILHOUETTE_MARGIN = 12;

/** `bearing` is in radians, clockwise from the top. */
const getRimPoint = (oval, bearing, factor = 1) =>
    movePoint(oval, factor * oval.radius * Math.sin(bearing), -factor * oval.radius * oval.aspect * Math.cos(bearing));

const rateArc = ({ rateCurve }, oval, bearing, reach) =>
    rateCurve(createRange(bearing - reach, bearing + reach, reach / 5).map((angle) => getRimPoint(oval, angle)));

function fitSkull(edges, center) {
    const ovals = RADII.flatMap((radius) =>
        ASPECTS.flatMap((aspect) => RISES.map((rise) => ({ ...movePoint(center, 0, -rise * radius), radius, aspect }))),
    );
    return findBest(ovals, (oval) => rateArc(edges, oval, 0, 2.2)).item;
}

function fitEars(edges, skull) {
    const createEar = (bearing) => ({
        ...getRimPoint(skull, bearing, 1.08),
        radius: EAR_RADIUS * skull.radius,
        aspect: 1,
        bearing,
    });
    const pairs = EAR_BEARINGS.map((bearing) => [createEar(-bearing), createEar(bearing)]);
    const ears = findBest(pairs, (pair) => getMean(pair.map((ear) => rateArc(edges, ear, ear.bearing, 1.6)))).item;
    return ears.every(edges.isOnSubject) ? ears : [];
}

/** Returns the `lines` of a toy's head that lie inside the silhouette, and its `region`. `center` is between the eyes. */
export function outlineToyHead({ edges, silhouette }, center, muzzle) {
    const skull = fitSkull(edges, center);
    const ears = fitEars(edges, skull);

    function listVisibleArcs(oval, frontContour) {
        const ink = {
            strokes: [{ points: interpolateSpline(traceOval(oval), 3, true), width: 1, isClosed: true }],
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

    const earOvals = ears.flatMap((ear) => [ear, { ...ear, radius: 0.55 * ear.radius }]);
    return {
        lines: [
            ...listVisibleArcs(skull, muzzle),
            ...earOvals.flatMap((oval) => listVisibleArcs(oval, traceOval(skull))),
        ],
        region: uniteContours([skull, ...ears].map((oval) => [traceOval(oval)])),
    };
}
