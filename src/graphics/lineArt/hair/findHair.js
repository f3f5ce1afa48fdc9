import { getDirection } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { getPixelLength } from '../workingPixels';
import { floodHair } from './floodHair';

/** In face space. */
const FACE_SIZE = 100;
const NO_HAIR = { roots: [], cells: [], containsPoint: () => false };

function mapHair(hair, mapPoint) {
    return {
        ...hair,
        center: mapPoint(hair.center),
        crown: mapPoint(hair.crown),
        parting: mapPoint(hair.parting),
        seeds: hair.seeds.map(mapPoint),
        hangingPoints: hair.hangingPoints.map(mapPoint),
        hatPoints: hair.hatSections.map(({ farPoint }) => mapPoint(farPoint)),
        roots: hair.roots.map(({ point, direction: { x, y }, isStraight }) => ({
            point: mapPoint(point),
            direction: getDirection(mapPoint(point), mapPoint(movePoint(point, x, y))),
            isStraight,
        })),
    };
}

function measureHead({ hair, space }, results) {
    const pixelLength = getPixelLength(results.size);
    function convertToWorking(point) {
        const { x, y } = space.toPicture(point);
        return { x: x / pixelLength, y: y / pixelLength };
    }

    const face = { ...convertToWorking({ x: 0, y: 0 }), size: (FACE_SIZE * space.scale) / pixelLength };
    if (!hair || hair.seeds.length === 0) {
        return { ...face, ...NO_HAIR };
    }
    const head = { ...face, ...mapHair(hair, convertToWorking) };
    return { ...head, ...floodHair(results, head) };
}

/**
 * Returns `{ heads, containsPoint }` in working pixels. A head is the hair of a portrait, with the `x`, `y` and `size`
 * of its face and the result of floodHair.
 */
export function findHair(results) {
    const heads = results.portraits.map((portrait) => measureHead(portrait, results));
    return { heads, containsPoint: (point) => heads.some((head) => head.containsPoint(point)) };
}
