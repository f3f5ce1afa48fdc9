import { intersectContours, subtractFromInk, uniteContours } from '../../drawing/clipping';
import { getDistance, getSignedArea, interpolatePoints } from '../../drawing/curves';
import { findNearestIndex, mapRegion } from '../../drawing/shapes';
import { stackLayers } from '../../drawing/stackLayers';
import { getCorners } from '../../photo/rects';
import { showsDaisies } from '../../subject/classes/identifySubject';
import { getPixelLength, toPictureUnits } from '../workingPixels';
import { drawBouquet } from './bouquets';
import { drawDaisies } from './daisies';
import { BLOSSOM_SPACING, findBouquets } from './findBouquets';

/**
 * Returns the `ink` and the `contours` of the flowers that are drawn from templates, and the `centers` of those that
 * people hold, in picture units.
 */
export function measureFlowers(results, renderer) {
    const { picture, portraits, hands, size } = results;
    const canHold = picture.accessories.length > 0;
    const centers = canHold ? toPictureUnits(findBouquets(results, renderer), size) : [];
    const { ink, cover } = stackLayers([
        ...(picture.hasBackground && showsDaisies(picture) ? drawDaisies(results) : []),
        ...drawBouquet(centers, BLOSSOM_SPACING * getPixelLength(size)),
    ]);
    const region = intersectContours(cover, [getCorners({ ...picture, x: 0, y: 0 })]);
    return {
        centers,
        ink: [...portraits, ...hands].reduce((rest, { contour }) => subtractFromInk(rest, [contour]), ink),
        contours: region.filter((contour) => getSignedArea(contour) > 0),
    };
}

/** Returns the `silhouette` with the edge of the blossoms in place of its own, wherever that runs just beside them. */
export function fitSilhouetteToBouquets({ silhouette, flowers: { contours, centers }, size }) {
    if (!silhouette || centers.length === 0) {
        return silhouette;
    }
    const reach = BLOSSOM_SPACING * getPixelLength(size);

    function snapToBlossom(point) {
        const center = centers[findNearestIndex(centers, point)];
        return getDistance(point, center) < reach ? interpolatePoints(center, point, 0.5) : point;
    }

    const body = mapRegion(silhouette, snapToBlossom);
    return uniteContours([body, contours]).filter((contour) => Math.abs(getSignedArea(contour)) > reach ** 2);
}
