import { findBest } from '../../../../../utilities/math/series';
import { indexRegion } from '../../../../drawing/clipRegion';
import { getDistance } from '../../../../drawing/curves';
import { isClassified } from '../../../../subject/classes/classifyFaces';
import { isGuessedFromBody } from '../../../../subject/shouldRedraw';
import { readFace } from '../../../faces/measuring/readFace';
import { FACE_SIZE, SIDES } from '../../../featureKit/faceSpace';
import { isClearFace, readPortrait } from '../../portraits/measuring/readPortrait';
import { applyLook, chooseFemininity, chooseMaturity, HAIRSTYLES } from '../looks';
import { chooseProp } from './chooseProp';
import { correctMaturity, standsUpright } from './correctMaturity';
import { measureHair } from './measureHair';
import { measurePerson } from './measurePerson';
import { rateFemininity } from './rateFemininity';
import { readFabric } from './readFabric';
import { readHairstyle } from './readHairstyle';
import { readLikeness } from './readLikeness';
import { readOutfit } from './readOutfit';

/** A face with less than this share of the largest one's size is a bystander's. */
const MIN_FACE_SHARE = 0.55;
/** See measureHair.js. */
const MAX_BABY_HAIR_AREA = 85;
const MIN_TILT_COSINE = 0.3;
/** In face sizes, between the faces of two people who touch. */
const MAX_TOUCHING_DISTANCE = 2.6;

/** Leaves out reflections and people in the background, and a ball or a fist that passed for a face. */
function excludeBystanders(people) {
    const showsSkin = ({ head, space, isHead }) =>
        [-20, 12].some((y) => isHead(space.fromPicture(head.space.toPicture({ x: 0, y }))));
    const { item: main } = findBest(
        people,
        (person) => (1 + showsSkin(person)) * person.head.space.scale * (1 + person.head.space.down.y),
    );
    const { scale, down } = main.head.space;
    const isAlike = ({ head: { space } }) =>
        space.scale > MIN_FACE_SHARE * scale && space.down.x * down.x + space.down.y * down.y > MIN_TILT_COSINE;
    const isCompanion = (person) => showsSkin(person) && (isAlike(person) || Boolean(person.detectedFace.bodyRect));
    return people.filter((person) => person === main || isGuessedFromBody(person.detectedFace) || isCompanion(person));
}

function areTouching({ head: { space } }, other) {
    const otherSpace = other?.head.space;
    return (
        Boolean(other) &&
        getDistance(space.origin, otherSpace.origin) <
            (MAX_TOUCHING_DISTANCE * FACE_SIZE * (space.scale + otherSpace.scale)) / 2
    );
}

/** A portrait's `hairdo` tells curls and a buzz cut more surely. */
function refineHairstyle(hairstyle, hairdo) {
    const name = { curly: hairdo?.falls[0] ? 'longCurls' : 'curly', cropped: 'buzz' }[hairdo?.front];
    return name && hairstyle.cut !== hairdo.front
        ? { ...HAIRSTYLES[name], side: hairstyle.side, ornament: hairstyle.ornament }
        : hairstyle;
}

/** Returns a result of measurePerson.js with its `look` as measureGroup does. `heads` are those of everybody. */
export function addAppearance(measuredPerson, heads, results, renderer) {
    const { head, look } = measuredPerson;
    const hair = measureHair(measuredPerson, heads, results);
    const isToddler =
        hair.area > MAX_BABY_HAIR_AREA + 2 * Math.abs(head.skullX) ||
        hair.earCover > 0.6 ||
        standsUpright(measuredPerson);
    const maturity = chooseMaturity({ maturity: Math.max(measuredPerson.maturity, isToddler ? 0.25 : 0) }, look);
    const femininity = chooseFemininity(rateFemininity({ ...measuredPerson, maturity, hair }), look);
    const person = { ...measuredPerson, maturity, hair, femininity, isFeminine: femininity > 0 };
    const face = head.landmarks && readFace(results.picture, head, renderer);
    const isClear = isClearFace(person, face);
    const outfit = readOutfit({ ...person, fabric: isClear ? readFabric(person, results.picture, renderer) : null });
    const likeness = readLikeness({ ...person, isFeminine: person.isFeminine || outfit.hat === 'veil' }, face);
    const hairstyle = readHairstyle({ ...person, hat: outfit.hat });
    const portrait = isClear ? readPortrait({ ...person, hairstyle, hat: outfit.hat }, face, heads, results) : null;
    return applyLook({
        ...person,
        portrait,
        hairstyle: refineHairstyle(hairstyle, portrait?.hairdo),
        outfit,
        likeness,
    });
}

/**
 * Returns the results of measurePerson from left to right, each with the `likeness`, the `hairstyle` and the `outfit`
 * of their cartoon, and a `portrait` if their face is clear. `isTouching` tells for their left and their right whether
 * somebody is close beside them.
 */
export function measureGroup(earlierResults, renderer) {
    const results = { ...earlierResults, isInSilhouette: indexRegion(earlierResults.picture.silhouette).containsPoint };
    const everybody = results.picture.faces.filter(isClassified).map((face) => measurePerson(face, results, renderer));
    if (everybody.length === 0) {
        return [];
    }
    const heads = everybody.map(({ head }) => head);
    const people = excludeBystanders(everybody).sort(
        (first, second) => first.head.space.origin.x - second.head.space.origin.x,
    );
    const members = people.map((person, index) => ({
        ...person,
        look: results.picture.looks[index] ?? {},
        maturity: correctMaturity(person, people),
        isTouching: SIDES.map((side) => areTouching(person, people[index + side])),
    }));
    const { item: youngest } = findBest(members, ({ maturity }) => -maturity);
    return members.map((person) => {
        const prop = chooseProp(person, youngest, results, renderer);
        return addAppearance({ ...person, prop }, heads, results, renderer);
    });
}
