import { intersectContours } from '../../../../drawing/clipping';
import { getDirection } from '../../../../drawing/curves';
import { stackLayers, transformLayer } from '../../../../drawing/stackLayers';
import { getCorners } from '../../../../photo/rects';
import { createFaceSpace } from '../../../featureKit/faceSpace';
import { mirrorCurve, subtractFromLayer } from '../../../layers';
import { drawArm } from './arms';
import { drawLegs } from './legs';
import { bendArm } from './limb';
import { drawTorso, outlineShirt } from './torso';
import { drawTurnedLegs } from './turned/legs';
import { drawTurnedTorso, joinShoulder } from './turned/torso';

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

/**
 * Splits the Layers of an arm by the `front` of its gesture, which lies before the torso: 'shoulder', 'forearm'
 * or 'hand'.
 */
function splitArm({ layers, hand }, gesture, plan, shirt) {
    if (gesture.front === 'shoulder') {
        return { back: layers, front: [joinShoulder(layers, gesture, plan, shirt)] };
    }
    if (gesture.front === 'forearm') {
        return { back: layers, front: [hideUpperArm(layers, gesture, plan)] };
    }
    return { back: layers, front: gesture.front === 'hand' ? [hand] : [] };
}

/**
 * Returns the Layers of a body in the space of builds.js, from back to front: the `trunk` with the limbs, and the
 * `frontArms` that lie in front of it and of whatever it holds. From the side, the collar lies on the near arm.
 */
export function drawBody(plan) {
    const { build, outfit, gestures, stance, isChestHidden } = plan;
    const { clothes, neck } = stance.isTurned ? drawTurnedTorso(plan) : drawTorso(outfit, build, isChestHidden);
    const arms = gestures.map((gesture) => splitArm(drawArm(gesture, outfit, build), gesture, plan, clothes[0]));
    const listArmLayers = (name) =>
        arms.flatMap((arm, index) => arm[name].map((layer) => transformLayer(layer, { isMirrored: index === 0 })));
    const [backArms, frontArms] = ['back', 'front'].map(listArmLayers);
    return stance.isTurned
        ? {
              trunk: [...backArms, ...drawTurnedLegs(stance, outfit, build), ...clothes],
              frontArms: [...frontArms, ...neck],
          }
        : { trunk: [...drawLegs(stance, outfit, build), ...backArms, ...clothes, ...neck], frontArms };
}
