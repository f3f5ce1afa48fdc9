// A patch is fur of another color, such as a white bib or a black saddle. Its edge is steeper than that of a shadow.
import { createRange, getMedian, getQuantile } from '../../../../utilities/math/series';
import { resampleCurve, smoothCurve } from '../../../drawing/curves';
import { transformPoints } from '../../../drawing/drawing';
import { traceContours } from '../../../drawing/traceContours';
import { splitContour } from '../../featureKit/splitContour';
import { getLineLength, getSidePoints, POINT_SPACING } from '../../lines/line';
import { scaleSize } from '../../pixels/renderer';
import { GET_LUMA } from '../../pixels/shaderFunctions';
import { toPictureUnits } from '../../workingPixels';

/** As a share of the working size. */
const MAP_SCALE = 0.2;
/** In working pixels. It blurs away hairs, and the step across an edge is measured this far from the edge. */
const SIGMA = 8;
const MIN_EDGE_LENGTH = 120;
/** In levels of whiteness. */
const MIN_STEP = 62;

const WHITENESS_SHADER = `
uniform shader photo;
uniform shader mask;
${GET_LUMA}

half4 main(float2 position) {
    float3 color = photo.eval(position).rgb;
    // Tan fur is as light as white fur in a shadow, but less blue. A blue or green harness is not white either.
    float whiteness = max(0.0, getLuma(color) - 0.8 * max(color.r - color.b, color.g - color.r));
    return half4(mask.eval(position).r * float2(log(1.0 + 4.0 * whiteness) / log(5.0), 1.0), 0.0, 1.0);
}`;

/** Returns the pixel map of (whiteness, mask). */
function readWhitenessMap({ photo, mask, size }, { resizeImage, runShader, blurImage, readPixelMap }) {
    const smallPhoto = resizeImage(resizeImage(photo, scaleSize(size, 2 * MAP_SCALE)), scaleSize(size, MAP_SCALE));
    return readPixelMap(blurImage(runShader(WHITENESS_SHADER, [smallPhoto, mask]), MAP_SCALE * SIGMA));
}

/** Returns the edges of the patches as lines in a face `space`, except where a point of that `isHidden`. */
export function tracePatches(results, { space, isHidden }, renderer) {
    const convertPoints = (points) => toPictureUnits(points, results.size).map(space.fromPicture);
    const map = readWhitenessMap(results, renderer);
    const readChannel = ({ x, y }, channel) =>
        map.data[4 * (Math.floor(MAP_SCALE * y) * map.width + Math.floor(MAP_SCALE * x)) + channel] ?? 0;
    // Near the silhouette, the blur mixes the coat with the background.
    const isInside = (point) => readChannel(point, 1) > 240 && !isHidden(convertPoints([point])[0]);
    const levels = createRange(0, results.size.height, 3 * SIGMA)
        .flatMap((y) => createRange(0, results.size.width, 3 * SIGMA).map((x) => ({ x, y })))
        .filter(isInside)
        .map((point) => readChannel(point, 0));
    if (levels.length === 0) {
        return [];
    }

    function measureStep(_, index, line) {
        const [left, right] = getSidePoints(line, index, SIGMA);
        return Math.abs(readChannel(left, 0) - readChannel(right, 0));
    }

    return traceContours(map, (getQuantile(levels, 0.1) + getQuantile(levels, 0.98)) / 2)
        .map((contour) => transformPoints(contour, { scale: 1 / MAP_SCALE, x: 0, y: 0 }))
        .map((contour) => smoothCurve(resampleCurve(contour, POINT_SPACING, true), 0.75 * SIGMA, true))
        .flatMap((contour) => splitContour(contour, isInside))
        .filter((line) => getLineLength(line) > MIN_EDGE_LENGTH && getMedian(line.map(measureStep)) > MIN_STEP)
        .map(convertPoints);
}
