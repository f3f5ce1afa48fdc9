import { createRange, findBest, interpolateSeries } from '../../../../utilities/math/series';
import { getLength, interpolateSpline, resampleCurve } from '../../../drawing/curves';
import { createShape, getLastPoint, positionShape, reverseCurve } from '../../../drawing/shapes';
import { outlineStroke } from '../../../drawing/taperStroke';
import { createPart, CURVE_SPACING, setMargin } from '../../anatomy/parts';
import { getSidePoints } from '../../lines/line';
import { placeShape } from '../headSpace';

/** From its root to its tip, by coat. */
const WIDTHS = {
    cat: { short: [21, 20, 20, 18], long: [24, 32, 38, 34, 10] },
    dog: { short: [22, 19, 15, 7], long: [26, 38, 42, 32, 5] },
};
/** The spine of a curled tail from its root, by coat. A thin one that closed its loop would look like a handle. */
// prettier-ignore
const CURLS = {
    short: createShape([[0, 0], [34, -6], [58, -32], [60, -64], [42, -86]]),
    long: createShape([[0, 0], [38, -8], [62, -38], [56, -72], [28, -80], [16, -64]]),
};
/** The points of each lock of a bushy tail: a share of its spine, and a factor on its width there. */
// prettier-ignore
const PLUME_LOCKS = [
    [[0, 0.9], [0.25, 1.02], [0.45, 1.12], [0.56, 1.22]],
    [[0.53, 0.82], [0.64, 1], [0.79, 1.25]],
    [[0.75, 0.72], [0.87, 0.8], [1, 0]],
];
/** In points of the spine. */
const RING_SPACING = 8;

/** The tail is held as usual unless the silhouette shows much of it elsewhere. */
function chooseSpine({ posture, frame }, { pet: { isCat, breed }, coat, edges: { isOnSubject, isInPicture } }) {
    const placeSpine = (spine) =>
        resampleCurve(interpolateSpline(placeShape(spine, frame), CURVE_SPACING), CURVE_SPACING);
    if (breed.tail === 'curled') {
        return placeSpine(positionShape(CURLS[coat], posture.tails[1][0], 1));
    }
    const [catSpine, dogSpine, ...otherSpines] = posture.tails.map(placeSpine);
    function measureVisibleShare(spine) {
        const outerHalf = spine.slice(spine.length >> 1);
        return outerHalf.filter((point) => isInPicture(point) && isOnSubject(point)).length / outerHalf.length;
    }
    const { item, score } = findBest([dogSpine, ...otherSpines], measureVisibleShare);
    return score > 0.6 ? item : isCat ? catSpine : dogSpine;
}

/** Returns the contour of a bushy tail, with locks along the outside of its bend. */
function outlinePlume(spine, widths) {
    function getEdgePoint(share, side, factor) {
        const index = Math.round(share * (spine.length - 1));
        return getSidePoints(spine, index, (factor * widths[index]) / 2)[side];
    }

    const sides = [0, 1].map((side) => createRange(0, 0.9, 0.15).map((share) => getEdgePoint(share, side, 0.8)));
    const outerSide = getLength(sides[0]) > getLength(sides[1]) ? 0 : 1;
    const locks = PLUME_LOCKS.map((lock) => lock.map(([share, factor]) => getEdgePoint(share, outerSide, factor)));
    return [...locks, [getLastPoint(spine), ...reverseCurve(sides[1 - outerSide])]].flatMap((points) =>
        interpolateSpline(points, CURVE_SPACING),
    );
}

/** Returns the parts for the tail of a `body` in its `fit` of fitPosture.js, and for a tabby's rings on it. */
export function outlineTail(fit, body, margin) {
    const { pet, coat } = body;
    const spine = chooseSpine(fit, body);
    const profile = WIDTHS[pet.isCat ? 'cat' : 'dog'][coat];
    const widths = spine.map((_, index) => fit.frame.radiusY * interpolateSeries(profile, index / spine.length));
    const createLinePart = (points, options) =>
        createPart(setMargin(resampleCurve(points, CURVE_SPACING / 2), margin), { isSoft: false, ...options });
    const rings = createRange(2 * RING_SPACING, spine.length - RING_SPACING / 2, RING_SPACING).map((index) => {
        const [first, second] = getSidePoints(spine, index, 0.42 * widths[index]);
        return createLinePart(interpolateSpline([first, spine[index + 1], second], 1), {
            contour: [],
            ends: ['cut', 'cut'],
            isFine: true,
        });
    });
    return [
        ...(pet.isTabby ? rings : []),
        createLinePart((coat === 'long' ? outlinePlume : outlineStroke)(spine, widths)),
    ];
}
