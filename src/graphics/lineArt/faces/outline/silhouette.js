import { clamp } from '../../../../utilities/clamp';
import { getRamp, splitIntoRuns } from '../../../../utilities/math/series';
import { getBounds, getLength, resampleCurve } from '../../../drawing/curves';
import { insetBounds } from '../../../drawing/rectangles';
import { findNearestIndex } from '../../../drawing/shapes';
import { getDepth, moveOutward } from '../../featureKit/rays';

/** In picture units. The silhouette is the wider line, and this keeps its excess off the face. */
const OUTSET = 2;
/** How far the silhouette may miss a head. It misses most where it rounds off an ear, a nose or lips. */
const TOLERANCE = { scalp: 1.5, cheek: 3.5, ear: 9, profile: 12 };
/** From the top of an ear's fold. */
const EAR_SPAN = { above: 6, below: 18 };
const MAX_SCALP_Y = -32;
/** Farther behind the center of a profile, the silhouette knows the skull best. */
const MAX_FACE_DEPTH = 30;
/**
 * Gaps as multiples of the tolerance: up to which the silhouette touches the head, and at which the head's pull ends.
 */
const GAP_FACTORS = { touching: 0.6, noPull: 1.6 };
const SAMPLE_SPACING = 3;
/** An arc of the head that is this much longer than twice the run that it would replace goes the wrong way around. */
const MAX_ARC_EXCESS = 10;

function findZone({ x, y }, { hair, head, profileDirection }) {
    const hasOverhang = hair?.isCovered || hair?.bangs;
    if (x * profileDirection > Math.max(0, hasOverhang ? -y : -y / 1.5)) {
        return 'profile';
    }
    const isBesideFold = ([top]) => x / top.x > 1 && y > top.y - EAR_SPAN.above && y < top.y + EAR_SPAN.below;
    if (!hair?.isLong && head.folds.some(isBesideFold)) {
        return 'ear';
    }
    return hair && y < (hair.isCovered ? 0 : MAX_SCALP_Y) ? 'scalp' : 'cheek';
}

const getTolerance = (point, portrait) => TOLERANCE[findZone(point, portrait)] + (2 * OUTSET) / portrait.space.scale;

/** Only where the picture's edge cuts the subject does its silhouette run exactly level or upright. */
function isOnCutEdge(contour, index) {
    const neighbors = [contour[(index || contour.length) - 1], contour[(index + 1) % contour.length]];
    return neighbors.some(({ x, y }) => x === contour[index].x || y === contour[index].y);
}

/** Returns points from `start` to just before `end`, each with the `pull` (0-1) of the head on it. */
function sampleSegment(start, end, portrait) {
    const { space, head, profileDirection } = portrait;
    const points = resampleCurve([start, end], SAMPLE_SPACING * space.scale).slice(0, -1);
    return points.map((point) => {
        const local = space.fromPicture(point);
        const gap = -getDepth(head, local);
        const tolerance = getTolerance(local, portrait);
        const isBehindEar = local.y < 0 && local.x * profileDirection < -MAX_FACE_DEPTH;
        const pull = isBehindEar ? 0 : getRamp(gap, GAP_FACTORS.noPull * tolerance, tolerance);
        return { points: [point], local, gap, pull, isTouching: pull > 0 && gap < GAP_FACTORS.touching * tolerance };
    });
}

/** Returns the indexes of the points of `contour` at which a segment starts near the head. */
function listNearIndexes(contour, { space, contour: headContour }) {
    const { left, top, right, bottom } = insetBounds(getBounds(headContour), -2 * TOLERANCE.profile * space.scale);
    const indexes = [];
    for (let index = 0; index < contour.length; index += 1) {
        const { x, y } = contour[index];
        if (x >= left && x <= right && y >= top && y <= bottom && !isOnCutEdge(contour, index)) {
            indexes.push(index);
        }
    }
    return indexes;
}

/** Samples the segments near the head. Each stretch between them becomes one sample that holds all its `points`. */
function sampleContour(contour, portrait) {
    const samples = [];
    let nextIndex = 0;
    for (const index of [...listNearIndexes(contour, portrait), contour.length]) {
        if (index > nextIndex) {
            samples.push({ points: contour.slice(nextIndex, index), pull: 0 });
        }
        if (index < contour.length) {
            samples.push(...sampleSegment(contour[index], contour[(index + 1) % contour.length], portrait));
        }
        nextIndex = index + 1;
    }
    return samples;
}

/** Returns the part of the head's contour that replaces `run`, or `run` pulled toward the head. */
function pullRun(run, { space, head }) {
    const outset = OUTSET / space.scale;
    const pulled = run.map(({ local, gap, pull }) => moveOutward(local, pull * (outset - gap)));
    if (run[0].pull < 1) {
        return pulled;
    }
    const [first, last] = [pulled[0], pulled[pulled.length - 1]].map((point) => findNearestIndex(head.contour, point));
    const arc =
        first <= last
            ? head.contour.slice(first, last + 1)
            : [...head.contour.slice(first), ...head.contour.slice(0, last + 1)];
    const isDetour = getLength(arc) > 2 * getLength(pulled) + MAX_ARC_EXCESS;
    return isDetour ? pulled : arc.map((point) => moveOutward(point, outset));
}

function fitContour(contour, portrait, clampToPicture) {
    const samples = sampleContour(contour, portrait);
    // Starting at a sample without pull keeps each run in one piece.
    const freeIndex = samples.findIndex(({ pull }) => pull === 0);
    const startIndex = Math.max(0, freeIndex);
    const rotatedSamples = [...samples.slice(startIndex), ...samples.slice(0, startIndex)];
    return splitIntoRuns(rotatedSamples, ({ pull }) => pull > 0).flatMap((run) =>
        // A silhouette that only passes near the face is the outside of a thin band of hair.
        run.some(({ isTouching }) => isTouching)
            ? splitIntoRuns(run, ({ pull }) => pull === 1).flatMap((part) =>
                  pullRun(part, portrait).map(portrait.space.toPicture).map(clampToPicture),
              )
            : run.flatMap(({ points }) => points),
    );
}

/** Moves the parts of `silhouette` that run along a jaw, an ear or a profile onto it, so that it is drawn once. */
export function fitSilhouette(silhouette, portraits, { width, height }) {
    const clampToPicture = ({ x, y }) => ({ x: clamp(x, 0, width), y: clamp(y, 0, height) });
    const fitToPortrait = (contour, portrait) => fitContour(contour, portrait, clampToPicture);
    // A small hole beside a face can collapse onto its outline.
    return silhouette
        .map((contour) => portraits.reduce(fitToPortrait, contour))
        .filter((contour) => contour.length > 2);
}
