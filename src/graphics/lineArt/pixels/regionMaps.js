import { getImageSize, scaleSize } from './renderer';
import { findBasins } from './watershed';

/** Regions are found at this share of the working size. */
const REGION_SCALE = 0.5;

const HEIGHT_SHADER = `
uniform shader fineProfile;
uniform shader coarseProfile;
uniform shader mask;

half4 main(float2 position) {
    float coverage = mask.eval(position).r;
    float energy = mix(fineProfile.eval(position).r, coarseProfile.eval(position).r, 0.3);
    // The edge of the mask is a ridge, and everything beyond it is flat.
    return half4(coverage * (energy + 4.0 * (1.0 - coverage)), 0.0, 0.0, 1.0);
}`;

/**
 * Returns the pixel maps from which regions are built:
 * - `cornerMap`: the basins between the lines, see watershed.js
 * - `planeMap`: (lightness, redness, yellowness)
 * - `grainMap`: (energy, contrast) of the lines nearby
 * - `maskMap`: white where lines may lie
 */
export function readRegionMaps(renderer, { blurredPlanes, fine, coarse, mask }) {
    const size = scaleSize(getImageSize(blurredPlanes), REGION_SCALE);
    const readResized = (image) => renderer.readPixelMap(renderer.resizeImage(image, size));
    const softMask = renderer.blurImage(renderer.resizeImage(mask, size), 0.8);
    const heights = renderer.runShader(HEIGHT_SHADER, [fine.profile, coarse.profile, softMask], {
        size,
        isInterpolated: true,
    });
    return {
        cornerMap: findBasins(renderer, heights),
        planeMap: readResized(blurredPlanes),
        grainMap: readResized(fine.grain),
        maskMap: renderer.readPixelMap(softMask),
    };
}
