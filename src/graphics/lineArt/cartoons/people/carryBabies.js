import { isBaby, isChild } from '../../../subject/classes/classifyFaces';
import { FACE_SIZE, SIDES } from '../../featureKit/faceSpace';
import { orderArms } from '../figure';
import { GESTURES } from './body/gestures';
import { reachPoint } from './body/limb';
import { STANCES } from './body/stances';

/** In face sizes, how far a baby's face lies above that of an adult who carries or lifts it. */
const MIN_RISES = { carried: -1.6, lifted: 0.6 };

// Both return the `placement` of a baby on the right of an adult of `build`, and the gestures of the left and the right
// arms.

function planCradle(build) {
    const { shoulderX, torsoLength } = build;
    const holdAt = (across, down) => ({
        angles: reachPoint({ x: across * shoulderX, y: down * torsoLength }, build),
        hand: 'relaxed',
        front: 'forearm',
    });
    return {
        placement: { x: 14, y: 0.5 * torsoLength, angle: 22, scale: 0.7 },
        gestures: [holdAt(0.85, 0.82), holdAt(0.7, 0.68)],
    };
}

/** Two short arms cannot lift a baby past a large head, so they hold it high on the chest. */
function planLift(build) {
    const { shoulderX, armBoneLength } = build;
    return {
        placement: { x: shoulderX + 30, y: 26, angle: 8, scale: 0.8 },
        gestures: [
            {
                angles: reachPoint({ x: shoulderX - 1.25 * armBoneLength, y: 84 }, build),
                hand: 'relaxed',
                front: 'arm',
            },
            {
                angles: reachPoint({ x: shoulderX + 58, y: 98 }, build),
                wristAngle: -30,
                hand: 'relaxed',
                front: 'hand',
            },
        ],
    };
}

const measureRise = ({ head: { space } }, adult) =>
    (adult.head.space.origin.y - space.origin.y) / (FACE_SIZE * adult.head.space.scale);

function addBaby(plan, babyPlan, side) {
    const isLifted = measureRise(babyPlan.person, plan.person) > MIN_RISES.lifted;
    const { placement, gestures } = (isLifted ? planLift : planCradle)(plan.build);
    return {
        ...plan,
        stance: STANCES.standing,
        heading: side,
        backdrop: [],
        lean: 0,
        gestures: orderArms(gestures, side),
        isChestHidden: true,
        ...(isLifted && { headTilt: -8 * side }),
        layersBeside: babyPlan.layersBeside,
        carriedPlan: {
            ...babyPlan,
            stance: STANCES.perching,
            lean: 0,
            swaddleLength: isLifted ? 0 : 0.75,
            backdrop: [],
            held: [],
            headTilt: 0,
            gestures: orderArms([GESTURES.reaching, GESTURES.cheering], side),
            placement: { ...placement, x: side * placement.x, angle: side * placement.angle },
        },
    };
}

/** Returns `plans` with each baby who is as high as an adult beside them as that adult's `carriedPlan`. */
export function carryBabies(plans) {
    const canCarry = (adult, { person }, side) =>
        Boolean(adult) &&
        !adult.carriedPlan &&
        !isChild(adult.person) &&
        isBaby(person) &&
        measureRise(person, adult.person) >
            (person.isTouching[side < 0 ? 1 : 0] ? MIN_RISES.carried : MIN_RISES.lifted);
    const remainingPlans = [...plans];
    for (const babyPlan of plans) {
        const index = remainingPlans.indexOf(babyPlan);
        const side = SIDES.find((sign) => canCarry(remainingPlans[index - sign], babyPlan, sign));
        if (side) {
            remainingPlans[index - side] = addBaby(remainingPlans[index - side], babyPlan, side);
            remainingPlans.splice(index, 1);
        }
    }
    return remainingPlans;
}
