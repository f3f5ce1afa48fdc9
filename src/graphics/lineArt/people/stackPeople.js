import { subtractContours } from '../../drawing/clipping';
import { getBounds, getDirection, getDistance, getSignedArea } from '../../drawing/curves';
import { mapRegion } from '../../drawing/shapes';
import { stackLayers } from '../../drawing/stackLayers';
import { expandRect, getBoundingRect, getCorners } from '../../photo/rects';
import { clipLayer, mapLayer } from '../anatomy/layers';
import { createFaceSpace, FACE_SIZE } from '../featureKit/faceSpace';
import { drawFeatures } from './features';

/** In square units of a head. A bold line would fill a smaller gap between limbs. */
const MIN_HOLE_AREA = 900;

function isOverlapping(...layers) {
    const [first, second] = layers.map(({ cover }) => getBounds(cover.flat()));
    return (
        first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
    );
}

function cutBelowHips(layer, figures, depth) {
    const rect = expandRect(getBoundingRect(layer.cover.flat()), FACE_SIZE);
    const bottom = depth + Math.max(...figures.map(({ hips }) => hips.y));
    return clipLayer(layer, [getCorners({ ...rect, height: bottom - rect.y })]);
}

/**
 * Stacks `figures` in `space`. Returns their `silhouette` with the `petRegion`, their `ink`, their `palms`, `findHairRegion()`, and their
 * `faces`, which drawFaces takes.
 */
export function stackPeople(figures, { space, cutDepth, petRegion }) {
    const layers = figures.flatMap((figure) => figure.layers);
    // The time of a union grows with the square of its edges.
    const stacks = figures.map((figure) => stackLayers(figure.layers));
    const whole = stacks.length > 1 ? stackLayers(stacks) : stacks[0];
    const { ink, cover } = mapLayer(
        cutDepth === null ? whole : cutBelowHips(whole, figures, cutDepth),
        space.toPicture,
    );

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
            visibleRegion: findVisibleRegion(layer),
            drawInk: (pen) => drawFeatures(layer.likeness, pen),
        };
    }

    const isLarge = (contour) => Math.abs(getSignedArea(contour)) > MIN_HOLE_AREA * space.scale ** 2;
    return {
        silhouette: [...cover.filter(isLarge), ...petRegion],
        ink,
        faces: layers.filter(({ likeness }) => likeness).map(describeFace),
        palms: figures.flatMap(({ palms }) => palms.map(space.toPicture)),
        findHairRegion: () => layers.filter(({ isHair }) => isHair).flatMap(findVisibleRegion),
    };
}
