// The space of a measured person has its origin between the shoulders, y pointing to the hips, and the units of a face
// space.
import { clamp } from '../../../../utilities/clamp';
import { getRamp } from '../../../../utilities/math/series';
import { getDirection, getDistance } from '../../../drawing/curves';
import { getCentroid } from '../../../drawing/shapes';
import { createFaceSpace, FACE_SIZE } from '../../featureKit/faceSpace';
import { findHat } from './findHat';
import { findHeldThing } from './findHeldThing';
import { findPose } from './findPose';
import { createReaders } from './photoReaders';
import { rateAsChild } from './rateAsChild';

/** From a baby to a tall adult. */
const TORSO_LENGTHS = [150, 340];
/** In pixels of the photo. Below this width of a face, its head is too blurred to fill a page. */
const MIN_SHARP_FACE_WIDTH = 105;

export const isBaby = ({ maturity }) => maturity < 0.3;

export const isAsleep = (person) =>
    isBaby(person) &&
    person.portrait.eyes.some(({ isOpen, isLaughing }) => !isOpen && !isLaughing) &&
    person.portrait.youth === 1;

export const showsKnee = ({ legs, isInPicture }) => legs.some(([, knee]) => isInPicture(knee));

export const isChild = ({ maturity }) => maturity < 0.58;

/**
 * Returns the person of a `portrait` as the photo shows them, in their `space`: the `arms` and `legs` from left to
 * right, the `torsoLength` as seen and the `stature` that it has upright, the `radius` of an upper arm, and the readers
 * of photoReaders.js.
 */
export function measurePerson(portrait, results) {
    const { poses, image, width, faces, classes } = results.picture;
    const pose = findPose(portrait, poses);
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
    const childRating = rateAsChild(portrait.detectedFace, getDistance(top, base), pose.isGuessed);
    const { garments } = portrait.detectedFace;
    const person = {
        ...createReaders(space, results),
        portrait,
        hat: findHat(portrait, results),
        // Only the view of the whole subject shows a skirt.
        garments: faces.length === 1 ? { ...garments, dress: Math.max(garments.dress, classes.dress) } : garments,
        space,
        arms,
        legs,
        torsoLength,
        stature,
        radius: 12 + 0.062 * stature,
        maturity: 0.78 - 0.4 * childRating - 0.35 * portrait.youth + 0.22 * getRamp(stature, 170, 290),
        isGuessed: pose.isGuessed,
        isSharp: (portrait.detectedFace.bounds.width * image.width()) / width > MIN_SHARP_FACE_WIDTH,
    };
    return { ...person, heldThing: findHeldThing(person, results.picture) };
}
