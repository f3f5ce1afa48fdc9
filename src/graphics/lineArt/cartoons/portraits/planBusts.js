// A close photo is about its faces, so its page shows only heads and shoulders.
import { clamp } from '../../../../utilities/clamp';
import { interpolateSeries } from '../../../../utilities/math/series';
import { isBaby, isChild } from '../../../subject/classes/classifyFaces';
import { FACE_SIZE } from '../../featureKit/faceSpace';

/** Of a baby, a child and a man. */
const BUILDS = { scale: [0.85, 0.92, 1], shoulderScale: [0.76, 0.93, 1.14], neckLength: [-7, 4, 11] };
const FEMININE_MATURITY = 0.75;
/**
 * In face sizes below the face of a baby, a child and an adult. A photo that reaches farther shows what the body does.
 */
const MAX_SHOWN_DEPTHS = [2.2, 4, 4];
/** How much higher than its neighbor's a head can be. */
const MAX_RISE = 50;

const isClose = ({ head: { space }, maturity }, { height }) =>
    height - space.origin.y < interpolateSeries(MAX_SHOWN_DEPTHS, maturity) * FACE_SIZE * space.scale;

/** A swim ring stands only for the water. */
const hasPlaything = ({ prop, heldThing }) => prop !== 'swimRing' && Boolean(prop ?? heldThing?.shape);

/** Whole figures keep what somebody plays with, and a baby in a basket or in an adult's arms. */
export const suitsBusts = (people, picture) =>
    people.every((person) => !hasPlaything(person) && person.likeness.eyeState !== 'asleep') &&
    people.some((person) => person.portrait && isClose(person, picture)) &&
    !(people.some(isBaby) && !people.every(isChild));

/** Returns for each of `people` the plan that drawBust.js takes. Its `rise` is above the lowest of them. */
export function planBusts(people) {
    const bottom = Math.max(...people.map(({ head }) => head.space.origin.y));
    return people.map((person) => {
        const {
            maturity,
            isFeminine,
            head: { space },
        } = person;
        const [scale, shoulderScale, neckLength] = Object.values(BUILDS).map((values) =>
            interpolateSeries(values, maturity * (isFeminine ? FEMININE_MATURITY : 1)),
        );
        return {
            person,
            scale,
            shoulderScale,
            neckLength,
            rise: clamp((bottom - space.origin.y) / space.scale, 0, MAX_RISE),
        };
    });
}
