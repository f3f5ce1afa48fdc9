import { createRange, findBest } from '../../../../utilities/math/series';
import { getDistance } from '../../../drawing/curves';
import { createArch, movePoint, reverseCurve } from '../../../drawing/shapes';
import { getLastPoint } from '../points';
import { fitEars } from './fitEars';
import { outlineHangingSide } from './hangingEar';
import { createLine, createPart, MARGINS, omitLine } from './parts';
import { levelRoots, outlinePointedSide } from './pointedEar';

/** How far the top of a head rises between the ears, as shares of their distance. The third is the usual one. */
const CROWN_HEIGHTS = createRange(0.06, 0.42, 0.03);

function fitCrown([start, end], margin, { rateCurve }) {
    const createCrown = (height) => createArch(start, end, { sag: -height * Math.abs(end.x - start.x) });
    const { item } = findBest(
        CROWN_HEIGHTS,
        (height) => rateCurve(createCrown(height)) - 0.7 * Math.abs(height - CROWN_HEIGHTS[2]),
    );
    return createLine(createCrown(item), margin).slice(1, -1);
}

/** Returns the line of a profile from its nose to `end`. The silhouette draws it, unless a body lies behind it. */
function outlineForehead({ nose, eyes: [eye] }, end, { isOnSubject }) {
    const top = movePoint(nose, 0, -nose.radiusY);
    const line = createLine(
        [top, movePoint(eye, -2.5 * eye.radiusX, -4), movePoint(eye, -eye.radiusX, -2 * MARGINS.ear), end],
        MARGINS.ear,
    );
    return isOnSubject(movePoint(top, -eye.radiusX, -MARGINS.leg)) ? line : omitLine(line);
}

/** Returns the line of the skull from its sides, of which a profile can have only one. */
function joinSides(head, [first, second], edges) {
    const end = getLastPoint(first.line);
    const hasHangingEar = Boolean(first.frontPart ?? second?.frontPart);
    const rest = second
        ? [
              ...second.line,
              ...fitCrown([getLastPoint(second.line), end], (hasHangingEar ? 2.4 : 1) * MARGINS.ear, edges),
          ]
        : outlineForehead(head, end, edges);
    // The silhouette draws the far ear of a profile.
    return [...first.line, ...reverseCurve(second && head.isProfile ? omitLine(rest) : rest)];
}

/**
 * Returns the outline of a head whose features are measured:
 * - `skull`: the part whose line runs from the mouth around any pointed ears and back
 * - `parts`: the skull and any hanging ears, from front to back
 * - `innerEars`: an arch inside each pointed ear
 * - `missingContours`: the ears that the silhouette can lack
 */
export function outlineHead(head, edges) {
    const ears = fitEars(head, edges);
    const hasPointedPair = ears.filter(({ isPointed }) => isPointed).length === 2;
    const sides = (hasPointedPair ? levelRoots(ears) : ears).map((ear) =>
        ear.isPointed ? outlinePointedSide(head, ear, edges) : outlineHangingSide(head, ear, edges),
    );
    const line = joinSides(head, sides, edges);
    // A jaw that does not start on the lips is closed under the chin.
    const isClosed = getDistance(line[0], getLastPoint(line)) < 1;
    const skull = createPart(
        line,
        isClosed ? { ends: ['cut', 'cut'] } : { contour: [...line, ...reverseCurve(head.mouth.chin)] },
    );
    const collectValues = (name) => sides.map((side) => side[name]).filter(Boolean);
    return {
        skull,
        parts: [...collectValues('frontPart'), skull, ...collectValues('backPart')],
        innerEars: collectValues('innerEar'),
        missingContours: collectValues('missingContour'),
    };
}
