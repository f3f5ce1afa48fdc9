import { clamp } from '../clamp';
import { fitSize } from '../fitSize';

// A framing is `{ quarterTurns, crop }`: clockwise turns, then crop edges as fractions of the turned photo.
export const FULL_CROP = { left: 0, top: 0, right: 1, bottom: 1 };
export const DEFAULT_FRAMING = { quarterTurns: 0, crop: FULL_CROP };
const MIN_CROP_FRACTION = 0.2;

export function getRotatedSize({ width, height }, quarterTurns) {
    return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Turns the photo clockwise and keeps the same part of it inside the crop. */
export function rotateFraming({ quarterTurns, crop }) {
    return {
        quarterTurns: (quarterTurns + 1) % 4,
        crop: { left: 1 - crop.bottom, top: crop.left, right: 1 - crop.top, bottom: crop.right },
    };
}

export function moveCrop({ left, top, right, bottom }, offset) {
    const x = clamp(offset.x, -left, 1 - right);
    const y = clamp(offset.y, -top, 1 - bottom);
    return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

/** Moves the corner between `xEdge` (left or right) and `yEdge` (top or bottom). */
export function resizeCrop(crop, { xEdge, yEdge }, offset) {
    const movedEdges = {
        left: Math.min(crop.left + offset.x, crop.right - MIN_CROP_FRACTION),
        right: Math.max(crop.right + offset.x, crop.left + MIN_CROP_FRACTION),
        top: Math.min(crop.top + offset.y, crop.bottom - MIN_CROP_FRACTION),
        bottom: Math.max(crop.bottom + offset.y, crop.top + MIN_CROP_FRACTION),
    };
    return { ...crop, [xEdge]: clamp(movedEdges[xEdge], 0, 1), [yEdge]: clamp(movedEdges[yEdge], 0, 1) };
}

/** The largest centered crop of a photo of `photoSize` that has the proportions of `shape`. */
export function getCenteredCrop(photoSize, shape) {
    const { width, height } = fitSize(shape, photoSize);
    const left = (1 - width / photoSize.width) / 2;
    const top = (1 - height / photoSize.height) / 2;
    return { left, top, right: 1 - left, bottom: 1 - top };
}
