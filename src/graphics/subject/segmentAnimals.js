import { containsPoint, getRegionArea } from '../drawing/curves';
import { traceUnion } from './traceSilhouette';

const INPUT_SIZE = 257;
/** What a mask counts toward the silhouette, which needs about 0.5. */
const VOTE = 0.14;
/** The masks agree on a smaller share of a subject only beside a prop. */
const MIN_PET_SHARE = 0.73;
/** Any two masks fall just short of a majority. */
const VOTE_BESIDE_PROP = 0.225;

/** Resolves to the mask of the animals in `layer`, with the `personMask` that the same model gives. */
export async function segmentAnimals(runner, layer) {
    const { mask, people } = await runner.runSegmenter('animalSegmenter', layer, INPUT_SIZE);
    return { ...mask, weight: VOTE, isAnimal: true, personMask: people };
}

/**
 * The rough `silhouette` of `pets` can include a cushion or a bag, which few of `masks` mark. Returns null if it does
 * not. Otherwise returns the `petRegion` that most masks agree on, and the `masks` that may still vote: those of the
 * animal segmenter and of the close-up, which is the first.
 */
export function excludeProps(runner, { masks, pets, faces, silhouette }) {
    if (!masks?.length || faces.length > 0 || pets.length === 0) {
        return null;
    }
    const votes = masks.map((mask) => ({ ...mask, weight: VOTE_BESIDE_PROP }));
    const petRegion = traceUnion(runner, masks, masks[0].rect, faces, VOTE_BESIDE_PROP);
    const hasProp =
        pets.every(({ center }) => containsPoint(petRegion, center)) &&
        getRegionArea(petRegion) < MIN_PET_SHARE * getRegionArea(silhouette);
    return hasProp ? { petRegion, masks: votes.filter(({ isAnimal }, index) => isAnimal || index === 0) } : null;
}
