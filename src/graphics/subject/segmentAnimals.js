import { sumValues } from '../../utilities/math/series';
import { containsPoint, getRegionArea } from '../drawing/curves';
import { movePoint } from '../drawing/shapes';
import { createSquare } from '../photo/rects';

const INPUT_SIZE = 257;
/** What a mask counts toward the silhouette, which needs about 0.5. */
const VOTE = 0.14;
/** In pixels of a mask. A smaller area says little about the kind of pet. */
const MIN_PET_AREA = 300;
const MIN_LOG_RATIO = 6.3;
/** The masks miss ears and paws, but fur covers a smaller share of a subject only beside a prop. */
const MIN_FUR_SHARE = 0.68;
/** Beside a prop, the votes of these masks and of all others count this many times. */
const PROP_VOTE_FACTORS = { animal: 1.6, other: 0.43 };
/** In face sizes. */
const EAR_SQUARE = { size: 3.6, rise: 1.6 };

export async function segmentAnimals(runner, layer) {
    return { ...(await runner.runSegmenter('animalSegmenter', layer, INPUT_SIZE)), weight: VOTE, isAnimal: true };
}

/** Returns 'cat' or 'dog' if `masks` clearly show only that kind, or else null. */
export function findPetKind(masks) {
    const logRatio = sumValues(
        masks.map(({ petAreas: [cat, dog] }) => Math.log((cat + MIN_PET_AREA) / (dog + MIN_PET_AREA))),
    );
    if (Math.abs(logRatio) < MIN_LOG_RATIO) {
        return null;
    }
    return logRatio > 0 ? 'cat' : 'dog';
}

/** Where ears stand, the other masks need only this one's vote to win. */
function createEarMask(runner, { center, size }) {
    const rect = createSquare(movePoint(center, 0, -EAR_SQUARE.rise * size), EAR_SQUARE.size * size);
    return { ...runner.createMask({ width: 1, height: 1, data: Uint8Array.of(255), rect }), weight: VOTE };
}

/** Returns `masks`, weighted against the cushion or the bag that a pet's rough silhouette includes, if there is one. */
export function weighAgainstProps(runner, masks, { pets, faces, silhouette, furRegion }) {
    const hasProp =
        faces.length === 0 &&
        pets.length === 1 &&
        containsPoint(furRegion, pets[0].center) &&
        getRegionArea(furRegion) < MIN_FUR_SHARE * getRegionArea(silhouette);
    if (!hasProp || !masks.some(({ isAnimal }) => isAnimal)) {
        return masks;
    }
    return [
        ...masks.map((mask) => ({
            ...mask,
            weight: mask.weight * PROP_VOTE_FACTORS[mask.isAnimal ? 'animal' : 'other'],
        })),
        createEarMask(runner, pets[0]),
    ];
}
