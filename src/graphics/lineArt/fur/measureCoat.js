import { createRange, getMedian } from '../../../utilities/math/series';
import { indexRegion } from '../../drawing/clipRegion';
import { resampleCurve } from '../../drawing/curves';
import { getTangent } from '../lines/line';
import { measureCrispness, sampleFibers } from '../strands/fibers';
import { isOnEdge, toWorkingPixels } from '../workingPixels';

const SAMPLE_SPACING = 12;
/** Hard objects have a crisper silhouette than this. */
const MAX_SOFT_CRISPNESS = 0.18;
/** The fibers inside long fur are more distinct than its edge, by this much. */
const LONG_FUR_MARGIN = 0.07;
const MIN_SOFT_AMPLITUDE = 0.33;

const listGridPoints = ({ width, height }) =>
    createRange(SAMPLE_SPACING, height - 1, 2 * SAMPLE_SPACING).flatMap((y) =>
        createRange(SAMPLE_SPACING, width - 1, 2 * SAMPLE_SPACING).map((x) => ({ x, y })),
    );

/** Returns what covers the subject: 'long' or 'short' fur, 'plush', or null for all but pets and soft things. */
export function measureCoat({ picture, textureMap, size }) {
    const { faces, pets, animals, silhouette, hasBackground } = picture;
    if (faces.length === 0 && pets.length > 0) {
        return pets.every(({ breed }) => breed.coat !== 'short') ? 'long' : 'short';
    }
    if (faces.length > 0 || hasBackground || animals.some(({ kind }) => kind !== 'toy')) {
        return null;
    }
    const contours = silhouette.map((contour) => resampleCurve(toWorkingPixels(contour, size), SAMPLE_SPACING, true));
    const crispness = getMedian(
        contours.flatMap((line) =>
            line.flatMap((point, index) =>
                isOnEdge(point, size) ? [] : measureCrispness(textureMap, point, getTangent(line, index)),
            ),
        ),
    );
    const innerFibers = listGridPoints(size)
        .filter(indexRegion(contours).containsPoint)
        .map((point) => sampleFibers(textureMap, point));
    const coherence = getMedian(innerFibers.map((fibers) => fibers.coherence));
    const amplitude = getMedian(innerFibers.map((fibers) => fibers.amplitude));
    if (crispness < MAX_SOFT_CRISPNESS && coherence > crispness + LONG_FUR_MARGIN) {
        return 'long';
    }
    const isSoft = crispness < MAX_SOFT_CRISPNESS && amplitude > MIN_SOFT_AMPLITUDE;
    if (isSoft && crispness < MAX_SOFT_CRISPNESS / 2) {
        return 'plush';
    }
    return isSoft ? 'short' : null;
}
