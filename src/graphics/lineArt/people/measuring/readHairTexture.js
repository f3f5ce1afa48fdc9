import { createRange, getMedian } from '../../../../utilities/math/series';
import { movePoint } from '../../../drawing/shapes';
import { createReaders } from './photoReaders';

/** In face space. */
const SPACING = 10;
const MIN_AMPLITUDE = 0.3;
/** Curls and waves have distinct fibers that agree on no direction, and curls also have volume. */
const TEXTURES = [
    { name: 'curly', maxCoherence: 0.165, minSampleCount: 45 },
    { name: 'wavy', maxCoherence: 0.3, minSampleCount: 20 },
];

/** Returns 'curly', 'wavy' or 'straight'. */
export function readHairTexture({ space }, results) {
    const { isHair, getFibers } = createReaders(space, results);
    const isDeep = (point) =>
        [-SPACING, SPACING].every(
            (offset) => isHair(movePoint(point, offset, 0)) && isHair(movePoint(point, 0, offset)),
        );
    const offsets = createRange(-90, 100, SPACING);
    const fibers = offsets
        .flatMap((y) => offsets.map((x) => ({ x, y })))
        .filter(isDeep)
        .map(getFibers);
    const [amplitude, coherence] = ['amplitude', 'coherence'].map((name) =>
        getMedian(fibers.map((sample) => sample[name])),
    );
    const texture = TEXTURES.find(
        ({ maxCoherence, minSampleCount }) => coherence < maxCoherence && fibers.length > minSampleCount,
    );
    return texture && amplitude > Math.max(MIN_AMPLITUDE, 1.45 * coherence) ? texture.name : 'straight';
}
