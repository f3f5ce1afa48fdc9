const NOISE_SIGMA = 1;
const BASE_SIGMA = 0.5;
const SIGMA_PER_BLUR_STEP = 0.11;

export const denoisePlanes = (renderer, planes) => renderer.blurImage(planes, NOISE_SIGMA);

/** Applies the `blur` slider (0-10). */
export function blurPlanes(renderer, planes, blur) {
    return renderer.blurImage(planes, BASE_SIGMA + SIGMA_PER_BLUR_STEP * blur);
}
