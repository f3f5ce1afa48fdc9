import { getDirection, getDistance, interpolatePoints } from '../../drawing/curves';
import { getLineLength } from '../lines/line';
import { getGrowthSign, measureCrispness } from '../strands/fibers';
import { isOnEdge } from '../workingPixels';

const MAX_CRISPNESS = 0.3;
/** A stretch whose chord is shorter than this share of it is a tip or a notch of the shape, and stays. */
const MIN_STRAIGHTNESS = 0.9;

// `periods` are the numbers of points that successive locks or scallops replace, and a negative one is a plain stretch.
// `shape` is a list of [along, outward], in lengths of the replaced stretch.
// prettier-ignore
const FRINGES = {
    long: {
        periods: [-5, 19, 13, 16, -16, 15, 20, -11, 14, 18, 12, -20],
        shape: [[0.2, 0.04], [0.4, 0.09], [0.6, 0.14], [0.8, 0.2], [1, 0.25], [1.24, 0.3], [1.13, 0.22], [1.05, 0.11]],
    },
    plush: {
        periods: [15, 11, 17, 12, 14, 10, 16],
        shape: [[0.05, 0.07], [0.14, 0.13], [0.3, 0.18], [0.5, 0.2], [0.7, 0.18], [0.86, 0.13], [0.95, 0.07]],
    },
};

/**
 * Redraws the stretches of `line` that fur frays as pointed locks or, for a plush `coat`, scallops on its left side.
 */
export function frayLine(line, { coat, textureMap, petHeads, size }) {
    const smoothSpots = petHeads.flatMap((head) => [
        { ...head.nose, radius: 1.15 * head.size },
        ...head.ears.map((ear) => ({ ...ear[ear.length >> 1], radius: 0.9 * head.size })),
    ]);
    const { periods, shape } = FRINGES[coat];
    const frayed = [line[0]];
    for (let start = 0, count = 0; start < line.length - 1; count += 1) {
        const isPlain = periods[count % periods.length] < 0;
        const period = Math.abs(periods[count % periods.length]);
        const stretch = line.slice(start, start + period + 1);
        const [first, middle, last] = [stretch[0], stretch[stretch.length >> 1], stretch[stretch.length - 1]];
        const direction = getDirection(first, last);
        const isFrayed =
            !isPlain &&
            start > 0 &&
            start + period + 6 < line.length &&
            // Long fur lies flat on the head, on the back and under the paws.
            (coat === 'plush' || Math.abs(direction.x) < 0.8) &&
            getDistance(first, last) > MIN_STRAIGHTNESS * getLineLength(stretch) &&
            measureCrispness(textureMap, middle, direction) < MAX_CRISPNESS &&
            smoothSpots.every((spot) => getDistance(spot, middle) > spot.radius) &&
            !stretch.some((point) => isOnEdge(point, size));
        if (isFrayed) {
            const isForward = getGrowthSign(middle, direction, petHeads) > 0;
            const points = shape.map(([along, outward]) => {
                const { x, y } = interpolatePoints(first, last, isForward ? along : 1 - along);
                return { x: x + outward * (last.y - first.y), y: y - outward * (last.x - first.x) };
            });
            frayed.push(...(isForward ? points : points.reverse()), last);
        } else {
            frayed.push(...stretch.slice(1));
        }
        start += period;
    }
    return frayed;
}
