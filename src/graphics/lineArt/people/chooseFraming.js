// Tracing keeps a person's own clothes and what they hold, which suits the portrait of an adult. Limbs and hands come
// out tangled, though, and a child's clothes as scraps of prints and folds.
import { FACE_SIZE, SIDES } from '../featureKit/faceSpace';
import { isAsleep, isBaby, isChild } from './measuring/measurePerson';

/** In square face sizes. A larger thing is a part of an adult's picture, such as a bouquet. */
const MAX_HELD_AREA = 0.9;
/** In face sizes. A longer picture shows most of a body. */
const MAX_PORTRAIT_HEIGHT = 6;
const MIN_ADULT_MATURITY = 0.8;
/** In face sizes. A close portrait ends within these distances of one face, and of each in a group. */
const MAX_BUST_DEPTHS = [1.75, 3.2];
const MAX_BUST_ROLL_DEGREES = 50;

/** A veil or a hood hides the hair and runs down beside the jaw. A loose scarf may show only beside it. */
function isVeiled({ portrait: { hair, head, space: faceSpace }, space, garments, isCloth }) {
    const isCovered = (x, y) => isCloth(space.fromPicture(faceSpace.toPicture({ x, y })));
    const hasHeadwear = hair?.isCovered || [-70, -85].some((y) => isCovered(0, y));
    const countSides = (x, depths) => SIDES.filter((side) => depths.every((y) => isCovered(side * x, y))).length;
    const hasLooseScarf = garments.veil > 0.3 && [50, 62, 74, 86].some((x) => countSides(x, [0, 20, 40]) > 0);
    const earCount = head.folds.length;
    return hasLooseScarf || (hasHeadwear && !hair?.isLong && countSides(45, [25, 38, 50]) > earCount);
}

function isClosePortrait(people, { cutEdges, height }) {
    const spaces = people.map(({ portrait }) => portrait.space);
    const depths = spaces.map(({ origin, scale }) => (height - origin.y) / (FACE_SIZE * scale));
    return (
        cutEdges.bottom &&
        (people.length > 1 || depths[0] < MAX_BUST_DEPTHS[0]) &&
        Math.max(...depths) < MAX_BUST_DEPTHS[1] &&
        spaces.every(({ rollDegrees }) => Math.abs(rollDegrees) < MAX_BUST_ROLL_DEGREES)
    );
}

const holdsSimpleThing = ({ heldThing }) => Boolean(heldThing?.shape);

const showsForehead = ({ portrait }) => portrait.space.toPicture({ x: 0, y: -FACE_SIZE / 2 }).y > 0;

/** Adults who show their hands are redrawn if that keeps what is most particular about them. */
function chooseAdultFraming(people, { cutEdges, hands, pets }) {
    const isDressedUp = ({ garments, hat }) => garments.jacket > 0.4 || hat !== null;
    if (people.some(holdsSimpleThing) || (hands.length > 0 && people.some(isDressedUp))) {
        return cutEdges.bottom && pets.length === 0 ? 'half' : 'whole';
    }
    return null;
}

/** Returns how much of `people`, the results of measurePerson, is redrawn: 'bust', 'half', 'whole', or null to trace. */
export function chooseFraming(people, picture, hasProp) {
    const { height, cutEdges, pets } = picture;
    if (people.some((person) => isVeiled(person) && !isBaby(person))) {
        return null;
    }
    if (hasProp) {
        return 'whole';
    }
    const faceWidth = Math.min(...people.map(({ portrait }) => portrait.detectedFace.bounds.width));
    const isSharp = people.every((person) => person.isSharp);
    if (people.some(isChild)) {
        const needsBody = pets.length > 0 || people.every(isAsleep) || people.some(holdsSimpleThing);
        if ((isSharp || people.length > 1) && !needsBody && isClosePortrait(people, picture)) {
            // The length of a torso is only a guess here, so the face decides.
            const hasYoungFace = people.some(({ portrait }) => portrait.youth > 0.25 || portrait.profileDirection);
            return (hasYoungFace || !isSharp) && people.every(showsForehead) ? 'bust' : null;
        }
        // A child is short enough to gain the legs that the photo cuts off.
        return 'whole';
    }
    if (people.some(({ heldThing }) => heldThing?.area > MAX_HELD_AREA)) {
        return null;
    }
    const showsBody = !cutEdges.bottom || height > MAX_PORTRAIT_HEIGHT * faceWidth;
    const mayBeChild = people.some(({ maturity }) => maturity < MIN_ADULT_MATURITY);
    return !isSharp || (showsBody && mayBeChild) ? 'whole' : chooseAdultFraming(people, picture);
}
