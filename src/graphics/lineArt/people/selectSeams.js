import { getDistance } from '../../drawing/curves';
import { createCoverTest } from '../anatomy/parts';
import { filterLine, listEnds, measureTurning } from '../lines/line';
import { getPixelLength, toPictureUnits } from '../workingPixels';

/** In radians. */
const MAX_TURNING = 0.9;

/** Returns the visible shirt of a person with `parts`, in working pixels. */
export function locateShirt({ space, parts, torsoLength }, size) {
    const shirtIndex = parts.findIndex(({ isTorso }) => isTorso);
    const [isOnShirt, isCovered] = [[parts[shirtIndex]], parts.slice(0, shirtIndex)].map((someParts) =>
        createCoverTest(someParts.map(({ contour }) => contour)),
    );
    function containsPoint(workingPoint) {
        const point = space.fromPicture(toPictureUnits([workingPoint], size)[0]);
        return isOnShirt(point) && !isCovered(point);
    }
    return { containsPoint, minSeamLength: (0.5 * torsoLength * space.scale) / getPixelLength(size) };
}

/** Of the traced `outlines`, a redrawn shirt keeps the long and steady ones: zippers, straps and the edges of a jacket. */
export function selectSeams({ outlines, anatomy: { shirts } }) {
    if (!shirts) {
        return outlines;
    }
    return shirts.flatMap(({ containsPoint, minSeamLength }) =>
        outlines
            .flatMap((line) => filterLine(line, containsPoint))
            .filter((line) => getDistance(...listEnds(line)) > minSeamLength && measureTurning(line) < MAX_TURNING),
    );
}
