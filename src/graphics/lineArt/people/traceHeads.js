import { intersectContours, offsetContours, uniteContours } from '../../drawing/clipping';
import { containsPoint, getSignedArea, resampleCurve, simplifyRegion, smoothCurve } from '../../drawing/curves';
import { transformPoints } from '../../drawing/drawing';
import { blendCurves, createEllipse, positionShape } from '../../drawing/shapes';
import { traceContours } from '../../drawing/traceContours';
import { PART_CHANNELS } from '../../subject/segmentPeople';
import { fitSilhouette } from '../faces';
import { isOnEdge } from '../workingPixels';

// In the units of a face space.
const AREAS = {
    skull: createEllipse({ x: 0, y: -28 }, 50, 62),
    hat: createEllipse({ x: 0, y: -60 }, 170, 110),
    shortHair: createEllipse({ x: 0, y: -26 }, 68, 76),
    curls: createEllipse({ x: 0, y: -45 }, 130, 105),
    longHair: createEllipse({ x: 0, y: 50 }, 180, 250),
};
/** Closes the gaps between a face, its hair and its hat. */
const MARGIN = 5;
const POINT_SPACING = 3;
const SIGMA = 12;

/** Smooths without shrinking. Points on the edge of the `picture` stay there. */
function smoothContour(contour, unit, picture) {
    const points = resampleCurve(contour, POINT_SPACING * unit, true);
    const smoothPoints = (curve) => smoothCurve(curve, SIGMA / POINT_SPACING, true);
    const smoothed = smoothPoints(points);
    return blendCurves(smoothPoints(smoothed), smoothed, 2).map((point, index) =>
        isOnEdge(points[index], picture) ? points[index] : point,
    );
}

function getHairArea({ hair }) {
    if (hair?.isLong || hair?.isCurly) {
        return hair.isLong ? AREAS.longHair : AREAS.curls;
    }
    // A turned head shows the back of its skull.
    const shift = 1.3 * (hair?.center.x ?? 0);
    return positionShape(AREAS.shortHair, { x: shift, y: 0 }, 1 + Math.abs(shift) / 100);
}

/** Returns the region of the `heads` with their hair and hats, and that of the `hair` alone, in picture units. */
export function traceHeads({ picture, portraits, partMap }) {
    const unit = Math.max(...portraits.map(({ space }) => space.scale));
    const simplifyContours = (contours) => simplifyRegion(contours, unit / 2);
    const uniteAreas = (somePortraits, getArea) =>
        uniteContours(somePortraits.map((portrait) => [getArea(portrait).map(portrait.space.toPicture)]));
    const allHair = traceContours(partMap, 128, PART_CHANNELS.hair).map((contour) =>
        transformPoints(contour, { scale: picture.width / partMap.width, x: 0, y: 0 }),
    );
    // The model also takes wool and the hair of bystanders for hair.
    const hair = intersectContours(simplifyContours(allHair), uniteAreas(portraits, getHairArea))
        .filter((contour) => getSignedArea(contour) > (3 * MARGIN * unit) ** 2)
        .map((contour) => smoothContour(contour, unit, picture));
    // The outline of a bald head is already its skull.
    const withoutSkull = portraits.filter((portrait) => portrait.hair || !portrait.outlines[0].isClosed);
    const parts = uniteContours([
        simplifyContours(hair),
        intersectContours(
            simplifyContours(picture.accessories),
            uniteAreas(portraits, () => AREAS.hat),
        ),
        uniteAreas(withoutSkull, () => AREAS.skull),
    ]);
    const realParts = intersectContours(offsetContours(parts, MARGIN * unit), simplifyContours(picture.silhouette));
    const heads = uniteContours([realParts, ...portraits.map(({ contour }) => simplifyContours([contour]))]).filter(
        (contour) => portraits.some(({ space }) => containsPoint([contour], space.origin)),
    );
    const smoothHeads = heads.map((contour) => smoothContour(contour, unit, picture));
    return {
        hair: simplifyContours(hair).filter((contour) => contour.some((point) => containsPoint(heads, point))),
        heads: simplifyRegion(fitSilhouette(smoothHeads, portraits, picture), 0.3),
    };
}
