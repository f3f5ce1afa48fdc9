import { transformLayer } from '../../../drawing/stackLayers';
import { createLayer } from '../../anatomy/layers';
import { drawHand, HAND_RADIUS } from './hands';
import { bendLimb, outlineHem, outlineTube, shortenLimb } from './limb';

/** From the shoulder, in radii of the build. */
const RADII = { skin: [1.05, 0.98, 0.86, 0.8, 0.62], short: [1.12, 1.22], long: [1.12, 1.14, 1.08, 1, 0.8] };

function drawSleeve(arm, length, radius) {
    const sleeve = length === 'short' ? shortenLimb(arm, 0.56) : arm;
    const radii = RADII[length].map((share) => share * radius);
    const cuff = outlineHem(sleeve, 1.4 * radius, (length === 'short' ? 0.45 : 0.65) * radius);
    return createLayer(outlineTube(sleeve, radii), { trims: [cuff] });
}

/** Returns the Layers of a right arm in a `gesture` of gestures.js, from back to front. */
export function drawArm({ angles, hand }, { sleeves }, { shoulder, armBoneLength, radius }) {
    const arm = bendLimb(shoulder, angles, armBoneLength);
    const skin = outlineTube(
        arm,
        RADII.skin.map((share) => share * radius),
    );
    return [
        ...(sleeves === 'long' ? [] : [createLayer(skin)]),
        transformLayer(drawHand(hand), {
            ...arm[2],
            angle: -angles[1],
            scale: radius / HAND_RADIUS,
            isMirrored: hand === 'spread',
        }),
        ...(sleeves === 'none' ? [] : [drawSleeve(arm, sleeves, radius)]),
    ];
}
