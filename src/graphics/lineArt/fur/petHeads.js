import { containsPoint, getDistance, interpolatePoints, interpolateSpline } from '../../drawing/curves';
import { movePoint, reverseCurve } from '../../drawing/shapes';
import { POINT_SPACING, resampleLine } from '../lines/line';
import { getPixelLength, toWorkingPixels } from '../workingPixels';

/** The share of a side of the face that lies below the ears. */
const CHEEK_SHARE = 0.7;

function locateHead(pet, features, size) {
    const { space, mouth, muzzleFold, whiskers, faceSides, blaze, markings, hangingEars, formLines } = features;
    const convertPoints = (points) => toWorkingPixels(points.map(space.toPicture), size);
    const convertLine = (points) => resampleLine(interpolateSpline(convertPoints(points), POINT_SPACING));
    const convertLines = (lines) => lines.filter((points) => points.length > 1).map(convertLine);
    const [nose, firstEye, secondEye = firstEye] = toWorkingPixels([pet.nose, ...pet.eyes], size);
    const radians = (pet.angle * Math.PI) / 180;
    const [leftSide = [], rightSide = []] = faceSides.map(({ contour }) =>
        contour.slice(0, CHEEK_SHARE * contour.length),
    );
    const hasStripes = pet.isCat && markings.length > 0;
    return {
        ...interpolatePoints(firstEye, secondEye, 0.5),
        size: Math.max(pet.size / getPixelLength(size), getDistance(firstEye, secondEye)),
        nose,
        isCat: pet.isCat,
        across: { x: Math.cos(radians), y: Math.sin(radians) },
        faceContour: convertPoints([...reverseCurve(leftSide), ...rightSide].filter((_, index) => index % 3 === 0)),
        faceSides: convertLines(faceSides.map(({ line }) => line)),
        hasStripes,
        hasPattern: hasStripes || blaze.length > 0 || muzzleFold !== null,
        blaze: blaze.map(convertLine),
        hangingEars: hangingEars.map(convertLine),
        eyes: [firstEye, secondEye],
        formLines: formLines.map(convertLine),
        mouthLines: convertLines([...mouth.lips, mouth.hasChin ? mouth.chin : [], muzzleFold ?? []]),
        whiskers: whiskers.map(convertLine),
    };
}

/**
 * Returns the heads of the pets in working pixels. `x` and `y` lie between the eyes, `size` is about the distance
 * between them, and `across` is the unit vector to the right of the face.
 */
export function locatePetHeads({ picture, pets, size }) {
    return picture.pets.map((pet, index) => locateHead(pet, pets[index], size));
}

export const isOnFace = (head, point) =>
    getDistance(head, point) < (head.faceContour.length > 0 ? 0.75 : 0.4) * head.size ||
    getDistance(head.nose, point) < 0.5 * head.size ||
    containsPoint([head.faceContour], point);

/** True where stripes, a blaze or a fold are drawn from their usual shapes, which a traced line would double. */
export function isOnPattern(head, point) {
    if (!head.hasStripes) {
        return head.hasPattern && isOnFace(head, point);
    }
    const { across, nose, size } = head;
    const forehead = movePoint(head, 0.7 * size * across.y, -0.7 * size * across.x);
    const isAtCheekHeight = point.y > head.y - 0.3 * size && point.y < nose.y + 0.5 * size;
    const isOnCheek = isAtCheekHeight && getDistance(head, point) < 1.9 * size;
    return isOnCheek || getDistance(forehead, point) < 0.7 * size || isOnFace(head, point);
}

export const findNearestHead = (petHeads, point) =>
    petHeads.reduce(
        (nearest, head) => (getDistance(head, point) < getDistance(nearest, point) ? head : nearest),
        petHeads[0],
    );
