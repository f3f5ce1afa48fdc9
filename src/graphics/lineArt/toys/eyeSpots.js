// Eyes that no model found, as on a teddy bear or a parrot, are the darkest compact spots of their subject.
import { getDistance } from '../../drawing/curves';
import { createEllipse } from '../../drawing/shapes';
import { getPixelLength, isInMask } from '../workingPixels';

/** Lengths are in pixels of the plane map. */
const RAY_LENGTH = 15;
/** In bytes of lightness. A spot is this much darker than its rim in most directions. */
const MIN_DEPTH = 80;
const MAX_LIGHTNESS = 70;
const RAYS = createEllipse({ x: 0, y: 0 }, 1, 1, 12);

const rateSpot = ({ depth, radius, roundness }) => depth * Math.sqrt(radius) * roundness;
const sortAscending = (values) => values.slice().sort((first, second) => first - second);

/** Follows rays from a dark pixel to where they turn light. Returns `{ x, y, depth, radius, roundness }`. */
function measureSpot({ width, data }, x, y) {
    const getRise = (ray, distance) =>
        data[4 * (Math.round(y + distance * ray.y) * width + Math.round(x + distance * ray.x))] -
        data[4 * (y * width + x)];
    const profiles = RAYS.map((ray) => Array.from({ length: RAY_LENGTH }, (_, distance) => getRise(ray, distance)));
    const peaks = sortAscending(profiles.map((profile) => Math.max(...profile)));
    const edgeLevel = Math.min(0.45 * peaks[RAYS.length / 4], 0.9 * peaks[0]);
    const reaches = profiles.map((profile) => profile.findIndex((rise) => rise >= edgeLevel));
    const rims = profiles.map((profile, index) => profile[Math.min(RAY_LENGTH - 1, reaches[index] + 2)]);
    const diameters = reaches.slice(RAYS.length / 2).map((reach, index) => reach + reaches[index] - 1);
    const getShift = (axis) =>
        reaches.reduce((sum, reach, index) => sum + (2 * reach * RAYS[index][axis]) / RAYS.length, 0);
    return {
        x: x + 0.5 + getShift('x'),
        y: y + 0.5 + getShift('y'),
        depth: sortAscending(rims)[RAYS.length / 4],
        radius: (Math.min(...diameters) + Math.max(...diameters)) / 4,
        roundness: (Math.min(...diameters) + 1) / (Math.max(...diameters) + 1),
    };
}

/** Returns the spots in the upper part of the subject, the plainest first. */
function listSpots(results) {
    const { width, height, data } = results.planeMap;
    const scale = results.size.width / width;
    const steps = [4, -4, 4 * width, -4 * width];
    const isLighterToward = (offset, step) =>
        Math.max(data[offset + 5 * step], data[offset + 9 * step], data[offset + 13 * step]) >
        data[offset] + MIN_DEPTH / 2;
    // The far eye of a turned head lies on the silhouette.
    const touchesSubject = (x, y) =>
        [-3, 3]
            .map((offset) => ({ x: (x + offset) * scale, y: y * scale }))
            .some((point) => isInMask(results, point) && results.isOnSubject(point));
    const spots = [];
    for (let y = RAY_LENGTH; y < Math.min(0.6 * height, height - RAY_LENGTH); y += 1) {
        for (let x = RAY_LENGTH, offset = 4 * (y * width + x); x < width - RAY_LENGTH; x += 1, offset += 4) {
            const lightness = data[offset];
            const isMinimum =
                lightness < MAX_LIGHTNESS &&
                lightness < data[offset - 4] &&
                lightness <= data[offset + 4] &&
                lightness < data[offset - 4 * width] &&
                lightness <= data[offset + 4 * width];
            if (isMinimum && steps.every((step) => isLighterToward(offset, step)) && touchesSubject(x, y)) {
                // The darkest pixel can lie anywhere in a spot, so it is measured again from its center.
                const center = measureSpot(results.planeMap, x, y);
                spots.push(center, measureSpot(results.planeMap, Math.floor(center.x), Math.floor(center.y)));
            }
        }
    }
    return spots
        .filter(({ depth, radius, roundness }) => depth > MIN_DEPTH && radius > 2 && roundness > 0.4)
        .sort((first, second) => rateSpot(second) - rateSpot(first))
        .filter((spot, index, all) => all.findIndex((other) => getDistance(other, spot) < 2 * other.radius) === index);
}

/** Spots under an equally plain one are nostrils or the corners of a mouth. */
const isRivalAbove = (spot, eye) => spot.y < eye.y - 5 * eye.radius && rateSpot(spot) > 0.8 * rateSpot(eye);

function isPair([first, second]) {
    const distance = getDistance(first, second);
    const radius = (first.radius + second.radius) / 2;
    const isLevel = Math.abs(first.y - second.y) < 0.25 * distance;
    return (
        isLevel &&
        distance > 4 * radius &&
        distance < 22 * radius &&
        Math.abs(first.radius - second.radius) < radius / 2
    );
}

/**
 * Returns the eyes of a subject without a known face, as `{ x, y, radius }` in picture units: a level pair, or else
 * a single one.
 */
export function findEyeSpots(results) {
    const { picture, coat, planeMap } = results;
    if (picture.faces.length > 0 || picture.pets.length > 0) {
        return [];
    }
    const spots = listSpots(results);
    const isRound = ({ roundness }) => roundness > 0.7;
    // Fur hides part of an eye, whereas on a hard object only the two plainest spots can be eyes.
    const pairable = coat ? spots.slice(0, 4) : spots.slice(0, 2).filter(isRound);
    const pair = pairable
        .flatMap((first, index) => pairable.slice(0, index).map((second) => [first, second]))
        .find((candidate) => isPair(candidate) && !pairable.some((spot) => isRivalAbove(spot, candidate[0])));
    // An eye lies above the nose and the mouth.
    const highest = pairable
        .slice()
        .sort((first, second) => first.y - second.y)
        .slice(0, 1);
    const eyes = pair ?? (picture.hasBackground || !pairable.includes(spots[0]) ? [] : highest);
    const scale = getPixelLength(planeMap);
    const radius = Math.max(...eyes.map((eye) => eye.radius)) * scale;
    return eyes.map(({ x, y }) => ({ x: x * scale, y: y * scale, radius }));
}

/** Returns `{ ink, clearContours }`: solid eyes with a highlight, and the space that other lines leave around them. */
export function drawEyeSpots(eyes) {
    const createCircle = (x, y, radius) => createEllipse({ x, y }, radius, radius);
    const fills = eyes.map(({ x, y, radius }) => [
        createCircle(x, y, radius),
        createCircle(x + radius / 3, y - radius / 3, radius / 3),
    ]);
    return {
        ink: { strokes: [], fills },
        clearContours: eyes.map(({ x, y, radius }) => createCircle(x, y, (eyes.length === 2 ? 3 : 1.5) * radius)),
    };
}
