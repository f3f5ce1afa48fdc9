// What a person sits on, in the space of builds.js.
import { createRoundedRectangle } from '../../../../drawing/rectangles';
import { stackLayers } from '../../../../drawing/stackLayers';
import { SIDES } from '../../../featureKit/faceSpace';
import { createLayer } from '../../../layers';

const SWING = { beamY: -175, beamHeight: 20, ropeWidth: 9, seatHeight: 17, overhang: 22 };

const drawBar = (bounds) => createLayer(createRoundedRectangle(bounds, 4));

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
    const [top, reach] = [torsoLength + 1.1 * legRadius, shoulderX + 4.2 * legRadius];
    const bottom = torsoLength + 1.34 * legBoneLength + 1.8 * legRadius;
    const drawLeg = (x) => drawBar({ left: x - legRadius / 2, top, right: x + legRadius / 2, bottom });
    return stackLayers([
        ...SIDES.map((side) => drawLeg(side * (reach - legRadius))),
        drawBar({ left: -reach, top, right: reach, bottom: top + SWING.seatHeight }),
    ]);
}
