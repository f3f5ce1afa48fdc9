import { getDirection, getDistance, resampleCurve, smoothCurve } from '../../drawing/curves';
import { POINT_SPACING } from '../lines/line';
import { TEXTURE_SCALE } from '../pixels/measureTexture';

/** Fibers that agree this well are hair or fur with a direction. */
const DISTINCT_COHERENCE = 0.19;
const STEP_LENGTH = 5;
/** A strand ends where the fibers agree less than this, or turn more sharply than this cosine in one step. */
const MIN_COHERENCE = 0.07;
const MIN_ALIGNMENT = 0.92;
const NO_FIBERS = { x: 0, y: 1, coherence: 0, amplitude: 0 };

/** Reads the texture map: the fibers' unit vector, how well they agree on it (0-1) and their contrast (0-1). */
export function sampleFibers({ width, height, data }, point) {
    const column = Math.floor(point.x * TEXTURE_SCALE);
    const row = Math.floor(point.y * TEXTURE_SCALE);
    if (column < 0 || row < 0 || column >= width || row >= height) {
        return NO_FIBERS;
    }
    const offset = 4 * (row * width + column);
    const cosine = data[offset] / 128 - 1;
    const sine = data[offset + 1] / 128 - 1;
    const amplitude = data[offset + 2] / 255;
    const angle = Math.atan2(sine, cosine) / 2;
    const coherence = Math.sqrt(cosine * cosine + sine * sine) / (0.15 + amplitude);
    return { x: -Math.sin(angle), y: Math.cos(angle), coherence, amplitude };
}

function followFibers(getFibers, start, sign, length, isInside) {
    const points = [];
    let point = start;
    let fibers = getFibers(start);
    let step = sign * STEP_LENGTH;
    while (points.length * STEP_LENGTH < length) {
        point = { x: point.x + step * fibers.x, y: point.y + step * fibers.y };
        const next = getFibers(point);
        const alignment = next.x * fibers.x + next.y * fibers.y;
        if (next.coherence < MIN_COHERENCE || Math.abs(alignment) < MIN_ALIGNMENT || !isInside(point)) {
            break;
        }
        step *= Math.sign(alignment);
        fibers = next;
        points.push(point);
    }
    return points;
}

/**
 * Returns the smooth line of at most `length` that follows `getFibers(point)` through `seed` while `isInside(point)`.
 */
export function traceStrand(getFibers, seed, length, isInside) {
    const [before, after] = [-1, 1].map((sign) => followFibers(getFibers, seed, sign, length / 2, isInside));
    return resampleCurve(smoothCurve([...before.reverse(), seed, ...after], 2), POINT_SPACING);
}

/** True where there are distinct fibers that run along the unit vector `direction`. */
export function isAlongFibers(textureMap, point, direction) {
    const { x, y, coherence } = sampleFibers(textureMap, point);
    return coherence > DISTINCT_COHERENCE && Math.abs(x * direction.x + y * direction.y) > MIN_ALIGNMENT;
}

/**
 * Positive where an edge along the unit vector `direction` is hard, and about 0 or less where fur or leaves fray it.
 */
export function measureCrispness(textureMap, point, direction) {
    const { x, y, coherence } = sampleFibers(textureMap, point);
    const alignment = x * direction.x + y * direction.y;
    return coherence * (2 * alignment * alignment - 1);
}

/** Returns 1 if fur grows along `direction` at `point`, and -1 if against it: away from the nearest head, and down. */
export function getGrowthSign(point, direction, petHeads) {
    const [head] = petHeads.slice().sort((first, second) => getDistance(first, point) - getDistance(second, point));
    const away = head ? getDirection(head, point) : { x: 0, y: 0 };
    return away.x * direction.x + (away.y + 0.7) * direction.y > 0 ? 1 : -1;
}
