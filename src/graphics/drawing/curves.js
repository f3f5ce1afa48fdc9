// A curve is a polyline of `{ x, y }`. A closed curve does not repeat its first point.
import { clamp } from '../../utilities/clamp';
import { findBest } from '../../utilities/math/series';

export function getDistance(first, second) {
    const dx = second.x - first.x;
    const dy = second.y - first.y;
    return Math.sqrt(dx * dx + dy * dy);
}

export function interpolatePoints(first, second, share) {
    return { x: first.x + share * (second.x - first.x), y: first.y + share * (second.y - first.y) };
}

/** Returns the unit vector from `first` to `second`, or the zero vector if they coincide. */
export function getDirection(first, second) {
    const distance = getDistance(first, second) || 1;
    return { x: (second.x - first.x) / distance, y: (second.y - first.y) / distance };
}

/** Returns the share (0-1) of the way from `start` to `end` at which that segment is nearest to `point`. */
export function projectOntoSegment(point, start, end) {
    const dx = end.x - start.x;
    const dy = end.y - start.y;
    return clamp(((point.x - start.x) * dx + (point.y - start.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
}

export function getLength(points, isClosed = false) {
    let length = isClosed ? getDistance(points[points.length - 1], points[0]) : 0;
    for (let index = 1; index < points.length; index += 1) {
        length += getDistance(points[index - 1], points[index]);
    }
    return length;
}

export function getBounds(points) {
    let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let index = 0; index < points.length; index += 1) {
        const { x, y } = points[index];
        left = x < left ? x : left;
        top = y < top ? y : top;
        right = x > right ? x : right;
        bottom = y > bottom ? y : bottom;
    }
    return { left, top, right, bottom };
}

/** Positive for a contour that runs clockwise on the page, where y points down. */
export function getSignedArea(contour) {
    let doubledArea = 0;
    let previous = contour[contour.length - 1];
    for (let index = 0; index < contour.length; index += 1) {
        doubledArea += previous.x * contour[index].y - contour[index].x * previous.y;
        previous = contour[index];
    }
    return doubledArea / 2;
}

/** The area of clockwise `contours`, less that of the holes among them. */
export function getRegionArea(contours) {
    return contours.reduce((sum, contour) => sum + getSignedArea(contour), 0);
}

/** Tests a point against `contours` by the even-odd rule. */
export function containsPoint(contours, { x, y }) {
    let isInside = false;
    for (const contour of contours) {
        let previous = contour[contour.length - 1];
        for (let index = 0; index < contour.length; index += 1) {
            const point = contour[index];
            const isCrossingRow = point.y > y !== previous.y > y;
            if (isCrossingRow && x < point.x + ((y - point.y) * (previous.x - point.x)) / (previous.y - point.y)) {
                isInside = !isInside;
            }
            previous = point;
        }
    }
    return isInside;
}

/** Returns points at equal distances of about `spacing` along the curve. An open curve keeps both ends. */
export function resampleCurve(points, spacing, isClosed = false) {
    const path = isClosed ? [...points, points[0]] : points;
    const length = getLength(path);
    const segmentCount = Math.max(isClosed ? 3 : 1, Math.round(length / spacing));
    const step = length / segmentCount;
    const samples = [path[0]];
    let startDistance = 0;
    for (let index = 1; index < path.length; index += 1) {
        const segmentLength = getDistance(path[index - 1], path[index]);
        while (samples.length < segmentCount && samples.length * step < startDistance + segmentLength) {
            const share = (samples.length * step - startDistance) / segmentLength;
            samples.push(interpolatePoints(path[index - 1], path[index], share));
        }
        startDistance += segmentLength;
    }
    return isClosed ? samples : [...samples, path[path.length - 1]];
}

/** Gaussian smoothing of evenly spaced points; `sigma` counts points. The ends of an open curve do not move. */
export function smoothCurve(points, sigma, isClosed = false) {
    const lastIndex = points.length - 1;
    const radius = Math.min(Math.ceil(2.5 * sigma), lastIndex);
    const weights = Array.from({ length: radius + 1 }, (_, offset) => Math.exp(-0.5 * (offset / sigma || 0) ** 2));
    const weightSum = 2 * weights.reduce((sum, weight) => sum + weight, 0) - 1;

    // An open curve continues as its own reflection through each end.
    const padded = [];
    for (let offset = radius; offset > 0; offset -= 1) {
        padded.push(isClosed ? points[lastIndex + 1 - offset] : interpolatePoints(points[offset], points[0], 2));
    }
    points.forEach((point) => padded.push(point));
    for (let offset = 1; offset <= radius; offset += 1) {
        padded.push(
            isClosed ? points[offset - 1] : interpolatePoints(points[lastIndex - offset], points[lastIndex], 2),
        );
    }

    return points.map((point, index) => {
        let { x, y } = point;
        for (let offset = 1; offset <= radius; offset += 1) {
            const before = padded[index + radius - offset];
            const after = padded[index + radius + offset];
            x += weights[offset] * (before.x + after.x);
            y += weights[offset] * (before.y + after.y);
        }
        return { x: x / weightSum, y: y / weightSum };
    });
}

/** Returns the Catmull-Rom spline through `points`, as a curve with points about `spacing` apart. */
export function interpolateSpline(points, spacing, isClosed = false) {
    const count = points.length;
    const getPoint = (index) => points[isClosed ? (index + count) % count : Math.min(count - 1, Math.max(0, index))];
    const curve = [];
    for (let index = 0; index < (isClosed ? count : count - 1); index += 1) {
        const start = points[index];
        const end = getPoint(index + 1);
        // Tangents have the length of their own segment, so unevenly spaced points cause no overshoot.
        const length = getDistance(start, end);
        const startTangent = getDirection(getPoint(index - 1), end);
        const endTangent = getDirection(start, getPoint(index + 2));
        const stepCount = Math.max(1, Math.round(length / spacing));
        for (let step = 0; step < stepCount; step += 1) {
            const t = step / stepCount;
            const { x, y } = interpolatePoints(start, end, t * t * (3 - 2 * t));
            const startWeight = length * t * (1 - t) * (1 - t);
            const endWeight = length * t * t * (t - 1);
            curve.push({
                x: x + startWeight * startTangent.x + endWeight * endTangent.x,
                y: y + startWeight * startTangent.y + endWeight * endTangent.y,
            });
        }
    }
    return isClosed ? curve : [...curve, points[count - 1]];
}

/** Returns `{ index, distance }` of the point between two indexes that is farthest from the chord between them. */
export function findFarthestFromChord(points, startIndex, endIndex) {
    const start = points[startIndex];
    const chordX = points[endIndex].x - start.x;
    const chordY = points[endIndex].y - start.y;
    const chordSquare = chordX * chordX + chordY * chordY || 1;
    let farthestIndex = startIndex;
    let maxSquare = 0;
    for (let index = startIndex + 1; index < endIndex; index += 1) {
        const x = points[index].x - start.x;
        const y = points[index].y - start.y;
        const projection = (x * chordX + y * chordY) / chordSquare;
        const share = projection < 0 ? 0 : projection > 1 ? 1 : projection;
        const dx = x - share * chordX;
        const dy = y - share * chordY;
        if (dx * dx + dy * dy > maxSquare) {
            maxSquare = dx * dx + dy * dy;
            farthestIndex = index;
        }
    }
    return { index: farthestIndex, distance: Math.sqrt(maxSquare) };
}

/** Ramer-Douglas-Peucker: drops the points without which the curve moves by less than `tolerance`. */
export function simplifyCurve(points, tolerance) {
    const keptPoints = [points[0]];
    function keepRange(startIndex, endIndex) {
        const { index, distance } = findFarthestFromChord(points, startIndex, endIndex);
        if (distance > tolerance) {
            keepRange(startIndex, index);
            keepRange(index, endIndex);
        } else {
            keptPoints.push(points[endIndex]);
        }
    }
    keepRange(0, points.length - 1);
    return keptPoints;
}

export function simplifyRegion(region, tolerance) {
    return region.map((points) => simplifyCurve(points, tolerance));
}

export const getLargestContour = (region) => findBest(region, getSignedArea).item;
