const BASE_OUTLINE_SIGMA = 0.72;
const BASE_DETAIL_SIGMA = 1.02;
const SIGMA_PER_BLUR_STEP = 0.06;

/**
 * Applies the `blur` slider (0-10). `center` and `surround` are the two halves of a difference of Gaussians at the
 * detail size, and `sigma` is the blur of `center`.
 */
export function blurPlanes(renderer, planes, blur) {
    const sigma = BASE_DETAIL_SIGMA + SIGMA_PER_BLUR_STEP * blur;
    return {
        outline: renderer.blurImage(planes.outline, BASE_OUTLINE_SIGMA + SIGMA_PER_BLUR_STEP * blur),
        center: renderer.blurImage(planes.detail, sigma),
        surround: renderer.blurImage(planes.detail, 2 * sigma),
        sigma,
    };
}
