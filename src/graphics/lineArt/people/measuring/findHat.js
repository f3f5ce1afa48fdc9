// Lengths are in the face space of a portrait.
import { clamp } from '../../../../utilities/clamp';
import { createRange, getMedian } from '../../../../utilities/math/series';
import { SIDES } from '../../featureKit/faceSpace';
import { createReaders, measureReach } from './photoReaders';

const STEP = 3;
/** Where the lower edge of a hat can cross the forehead. */
const EDGE_RANGE = [-48, -38];
const MIN_HEIGHT = 22;
/** From the middle of the skull. */
const REACHES = { crown: 55, brim: 70 };

/** Returns `{ edgeY, brimSideCount }` of the hat on a portrait, or null. A visor counts as a brim on one side. */
export function findHat({ space, hair, skullX }, results) {
    const { isCloth, isAccessory } = createReaders(space, results);
    const isHat = (point) => isCloth(point) && (hair?.isCovered || isAccessory(point));
    const columns = [-25, 0, 25].map((dx) => createRange(-110, -25, STEP).filter((y) => isHat({ x: skullX + dx, y })));
    const heights = columns.map(({ length }) => STEP * length);
    if (Math.min(...heights) < MIN_HEIGHT / 2 || getMedian(heights) < MIN_HEIGHT) {
        return null;
    }
    const edgeY = clamp(getMedian(columns.map((column) => Math.max(...column))), ...EDGE_RANGE);
    const brimWidth = REACHES.brim - REACHES.crown;
    const hasBrim = (side) =>
        createRange(edgeY - 20, edgeY + 30, 5).some(
            (y) =>
                measureReach(isAccessory, { x: skullX + REACHES.crown * side, y }, { x: side, y: 0 }, 2 * brimWidth) >
                brimWidth,
        );
    return { edgeY, brimSideCount: SIDES.filter(hasBrim).length };
}
