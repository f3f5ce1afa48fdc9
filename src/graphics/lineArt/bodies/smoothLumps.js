import { getRamp, smoothSeries } from '../../../utilities/math/series';
import { interpolatePoints, smoothCurve } from '../../drawing/curves';
import { blendCurves } from '../../drawing/shapes';
import { getSidePoints } from '../lines/line';
import { sampleBoundary, samplePart } from '../workingPixels';

/** Counts points. */
const SIGMA = 8;
/** In working pixels. */
const PROBE_DISTANCE = 7;
/** From a boundary that the mask surely follows to one that is too faint for it. */
const DOUBT_RAMP = [0.36, 0.2];

/** Smooths the stretches of a person's silhouette `line` that only follow stray hairs or the noise of the mask. */
export function smoothLumps(line, results) {
    const smoothed = smoothCurve(line, SIGMA);
    // Smoothing shrinks a head, so what it removed is smoothed too and put back.
    const steadyLine = blendCurves(smoothCurve(smoothed, SIGMA), smoothed, 2);
    const shares = line.map((point, index) => {
        const [, inside] = getSidePoints(steadyLine, index, PROBE_DISTANCE);
        return Math.max(samplePart(results, 'hair', inside), getRamp(sampleBoundary(results, point), ...DOUBT_RAMP));
    });
    return smoothSeries(shares, SIGMA).map((share, index) => interpolatePoints(line[index], steadyLine[index], share));
}
