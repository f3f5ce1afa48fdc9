import { createRange } from '../../../utilities/math/series';
import { simplifyCurve } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { createLine, createPart, setMargin } from '../anatomy/parts';

/** The silhouette follows the parts of a person almost exactly. */
const MARGIN = 3;

/** Every other point of `line` is enough for these long curves, and halves the time that stacking takes. */
export function createBodyPart(line, { contour = line, ...options } = {}) {
    const points = line.filter((_, index) => index % 2 === 0 || index === line.length - 1);
    const defaults = {
        contour: contour.length > 0 ? simplifyCurve(contour, 0.15) : [],
        isSoft: false,
        minPointCount: 3,
        ends: ['cut', 'cut'],
    };
    return createPart(setMargin(points, MARGIN), { ...defaults, ...options });
}

export const createCurve = (controlPoints) => createLine(controlPoints, MARGIN, 0.5);

/** Returns how far `isInside` holds from `start` along a unit vector, up to `maxDistance`. */
export function measureReach(isInside, start, { x, y }, maxDistance) {
    const isOutside = (distance) => !isInside(movePoint(start, distance * x, distance * y));
    return createRange(0, maxDistance, 3).find(isOutside) ?? maxDistance;
}
