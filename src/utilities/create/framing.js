import { clamp } from '../clamp';
import { fitSize } from '../fitSize';

// A framing is `{ quarterTurns, crop }`: clockwise turns, then crop edges as fractions of the turned photo.
export const FULL_CROP = { left: 0, top: 0, right: 1, bottom: 1 };
export const DEFAULT_FRAMING = { quarterTurns: 0, crop: FULL_CROP };

/** The smallest side of a crop, in pixels of the photo's file. */
const MIN_CROP_PIXELS = 128;
/** A small photo can still be cropped to this fraction of each side. */
const SMALL_PHOTO_CROP_FRACTION = 0.2;
/** Four turns change the crop edges by rounding errors only. */
const ROUNDING_TOLERANCE = 1e-9;
/** The crop editor zooms in until the crop spans this fraction of the view. */
const ZOOMED_CROP_FRACTION = 0.5;

function areCropsEqual(first, second) {
    return Object.keys(FULL_CROP).every((edge) => Math.abs(first[edge] - second[edge]) < ROUNDING_TOLERANCE);
}

export function areFramingsEqual(first, second) {
    return first.quarterTurns === second.quarterTurns && areCropsEqual(first.crop, second.crop);
}

export const isCropped = ({ crop }) => !areCropsEqual(crop, FULL_CROP);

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

/** Moves the corner between `xEdge` (left or right) and `yEdge` (top or bottom). `pixelSize` is the turned photo's. */
export function resizeCrop(crop, { xEdge, yEdge }, offset, pixelSize) {
    const minWidth = Math.min(SMALL_PHOTO_CROP_FRACTION, MIN_CROP_PIXELS / pixelSize.width);
    const minHeight = Math.min(SMALL_PHOTO_CROP_FRACTION, MIN_CROP_PIXELS / pixelSize.height);
    const movedEdges = {
        left: Math.min(crop.left + offset.x, crop.right - minWidth),
        right: Math.max(crop.right + offset.x, crop.left + minWidth),
        top: Math.min(crop.top + offset.y, crop.bottom - minHeight),
        bottom: Math.max(crop.bottom + offset.y, crop.top + minHeight),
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

/** Returns the part of the photo to show around `crop`, as a crop with the photo's own proportions. */
export function getCropViewport({ left, top, right, bottom }) {
    const span = Math.min(1, Math.max(right - left, bottom - top) / ZOOMED_CROP_FRACTION);
    const x = clamp((left + right - span) / 2, 0, 1 - span);
    const y = clamp((top + bottom - span) / 2, 0, 1 - span);
    return { left: x, top: y, right: x + span, bottom: y + span };
}
