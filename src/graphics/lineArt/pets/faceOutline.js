// Fur hides the line between a pet's face and its ears and chest, so that line starts from the shape of a skull with a
// muzzle, and moves onto the photo's creases and edges where there are any.
import { clamp } from '../../../utilities/clamp';
import { findCheapestPath } from '../../../utilities/math/cheapestPath';
import { createRange, smoothSeries } from '../../../utilities/math/series';
import { getBounds, interpolatePoints, interpolateSpline } from '../../drawing/curves';
import { createEllipse, getCentroid, movePoint } from '../../drawing/shapes';
import { createRays, getEnvelope, getRayPoint } from '../featureKit/rays';

const RAYS = createRays(56);
const DOG_HEAD = { radiusX: 38, radiusY: 40, centerDrop: 3, muzzleRadius: 23, chinDepth: 10 };
const CAT_HEAD = { radiusX: 49, radiusY: 46, centerDrop: 5, muzzleRadius: 20, chinDepth: 13 };
/** How far behind the eyes the center of the skull appears, per unit of turn. */
const SKULL_DEPTH = 22;
/** The radii that are tried, as shares of the expected one. */
const RADIUS_SHARES = createRange(0.86, 1.22, 0.03);
const EDGE_WIDTH = 2.5;
const MAX_CONTRAST = 0.12;
const DEVIATION_COST = 0.6;
const STEP_COST = 0.018;
/** How much fur can enlarge a head, and how much it is assumed to where the silhouette does not show the crown. */
const MAX_FUR_SCALE = 1.45;
const USUAL_FUR_SCALE = 1.18;
/** The y of the ray at which the line ends: at the cheeks below upright ears, and near the crown between hanging ones. */
const END_Y = { cheek: -0.3, crown: -0.8 };

/** Returns the distance from `center` up to the silhouette, or undefined if there is more than a head above it. */
function measureCrown(center, isOnSubject) {
    return createRange(20, 72, 2).find((height) => !isOnSubject(movePoint(center, 0, -height)));
}

function getExpectedRadii({ nose, lips, openMouth, turn }, design, center) {
    const mouthBottom = openMouth ? getBounds(openMouth.tongue).bottom : getBounds(lips.flat()).bottom;
    const muzzle = { x: nose.center.x - 16 * turn, y: mouthBottom + design.chinDepth - design.muzzleRadius };
    const hull = createRange(0, 1, 0.25).map((share) => {
        const { x, y } = interpolatePoints(center, muzzle, share);
        const [radiusX, radiusY] = [design.radiusX, design.radiusY].map(
            (radius) => radius + share * (design.muzzleRadius - radius),
        );
        const points = createEllipse({ x: x - center.x, y: y - center.y }, radiusX, radiusY);
        return [...points, points[0]];
    });
    return getEnvelope(RAYS, hull);
}

/** Returns the open line around the face, clockwise from its right side by way of the chin. */
export function measureFaceOutline({ getEdge, getLightness }, head, isOnSubject) {
    const skull = head.isCat ? CAT_HEAD : DOG_HEAD;
    const center = movePoint(getCentroid(head.eyes), -SKULL_DEPTH * head.turn, skull.centerDrop);
    const crown = measureCrown(center, isOnSubject);
    const furScale = crown ? clamp(crown / skull.radiusY, 1, MAX_FUR_SCALE) : USUAL_FUR_SCALE;
    const design = {
        ...skull,
        // Hanging ears make up part of a furry head's width.
        radiusX: (head.isCat ? furScale : Math.sqrt(furScale)) * skull.radiusX,
        radiusY: Math.max(furScale * skull.radiusY, 1.1 * (crown ?? 0)),
        chinDepth: furScale * skull.chinDepth,
    };
    const getPoint = (ray, radius) => movePoint(getRayPoint(ray, radius), center.x, center.y);
    const expectedRadii = getExpectedRadii(head, design, center);

    function measureContrast(ray, radius) {
        const { x, y } = getPoint(ray, radius);
        const [dx, dy] = [EDGE_WIDTH * ray.x, EDGE_WIDTH * ray.y];
        const crease = getLightness(x - dx, y - dy) + getLightness(x + dx, y + dy) - 2 * getLightness(x, y);
        return Math.min(MAX_CONTRAST, Math.max(crease, 0.6 * getEdge(x, y, dx, dy)));
    }

    const costs = RAYS.map((ray, index) =>
        RADIUS_SHARES.map(
            (share) => DEVIATION_COST * (share - 1) ** 2 - measureContrast(ray, share * expectedRadii[index]),
        ),
    );
    const shares = findCheapestPath(costs, () => STEP_COST).map((column) => RADIUS_SHARES[column]);
    // The chin must not rise into the mouth.
    const radii = smoothSeries(shares, 3, true).map(
        (share, index) => (RAYS[index].y > 0.7 ? Math.max(1, share) : share) * expectedRadii[index],
    );
    const points = smoothSeries(radii, 2, true).map((radius, index) => getPoint(RAYS[index], radius));
    const endY = crown && !head.isCat ? END_Y.crown : END_Y.cheek;
    const selectSide = (isRight) => points.filter((_, index) => RAYS[index].y > endY && RAYS[index].x > 0 === isRight);
    return interpolateSpline([...selectSide(true), ...selectSide(false)], 2);
}
