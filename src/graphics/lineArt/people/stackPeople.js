import { subtractContours } from '../../drawing/clipping';
import { getSignedArea, simplifyCurve } from '../../drawing/curves';
import { stackLayers } from '../../drawing/stackLayers';
import { expandRect, getBoundingRect, getCorners } from '../../photo/rects';
import { clipLayer, createLayer } from '../anatomy/layers';
import { FACE_SIZE } from '../featureKit/faceSpace';

/** In square units of a face space. A bold line would fill a smaller gap between limbs. */
const MIN_HOLE_AREA = 900;

/**
 * Stacks the results of placePerson, and cuts them off at `cutY` unless that is null. Returns their `silhouette` with
 * the `petRegion`, their `ink` and their `portraits`.
 */
export function stackPeople(placedPeople, petRegion, cutY) {
    // Of two people who overlap, the lower one is usually in front.
    const people = placedPeople
        .map((person) => ({
            ...person,
            face: createLayer(simplifyCurve(person.portrait.contour, 0.3), { outlines: [] }),
        }))
        .sort((first, second) => first.portrait.space.origin.y - second.portrait.space.origin.y);
    const layers = [
        ...people.map(({ backdrop }) => backdrop),
        ...people.flatMap(({ hair, body }) => [hair, body]),
        ...people.flatMap(({ face, hat }) => [face, hat]),
    ];
    const whole = stackLayers(layers);
    const { scale } = people[0].portrait.space;
    const rect = expandRect(getBoundingRect(whole.cover.flat()), FACE_SIZE * scale);
    const frame = [getCorners(cutY === null ? rect : { ...rect, height: cutY - rect.y })];
    const { ink, cover } = cutY === null ? whole : clipLayer(whole, frame);
    const findVisiblePart = (region, layer) =>
        layers.slice(layers.indexOf(layer) + 1).reduce((rest, front) => subtractContours(rest, front.cover), region);
    const portraits = people.map(({ portrait, hair, face }) => ({
        ...portrait,
        visibleRegion: findVisiblePart(frame, face),
        hairRegion: findVisiblePart(portrait.hairRegion, hair),
    }));
    return {
        silhouette: [
            ...cover.filter((contour) => Math.abs(getSignedArea(contour)) > MIN_HOLE_AREA * scale ** 2),
            ...petRegion,
        ],
        ink,
        portraits,
    };
}
