// A redrawn subject does not match the photo's shadows, so it is only rounded, by a light from the upper left.
import { uniteContours } from '../../drawing/clipping';
import { mapRegion, movePoint } from '../../drawing/shapes';
import { getRasterSize } from '../../page/pageSize';
import { expandRect, getBoundingRect, getLongEdge } from '../../photo/rects';
import { renderMask } from '../pixels/renderMask';

// In pixels.
const LONG_EDGE = 480;
const SIGMA = 9;

const GRAY_SHADER = `
uniform shader blurredSubject;
uniform shader blurredHeads;
uniform shader heads;
uniform shader hair;
const float2 LIGHT = float2(1.5, 1.1) * ${SIGMA};

half4 main(float2 point) {
    float headShade = 0.6 * (1 - blurredHeads.eval(point + 0.7 * LIGHT).r);
    float bodyShade = 1 - blurredSubject.eval(point + LIGHT).r * (1 - blurredHeads.eval(point - LIGHT.yx).r);
    float shade = mix(bodyShade + 0.6 * hair.eval(point).r, headShade, heads.eval(point).r);
    return half4(half3(1 - 0.3 * shade), 1);
}`;

/** Returns the image of the `grays` of a redrawn `silhouette`, and its `rect`, which can reach beyond the picture. */
export function shadeCartoon({ silhouette, cartoon }, renderer) {
    const bounds = getBoundingRect(silhouette.flat());
    const rect = expandRect(bounds, (3 * SIGMA * getLongEdge(bounds)) / LONG_EDGE);
    const renderRegion = (region) =>
        renderMask(renderer, {
            picture: rect,
            size: getRasterSize(rect, LONG_EDGE),
            silhouette: mapRegion(region, (point) => movePoint(point, -rect.x, -rect.y)),
        });
    const heads = renderRegion(uniteContours(cartoon.faces.map(({ contour }) => [contour])));
    const hair = renderRegion(cartoon.findHairRegion());
    const blurredMasks = [renderRegion(silhouette), heads].map((mask) => renderer.blurImage(mask, SIGMA));
    return { grays: renderer.runShader(GRAY_SHADER, [...blurredMasks, heads, hair]), rect };
}
