// An ear is the stretch of a line that runs up one side of a pointed ear and down the other.
import { getDirection, getDistance, interpolatePoints, interpolateSpline, smoothCurve } from '../../drawing/curves';
import { createShape, getMiddlePoint, movePoint } from '../../drawing/shapes';
import { getLineLength, POINT_SPACING } from '../lines/line';
import { isOnEdge } from '../workingPixels';
import { getAlignment } from './growth';

/** In head sizes: how long each side of an ear is, and how far its tip can be from the eyes. */
const EAR_LENGTH = 0.9;
const MAX_DISTANCE = 2.7;
/** A dog's ear that is farther away than this, and than this multiple of the other ear's distance, is its tail. */
const TAIL = { distance: 2.2, ratio: 1.3 };
/** The base of a pointed ear is at most this share of its two sides. */
const MAX_BASE_SHARE = 0.6;
const INNER_EAR_SCALE = 0.6;
/** How far the inside can reach below the base, as shares of the ear's height. */
const INNER_EAR_EXTENSIONS = [0, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6];
/** The hairs in an ear: a share of its base from the inner corner, and a share of the way from there to the tip. */
// prettier-ignore
const HAIRS = [
    [[0.3, 0.14], [0.33, 0.3], [0.48, 0.46]],
    [[0.38, 0.11], [0.44, 0.24], [0.59, 0.35]],
    [[0.46, 0.08], [0.55, 0.18], [0.7, 0.24]],
].map(createShape);

/** Returns the most pointed ear on one `side` (1 or -1) of a head, or null. */
function findEar(lines, head, side) {
    const { across, size } = head;
    const reach = Math.round((EAR_LENGTH * size) / POINT_SPACING);
    let ear = null;
    let shortestBase = 2 * EAR_LENGTH * MAX_BASE_SHARE * size;
    for (const line of lines) {
        for (let index = reach; index < line.length - reach; index += 1) {
            const base = getDistance(line[index - reach], line[index + reach]);
            const distance = base < shortestBase ? getDistance(head, line[index]) : 0;
            if (distance > size && distance < MAX_DISTANCE * size) {
                const direction = getDirection(head, line[index]);
                const isAbove = direction.x * across.y - direction.y * across.x > 0.5;
                const isOutermost = [-reach >> 1, reach >> 1].every(
                    (offset) => getDistance(head, line[index + offset]) < distance,
                );
                if (isAbove && isOutermost && side * getAlignment(direction, across) > 0) {
                    ear = line.slice(index - reach, index + reach + 1);
                    shortestBase = base;
                }
            }
        }
    }
    return ear;
}

/** Returns the pets' pointed ears on `lines`. */
export function findEars(lines, { petHeads, size }) {
    const isInPicture = (ear) => ear.filter((point) => isOnEdge(point, size)).length < ear.length / 4;
    return petHeads.flatMap((head) => {
        const ears = [1, -1].map((side) => findEar(lines, head, side));
        const distances = ears.map((ear) => (ear ? getDistance(head, getMiddlePoint(ear)) / head.size : 0));
        const isTail = (index) =>
            !head.isCat && distances[index] > Math.max(TAIL.distance, TAIL.ratio * distances[1 - index]);
        return ears.filter((ear, index) => ear && !isTail(index) && isInPicture(ear));
    });
}

/**
 * Returns the arch around the inside of an ear: a narrower copy of it, which reaches down as far as `isFree(point)`.
 */
export function createInnerEar(ear, isFree) {
    const tip = getMiddlePoint(ear);
    const base = interpolatePoints(ear[0], ear[ear.length - 1], 0.5);
    const center = interpolatePoints(base, tip, 0.25);
    const extension = INNER_EAR_EXTENSIONS.find(
        (share, index, shares) => index === shares.length - 1 || !isFree(interpolatePoints(base, tip, -share)),
    );
    return smoothCurve(ear, 2).map((point, index) => {
        const drop = extension * ((2 * index) / (ear.length - 1) - 1) ** 2;
        return movePoint(
            interpolatePoints(center, point, INNER_EAR_SCALE),
            drop * (base.x - tip.x),
            drop * (base.y - tip.y),
        );
    });
}

/** Closes the `arch` of an inner ear along the curve of the skull. */
export function closeInnerEar(arch) {
    const [first, last] = [arch[0], arch[arch.length - 1]];
    const crest = interpolatePoints(interpolatePoints(first, last, 0.5), getMiddlePoint(arch), 0.08);
    return [...arch, ...interpolateSpline([last, crest, first], POINT_SPACING).slice(1)];
}

export const isOnEar = (ear, point) => getDistance(getMiddlePoint(ear), point) < 0.6 * getLineLength(ear);

export function createEarHairs(ear, head) {
    const getSideOffset = (point) => Math.abs(getAlignment(head.across, getDirection(head, point)));
    const corners = [ear[0], ear[ear.length - 1]].sort((first, second) => getSideOffset(first) - getSideOffset(second));
    const placePoint = ({ x, y }) => interpolatePoints(interpolatePoints(...corners, x), getMiddlePoint(ear), y);
    return HAIRS.map((hair) => interpolateSpline(hair.map(placePoint), POINT_SPACING));
}
