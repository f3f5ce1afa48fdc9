// The space of a measured person has its origin between the shoulders, y pointing to the hips, and the units of a face
// space.
import { clamp } from '../../../../../utilities/clamp';
import { getDirection, getDistance } from '../../../../drawing/curves';
import { getCentroid } from '../../../../drawing/shapes';
import { isChild } from '../../../../subject/classes/classifyFaces';
import { createFaceSpace, FACE_SIZE } from '../../../featureKit/faceSpace';
import { detectHairBow, detectHeadband, findHat } from './findHat';
import { findHeldThing } from './findHeldThing';
import { findPose } from './findPose';
import { locateHead } from './locateHead';
import { createReaders } from './photoReaders';

/** From a baby to a tall adult. */
const TORSO_LENGTHS = [150, 340];

export const showsKnee = ({ legs, isInPicture, isOnSubject }) =>
    legs.some(([, knee]) => isInPicture(knee) && isOnSubject(knee));

/**
 * Returns the person of a `detectedFace` as the photo shows them: their `head`, and in their `space` the `arms` and `legs`
 * from left to right, the `torsoLength` as seen and the `stature` that it has upright, the `radius` of an upper arm, and
 * the readers of photoReaders.js.
 */
export function measurePerson(detectedFace, results, renderer) {
    const { poses, faces, classes } = results.picture;
    const { garments, maturity, pixelCount } = detectedFace;
    const head = locateHead(detectedFace, results.picture, renderer);
    const pose = findPose(head, poses);
    const [top, base] = [pose.arms, pose.legs].map((limbs) => getCentroid(limbs.map(([root]) => root)));
    const space = createFaceSpace({ origin: top, down: getDirection(top, base), scale: pose.faceSize / FACE_SIZE });
    const [arms, legs] = [pose.arms, pose.legs].map((limbs) =>
        limbs
            .map((joints) => joints.map((joint) => ({ ...joint, ...space.fromPicture(joint) })))
            .sort(([first], [second]) => first.x - second.x),
    );
    const torsoLength = getDistance(top, base) / space.scale;
    // A torso that leans toward the camera is as long as its shoulders suggest.
    const stature = clamp(Math.max(torsoLength, 1.35 * getDistance(arms[0][0], arms[1][0])), ...TORSO_LENGTHS);
    const hat = findHat(head, pixelCount, results);
    const person = {
        ...createReaders(space, results),
        detectedFace,
        head,
        hat,
        hasHairBow: !hat && isChild(detectedFace) && detectHairBow(head, results),
        hasHeadband: !hat && detectHeadband(head, results),
        // Only the view of the whole subject shows a skirt, or snow.
        garments: {
            ...garments,
            winter: classes.winter,
            ...(faces.length === 1 && { dress: Math.max(garments.dress, classes.dress) }),
        },
        space,
        arms,
        legs,
        torsoLength,
        stature,
        radius: 12 + 0.062 * stature,
        maturity,
        isGuessed: pose.isGuessed,
        pixelCount,
    };
    return { ...person, heldThing: findHeldThing(person, results.picture) };
}
