import { clamp } from '../../../utilities/clamp';
import { getMean, interpolateValues, smoothSeries } from '../../../utilities/math/series';
import { getDistance, getSignedArea } from '../../drawing/curves';
import {
    getLineLength,
    getMeanSalience,
    getSidePoints,
    isLoop,
    locateFromEnd,
    POINT_SPACING,
    rateSteadiness,
} from '../lines/line';
import { linkLines } from '../lines/linkLines';
import { traceLines } from '../lines/traceLines';
import { compareMaterials } from '../materials';
import { isInMask, sampleColor } from '../workingPixels';

/** Two ends this close can be a corner or one broken line. */
const MAX_GAP = 30;
/** In working pixels: the least area per length of a loop. */
const MIN_RADIUS = 3;
/** A typical page has lines of this total `length` with at least TYPICAL_SALIENCE. */
const PAGE_KINDS = {
    subject: { length: 7000, gains: [0.85, 1.2] },
    subjectInScene: { length: 5200, gains: [0.55, 1.4] },
    scene: { length: 8500, gains: [0.7, 1.7] },
};
const TYPICAL_SALIENCE = 0.33;
/** Within one material and between two. */
const WEIGHTS = { subject: [0.9, 1.2], background: [0.6, 1.25] };
const SMOOTHING_PASS_COUNT = 8;

/** Low for two ends that point at each other and are equally salient. */
function getLinkCost(first, second) {
    const getMiss = ({ ahead, aside }) => Math.max(ahead, -4 * ahead) + 2 * aside;
    const miss = (getMiss(locateFromEnd(first, second)) + getMiss(locateFromEnd(second, first))) / (2 * MAX_GAP);
    const turn = 1 + first.direction.x * second.direction.x + first.direction.y * second.direction.y;
    const mismatch = miss < 1 ? Math.abs(Math.log(getMeanSalience(first.line) / getMeanSalience(second.line))) : 0;
    return miss + 0.4 * turn + 0.7 * mismatch;
}

/** A line that returns to its start around no area outlines a glint. */
function isSliver(line) {
    const length = getLineLength(line);
    return (
        length < 4 * MAX_GAP &&
        getDistance(line[0], line[line.length - 1]) < length / 2.5 &&
        Math.abs(getSignedArea(line)) < MIN_RADIUS * length
    );
}

/** A line matters more if it is steady, parts two materials and lies on the subject. */
function weighLine(line, results) {
    const differences = [0.2, 0.5, 0.8].map((share) =>
        Math.min(
            1,
            compareMaterials(
                ...getSidePoints(line, Math.floor(share * line.length), 12).map((point) => sampleColor(results, point)),
            ),
        ),
    );
    const isOnSubject = results.isOnSubject(line[line.length >> 1]);
    return (
        rateSteadiness(line) ** 0.3 *
        interpolateValues(...WEIGHTS[isOnSubject ? 'subject' : 'background'], getMean(differences))
    );
}

/** Returns the factor that gives a soft photo more lines and a busy one fewer. */
function computeGain(lines, { hasBackground, silhouette }) {
    const sceneKind = silhouette ? 'subjectInScene' : 'scene';
    const { length, gains } = PAGE_KINDS[hasBackground ? sceneKind : 'subject'];
    const saliences = Float32Array.from(lines.flat(), ({ salience }) => salience).sort();
    const salience = saliences[saliences.length - Math.round(length / POINT_SPACING)] ?? 0;
    return clamp((TYPICAL_SALIENCE / salience) ** 0.7, ...gains);
}

/** Returns the lines of the outline map in working pixels, joined across gaps and around corners. */
export function collectOutlines(results) {
    const { picture, outlineMap, size } = results;
    const scale = size.width / outlineMap.width;
    const fragments = traceLines(outlineMap, POINT_SPACING / scale, (x, y) =>
        isInMask(results, { x: x * scale, y: y * scale }),
    )
        .filter((points) => points.length > 2)
        .map((points) => points.map(({ x, y, salience }) => ({ x: x * scale, y: y * scale, salience })));
    const lines = linkLines(fragments, { size, maxGap: MAX_GAP, getCost: getLinkCost }).filter(
        (line) => !isSliver(line),
    );
    for (const line of lines) {
        const weight = weighLine(line, results);
        const saliences = smoothSeries(
            line.map(({ salience }) => weight * salience),
            SMOOTHING_PASS_COUNT,
        );
        line.forEach((point, index) => (point.salience = saliences[index]));
    }
    const gain = computeGain(lines, picture);
    lines.forEach((line) => line.slice(Number(isLoop(line))).forEach((point) => (point.salience *= gain)));
    return lines;
}
