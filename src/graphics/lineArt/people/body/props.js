// What a person sits on or plays, in the space of builds.js.
import { createRange } from '../../../../utilities/math/series';
import { createRoundedRectangle } from '../../../drawing/rectangles';
import { createEllipse, createShape } from '../../../drawing/shapes';
import { stackLayers, transformLayer } from '../../../drawing/stackLayers';
import { closeCurve, createLayer, mirrorCurve, traceEdge } from '../../anatomy/layers';
import { SIDES } from '../../featureKit/faceSpace';

const SWING = { beamY: -175, beamHeight: 20, ropeWidth: 9, seatHeight: 17, overhang: 22 };
/** An upright guitar, from its sound hole. */
// prettier-ignore
const GUITAR = {
    side: [[[0, -38], [24, -35], [35, -16], [31, 8], [44, 36], [44, 62], [24, 80], [0, 83]]],
    neck: { left: -8, top: -138, right: 8, bottom: -13 },
    head: { left: -12, top: -172, right: 12, bottom: -136 },
    fingerYs: [-98, -105.5, -113],
    bridge: { left: -16, top: 42, right: 16, bottom: 52 },
};

const drawBar = (bounds, lines) => createLayer(createRoundedRectangle(bounds, 4), lines);

/** Returns the Layer of a swing whose ropes hang at `ropeX` to either side. */
export function drawSwing(ropeX, { torsoLength, legRadius }) {
    const { beamY, beamHeight, ropeWidth, seatHeight, overhang } = SWING;
    const seatY = torsoLength + 1.1 * legRadius;
    const drawBoard = (top, height, reach) => drawBar({ left: -reach, top, right: reach, bottom: top + height });
    const drawRope = (x) =>
        drawBar({ left: x - ropeWidth / 2, top: beamY, right: x + ropeWidth / 2, bottom: seatY + seatHeight });
    return stackLayers([
        ...SIDES.map((side) => drawRope(side * ropeX)),
        drawBoard(beamY, beamHeight, ropeX + 1.5 * overhang),
        drawBoard(seatY, seatHeight, ropeX + overhang),
    ]);
}

export function drawBench({ shoulderX, torsoLength, legBoneLength, legRadius }) {
    const [top, reach] = [torsoLength + 1.1 * legRadius, shoulderX + 3.6 * legRadius];
    const bottom = torsoLength + 1.25 * legBoneLength + 2 * legRadius;
    const drawLeg = (x) => drawBar({ left: x - legRadius / 2, top, right: x + legRadius / 2, bottom });
    return stackLayers([
        ...SIDES.map((side) => drawLeg(side * (reach - legRadius))),
        drawBar({ left: -reach, top, right: reach, bottom: top + SWING.seatHeight }),
    ]);
}

/** Returns the Layer of a guitar that lies across the belly. */
export function drawGuitar({ torsoLength }) {
    const { side, neck, head, bridge } = GUITAR;
    const frets = createRange(neck.top + 16, neck.bottom - 8, 15).map((y) =>
        createShape([
            [neck.left, y],
            [neck.right, y],
        ]),
    );
    const pegs = createRange(head.top + 7, head.bottom - 7, 11).flatMap((y) =>
        SIDES.map((sign) => createLayer(createEllipse({ x: sign * (head.right + 3), y }, 5.5, 4.2, 14))),
    );
    const hole = closeCurve(createEllipse({ x: 0, y: 0 }, 16, 16));
    const guitar = stackLayers([
        createLayer(mirrorCurve(traceEdge(side)), { seams: [hole] }),
        drawBar(bridge),
        drawBar(neck, { trims: frets }),
        ...pegs,
        ...GUITAR.fingerYs.map((y) => createLayer(createEllipse({ x: 4, y }, 9, 3.8, 16))),
        drawBar(head),
    ]);
    return transformLayer(guitar, {
        x: 0.08 * torsoLength,
        y: 0.66 * torsoLength,
        angle: 54,
        scale: torsoLength / 135,
    });
}
