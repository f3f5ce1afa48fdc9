// The face detector misses whoever looks away. The bodies that the object detector finds tell whom the photo is of.
import { findBest } from '../../utilities/math/series';
import { intersectContours } from '../drawing/clipping';
import { getRegionArea } from '../drawing/curves';
import { expandRect, getArea, getCenter, getCorners, isInsideRect } from '../photo/rects';
import { isDuplicate } from './detections';
import { isPet } from './detectObjects';
import { findHiddenFace } from './findHiddenFace';

/** A companion has at least this share of the area of the largest person, who has at least this share of the photo. */
const MIN_AREA_SHARES = { companion: 0.22, largest: 0.025 };
/** In face sizes. The box of a body, and a face that is guessed from it, can be off by this much. */
const HEAD_MARGIN = 0.4;
/** The detector and the pose model can both take a rose for a person. Below this score, a segmenter must mark it too. */
const SURE_BODY = { score: 0.7, markedShare: 0.25 };

export const isSurePerson = ({ kind, score }) => kind === 'person' && score > SURE_BODY.score;

const listBodies = (objects) => objects.filter(({ kind }) => kind === 'person');

/** A face belongs to the body at whose top it lies. */
function findBody({ bounds }, objects) {
    const center = getCenter(bounds);
    const holdsFace = (body) => isInsideRect(expandRect(body.bounds, HEAD_MARGIN * bounds.width), center);
    const measureOffset = (body) => Math.hypot((center.x - getCenter(body.bounds).x) / 2, bounds.y - body.bounds.y);
    // A far smaller face is that of somebody in the background.
    const bodies = listBodies(objects).filter(
        (body) => holdsFace(body) && getArea(body.bounds) < (12 * bounds.width) ** 2,
    );
    return findBest(bodies, (body) => body.score - measureOffset(body) / (3 * bounds.width)).item;
}

/** Somebody half out of the photo only passes by. */
function selectMainBodies(objects, photoRect) {
    const isAtSide = ({ x, width }) =>
        Math.min(x, photoRect.width - x - width) < width / 20 && width < photoRect.width / 3;
    const bodies = listBodies(objects).filter(({ bounds }) => !isAtSide(bounds));
    const largestArea = Math.max(0, ...bodies.map(({ bounds }) => getArea(bounds)));
    const minArea = Math.max(MIN_AREA_SHARES.companion * largestArea, MIN_AREA_SHARES.largest * getArea(photoRect));
    return bodies.filter(({ bounds }) => getArea(bounds) > minArea);
}

/** Returns `face` with the `bodyRect` of its owner among `objects` if the photo is of them, or else null. */
export function addBodyRect(face, objects, photoRect) {
    const body = findBody(face, objects);
    return { ...face, bodyRect: selectMainBodies(objects, photoRect).includes(body) ? body.bounds : null };
}

/** Resolves to the faces of those main people among `objects` who have none of `faces`. `people` is a segmenter's region. */
export async function findMissedFaces(runner, photo, { faces, objects, people }) {
    const allFaces = [...faces];
    const isKnown = (face) =>
        allFaces.some(({ bounds }) => isDuplicate({ bounds: expandRect(bounds, HEAD_MARGIN * bounds.width) }, face));
    const isPerson = (body) =>
        isSurePerson(body) ||
        getRegionArea(intersectContours(people, [getCorners(body.bounds)])) >
            SURE_BODY.markedShare * getArea(body.bounds);
    for (const body of selectMainBodies(objects, photo.rect)) {
        const hasFace = faces.some((face) => findBody(face, objects) === body);
        const face = hasFace || !isPerson(body) ? null : await findHiddenFace(runner, photo, body);
        // Somebody faceless whom the top of a pet's photo cuts off only holds it.
        const isHolder = face?.isGuessed && objects.some(isPet) && body.bounds.y < face.bounds.width / 4;
        if (face && !isHolder && !isKnown(face)) {
            allFaces.push(face);
        }
    }
    return allFaces.slice(faces.length);
}

/** Returns `faces` without each guessed one whose body has a face that shows. */
export const replaceGuessedFaces = (faces) =>
    faces.filter(
        ({ isGuessed, bodyRect }) =>
            !isGuessed || !bodyRect || !faces.some((other) => !other.isGuessed && other.bodyRect === bodyRect),
    );
