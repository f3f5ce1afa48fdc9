import { getHeight, getWidth, transformBounds } from '../drawing/rectangles';
import { getMinHeight, isBust, trimShoulders } from './trimBust';

/** A cut edge extends this far past the frame, in page units, so that the silhouette crosses the frame. */
export const BLEED = 16;
/** Beyond this scale the subject's lines would be too heavy. */
const MAX_SCALE = 1.5;

function chooseScale(subject, target) {
    const { bounds, cutEdges } = subject;
    const widthScale = getWidth(target) / getWidth(bounds);
    // A tall bust is trimmed only if that lets its shoulders reach the frame.
    const canSpanWidth =
        isBust(subject) && cutEdges.left && cutEdges.right && widthScale * getMinHeight(subject) <= getHeight(target);
    return canSpanWidth ? widthScale : Math.min(widthScale, getHeight(target) / getHeight(bounds));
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
export function fitSubject(wholeSubject, { frame, area, isGrounded = false }) {
    const aspectRatio = (getWidth(frame) + 2 * BLEED) / (frame.bottom + BLEED - area.top);
    const subject = isBust(wholeSubject) ? trimShoulders(wholeSubject, aspectRatio) : wholeSubject;
    const { bounds, cutEdges, lineScale = 1 } = subject;
    const target = {
        left: cutEdges.left ? frame.left - BLEED : area.left,
        top: cutEdges.top ? frame.top - BLEED : area.top,
        right: cutEdges.right ? frame.right + BLEED : area.right,
        bottom: cutEdges.bottom ? frame.bottom + BLEED : area.bottom,
    };
    const scale = Math.min(chooseScale(subject, target), MAX_SCALE / lineScale);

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
