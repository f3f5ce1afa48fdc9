// A patch is fur of another color, such as a white bib or a black saddle. Its edge is steeper than that of a shadow.
import { createRange, getMedian, getQuantile } from '../../../../utilities/math/series';
import { resampleCurve, smoothCurve } from '../../../drawing/curves';
import { transformPoints } from '../../../drawing/drawing';
import { traceContours } from '../../../drawing/traceContours';
import { splitContour } from '../../featureKit/splitContour';
import { getLineLength, getSidePoints, POINT_SPACING } from '../../lines/line';
import { toPictureUnits } from '../../workingPixels';
import { MAP_SCALE, SIGMA } from './readWhiteness';

/** In working pixels. */
const MIN_EDGE_LENGTH = 120;
/** In levels of whiteness. */
const MIN_STEP = 62;

/** Returns the edges of the patches as lines in a face `space`, except where a point of that `isHidden`. */
export function tracePatches(results, { space, isHidden }, { map, getWhiteness, getCoverage }) {
    const convertPoints = (points) => toPictureUnits(points, results.size).map(space.fromPicture);
    // Near the silhouette, the blur mixes the coat with the background.
    const isInside = (point) => getCoverage(point) > 240 && !isHidden(convertPoints([point])[0]);
    const levels = createRange(0, results.size.height, 3 * SIGMA)
        .flatMap((y) => createRange(0, results.size.width, 3 * SIGMA).map((x) => ({ x, y })))
        .filter(isInside)
        .map(getWhiteness);
    if (levels.length === 0) {
        return [];
    }

    function measureStep(_, index, line) {
        const [left, right] = getSidePoints(line, index, SIGMA);
        return Math.abs(getWhiteness(left) - getWhiteness(right));
    }

    return traceContours(map, (getQuantile(levels, 0.1) + getQuantile(levels, 0.98)) / 2)
        .map((contour) => transformPoints(contour, { scale: 1 / MAP_SCALE, x: 0, y: 0 }))
        .map((contour) => smoothCurve(resampleCurve(contour, POINT_SPACING, true), 0.75 * SIGMA, true))
        .flatMap((contour) => splitContour(contour, isInside))
        .filter((line) => getLineLength(line) > MIN_EDGE_LENGTH && getMedian(line.map(measureStep)) > MIN_STEP)
        .map(convertPoints);
}
