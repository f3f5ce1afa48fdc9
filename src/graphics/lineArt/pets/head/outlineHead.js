import { getDistance } from '../../../drawing/curves';
import {
    createArch,
    findNearestIndex,
    getCentroid,
    getLastPoint,
    getMiddlePoint,
    movePoint,
    reverseCurve,
} from '../../../drawing/shapes';
import { createLine, createPart, MARGINS, omitLine } from '../../anatomy/parts';
import { outlineBeard } from '../beard';
import { fitEars } from './fitEars';
import { outlineHangingSide } from './hangingEar';
import { levelRoots, outlinePointedSide } from './pointedEar';

/** How far the top of a head rises between the ears, as a share of their distance. */
const CROWN_HEIGHT = 0.14;

const outlineCrown = ([start, end], margin) =>
    createLine(createArch(start, end, { sag: -CROWN_HEIGHT * Math.abs(end.x - start.x) }), margin).slice(1, -1);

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
        ? [...second.line, ...outlineCrown([getLastPoint(second.line), end], (hasHangingEar ? 2.4 : 1) * MARGINS.ear)]
        : outlineForehead(head, end, edges);
    // The silhouette draws the far ear of a profile.
    return [...first.line, ...reverseCurve(second && head.isProfile ? omitLine(rest) : rest)];
}

/** Returns the contour of the background between two pointed ears if the silhouette includes it, or else none. */
function outlineEarGap(sides, { line }, { isOnSubject }) {
    const tips = sides.map(({ tip }) => tip);
    const dip = line.slice(...tips.map((tip) => findNearestIndex(line, tip)));
    const isOnSubjectAbove = (point, height) => isOnSubject(movePoint(point, 0, -height));
    const isFilled =
        dip.length > 0 &&
        isOnSubjectAbove(getMiddlePoint(dip), MARGINS.ear) &&
        ![...tips, getCentroid(tips)].some((point) => isOnSubjectAbove(point, 1.5 * MARGINS.ear));
    return isFilled ? [[...dip, ...reverseCurve(tips).map((tip) => ({ x: 2 * tip.x, y: 2 * tip.y }))]] : [];
}

/**
 * Returns the outline of a head whose features are measured:
 * - `skull`: the part whose line runs from the mouth around any pointed ears and back
 * - `parts`: the skull and any hanging ears, from front to back
 * - `innerEars`: an arch inside each pointed ear
 * - `gapContours`: the background between the ears that the silhouette can include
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
        hasPointedEars: ears.every(({ isPointed }) => isPointed),
        gapContours: hasPointedPair ? outlineEarGap(sides, skull, edges) : [],
        parts: [
            ...(head.hasBeard ? [outlineBeard(head)] : []),
            ...collectValues('frontPart'),
            skull,
            ...collectValues('backPart'),
        ],
        innerEars: collectValues('innerEar'),
        missingContours: collectValues('missingContour'),
    };
}
