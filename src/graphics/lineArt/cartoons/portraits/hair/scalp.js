// Hair is measured and drawn relative to the bare head of measuring/shapeHead.js. Angles are in degrees, clockwise from
// up.
import { createRange, interpolateValues } from '../../../../../utilities/math/series';

export const CROWN_ANGLES = createRange(-105, 105, 15);
/** From the left temple to the right one. */
export const HAIRLINE_ANGLES = createRange(-90, 90, 10);

/** As a share of the way from the brow to the top of the skull. */
const FOREHEAD_SHARE = 0.5;
/** Below 1, a curve is squarer than an ellipse. */
const ROUNDNESS = { skull: 0.94, forehead: 0.8 };

function getUnitPoint(angle, roundness) {
    const radians = (angle * Math.PI) / 180;
    const [x, y] = [Math.sin(radians), -Math.cos(radians)].map(
        (value) => Math.sign(value) * Math.abs(value) ** roundness,
    );
    return { x, y };
}

export function locateOnSkull({ skull }, angle, thickness) {
    const { x, y } = getUnitPoint(angle, ROUNDNESS.skull);
    return { x: skull.x + x * (skull.radiusX + thickness), y: skull.y + y * (skull.radiusY + thickness) };
}

/** Returns the point that lies `drop` inside the hairline of a bare forehead. */
export function locateOnForehead({ skull, temples, brow }, angle, drop) {
    const { x, y } = getUnitPoint(angle, ROUNDNESS.forehead);
    const temple = temples[angle < 0 ? 0 : 1];
    const middleX = interpolateValues(brow.x, skull.x, 0.3);
    const height = temple.y - interpolateValues(brow.y, skull.y - skull.radiusY, FOREHEAD_SHARE);
    return { x: middleX + x * (Math.abs(temple.x - middleX) - drop), y: temple.y + y * (height - drop) };
}

export const outlineBareForehead = (head) => HAIRLINE_ANGLES.map((angle) => locateOnForehead(head, angle, 0));
