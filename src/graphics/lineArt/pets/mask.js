// A mask is dark fur over both eyes and the muzzle, as on a Siamese or a Keeshond.
import { getMedian } from '../../../utilities/math/series';
import { createShape, getCentroid, movePoint, positionShape } from '../../drawing/shapes';
import { SIDES } from '../featureKit/faceSpace';
import { isFrontView } from './headSpace';
import { getCorner } from './lips';
import { samplePoints } from './readHead';

// These are of the right side. The probes start between the eyes, and the edge at the outer corner of the eye.
// prettier-ignore
const PROBES = {
    inside: createShape([[20, 11], [12, 16], [8, 6], [16, 22]]),
    outside: createShape([[42, 12], [40, 25], [14, -32], [28, -28], [44, 0]]),
};
// prettier-ignore
const EDGE = createShape([[-2, 22], [6, 4], [3, -11], [-12, -18]]);
const MIN_CONTRAST = 0.16;

/** Returns the control points of the edges of a mask, from the corners of the mouth to the forehead. */
function shapeMask({ eyes, mouth }) {
    return eyes.map((eye, index) => [
        getCorner(mouth.lips[index]),
        ...positionShape(EDGE, movePoint(eye, eye.radiusX, 0), SIDES[index]),
        movePoint(getCentroid(eyes), 0, -27),
    ]);
}

/** Returns the edges of shapeMask if the photo shows a mask, or else none. */
export function findMask({ getLightness }, head, isOnFace) {
    const { eyes, turn, isProfile } = head;
    const bridge = getCentroid(eyes);
    const measureLightness = (probes, side) =>
        getMedian(samplePoints(positionShape(probes, bridge, side).filter(isOnFace), getLightness));
    const isDark = (side) =>
        measureLightness(PROBES.outside, side) - measureLightness(PROBES.inside, side) > MIN_CONTRAST;
    if (isProfile || !isFrontView(turn) || !SIDES.every(isDark)) {
        return [];
    }
    const edges = shapeMask(head);
    return edges.flatMap((edge) => edge.slice(1, -1)).every(isOnFace) ? edges : [];
}
