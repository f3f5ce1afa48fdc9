import { intersectContours, offsetPolyline, uniteContours } from '../../drawing/clipping';
import { containsPoint } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';

const MUZZLE_RADIUS = 13.5;
/** The distance from the nose at which the muzzle joins a cheek. */
const CHEEK_DISTANCE = 28;

/** Returns `silhouette` with the muzzles of the cats, which a mask can cut off where they are pale or out of focus. */
export function includeMuzzles(silhouette, pets) {
    const muzzles = pets.flatMap(({ isCat, isProfile, nose, mouth, space, pictureRegion }) => {
        const isInside = (point) => containsPoint(silhouette, space.toPicture(point));
        if (!isCat || isProfile || isInside(movePoint(mouth.lips[0][0], 0, 2))) {
            return [];
        }
        const centers = [-CHEEK_DISTANCE, 0, CHEEK_DISTANCE]
            .filter((offset) => offset === 0 || isInside(movePoint(nose, offset, 0)))
            .map((offset) => space.toPicture(movePoint(nose, offset, 1)));
        return [intersectContours(offsetPolyline(centers, MUZZLE_RADIUS * space.scale), pictureRegion)];
    });
    return muzzles.length > 0 ? uniteContours([silhouette, ...muzzles]) : silhouette;
}
