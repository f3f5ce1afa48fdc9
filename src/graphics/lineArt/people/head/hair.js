// A mask gives hair the lumps of stray strands, of the wind and of whatever lies behind it. Its outline is therefore
// measured on rays from the middle of the skull, and evened out. Lengths are in the face space of a portrait.
import { clamp } from '../../../../utilities/clamp';
import {
    createRange,
    filterMedian,
    findBest,
    getMedian,
    interpolateValues,
    smoothSeries,
} from '../../../../utilities/math/series';
import { uniteContours } from '../../../drawing/clipping';
import { getSignedArea } from '../../../drawing/curves';
import { createShape, movePoint, positionShape } from '../../../drawing/shapes';
import { createCurve, createLayer, createLoop } from '../../anatomy/layers';
import { SIDES } from '../../featureKit/faceSpace';
import { createRays, getEnvelope } from '../../featureKit/rays';
import { curlContour } from '../../hair/styleHairEdge';
import { compareMaterials } from '../../materials';
import { outlineLongHair } from './longHair';

const RAYS = createRays(40);
const SKULL = { y: -16, radiusX: 45, radiusY: 56, widthPerShift: 0.4 };
const STEP = 4;
/** Hair ends at a gap of this length. */
const MAX_GAP = 12;
/** On top of the head: the least that shows as hair, and the most by which one ray can differ from the others. */
const THICKNESSES = { sharp: { min: 5, max: 26, maxChange: 12 }, blurred: { min: 8, max: 17, maxChange: 6 } };
const MAX_RADIUS = 120;
/** A skull that lies this far beside its face shows its back. */
export const TURNED_SHIFT = 11;
/** A pigtail stands out from the rest of the hair, and from what lies beyond it. */
const MIN_TUFT = { length: 19, contrast: 0.4 };
/** From its root on the right side of a head. */
// prettier-ignore
const PIGTAIL = {
    edge: [[[-8, -6], [10, -13], [27, -2], [32, 20], [29, 38], [33, 52]], [[33, 52], [15, 42], [7, 22], [-8, 8]]].map(createShape),
    strands: [[[6, -4], [19, 4], [23, 22], [23, 36]], [[5, 3], [12, 12], [15, 26]]].map(createShape),
};

const isOnTop = ({ y }) => y < -0.35;

/** Returns the radius at which the hair on `ray` ends, 0 if it has none, or null if the picture ends first. */
function measureRay(ray, center, skinRadius, { isHair, isInPicture }) {
    let hairRadius = 0;
    for (const radius of createRange(skinRadius - STEP, MAX_RADIUS, STEP)) {
        const point = movePoint(center, radius * ray.x, radius * ray.y);
        if (radius - (hairRadius || skinRadius) > MAX_GAP) {
            break;
        }
        if (!isInPicture(point) && isOnTop(ray)) {
            return null;
        }
        hairRadius = isHair(point) ? radius : hairRadius;
    }
    return hairRadius;
}

const getEllipseRadius = ({ x, y }, radiusX, radiusY) => 1 / Math.hypot(x / radiusX, y / radiusY);

function evenOutRadii(measuredRadii, skinRadii, center, { hair: { isCurly, isLong }, head }, isSharp) {
    const limits = THICKNESSES[isSharp ? 'sharp' : 'blurred'];
    const radiusX = SKULL.radiusX + SKULL.widthPerShift * Math.abs(center.x);
    const skullRadii = RAYS.map((ray) => getEllipseRadius(ray, radiusX, SKULL.radiusY));
    const thicknesses = RAYS.flatMap((ray, index) =>
        isOnTop(ray) && measuredRadii[index] ? measuredRadii[index] - skullRadii[index] : [],
    );
    const thickness = clamp(getMedian(thicknesses) ?? limits.min, 0, isCurly ? 2 * limits.max : limits.max);
    const radii = RAYS.map((ray, index) => {
        const usual = skullRadii[index] + thickness;
        // Long hair covers the top of a head, even where a rounded hairline starts its ray on skin.
        const isMissed = isLong && isOnTop(ray) && measuredRadii[index] === 0;
        const radius = isMissed ? usual : (measuredRadii[index] ?? usual);
        const isBehind = ray.x * center.x > TURNED_SHIFT && ray.y < 0.4;
        if (isOnTop(ray) || isBehind) {
            const steadyRadius = clamp(
                radius,
                skullRadii[index] + thickness * ray.y ** 2 - limits.maxChange,
                usual + limits.maxChange,
            );
            return Math.max(steadyRadius, skinRadii[index] - limits.min * ray.y);
        }
        // Hair that shows an ear ends at it.
        const maxY = head.folds.length > 0 && !isCurly ? 0.1 : 0.8;
        const minRadius = skinRadii[index] - limits.min;
        return ray.y > maxY ? minRadius : clamp(radius, minRadius, usual + limits.maxChange + 22 * Math.max(0, ray.y));
    });
    const mirrorShare = Math.abs(center.x) > TURNED_SHIFT ? 0 : 0.35;
    const balancedRadii = radii.map((radius, index) =>
        interpolateValues(radius, radii[(RAYS.length - index) % RAYS.length], mirrorShare),
    );
    return smoothSeries(filterMedian(balancedRadii, 2), 2, true);
}

/** Returns the Layer of the pigtail at the `root` of a `ray`. */
function drawTuft(root, ray) {
    const placeShape = (shape) => createCurve(positionShape(shape, root, Math.sign(ray.x)));
    return createLayer(PIGTAIL.edge.flatMap(placeShape), { trims: PIGTAIL.strands.map(placeShape) });
}

/** Returns the `region` of the hair of a portrait, its `cap` and `locks`, and the Layers of the `tufts` behind it. */
export function outlineHair(portrait, isSharp, readers) {
    const { hair, skin } = portrait;
    const center = movePoint(hair.center, 0, SKULL.y);
    const skinRadii = getEnvelope(RAYS, [
        positionShape([...skin.contour, skin.contour[0]], { x: -center.x, y: -center.y }, 1),
    ]);
    const measuredRadii = RAYS.map((ray, index) =>
        measureRay(ray, center, Math.max(SKULL.radiusX, skinRadii[index]), readers),
    );
    const radii = evenOutRadii(measuredRadii, skinRadii, center, portrait, isSharp);
    const points = RAYS.map(({ x, y }, index) => movePoint(center, radii[index] * x, radii[index] * y));

    function findTuft(side) {
        const indexes = RAYS.flatMap(({ x, y }, index) => (x * side > 0.6 && y < 0.5 ? index : []));
        const getBase = (index) =>
            Math.max(radii[index], ...[-4, 4].map((offset) => measuredRadii[index + offset] ?? Infinity));
        const measureExcess = (index) => Math.min(measuredRadii[index], measuredRadii[index + 1]) - getBase(index);
        const { item: index, score } = findBest(indexes, measureExcess);
        const { x, y } = RAYS[index];
        // The mask also takes in a background of the hair's color.
        const colors = [-MAX_GAP, MAX_GAP]
            .map((offset) => measuredRadii[index] + offset)
            .map((radius) => readers.getColor(movePoint(center, radius * x, radius * y)));
        return score > MIN_TUFT.length && compareMaterials(...colors) > MIN_TUFT.contrast
            ? [drawTuft(points[index], RAYS[index])]
            : [];
    }

    const cap = createLoop(points);
    const { locks = [], nape = [] } = hair.isLong ? outlineLongHair(cap, portrait, readers) : {};
    const contour = findBest(uniteContours([[cap], locks, nape]), getSignedArea).item;
    const region = [hair.isCurly ? curlContour(contour) : contour];
    return {
        cap,
        region,
        locks: hair.isCurly ? [] : locks,
        tufts: hair.isCurly || hair.isLong ? [] : SIDES.flatMap(findTuft),
    };
}
