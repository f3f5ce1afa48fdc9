import { createRange } from '../../../../../utilities/math/series';
import { containsPoint, getDistance } from '../../../../drawing/curves';
import { movePoint } from '../../../../drawing/shapes';
import { PART_CHANNELS } from '../../../../subject/segmentPeople';
import { sampleFibers } from '../../../strands/fibers';
import { isOnEdge, sampleColor, samplePart, toWorkingPixels } from '../../../workingPixels';

/** Returns functions that read the photo at a point of `space`. */
export function createReaders(space, results) {
    const convertPoint = (point) => toWorkingPixels([space.toPicture(point)], results.size)[0];
    const isInPicture = (point) => !isOnEdge(space.toPicture(point), results.picture);
    const isPart = (part, point) => isInPicture(point) && samplePart(results, part, convertPoint(point)) > 0.4;
    const isOnSubject = (point) => results.isInSilhouette(space.toPicture(point));
    return {
        isOnSubject,
        isInPicture,
        isSkin: (point) => isPart('body', point),
        isAccessory: (point) => containsPoint(results.picture.accessories, space.toPicture(point)),
        isHair: (point) => isPart('hair', point),
        isHead: (point) => isPart('hair', point) || isPart('face', point),
        isCloth: (point) => isOnSubject(point) && !Object.keys(PART_CHANNELS).some((part) => isPart(part, point)),
        getFibers: (point) => sampleFibers(results.textureMap, convertPoint(point)),
        getColor: (point) => sampleColor(results, convertPoint(point)),
    };
}

/** Returns whether a `point` of a head's `space` is no nearer to any other of the `heads`, relative to their sizes. */
export function isNearestHead(space, point, heads) {
    const getRelativeDistance = ({ origin, scale }) => getDistance(space.toPicture(point), origin) / scale;
    return heads.every((other) => getRelativeDistance(other.space) >= getRelativeDistance(space));
}

/** Returns how far `isInside` holds from `start` along a unit vector, up to `maxDistance`. */
export function measureReach(isInside, start, { x, y }, maxDistance) {
    const isOutside = (distance) => !isInside(movePoint(start, distance * x, distance * y));
    return createRange(0, maxDistance, maxDistance / 20).find(isOutside) ?? maxDistance;
}
