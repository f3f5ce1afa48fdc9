import { createRange, findBest } from '../../../../../utilities/math/series';
import { intersectContours } from '../../../../drawing/clipping';
import { getDistance, getRegionArea, getSignedArea, interpolatePoints } from '../../../../drawing/curves';
import { findNearestIndex, getCentroid } from '../../../../drawing/shapes';
import { getArea, getBoundingRect } from '../../../../photo/rects';
import { createFaceSpace, FACE_SIZE } from '../../../featureKit/faceSpace';
import { isOnEdge } from '../../../workingPixels';

/** In face sizes. What is nearer to the middle of a face is worn there. */
const HEAD_RADIUS = 0.9;
/** In square face sizes. A smaller thing is a watch or a ring. */
const MIN_AREA = 0.2;

/** Returns 'slab' for the contour of a phone or a book, 'ball', or null for any other. */
function classifyShape(points) {
    const rects = createRange(0, 1.5, 0.15).map((radians) => {
        const down = { x: Math.sin(radians), y: Math.cos(radians) };
        return getBoundingRect(points.map(createFaceSpace({ origin: points[0], down, scale: 1 }).fromPicture));
    });
    const shares = rects.map((rect) => getSignedArea(points) / getArea(rect));
    // A circle fills 0.79 of each rect around it.
    if (Math.min(...shares) > 0.72) {
        return 'ball';
    }
    return Math.max(...shares) > 0.84 ? 'slab' : null;
}

/**
 * Returns the largest accessory that touches the bare skin of a person above the hips, or null. It has an `area` in
 * square face sizes, the `armIndex` of the nearer wrist, and a `shape`.
 */
export function findHeldThing({ space, head, arms, torsoLength, isSkin }, picture) {
    function measureThing(contour) {
        const points = contour.map(space.fromPicture);
        const area = getRegionArea(intersectContours([contour], picture.silhouette)) / (FACE_SIZE * space.scale) ** 2;
        return { points, area, center: getCentroid(points) };
    }

    const isHeld = ({ points, center, area }) =>
        area > MIN_AREA &&
        center.y < torsoLength &&
        getDistance(center, space.fromPicture(head.space.origin)) > HEAD_RADIUS * FACE_SIZE &&
        points.some((point) => isSkin(interpolatePoints(center, point, 1.3)));
    // What leaves the picture is a swing or a handlebar.
    const contours = picture.accessories.filter((contour) => !contour.some((point) => isOnEdge(point, picture)));
    const { item: thing } = findBest(contours.map(measureThing).filter(isHeld), ({ area }) => area);
    if (!thing) {
        return null;
    }
    const wrists = arms.map(([, , wrist]) => wrist);
    return { area: thing.area, armIndex: findNearestIndex(wrists, thing.center), shape: classifyShape(thing.points) };
}
