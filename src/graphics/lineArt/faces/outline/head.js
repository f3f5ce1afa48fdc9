import { interpolateSpline } from '../../../drawing/curves';
import { findNearestIndex, reverseCurve } from '../../../drawing/shapes';
import { createOutline, getDepth } from '../../featureKit/rays';

/** An ear or a lens that stands out less from the skin is not part of the outline. */
const MIN_PROTRUSION = { ear: 3.5, lens: 0.5 };
/** Degrees of yaw up to which the cheek passes in front of an ear. */
const MAX_CHEEK_LINE_YAW = 17;

const selectOutside = (skin, points, margin) => points.filter((point) => getDepth(skin, point) < -margin);

/** Returns the outline around the skin, the ears and the lenses, with the ears' `cheekLines` and `folds`. */
export function assembleHead({ rays, yaw, visibleSides }, skin, ears, lenses) {
    const contour = [...skin.contour];

    /** Puts a curve that runs from the top down into the contour, and returns the part that it replaces. */
    function attachCurve(curve, { direction }) {
        const points = selectOutside(skin, direction < 0 ? reverseCurve(curve) : curve, 0.3);
        const [startIndex, endIndex] = [points[0], points[points.length - 1]].map((point) =>
            findNearestIndex(contour, point),
        );
        const replacedPoints = contour.slice(startIndex, endIndex + 1);
        contour.splice(startIndex + 1, endIndex - startIndex - 1, ...points);
        return replacedPoints;
    }

    const visibleEars = ears.filter(({ rim }) => selectOutside(skin, rim, MIN_PROTRUSION.ear).length > 0);
    const cheekLines = visibleEars.map(({ rim, side }) => attachCurve(interpolateSpline(rim, 2), side));
    lenses.forEach((lens, index) => {
        const side = visibleSides[index];
        if (
            selectOutside(skin, lens, MIN_PROTRUSION.lens).length > 1 &&
            !visibleEars.some((ear) => ear.side === side)
        ) {
            attachCurve(lens, side);
        }
    });
    return {
        ...createOutline(rays, contour),
        cheekLines: Math.abs(yaw) < MAX_CHEEK_LINE_YAW ? cheekLines.filter((line) => line.length > 1) : [],
        folds: visibleEars
            .map(({ fold }) => selectOutside(skin, interpolateSpline(fold, 2), 2))
            .filter((fold) => fold.length > 4),
    };
}
