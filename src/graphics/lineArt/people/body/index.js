import { subtractFromInk } from '../../../drawing/clipping';
import { createEllipse, getLastPoint, movePoint } from '../../../drawing/shapes';
import { stackLayers, transformLayer } from '../../../drawing/stackLayers';
import { subtractFromLayer } from '../../anatomy/layers';
import { drawArm } from './arms';
import { drawLegs } from './legs';
import { bendArm } from './limb';
import { drawTorso, outlineShirt } from './torso';

/** Returns the Layers of a right `arm` as one, without the round end that would lie on the chest. */
function trimShoulder(arm, gesture, { outfit, build }) {
    const [shoulder, elbow] = bendArm(gesture, build);
    const armpitY = Math.max(shoulder.y + 1.9 * build.radius, elbow.y - 1.2 * build.radius);
    const armhole = outlineShirt(outfit, build).filter(({ y }) => y > 0 && y < armpitY);
    const armpit = movePoint(getLastPoint(armhole), -1.3 * build.radius, 0.6 * build.radius);
    return subtractFromLayer(stackLayers(arm), [[{ x: 0, y: 0 }, { x: armhole[0].x, y: 0 }, ...armhole, armpit]]);
}

/** A sleeve that is seen from the side grows out of the shirt without a line. */
function blendShoulder(arm, gesture, { outfit, build }) {
    const { ink, cover } = stackLayers(arm);
    const cap = createEllipse(gesture.root, 1.2 * build.radius, 1.2 * build.radius);
    return { ink: outfit.sleeves === 'none' ? ink : subtractFromInk(ink, [cap]), cover };
}

/** Splits the Layers of an arm by the `front` of its gesture, which lies before the torso: 'forearm', 'hand' or 'all'. */
function splitArm({ layers, hand }, gesture, plan) {
    const { front } = gesture;
    if (front === 'forearm' || front === 'all') {
        return {
            back: [],
            front: [(front === 'all' ? blendShoulder : trimShoulder)(layers, gesture, plan)],
        };
    }
    return { back: layers, front: front === 'hand' ? [hand] : [] };
}

/**
 * Returns the Layers of a body in the space of builds.js, from back to front: the `trunk` with the limbs, and the
 * `frontArms` that lie in front of it and of whatever it holds.
 */
export function drawBody(plan) {
    const { build, outfit, gestures, stance, isChestHidden } = plan;
    const arms = gestures.map((gesture) => splitArm(drawArm(gesture, outfit, build), gesture, plan));
    const listArmLayers = (name) =>
        arms.flatMap((arm, index) => arm[name].map((layer) => transformLayer(layer, { isMirrored: index === 0 })));
    return {
        trunk: [
            ...drawLegs(stance, outfit, build),
            ...listArmLayers('back'),
            ...drawTorso(outfit, build, isChestHidden),
        ],
        frontArms: listArmLayers('front'),
    };
}
