import { createRange } from '../../../utilities/math/series';
import { getDirection, getDistance, interpolatePoints } from '../../drawing/curves';
import { createFaceSpace, FACE_SIZE } from '../featureKit/faceSpace';
import { filterLine, getSidePoints, resampleLine } from '../lines/line';
import { isInMask, samplePart, toWorkingPixels } from '../workingPixels';

/** Returns the curve between two face spaces, which bends around the `lower` one. */
function createBorder(lower, upper) {
    const origin = interpolatePoints(lower.origin, upper.origin, lower.scale / (lower.scale + upper.scale));
    const { toPicture } = createFaceSpace({
        origin,
        down: getDirection(upper.origin, lower.origin),
        scale: lower.scale,
    });
    return createRange(-FACE_SIZE, FACE_SIZE, 10).map((x) => toPicture({ x, y: (x * x) / 700 }));
}

/** Returns the part outlines between the hair of two people whose heads touch. */
export function separateHeads(results) {
    const spaces = results.portraits.map(({ space }) => space);
    const isTouching = (lower, upper) =>
        lower.origin.y > upper.origin.y &&
        getDistance(lower.origin, upper.origin) < 0.8 * FACE_SIZE * (lower.scale + upper.scale);
    const isInHair = (point) => isInMask(results, point) && samplePart(results, 'hair', point) > 0.5;
    return spaces
        .flatMap((lower) =>
            spaces.filter((upper) => isTouching(lower, upper)).map((upper) => createBorder(lower, upper)),
        )
        .map((border) => resampleLine(toWorkingPixels(border, results.size)))
        .flatMap((line) => filterLine(line, (_, index) => getSidePoints(line, index, 4).every(isInHair)))
        .map((line) => ({ part: 'hair', line }));
}
