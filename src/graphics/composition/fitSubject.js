import { getBounds } from '../drawing/curves';
import { getCenter, getHeight, getWidth, transformBounds } from '../drawing/rectangles';

/** A cut edge extends this far past the frame, in page units, so that the silhouette crosses the frame. */
export const BLEED = 16;
/** Beyond this scale the subject's lines would be too heavy. */
const MAX_SCALE = 1.5;
/** The shares of a bust's height and width that may be trimmed at its cut edges so that it fills the page. */
const MAX_TRIMMED_HEIGHT = 0.25;
const MAX_TRIMMED_WIDTH = 0.3;
/** The height that trimming leaves below a face, in face heights. */
const NECK_HEIGHT = 0.5;

/** Returns the smallest size to which a bust may be trimmed. Heads, with ears, hair and neck, stay whole. */
function getTrimmedSize({ bounds, silhouette, faceBounds }) {
    const chinY = Math.max(...faceBounds.map((face) => face.bottom));
    const neckY = Math.max(...faceBounds.map((face) => face.bottom + NECK_HEIGHT * getHeight(face)));
    const headBounds = getBounds(silhouette.flat().filter(({ y }) => y <= chinY));
    const centerX = getCenter(bounds).x;
    const headWidth = 2 * Math.max(centerX - headBounds.left, headBounds.right - centerX);
    return {
        width: Math.max((1 - MAX_TRIMMED_WIDTH) * getWidth(bounds), headWidth),
        height: Math.max((1 - MAX_TRIMMED_HEIGHT) * getHeight(bounds), Math.min(neckY, bounds.bottom) - bounds.top),
    };
}

function chooseScale(subject, target, area) {
    const { bounds, cutEdges, faceBounds } = subject;
    const widthScale = getWidth(target) / getWidth(bounds);
    const heightScale = getHeight(target) / getHeight(bounds);
    const isBust = cutEdges.left && cutEdges.right && cutEdges.bottom && !cutEdges.top && faceBounds.length > 0;
    if (!isBust || subject.isUntrimmable) {
        return Math.min(widthScale, heightScale);
    }
    const trimmedSize = getTrimmedSize(subject);
    if (heightScale > widthScale) {
        return Math.max(widthScale, Math.min(heightScale, getWidth(area) / trimmedSize.width));
    }
    // A tall bust is trimmed only if that lets its shoulders reach the frame.
    return widthScale * trimmedSize.height <= getHeight(target) ? widthScale : heightScale;
}

/** Returns the share of the free space that precedes the subject on one axis. */
function getAlignment(isStartCut, isEndCut, uncutAlignment) {
    if (isStartCut) {
        return isEndCut ? 0.5 : 0;
    }
    return isEndCut ? 1 : uncutAlignment;
}

/**
 * Places `subject`, `{ bounds, cutEdges, faceBounds }`, as large as fits: its cut edges end at `frame` and the others
 * stay inside `area`. Returns `{ placement, viewport }`. `viewport` equals `frame`, except that it narrows to meet a
 * subject that is cut on opposite sides and cannot span the frame.
 */
export function fitSubject(subject, { frame, area, isGrounded = false }) {
    const { bounds, cutEdges } = subject;
    const target = {
        left: cutEdges.left ? frame.left - BLEED : area.left,
        top: cutEdges.top ? frame.top - BLEED : area.top,
        right: cutEdges.right ? frame.right + BLEED : area.right,
        bottom: cutEdges.bottom ? frame.bottom + BLEED : area.bottom,
    };
    const scale = Math.min(chooseScale(subject, target, area), MAX_SCALE);

    const freeWidth = getWidth(target) - scale * getWidth(bounds);
    const freeHeight = Math.max(0, getHeight(target) - scale * getHeight(bounds));
    const left = target.left + freeWidth * getAlignment(cutEdges.left, cutEdges.right, 0.5);
    const top = target.top + freeHeight * getAlignment(cutEdges.top, cutEdges.bottom, isGrounded ? 1 : 0.5);
    const placement = { scale, x: left - scale * bounds.left, y: top - scale * bounds.top };

    const placed = transformBounds(bounds, placement);
    const viewport = {
        left: cutEdges.left ? Math.max(placed.left + BLEED, frame.left) : frame.left,
        top: cutEdges.top ? placed.top + BLEED : frame.top,
        right: cutEdges.right ? Math.min(placed.right - BLEED, frame.right) : frame.right,
        bottom: cutEdges.bottom ? Math.min(placed.bottom - BLEED, frame.bottom) : frame.bottom,
    };
    return { placement, viewport };
}
