// The model also guesses the joints behind a phone or a sleeve. The map of skin tells which ones show.
import { getDirection, getDistance, interpolatePoints } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { getBoundingRect, getCenter, getLongEdge } from '../../photo/rects';
import { FINGERS, MIDDLE_KNUCKLE, WRIST } from '../../subject/hands/joints';
import { createFaceSpace } from '../featureKit/faceSpace';
import { PATCH_AREA } from '../featureKit/patch';
import { readParts } from '../featureKit/readParts';

const PATCH_PIXEL_SIZE = 96;
/** Low, because the model blurs thin fingers. */
const MIN_SKIN_PROBABILITY = 0.3;
// An arm is looked for this many finger widths from the wrist, at these angles to the hand's axis, in radians.
const ARM_DISTANCE = 1.9;
const ARM_BENDS = [-1.1, -0.55, 0, 0.55, 1.1];

function listArmPoints(joints, fingerWidth) {
    // A hand that points at the camera hides its arm.
    if (getDistance(joints[MIDDLE_KNUCKLE], joints[WRIST]) < ARM_DISTANCE * fingerWidth) {
        return [];
    }
    const { x, y } = getDirection(joints[MIDDLE_KNUCKLE], joints[WRIST]);
    const distance = ARM_DISTANCE * fingerWidth;
    return ARM_BENDS.map((bend) => Math.atan2(y, x) + bend).map((angle) =>
        movePoint(joints[WRIST], distance * Math.cos(angle), distance * Math.sin(angle)),
    );
}

/** The end of a finger that curls back is hidden by the finger itself, or would be a knot of lines in front of it. */
function countUnfoldedBones(joints, finger) {
    const [base, ...ends] = finger.map((index) => joints[index]);
    const isFolded = (end, index) => index > 0 && getDistance(base, end) < getDistance(base, ends[index - 1]);
    return ends.some(isFolded) ? ends.findIndex(isFolded) : ends.length;
}

/** A middle finger that is drawn longer than both its neighbors would be a rude gesture. */
function limitMiddleFinger([thumb, index, middle, ring, little]) {
    return [thumb, index, Math.min(middle, Math.max(index, ring)), ring, little];
}

function createSkinTest(picture, joints, renderer) {
    const bounds = getBoundingRect(joints);
    const scale = (2 * getLongEdge(bounds)) / PATCH_AREA.size;
    const space = createFaceSpace({ origin: getCenter(bounds), down: { x: 0, y: 1 }, scale });
    const { getFace, getBody } = readParts(renderer, picture, space, PATCH_PIXEL_SIZE);
    return (point) => {
        const { x, y } = space.fromPicture(point);
        return getFace(x, y) + getBody(x, y) > MIN_SKIN_PROBABILITY;
    };
}

/** `boneCounts` tells for each of FINGERS how many of its three bones, from the base, lead to the last that shows. */
export function findVisibleParts(picture, { joints, fingerWidth }, renderer) {
    const isSkin = createSkinTest(picture, joints, renderer);
    const isSkinOnAxis = (share) => isSkin(interpolatePoints(joints[WRIST], joints[MIDDLE_KNUCKLE], share));

    function countVisibleBones(finger) {
        const boneCenters = finger
            .slice(1, 1 + countUnfoldedBones(joints, finger))
            .map((index) => interpolatePoints(joints[index - 1], joints[index], 0.5));
        return boneCenters.map(isSkin).lastIndexOf(true) + 1;
    }
    return {
        boneCounts: limitMiddleFinger(FINGERS.map(countVisibleBones)),
        hasPalm: [0.25, 0.5, 0.8].filter(isSkinOnAxis).length > 1,
        hasBareArm: listArmPoints(joints, fingerWidth).some(isSkin),
    };
}
