// Every part of a head is drawn for a child who faces the viewer, and then warped. In that head space the eyes lie at
// y = 0, the ears at x = ±50, the chin at y = 50 and the top of the skull at y = -66.
import { getRamp } from '../../../../../utilities/math/series';
import { reverseCurve } from '../../../../drawing/shapes';
import { transformLayer } from '../../../../drawing/stackLayers';
import { SIDES } from '../../../featureKit/faceSpace';
import { drawTemplate, flipCurve, parseCurve } from '../../../layers';

const EAR = { edge: 'M44-2 C52-12 63-8 62 4 C61 14 54 21 42 19', folds: 'M51 3 Q58-5 56 6 Q55 11 51 13' };
/** How far the middle of the face moves in a full turn, and the distance from it at which nothing does. */
const TURN = { shift: 11, radius: 56 };

/** Returns the edge of a face from its right ear around the chin to its left one. `jaw` is 0 if pointed, 1 if square. */
export function outlineJaw({ jaw }) {
    const half = parseCurve(`M50 2 C${50 + 2 * jaw} ${24 + 14 * jaw} ${22 + 10 * jaw} 50 0 50`);
    return [...half, ...reverseCurve(flipCurve(half)).slice(1)];
}

/** The far ear of a turned head goes behind its cheek. */
export const drawEars = ({ turn }) =>
    SIDES.map((side) =>
        transformLayer(drawTemplate(EAR), { x: -5 * side * Math.max(0, side * turn), isMirrored: side < 0 }),
    );

/** Returns the function that turns a point of head space, and narrows and lengthens the head to a `likeness`. */
export function createHeadWarp({ turn, faceWidth, faceLength }) {
    return ({ x, y }) => {
        const depth = Math.max(0, 1 - (x / TURN.radius) ** 2) * getRamp(y, 110, 20) * getRamp(y, -110, -30);
        return { x: faceWidth * (x + turn * TURN.shift * depth), y: y * (1 + (faceLength - 1) * getRamp(y, -30, 30)) };
    };
}
