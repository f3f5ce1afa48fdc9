// A mask smooths curly hair into a helmet. This gives the silhouette its curls back.
import { clamp } from '../../../utilities/clamp';
import { splitIntoRuns } from '../../../utilities/math/series';
import { getLength, resampleCurve } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { getTangent } from '../lines/line';
import { getPixelLength } from '../workingPixels';

// In face sizes: how far inside the silhouette hair is looked for, and the length of a curl.
const PROBE_DEPTH = 0.1;
const CURL_LENGTH = 0.18;
/** In picture units. The silhouette's bold line would fill a shorter curl. */
const MIN_CURL_LENGTH = 62;
/** How far each of the evenly spaced points of a curl moves outward, in lengths of the curl. */
const CURL_SHAPE = [-0.08, 0.06, 0.14, 0.18, 0.19, 0.18, 0.14, 0.06];
/** Curls cycle through these factors on their height, since equal ones look artificial. */
const CURL_GAINS = [1, 0.7, 1.15, 0.85];

function curlCurve(curve, curlLength) {
    const curlCount = Math.floor(getLength(curve) / curlLength);
    if (curlCount === 0) {
        return curve;
    }
    const points = resampleCurve(curve, getLength(curve) / (curlCount * CURL_SHAPE.length));
    return points.map((point, index) => {
        const gain = CURL_GAINS[Math.floor(index / CURL_SHAPE.length) % CURL_GAINS.length];
        const offset = gain * curlLength * CURL_SHAPE[index % CURL_SHAPE.length];
        const { x, y } = getTangent(points, index);
        return movePoint(point, offset * y, -offset * x);
    });
}

/** Returns the `silhouette` with scallops wherever it bounds curly `hair`. */
export function curlSilhouette({ silhouette, hair, picture, size }) {
    const pixelLength = getPixelLength(size);
    const heads = hair.heads.filter(({ isCurly }) => isCurly);
    const isNearEdge = ({ x, y }) => Math.min(x, y, picture.width - x, picture.height - y) < MIN_CURL_LENGTH / 2;

    function findHead(point, index, contour) {
        const tangent = getTangent(contour, index);
        const containsProbe = (head) =>
            head.containsPoint({
                x: point.x / pixelLength - PROBE_DEPTH * head.size * tangent.y,
                y: point.y / pixelLength + PROBE_DEPTH * head.size * tangent.x,
            });
        return { point, head: isNearEdge(point) ? undefined : heads.find(containsProbe) };
    }

    function curlContour(contour) {
        return splitIntoRuns(contour.map(findHead), ({ head }) => head).flatMap((run) => {
            const [{ head }] = run;
            const points = run.map(({ point }) => point);
            return head
                ? curlCurve(points, clamp(CURL_LENGTH * head.size * pixelLength, MIN_CURL_LENGTH, 2 * MIN_CURL_LENGTH))
                : points;
        });
    }
    return heads.length > 0 && silhouette ? silhouette.map(curlContour) : silhouette;
}
