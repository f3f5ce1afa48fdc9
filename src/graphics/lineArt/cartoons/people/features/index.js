// The features of a cartoon, in the head space of head/headShape.js. Their sizes are those of measuring/readLikeness.js.
import { getRamp } from '../../../../../utilities/math/series';
import { mapInk, mergeInk } from '../../../../drawing/drawing';
import { positionShape } from '../../../../drawing/shapes';
import { SIDES } from '../../../featureKit/faceSpace';
import { parseCurves } from '../../../layers';
import { createHeadWarp } from '../head/headShape';
import { drawBrow, drawCrowsFeet, drawEye } from './eyes';
import { drawGlasses } from './glasses';
import { drawMouth } from './mouth';

const WRINKLES = 'M-18-29 Q0-33 18-29 M-12-35 Q0-38 12-35';
const SMILE_LINES = 'M13 15 Q22 20 24 30 M-13 15 Q-22 20-24 30';

const positionFills = (fills, origin, scaleX = 1) =>
    fills.map((contours) => contours.map((contour) => positionShape(contour, origin, scaleX)));

/** A child's nose is one arc. An adult's has wings, and a ridge on its far side. */
function drawNose({ noseWidth: x, maturity, turn }, pen) {
    const pathData =
        maturity < 0.7
            ? `M${-x}-2.6 C${-0.7 * x} 2.4 ${0.7 * x} 2.4 ${x}-2.6`
            : `M${1.5 - x}-4.5 C${-x - 2.5}-1 ${-x} 1 ${-0.5 * x} 0.4 Q0 3.4 ${0.5 * x} 0.4 C${x} 1 ${x + 2.5}-1 ${x - 1.5}-4.5
                M3-16 Q3-11 4.6-7.5`;
    const fills = parseCurves(pathData).map((line, index) => pen.drawLine(line, index === 0 ? 1 : 0.65));
    return positionFills(fills, { x: 2 * turn, y: 15 + getRamp(maturity, 0.5, 1) }, turn < 0 ? -1 : 1);
}

/** Returns the ink of the features of a `likeness`. */
export function drawFeatures(likeness, pen) {
    const { eyeX, mouthY, glasses, beard, isSenior } = likeness;
    const drawSide = (side) => [
        ...(glasses?.isTinted ? [] : drawEye(likeness, side, pen)),
        drawBrow(likeness, pen),
        ...(isSenior && !glasses ? drawCrowsFeet(likeness, pen) : []),
    ];
    const fills = [
        ...SIDES.flatMap((side) => positionFills(drawSide(side), { x: side * eyeX, y: 0 }, side)),
        ...drawNose(likeness, pen),
        ...positionFills(drawMouth(likeness, pen), { x: 0, y: mouthY }),
        ...parseCurves(isSenior ? WRINKLES + (beard ? '' : SMILE_LINES) : '').map((line) => pen.drawLine(line, 0.65)),
    ];
    const warpPoint = createHeadWarp(likeness);
    const ink = mergeInk([{ strokes: [], fills }, ...(glasses ? [drawGlasses(glasses, pen)] : [])]);
    return mapInk(ink, (points) => points.map(warpPoint));
}
