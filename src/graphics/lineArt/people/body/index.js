import { offsetPolyline } from '../../../drawing/clipping';
import { interpolatePoints } from '../../../drawing/curves';
import { stackLayers, transformLayer } from '../../../drawing/stackLayers';
import { getCorners } from '../../../photo/rects';
import { clipLayer } from '../../anatomy/layers';
import { drawArm } from './arms';
import { drawBall, isBall } from './balls';
import { drawLegs } from './legs';
import { bendLimb } from './limb';
import { drawBench, drawGuitar, drawSwing } from './props';
import { drawTorso } from './torso';

/** An arm that reached farther behind a neighbor would come out on their other side. */
const MAX_EMBRACE = 85;

/** Returns the part of the Layer `arm` from its elbow on. */
function selectForearm(arm, { angles }, { shoulder, armBoneLength, radius }) {
    const [, elbow, wrist] = bendLimb(shoulder, angles, armBoneLength);
    const bone = [0.6, 2].map((share) => interpolatePoints(elbow, wrist, share));
    return clipLayer(arm, offsetPolyline(bone, 1.5 * radius));
}

function shortenEmbrace(arm, { shoulderX, torsoLength }) {
    const reach = shoulderX + MAX_EMBRACE;
    return clipLayer(arm, [getCorners({ x: -reach, y: 0, width: 2 * reach, height: 2 * torsoLength })]);
}

function locateGrip({ angles }, { shoulder, armBoneLength }) {
    const [, elbow, wrist] = bendLimb(shoulder, angles, armBoneLength);
    return interpolatePoints(elbow, wrist, 1.35).x;
}

/** Returns the Layers of a `body` and of its `backdrop`, which lies behind neighbors too, in the space of builds.js. */
export function drawBody({ build, outfit, gestures, stance, prop, isBust }) {
    const placeArm = (layer, index) => transformLayer(layer, { isMirrored: index === 0 });
    const arms = gestures.map((gesture) => stackLayers(drawArm(gesture, outfit, build)));
    const selectArms = (isBehind) =>
        arms.map(placeArm).filter((_, index) => Boolean(gestures[index].isBehind) === isBehind);
    const backdrop = stackLayers([
        ...(prop === 'swing' ? [drawSwing(locateGrip(gestures[1], build), build)] : []),
        ...(prop === 'bench' ? [drawBench(build)] : []),
        ...selectArms(true).map((arm) => shortenEmbrace(arm, build)),
    ]);
    const legs = drawLegs(stance, outfit, build);
    const body = stackLayers([
        ...(isBall(prop) ? [drawBall(prop, legs)] : []),
        ...legs,
        ...selectArms(false),
        ...drawTorso(outfit, build, isBust || prop === 'guitar'),
        ...(prop === 'guitar' ? [drawGuitar(build)] : []),
        ...gestures.flatMap((gesture, index) =>
            gesture.isInFront ? [placeArm(selectForearm(arms[index], gesture, build), index)] : [],
        ),
    ]);
    return { backdrop, body };
}
