// The plain shape of the hair, before it gets locks or curls.
import { createRange, getRamp } from '../../../../../utilities/math/series';
import { getLastPoint, movePoint, reverseCurve } from '../../../../drawing/shapes';
import { SIDES } from '../../../featureKit/faceSpace';
import { MAX_BOB_LENGTH } from './hairdo';
import { CROWN_ANGLES, HAIRLINE_ANGLES, locateOnForehead, locateOnSkull } from './scalp';
import { createStrand } from './strands';

/** From the middle of the neck to the hair that hangs beside it. */
const NECK_CLEARANCE = 27;
/** Hair rises from its parting. */
const ROOT_DIPS = { parted: 3.2, fringe: 2 };
/** From the middle of the forehead to a temple. */
const CROPPED_DROPS = [2, 2, 1.5, 0.5, 0, 0.5, 5, 1.5, 0, 0];
const MIN_EAR_CLEARANCE = 14;
const MIN_DROP = -7;

/** Returns the `inner` and the `outer` strand of the hair that hangs on from a `temple` and from `rimEnd`. */
function outlineFall({ skull }, side, temple, rimEnd, { length, flare }) {
    const width = Math.abs(rimEnd.x - skull.x) + flare;
    const locatePoint = (distance, share) => ({
        x: (1 - 0.3 * share) * skull.x + side * distance,
        y: rimEnd.y + share * (length - rimEnd.y),
    });
    const isBob = length < MAX_BOB_LENGTH;
    const innerEnd = locatePoint(isBob ? NECK_CLEARANCE - 3 : NECK_CLEARANCE + 3, 1);
    const jaw = { x: temple.x - 16 * side, y: Math.min(36, length - 14) };
    return {
        inner: createStrand(
            [
                temple,
                movePoint(temple, -side, 16),
                jaw,
                ...(isBob ? [] : [{ x: innerEnd.x + 3 * side, y: 0.7 * length }]),
                innerEnd,
            ],
            1.5,
        ),
        outer: createStrand(
            isBob
                ? [rimEnd, locatePoint(width, 0.5), locatePoint(width - 3, 0.76), locatePoint(width - 9, 0.9)]
                : [rimEnd, locatePoint(width - 2, 0.36), locatePoint(width + 4, 0.7), locatePoint(width - 4, 0.92)],
            2,
        ),
    };
}

/**
 * Without shading a forehead looks higher than it is. Hair stays above the middle of the brows, though, and beside the
 * eyes.
 */
function outlineHairline(head, { front, drops, partingIndex, lockDepth }) {
    const { brow, eyeBounds } = head;
    const isClear = ({ x, y }) => y < brow.y - 1 || x < eyeBounds.left - 6 || x > eyeBounds.right + 6;
    return HAIRLINE_ANGLES.map((angle, index) => {
        const addedDrops = {
            fringe: lockDepth / 3,
            curly: -3,
            cropped: CROPPED_DROPS[Math.abs(angle) / 10],
            parted: 5 * getRamp(Math.abs(index - partingIndex), 0, 3),
        };
        const drop = (Math.max(drops[index], MIN_DROP) + (addedDrops[front] ?? 2)) * getRamp(Math.abs(angle), 90, 60);
        const points = createRange(drop, Math.min(drop, 0), -1).map((each) => locateOnForehead(head, angle, each));
        return points.find(isClear) ?? getLastPoint(points);
    });
}

/**
 * Returns the `hairline` of a `hairdo` on a `head`, and for its left and its right side the `rims` from the crown to
 * the ears and the `falls` below them, which are null on short hair.
 */
export function outlineMass(head, hairdo) {
    const { thicknesses, partingIndex, falls } = hairdo;
    const hairline = outlineHairline(head, hairdo);
    const crown = CROWN_ANGLES.map((angle, index) => locateOnSkull(head, angle, thicknesses[index]));
    const rootAngle = HAIRLINE_ANGLES[partingIndex] / 2.5 + 20 * head.turn;
    const rootIndex = CROWN_ANGLES.findIndex((angle) => angle > rootAngle - 7.5);
    const halves = [reverseCurve(crown.slice(0, rootIndex + 1)), crown.slice(rootIndex)];
    const rims = halves.map((half, index) => {
        const temple = head.temples[index];
        // Hair passes an ear with room to color, or not at all.
        const passesEar = thicknesses[index * (thicknesses.length - 1)] > MIN_EAR_CLEARANCE;
        const ending = passesEar
            ? [getLastPoint(half), movePoint(temple, 12 * SIDES[index], 29), movePoint(temple, -12 * SIDES[index], 38)]
            : [movePoint(temple, 2 * SIDES[index], 8 + 30 * Math.max(0, -SIDES[index] * head.turn))];
        const rim = createStrand([...half.slice(0, -1), ...(falls[index] ? [] : ending)]);
        return rim.map((point, step) => movePoint(point, 0, (ROOT_DIPS[hairdo.front] ?? 0.3) * 0.4 ** step));
    });
    const temples = [hairline[0], getLastPoint(hairline)];
    return {
        hairline,
        rims,
        falls: falls.map(
            (fall, index) => fall && outlineFall(head, SIDES[index], temples[index], getLastPoint(rims[index]), fall),
        ),
    };
}
