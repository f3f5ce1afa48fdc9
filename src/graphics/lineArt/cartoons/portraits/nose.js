// Nostrils and a ridge make a face coarse and old, so a nose is one soft curve between its two wings.
import { interpolateValues } from '../../../../utilities/math/series';
import { createArch, getCentroid, positionShape } from '../../../drawing/shapes';
import { NOSE_BASE, selectPoints } from '../../faces/landmarks';
import { WEIGHTS } from '../../faces/lineStyle';
import { parseCurve } from '../../layers';

// Both are of the right side.
const WING = 'M-0.8-4.2 Q1.6-1.6-0.6 0.4';
const RIDGE = 'M0.5-19 Q0.5-13 3-7.5';
/** The drawn share of its width, for an adult and a baby. */
const WIDTH_SHARES = [0.78, 0.64];
/** An adult's nose gets a ridge on its far side from this many degrees of yaw. */
const MIN_RIDGE_YAW = 9;

export function drawNose({ landmarks, visibleSides, youth, yaw }, pen) {
    const base = landmarks[NOSE_BASE];
    const y = base.y - 2;
    const offsets = visibleSides.map(
        ({ noseWing }) =>
            (getCentroid(selectPoints(landmarks, noseWing)).x - base.x) * interpolateValues(...WIDTH_SHARES, youth),
    );
    const tip = createArch(...offsets.map((offset) => ({ x: base.x + 0.62 * offset, y })), { sag: 2.2 });
    const wings = offsets.map((offset, index) =>
        positionShape(parseCurve(WING), { x: base.x + offset, y }, visibleSides[index].direction),
    );
    const ridges =
        youth < 0.2 && Math.abs(yaw) > MIN_RIDGE_YAW
            ? [positionShape(parseCurve(RIDGE), { x: base.x, y }, Math.sign(yaw))]
            : [];
    return [
        pen.drawLine(tip, WEIGHTS.bold),
        ...[...wings, ...ridges].map((line) => pen.drawLine(line, WEIGHTS.regular)),
    ];
}
