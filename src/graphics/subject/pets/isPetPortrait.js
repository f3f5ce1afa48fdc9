import { createRange, getMean } from '../../../utilities/math/series';
import { containsPoint, getBounds, getDistance } from '../../drawing/curves';
import { getCentroid } from '../../drawing/shapes';

/** In face sizes from the eyes. A portrait ends between the throat and the elbows. */
const EXTENT = { minDepth: 1.8, maxDepth: 3.9, maxReach: 4 };
/** The photo cuts a portrait off over this share of its width. */
const MIN_CUT_SHARE = 0.65;
/** Between the eyes. */
const MIN_PIXEL_COUNT = 110;

const measureHead = ({ eyes, size }) => ({
    bridge: getCentroid(eyes),
    size: Math.max(0.95 * size, getDistance(...eyes)),
});

/** True if a rough subject is one sharp dog or cat from the front, with all of its head, and little of its body. */
export function canBePetPortrait({ pets, faces, silhouette }, [photo, closeUp = photo]) {
    if (
        faces.length > 0 ||
        pets.length !== 1 ||
        pets[0].isGuessed ||
        pets[0].breed.species ||
        pets[0].eyes.length < 2
    ) {
        return false;
    }
    const { bridge, size } = measureHead(pets[0]);
    const { left, right, bottom } = getBounds(silhouette.flat());
    const depth = (bottom - bridge.y) / size;
    // Tracing loses the far ear of a turned head.
    const [leftSpan, rightSpan] = pets[0].eyes.map((eye) => getDistance(eye, pets[0].nose));
    const isTurned = Math.abs(leftSpan - rightSpan) > size / 4;
    const isHeadCut = [size / 10, photo.rect.width - size / 10].some((x) =>
        containsPoint(silhouette, { x, y: bridge.y }),
    );
    return (
        !isHeadCut &&
        !isTurned &&
        (size * closeUp.image.width()) / closeUp.rect.width > MIN_PIXEL_COUNT &&
        depth > EXTENT.minDepth &&
        depth < EXTENT.maxDepth &&
        Math.max(bridge.x - left, right - bridge.x) < EXTENT.maxReach * size
    );
}

/** True if the exact silhouette of such a pet ends level. Long fur leaves it no shape where grass or leaves cut it off. */
export function endsLevel({ pets: [pet], silhouette, cutLine }, photoRect) {
    const { left, right } = getBounds(silhouette.flat());
    const bottom = (pet.breed.coat === 'short' && cutLine) || photoRect.height;
    const { size } = measureHead(pet);
    const isOnPet = (x) => containsPoint(silhouette, { x, y: bottom - size / 4 });
    return getMean(createRange(left, right, size / 10).map(isOnPet)) > MIN_CUT_SHARE;
}
