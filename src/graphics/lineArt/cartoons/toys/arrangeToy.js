// Plush hides the seams of a soft toy, so it is redrawn sitting. It keeps its kind of face, its pile, a hat and a bow.
import { createRange } from '../../../../utilities/math/series';
import { containsPoint, getLargestContour } from '../../../drawing/curves';
import { getCentroid } from '../../../drawing/shapes';
import { getLoneKind } from '../../animals/getLoneKind';
import { createFaceSpace } from '../../featureKit/faceSpace';
import { mapLayer } from '../../layers';
import { compareMaterials } from '../../materials';
import { sampleColor, toWorkingPixels } from '../../workingPixels';
import { drawToy } from './drawToy';

const MIN_TEDDY_PROBABILITY = 0.6;

/** Returns the cartoon of index.js for a soft toy that is alone in the picture, or null. */
export function arrangeToy(results) {
    const { picture, coat, size } = results;
    if (!picture.canComplete || getLoneKind(picture) !== 'toy' || !(picture.classes.teddy > MIN_TEDDY_PROBABILITY)) {
        return null;
    }
    const [{ eyes, nose, size: headSize }] = picture.animals;
    const space = createFaceSpace({ origin: getCentroid(eyes), down: { x: 0, y: 1 }, scale: headSize / 50 });
    const readColor = (x, y) => sampleColor(results, toWorkingPixels([space.toPicture({ x, y })], size)[0]);
    const isOtherFabric = (x, y) =>
        containsPoint(picture.silhouette, space.toPicture({ x, y })) &&
        compareMaterials(readColor(x, y), readColor(0, -10)) > 0.8;
    const hasOtherFabric = (rows) =>
        rows.some((y) => createRange(-90, 90, 15).filter((x) => isOtherFabric(x, y)).length > 1);
    const toy = drawToy({
        hasNose: Boolean(nose),
        hasHat: hasOtherFabric([-30, -45, -60]),
        hasBow: hasOtherFabric(nose ? [100, 115] : [60, 75, 90]),
        isPlush: coat === 'plush',
    });
    const { ink, cover } = mapLayer(toy, space.toPicture);
    const silhouette = [getLargestContour(cover)];
    return { silhouette, ink };
}
