import { createShape, getCentroid, movePoint } from '../../../drawing/shapes';
import { getEye } from '../headSpace';
import { createOutsidePenalty, getShift, MIN_EAR_SCORE, placeTemplate, weighScore } from './earTemplates';
import { fitChain } from './fitChain';

/** The crown, then the ear's root, inner edge, tip, outer edge and base on the cheek. The first ear is usual. */
// prettier-ignore
const POINTED_EARS = [
    [[2, -50], [19, -48], [34, -66], [52, -78], [57, -52], [50, -24]],
    [[2, -66], [22, -64], [40, -88], [66, -108], [77, -72], [68, -32]],
    [[2, -36], [17, -34], [34, -53], [55, -62], [54, -34], [38, -10]],
    [[2, -32], [20, -28], [28, -38], [37, -44], [40, -28], [35, -12]],
].map(createShape);

/** Returns one fit for each of POINTED_EARS. */
export function fitPointedEars(head, side, edges) {
    const { rateSegment, isOnSubject, isInPicture } = edges;
    const eye = getEye(head, side);
    const getOutsidePenalty = createOutsidePenalty(head, edges);

    function getPenalty(point, index) {
        const isUnderCrown =
            index < 2 && isOnSubject(movePoint(point, -5 * side, -8)) && !isOnSubject(movePoint(point, -5 * side, -26));
        const isOnFace = side * (point.x - eye.x) < 12 && point.y > eye.y - 24;
        return getOutsidePenalty(point) + (isUnderCrown ? 0.15 : 0) + (isOnFace ? 1 : 0);
    }

    // The last ear is too small for a cat that faces the camera.
    return POINTED_EARS.slice(0, head.isCat && !head.isProfile ? -1 : undefined).map((shape) => {
        const template = placeTemplate(shape, head, side, getShift(head, side));
        const fit = fitChain(template, rateSegment, getPenalty);
        // A cat's ear that the picture cuts off has little support, and would be bent onto other edges.
        const isCutOff =
            head.isCat && shape === POINTED_EARS[0] && !isInPicture(template[3]) && fit.score < MIN_EAR_SCORE;
        const points = isCutOff ? template : fit.points;
        // The masks can miss a dark ear against a dark background.
        const isInferred = head.isCat && !isOnSubject(getCentroid(points.slice(2, 5)));
        return { points, score: isCutOff ? MIN_EAR_SCORE : weighScore(fit), side, isPointed: true, isInferred };
    });
}
