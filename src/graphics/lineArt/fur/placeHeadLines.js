import { getDistance } from '../../drawing/curves';
import { joinEnds } from '../layout/lineLayout';
import { findRuns, getLineLength, getSidePoints, resampleLine } from '../lines/line';
import { closeInnerEar, createInnerEar } from './ears';
import { findNearestHead } from './petHeads';

/** The extra clearance of these lines, in working pixels. */
const MARGIN = 7;
/** How far an end reaches for another line, in head sizes. */
const REACH = 0.45;
/** By the name of the lines in a head. */
const SALIENCES = { faceSides: 0.7, blaze: 0.38, hangingEars: 0.6 };
const INNER_EAR_SALIENCE = 0.4;

const setSalience = (line, salience) => line.map(({ x, y }) => ({ x, y, salience }));

/** Adds the parts of `head[name]` that do not double the silhouette to `layout`. Each of them starts on a line. */
function placeLines(layout, head, name, results) {
    const lines = head[name];
    const isStart = (point) => lines.some((line) => line[0] === point);
    const isSharedEnd = (point) => lines.filter((line) => getDistance(line[line.length - 1], point) < 1).length > 1;
    const isInside = (line, index) => getSidePoints(line, index, 2 * MARGIN).every(results.isOnPet);

    function findTarget(piece, end) {
        const point = piece[end * (piece.length - 1)];
        if (isStart(point) || isSharedEnd(point)) {
            return point;
        }
        return layout.findTarget(piece, end, REACH * head.size, 1.5) ?? layout.findNearest(point, 3 * MARGIN);
    }

    const strokes = lines
        .flatMap((line) =>
            findRuns(line, (_, index) => isInside(line, index)).map(({ start, end }) => line.slice(start, end)),
        )
        .filter((piece) => getLineLength(piece) > (isStart(piece[0]) ? 0.1 : 0.4) * head.size)
        .map((piece) => joinEnds(setSalience(piece, SALIENCES[name]), [findTarget(piece, 0), findTarget(piece, 1)]));
    strokes.forEach(({ line }) => layout.addLine(line, MARGIN));
    return strokes.map((stroke) => ({ ...stroke, isSoft: true }));
}

/** Adds the sides, the blaze and the hanging ears of each face to `layout`, and returns them as strokes. */
export function placeFaceLines(layout, results) {
    const { petHeads, ears, outlinedEars, coat } = results;
    return petHeads.flatMap((head) => {
        const hasPointedEar = [...ears, ...outlinedEars].some((ear) => findNearestHead(petHeads, ear[0]) === head);
        const strokes = Object.keys(SALIENCES)
            .filter((name) => name !== 'hangingEars' || (coat === 'long' && !hasPointedEar))
            .flatMap((name) => placeLines(layout, head, name, results));
        // The mouth is drawn with the features, but later lines must end at it too.
        head.mouthLines.forEach((line) => layout.addLine(line, MARGIN));
        return strokes;
    });
}

/** Adds the inside of each pointed ear to `layout` as an area to color, and returns them as strokes. */
export function placeInnerEars(layout, { petHeads, ears, outlinedEars }) {
    return [...ears, ...outlinedEars].map((ear) => {
        const head = findNearestHead(petHeads, ear[0]);
        const isFree = (point) =>
            !layout.hasLineNear(point, 0.1 * head.size) && getDistance(head, point) > 0.9 * head.size;
        const arch = resampleLine(createInnerEar(ear, isFree));
        const targets = [0, 1].map((end) => layout.findTarget(arch, end, REACH * head.size, 4));
        const stroke = targets.every(Boolean)
            ? joinEnds(setSalience(arch, INNER_EAR_SALIENCE), targets)
            : { line: setSalience(closeInnerEar(arch), INNER_EAR_SALIENCE), isJoined: [true, true] };
        layout.addLine(stroke.line, MARGIN);
        return stroke;
    });
}
