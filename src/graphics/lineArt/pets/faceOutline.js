// Fur hides parts of the line between a pet's face and its ears and neck. Each side of it starts from the shape of a
// skull with a muzzle, and moves onto the model's boundaries and the photo's creases where there are any.
import { getMean, smoothSeries } from '../../../utilities/math/series';
import { getDistance, interpolatePoints, smoothCurve } from '../../drawing/curves';
import { createShape, findNearestIndex, getCentroid, getMiddlePoint, movePoint } from '../../drawing/shapes';
import { bendEnd, getEnd } from '../lines/line';
import { isFarSide, placeShape, SIDES } from './headSpace';
import { getCorner } from './lips';
import { traceEdge } from './traceEdge';

const SKULL_HEIGHT = 44;
const SKULL_RADII = { dog: 40, leanCat: 38, cat: 56 };
/** The right side of the skull, from the cheek to the crown. */
// prettier-ignore
const SKULL_SIDE = createShape([[0.88, 0.6], [1, 0.1], [0.92, -0.43], [0.66, -0.88]]);
/** How far behind the eyes the center of the skull appears, per unit of turn. */
const SKULL_DEPTH = 24;
// A line can move by its `reach`. Its first `drawnShare` is always drawn, and the rest as far as it has MIN_SUPPORT.
const DOG_SIDE = { reach: 18, drawnShare: 0.45 };
const FAR_SIDE = { reach: 4, drawnShare: 0.8 };
const CAT_SIDE = { reach: 8, drawnShare: 0.78 };
const LEAN_CAT_SIDE = { reach: 11, drawnShare: 0.65 };
const MIN_SUPPORT = 0.33;
/** A cat is lean if the model sees its jaw this plainly. */
const MIN_LEAN_SUPPORT = 0.47;
/** The line keeps this far from an eye and from the corner of an open mouth. */
const CLEARANCE = 9;

function placeSkull({ eyes, turn }, radiusX) {
    const center = movePoint(getCentroid(eyes), -SKULL_DEPTH * turn, 0);
    return placeShape(SKULL_SIDE, { ...center, radiusX, radiusY: SKULL_HEIGHT });
}

function traceSide(controlPoints, { reach, drawnShare }, getSupport) {
    const path = traceEdge(controlPoints, reach, getSupport);
    const contour = smoothCurve(path, 1.7);
    const supports = smoothSeries(
        path.map(({ support }) => support),
        10,
    );
    const drawnCount = drawnShare * path.length;
    const endIndex = supports.findIndex((support, index) => index > drawnCount && support < MIN_SUPPORT);
    return {
        contour,
        line: endIndex < 0 ? contour : contour.slice(0, endIndex),
        support: getMean(supports.slice(0, drawnCount)),
    };
}

/** Whiskers leave creases on a cat's cheeks, so only the boundaries count. */
function measureCatSides({ getBoundary }, head) {
    const start = getMiddlePoint(head.mouth.chin);
    const traceSides = (radius, design) =>
        SIDES.map((side) => {
            const skull = placeSkull(head, side * radius);
            const jaw = movePoint(interpolatePoints(start, skull[0], 0.6), 0, radius / 11);
            return traceSide([start, movePoint(start, 8 * side, -0.5), jaw, ...skull], design, getBoundary);
        });
    const leanSides = traceSides(SKULL_RADII.leanCat, LEAN_CAT_SIDE);
    return leanSides.every(({ support }) => support > MIN_LEAN_SUPPORT)
        ? leanSides
        : traceSides(SKULL_RADII.cat, CAT_SIDE);
}

/** The far side of a panting dog's turned head runs up from behind the nose, close by the eye. */
function measureFarSide(getSupport, head, index, isOnSubject) {
    const { eyes, nose } = head;
    const side = SIDES[index];
    const brow = movePoint(eyes[index], eyes[index].radiusX + 3 * side, -2);
    const muzzle = movePoint(nose, 0.95 * side * nose.radiusX, -0.3 * nose.radiusY);
    const forehead = [movePoint(brow, -side, -15), movePoint(brow, -10 * side, -32)];
    const faceSide = traceSide([muzzle, brow, ...forehead], FAR_SIDE, getSupport);
    const isBeforeBody = [brow, muzzle].some((point) => isOnSubject(movePoint(point, side * 0.8 * CLEARANCE, 0)));
    return isBeforeBody ? faceSide : { ...faceSide, line: [] };
}

function measurePantingSide(getSupport, head, index) {
    const { lips, chin } = head.mouth;
    const side = SIDES[index];
    const corner = getCorner(lips[index]);
    const [cheek, ...temple] = placeSkull(head, side * SKULL_RADII.dog);
    const wideCheek = movePoint(corner, side * (CLEARANCE + 2), 5);
    const controlPoints = [
        chin[index * (chin.length - 1)],
        side * wideCheek.x > side * cheek.x ? wideCheek : cheek,
        ...temple.filter(({ y }) => y < corner.y - CLEARANCE),
    ];
    return traceSide(controlPoints, DOG_SIDE, (x, y) =>
        getDistance({ x, y }, corner) < CLEARANCE ? 0 : getSupport(x, y),
    );
}

function measureDogSide({ getCrease, getContrast, getBoundary }, head, index, isOnSubject) {
    const { eyes, nose, mouth, turn } = head;
    const isOnFeature = (point) =>
        getDistance(point, eyes[index]) < CLEARANCE || getDistance(point, nose) < nose.radiusX;
    const getSupport = (x, y) =>
        isOnFeature({ x, y }) ? -1 : getBoundary(x, y) + 0.5 * getCrease(x, y) + 0.3 * getContrast(x, y);
    if (mouth.tongue) {
        return isFarSide(SIDES[index], turn)
            ? measureFarSide(getSupport, head, index, isOnSubject)
            : measurePantingSide(getSupport, head, index);
    }
    const lip = mouth.lips[index];
    const [cheek, ...temple] = placeSkull(head, SIDES[index] * SKULL_RADII.dog);
    const muzzle = movePoint(nose, SIDES[index] * (nose.radiusX + 3), 0);
    const outerPoint = SIDES[index] * (muzzle.x - cheek.x) > 0 ? muzzle : cheek;
    const { contour, line } = traceSide([lip[4], outerPoint, ...temple], DOG_SIDE, getSupport);
    // A jaw that runs along a hanging lip starts where that lip ends.
    const jaw = line.slice(findNearestIndex(line.slice(0, -1), getCorner(lip)));
    const isAlongLip = getDistance(jaw[0], getCorner(lip)) < 3 && getEnd(jaw, 0).direction.y > 0.8;
    return { contour, line: isAlongLip ? bendEnd(jaw.reverse(), getCorner(lip), 4).reverse() : line };
}

/** Returns both sides of the face from the mouth up, each as its whole `contour` and the `line` that is drawn of it. */
export function measureFaceSides(patch, head, isOnSubject) {
    if (head.isProfile) {
        return [];
    }
    return head.isCat
        ? measureCatSides(patch, head)
        : SIDES.map((_, index) => measureDogSide(patch, head, index, isOnSubject));
}
