// A rect is `{ x, y, width, height }` in whole pixels. An empty rect is null.

export function createRect(left, top, right, bottom) {
    return left < right && top < bottom ? { x: left, y: top, width: right - left, height: bottom - top } : null;
}

export function intersectRects(first, second) {
    return createRect(
        Math.max(first.x, second.x),
        Math.max(first.y, second.y),
        Math.min(first.x + first.width, second.x + second.width),
        Math.min(first.y + first.height, second.y + second.height),
    );
}

export function uniteRects(first, second) {
    return createRect(
        Math.min(first.x, second.x),
        Math.min(first.y, second.y),
        Math.max(first.x + first.width, second.x + second.width),
        Math.max(first.y + first.height, second.y + second.height),
    );
}

export function inflateRect({ x, y, width, height }, distance) {
    return createRect(x - distance, y - distance, x + width + distance, y + height + distance);
}

export function isInsideRect(rect, { x, y }) {
    return x >= rect.x && y >= rect.y && x < rect.x + rect.width && y < rect.y + rect.height;
}
