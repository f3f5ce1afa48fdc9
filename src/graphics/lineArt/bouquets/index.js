import { createRange } from '../../../utilities/math/series';
import { intersectContours, subtractFromInk, uniteContours } from '../../drawing/clipping';
import { getDistance, getSignedArea, interpolatePoints } from '../../drawing/curves';
import { createEllipse, findNearestIndex, mapRegion, movePoint } from '../../drawing/shapes';
import { getVisibleInk } from '../../drawing/stackLayers';
import { getCorners } from '../../photo/rects';
import { getPixelLength, toPictureUnits } from '../workingPixels';
import { BLOSSOM_SPACING, findBouquets } from './findBouquets';

/** Blossoms cycle through these. A `radius` is a share of their spacing. */
const KINDS = [
    { petalCount: 5, radius: 0.72 },
    { petalCount: 8, radius: 0.8 },
    { petalCount: 6, radius: 0.66 },
    { petalCount: 7, radius: 0.74 },
];
/** As shares of a blossom's radius: its center, and how far out its petals part. */
const RADII = { center: 0.27, notch: 0.66 };
const PETAL_SHARES = [0, 0.06, 0.18, 0.34, 0.5, 0.66, 0.82, 0.94];

/** Returns a Layer, see drawing/stackLayers.js. Its strokes get their width when it is drawn. */
function createBlossom(center, index, spacing) {
    const { petalCount, radius: radiusShare } = KINDS[index % KINDS.length];
    const radius = radiusShare * spacing;

    function getPoint(petalPosition, share) {
        const angle = index + (2 * Math.PI * petalPosition) / petalCount;
        return movePoint(center, share * radius * Math.cos(angle), share * radius * Math.sin(angle));
    }

    const petals = createRange(0, petalCount - 1);
    const contour = petals.flatMap((petal) =>
        PETAL_SHARES.map((share) =>
            getPoint(petal + share, RADII.notch + 2 * (1 - RADII.notch) * Math.sqrt(share * (1 - share))),
        ),
    );
    const strokes = [
        { points: contour, isClosed: true },
        { points: createEllipse(center, RADII.center * radius, RADII.center * radius, 14), isClosed: true },
    ];
    return { ink: { strokes, fills: [] }, cover: [contour], radius };
}

/** Returns the `centers` and `strokes` of the blossoms that people hold, and their `contours`, in picture units. */
export function measureBouquets(results, renderer) {
    const { picture, portraits, hands, size } = results;
    const centers = picture.accessories.length > 0 ? toPictureUnits(findBouquets(results, renderer), size) : [];
    if (centers.length === 0) {
        return { centers, strokes: [], contours: [] };
    }
    const blossoms = centers
        .map((center, index) => createBlossom(center, index, BLOSSOM_SPACING * getPixelLength(size)))
        .sort((first, second) => second.radius - first.radius);
    const region = intersectContours(uniteContours(blossoms.map(({ cover }) => cover)), [
        getCorners({ ...picture, x: 0, y: 0 }),
    ]);
    return {
        centers,
        strokes: [...portraits, ...hands].reduce(
            (ink, { contour }) => subtractFromInk(ink, [contour]),
            getVisibleInk(blossoms),
        ).strokes,
        contours: region.filter((contour) => getSignedArea(contour) > 0),
    };
}

export function drawBouquets({ strokes, contours }, { widths }) {
    return {
        ink: { strokes: strokes.map((stroke) => ({ ...stroke, width: widths.detail })), fills: [] },
        clearContours: contours,
    };
}

/** Returns the `silhouette` with the edge of the blossoms in place of its own, wherever that runs just beside them. */
export function fitSilhouetteToBouquets({ silhouette, bouquets: { contours, centers }, size }) {
    if (!silhouette || centers.length === 0) {
        return silhouette;
    }
    const reach = BLOSSOM_SPACING * getPixelLength(size);

    function snapToBlossom(point) {
        const center = centers[findNearestIndex(centers, point)];
        return getDistance(point, center) < reach ? interpolatePoints(center, point, 0.5) : point;
    }

    const body = mapRegion(silhouette, snapToBlossom);
    return uniteContours([body, contours]).filter((contour) => Math.abs(getSignedArea(contour)) > reach ** 2);
}
