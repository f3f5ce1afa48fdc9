import { getRamp } from '../../../../../utilities/math/series';
import { intersectContours, subtractFromInk } from '../../../../drawing/clipping';
import { getDirection } from '../../../../drawing/curves';
import { stackLayers, transformLayer } from '../../../../drawing/stackLayers';
import { getCorners } from '../../../../photo/rects';
import { createFaceSpace } from '../../../featureKit/faceSpace';
import { mirrorCurve, subtractFromLayer } from '../../../layers';
import { mapLayers } from '../../figure';
import { drawArm } from './arms';
import { drawLegs } from './legs';
import { bendArm } from './limb';
import { drawTorso, outlineShirt } from './torso';
import { drawTurnedLegs } from './turned/legs';
import { createTorsoPlacer } from './turned/stances';

/** Returns the Layers of a right `arm` as one, without the part of the upper arm that lies behind the torso. */
function hideUpperArm(arm, gesture, { outfit, build }) {
    const [shoulder, elbow, wrist] = bendArm(gesture, build);
    const [up, down] = [shoulder, wrist].map((end) => getDirection(elbow, end));
    // The line that halves the elbow's angle parts the two bones.
    const normal = getDirection(down, up);
    const reach = 3 * build.armBoneLength;
    const upperSide = getCorners({ x: -reach, y: 0, width: 2 * reach, height: reach }).map(
        createFaceSpace({ origin: elbow, down: normal, scale: 1 }).toPicture,
    );
    const torso = mirrorCurve(outlineShirt(outfit, build));
    return subtractFromLayer(stackLayers(arm), intersectContours([torso], [upperSide]));
}

/** Returns the Layers of the near `arm` of a turned stance as one, without a line between its shoulder and the chest. */
function joinShoulder(arm, gesture, { outfit, build }, shirt) {
    const { ink, cover } = stackLayers(arm);
    const [shoulder, elbow] = bendArm(gesture, build);
    const { toPicture } = createFaceSpace({
        origin: shoulder,
        down: getDirection(shoulder, elbow),
        scale: build.radius,
    });
    const innerSide = getCorners({ x: -2, y: -2, width: 1.8, height: 2.3 }).map(toPicture);
    return {
        ink:
            outfit.sleeves === 'none' || gesture.angles[0] > 70
                ? ink
                : subtractFromInk(ink, intersectContours([innerSide], shirt.cover)),
        cover,
    };
}

/**
 * Splits the Layers of an arm by the `front` of its gesture, which lies before the torso: 'shoulder', 'arm',
 * 'forearm' or 'hand'.
 */
function splitArm({ layers, hand }, gesture, plan, shirt) {
    if (gesture.front === 'shoulder') {
        return { back: layers, front: [joinShoulder(layers, gesture, plan, shirt)] };
    }
    if (gesture.front === 'forearm') {
        return { back: layers, front: [hideUpperArm(layers, gesture, plan)] };
    }
    return { back: layers, front: { arm: layers, hand: [hand] }[gesture.front] ?? [] };
}

/** A torso that is seen from the side is narrower, and its middle lies toward its front. */
function turnTorso(layers, { stance, build: { shoulderX, radius } }) {
    const placePoint = createTorsoPlacer(stance);
    return mapLayers(layers, ({ x, y }) => {
        const depth = Math.max(0, 1 - (x / (1.2 * shoulderX)) ** 2) * getRamp(y, -radius, 2 * radius);
        const droop =
            (0.75 + Math.max(0, stance.torsoAngle) / 60) *
            radius *
            getRamp(Math.abs(x), 0.7 * shoulderX, 1.1 * shoulderX) *
            getRamp(y, 4 * radius, radius);
        return placePoint({ x: 0.88 * x + 0.24 * shoulderX * depth, y: Math.max(y + droop, -2.2 * radius) });
    });
}

/**
 * Returns the Layers of a body in the space of builds.js, from back to front: the `trunk` with the limbs, and the
 * `frontArms` that lie in front of it and of whatever it holds.
 */
export function drawBody(plan) {
    const { build, outfit, gestures, stance, isChestHidden } = plan;
    const frontTorso = drawTorso(outfit, build, isChestHidden);
    const torso = stance.isTurned ? turnTorso(frontTorso, plan) : frontTorso;
    const arms = gestures.map((gesture) => splitArm(drawArm(gesture, outfit, build), gesture, plan, torso[0]));
    const listArmLayers = (name) =>
        arms.flatMap((arm, index) => arm[name].map((layer) => transformLayer(layer, { isMirrored: index === 0 })));
    return {
        trunk: [
            ...(stance.isTurned ? drawTurnedLegs : drawLegs)(stance, outfit, build),
            ...listArmLayers('back'),
            ...torso,
        ],
        frontArms: listArmLayers('front'),
    };
}
