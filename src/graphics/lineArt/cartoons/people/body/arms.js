import { clamp } from '../../../../../utilities/clamp';
import { getRamp } from '../../../../../utilities/math/series';
import { transformLayer } from '../../../../drawing/stackLayers';
import { createLayer, mapLayer } from '../../../layers';
import { createPlacer } from '../../figure';
import { drawHand, HAND_RADIUS } from './hands';
import { bendArm, outlineHem, outlineTube, shortenLimb } from './limb';

/** From the shoulder, in radii of the build. */
const RADII = { skin: [1.05, 0.98, 0.86, 0.8, 0.62], short: [1.12, 1.22], long: [1.12, 1.14, 1.08, 1, 0.8] };
/** In degrees. More would crumple the thumb, so the whole hand turns by the rest. */
const MAX_WRIST_BEND = 32;

function drawSleeve(arm, { sleeves: length, pattern }, radius) {
    const sleeve = length === 'short' ? shortenLimb(arm, 0.56) : arm;
    const radii = RADII[length].map((share) => share * radius);
    const cuff = outlineHem(sleeve, 1.4 * radius, (length === 'short' ? 0.45 : 0.65) * radius);
    const stripes = (pattern === 'stripes' ? [0.02, 0.25] : []).map((share) =>
        outlineHem(shortenLimb(arm, share), 1.4 * radius),
    );
    return createLayer(outlineTube(sleeve, radii), { trims: [cuff, ...stripes] });
}

/** Turns the Layer of a `hand` clockwise by `angle` degrees, except at its wrist, which must still meet the arm. */
function bendWrist(hand, angle) {
    const bend = clamp(angle, -MAX_WRIST_BEND, MAX_WRIST_BEND);
    const turnPoint = (point) => createPlacer({ angle: angle - bend * getRamp(point.y, HAND_RADIUS, -1) })(point);
    return angle === 0 ? hand : mapLayer(hand, turnPoint);
}

/** Returns the `layers` of a right arm in a `gesture` of gestures.js, and the `hand` among them. */
export function drawArm(gesture, outfit, build) {
    const { angles, hand, wristAngle = angles[1], isThumbOut = hand === 'spread' } = gesture;
    const { radius } = build;
    const { sleeves } = outfit;
    const arm = bendArm(gesture, build);
    const skin = outlineTube(
        arm,
        RADII.skin.map((share) => share * radius),
    );
    const straightHand = transformLayer(drawHand(hand), { isMirrored: isThumbOut });
    const handLayer = transformLayer(bendWrist(straightHand, angles[1] - wristAngle), {
        ...arm[2],
        angle: -angles[1],
        scale: radius / HAND_RADIUS,
    });

    return {
        hand: handLayer,
        layers: [
            ...(sleeves === 'long' ? [] : [createLayer(skin)]),
            handLayer,
            ...(sleeves === 'none' ? [] : [drawSleeve(arm, outfit, radius)]),
        ],
    };
}
