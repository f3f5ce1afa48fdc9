import { findBest } from '../../../../utilities/math/series';
import { createFaceSpace } from '../../featureKit/faceSpace';
import { EYE_DISTANCE, locateHead, SIDES } from '../headSpace';
import { rateUsualEars } from './fitPointedEars';
import { createEdgeReader } from './supportMap';

/** Returns `pet` with a face of `size` around the same nose, tilted clockwise by `angle` degrees. */
function createPose(pet, size, angle) {
    const radians = (angle * Math.PI) / 180;
    const down = { x: -Math.sin(radians), y: Math.cos(radians) };
    const { toPicture } = createFaceSpace({ origin: pet.nose, down, scale: (1.1 * size) / EYE_DISTANCE });
    return { ...pet, size, angle, eyes: SIDES.map((side) => toPicture({ x: (side * EYE_DISTANCE) / 2, y: -25 })) };
}

/**
 * The dark insides of a cat's ears can look more like eyes than its closed eyes do. Returns a cat whose eyes the
 * detector did not see in the pose that puts its ears on the most edges.
 */
export function alignToEars(cat, supportMap) {
    const poses = [0.65, 0.8, 1].flatMap((share) =>
        [-25, 0, 25].map((angle) => createPose(cat, share * cat.size, angle)),
    );
    return findBest([cat, ...poses], (pose) => {
        const head = locateHead(pose);
        return rateUsualEars(head.eyePoints, createEdgeReader(supportMap, head.space));
    }).item;
}
