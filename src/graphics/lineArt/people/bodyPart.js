import { createRange } from '../../../utilities/math/series';
import { movePoint } from '../../drawing/shapes';
import { createLine, createPart, setMargin } from '../anatomy/parts';

export const SIDES = [-1, 1];
/** The silhouette follows the parts of a person almost exactly. */
const MARGIN = 3;

export const createBodyPart = (line, options) =>
    createPart(setMargin(line, MARGIN), { isSoft: false, ends: ['cut', 'cut'], ...options });

export const createCurve = (controlPoints) => createLine(controlPoints, MARGIN, 0.5);

/** Returns how far `isInside` holds from `start` along a unit vector, up to `maxDistance`. */
export function measureReach(isInside, start, { x, y }, maxDistance) {
    const isOutside = (distance) => !isInside(movePoint(start, distance * x, distance * y));
    return createRange(0, maxDistance, 3).find(isOutside) ?? maxDistance;
}
