import { getDirection, getDistance } from '../../../../drawing/curves';
import { createShape, getCentroid, movePoint } from '../../../../drawing/shapes';
import { createFaceSpace, FACE_SIZE } from '../../../featureKit/faceSpace';

/** The right shoulder and the right hip, from the middle of a face. */
// prettier-ignore
const USUAL_ROOTS = createShape([[66, 112], [40, 345]]);

/** Returns the one of `poses` that belongs to a head. If there is none, a body stands under the head. */
export function findPose({ space: { origin, scale, toPicture } }, poses) {
    const faceSize = FACE_SIZE * scale;
    const down = getDirection(origin, movePoint(toPicture({ x: 0, y: FACE_SIZE }), 0, faceSize));
    const space = createFaceSpace({ origin, down, scale });
    const [arms, legs] = USUAL_ROOTS.map(({ x, y }) =>
        [-x, x].map((rootX) => [0, 1.3, 2.5].map((depth) => space.toPicture({ x: rootX, y: y + depth * FACE_SIZE }))),
    );

    // In a close group, the model can join a head to a neighbor's shoulders.
    function isOwnPose(pose) {
        const { x, y } = space.fromPicture(getCentroid(pose.arms.map(([shoulder]) => shoulder)));
        return getDistance(pose.nose, origin) < 0.6 * faceSize && (poses.length === 1 || Math.abs(x) < 0.75 * y);
    }

    return poses.find(isOwnPose) ?? { nose: origin, arms, legs, faceSize, isGuessed: true };
}
