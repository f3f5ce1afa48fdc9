// A bust is a subject with a face, whose body the photo's lower edge cuts off. Its shoulders may be trimmed further so
// that it fills the page. Heads, with ears, hair and neck, stay whole.
import { clamp } from '../../utilities/clamp';
import { createRange, splitIntoRuns } from '../../utilities/math/series';
import { containsPoint, getBounds } from '../drawing/curves';
import { getHeight, getWidth } from '../drawing/rectangles';

/** The shares of a bust's height and width that may be trimmed. */
const MAX_TRIMMED_HEIGHT = 0.25;
const MAX_TRIMMED_WIDTH = 0.3;
/** The height that trimming leaves below a face, in face heights. */
const NECK_HEIGHT = 0.5;
/** The space that trimming leaves beside the heads, as a share of the bust's width. */
const HEAD_MARGIN = 0.05;

export function isBust({ cutEdges, faceBounds, isUntrimmable }) {
    return cutEdges.bottom && !cutEdges.top && faceBounds.length > 0 && !isUntrimmable;
}

export function getMinHeight({ bounds, faceBounds }) {
    const neckY = Math.max(...faceBounds.map((face) => face.bottom + NECK_HEIGHT * getHeight(face)));
    return Math.max((1 - MAX_TRIMMED_HEIGHT) * getHeight(bounds), Math.min(neckY, bounds.bottom) - bounds.top);
}

/** Trimming may reach a shoulder only in a close portrait, since it would otherwise cut off an arm. */
function locateShoulders(face, bounds) {
    const reach = Math.max(0, 2 * (bounds.bottom - face.bottom) - 3.5 * getHeight(face));
    return [face.left - reach, face.right + reach].map((x) => ({
        x: clamp(x, bounds.left, bounds.right),
        y: face.bottom,
    }));
}

/** Returns `bust` with its `bounds` narrowed toward `aspectRatio`, and with `cutEdges` where it was narrowed. */
export function trimShoulders(bust, aspectRatio) {
    const { bounds, cutEdges, silhouette, faceBounds } = bust;
    const width = getWidth(bounds);
    const margin = HEAD_MARGIN * width;
    const chinY = Math.max(...faceBounds.map((face) => face.bottom));
    const points = silhouette.flat();
    const heads = getBounds([
        ...points.filter(({ y }) => y <= chinY),
        ...faceBounds.flatMap((face) => locateShoulders(face, bounds)),
    ]);
    const base = getBounds(points.filter(({ y }) => y >= bounds.bottom - margin));
    const baseRow = createRange(bounds.left, bounds.right, margin / 2).map((x) => ({ x, y: bounds.bottom - margin }));
    const baseRuns = splitIntoRuns(
        baseRow.map((point) => containsPoint(silhouette, point)),
        Boolean,
    );
    const hasSpreadArms = baseRuns.filter(([isInside]) => isInside).length > 2 * faceBounds.length;

    // A side that does not run out of the photo ends in an elbow, a hand or something held.
    const [leftRoom, rightRoom] = ['left', 'right'].map((side) => {
        const isShoulder = cutEdges[side] || (!hasSpreadArms && Math.abs(base[side] - bounds[side]) < margin);
        return isShoulder ? Math.max(0, Math.abs(heads[side] - bounds[side]) - margin) : 0;
    });
    const trimmedWidth = Math.min(
        width - aspectRatio * getHeight(bounds),
        MAX_TRIMMED_WIDTH * width,
        leftRoom + rightRoom,
    );
    if (trimmedWidth <= 0) {
        return bust;
    }
    const share = trimmedWidth / (leftRoom + rightRoom);
    return {
        ...bust,
        bounds: { ...bounds, left: bounds.left + share * leftRoom, right: bounds.right - share * rightRoom },
        cutEdges: { ...cutEdges, left: cutEdges.left || leftRoom > 0, right: cutEdges.right || rightRoom > 0 },
    };
}
