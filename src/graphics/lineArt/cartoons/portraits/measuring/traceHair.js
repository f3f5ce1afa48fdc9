// Where the photo's edge, a hand or a neighbor hides the hair, a measure is null.
import { createRange } from '../../../../../utilities/math/series';
import { measureTensor } from '../../../faces/measuring/measureTensor';
import { SIDES } from '../../../featureKit/faceSpace';
import { createReaders, isNearestHead } from '../../people/measuring/photoReaders';
import { CROWN_ANGLES, HAIRLINE_ANGLES, locateOnForehead, locateOnSkull } from '../hair/scalp';
import { measureHairTexture } from './measureHairTexture';

const STEP = 2;
const THICKNESSES = createRange(-16, 56, STEP);
const DROPS = createRange(44, -14, -STEP);
const MAX_BAND_THICKNESS = 14;
const FALL_ROWS = createRange(0, 130, 10);
const MIN_FALL_WIDTH = 7;
const TENSOR_OFFSETS = createRange(-4.5, 4.5, 3);

/** Returns the first of `offsets` that `isEnd`, or null if that is hidden. */
function findEdge(offsets, locatePoint, isEnd, isShown) {
    const offset = offsets.find((each) => isEnd(locatePoint(each)));
    return offset !== undefined && isShown(locatePoint(offset)) ? offset : null;
}

/**
 * Returns the `length` of the hair on one `side`, whether its end `isHidden`, and its `thicknesses` at the FALL_ROWS.
 */
function traceFall({ skull }, side, { isOwnHair, isShown }) {
    const thicknesses = [];
    for (const y of FALL_ROWS) {
        const locatePoint = (width) => ({ x: skull.x + side * width, y });
        const columns = createRange(24, 120, 2 * STEP).filter((width) => isOwnHair(locatePoint(width)));
        const isHidden = !isShown(locatePoint(50));
        // An ear interrupts the hair that is tucked behind it.
        if (2 * STEP * columns.length < MIN_FALL_WIDTH && y > 20) {
            return { thicknesses, length: y - 5, isHidden };
        }
        const width = columns.findLast((each, index) => each - columns[0] < 2 * STEP * index + 24) ?? null;
        thicknesses.push(width && isShown(locatePoint(width + 2 * STEP)) ? width - skull.radiusX : null);
    }
    return { thicknesses, length: Infinity, isHidden: false };
}

/**
 * Measures the hair on a `head` of shapeHead.js:
 * - `thicknesses` over the skull at each of the CROWN_ANGLES
 * - `drops` below the usual hairline at each of the HAIRLINE_ANGLES, and the `flows` of measureTensor.js above them
 * - the left and right `falls` below the ears
 */
export function traceHair(head, face, heads, results) {
    const { space } = face;
    const { isInPicture, isHair, isHead } = createReaders(space, results);
    const isShown = (point) => isInPicture(point) && isNearestHead(space, point, heads);
    const isOwnHair = (point) => isShown(point) && isHair(point);
    const isPastHead = (point) => !isShown(point) || !isHead(point);
    const isPastSkin = (point) => !isShown(point) || face.parts.getFace(point.x, point.y) < 0.5;
    const showsHair = (point) => isShown(point) && face.parts.getHair(point.x, point.y) > 0.3;

    function traceHairline(angle) {
        const locatePoint = (drop) => locateOnForehead(head, angle, drop);
        const drops = DROPS.filter((drop) => drop < 44 - Math.abs(angle) / 3);
        const drop = findEdge(drops, locatePoint, (point) => isPastSkin(point) && showsHair(point), isShown);
        const center = locatePoint((drop ?? 0) - 9);
        return { drop, flow: isOwnHair(center) ? measureTensor(center, TENSOR_OFFSETS, face.patch) : null };
    }

    function traceCrown(angle) {
        const locatePoint = (each) => locateOnSkull(head, angle, each);
        // The hair goes on beyond a headband.
        const start =
            THICKNESSES.findLast((each) => each < MAX_BAND_THICKNESS && isOwnHair(locatePoint(each))) ?? THICKNESSES[0];
        const thickness = findEdge(
            THICKNESSES.filter((each) => each >= start),
            locatePoint,
            isPastHead,
            isShown,
        );
        // An edge deep inside the skull is that of a hat or a hand.
        return thickness > THICKNESSES[2] ? thickness : null;
    }

    const hairline = HAIRLINE_ANGLES.map(traceHairline);
    return {
        thicknesses: CROWN_ANGLES.map(traceCrown),
        texture: measureHairTexture(face, isShown),
        drops: hairline.map(({ drop }) => drop),
        flows: hairline.map(({ flow }) => flow),
        falls: SIDES.map((side) => traceFall(head, side, { isOwnHair, isShown })),
    };
}
