// Bounds are `{ left, top, right, bottom }`.

const CORNER_SEGMENT_COUNT = 12;

export const getWidth = ({ left, right }) => right - left;
export const getHeight = ({ top, bottom }) => bottom - top;
export const getCenter = ({ left, top, right, bottom }) => ({ x: (left + right) / 2, y: (top + bottom) / 2 });

/** A negative inset grows the bounds. */
export function insetBounds({ left, top, right, bottom }, insetX, insetY = insetX) {
    return { left: left + insetX, top: top + insetY, right: right - insetX, bottom: bottom - insetY };
}

export function transformBounds({ left, top, right, bottom }, { scale, x, y }) {
    return { left: left * scale + x, top: top * scale + y, right: right * scale + x, bottom: bottom * scale + y };
}

/** Returns the placement that scales `bounds` by `scale` and centers it on `target`. */
export function centerBounds(bounds, target, scale) {
    const [center, targetCenter] = [getCenter(bounds), getCenter(target)];
    return { scale, x: targetCenter.x - center.x * scale, y: targetCenter.y - center.y * scale };
}

export function createRoundedRectangle(bounds, cornerRadius) {
    const radius = Math.min(cornerRadius, getWidth(bounds) / 2, getHeight(bounds) / 2);
    const { left, top, right, bottom } = insetBounds(bounds, radius);
    const cornerCenters = [
        { x: right, y: bottom },
        { x: left, y: bottom },
        { x: left, y: top },
        { x: right, y: top },
    ];
    return cornerCenters.flatMap(({ x, y }, cornerIndex) =>
        Array.from({ length: CORNER_SEGMENT_COUNT + 1 }, (_, step) => {
            const angle = ((cornerIndex + step / CORNER_SEGMENT_COUNT) * Math.PI) / 2;
            return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
        }),
    );
}
