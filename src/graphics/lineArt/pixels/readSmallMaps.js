import { scaleSize } from './renderer';
import { renderMask } from './renderMask';

/** As a share of the working size. */
const MAP_SCALE = 0.4;

const readMap = (renderer, image, size) =>
    renderer.readPixelMap(renderer.resizeImage(image, scaleSize(size, MAP_SCALE)));

/** Returns the pixel map that is white where lines may lie, which is not on a face or a hand. */
export function readMaskMap(results, renderer) {
    const holes = [...results.portraits, ...results.hands].map(({ contour }) => contour);
    return readMap(renderer, renderMask(renderer, results, holes), results.size);
}

/**
 * Returns the pixel maps that workingPixels.js samples:
 * - `planeMap`: (lightness, redness, yellowness)
 * - `boundaryMap`: the strength of the model's boundaries
 * - `partMap`: (hair, face skin, body skin)
 */
export function readSmallMaps({ picture, denoisedPlanes, size }, renderer) {
    return {
        planeMap: readMap(renderer, denoisedPlanes, size),
        boundaryMap: readMap(renderer, picture.boundaries, size),
        partMap: readMap(renderer, picture.parts, size),
    };
}
