import { clamp } from '../../../utilities/clamp';
import { getMean } from '../../../utilities/math/series';
import { containsPoint } from '../../drawing/curves';
import { scaleSize } from '../pixels/renderer';
import { renderMask } from '../pixels/renderMask';
import { getPixelLength } from '../workingPixels';

/** The map shows a head at this size in pixels, within this range of the working size. */
const HEAD_SIZE = 44;
const SCALE_RANGE = [0.2, 0.5];
/** In pixels of the map. */
const SIGMA = 1.1;
const SAMPLE_SPACING = 5;

const EDGE_SHADER = `
uniform shader planes;
uniform shader boundaries;
uniform shader mask;

float getRidge(float2 position) {
    float coverage = mask.eval(position).r;
    return max(boundaries.eval(position).r, 2.4 * coverage * (1.0 - coverage));
}

float getSides(float2 position, float2 offset) {
    return getRidge(position + offset) + getRidge(position - offset);
}

float3 getSlope(float2 position, float2 offset) {
    return float3(1.0, 2.0, 2.0) * (planes.eval(position + offset).rgb - planes.eval(position - offset).rgb);
}

half4 main(float2 position) {
    float3 dx = getSlope(position, float2(1.0, 0.0));
    float3 dy = getSlope(position, float2(0.0, 1.0));
    float2 colorEdge = float2(dot(dx, dx) - dot(dy, dy), 2.0 * dot(dx, dy)) / (dot(dx, dx) + dot(dy, dy) + 0.0025);
    float4 sides = float4(
        getSides(position, float2(0.0, 3.0)),
        getSides(position, float2(2.1, -2.1)),
        getSides(position, float2(3.0, 0.0)),
        getSides(position, float2(2.1, 2.1))
    );
    float2 ridge = (sides.xy - sides.zw) * step(dot(sides, float4(0.125)), getRidge(position));
    float2 edge = 0.45 * colorEdge + 0.75 * ridge / (length(ridge) + 0.15);
    return half4(128.0 / 255.0 + min(0.5, 0.25 + 2.0 * mask.eval(position).r) * edge, mask.eval(position).r, 1.0);
}`;

/**
 * Returns the support map, which sums the silhouette, the model's boundaries and the photo's edges, or null without an
 * animal. Its first two channels hold the normal of an edge at twice its angle, so that the noise of fur cancels along
 * a line. The third is the subject's mask. `scale` is its pixels per picture unit.
 */
export function readSupportMap({ picture, planes, size }, renderer) {
    const heads = [...picture.pets, ...picture.animals];
    if (heads.length === 0) {
        return null;
    }
    const { blurImage, resizeImage, runShader, readPixelMap } = renderer;
    const halfSize = scaleSize(size, 0.5);
    const mapSize = scaleSize(size, clamp((HEAD_SIZE * getPixelLength(size)) / heads[0].size, ...SCALE_RANGE));
    const hasBackground = !heads.some(({ eyes }) => containsPoint(picture.silhouette ?? [], eyes[0]));
    const mask = renderMask(renderer, { picture: { ...picture, hasBackground }, size: halfSize });
    const inputs = [planes, picture.boundaries, mask].map((image) =>
        blurImage(resizeImage(resizeImage(image, halfSize), mapSize), SIGMA),
    );
    return { ...readPixelMap(blurImage(runShader(EDGE_SHADER, inputs), SIGMA)), scale: mapSize.width / picture.width };
}

/**
 * Returns a reader of the support map for points in a face `space`:
 * - `rateSegment(start, end)`: its support, near 1 along an edge, 0 on even fur and negative across an edge
 * - `rateCurve(points)`: the mean support of a polyline's segments
 * - `isOnSubject(point)`, which continues the mask beyond the picture, and `isInPicture(point)`
 */
export function createEdgeReader({ width, height, data, scale }, space) {
    const unit = space.toPicture({ x: 1, y: 0 });
    const [left, top] = [scale * space.origin.x, scale * space.origin.y];
    const [cosine, sine] = [scale * unit.x - left, scale * unit.y - top];

    function rateSegment(start, end) {
        const startX = left + cosine * start.x - sine * start.y;
        const startY = top + sine * start.x + cosine * start.y;
        const dx = left + cosine * end.x - sine * end.y - startX;
        const dy = top + sine * end.x + cosine * end.y - startY;
        const squaredLength = dx * dx + dy * dy || 1;
        const sampleCount = (Math.sqrt(squaredLength) / SAMPLE_SPACING + 1) | 0;
        let cosineSum = 0;
        let sineSum = 0;
        for (let share = 0.5 / sampleCount; share < 1; share += 1 / sampleCount) {
            const x = startX + share * dx;
            const y = startY + share * dy;
            if (x >= 0 && y >= 0 && x < width && y < height) {
                const offset = 4 * ((y | 0) * width + (x | 0));
                cosineSum += data[offset] - 128;
                sineSum += data[offset + 1] - 128;
            }
        }
        return (cosineSum * (dy * dy - dx * dx) - 2 * sineSum * dx * dy) / (127 * squaredLength * sampleCount);
    }

    function isOnSubject(point) {
        const x = left + cosine * point.x - sine * point.y;
        const y = top + sine * point.x + cosine * point.y;
        const column = x < 0 ? 0 : x < width ? x | 0 : width - 1;
        const row = y < 0 ? 0 : y < height ? y | 0 : height - 1;
        return data[4 * (row * width + column) + 2] >= 128;
    }

    function isInPicture(point) {
        const x = left + cosine * point.x - sine * point.y;
        const y = top + sine * point.x + cosine * point.y;
        return x >= 0 && y >= 0 && x <= width && y <= height;
    }

    const rateCurve = (points) => getMean(points.slice(1).map((point, index) => rateSegment(points[index], point)));
    return { rateSegment, rateCurve, isOnSubject, isInPicture };
}
