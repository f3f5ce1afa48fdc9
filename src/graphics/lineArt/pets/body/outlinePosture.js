import { findBest, interpolateSeries } from '../../../../utilities/math/series';
import { getBounds, interpolateSpline } from '../../../drawing/curves';
import { createShape } from '../../../drawing/shapes';
import { outlineStroke } from '../../../drawing/taperStroke';
import { createLine, createPart, CURVE_SPACING } from '../../anatomy/parts';
import { SIDES } from '../../featureKit/faceSpace';
import { placeShape } from '../headSpace';

/** The silhouette follows these parts exactly. */
const MARGIN = 2;
const SIGMA = 0.8;
/** From its root to its tip, by coat. */
const TAIL_WIDTHS = {
    cat: { short: [21, 20, 20, 18], long: [24, 30, 34, 32, 20] },
    dog: { short: [22, 19, 14, 5], long: [26, 34, 36, 26, 5] },
};

function listToes({ sole: { x, y }, lean }) {
    return [-6, 6].map((offset) =>
        createShape([
            [x + offset, y],
            [x + (1.15 - 0.15 * Math.abs(lean)) * offset + lean, y - 7],
            [x + offset + 6 * lean, y - 14],
        ]),
    );
}

/** The tail is held as usual unless the silhouette shows much of it elsewhere. */
function outlineTail({ posture, frame }, { pet: { isCat }, coat, edges: { isOnSubject, isInPicture } }) {
    const [catSpine, dogSpine, ...otherSpines] = posture.tails.map((spine) =>
        interpolateSpline(placeShape(spine, frame), CURVE_SPACING),
    );
    function measureVisibleShare(spine) {
        const outerHalf = spine.slice(spine.length >> 1);
        return outerHalf.filter((point) => isInPicture(point) && isOnSubject(point)).length / outerHalf.length;
    }
    const { item, score } = findBest([dogSpine, ...otherSpines], measureVisibleShare);
    const usualSpine = isCat ? catSpine : dogSpine;
    const spine = score > 0.3 ? item : usualSpine;
    const widths = TAIL_WIDTHS[isCat ? 'cat' : 'dog'][coat];
    return outlineStroke(
        spine,
        spine.map((_, index) => frame.radiusY * interpolateSeries(widths, index / spine.length)),
    );
}

/** Returns the left and the right end of a neck, which the `skull` hides. That of a profile lies behind its muzzle. */
function locateNeck({ skull, pet: { isProfile, turn } }) {
    const { left, right } = getBounds(skull.filter(({ y }) => y > 0 && y < 25));
    const [leftInset, rightInset] = SIDES.map((side) => (isProfile && side * turn > 0 ? 36 : 11));
    return [left + leftInset, right - rightInset].map((x) => ({ x, y: 0 }));
}

/** Returns the parts of a `body` in its `fit` of fitPosture.js, from front to back. */
export function outlinePosture(fit, body) {
    const {
        posture: { torso, nearLegs, farLegs },
        frame,
    } = fit;
    const outlinePart = (points, options) => createPart(createLine(points, MARGIN, SIGMA), options);
    const outlineLeg = (leg) =>
        outlinePart(placeShape(leg.points, frame), {
            ends: ['free', 'free'],
            isSoft: false,
            clefts: listToes(leg).map((toe) => placeShape(toe, frame)),
        });
    const hasRoomForTail = body.otherHeads.every(({ x }) => x / frame.radiusX < 0 || x / frame.radiusX > 300);
    const [throat, nape] = frame.radiusX > 0 ? locateNeck(body) : locateNeck(body).reverse();
    return [
        ...nearLegs.map((leg) => ({ ...outlineLeg(leg), isNear: true })),
        outlinePart([throat, ...placeShape(torso, frame), nape]),
        ...farLegs.map(outlineLeg),
        ...(hasRoomForTail ? [outlinePart(outlineTail(fit, body))] : []),
    ];
}
