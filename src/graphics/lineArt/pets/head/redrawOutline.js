// The head of a redrawn pet has the skull and the ears of its breed. Shapes are of the right side, from between the eyes.
import { clamp } from '../../../../utilities/clamp';
import { getBounds, resampleCurve } from '../../../drawing/curves';
import { createShape, getCentroid, positionShape, reverseCurve } from '../../../drawing/shapes';
import { traceEdge } from '../../anatomy/layers';
import { createPart, CURVE_SPACING, setMargin } from '../../anatomy/parts';
import { SIDES } from '../../featureKit/faceSpace';
import { outlineBeard } from '../beard';

/** The silhouette follows these parts exactly. */
const MARGIN = 2;
/** How far a turn of 1 moves the skull behind the eyes. */
const SHIFT_PER_TURN = 22;

const EAR_STRETCH_RANGE = [0.78, 1.15];

/** From the crown to the cheek. Each is followed by a jaw. */
// prettier-ignore
const SKULLS = {
    long: [[0, -41], [20, -38], [35, -24], [41, 0]],
    short: [[0, -44], [22, -40], [38, -25], [44, 0]],
    flat: [[0, -39], [22, -36], [38, -22], [45, 2]],
    cat: [[0, -43], [22, -40], [41, -24], [48, 0]],
};
/** From the cheek at (1, 0) to the chin at (0, 1). */
// prettier-ignore
const JAWS = {
    narrow: [[[1, 0], [0.93, 0.32], [0.68, 0.68], [0.36, 0.93], [0, 1]]],
    round: [[[1, 0], [0.97, 0.34], [0.76, 0.7], [0.38, 0.94], [0, 1]]],
    tufted: [
        [[1, 0], [1.07, 0.14], [1.22, 0.28]], [[1.22, 0.28], [1.05, 0.34]], [[1.05, 0.34], [1.08, 0.47], [1.12, 0.6]],
        [[1.12, 0.6], [0.9, 0.6]], [[0.9, 0.6], [0.87, 0.72], [0.84, 0.86]], [[0.84, 0.86], [0.66, 0.8]],
        [[0.66, 0.8], [0.36, 0.95], [0, 1]],
    ],
};
/** An upright ear stands behind the skull and has an `inner` arch. Any other lies in front of it and has a `fold`. */
// prettier-ignore
const EARS = {
    small: {
        edge: [[[16, -38], [28, -54], [42, -63], [47, -60], [49, -42], [43, -18]]],
        inner: [[27, -42], [33, -49], [40, -54], [42, -44], [41, -33]],
    },
    wide: {
        edge: [[[12, -38], [26, -60], [44, -75], [49, -72], [51, -48], [42, -16]]],
        inner: [[23, -44], [32, -56], [42, -64], [44, -50], [41, -33]],
    },
    pointed: {
        edge: [[[9, -36], [20, -58], [35, -73], [41, -71], [46, -46], [38, -14]]],
        inner: [[20, -45], [27, -56], [36, -63], [39, -48], [37, -33]],
    },
    tall: {
        edge: [[[8, -36], [25, -62], [53, -83], [59, -79], [57, -46], [38, -8]]],
        inner: [[21, -44], [33, -59], [51, -72], [50, -50], [41, -27]],
    },
    folded: {
        edge: [[[22, -38], [38, -46], [54, -40], [64, -20], [61, -1], [55, 0], [42, -16], [32, -27], [22, -38]]],
        fold: [[38, -37], [50, -29], [55, -15]],
    },
    hanging: {
        edge: [[[24, -38], [42, -37], [58, -18], [67, 8], [61, 29], [48, 33], [38, 14], [34, -16], [24, -38]]],
        fold: [[42, -24], [50, -4], [52, 16]],
    },
    long: {
        edge: [[[26, -35], [44, -32], [60, -8], [70, 32], [66, 62], [51, 71], [39, 54], [36, 16], [34, -14], [26, -35]]],
        fold: [[44, -16], [52, 14], [54, 48]],
    },
    hangingTufted: {
        edge: [
            [[24, -38], [43, -38], [60, -18], [72, 12]], [[72, 12], [66, 10]], [[66, 10], [68, 22], [66, 35]],
            [[66, 35], [59, 28]], [[59, 28], [56, 36], [50, 43]], [[50, 43], [39, 18], [34, -16], [24, -38]],
        ],
        fold: [[42, -24], [50, -4], [52, 18]],
    },
    longTufted: {
        edge: [
            [[26, -36], [46, -34], [63, -8], [76, 30]], [[76, 30], [70, 28]], [[70, 28], [73, 44], [71, 62]],
            [[71, 62], [63, 54]], [[63, 54], [60, 65], [53, 74]], [[53, 74], [48, 62]], [[48, 62], [41, 66]],
            [[41, 66], [36, 24], [34, -14], [26, -36]],
        ],
        fold: [[44, -16], [53, 14], [55, 46]],
    },
};

function outlineSkullSide({ breed, isCat, hasLongFur }, hasUprightEars, chinY) {
    const crown = SKULLS[isCat ? 'cat' : breed.muzzle];
    const [cheekX, cheekY] = crown[crown.length - 1];
    const isTufted = hasLongFur && (hasUprightEars || breed.ears === 'folded');
    const jaw = JAWS[isTufted ? 'tufted' : breed.muzzle === 'long' || breed.isHairless ? 'narrow' : 'round'].map(
        (curve) => curve.map(([x, y]) => [x * cheekX, cheekY + y * (chinY - cheekY)]),
    );
    return traceEdge([[...crown, ...jaw[0].slice(1)], ...jaw.slice(1)]);
}

/** Returns the result of outlineHead.js for a `head` that faces the viewer. Its real ears end at `earTipY`, if known. */
export function redrawOutline(head, earTipY) {
    const { eyes, mouth, breed, turn, isCat, hasLongFur, hasBeard } = head;
    const bridge = getCentroid(eyes);
    const ear = (hasLongFur && EARS[`${breed.ears}Tufted`]) || EARS[breed.ears];
    const chinY = getBounds(mouth.chin).bottom - bridge.y + (mouth.tongue || isCat ? 3 : 0);
    // The chin stays under the nose.
    const placeSide = (shape, side) =>
        shape.map(({ x, y }) => {
            const chinShare = clamp(y / chinY, 0, 1) ** 2 * Math.max(0, 1 - (x / 45) ** 2);
            return { x: (1 - chinShare) * (bridge.x - SHIFT_PER_TURN * turn) + side * x, y: bridge.y + y };
        });
    const outlinePart = (points, options) =>
        createPart(setMargin(resampleCurve(points, CURVE_SPACING / 2), MARGIN), {
            ends: ['cut', 'cut'],
            isSoft: false,
            ...options,
        });

    const skullSide = outlineSkullSide(head, Boolean(ear.inner), chinY);
    const skull = outlinePart([...placeSide(skullSide, 1), ...reverseCurve(placeSide(skullSide, -1))]);
    const earEdge = traceEdge(ear.edge);
    const { top, bottom } = getBounds(earEdge);
    const stretch = ear.inner || earTipY === null ? 1 : clamp((earTipY - top) / (bottom - top), ...EAR_STRETCH_RANGE);
    const placeEar = (shape, side) =>
        placeSide(positionShape(shape, { x: 0, y: (1 - stretch) * top }, 1, stretch), side);
    const ears = SIDES.map((side) =>
        outlinePart(placeEar(earEdge, side), { folds: ear.fold && [placeEar(createShape(ear.fold), side)] }),
    );
    return {
        skull,
        hasPointedEars: Boolean(ear.inner),
        gapContours: [],
        missingContours: [],
        parts: [...(hasBeard ? [outlineBeard(head)] : []), ...(ear.inner ? [skull, ...ears] : [...ears, skull])],
        innerEars: ear.inner ? SIDES.map((side) => placeSide(traceEdge([ear.inner]), side)) : [],
    };
}
