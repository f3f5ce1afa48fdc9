import { getDistance } from '../../drawing/curves';
import { getTangent } from '../lines/line';
import { createCurl } from '../strands/curl';
import { getGrowthSign, isAlongFibers, sampleFibers, traceStrand } from '../strands/fibers';

// A tuft's strokes run beside a strand. Each has the shares of the strand at which it starts and ends, and its
// distances to the side there and in the middle, as shares of the tuft's length.
// prettier-ignore
const TUFTS = {
    short: { length: 40, spacing: 130, strokes: [
        { start: 0, end: 1, offsets: [0, 0.06, 0] },
        { start: 0.15, end: 0.8, offsets: [0.22, 0.25, 0.2] },
    ] },
    long: { length: 70, spacing: 84, strokes: [
        { start: 0, end: 1, offsets: [-0.13, -0.13, 0.04] },
        { start: 0.35, end: 1, offsets: [0.08, 0.03, 0.04] },
        { start: 0.1, end: 0.72, offsets: [0.24, 0.21, 0.25] },
    ] },
};
const CLEARANCE = 16;
const MAX_SEED_COUNT = 500;
/** No tuft lies within this many head sizes of the middle of a pet's face. */
const FACE_RADIUS = 0.95;

function createTuft(strand, { length, strokes }, mirrorSign) {
    return strokes.map(({ start, end, offsets: [first, middle, last] }) => {
        const part = strand.slice(start * strand.length, end * strand.length);
        return part.map(({ x, y }, index) => {
            const t = index / (part.length - 1);
            const offset = first + t * (last - first) + 4 * t * (1 - t) * (middle - (first + last) / 2);
            const tangent = getTangent(part, index);
            return { x: x + mirrorSign * length * offset * tangent.y, y: y - mirrorSign * length * offset * tangent.x };
        });
    });
}

/** Adds a few tufts or curls to `layout` where the photo shows the most distinct fur, and returns their strokes. */
export function placeFur(layout, { coat, tracedLines, textureMap, petHeads, isOnSubject }, spacingFactor) {
    const tuft = TUFTS[coat] ?? TUFTS.long;

    function createStrokes(center, direction) {
        if (coat === 'plush') {
            const curl = createCurl(center, Math.PI / 2 + sampleFibers(textureMap, center).x / 2, 9);
            return layout.hasLineNear(center, 2.2 * CLEARANCE) || !curl.flat().every(layout.isDrawable) ? [] : curl;
        }
        if (!isAlongFibers(textureMap, center, direction)) {
            return [];
        }
        const isFree = (point) => layout.isDrawable(point) && !layout.hasLineNear(point, 0.8 * CLEARANCE);
        const strand = traceStrand((point) => sampleFibers(textureMap, point), center, tuft.length, isFree);
        const [root, tip] = [strand[0], strand[strand.length - 1]];
        if (getDistance(root, tip) < 0.7 * tuft.length) {
            return [];
        }
        const isForward = getGrowthSign(center, getTangent(strand, strand.length >> 1), petHeads) > 0;
        return createTuft(isForward ? strand : strand.reverse(), tuft, tip.x > root.x === isForward ? 1 : -1);
    }

    const centers = [];
    return tracedLines.slice(0, MAX_SEED_COUNT).flatMap(({ line }) => {
        const center = line[line.length >> 1];
        const hasRoom =
            centers.every((other) => getDistance(other, center) > spacingFactor * tuft.spacing) &&
            petHeads.every((head) => getDistance(head, center) > Math.min(FACE_RADIUS * head.size, 120)) &&
            !layout.hasLineNear(center, CLEARANCE) &&
            layout.isDrawable(center) &&
            isOnSubject(center);
        const strokes = hasRoom ? createStrokes(center, getTangent(line, line.length >> 1)) : [];
        if (strokes.length > 0) {
            centers.push(center);
            strokes.forEach((stroke) => layout.addLine(stroke));
        }
        return strokes;
    });
}
