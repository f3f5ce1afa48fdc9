import { getRamp, smoothSeries } from '../../../utilities/math/series';
import { getDistance, getLength, interpolateSpline, smoothCurve } from '../../drawing/curves';
import { transformPoints } from '../../drawing/drawing';
import { traceContours } from '../../drawing/traceContours';
import { findRuns, getMeanSalience, getSidePoints, POINT_SPACING } from '../lines/line';
import { sampleBoundary } from '../workingPixels';
import { isOnPattern } from './petHeads';
import { sampleTone, SIDE_DISTANCE, TONE_SCALE } from './toneMap';

/** For each channel of the tone map, the byte at which black or white fur ends. */
const LEVELS = [135, 68];
// In working pixels.
export const MIN_MARKING_LENGTH = 90;
const LONG_LENGTH = 400;
/** One in this many points of a contour is rated. A contour with fewer rated points than the second is a speck. */
const POINT_INTERVAL = 3;
const MIN_POINT_COUNT = 13;
const MIN_CONTRAST = 0.085;
/** The sheen of a short coat looks like a marking, so there a marking counts more over this range of boundaries. */
const BOUNDARY_RANGE = [0.1, 0.22];

function rateContour(points, channel, results) {
    const { toneMap, petHeads, coat, isOnPet } = results;
    // A face that has a pattern, or is small, has no room for more.
    const isOnFullFace = (point) =>
        petHeads.some(
            (head) =>
                (head.hasPattern || head.size < MIN_MARKING_LENGTH) &&
                (getDistance(head, point) < 1.2 * head.size || isOnPattern(head, point)),
        );
    const contrasts = points.map((point, index) => {
        const [left, right] = getSidePoints(points, index, SIDE_DISTANCE);
        if (!isOnPet(left) || !isOnPet(right) || isOnFullFace(point)) {
            return 0;
        }
        const weight = coat === 'long' ? 1 : getRamp(sampleBoundary(results, point), ...BOUNDARY_RANGE);
        return weight * Math.abs(sampleTone(toneMap, left, channel) - sampleTone(toneMap, right, channel));
    });
    const saliences = smoothSeries(contrasts, 2, true);
    return points.map(({ x, y }, index) => ({ x, y, salience: contrasts[index] > 0 ? saliences[index] : 0 }));
}

function listDistinctStretches(contour) {
    const isDistinct = ({ salience }) => salience >= MIN_CONTRAST;
    const gapIndex = contour.findIndex((point) => !isDistinct(point));
    const startIndex = Math.max(0, gapIndex);
    const line = [...contour.slice(startIndex), ...contour.slice(0, startIndex + 1)];
    return findRuns(line, isDistinct).map(({ start, end }) => line.slice(start, end));
}

function traceChannel(results, channel) {
    return traceContours(results.toneMap, LEVELS[channel], channel)
        .map((contour) => contour.filter((_, index) => index % POINT_INTERVAL === 0))
        .filter((contour) => contour.length >= MIN_POINT_COUNT)
        .map((contour) => transformPoints(contour, { scale: 1 / TONE_SCALE, x: 0, y: 0 }))
        .filter((contour) => contour.some(results.isOnPet))
        .flatMap((contour) => listDistinctStretches(rateContour(smoothCurve(contour, 1.2, true), channel, results)));
}

/** Returns the edges of the pets' patches of color, such as a saddle or a bib, as `{ line, score }`, best first. */
export function traceMarkings(results) {
    return LEVELS.flatMap((_, channel) => traceChannel(results, channel))
        .filter((points) => getLength(points) > MIN_MARKING_LENGTH)
        .map((points) => ({
            line: interpolateSpline(points, POINT_SPACING),
            score: getMeanSalience(points) * Math.min(1, getLength(points) / LONG_LENGTH) ** 0.35,
        }))
        .sort((first, second) => second.score - first.score);
}
