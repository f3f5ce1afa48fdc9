import { getImageSize, scaleSize } from './renderer';

const BASE_SIGMA = 0.8;
const SIGMA_PER_BLUR_STEP = 0.06;
/** At this share of the working size, fur and weave vanish and the edges between them turn sharp. */
const COARSE_SCALE = 0.43;

/** Applies the `blur` slider (0-10). Returns the planes at the working size and at the coarse size. */
export function blurPlanes(renderer, planes, blur) {
    const sigma = BASE_SIGMA + SIGMA_PER_BLUR_STEP * blur;
    const blurredPlanes = renderer.blurImage(planes, sigma);
    const reducedPlanes = renderer.resizeImage(blurredPlanes, scaleSize(getImageSize(planes), COARSE_SCALE));
    return { blurredPlanes, coarsePlanes: renderer.blurImage(reducedPlanes, sigma) };
}
