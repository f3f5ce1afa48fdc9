// Lengths are in the face space of a head.
import { createRange, getMedian } from '../../../../../utilities/math/series';
import { getBounds } from '../../../../drawing/curves';
import { SIDES } from '../../../featureKit/faceSpace';
import { isOnEdge } from '../../../workingPixels';
import { createReaders, measureReach } from './photoReaders';

const STEP = 3;
const MIN_HEIGHT = 22;
/** The segmenter can miss all the hair of a smaller face. */
const MIN_PIXEL_COUNT = 40;
/** From the middle of the skull. */
const CROWN_RADIUS = 55;

const listColumns = (skullX) =>
    [-25, 0, 25].map((dx) => createRange(-110, -25, STEP).map((y) => ({ x: skullX + dx, y })));

/** Returns what covers the top of a head, or null. Its `brimWidths` are those on the left and the right. */
export function findHat({ space, skullX }, pixelCount, results) {
    const { isCloth, isAccessory, isHair, isInPicture } = createReaders(space, results);
    const columns = listColumns(skullX);
    const showsHair = getMedian(columns.map((column) => STEP * column.filter(isHair).length)) > MIN_HEIGHT / 2;
    const isHat = (point) => isCloth(point) && (isAccessory(point) || (!showsHair && pixelCount > MIN_PIXEL_COUNT));
    // A hat goes on above the photo's edge.
    const measureHeight = (column) => STEP * column.filter(isHat).length * (column.every(isInPicture) ? 1 : 2);
    const heights = columns.map(measureHeight);
    if (Math.min(...heights) < MIN_HEIGHT / 2 || getMedian(heights) < MIN_HEIGHT) {
        return null;
    }
    const measureBrim = (side) =>
        Math.max(
            ...createRange(-70, 0, 5).map((y) =>
                measureReach(isAccessory, { x: skullX + CROWN_RADIUS * side, y }, { x: side, y: 0 }, 60),
            ),
        );
    return {
        brimWidths: SIDES.map(measureBrim),
    };
}

/** A bow or a clip is a small accessory on one side of the hair. */
export function detectHairBow({ space, skullX }, { picture }) {
    return picture.accessories.some((contour) => {
        const { left, right, top, bottom } = getBounds(contour.map(space.fromPicture));
        const offset = Math.abs((left + right) / 2 - skullX);
        return (
            !contour.some((point) => isOnEdge(point, picture)) &&
            right - left < 60 &&
            offset > 20 &&
            offset < 75 &&
            top > -130 &&
            bottom < -20
        );
    });
}

/** A headband shows as a strip of cloth across the hair. */
export function detectHeadband({ space, skullX }, results) {
    const { isCloth, isAccessory } = createReaders(space, results);
    return listColumns(skullX).every(
        (column) => column.filter((point) => point.y < -45 && isCloth(point) && isAccessory(point)).length > 1,
    );
}
