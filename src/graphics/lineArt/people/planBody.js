import { interpolateValues } from '../../../utilities/math/series';
import { isBall } from './body/balls';
import { createBuild } from './body/builds';
import { chooseGestures, PROP_GESTURES } from './body/gestures';
import { hasSkirt } from './body/legs';
import { chooseStance, PERCHING, STANDING } from './body/stances';
import { showsKnee } from './measuring/measurePerson';
import { readArms, readLegs } from './measuring/readLimbs';

/** The builds of the youngest and the oldest in each framing. Under a large face, narrow shoulders would look frail. */
const MATURITY_RANGES = { bust: [0.45, 1], half: [0.7, 0.95], whole: [0, 0.75] };
/** In degrees. Arms hang this much farther out beside a skirt. */
const SKIRT_CLEARANCE = 11;
const MAX_INFANT_MATURITY = 0.08;

/** The panels of a jersey pass for a bib or a collar, and the ball would be drawn twice. */
function dressAsPlayer(person) {
    const { outfit } = person;
    const legwear = showsKnee(person) ? outfit.legwear : 'shorts';
    const collar = outfit.collar === 'pointed' ? 'band' : outfit.collar;
    return { ...person, heldThing: null, outfit: { ...outfit, legwear, collar, outerwear: null } };
}

/** Returns the plan that drawBody takes for a person of measureGroup.js. */
export function planBody(person, { framing, prop }) {
    const { portrait, outfit, maturity, heldThing, isTouching } = isBall(prop) ? dressAsPlayer(person) : person;
    const build = createBuild(interpolateValues(...MATURITY_RANGES[framing], maturity));
    const armDrop = build.armDrop - (hasSkirt(outfit) ? SKIRT_CLEARANCE : 0);
    if (PROP_GESTURES[prop]) {
        return { build, outfit, prop, stance: prop === 'swing' ? PERCHING : STANDING, gestures: PROP_GESTURES[prop] };
    }
    if (framing === 'bust') {
        return { build, outfit, isBust: true, stance: STANDING, gestures: chooseGestures([], { armDrop }) };
    }
    // Beside somebody else, only standing legs have room.
    const stance =
        isTouching.includes(true) || framing === 'half'
            ? STANDING
            : chooseStance(readLegs(person), {
                  isInfant: maturity < MAX_INFANT_MATURITY && !portrait.hair?.isLong,
                  facing: -Math.sign(portrait.skullX),
              });
    const gestures = chooseGestures(readArms(person), { isSeated: stance.isSeated, heldThing, isTouching, armDrop });
    return { build, outfit, stance, gestures, prop: stance === PERCHING ? 'bench' : prop };
}
