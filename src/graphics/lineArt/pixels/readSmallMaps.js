import { scaleSize } from './renderer';
import { renderMask } from './renderMask';

/** As a share of the working size. */
const MAP_SCALE = 0.4;

const readMap = (renderer, image, size) =>
    renderer.readPixelMap(renderer.resizeImage(image, scaleSize(size, MAP_SCALE)));

export function readMaskMap(results, renderer) {
    const holes = [...results.portraits, ...results.hands].map(({ contour }) => contour);
    return readMap(renderer, renderMask(renderer, results, holes), results.size);
}

/**
 * Returns the pixel maps that workingPixels.js samples:
 * - `planeMap`: (lightness, redness, yellowness)
 * - `maskMap`: white where lines may lie, which is not on a face or a hand
 * - `boundaryMap`: the strength of the model's boundaries
 * - `partMap`: (hair, face skin, body skin)
 */
export function readSmallMaps(results, renderer) {
    const { picture, denoisedPlanes, size } = results;
    return {
        planeMap: readMap(renderer, denoisedPlanes, size),
        maskMap: readMaskMap(results, renderer),
        boundaryMap: readMap(renderer, picture.boundaries, size),
        partMap: readMap(renderer, picture.parts, size),
    };
}
