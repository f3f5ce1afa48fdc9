import { smoothSeries } from '../../utilities/math/series';
import { resampleCurve, smoothCurve } from '../drawing/curves';
import { transformPoints } from '../drawing/drawing';
import { traceContours } from '../drawing/traceContours';
import { PART_CHANNELS } from '../subject/segmentPeople';
import { splitContour } from './featureKit/splitContour';
import { getSidePoints, POINT_SPACING } from './lines/line';
import { isInMask, sampleBoundary, samplePart } from './workingPixels';

/** Counts points. Stray hairs are smoothed away, and fingers are not. */
const SIGMAS = { hair: 3.2, body: 0.8 };
const MIN_POINT_COUNT = 18;
const TAP_DISTANCE = 6;
/** The change of a part's probability across its edge, plus the boundary there. A misjudged blotch has less. */
const MIN_EVIDENCE = 0.8;

function traceOutlines(results, part) {
    const { partMap, size } = results;

    function measureEvidence(point, index, line) {
        const sides = getSidePoints(line, index, TAP_DISTANCE);
        const [left, right] = sides.map((side) => samplePart(results, part, side));
        return Math.abs(left - right) + sampleBoundary(results, point);
    }

    return traceContours(partMap, 128, PART_CHANNELS[part])
        .map((contour) => transformPoints(contour, { scale: size.width / partMap.width, x: 0, y: 0 }))
        .map((contour) => resampleCurve(contour, POINT_SPACING, true))
        .filter((contour) => contour.length >= MIN_POINT_COUNT)
        .map((contour) => resampleCurve(smoothCurve(contour, SIGMAS[part], true), POINT_SPACING, true))
        .flatMap((contour) => {
            const evidences = smoothSeries(contour.map(measureEvidence), 10, true);
            // The silhouette, a face or a hand already bounds the part wherever the mask ends beside it.
            const isFree = (index) =>
                getSidePoints(contour, index, TAP_DISTANCE).every(
                    (side) => isInMask(results, side) && samplePart(results, 'face', side) < 0.5,
                );
            const line = contour.map(({ x, y }, index) => ({ x, y, salience: isFree(index) ? evidences[index] : 0 }));
            return splitContour(line, ({ salience }) => salience > MIN_EVIDENCE);
        });
}

/** Returns the lines around people's hair and bare skin, so that each holds a fill. */
export function tracePartOutlines(results) {
    return results.portraits.length > 0 ? Object.keys(SIGMAS).flatMap((part) => traceOutlines(results, part)) : [];
}
