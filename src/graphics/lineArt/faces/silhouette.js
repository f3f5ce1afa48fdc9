import { getLength, resampleCurve } from '../../drawing/curves';
import { getDepth, moveOutward } from './rays';
import { getRamp } from './series';
import { findNearestIndex } from './shapes';

/** In picture units. The silhouette is the wider line, and this keeps its excess off the face. */
const OUTSET = 3;
/** How far the silhouette may miss a head. It misses most in front of a profile, where it rounds off nose and lips. */
const TOLERANCE = { scalp: 1.5, cheek: 3.5, profile: 6.5 };

function getTolerance({ x, y }, { space, profileDirection }) {
    const zone = y < -32 ? 'scalp' : x * profileDirection > 0 ? 'profile' : 'cheek';
    return TOLERANCE[zone] + (2 * OUTSET) / space.scale;
}

/** Returns the points of `contour`, closer together near the head, each with the `pull` (0-1) of the head on it. */
function sampleContour(contour, portrait) {
    const { space, head } = portrait;
    const reach = (Math.max(...head.radii) + 2 * TOLERANCE.profile) * space.scale;
    return contour.flatMap((start, index) => {
        const end = contour[(index + 1) % contour.length];
        const previous = contour[(index || contour.length) - 1];
        const isOnEdge = (other) => start.x === other.x || start.y === other.y;
        if (
            Math.abs(start.x - space.origin.x) > reach ||
            Math.abs(start.y - space.origin.y) > reach ||
            isOnEdge(end) ||
            isOnEdge(previous)
        ) {
            return { point: start, pull: 0 };
        }
        return resampleCurve([start, end], 3 * space.scale)
            .slice(0, -1)
            .map((point) => {
                const local = space.fromPicture(point);
                const gap = -getDepth(head, local);
                const tolerance = getTolerance(local, portrait);
                return {
                    point,
                    local,
                    gap,
                    pull: getRamp(gap, 1.6 * tolerance, tolerance),
                    isTouching: gap < 0.6 * tolerance,
                };
            });
    });
}

/** Splits `samples` wherever the result of `getKey` changes. */
function splitIntoRuns(samples, getKey) {
    const runs = [];
    samples.forEach((sample, index) => {
        if (index === 0 || getKey(sample) !== getKey(samples[index - 1])) {
            runs.push([]);
        }
        runs[runs.length - 1].push(sample);
    });
    return runs;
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
    const isDetour = getLength(arc) > 2 * getLength(pulled) + 10;
    return isDetour ? pulled : arc.map((point) => moveOutward(point, outset));
}

function fitContour(contour, portrait) {
    const samples = sampleContour(contour, portrait);
    const startIndex = Math.max(
        0,
        samples.findIndex(({ pull }) => pull === 0),
    );
    return splitIntoRuns(
        [...samples.slice(startIndex), ...samples.slice(0, startIndex)],
        ({ pull }) => pull > 0,
    ).flatMap((run) =>
        // A silhouette that only passes near the face is the outside of a thin band of hair.
        run.some(({ isTouching }) => isTouching)
            ? splitIntoRuns(run, ({ pull }) => pull === 1).flatMap((part) =>
                  pullRun(part, portrait).map(portrait.space.toPicture),
              )
            : run.map(({ point }) => point),
    );
}

/** Moves the parts of `silhouette` that run along a jaw, an ear or a profile onto it, so that it is drawn once. */
export const fitSilhouette = (silhouette, portraits) =>
    silhouette.map((contour) => portraits.reduce(fitContour, contour));
