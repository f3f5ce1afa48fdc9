import { getRamp } from '../../../../../../utilities/math/series';
import { intersectContours, subtractFromInk } from '../../../../../drawing/clipping';
import { getDirection } from '../../../../../drawing/curves';
import { stackLayers } from '../../../../../drawing/stackLayers';
import { getCorners } from '../../../../../photo/rects';
import { createFaceSpace } from '../../../../featureKit/faceSpace';
import { mapLayers } from '../../../figure';
import { bendArm } from '../limb';
import { drawTorso } from '../torso';
import { createTorsoPlacer, isLevel } from './stances';

/** An arm across the chest would leave only scraps of a print or of quilting, and a level torso hides its collar. */
function simplifyOutfit({ outfit, stance, isChestHidden }) {
    const { pattern, outerwear } = outfit;
    if (isLevel(stance)) {
        return { ...outfit, outerwear: null, collar: 'band' };
    }
    return isChestHidden
        ? {
              ...outfit,
              pattern: pattern === 'stripes' ? pattern : 'plain',
              outerwear: outerwear === 'coat' ? null : outerwear,
          }
        : outfit;
}

/**
 * Returns the Layers of the `clothes` and the `neck` of a turned `plan`. From the side, they are narrower, with round
 * shoulders, and with their middle toward the front.
 */
export function drawTurnedTorso(plan) {
    const { stance, build, isChestHidden } = plan;
    const { shoulderX, radius } = build;
    const placePoint = createTorsoPlacer(stance);
    const droop = (0.6 + Math.max(0, stance.torsoAngle) / 70) * radius;

    function turnPoint({ x, y }) {
        const depth = Math.max(0, 1 - (x / (1.2 * shoulderX)) ** 2) * getRamp(y, -radius, 2 * radius);
        const shoulderShare =
            getRamp(Math.abs(x), 0.7 * shoulderX, 1.1 * shoulderX) * getRamp(y, 3 * radius, radius / 2);
        return placePoint({
            x: (0.88 - 0.16 * shoulderShare) * x + 0.24 * shoulderX * depth,
            // A neck that leans would show beside the head.
            y: Math.max(y + droop * shoulderShare, -2.2 * radius),
        });
    }

    const { clothes, neck } = drawTorso(simplifyOutfit(plan), build, isChestHidden || isLevel(stance));
    return { clothes: mapLayers(clothes, turnPoint), neck: isLevel(stance) ? [] : mapLayers(neck, turnPoint) };
}

/** Returns the Layers of the near `arm` as one, without a line between its shoulder and the Layer of the `shirt`. */
export function joinShoulder(arm, gesture, { outfit, build }, shirt) {
    const { ink, cover } = stackLayers(arm);
    const [shoulder, elbow] = bendArm(gesture, build);
    const space = createFaceSpace({ origin: shoulder, down: getDirection(shoulder, elbow), scale: build.radius });
    const cap = getCorners({ x: -2, y: -2, width: 4, height: 2.3 }).map(space.toPicture);
    return {
        ink: outfit.sleeves === 'none' ? ink : subtractFromInk(ink, intersectContours([cap], shirt.cover)),
        cover,
    };
}
