import { getDistance } from '../../drawing/curves';
import { joinEnds } from '../layout/lineLayout';
import { findRuns, getLineLength, getSidePoints, resampleLine } from '../lines/line';
import { isInMask } from '../workingPixels';
import { createInnerEar } from './ears';
import { findNearestHead } from './petHeads';

/** The extra clearance of these lines, in working pixels. */
const MARGIN = 7;
const SALIENCES = { faceSide: 0.7, blaze: 0.38, innerEar: 0.4, hangingEar: 0.6 };
/** Where along the edge of a hanging ear its tip lies. */
const TIP_SHARES = [0.3, 0.4, 0.5];

const setSalience = (line, salience) => line.map(({ x, y }) => ({ x, y, salience }));

/** Adds the parts of `lines` that do not double the silhouette to `layout`, and returns them as strokes. Each starts on a line. */
function placeLines(layout, lines, { head, salience }, results) {
    const isStart = (point) => lines.some((line) => line[0] === point);
    const isSharedEnd = (point) => lines.filter((line) => getDistance(line[line.length - 1], point) < 1).length > 1;
    function findTarget(piece, end) {
        const point = piece[end * (piece.length - 1)];
        if (isStart(point) || isSharedEnd(point)) {
            return point;
        }
        return layout.findTarget(piece, end, 0.45 * head.size, 1.5) ?? layout.findNearest(point, 3 * MARGIN);
    }
    const isInside = (line, index) => getSidePoints(line, index, 2 * MARGIN).every((point) => isInMask(results, point));
    const strokes = lines
        .flatMap((line) =>
            findRuns(line, (_, index) => isInside(line, index)).map(({ start, end }) => line.slice(start, end)),
        )
        .filter((piece) => getLineLength(piece) > (isStart(piece[0]) ? 0.1 : 0.4) * head.size)
        .map((piece) => joinEnds(setSalience(piece, salience), [findTarget(piece, 0), findTarget(piece, 1)]));
    strokes.forEach(({ line }) => layout.addLine(line, MARGIN));
    return strokes.map((stroke) => ({ ...stroke, isSoft: true }));
}

/** Adds the sides and the blaze of each face to `layout`, and returns them as strokes. Later lines can end at a mouth. */
export function placeFaceLines(layout, results) {
    return results.petHeads.flatMap((head) => {
        const strokes = [
            ...placeLines(layout, head.faceSides, { head, salience: SALIENCES.faceSide }, results),
            ...placeLines(layout, head.blaze, { head, salience: SALIENCES.blaze }, results),
        ];
        head.mouthLines.forEach((line) => layout.addLine(line, MARGIN));
        return strokes;
    });
}

function placeHangingEars(layout, head, pointedEars, results) {
    const hasPointedEar = pointedEars.some((ear) => findNearestHead(results.petHeads, ear[0]) === head);
    const isTipMissing = (line) =>
        TIP_SHARES.filter((share) => layout.hasLineNear(line[Math.floor(share * line.length)], 0.12 * head.size))
            .length < 2;
    return hasPointedEar
        ? []
        : placeLines(layout, head.hangingEars.filter(isTipMissing), { head, salience: SALIENCES.hangingEar }, results);
}

function placeInnerEar(layout, ear, head) {
    const isFree = (point) => !layout.hasLineNear(point, 0.1 * head.size) && getDistance(head, point) > 0.9 * head.size;
    const line = resampleLine(setSalience(createInnerEar(ear, isFree), SALIENCES.innerEar));
    const stroke = joinEnds(
        line,
        [0, 1].map((end) => layout.findTarget(line, end, 0.4 * head.size, 4)),
    );
    layout.addLine(stroke.line, MARGIN);
    return stroke;
}

/**
 * Adds what the outlines in `layout` have left out of the ears: the inside of a pointed ear, and the edge of a hanging
 * one. Returns them as strokes.
 */
export function placeEarLines(layout, results) {
    const pointedEars = [...results.ears, ...results.outlinedEars];
    return [
        ...results.petHeads.flatMap((head) => placeHangingEars(layout, head, pointedEars, results)),
        ...pointedEars.map((ear) => placeInnerEar(layout, ear, findNearestHead(results.petHeads, ear[0]))),
    ];
}
