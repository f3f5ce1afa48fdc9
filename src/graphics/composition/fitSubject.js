import { getHeight, getWidth, transformBounds } from '../drawing/rectangles';

/** A cut edge extends this far past the frame, in page units, so that the silhouette crosses the frame. */
export const BLEED = 16;
/** Beyond this scale the subject's lines would be too heavy. */
const MAX_SCALE = 1.5;
/** The share of a body that may be trimmed at a cut bottom edge so that cut shoulders reach both sides. */
const MAX_TRIMMED_SHARE = 0.2;
/** The height that trimming leaves below a face, in face heights. */
const NECK_HEIGHT = 0.5;

function getUntrimmableHeight({ bounds, faceBounds }) {
    const neckBottoms = faceBounds.map((face) => face.bottom + NECK_HEIGHT * getHeight(face));
    const bottom = Math.max(bounds.bottom - MAX_TRIMMED_SHARE * getHeight(bounds), ...neckBottoms);
    return Math.min(bottom, bounds.bottom) - bounds.top;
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
    const isTrimmable = cutEdges.left && cutEdges.right && cutEdges.bottom && !cutEdges.top;
    const requiredHeight = isTrimmable ? getUntrimmableHeight(subject) : getHeight(bounds);
    const scale = Math.min(getWidth(target) / getWidth(bounds), getHeight(target) / requiredHeight, MAX_SCALE);

    const freeWidth = getWidth(target) - scale * getWidth(bounds);
    const freeHeight = Math.max(0, getHeight(target) - scale * getHeight(bounds));
    const left = target.left + freeWidth * getAlignment(cutEdges.left, cutEdges.right, 0.5);
    const top = target.top + freeHeight * getAlignment(cutEdges.top, cutEdges.bottom, isGrounded ? 1 : 0.5);
    const placement = { scale, x: left - scale * bounds.left, y: top - scale * bounds.top };

    const placed = transformBounds(bounds, placement);
    const viewport = {
        left: cutEdges.left ? placed.left + BLEED : frame.left,
        top: cutEdges.top ? placed.top + BLEED : frame.top,
        right: cutEdges.right ? placed.right - BLEED : frame.right,
        bottom: cutEdges.bottom ? Math.min(placed.bottom - BLEED, frame.bottom) : frame.bottom,
    };
    return { placement, viewport };
}
