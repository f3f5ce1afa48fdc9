import { findBest, getMean } from '../../../utilities/math/series';
import { smoothCurve } from '../../drawing/curves';
import { createShape, findNearestIndex, movePoint } from '../../drawing/shapes';
import { isFarSide, placeShape, SIDES } from './headSpace';
import { sampleMean } from './readHead';
import { traceEdge } from './traceEdge';

/** The free edge of the ear on the right: from the side of the face, around its tip, and up its back. */
// prettier-ignore
const EAR_EDGE = createShape([[0, 0], [0.12, 0.6], [0.42, 1], [0.8, 0.72], [1, 0.1], [0.9, -0.4]]);
const EAR_WIDTH = 32;
const EAR_LENGTHS = [20, 32, 44];
const REACH = 10;
/** A tip on this strong a boundary is among the outlines. */
const MIN_OUTLINE_BOUNDARY = 0.5;
/** An ear needs less support if the side of the face goes on above it, as its front edge. */
const MIN_SUPPORTS = { withFrontEdge: 0.25, alone: 0.4 };

/** Returns the edges of a dog's hanging ears, where the photo only hints at them. */
export function traceHangingEars({ getCrease, getBoundary }, { eyes, faceSides, isCat, turn }, isOnSubject) {
    const getSupport = (x, y) => Math.min(0.5, getBoundary(x, y)) + 0.5 * getCrease(x, y);
    return faceSides.flatMap(({ contour, line }, index) => {
        const side = SIDES[index];
        const start = contour[findNearestIndex(contour, movePoint(eyes[index], side * EAR_WIDTH, 0))];
        if (isCat || isFarSide(side, turn) || !isOnSubject(movePoint(start, (side * EAR_WIDTH) / 2, -8))) {
            return [];
        }
        const paths = EAR_LENGTHS.map((radiusY) =>
            traceEdge(placeShape(EAR_EDGE, { ...start, radiusX: side * EAR_WIDTH, radiusY }), REACH, getSupport),
        );
        const { item, score } = findBest(paths, (path) => getMean(path.map(({ support }) => support)));
        const minSupport = line.length > 0.75 * contour.length ? MIN_SUPPORTS.withFrontEdge : MIN_SUPPORTS.alone;
        const isOutlined = sampleMean(item.slice(item.length / 5, item.length / 2), getBoundary) > MIN_OUTLINE_BOUNDARY;
        return score > minSupport && !isOutlined ? [smoothCurve(item, 1.3)] : [];
    });
}
