import { getBounds } from '../../../drawing/curves';
import { createShape } from '../../../drawing/shapes';
import { createLine, createPart } from '../../anatomy/parts';
import { placeShape } from '../headSpace';
import { outlineTail } from './outlineTail';

/** The silhouette follows these parts exactly. */
const MARGIN = 2;
const SIGMA = 0.8;

function listToes({ sole: { x, y }, lean }) {
    return [-6, 6].map((offset) =>
        createShape([
            [x + offset, y],
            [x + (1.15 - 0.15 * Math.abs(lean)) * offset + lean, y - 7],
            [x + offset + 6 * lean, y - 14],
        ]),
    );
}

/** Returns the left and the right end of a neck, which the `skull` hides. */
function locateNeck({ skull }) {
    const { left, right } = getBounds(skull.filter(({ y }) => Math.abs(y) < 5));
    return [left + 8, right - 8].map((x) => ({ x, y: 0 }));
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
    const hasRoomForTail = body.otherHeads.every(({ x }) => x / frame.radiusX < 0);
    const [throat, nape] = frame.radiusX > 0 ? locateNeck(body) : locateNeck(body).reverse();
    return [
        ...nearLegs.map((leg) => ({ ...outlineLeg(leg), isNear: true })),
        outlinePart([throat, ...placeShape(torso, frame), nape], { isTorso: true }),
        ...farLegs.map(outlineLeg),
        ...(hasRoomForTail ? outlineTail(fit, body, MARGIN) : []),
    ];
}
