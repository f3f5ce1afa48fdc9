import { createRange } from '../../../utilities/math/series';
import { getBounds, interpolatePoints } from '../../drawing/curves';
import { createEllipse } from '../../drawing/shapes';
import { getVariation } from '../fur/growth';
import { createPart, setMargin } from './parts';

const SPACING = 22;

/** Returns the parts for spots that are large enough to color, wherever a center `isAllowed`. */
export function outlineSpots(contours, isAllowed) {
    const { left, top, right, bottom } = getBounds(contours.flat());
    const listRow = (y, row) =>
        createRange(left + ((row % 2) * SPACING) / 2, right, SPACING).map((x) => ({
            x: x + 6 * getVariation({ x, y }),
            y: y + 6 * getVariation({ x: y, y: x }),
        }));
    return createRange(top, bottom, 0.85 * SPACING)
        .flatMap(listRow)
        .filter(isAllowed)
        .map((center) => {
            const radius = 3.6 + 3 * getVariation(center);
            const oval = createEllipse(center, radius, 1.15 * radius, 18).map((point, index) =>
                interpolatePoints(center, point, 1 + 0.13 * Math.sin(center.x + (index * Math.PI) / 4.5)),
            );
            return createPart(setMargin([...oval, oval[0]], 0), {
                contour: [],
                isSoft: false,
                isFine: true,
                isSpare: true,
            });
        });
}
