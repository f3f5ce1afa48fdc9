import { containsPoint, getBounds, getSignedArea } from '../drawing/curves';
import { getCenter } from '../photo/rects';

// Shares of the subject's area.
const MIN_PART_SHARE = 0.1;
const MIN_HOLE_SHARE = 0.02;
const MAX_NOTCH_SHARE = 0.03;

export function containsFace(contours, { bounds }) {
    return containsPoint(contours, getCenter(bounds));
}

/**
 * The models fade toward an image's border, which leaves notches there. All but a tiny one at the top part two ears.
 */
function closeBorderNotches(contour, maxArea) {
    const { left, top, right, bottom } = getBounds(contour);
    const closedContour = [];
    let borderIndex = -1;
    // Starts at the bottom, so that no notch wraps around the end.
    const startIndex = contour.findIndex(({ y }) => y === bottom);
    for (const point of [...contour.slice(startIndex), ...contour.slice(0, startIndex + 1)]) {
        if (point.x === left || point.x === right || point.y === top || point.y === bottom) {
            const start = closedContour[borderIndex];
            const isSameBorder = start?.x === point.x || start?.y === point.y;
            if (
                isSameBorder &&
                Math.abs(getSignedArea([...closedContour.slice(borderIndex), point])) <
                    (point.y === top ? maxArea / 10 : maxArea)
            ) {
                closedContour.length = borderIndex + 1;
            }
            borderIndex = closedContour.length;
        }
        closedContour.push(point);
    }
    return closedContour.slice(0, -1);
}

/** Drops small holes and notches, and small parts that hold none of `faces`. */
export function removeSpecks(contours, faces) {
    const areas = contours.map(getSignedArea);
    const largestArea = Math.max(0, ...areas);
    const parts = contours.filter(
        (contour, index) =>
            areas[index] > MIN_PART_SHARE * largestArea ||
            (areas[index] > 0 && faces.some((face) => containsFace([contour], face))),
    );
    const holes = contours.filter(
        (contour, index) => -areas[index] > MIN_HOLE_SHARE * largestArea && containsPoint(parts, contour[0]),
    );
    return [...parts.map((part) => closeBorderNotches(part, MAX_NOTCH_SHARE * getSignedArea(part))), ...holes];
}
