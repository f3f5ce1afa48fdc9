// A mouth is drawn from between its corners.
import { intersectContours } from '../../../../drawing/clipping';
import { reverseCurve } from '../../../../drawing/shapes';
import { TAPERS } from '../../../faces/lineStyle';
import { addFlippedCurve, parseCurve } from '../../../layers';

/** An opening that leaves less below the teeth shows no tongue. */
const MIN_TONGUE_ROOM = 5;
const TEETH_HEIGHT = 4.6;

/** Returns the curve between the corners at ±`x` whose middle hangs at `y`. */
const createLip = (x, y, roundness = 0.5) =>
    parseCurve(`M${-x} 0 C${-roundness * x} ${y / 0.75} ${roundness * x} ${y / 0.75} ${x} 0`);

/** The dark of the mouth lies between the teeth and the tongue, which both stay white. */
function drawThroat(contour, { mouthWidth: x, showsTeeth }, top, bottom) {
    const teethY = showsTeeth ? top + TEETH_HEIGHT : top - 1;
    if (bottom - teethY < MIN_TONGUE_ROOM) {
        return [];
    }
    const tongueY = bottom - 0.55 * (bottom - teethY);
    const dark =
        parseCurve(`M${-x} ${teethY - top - 1} Q0 ${teethY + top + 1} ${x} ${teethY - top - 1} V${bottom} H${0.62 * x}
        C${0.5 * x} ${tongueY - 1.5} ${-0.5 * x} ${tongueY - 1.5} ${-0.62 * x} ${bottom} H${-x}`);
    return [intersectContours([contour], [dark])];
}

function drawLips(x, top, bottom, pen) {
    const upperLip = parseCurve(`M${-x} 0 Q${-0.5 * x} ${top - 4.4} -3 ${top - 4.4} L0 ${top - 3.4} L3 ${top - 4.4}
        Q${0.5 * x} ${top - 4.4} ${x} 0`);
    return [upperLip, createLip(x, bottom + 4.8, 0.65)].map((lip) => pen.drawLine(lip, 0.7, TAPERS.bluntEnds));
}

/** Returns the fills of a smile. */
export function drawMouth(likeness, pen) {
    const { mouthWidth: x, mouthOpening, smile, hasLips, maturity } = likeness;
    const top = mouthOpening > 0 ? 1 + 1.6 * smile : (hasLips ? 0.75 : 1) * (3.6 + 2.6 * smile);
    const bottom = top + mouthOpening;
    const [upper, lower] = [createLip(x, top), createLip(x, bottom, 0.78)];
    const dimples =
        smile > 0.5 && !hasLips ? addFlippedCurve(parseCurve(`M${x - 1.6}-2 Q${x + 1}-1.4 ${x + 2.2} 1.2`)) : [];
    const chinLines = maturity > 0.7 && !hasLips ? [parseCurve(`M-5 ${bottom + 4.4} q5 2 10 0`)] : [];
    return [
        pen.drawLine(upper, 1.1, TAPERS.bluntEnds),
        ...(mouthOpening > 0
            ? [
                  pen.drawLine(lower, 1, TAPERS.bluntEnds),
                  ...drawThroat([...upper, ...reverseCurve(lower)], likeness, top, bottom),
              ]
            : []),
        ...(hasLips ? drawLips(x, top, bottom, pen) : []),
        ...[...dimples, ...chinLines].map((line) => pen.drawLine(line, 0.8)),
    ];
}
