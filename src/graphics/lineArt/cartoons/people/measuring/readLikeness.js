// A cartoon's features differ from those of a usual face of its age by as much as the person's own do.
import { clamp } from '../../../../../utilities/clamp';
import { getRamp, interpolateSeries, interpolateValues } from '../../../../../utilities/math/series';
import { isBaby, isChild } from '../../../../subject/classes/classifyFaces';
import { rateSmile } from '../../../faces/features/shapeMouth';
import { CHIN, LIP_MIDDLE, LIPS, measureSpan, NOSE_ROOT, orderSides, SIDES } from '../../../faces/landmarks';
import { measureBeard } from '../../../faces/measuring/detectBeard';
import { detectGlasses } from '../../../faces/measuring/detectGlasses';
import { detectGlassesArm } from '../../../faces/measuring/detectGlassesArm';
import { measureBrows } from '../../../faces/measuring/measureBrows';
import { measureMouthColors } from '../../../faces/measuring/measureMouthColors';
import { PLAIN_GLASSES } from '../features/glasses';

const selectPair = (getIndex) => () => SIDES.map(getIndex);

/**
 * Each size is `drawn` at these values for a usual baby, child and adult, whose span between two landmarks of the near
 * side is `usual`. A span that is longer by `spread` or more adds `range` to it.
 */
const SIZES = {
    faceWidth: {
        drawn: [1.02, 0.99, 0.89],
        range: 0.04,
        usual: [88.5, 85, 84],
        spread: 4,
        select: selectPair(({ tragus }) => tragus),
    },
    faceLength: {
        drawn: [0.96, 1.03, 1.18],
        range: 0.07,
        usual: [66, 70, 71.5],
        spread: 4,
        select: () => [NOSE_ROOT, CHIN],
    },
    jaw: {
        drawn: [0.62, 0.45, 0.5],
        range: 0.3,
        usual: [69, 66, 66],
        spread: 5,
        select: selectPair(({ lowerJaw }) => lowerJaw[0]),
    },
    eyeX: {
        drawn: [22.5, 22, 21.5],
        range: 1.2,
        usual: [41.5, 41, 40.5],
        spread: 3,
        select: selectPair(({ upperLid }) => upperLid[4]),
    },
    eyeWidth: {
        drawn: [8.8, 9.2, 10],
        range: 0.8,
        usual: [18, 17.8, 17.5],
        spread: 2,
        select: ({ upperLid }) => [upperLid[0], upperLid[8]],
    },
    eyeHeight: {
        drawn: [15.5, 13.6, 9],
        range: 2.2,
        usual: [5.6, 5.3, 5.1],
        spread: 2.6,
        select: ({ upperLid, lowerLid }) => [upperLid[4], lowerLid[4]],
    },
    browGap: {
        drawn: [7.5, 7, 6.5],
        range: 1.3,
        usual: [10.5, 10.4, 9.6],
        spread: 3,
        select: ({ upperLid, browBottom }) => [upperLid[4], browBottom[2]],
    },
    noseWidth: {
        drawn: [4.6, 5.2, 7.6],
        range: 1.6,
        usual: [24.6, 25.8, 25.2],
        spread: 3,
        select: selectPair(({ noseWing }) => noseWing[0]),
    },
    mouthWidth: {
        drawn: [12, 14, 16],
        range: 4,
        usual: [28.5, 35, 32],
        spread: 8,
        select: () => [LIPS.innerUpper[0], LIPS.innerUpper[10]],
    },
};
/** The mesh of a smaller face, in pixels, mostly repeats the model's average. */
const TRUSTED_WIDTH_RAMP = [15, 70];
/** Of a face from the front and in profile. On a smaller one, shadows pass for glasses. */
const MIN_GLASSES_PIXEL_COUNTS = { front: 34, profile: 60 };
/** Eyes that are less open are closed. */
const MIN_EYE_OPENINGS = { open: 0, asleep: 2.4, laughing: 3.2 };
const MIN_MOUTH_OPENING = 2;
const UNSEEN_TRAITS = {
    eyeState: 'open',
    eyeSlant: 0,
    browWeight: 2,
    browArch: 2.4,
    smile: 1,
    mouthOpening: 9,
    showsTeeth: false,
};

const measureLipGap = (landmarks) => measureSpan(landmarks, LIPS.innerUpper[LIP_MIDDLE], LIPS.innerLower[LIP_MIDDLE]);

function readExpression(face, person) {
    const { maturity, arms, isSkin } = person;
    const { landmarks, yaw } = face;
    const [nearSide] = orderSides(yaw);
    const gap = measureLipGap(landmarks);
    const isOpen = gap > MIN_MOUTH_OPENING;
    const smile = rateSmile(face);
    const showsTeeth = maturity > 0.7 || (maturity > 0.2 && measureMouthColors(face).teethShare > 0);
    const eyeOpening = measureSpan(landmarks, ...SIZES.eyeHeight.select(nearSide));
    // Closed eyes are mostly a blink or a downward look. A baby who sleeps has no hand below its belly.
    const isAtPlay = arms.some(([shoulder, , wrist]) => wrist.isVisible && isSkin(wrist) && wrist.y - shoulder.y > 90);
    const isLaughing = smile > 0.5 && (gap > 8 || (isChild(person) && !isBaby(person)));
    const closedState = isLaughing ? 'laughing' : maturity < 0.1 && face.youth === 1 && !isAtPlay ? 'asleep' : 'open';
    return {
        smile,
        showsTeeth,
        mouthOpening: isOpen ? clamp(4 - 2.5 * maturity + 0.85 * gap, showsTeeth ? 6 : 9, 14) : 0,
        eyeState: eyeOpening < MIN_EYE_OPENINGS[closedState] ? closedState : 'open',
    };
}

function readBeard(face, { maturity, isFeminine }) {
    const beard = maturity > 0.85 && !isFeminine ? measureBeard(face) : null;
    if (!beard) {
        return null;
    }
    const { isStubble, coversChin, coversJaw } = beard;
    return isStubble ? 'stubble' : coversJaw ? 'full' : coversChin ? 'goatee' : 'moustache';
}

/** The landmarks of a profile are those of a template, which has only the opening of the real mouth. */
function readProfileTraits(face, person) {
    const { landmarks, meshLandmarks } = face;
    return {
        ...UNSEEN_TRAITS,
        mouthOpening: measureLipGap(landmarks) > MIN_MOUTH_OPENING ? 8 : 0,
        showsTeeth: !isChild(person),
        glasses: detectGlassesArm(face) && PLAIN_GLASSES,
        beard: meshLandmarks && readBeard({ ...face, landmarks: meshLandmarks }, person) && 'stubble',
    };
}

function readTraits(face, person) {
    if (face.profileDirection) {
        return readProfileTraits(face, person);
    }
    const { maturity, isFeminine } = person;
    const { thickness, strength } = measureBrows(face);
    const [{ upperLid }] = orderSides(face.yaw);
    return {
        ...readExpression(face, person),
        eyeSlant: clamp((face.landmarks[upperLid[0]].y - face.landmarks[upperLid[8]].y) / 2, 0, 1),
        browWeight: clamp(thickness * interpolateValues(0.35, 0.85, strength), 1.5, 2.5 + 2 * maturity),
        browArch: isFeminine ? 2.8 : 2.1,
        glasses: detectGlasses(face),
        beard: readBeard(face, person),
    };
}

/** Returns the likeness of a person: the SIZES and the traits that features/ and head/ draw. */
export function readLikeness(person, face) {
    const { maturity, isFeminine, pixelCount, detectedFace } = person;
    const trust = face && !face.profileDirection ? getRamp(pixelCount, ...TRUSTED_WIDTH_RAMP) : 0;

    function readSize({ drawn, range, usual, spread, select }) {
        const span = trust > 0 ? measureSpan(face.landmarks, ...select(orderSides(face.yaw)[0])) : 0;
        const deviation = clamp((span - interpolateSeries(usual, maturity)) / spread, -1, 1);
        return interpolateSeries(drawn, maturity) + trust * range * deviation;
    }

    const isWoman = isFeminine && maturity > 0.7;
    const sizes = Object.fromEntries(Object.entries(SIZES).map(([name, size]) => [name, readSize(size)]));
    const traits = face ? readTraits(face, person) : UNSEEN_TRAITS;
    return {
        ...sizes,
        ...traits,
        ...(isWoman && { jaw: sizes.jaw - 0.2, faceLength: sizes.faceLength - 0.06, eyeHeight: sizes.eyeHeight + 1.4 }),
        glasses:
            pixelCount > MIN_GLASSES_PIXEL_COUNTS[face?.profileDirection ? 'profile' : 'front'] ? traits.glasses : null,
        mouthY: 26.5 + 2 * maturity - 0.22 * traits.mouthOpening,
        maturity,
        turn: clamp(-person.head.skullX / 20, -1, 1),
        hasLashes: isFeminine,
        hasLips: isWoman && traits.mouthOpening === 0,
        isSenior: detectedFace.isSenior,
    };
}
