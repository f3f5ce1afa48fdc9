import { scaleSize } from './renderer';
import { renderMask } from './renderMask';

/** As a share of the working size. */
const MAP_SCALE = 0.4;

/**
 * Returns the pixel maps that workingPixels.js samples:
 * - `planeMap`: (lightness, redness, yellowness)
 * - `maskMap`: white where lines may lie, which is not on a face or a hand
 * - `boundaryMap`: the strength of the model's boundaries
 * - `partMap`: (hair, face skin, body skin)
 */
export function readSmallMaps(results, renderer) {
    const { picture, denoisedPlanes, portraits, hands, size } = results;
    const readMap = (image) => renderer.readPixelMap(renderer.resizeImage(image, scaleSize(size, MAP_SCALE)));
    const holes = [...portraits, ...hands].map(({ contour }) => contour);
    return {
        planeMap: readMap(denoisedPlanes),
        maskMap: readMap(renderMask(renderer, results, holes)),
        boundaryMap: readMap(picture.boundaries),
        partMap: readMap(picture.parts),
    };
}
