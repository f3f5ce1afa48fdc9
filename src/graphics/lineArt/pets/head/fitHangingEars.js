import { findBest } from '../../../../utilities/math/series';
import { getSignedArea } from '../../../drawing/curves';
import { createShape, getCentroid, movePoint } from '../../../drawing/shapes';
import { createOutsidePenalty, getShift, placeTemplate, weighScore } from './earTemplates';
import { fitChain } from './fitChain';

/** The ear's root, two points of its front edge, its tip, two points of its back edge, and the root again. */
// prettier-ignore
const HANGING_EARS = [
    [[29, -33], [33, -8], [38, 18], [50, 27], [65, 2], [50, -23], [29, -33]],
    [[36, -38], [41, -10], [45, 18], [58, 30], [72, 6], [59, -23], [36, -38]],
    [[27, -20], [25, 20], [22, 62], [38, 82], [64, 46], [54, -4], [27, -20]],
    [[24, -35], [32, -23], [40, -10], [51, -4], [58, -20], [44, -35], [24, -35]],
].map(createShape);
/** Without this limit, both edges of a hanging ear collapse onto the silhouette. */
const MAX_HANGING_SUPPORT = 0.42;

/** Returns one fit for each template. */
export function fitHangingEars(head, side, edges) {
    const { eyes, nose, mouth } = head;
    const shift = side * Math.max(0, side * getShift(head, side));
    const usualFrontX = side * (getCentroid(eyes).x + shift) + HANGING_EARS[0][2].x;
    const features = [...eyes, nose]
        .map((frame) => movePoint(frame, side * Math.abs(frame.radiusX), 0))
        .concat(findBest(mouth.lips.flat(), ({ x }) => side * x).item);
    const getOutsidePenalty = createOutsidePenalty(head, edges);

    /** The front edge runs close beside the features, and leaves room for the ear. */
    function getFrontPenalty(point) {
        const isOnFace = features.some(({ x, y }) => side * (x - point.x) > -1 && Math.abs(y - point.y) < 20);
        const hasRoom =
            edges.isOnSubject(movePoint(point, 6 * side, 0)) && edges.isInPicture(movePoint(point, 12 * side, 0));
        return (isOnFace ? 3 : 0) + (hasRoom ? 0 : 1.7) + Math.max(0, side * point.x - usualFrontX) / 55;
    }

    /** The root lies above the eyes, and the back edge leaves no thin strip between itself and the silhouette. */
    function getBackPenalty(point, index) {
        const hasStrip =
            (index === 4 || index === 5) &&
            edges.isOnSubject(movePoint(point, 8 * side, 0)) &&
            !edges.isOnSubject(movePoint(point, 24 * side, 0));
        const isLowRoot = index === 0 && point.y > eyes[0].y - 3 * eyes[0].radiusY;
        return isLowRoot ? 1 : hasStrip ? 0.4 : getOutsidePenalty(point);
    }

    function fitTemplate(template) {
        const fit = fitChain(
            template,
            (start, end) => Math.min(MAX_HANGING_SUPPORT, edges.rateSegment(start, end)),
            (point, index) => (index === 1 || index === 2 ? getFrontPenalty(point) : getBackPenalty(point, index)),
        );
        const areaShare = Math.min(1, Math.abs(getSignedArea(fit.points) / getSignedArea(template)));
        return { points: fit.points, score: weighScore(fit) * Math.sqrt(areaShare), side, isPointed: false };
    }

    const [usual, wide, long, folded] = HANGING_EARS.map((shape) => placeTemplate(shape, head, side, shift));
    // Long fur widens an ear, and has tufts that would pass for a folded one.
    const usualTemplates = head.hasLongFur ? [wide, usual] : [usual, wide, folded];
    const templates =
        head.breed.ears === 'long' || (head.breed.ears === 'hanging' && !head.hasLongFur)
            ? [...usualTemplates, long]
            : usualTemplates;
    return templates.map(fitTemplate);
}
