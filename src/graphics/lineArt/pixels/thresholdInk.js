import { getImageSize } from './renderer';

/** Within this distance of an outline, a line that runs the same way would double it. */
const OUTLINE_CLEARANCE = 9;
/** The rating that ink needs grows by this factor per unit of simplicity. */
const RATING_GROWTH = 1.06;

const THRESHOLD_SHADER = `
uniform shader ratings;
uniform shader ridges;
uniform shader clearance;
uniform float gain;

// A line is parallel to an outline when it stays inside the clearance for this distance in both directions.
const float PARALLEL_DISTANCE = 8.0;
// A spot with this rating counts even inside the clearance, like an eye at the edge of a face.
const float DEEP_SPOT_RATING = 1.35;

half4 main(float2 position) {
    float3 rating = ratings.eval(position).rgb;
    float inside = clearance.eval(position).r;
    if (inside > 0.5) {
        float2 along = PARALLEL_DISTANCE * (2.0 * ridges.eval(position).gb - 1.0);
        rating.r *= 1.0 - clearance.eval(position + along).r * clearance.eval(position - along).r;
    }
    float ink = gain * length(float2(rating.r, 4.0 * rating.b * rating.b));
    return half4(ink, rating.g, inside * step(4.0 * rating.b, DEEP_SPOT_RATING), 1.0);
}`;

/**
 * Returns the pixel map of the ink that `outlinePath` leaves to be drawn. Red is at least 1/4 for ink, green is the
 * saliency divided by 8, and blue is set next to an outline.
 */
export function thresholdInk(renderer, { inkRatings, ridges, pageSize }, outlinePath, simplicity) {
    const size = getImageSize(inkRatings);
    const scale = size.width / pageSize.width;
    const clearance = renderer.strokePath(outlinePath, { size, scale, strokeWidth: (2 * OUTLINE_CLEARANCE) / scale });
    const uniforms = [RATING_GROWTH ** -simplicity];
    return renderer.readPixelMap(renderer.runShader(THRESHOLD_SHADER, [inkRatings, ridges, clearance], { uniforms }));
}
