// The portrait of an adult keeps its traced face and hair. A collar or a print would be traced as scraps, so the shoulders
// are those of a cartoon, at their real size.
import { findBest } from '../../../utilities/math/series';
import { intersectContours, offsetContours, uniteContours } from '../../drawing/clipping';
import { getBounds, getSignedArea, resampleCurve, simplifyCurve, smoothCurve } from '../../drawing/curves';
import { transformPoints } from '../../drawing/drawing';
import { createEllipse, mapRegion } from '../../drawing/shapes';
import { stackLayers } from '../../drawing/stackLayers';
import { traceContours } from '../../drawing/traceContours';
import { getCorners } from '../../photo/rects';
import { isClassified } from '../../subject/classes/classifyFaces';
import { PART_CHANNELS } from '../../subject/segmentPeople';
import { curlCurve } from '../cartoons/curls';
import { drawBody } from '../cartoons/people/body';
import { createBuild } from '../cartoons/people/body/builds';
import { STANCES } from '../cartoons/people/body/stances';
import { measureGroup } from '../cartoons/people/measuring/measureGroup';
import { createFaceSpace } from '../featureKit/faceSpace';
import { clipLayer, closeCurve, createLayer, mapLayer } from '../layers';

/** A cartoon's head is this much larger than life. */
const BODY_SCALE = 1.45;
// In the space of builds.js.
const FRAME = getCorners({ x: -200, y: -250, width: 400, height: 322 });
const MIN_HAIR_WIDTH = 5;
/** See measureHair.js. Less is the rim below a hat. */
const MIN_HAIR_AREA = 15;
/** With short hair, in face space. */
const SKULL = { y: -26, radiusX: 58, radiusY: 70 };
const HANGING_ARM = { angles: [4, 2], hand: 'relaxed' };

function traceHair({ partMap, picture, portraits: [portrait] }, space) {
    const contours = traceContours(partMap, 128, PART_CHANNELS.hair).map((contour) =>
        transformPoints(simplifyCurve(contour, 0.5), { scale: picture.width / partMap.width, x: 0, y: 0 }),
    );
    const hair = intersectContours(contours, picture.silhouette);
    // Short hair that reaches the picture's side has merged with a dark background.
    const isMerged =
        !portrait.hair.isLong && hair.flat().some(({ x }) => x < 0.01 * picture.width || x > 0.99 * picture.width);
    const skull = createEllipse({ x: portrait.skullX, y: SKULL.y }, SKULL.radiusX, SKULL.radiusY, 48).map(
        portrait.space.toPicture,
    );
    return mapRegion(isMerged ? intersectContours(hair, [skull]) : hair, space.fromPicture);
}

/** Returns the contour around the `hair` and the `face`, without the gap between them and without stray strands. */
function outlineHead(hair, face, isCurly) {
    const steps = [-MIN_HAIR_WIDTH, MIN_HAIR_WIDTH / 2];
    const grownRegion = uniteContours([offsetContours(hair, MIN_HAIR_WIDTH / 2), [face]]);
    const { item: contour } = findBest(
        steps.reduce((region, step) => offsetContours(region, step), grownRegion),
        getSignedArea,
    );
    const edge = smoothCurve(resampleCurve(contour, 2, true), 2.5, true);
    return isCurly ? curlCurve(closeCurve(edge), 12) : edge;
}

/** Returns the arrangement of anatomy/index.js for one traced adult alone, or null. */
export function arrangeBust(results, renderer) {
    const { picture, portraits } = results;
    const { canComplete, cutEdges, faces, pets, animals } = picture;
    const [portrait] = portraits;
    const isAlone = faces.length === 1 && isClassified(faces[0]) && pets.length + animals.length === 0;
    if (!canComplete || !isAlone || cutEdges.top || !portrait?.hair || portrait.profileDirection) {
        return null;
    }
    const [person] = measureGroup(results, renderer);
    const { space: faceSpace, skullX, hair } = portrait;
    const chinY = getBounds(portrait.skin.contour).bottom;
    const throat = faceSpace.toPicture({ x: skullX, y: chinY + 12 });
    if (person.hat || hair.isCovered || person.hair.area < MIN_HAIR_AREA || person.heldThing) {
        return null;
    }
    const space = createFaceSpace({
        origin: { x: faceSpace.toPicture({ x: skullX, y: 25 }).x, y: throat.y - 4 * faceSpace.scale },
        down: { x: 0, y: 1 },
        scale: BODY_SCALE * faceSpace.scale,
    });
    const build = { ...createBuild(1, person.isFeminine), neckRadius: person.isFeminine ? 19 : 21 };
    const plan = {
        build,
        outfit: person.outfit,
        gestures: [HANGING_ARM, HANGING_ARM],
        stance: STANCES.standing,
        isChestHidden: true,
    };
    const face = portrait.contour.map(space.fromPicture);
    const head = createLayer(outlineHead(traceHair(results, space), face, hair.isCurly));
    const layers = [...drawBody(plan).trunk, head, createLayer(face, { outlines: [] })];
    const { ink, cover } = mapLayer(clipLayer(stackLayers(layers), [FRAME]), space.toPicture);
    const silhouette = [findBest(cover, getSignedArea).item];
    return { silhouette, ink, pets: [], stacks: [], isRedrawn: true, isComplete: true };
}
