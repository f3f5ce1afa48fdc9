// A rect is `{ x, y, width, height }`.
import { getBounds } from '../drawing/curves';
import { transformPoints } from '../drawing/drawing';

export const getCenter = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });
export const getLongEdge = ({ width, height }) => Math.max(width, height);
export const getArea = ({ width, height }) => width * height;

export function getBoundingRect(points) {
    const { left, top, right, bottom } = getBounds(points);
    return { x: left, y: top, width: right - left, height: bottom - top };
}

export function createSquare(center, size) {
    return { x: center.x - size / 2, y: center.y - size / 2, width: size, height: size };
}

export function expandRect({ x, y, width, height }, margin) {
    return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** The result has no area if the rects do not overlap. */
export function intersectRects(first, second) {
    const x = Math.max(first.x, second.x);
    const y = Math.max(first.y, second.y);
    const right = Math.min(first.x + first.width, second.x + second.width);
    const bottom = Math.min(first.y + first.height, second.y + second.height);
    return { x, y, width: Math.max(0, right - x), height: Math.max(0, bottom - y) };
}

/** Allows for one unit of rounding error on each side. */
export function containsRect(outer, inner) {
    const { x, y, width, height } = expandRect(outer, 1);
    return inner.x >= x && inner.y >= y && inner.x + inner.width <= x + width && inner.y + inner.height <= y + height;
}

export function getCorners({ x, y, width, height }) {
    return [
        { x, y },
        { x: x + width, y },
        { x: x + width, y: y + height },
        { x, y: y + height },
    ];
}

/** Returns null unless the rect between these edges has an area. */
export function createRect(left, top, right, bottom) {
    return left < right && top < bottom ? { x: left, y: top, width: right - left, height: bottom - top } : null;
}

/** Returns the intersection of two rects, or null if it has no area. */
export function findOverlap(first, second) {
    const overlap = intersectRects(first, second);
    return getArea(overlap) > 0 ? overlap : null;
}

export function uniteRects(first, second) {
    return createRect(
        Math.min(first.x, second.x),
        Math.min(first.y, second.y),
        Math.max(first.x + first.width, second.x + second.width),
        Math.max(first.y + first.height, second.y + second.height),
    );
}

export function isInsideRect(rect, { x, y }) {
    return x >= rect.x && y >= rect.y && x < rect.x + rect.width && y < rect.y + rect.height;
}

export const transformRect = (rect, placement) => getBoundingRect(transformPoints(getCorners(rect), placement));
