import { getDirection, getDistance, interpolatePoints, resampleCurve, simplifyCurve } from '../../drawing/curves';
import { POINT_SPACING } from '../lines/line';
import { getPixelLength, isOnEdge, toWorkingPixels } from '../workingPixels';

/** In head sizes: how far an ear's tip can be from the eyes, and how long each of its sides is. */
const MAX_EAR_DISTANCE = 2.6;
const EAR_LENGTH = 0.9;
/** The base of a pointed ear is at most this share of its two sides. */
const MAX_EAR_BASE_SHARE = 0.56;

/** Returns the stretch of `outline` around the pointed ear on one `side` (1 or -1) of a head, or nothing. */
function findEar(outline, head, side) {
    const { across, size } = head;
    const reach = Math.round((EAR_LENGTH * size) / POINT_SPACING);
    const getPoint = (index) => outline[(index + reach * outline.length) % outline.length];
    let tipIndex = null;
    let shortestBase = 2 * EAR_LENGTH * MAX_EAR_BASE_SHARE * size;
    outline.forEach((tip, index) => {
        const { x, y } = getDirection(head, tip);
        const isAbove = x * across.y - y * across.x > 0.5 && side * (x * across.x + y * across.y) > 0;
        const distance = getDistance(head, tip);
        const isOutermost = () => [-3, 3].every((offset) => getDistance(head, getPoint(index + offset)) < distance);
        if (isAbove && distance < MAX_EAR_DISTANCE * size && isOutermost()) {
            const base = getDistance(getPoint(index - reach), getPoint(index + reach));
            [tipIndex, shortestBase] = base < shortestBase ? [index, base] : [tipIndex, shortestBase];
        }
    });
    return tipIndex === null
        ? []
        : [Array.from({ length: 2 * reach + 1 }, (_, offset) => getPoint(tipIndex - reach + offset))];
}

/**
 * Returns the point between each pet's eyes as `{ x, y, size, nose, across, faceLine, ears }`, in working pixels.
 * `size` is about the distance between its eyes, and `across` is the unit vector to the right of its face.
 */
export function locatePetHeads({ picture, pets, size }) {
    return picture.pets.map((pet, index) => {
        const [nose, firstEye, secondEye = firstEye] = toWorkingPixels([pet.nose, ...pet.eyes], size);
        const radians = (pet.angle * Math.PI) / 180;
        const head = {
            ...interpolatePoints(firstEye, secondEye, 0.5),
            size: Math.max(pet.size / getPixelLength(size), getDistance(firstEye, secondEye)),
            nose,
            across: { x: Math.cos(radians), y: Math.sin(radians) },
            faceLine: pets[index].faceLine && simplifyCurve(toWorkingPixels(pets[index].faceLine, size), 0.1),
        };
        const ears = (picture.silhouette ?? [])
            .map((contour) => resampleCurve(toWorkingPixels(contour, size), POINT_SPACING, true))
            .flatMap((outline) => [...findEar(outline, head, 1), ...findEar(outline, head, -1)]);
        return { ...head, ears: ears.filter((ear) => !ear.some((point) => isOnEdge(point, size))) };
    });
}
