import { interpolateValues } from '../../../utilities/math/series';

// Rays start at the center of the face, and follow each other clockwise from straight down.

const MIN_UPWARD_COSINE = 0.8;

export const isUpward = (ray) => -ray.y > MIN_UPWARD_COSINE;

/** Returns the position of a point around the center: 0-1, clockwise from straight down. */
const getTurn = ({ x, y }) => (Math.atan2(-x, y) / (2 * Math.PI) + 1) % 1;

export const getRadius = ({ x, y }) => Math.sqrt(x * x + y * y);

export const getRayPoint = (ray, radius) => ({ x: ray.x * radius, y: ray.y * radius });

export const moveOutward = (point, distance) => getRayPoint(point, 1 + distance / (getRadius(point) || 1));

export function createRays(rayCount) {
    return Array.from({ length: rayCount }, (_, index) => {
        const angle = (2 * Math.PI * index) / rayCount;
        return { x: -Math.sin(angle), y: Math.cos(angle) };
    });
}

/** Returns how far `point` lies inside the outline that has `radii`. It is negative outside. */
export function getDepth({ radii }, point) {
    const position = getTurn(point) * radii.length;
    const index = Math.floor(position);
    return interpolateValues(radii[index], radii[(index + 1) % radii.length], position - index) - getRadius(point);
}

/** Moves `point` onto `outline` if it lies outside. */
export const moveInside = (outline, point) => moveOutward(point, Math.min(0, getDepth(outline, point)));

/** Returns for each ray the radius of its last crossing with `curves`, or 0. */
export function getEnvelope(rays, curves) {
    const radii = rays.map(() => 0);
    for (const points of curves) {
        const turns = points.map(getTurn);
        for (let index = 1; index < points.length; index += 1) {
            const start = points[index - 1];
            const end = points[index];
            const low = Math.min(turns[index - 1], turns[index]);
            const high = Math.max(turns[index - 1], turns[index]);
            const isWrapped = high - low > 0.5;
            const startPosition = (isWrapped ? high : low) * rays.length;
            const endPosition = (isWrapped ? low + 1 : high) * rays.length;
            for (let position = Math.ceil(startPosition); position < endPosition; position += 1) {
                const rayIndex = position % rays.length;
                const { x, y } = rays[rayIndex];
                const radius = (start.x * end.y - start.y * end.x) / (x * (end.y - start.y) - y * (end.x - start.x));
                radii[rayIndex] = Math.max(radii[rayIndex], radius);
            }
        }
    }
    return radii;
}

/** An outline is a clockwise `contour` around the center, and its `radii` on each ray for quick inside tests. */
export const createOutline = (rays, contour) => ({ contour, radii: getEnvelope(rays, [[...contour, contour[0]]]) });
