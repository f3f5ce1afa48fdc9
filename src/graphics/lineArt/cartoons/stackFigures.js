import { clamp } from '../../../utilities/clamp';
import { subtractContours } from '../../drawing/clipping';
import { getBounds, getDirection, getDistance, getSignedArea } from '../../drawing/curves';
import { mapRegion } from '../../drawing/shapes';
import { stackLayers } from '../../drawing/stackLayers';
import { expandRect, getBoundingRect, getCenter, getCorners } from '../../photo/rects';
import { createFaceSpace, FACE_SIZE } from '../featureKit/faceSpace';
import { clipLayer, mapLayer, roundLayer } from '../layers';

/** In square units of a head. A bold line would fill a smaller gap between limbs. */
const MIN_HOLE_AREA = 900;
/** The height in widths at which a row fills an upright page. */
const PAGE_ASPECT = 1.46;
/** Beyond this many picture units per unit of a head, curves show their facets. */
const MAX_FLAT_SCALE = 7;

function isOverlapping(...layers) {
    const [first, second] = layers.map(({ cover }) => getBounds(cover.flat()));
    return (
        first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
    );
}

/**
 * Returns `layer` down to `depth` below the hips of its `figures`, or up to `maxDepth` if that fills an upright page.
 * It stays whole if that would take less than `minHiddenHeight` from it.
 */
function cutBelowHips(layer, figures, { depth, maxDepth = Infinity, minHiddenHeight }) {
    const bounds = getBoundingRect(layer.cover.flat());
    const minHeight = depth + Math.max(...figures.map(({ hips }) => hips.y)) - bounds.y;
    const height =
        bounds.width > minHeight
            ? minHeight
            : clamp(PAGE_ASPECT * bounds.width, minHeight, minHeight + maxDepth - depth);
    const rect = { ...expandRect(bounds, FACE_SIZE), height: FACE_SIZE + height };
    return height > bounds.height - minHiddenHeight ? layer : clipLayer(layer, [getCorners(rect)]);
}

/** Returns the space that puts `cover` inside the picture, since a silhouette is left open along the picture's edge. */
function fitSpace(cover, { width, height }) {
    const bounds = getBoundingRect(cover.flat());
    const scale = 0.95 * Math.min(width / bounds.width, height / bounds.height);
    const { x, y } = getCenter(bounds);
    return createFaceSpace({
        origin: { x: width / 2 - scale * x, y: height / 2 - scale * y },
        down: { x: 0, y: 1 },
        scale,
    });
}

/**
 * Stacks `figures` in picture units, down to a `cut` of cutBelowHips unless that is null. Returns their `silhouette`,
 * their `ink`, whether the page's bottom ends them as `isCut`, their `palms`, `findHairRegion()`, and their `faces`,
 * which drawFaces takes.
 */
export function stackFigures(figures, picture, cut) {
    const layers = figures.flatMap((figure) => figure.layers);
    // The time of a union grows with the square of its edges.
    const stacks = figures.map((figure) => stackLayers(figure.layers));
    const whole = stacks.length > 1 ? stackLayers(stacks) : stacks[0];
    const shown = cut ? cutBelowHips(whole, figures, cut) : whole;
    const space = fitSpace(shown.cover, picture);
    const { ink, cover } = mapLayer(space.scale > MAX_FLAT_SCALE ? roundLayer(shown) : shown, space.toPicture);

    function findVisibleRegion(layer) {
        const frontLayers = layers.slice(layers.indexOf(layer) + 1).filter((front) => isOverlapping(front, layer));
        return mapRegion(
            frontLayers.reduce((rest, front) => subtractContours(rest, front.cover), layer.cover),
            space.toPicture,
        );
    }

    function describeFace(layer) {
        const axis = layer.axis.map(space.toPicture);
        return {
            space: createFaceSpace({ origin: axis[0], down: getDirection(...axis), scale: getDistance(...axis) }),
            contour: layer.cover[0].map(space.toPicture),
            // A pet's nose lies on its muzzle, and its whiskers reach past its face.
            visibleRegion: layer.isSkin ? findVisibleRegion(layer) : null,
            drawInk: layer.drawFeatures,
        };
    }

    const isLarge = (contour) => Math.abs(getSignedArea(contour)) > MIN_HOLE_AREA * space.scale ** 2;
    return {
        silhouette: cover.filter(isLarge),
        ink,
        isCut: shown !== whole,
        faces: layers.filter(({ axis }) => axis).map(describeFace),
        palms: figures.flatMap(({ palms }) => palms.map(space.toPicture)),
        findHairRegion: () => layers.filter(({ isHair }) => isHair).flatMap(findVisibleRegion),
    };
}
