// The face detector misses whoever looks away. The bodies that the object detector finds tell whom the photo is of.
import { findBest } from '../../utilities/math/series';
import { intersectContours } from '../drawing/clipping';
import { getRegionArea } from '../drawing/curves';
import { expandRect, findOverlap, getArea, getCenter, getCorners, getLongEdge, isInsideRect } from '../photo/rects';
import { isDuplicate } from './detections';
import { isAnimal, isPet } from './detectObjects';
import { examineGuess, findHiddenFace, HEAD_MARGIN } from './findHiddenFace';
import { findNeighborHeads } from './findHiddenHead';

/** Of the photo, and of the largest person for a companion who stands `beside` them or `apart`. */
const MIN_AREA_SHARES = { photo: 0.022, photoWithPet: 0.01, beside: 0.12, apart: 0.22 };
/** Of the largest person. Seated spectators are wide, but short. */
const MIN_APART_LENGTH_SHARE = 0.4;
/** The detector and the pose model can both take a rose for a person. Below this score, a segmenter must mark it too. */
const SURE_BODY = { score: 0.7, markedShare: 0.25 };
/** Among this many bodies, a doubtful one without a face is a passer-by's. */
const CROWD_BODY_COUNT = 5;
/** No face is guessed beyond this. */
const MAX_GROUP_SIZE = 4;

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

/** True if the feet of a person in `rect` are near those of a larger one, as a toddler's are and a distant person's are not. */
function standsBeside(rect, largerRect) {
    const reach = largerRect.height / 6;
    const rise = largerRect.y + largerRect.height - rect.y - rect.height;
    return rise < reach && findOverlap(rect, expandRect(largerRect, reach)) !== null;
}

/** Somebody half out of the photo only passes by, unless they are alone with a pet. */
function selectMainBodies(objects, photoRect) {
    const isAtSide = ({ x, width }) =>
        Math.min(x, photoRect.width - x - width) < width / 20 && width < photoRect.width / 3;
    const innerBodies = listBodies(objects).filter(({ bounds }) => !isAtSide(bounds));
    const bodies = innerBodies.length === 0 && objects.some(isPet) ? objects.filter(isSurePerson) : innerBodies;
    const { item: largest, score: largestArea } = findBest(bodies, ({ bounds }) => getArea(bounds));
    const minArea = MIN_AREA_SHARES[objects.some(isPet) ? 'photoWithPet' : 'photo'] * getArea(photoRect);
    const isCompanion = ({ bounds }) =>
        standsBeside(bounds, largest.bounds)
            ? getArea(bounds) > MIN_AREA_SHARES.beside * largestArea
            : getArea(bounds) > Math.max(minArea, MIN_AREA_SHARES.apart * largestArea) &&
              getLongEdge(bounds) > MIN_APART_LENGTH_SHARE * getLongEdge(largest.bounds);
    return largestArea > minArea ? bodies.filter(isCompanion) : [];
}

/** Returns `face` with the `bodyRect` of its owner among `objects` if the photo is of them, or else null. */
export function addBodyRect(face, objects, photoRect) {
    const body = findBody(face, objects);
    return { ...face, bodyRect: selectMainBodies(objects, photoRect).includes(body) ? body.bounds : null };
}

/** Resolves to the faces of those main people among `objects` who have none of `faces`. `people` is a segmenter's region. */
export async function findMissedFaces(runner, photo, { faces, objects, people }) {
    const allFaces = [...faces];
    const isPerson = (body) =>
        isSurePerson(body) ||
        getRegionArea(intersectContours(people, [getCorners(body.bounds)])) >
            SURE_BODY.markedShare * getArea(body.bounds);
    const mainBodies = selectMainBodies(objects, photo.rect);
    const hasCompany = mainBodies.length > 1 || objects.some(isPet);
    const hasFace = (body) => faces.some((face) => findBody(face, objects) === body);
    // The detector can box one thing as both.
    const isAnimalToo = (body) =>
        !isPerson(body) && objects.filter(isAnimal).some((animal) => isDuplicate(animal, body));
    const facelessBodies = mainBodies
        .filter((body) => !hasFace(body) && !isAnimalToo(body))
        .map((body) => ({ ...body, isConfirmed: isPerson(body), hasCompany }))
        .filter(({ isConfirmed }) => isConfirmed || listBodies(objects).length < CROWD_BODY_COUNT)
        .slice(0, Math.max(0, MAX_GROUP_SIZE - faces.length));
    for (const body of facelessBodies) {
        const face = await findHiddenFace(runner, photo, body, allFaces);
        // Somebody faceless whom the top of a pet's photo cuts off only holds it.
        const isHolder = face?.isGuessed && objects.some(isPet) && body.bounds.y < face.bounds.width / 4;
        if (face && !isHolder) {
            allFaces.push(face);
        }
    }
    return allFaces.slice(faces.length);
}

/** Resolves to the faces of whoever is so close to one of `faces` that the detector gave both one body. */
export async function findNeighborFaces(runner, photo, faces, parts) {
    const guesses = faces.length < MAX_GROUP_SIZE ? findNeighborHeads(parts, faces, photo.rect) : [];
    const neighbors = await Promise.all(guesses.map((guess) => examineGuess(runner, photo, guess)));
    // Unless a face shows there, it is mostly the ear and the hair of somebody in profile.
    return neighbors.filter((face) => !face.isGuessed && !faces.some((other) => isDuplicate(other, face)));
}

/** Returns `faces` without each guessed one whose body has a face that shows. */
export const replaceGuessedFaces = (faces) =>
    faces.filter(
        ({ isGuessed, bodyRect }) =>
            !isGuessed || !bodyRect || !faces.some((other) => !other.isGuessed && other.bodyRect === bodyRect),
    );
