import { interpolateSpline } from '../../../drawing/curves';
import { createOutline, getDepth } from '../../featureKit/rays';
import { splitContour } from '../../featureKit/splitContour';
import { spliceCurve } from './spliceCurve';

const POINT_SPACING = 2;
/**
 * How far outside the skin each lies, at least: a point that joins the outline, an ear's fold, and the tip of an ear.
 */
const MIN_PROTRUSION = { point: 0.3, fold: 2, ear: 5 };
const MIN_FOLD_POINT_COUNT = 5;
/** Degrees of yaw up to which the cheek passes in front of an ear. */
const MAX_CHEEK_LINE_YAW = 17;
const MIN_BOUNDARY = 0.3;

const selectOutside = (skin, points, margin) => points.filter((point) => getDepth(skin, point) < -margin);

/** Returns the outline around the skin, the ears and the lenses, with the ears' `cheekLines` and `folds`. */
export function assembleHead({ rays, yaw, visibleSides }, skin, ears, lenses) {
    const contour = [...skin.contour];

    function attachCurve(curve, { direction }) {
        const points = selectOutside(skin, curve, MIN_PROTRUSION.point);
        return points.length > 1 ? spliceCurve(contour, points, direction) : [];
    }

    const visibleEars = ears.filter(({ rim }) => selectOutside(skin, rim, MIN_PROTRUSION.ear).length > 0);
    const cheekLines = visibleEars.map(({ rim, side }) => attachCurve(interpolateSpline(rim, POINT_SPACING), side));
    lenses.forEach((lens, index) => {
        if (!visibleEars.some(({ side }) => side === visibleSides[index])) {
            attachCurve(lens, visibleSides[index]);
        }
    });
    return {
        ...createOutline(rays, contour),
        cheekLines: Math.abs(yaw) < MAX_CHEEK_LINE_YAW ? cheekLines.filter((line) => line.length > 1) : [],
        folds: visibleEars
            .map(({ fold }) => selectOutside(skin, interpolateSpline(fold, POINT_SPACING), MIN_PROTRUSION.fold))
            .filter((fold) => fold.length >= MIN_FOLD_POINT_COUNT),
    };
}

/**
 * Returns the lines of the head's contour. The rays do not reach around a bald skull that is turned or bowed. Its
 * `scalp` then lies on no boundary, and is left to the silhouette.
 */
export function listOutlines({ contour }, scalp, { getBoundary }) {
    if (scalp.filter(({ x, y }) => getBoundary(x, y) < MIN_BOUNDARY).length <= scalp.length / 5) {
        return [{ points: contour, isClosed: true }];
    }
    const scalpPoints = new Set(scalp);
    // The first and the last of them close the tops of the ears.
    const omittedPoints = new Set(contour.filter((point) => scalpPoints.has(point)).slice(1, -1));
    return splitContour(contour, (point) => !omittedPoints.has(point)).map((points) => ({ points, isClosed: false }));
}
