// The stages measure in working pixels, and `size` is the picture's size in them. A Figure is in picture units.
import { indexRegion } from '../drawing/clipRegion';
import { simplifyCurve } from '../drawing/curves';
import { transformPoints } from '../drawing/drawing';
import { RASTER_LONG_EDGE } from '../page/pageSize';
import { PART_CHANNELS } from '../subject/segmentPeople';
import { readColor } from './materials';

/** Returns the length of one working pixel in picture units. */
export const getPixelLength = ({ width, height }) => RASTER_LONG_EDGE / Math.max(width, height);

export const toWorkingPixels = (points, size) =>
    transformPoints(points, { scale: 1 / getPixelLength(size), x: 0, y: 0 });

export const toPictureUnits = (points, size) => transformPoints(points, { scale: getPixelLength(size), x: 0, y: 0 });

export const isOnEdge = ({ x, y }, { width, height }) => x < 1 || y < 1 || x > width - 1 || y > height - 1;

/** Returns the index of the pixel of `map` under a point in working pixels. */
function getPixel({ width, height }, size, x, y) {
    const column = x <= 0 ? 0 : x >= size.width ? width - 1 : ((x * width) / size.width) | 0;
    const row = y <= 0 ? 0 : y >= size.height ? height - 1 : ((y * height) / size.height) | 0;
    return row * width + column;
}

export function sampleColor({ planeMap, size }, { x, y }) {
    return readColor(planeMap, getPixel(planeMap, size, x, y));
}

/** Returns the strength (0-1) of the model's boundaries at a point. */
export function sampleBoundary({ boundaryMap, size }, { x, y }) {
    return boundaryMap.data[4 * getPixel(boundaryMap, size, x, y)] / 255;
}

/** Returns the probability that a point shows a person's `part`: 'hair', 'face' or the skin of the 'body'. */
export function samplePart({ partMap, size }, part, { x, y }) {
    return partMap.data[4 * getPixel(partMap, size, x, y) + PART_CHANNELS[part]] / 255;
}

/** True where lines may lie. */
export function isInMask({ maskMap, size }, { x, y }) {
    const isInPicture = x >= 0 && y >= 0 && x <= size.width && y <= size.height;
    return isInPicture && maskMap.data[4 * getPixel(maskMap, size, x, y)] >= 128;
}

/** Returns a test of whether a point in the mask is on the subject. Without a known subject, every point is. */
export function createSubjectTest({ picture: { hasBackground, silhouette }, size }) {
    if (!hasBackground || !silhouette) {
        return () => true;
    }
    return indexRegion(silhouette.map((contour) => simplifyCurve(toWorkingPixels(contour, size), 1))).containsPoint;
}
