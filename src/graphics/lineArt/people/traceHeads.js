import { intersectContours, offsetContours, uniteContours } from '../../drawing/clipping';
import { containsPoint, getSignedArea, resampleCurve, simplifyRegion, smoothCurve } from '../../drawing/curves';
import { transformPoints } from '../../drawing/drawing';
import { blendCurves, createEllipse } from '../../drawing/shapes';
import { traceContours } from '../../drawing/traceContours';
import { PART_CHANNELS } from '../../subject/segmentPeople';
import { fitSilhouette } from '../faces';
import { isOnEdge } from '../workingPixels';

// In the units of a face space.
const AREAS = {
    skull: createEllipse({ x: 0, y: -28 }, 50, 62),
    hat: createEllipse({ x: 0, y: -60 }, 170, 110),
    shortHair: createEllipse({ x: 0, y: -45 }, 130, 105),
    longHair: createEllipse({ x: 0, y: 50 }, 180, 250),
};
const MAX_GAP = 16;
const SIGMA = 7;

/** Smooths without shrinking. Points on the edge of the `picture` stay there. */
function smoothContour(contour, unit, picture) {
    const points = resampleCurve(contour, 2 * unit, true);
    const smoothed = smoothCurve(points, SIGMA / 2, true);
    return blendCurves(smoothCurve(smoothed, SIGMA / 2, true), smoothed, 2).map((point, index) =>
        isOnEdge(points[index], picture) ? points[index] : point,
    );
}

/** Returns the region of the `heads` with their hair and hats, and that of the `hair` alone, in picture units. */
export function traceHeads({ picture, portraits, partMap }) {
    const unit = Math.max(...portraits.map(({ space }) => space.scale));
    const allHair = traceContours(partMap, 128, PART_CHANNELS.hair)
        .map((contour) => transformPoints(contour, { scale: picture.width / partMap.width, x: 0, y: 0 }))
        .filter((contour) => getSignedArea(contour) > (MAX_GAP * unit) ** 2)
        .map((contour) => smoothContour(contour, unit, picture));
    const uniteAreas = (getArea) =>
        uniteContours(portraits.map((portrait) => [getArea(portrait).map(portrait.space.toPicture)]));
    // The model also takes wool and the hair of bystanders for hair.
    const hair = intersectContours(
        allHair,
        uniteAreas((portrait) => (portrait.hair?.isLong ? AREAS.longHair : AREAS.shortHair)),
    );
    const parts = uniteContours([
        hair,
        intersectContours(
            picture.accessories,
            uniteAreas(() => AREAS.hat),
        ),
        ...portraits.flatMap(({ contour, space }) => [[contour], [AREAS.skull.map(space.toPicture)]]),
    ]);
    const closedParts = offsetContours(
        offsetContours(simplifyRegion(parts, unit), MAX_GAP * unit),
        (4 - MAX_GAP) * unit,
    );
    const heads = intersectContours(closedParts, picture.silhouette).filter((contour) =>
        portraits.some(({ space }) => containsPoint([contour], space.origin)),
    );
    return {
        hair: intersectContours(hair, heads),
        heads: fitSilhouette(
            heads.map((contour) => smoothContour(contour, unit, picture)),
            portraits,
            picture,
        ),
    };
}
