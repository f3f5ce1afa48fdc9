import { isBaby, isChild } from '../../../subject/classes/classifyFaces';
import { FACE_SIZE, SIDES } from '../../featureKit/faceSpace';
import { orderArms } from '../figure';
import { fitGesture, GESTURES } from './body/gestures';
import { locatePalm, reachPoint } from './body/limb';
import { STANCES } from './body/stances';
import { listTurnedGestures } from './body/turned/gestures';

/** In face sizes, how far a child's face lies above that of an adult who holds it in each way. */
const MIN_RISES = { cradled: -1.6, carried: -0.8, lifted: 0.6 };
const MAX_CARRIED_MATURITY = 0.4;

// Each returns the fields of the plans of an `adult` of `build` and of the `child` on their right.

function planCradle(build) {
    const { shoulderX, torsoLength } = build;
    const holdAt = (across, down) => ({
        angles: reachPoint({ x: across * shoulderX, y: down * torsoLength }, build),
        hand: 'relaxed',
        front: 'forearm',
    });
    return {
        adult: { stance: STANCES.standing, gestures: [holdAt(0.85, 0.82), holdAt(0.7, 0.68)] },
        child: {
            stance: STANCES.sitting,
            gestures: [GESTURES.resting, GESTURES.resting],
            swaddleLength: 0.75,
            placement: { x: 14, y: 0.5 * torsoLength, angle: 22, scale: 0.7 },
        },
    };
}

/** The child sits on one forearm, and faces the adult. */
function planCarry(build, childBuild) {
    const { shoulderX, torsoLength } = build;
    const scale = 0.82;
    const seatY = 0.86 * torsoLength;
    const placement = { x: shoulderX + 40, y: seatY - scale * (childBuild.torsoLength + 28), angle: 0, scale };
    return {
        adult: {
            stance: STANCES.standing,
            gestures: [
                fitGesture(GESTURES.resting, build),
                {
                    angles: reachPoint({ x: placement.x + 32, y: seatY - 18 }, build),
                    wristAngle: -50,
                    hand: 'relaxed',
                    front: 'hand',
                },
            ],
        },
        child: { stance: STANCES.carried, gestures: listTurnedGestures(STANCES.carried, childBuild), placement },
    };
}

function planLift(build, childBuild) {
    const gestures = listTurnedGestures(STANCES.lifting, build);
    const palm = locatePalm(gestures[0], build);
    return {
        adult: { stance: STANCES.lifting, gestures },
        child: {
            stance: STANCES.flying,
            gestures: listTurnedGestures(STANCES.flying, childBuild),
            placement: { x: -palm.x + 2, y: palm.y - 62, angle: 0, scale: 0.8 },
        },
    };
}

const measureRise = ({ head: { space } }, adult) =>
    (adult.head.space.origin.y - space.origin.y) / (FACE_SIZE * adult.head.space.scale);

/** Returns the function that plans how an adult holds the child on their `side`, or undefined if they do not. */
function choosePlanner(plan, { person, hasProp }, side) {
    if (!plan || plan.carriedPlan || isChild(plan.person) || [plan.person, person].some(({ look }) => look.activity)) {
        return undefined;
    }
    const rise = measureRise(person, plan.person);
    const isTouching = person.isTouching[side < 0 ? 1 : 0];
    const planners = [
        isBaby(person) && rise > MIN_RISES.lifted && planLift,
        isBaby(person) && isTouching && rise > MIN_RISES.cradled && rise < MIN_RISES.carried / 2 && planCradle,
        person.maturity < MAX_CARRIED_MATURITY && !hasProp && isTouching && rise > MIN_RISES.carried && planCarry,
    ];
    return planners.find(Boolean);
}

function addChild(plan, childPlan, side) {
    const { adult, child } = choosePlanner(plan, childPlan, side)(plan.build, childPlan.build);
    const { x, angle } = child.placement;
    const sharedFields = { backdrop: [], held: [], isChestHidden: true };
    return {
        ...plan,
        ...sharedFields,
        stance: adult.stance,
        heading: side,
        headTilt: (adult.stance.isTurned ? -12 : 5) * side,
        gestures: orderArms(adult.gestures, side),
        layersBeside: childPlan.layersBeside,
        carriedPlan: {
            ...childPlan,
            ...sharedFields,
            swaddleLength: 0,
            ...child,
            heading: -side,
            headTilt: child.swaddleLength ? 0 : 6 * side,
            gestures: orderArms(child.gestures, -side),
            placement: { ...child.placement, x: side * x, angle: side * angle },
        },
    };
}

/** Returns `plans` with each small child who is as high as an adult beside them as that adult's `carriedPlan`. */
export function carryBabies(plans) {
    const remainingPlans = [...plans];
    for (const childPlan of plans) {
        const index = remainingPlans.indexOf(childPlan);
        const side = SIDES.find((sign) => choosePlanner(remainingPlans[index - sign], childPlan, sign));
        if (side) {
            remainingPlans[index - side] = addChild(remainingPlans[index - side], childPlan, side);
            remainingPlans.splice(index, 1);
        }
    }
    return remainingPlans;
}
