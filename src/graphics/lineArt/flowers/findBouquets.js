// A bouquet has too many small parts to trace. It shows as a wide accessory whose color changes in every direction.
import { createRange } from '../../../utilities/math/series';
import { containsPoint, getDistance } from '../../drawing/curves';
import { getCenter } from '../../photo/rects';
import { PART_CHANNELS } from '../../subject/segmentPeople';
import { scaleSize } from '../pixels/renderer';
import { isInMask, samplePart, toPictureUnits } from '../workingPixels';

/** As a share of the working size. */
const MAP_SCALE = 0.3;
const ROUGHNESS_SIGMA = 3.5;
/** A bouquet has a core of so many rough points side by side, and a rim that may be less rough. */
const CORE_POINT_COUNT = 5;
const MIN_ROUGHNESS = { core: 128, rim: 104 };
/** Between two blossoms, in working pixels. */
export const BLOSSOM_SPACING = 50;

// Writes the change of color in three directions.
const ROUGHNESS_SHADER = `
uniform shader photo;

float getChange(float2 position, float2 offset) {
    float3 change = photo.eval(position + offset).rgb - photo.eval(position - offset).rgb;
    return saturate(4.0 * (abs(change.g) + abs(change.r - change.g) + abs(change.b - change.g)));
}

half4 main(float2 position) {
    return half4(getChange(position, float2(1.0, 0.0)), getChange(position, float2(0.5, 0.9)), getChange(position, float2(-0.5, 0.9)), 1.0);
}`;

function listHexagonCenters({ width, height }) {
    return createRange(0, height - 1, (Math.sqrt(3) / 2) * BLOSSOM_SPACING).flatMap((y, rowIndex) =>
        createRange((rowIndex % 2) * (BLOSSOM_SPACING / 2), width - 1, BLOSSOM_SPACING).map((x) => ({ x, y })),
    );
}

/** Returns the centers of the blossoms that people hold, in working pixels. */
export function findBouquets(results, renderer) {
    const { picture, photo, size, isOnSubject } = results;
    const smallPhoto = renderer.blurImage(renderer.resizeImage(photo, scaleSize(size, MAP_SCALE)), 0.6);
    const roughness = renderer.runShader(ROUGHNESS_SHADER, [smallPhoto], { isInterpolated: true });
    const { width, data } = renderer.readPixelMap(renderer.blurImage(roughness, ROUGHNESS_SIGMA));

    function getRoughness({ x, y }) {
        const offset = 4 * (Math.floor(y * MAP_SCALE) * width + Math.floor(x * MAP_SCALE));
        return Math.min(data[offset], data[offset + 1], data[offset + 2]);
    }

    const isOnPerson = (point) => Object.keys(PART_CHANNELS).some((part) => samplePart(results, part, point) > 0.5);
    const points = listHexagonCenters(size).filter(
        (point) =>
            getRoughness(point) > MIN_ROUGHNESS.rim &&
            isInMask(results, point) &&
            isOnSubject(point) &&
            !isOnPerson(point),
    );
    const listNeighbors = (point) => points.filter((other) => getDistance(point, other) < 1.1 * BLOSSOM_SPACING);
    // What covers a face is more often a toy or a bottle.
    const isHeld = (point) =>
        containsPoint(picture.accessories, point) &&
        !picture.faces.some(({ bounds }) => getDistance(point, getCenter(bounds)) < bounds.width);
    const isCore = (point) =>
        isHeld(toPictureUnits([point], size)[0]) &&
        listNeighbors(point).filter((other) => getRoughness(other) > MIN_ROUGHNESS.core).length >= CORE_POINT_COUNT;
    const centers = new Set(points.filter(isCore));
    // A Set also visits what is added meanwhile.
    centers.forEach((center) => listNeighbors(center).forEach((point) => centers.add(point)));
    return [...centers];
}
