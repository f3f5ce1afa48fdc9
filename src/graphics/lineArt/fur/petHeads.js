import { interpolateSpline } from '../../drawing/curves';
import { findNearestIndex, getCentroid } from '../../drawing/shapes';
import { createCoverTest } from '../anatomy/parts';
import { POINT_SPACING, resampleLine } from '../lines/line';
import { EYE_DISTANCE } from '../pets/headSpace';
import { getPixelLength, toWorkingPixels } from '../workingPixels';

function locateHead(features, size) {
    const { space, mouth, muzzleFold, whiskers, skull, innerEars, patchEdges, formLines } = features;
    const convertPoints = (points) => toWorkingPixels(points.map(space.toPicture), size);
    const convertLine = (points) => resampleLine(interpolateSpline(convertPoints(points), POINT_SPACING));
    const convertLines = (lines) => lines.filter((points) => points.length > 1).map(convertLine);
    const [bridge, nose] = convertPoints([getCentroid(features.eyes), features.nose]);
    return {
        ...bridge,
        size: (EYE_DISTANCE * space.scale) / getPixelLength(size),
        nose,
        isOnFace: createCoverTest([convertPoints(skull.contour.filter((_, index) => index % 3 === 0))]),
        patchEdges: patchEdges.map(convertLine),
        innerEars: innerEars.map(convertLine),
        formLines: formLines.map(convertLine),
        mouthLines: convertLines([...mouth.lips, mouth.hasChin ? mouth.chin : [], muzzleFold ?? []]),
        whiskers: whiskers.map(convertLine),
    };
}

/**
 * Returns the heads of the pets in working pixels. `x` and `y` lie between the eyes, and `size` is about the distance
 * between them.
 */
export function locatePetHeads({ pets, size }) {
    return pets.map((pet) => locateHead(pet, size));
}

export const findNearestHead = (petHeads, point) => petHeads[findNearestIndex(petHeads, point)];
