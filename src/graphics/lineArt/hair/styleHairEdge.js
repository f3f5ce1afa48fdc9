// A mask smooths hair into a helmet. This gives its edge back its curls, or the pointed ends of its locks.
import { clamp } from '../../../utilities/clamp';
import { splitIntoRuns } from '../../../utilities/math/series';
import { getLength, interpolatePoints, resampleCurve } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { getSidePoints, getTangent } from '../lines/line';
import { getPixelLength } from '../workingPixels';
import { createNotch } from './createNotch';

// In face sizes: how far inside the edge hair is looked for, and the width of a curl or a lock.
const PROBE_DEPTH = 0.08;
const LOCK_WIDTH = 0.19;
/** In picture units. A bold line would fill a narrower one. */
const MIN_LOCK_WIDTH = 62;
/** How far each of the evenly spaced points of a curl moves outward, in widths of the curl. */
const CURL_SHAPE = [-0.08, 0.06, 0.14, 0.18, 0.19, 0.18, 0.14, 0.06];
/** Curls and locks cycle through these factors on their height, since equal ones look artificial. */
const HEIGHT_FACTORS = [1, 0.7, 1.15, 0.85];
/** Hair ends where its edge faces within the angle of this cosine of straight down. */
const MIN_END_COSINE = 0.55;

function createCurls(curve, curlCount) {
    const width = getLength(curve) / curlCount;
    const points = resampleCurve(curve, width / CURL_SHAPE.length);
    return points.map((point, index) => {
        const factor = HEIGHT_FACTORS[Math.floor(index / CURL_SHAPE.length) % HEIGHT_FACTORS.length];
        const offset = factor * width * CURL_SHAPE[index % CURL_SHAPE.length];
        const { x, y } = getTangent(points, index);
        return movePoint(point, offset * y, -offset * x);
    });
}

function createLocks(curve, lockCount) {
    const width = getLength(curve) / lockCount;
    const tips = resampleCurve(curve, width);
    return tips.slice(1).flatMap((end, index) => {
        const start = tips[index];
        const height = 0.8 * width * HEIGHT_FACTORS[index % HEIGHT_FACTORS.length];
        const lean = (end.y - start.y) / 2;
        const apex = movePoint(interpolatePoints(start, end, 0.5), -lean, -height);
        return createNotch([start, end], apex, { x: -lean / 4, y: width / 12 });
    });
}

function styleRun(points, width, isCurly) {
    const count = Math.floor(getLength(points) / width);
    return count < (isCurly ? 1 : 2) ? points : (isCurly ? createCurls : createLocks)(points, count);
}

/** Returns the head whose styled hair lies on the right of a point of `curve`, or undefined. */
function findHead(curve, index, { hair, picture, size }) {
    const pixelLength = getPixelLength(size);
    const { x, y } = curve[index];
    const isEnd = (head) => head.isLong && y > head.y * pixelLength && -getTangent(curve, index).x > MIN_END_COSINE;

    function containsProbe(head) {
        const [, probe] = getSidePoints(curve, index, PROBE_DEPTH * head.size * pixelLength);
        return hair.findHead({ x: probe.x / pixelLength, y: probe.y / pixelLength }) === head;
    }

    return Math.min(x, y, picture.width - x, picture.height - y) < MIN_LOCK_WIDTH / 2
        ? undefined
        : hair.heads.find((head) => (head.isCurly || isEnd(head)) && containsProbe(head));
}

/** Returns `curve`, which is in picture units and has the subject or its hair on its right, with curls or locks. */
export function styleHairEdge(curve, results) {
    const samples = curve.map((point, index) => ({ point, head: findHead(curve, index, results) }));
    return splitIntoRuns(samples, ({ head }) => head).flatMap((run) => {
        const [{ head }] = run;
        const points = run.map(({ point }) => point);
        if (!head) {
            return points;
        }
        const width = clamp(LOCK_WIDTH * head.size * getPixelLength(results.size), MIN_LOCK_WIDTH, 2 * MIN_LOCK_WIDTH);
        return styleRun(points, width, head.isCurly);
    });
}

export function styleSilhouette(results) {
    const { silhouette, hair } = results;
    const hasStyledHair = hair.heads.some(({ isCurly, isLong }) => isCurly || isLong);
    return hasStyledHair && silhouette ? silhouette.map((contour) => styleHairEdge(contour, results)) : silhouette;
}
