// Plush hides most of the seam between a teddy bear's head and its body, so the head is drawn from its usual shape: an
// oval with two round ears.
import { createRange, findBest } from '../../../utilities/math/series';
import { subtractContours, uniteContours } from '../../drawing/clipping';
import { interpolateSpline } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { createScallop } from '../fur/tufts';
import { traceOval } from './oval';

/** In radii of the muzzle. */
const RADII = createRange(1.4, 2.8, 0.1);
/** How far the center of the head lies above the eyes, in its radii. */
const RISES = createRange(-0.15, 0.45, 0.1);
/** In radians from the top of the head, and in its radii. */
const EAR = { bearing: 0.8, radius: 0.25 };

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
    const ovals = RADII.map((share) => share * muzzle.radius).flatMap((radius) =>
        RISES.map((rise) => ({ ...movePoint(center, 0, -rise * radius), radius, aspect: 0.9 })),
    );
    // The outline of the body also supports a large oval, but leaves no room for ears.
    const rateOval = (oval) =>
        rateCurve(createRange(-2.2, 2.2, 0.44).map((bearing) => getRimPoint(oval, bearing))) +
        (placeEars(oval).every(isOnSubject) ? 0.25 : 0);
    return findBest(ovals, rateOval).item;
}

/** Returns the closed `contours` of a toy's head and its `muzzle`, and their `region`. `center` is between the eyes. */
export function outlineToyHead({ edges, isPlush }, center, muzzle) {
    const skull = fitSkull(edges, center, muzzle);
    const rim = traceOval(skull).filter((_, index) => index % 2 === 0);
    const scallops = rim.flatMap((point, index) => createScallop([point, rim[index + 1] ?? rim[0]]));
    const earOvals = placeEars(skull)
        .filter(edges.isOnSubject)
        .flatMap((ear) => [traceOval(ear), traceOval(ear, 0.55)]);
    const [seam, face, ...ears] = [traceOval(muzzle), isPlush ? scallops : rim, ...earOvals].map((points) => [
        interpolateSpline(points, 3, true),
    ]);
    return {
        contours: [...seam, ...subtractContours(face, seam), ...ears.flatMap((ear) => subtractContours(ear, face))],
        region: uniteContours([seam, face, ...ears]),
    };
}
