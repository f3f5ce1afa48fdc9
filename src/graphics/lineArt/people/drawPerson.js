import { clamp } from '../../../utilities/clamp';
import { getRamp } from '../../../utilities/math/series';
import { getBounds, getDirection } from '../../drawing/curves';
import { mapRegion } from '../../drawing/shapes';
import { mapLayer, NO_LAYER, subtractFromLayer } from '../anatomy/layers';
import { createFaceSpace } from '../featureKit/faceSpace';
import { drawBody } from './body';
import { drawBasket, drawSwaddle } from './body/swaddle';
import { drawHead } from './head';
import { isAsleep } from './measuring/measurePerson';
import { readHairTexture } from './measuring/readHairTexture';
import { planBody } from './planBody';

/** In degrees. */
const MAX_NECK_BENDS = { bust: 32, half: 15, whole: 15 };
/** Where a head turns on its neck, in face space. */
const PIVOT_Y = 25;

/** Returns the space of a body of `build` under the head of a portrait, as upright as its neck allows. */
function locateBody({ space, skullX, skin }, build, maxBend) {
    const radians = ((space.rollDegrees - clamp(space.rollDegrees, -maxBend, maxBend)) * Math.PI) / 180;
    const down = { x: -Math.sin(radians), y: Math.cos(radians) };
    const neckSpace = createFaceSpace({ ...space, origin: space.toPicture({ x: 0.7 * skullX, y: PIVOT_Y }), down });
    const origin = neckSpace.toPicture({ x: 0, y: getBounds(skin.contour).bottom - PIVOT_Y + build.neckLength });
    return createFaceSpace({ ...space, origin, down });
}

/**
 * Returns the drawing of a person of measureGroup.js, in the space of builds.js:
 * - the Layers `backdrop`, `hair`, `body` and `hat`, from back to front. The face lies before the body.
 * - its `hairRegion`, its `build` and its `portrait`
 * - the `bodySpace` in which its head covers the real one
 */
export function drawPerson(person, { framing, prop }, results) {
    const hairTexture = readHairTexture(person.portrait, results);
    const portrait = person.portrait.redrawFace({
        minYouth: getRamp(person.maturity, 0.92, 0),
        hairTexture,
        hasHat: person.hat !== null,
    });
    const plan = planBody(person, { framing, prop });
    const bodySpace = locateBody(portrait, plan.build, MAX_NECK_BENDS[framing]);
    const isSwaddled = isAsleep(person) && framing === 'whole';
    const { backdrop = NO_LAYER, body } = isSwaddled ? { backdrop: drawBasket(), body: drawSwaddle() } : drawBody(plan);
    const convertPoint = (point) => bodySpace.fromPicture(portrait.space.toPicture(point));
    const { hair, hat, hairRegion, locks } = drawHead({ ...person, portrait }, results);
    return {
        portrait,
        bodySpace,
        build: plan.build,
        backdrop,
        hair: mapLayer(hair, convertPoint),
        body: subtractFromLayer(body, mapRegion(locks, convertPoint)),
        hat: mapLayer(hat, convertPoint),
        hairRegion: mapRegion(hairRegion, convertPoint),
    };
}

/** Returns the Layers and the portrait of a result of drawPerson that is placed in `space`, in picture units. */
export function placePerson({ portrait, build, bodySpace, hairRegion, ...layers }, space) {
    const movePoint = (point) => space.toPicture(bodySpace.fromPicture(point));
    const [origin, below] = [0, 1].map((y) => movePoint(portrait.space.toPicture({ x: 0, y })));
    return {
        ...Object.fromEntries(Object.entries(layers).map(([name, layer]) => [name, mapLayer(layer, space.toPicture)])),
        locateRow: (share) => space.toPicture({ x: 0, y: share * build.torsoLength }).y,
        portrait: {
            ...portrait,
            space: createFaceSpace({ origin, down: getDirection(origin, below), scale: space.scale }),
            contour: portrait.contour.map(movePoint),
            hairRegion: mapRegion(hairRegion, space.toPicture),
        },
    };
}
