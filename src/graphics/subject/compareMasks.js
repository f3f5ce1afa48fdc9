import { getArea, getBoundingRect, getCenter } from '../photo/rects';
import { MASK_LEVEL } from './modelRunner';

const SAMPLE_SIZE = { width: 24, height: 24 };
// A fine mask that is complete lacks at most these shares of the close-up, and of a column through each head.
const MAX_MISSED_CLOSE_UP_SHARE = 0.12;
const MAX_MISSED_HEAD_SHARE = 0.25;
/** In face sizes. The column rises from the face's center. */
const HEAD_COLUMN = { width: 0.3, height: 1 };

/** The share of `rect` that is in `referenceMask` and not in `mask`. */
export function measureMissedShare(runner, referenceMask, mask, rect) {
    const masks = [
        { ...referenceMask, tint: [1, 0, 0] },
        { ...mask, tint: [0, 1, 0] },
    ];
    const { data } = runner.readMasks(masks, { rect, size: SAMPLE_SIZE });
    let missedCount = 0;
    for (let offset = 0; offset < data.length; offset += 4) {
        missedCount += data[offset] >= MASK_LEVEL && data[offset + 1] < MASK_LEVEL ? 1 : 0;
    }
    return missedCount / getArea(SAMPLE_SIZE);
}

function getHeadColumn({ bounds }) {
    const { x, y } = getCenter(bounds);
    const [width, height] = [HEAD_COLUMN.width * bounds.width, HEAD_COLUMN.height * bounds.width];
    return { x: x - width / 2, y: y - height, width, height };
}

/** Whether the fine mask has everyone with their hair, so that the coarse mask could add only the gaps between them. */
export function isFineMaskComplete(runner, { fineMask, coarseMask, faces }) {
    const measureShare = (rect) => measureMissedShare(runner, coarseMask, fineMask, rect);
    return (
        measureShare(fineMask.rect) < MAX_MISSED_CLOSE_UP_SHARE &&
        faces.every((face) => measureShare(getHeadColumn(face)) < MAX_MISSED_HEAD_SHARE)
    );
}

/** Whether only the coarse mask has a group's lower bodies: below `silhouette`, or at the photo's bottom edge. */
export function isBodyTruncated(runner, { fineMask, coarseMask, faces }, silhouette) {
    if (faces.length < 2) {
        return false;
    }
    const halfFaceSize = faces[0].bounds.width / 2;
    const { x, y, width, height } = getBoundingRect(silhouette.flat());
    const stripBelow = {
        x,
        y: Math.min(y + height, coarseMask.rect.height - halfFaceSize),
        width,
        height: halfFaceSize,
    };
    return width * measureMissedShare(runner, coarseMask, fineMask, stripBelow) > halfFaceSize;
}
