// A layout is `{ viewSize, pageSize }`. A viewport is `{ zoom, centerX, centerY }`: the magnification of the fitted
// page, and the page pixel at the center of the view. So a viewport stays valid when the view changes size.
import { clamp } from '../clamp';

export const MIN_ZOOM = 1;
const MAX_ZOOM = 8;
const FIT_MARGIN = { x: 20, y: 12 };
// The edge of a zoomed page can be pulled this far into the view, so that a finger reaches it.
const MAX_OVERSCROLL = 72;
// The fingers of a two-finger tap jitter by less than this.
const PINCH_SLOP = 6;

// The Babel plugin turns each worklet into a constant, so one must be defined above the worklets that call it.

function getScale({ viewSize, pageSize }, zoom) {
    'worklet';
    const widthScale = Math.max(1, viewSize.width - 2 * FIT_MARGIN.x) / pageSize.width;
    const heightScale = Math.max(1, viewSize.height - 2 * FIT_MARGIN.y) / pageSize.height;
    return Math.min(widthScale, heightScale) * zoom;
}

function clampViewport(layout, { zoom, centerX, centerY }) {
    'worklet';
    const scale = getScale(layout, zoom);
    const overscroll = MAX_OVERSCROLL * Math.min(1, zoom - MIN_ZOOM);
    const clampCenter = (center, pageLength) => {
        // A pinch about any point of the page stays within this distance of the page's center.
        const maxDistance = (pageLength / 2) * (1 - 1 / zoom) + overscroll / scale;
        return clamp(center, pageLength / 2 - maxDistance, pageLength / 2 + maxDistance);
    };
    return {
        zoom,
        centerX: clampCenter(centerX, layout.pageSize.width),
        centerY: clampCenter(centerY, layout.pageSize.height),
    };
}

export function getFitViewport(pageSize) {
    return { zoom: MIN_ZOOM, centerX: pageSize.width / 2, centerY: pageSize.height / 2 };
}

/** Returns the position of the page's top left corner in the view, and the view points per page pixel. */
export function getPageTransform(layout, viewport) {
    'worklet';
    const scale = getScale(layout, viewport.zoom);
    return {
        x: layout.viewSize.width / 2 - viewport.centerX * scale,
        y: layout.viewSize.height / 2 - viewport.centerY * scale,
        scale,
    };
}

export function getPagePoint({ x, y, scale }, viewPoint) {
    'worklet';
    return { x: (viewPoint.x - x) / scale, y: (viewPoint.y - y) / scale };
}

/** Returns the midpoint of two touches and the `span` between them. */
export function measurePinch([first, second]) {
    'worklet';
    const span = Math.max(1, Math.hypot(second.x - first.x, second.y - first.y));
    return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2, span };
}

export function hasPinchMoved(start, pinch) {
    'worklet';
    return Math.hypot(pinch.x - start.x, pinch.y - start.y, pinch.span - start.span) > PINCH_SLOP;
}

/** Zooms by the change in span, and moves the page pixel under `lastPinch` to `pinch`. */
export function applyPinch(layout, viewport, lastPinch, pinch) {
    'worklet';
    const zoom = clamp((viewport.zoom * pinch.span) / lastPinch.span, MIN_ZOOM, MAX_ZOOM);
    const focus = getPagePoint(getPageTransform(layout, viewport), lastPinch);
    const scale = getScale(layout, zoom);
    return clampViewport(layout, {
        zoom,
        centerX: focus.x + (layout.viewSize.width / 2 - pinch.x) / scale,
        centerY: focus.y + (layout.viewSize.height / 2 - pinch.y) / scale,
    });
}
