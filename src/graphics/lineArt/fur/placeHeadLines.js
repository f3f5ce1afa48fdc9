import { interpolatePoints, smoothCurve } from '../../drawing/curves';
import { joinEnds } from '../layout/lineLayout';
import { getLineLength, resampleLine } from '../lines/line';
import { isInMask } from '../workingPixels';
import { frayLine } from './frayLine';

/** The extra clearance of these lines, in working pixels. */
const MARGIN = 8;

function placeFaceLine(layout, head, results) {
    return layout
        .cutLine(resampleLine(head.faceLine), MARGIN, (point) => isInMask(results, point))
        .filter((line) => getLineLength(line) > head.size)
        .map((line) => {
            const stroke = joinEnds(
                line,
                [0, 1].map((side) => layout.findTarget(line, side, 1.1 * head.size, 1.5)),
            );
            layout.addLine(stroke.line, MARGIN);
            return {
                ...stroke,
                line: (results.coat === 'long' ? frayLine(stroke.line, results) : stroke.line).map((point) => ({
                    ...point,
                    salience: 0.7,
                })),
            };
        });
}

function placeInnerEar(layout, ear) {
    const base = interpolatePoints(ear[0], ear[ear.length - 1], 0.5);
    const center = interpolatePoints(base, ear[ear.length >> 1], 0.2);
    const line = resampleLine(
        smoothCurve(ear, 2).map((point) => ({ ...interpolatePoints(center, point, 0.55), salience: 0.45 })),
    );
    layout.addLine(line, 2 * MARGIN);
    return { line, isJoined: [false, false] };
}

/**
 * Fur hides two lines that every drawing of a pet has: the inside of a pointed ear, and the outline of the face.
 * Adds them to `layout` and returns them as strokes.
 */
export function placeHeadLines(layout, results) {
    return results.petHeads.flatMap((head) => [
        ...head.ears.map((ear) => placeInnerEar(layout, ear)),
        ...(head.faceLine ? placeFaceLine(layout, head, results) : []),
    ]);
}
