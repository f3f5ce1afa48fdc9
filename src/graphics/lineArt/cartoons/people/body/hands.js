// Each hand hangs from its wrist, with its thumb on the left.
import { createRoundedRectangle, insetBounds } from '../../../../drawing/rectangles';
import { createEllipse, createShape } from '../../../../drawing/shapes';
import { stackLayers } from '../../../../drawing/stackLayers';
import { closeCurve, createLayer, traceEdge } from '../../../layers';

/** The hands suit an arm of this radius. */
export const HAND_RADIUS = 15.5;

// prettier-ignore
const HANDS = {
    relaxed: {
        edge: [
            [[-9.6, -1], [-12, 6], [-19, 15], [-21, 22], [-16, 23], [-11.5, 18]],
            [[-11.5, 18], [-12, 29], [-10, 36.5], [-6.5, 37.5], [-4.5, 35]],
            [[-4.5, 35], [-3.2, 39], [0.8, 39.4], [2.6, 36]],
            [[2.6, 36], [4.6, 38], [8, 37], [9, 33]],
            [[9, 33], [12, 33.5], [14.6, 30], [14.6, 18], [12.5, 7], [9.6, -1]],
        ],
        fingerLines: [[[-4.5, 35], [-4.8, 24]], [[2.6, 36], [2.2, 25]], [[9, 33], [8.6, 24]]],
    },
    fist: {
        edge: [
            [[-9.6, -1], [-13, 8], [-14.5, 20], [-12, 27], [-7, 26.5]],
            [[-7, 26.5], [-4, 29.5], [0, 28]],
            [[0, 28], [3.6, 30], [7, 27]],
            [[7, 27], [11.6, 27], [14, 21]],
            [[14, 21], [18.4, 18], [17, 9], [9.6, -1]],
        ],
        fingerLines: [[[-7, 26.5], [-7, 16]], [[0, 28], [0, 17]], [[7, 27], [6.6, 16]], [[14, 21], [11.5, 13]]],
    },
    // Another hand hides its fingers.
    clasped: { edge: [[[-9.6, -1], [-13, 12], [-8, 24], [8, 24], [13, 12], [9.6, -1]]], fingerLines: [] },
    spread: {
        edge: [
            [[-9.6, -1], [-12.5, 4], [-22, 9], [-26, 15], [-21, 18.4], [-12.5, 16.5]],
            [[-12.5, 16.5], [-14.5, 27], [-15.5, 36], [-11, 40], [-6.6, 36]],
            [[-6.6, 36], [-5.4, 41.6], [0.4, 42.4], [2.6, 37]],
            [[2.6, 37], [6, 40.4], [11, 38.6], [11.2, 32]],
            [[11.2, 32], [15.4, 34], [19, 30], [15.4, 18], [12.6, 7], [9.6, -1]],
        ],
        fingerLines: [[[-6.6, 36], [-5, 23]], [[2.6, 37], [2, 24]], [[11.2, 32], [8.6, 22]]],
    },
};
const SLAB = { left: -16, top: 9, right: 16, bottom: 68 };
const BALL = { x: 0, y: 40, radius: 28 };

function drawSlab() {
    const screen = createRoundedRectangle(insetBounds(SLAB, 3.5, 7), 1.5);
    const fingertips = [
        [-17, 22],
        [16, 19],
        [16, 27.5],
        [16, 36],
    ].map(([x, y]) => createLayer(createEllipse({ x, y }, 6.5, 4.5, 16)));
    return [createLayer(createRoundedRectangle(SLAB, 5), { trims: [closeCurve(screen)] }), ...fingertips];
}

function drawHeldBall() {
    const [rim, band] = [1, 0.45].map((share) => createEllipse(BALL, share * BALL.radius, BALL.radius, 40));
    return createLayer(rim, { trims: [closeCurve(band)] });
}

/** Returns the Layer of a hand that is one of the HANDS, or that holds a 'slab' or a 'ball'. */
export function drawHand(name) {
    const { edge, fingerLines } = HANDS[name] ?? HANDS.relaxed;
    const contour = traceEdge(edge, 1.5);
    const hand = createLayer(contour, { outlines: [contour], seams: fingerLines.map(createShape) });
    return stackLayers([...(name === 'ball' ? [drawHeldBall()] : []), hand, ...(name === 'slab' ? drawSlab() : [])]);
}
