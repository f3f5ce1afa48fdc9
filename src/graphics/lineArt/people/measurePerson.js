// The space of a person has its origin between the shoulders, y pointing to the hips, and the units of a face space.
import { clamp } from '../../../utilities/clamp';
import { getMedian } from '../../../utilities/math/series';
import { getBounds, getDirection, getDistance, interpolatePoints } from '../../drawing/curves';
import { getCentroid } from '../../drawing/shapes';
import { PART_CHANNELS } from '../../subject/segmentPeople';
import { createFaceSpace, FACE_SIZE, SIDES } from '../featureKit/faceSpace';
import { sampleColor, samplePart, toWorkingPixels } from '../workingPixels';
import { measureReach } from './bodyPart';
import { completeArms, completeLegs } from './completeLimbs';
import { findPose } from './findPose';
import { rateAsChild } from './rateAsChild';

/** From a baby to a tall adult. */
const TORSO_LENGTHS = [150, 340];

/** Returns how much wider than `usualRadius` the silhouette shows the first bones of `limbs`. */
function measureLooseness(limbs, usualRadius, isOnSubject) {
    const maxRadius = 1.8 * usualRadius;
    const radii = limbs.flatMap(([start, end]) => {
        const { x, y } = getDirection(start, end);
        const normals = SIDES.map((side) => ({ x: side * y, y: -side * x }));
        const measureRadius = (point) =>
            Math.min(...normals.map((normal) => measureReach(isOnSubject, point, normal, maxRadius)));
        return [0.3, 0.6, 0.9].map((share) => measureRadius(interpolatePoints(start, end, share)));
    });
    return clamp((getMedian(radii.filter((radius) => radius > 0 && radius < maxRadius)) ?? 0) / usualRadius, 1, 1.2);
}

/** Returns functions that read the photo at a point of `space`. */
function createReaders(space, isInSilhouette, results) {
    const convertPoint = (point) => toWorkingPixels([space.toPicture(point)], results.size)[0];
    const isPart = (part, point) => samplePart(results, part, convertPoint(point)) > 0.4;
    const isOnSubject = (point) => isInSilhouette(space.toPicture(point));
    return {
        isOnSubject,
        isSkin: (point) => isPart('body', point),
        isCloth: (point) => isOnSubject(point) && !Object.keys(PART_CHANNELS).some((part) => isPart(part, point)),
        getColor: (point) => sampleColor(results, convertPoint(point)),
    };
}

/**
 * Returns the person of a `portrait` in their `space`: the `arms` and `legs` from left to right, the `torsoLength` as
 * seen and the `stature` that it has upright, the `radius` of an upper arm, the `looseness` of sleeves and trousers,
 * the `head`, and readers of the photo.
 */
export function measurePerson(portrait, isInSilhouette, results) {
    const pose = findPose(portrait, results.picture.poses);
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
    const radius = 12 + 0.062 * stature;
    const person = {
        space,
        arms,
        legs,
        torsoLength,
        stature,
        radius,
        ...createReaders(space, isInSilhouette, results),
    };
    const chinY = getBounds(portrait.contour.map(space.fromPicture)).bottom;
    return {
        ...person,
        portrait,
        hasNeighbor: results.portraits.some(
            (other) => other !== portrait && Math.abs(space.fromPicture(other.space.origin).x) < 2.2 * FACE_SIZE,
        ),
        childRating: rateAsChild(portrait, results.picture.faces, getDistance(top, base)),
        isGuessed: pose.isGuessed,
        arms: completeArms(person, results.picture.hands),
        legs: completeLegs(person, results.picture.height),
        looseness: {
            arm: measureLooseness(arms, 1.1 * radius, person.isOnSubject),
            leg: measureLooseness(legs, 1.6 * radius, person.isOnSubject),
        },
        head: { ...space.fromPicture(portrait.space.origin), chinY },
    };
}
