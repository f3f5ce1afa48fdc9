import { getDistance, interpolatePoints, interpolateSpline } from '../../../drawing/curves';
import { createArch, createShape, getCentroid, movePoint, reverseCurve } from '../../../drawing/shapes';
import { SIDES } from '../headSpace';
import { createLine, createPart, CURVE_SPACING, MARGINS } from './parts';

// Shapes are of the right side of a leg, in its radii.
/** From the ankle to the middle of the sole. */
// prettier-ignore
const PAW = createShape([[0.9, -1.5], [1.05, -0.85], [1.1, -0.25], [0.7, 0.2], [0, 0.3]]);
// prettier-ignore
const TOE = createShape([[0.36, 0.28], [0.43, -0.1], [0.34, -0.5]]);

/** The silhouette already shows a leg that has the background on both sides. */
function isFreeLeg({ sole, top, radius }, { isOnSubject }) {
    const hasBackground = (point, side) =>
        [3, 8].some((gap) => !isOnSubject(movePoint(point, side * (radius + gap), 0)));
    return [0.3, 0.45].some((share) => SIDES.every((side) => hasBackground(interpolatePoints(sole, top, share), side)));
}

/** Returns `shape` at the sole of a leg. A leg without a paw of its own runs on below that. */
function placeAtSole(shape, { sole, top, radius, hasPaw }, side) {
    const lean = (top.x - sole.x) / (top.y - sole.y);
    return shape.map(({ x, y }) => {
        const depth = radius * (hasPaw ? y : y + 2);
        return movePoint(sole, side * radius * x + lean * depth, depth);
    });
}

/** Returns the control points of one `side` of a leg, from its top down. */
function listSidePoints(leg, side) {
    const { sole, top, radius } = leg;
    const elbow = movePoint(interpolatePoints(sole, top, 0.65), side * radius, 0);
    return [movePoint(top, 1.3 * side * radius, 0), elbow, ...placeAtSole(PAW, leg, side)];
}

/** Returns the inner sides of two legs, which share one line as far down as they nearly touch. */
function mergeInnerSides(left, right) {
    const gapIndex = left.findIndex((point, index) => index > 2 || right[index].x - point.x > MARGINS.leg);
    const sharedPoints = left.slice(0, gapIndex).map((point, index) => interpolatePoints(point, right[index], 0.5));
    return [left, right].map((points) => [...sharedPoints, ...points.slice(gapIndex)]);
}

function outlineLeg(leg, outerSide, innerPoints) {
    const { sole, radius, hasPaw, hasFreePaw } = leg;
    const outerPoints = listSidePoints(leg, outerSide);
    const curve = interpolateSpline([...outerPoints, ...reverseCurve(innerPoints).slice(1)], CURVE_SPACING);
    const isOnPaw = ({ y }) => y > sole.y - 2 * radius;
    // The silhouette draws all of a free paw.
    const line = curve.map((point) => ({ ...point, margin: hasFreePaw && isOnPaw(point) ? 3 * radius : MARGINS.leg }));
    return createPart(line, {
        ends: ['free', 'free'],
        isSoft: false,
        ...(hasPaw && { paw: curve.filter(isOnPaw), toes: SIDES.map((side) => placeAtSole(TOE, leg, side)) }),
    });
}

/** Returns the part for the lower edge of the chest, between the `innerSides` of two legs. */
function outlineChest(innerSides, legs) {
    const [start, end] = innerSides.map(([top, elbow]) => interpolatePoints(top, elbow, 0.55));
    const line = createLine(createArch(start, end, { sag: (end.x - start.x) / 4 }), MARGINS.face, 1);
    return createPart(line, { ends: ['cut', 'cut'], contour: [start, end, legs[1].sole, legs[0].sole] });
}

/** Returns the parts for the two `forelegs` of findForelegs. `freePaws` are the parts that findPaws returns. */
export function outlineForelegs(forelegs, freePaws, edges) {
    const legs = forelegs.map((leg) => {
        const hasFreePaw = freePaws.some(
            ({ paw, hasAnkle }) => hasAnkle && getDistance(getCentroid(paw), leg.sole) < 3 * leg.radius,
        );
        return { ...leg, hasFreePaw, hasPaw: !hasFreePaw && edges.isInPicture(movePoint(leg.sole, 0, CURVE_SPACING)) };
    });
    const innerSides = mergeInnerSides(listSidePoints(legs[0], 1), listSidePoints(legs[1], -1));
    const parts = legs.flatMap((leg, index) =>
        isFreeLeg(leg, edges) ? [] : outlineLeg(leg, SIDES[index], innerSides[index]),
    );
    const hasGap = innerSides[0][0] !== innerSides[1][0];
    return parts.length === 2 && hasGap ? [...parts, outlineChest(innerSides, legs)] : parts;
}
