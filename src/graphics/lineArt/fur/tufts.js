import { getDirection, interpolatePoints } from '../../drawing/curves';
import { movePoint, reverseCurve } from '../../drawing/shapes';
import { POINT_SPACING } from '../lines/line';
import { getAlignment, getVariation } from './growth';

/** In lock lengths: how far a tip lies beyond the line, and a notch before it. */
const TIP_HEIGHT = 0.26;
const NOTCH_DEPTH = 0.17;
/** A lock leaves the line at no less than this sine, or it would have no width. */
const MIN_SINE = 0.76;
const BACK_SHARES = [0.2, 0.4, 0.6, 0.8];
/** A scallop as `[along, outward]`, in lengths of the stretch that it replaces. */
// prettier-ignore
const SCALLOP = [[0, 0], [0.05, 0.07], [0.14, 0.13], [0.3, 0.18], [0.5, 0.2], [0.7, 0.18], [0.86, 0.13], [0.97, 0.07]];

/** Returns the round bulge that replaces `stretch` on its left side. */
export function createScallop(stretch) {
    const [first, last] = [stretch[0], stretch[stretch.length - 1]];
    return SCALLOP.map(([along, outward]) =>
        movePoint(interpolatePoints(first, last, along), outward * (last.y - first.y), outward * (first.x - last.x)),
    );
}

/** The share of its height that the long side of a lock has reached: it swells, levels off, and flicks out. */
const getLockRise = (share) => share * (2.3 + share * (0.6 * share - 1.9));
const getReturnRise = (share) => share * (2 - share);

/**
 * Returns a few curved locks of about `lockLength` that replace `stretch`, and point along the unit vector `growth`.
 */
export function createTuft(stretch, growth, lockLength) {
    const lastIndex = stretch.length - 1;
    const along = getDirection(stretch[0], stretch[lastIndex]);
    if (getAlignment(along, growth) < 0) {
        return createTuft(reverseCurve(stretch), growth, lockLength).reverse();
    }
    const cross = along.x * growth.y - along.y * growth.x;
    const cosine = Math.min(getAlignment(along, growth), Math.sqrt(1 - MIN_SINE ** 2));
    const sine = (cross > 0 ? 1 : -1) * Math.sqrt(1 - cosine ** 2);
    const lean = { x: cosine * along.x - sine * along.y, y: cosine * along.y + sine * along.x };
    const displacePoint = (point, height, forward) =>
        movePoint(point, height * lean.x + forward * along.x, height * lean.y + forward * along.y);

    const points = [];
    let startHeight = 0;
    for (let start = 0; start < lastIndex;) {
        const variation = 0.55 + 0.9 * getVariation(stretch[start]);
        // Locks that cross the line stand closer together, and have their tips nearer to their middles.
        const width = variation * lockLength * (0.45 + 0.7 * cosine);
        const period = Math.max(3, Math.round(width / POINT_SPACING));
        const isLast = start + 1.3 * period > lastIndex;
        const end = isLast ? lastIndex : start + period;
        const tipHeight = isLast ? 0 : TIP_HEIGHT * lockLength * Math.sqrt(variation);
        const tipShift = isLast ? 0 : -0.4 * width * (1 - cosine / 0.65);
        const getRise = isLast
            ? getReturnRise
            : start === 0
              ? (share) => share * share * (2.6 - 1.6 * share)
              : getLockRise;
        for (let index = start; index <= end; index += 1) {
            const share = (index - start) / (end - start);
            points.push(
                displacePoint(
                    stretch[index],
                    startHeight + getRise(share) * (tipHeight - startHeight),
                    share * tipShift,
                ),
            );
        }
        if (!isLast) {
            startHeight = -NOTCH_DEPTH * lockLength;
            const tip = points[points.length - 1];
            const notch = displacePoint(stretch[end], startHeight, 0);
            points.push(
                ...BACK_SHARES.map((share) =>
                    displacePoint(interpolatePoints(tip, notch, share), 0, -0.22 * lockLength * share * (1 - share)),
                ),
            );
        }
        start = end;
    }
    return points;
}
