import { clamp } from '../../../../utilities/clamp';
import { getMean, interpolateValues } from '../../../../utilities/math/series';
import { getDistance, interpolatePoints } from '../../../drawing/curves';
import { createArch, getSag } from '../../../drawing/shapes';
import { selectPoints } from '../landmarks';

/** The opening plus twice the arch of the upper lid, from which eyes are drawn open. A smile narrows them. */
const MIN_OPENNESS = { resting: 5.5, smiling: 4 };
/** Shares of the eye's width. */
const CLOSED_LID_SAGS = { laughing: -0.26, asleep: 0.18 };

// Life-size eyes look small and stern as lines, so they are drawn larger, and narrow ones are opened most.
const WIDTH_FACTOR = 1.1;
const OPENING = { factor: 0.85, margin: 2.9, max: 9.3 };
const BABY_EXTRA_HEIGHT = 2;
const LID_EXPONENTS = { adult: 0.8, baby: 0.62 };
const LID_SKEWS = { upper: -0.08, lower: 0.2 };
/** The share of the opening that lies above the corners. */
const UPPER_SHARE_RANGE = [0.58, 0.74];

const IRIS_RADIUS = { factor: 1.3, minPerHeight: 0.57, max: 6.6 };
/** The iris narrows with an eye that is less than `fullWidth` iris radii wide. */
const IRIS_ASPECT = { fullWidth: 2.8, min: 0.6 };
/** The share of the eye's width by which the iris moves toward the nose, since the eye is widened only outward. */
const IRIS_INSET = 0.04;

export function readEye(side, landmarks) {
    const [upperLid, lowerLid] = [side.upperLid, side.lowerLid].map((indexes) => selectPoints(landmarks, indexes));
    const [irisCenter, , irisTop, , irisBottom] = selectPoints(landmarks, side.iris);
    const [innerCorner, outerCorner] = [upperLid[0], upperLid[upperLid.length - 1]];
    const width = getDistance(innerCorner, outerCorner);
    return {
        direction: side.direction,
        innerCorner,
        outerCorner,
        width,
        arch: -getSag(upperLid),
        opening: getSag(lowerLid) - getSag(upperLid),
        gaze: (irisCenter.x - (innerCorner.x + outerCorner.x) / 2) / width,
        irisRadius: getDistance(irisTop, irisBottom) / 2,
    };
}

const getDrawnCorners = ({ innerCorner, outerCorner }) => [
    innerCorner,
    interpolatePoints(innerCorner, outerCorner, WIDTH_FACTOR),
];

export function shapeClosedEye(eye, isLaughing) {
    const sag = eye.width * (isLaughing ? CLOSED_LID_SAGS.laughing : CLOSED_LID_SAGS.asleep);
    const [start, end] = getDrawnCorners(eye);
    return { direction: eye.direction, isOpen: false, isLaughing, upperLid: createArch(start, end, { sag }) };
}

function shapeOpenEye(eye, youth) {
    const { direction, width, opening, arch, gaze, irisRadius } = eye;
    const [start, end] = getDrawnCorners(eye);
    const height = Math.min(OPENING.max, OPENING.factor * opening + OPENING.margin) + BABY_EXTRA_HEIGHT * youth;
    const upperShare = clamp(arch / opening, ...UPPER_SHARE_RANGE);
    const exponent = interpolateValues(LID_EXPONENTS.adult, LID_EXPONENTS.baby, youth);
    const radius = clamp(IRIS_RADIUS.factor * irisRadius, IRIS_RADIUS.minPerHeight * height, IRIS_RADIUS.max);
    return {
        direction,
        isOpen: true,
        upperLid: createArch(start, end, { sag: -upperShare * height, skew: LID_SKEWS.upper, exponent }),
        lowerLid: createArch(start, end, { sag: (1 - upperShare) * height, skew: LID_SKEWS.lower, exponent }),
        iris: {
            x: (start.x + end.x) / 2 + (gaze - IRIS_INSET * direction) * width,
            radius,
            aspect: clamp(width / (IRIS_ASPECT.fullWidth * radius), IRIS_ASPECT.min, 1),
        },
    };
}

/** Both eyes share their opening, iris size and gaze, so that neither winks nor squints. */
export function shapeEyes({ landmarks, visibleSides, youth }, isSmiling) {
    const eyes = visibleSides.map((side) => readEye(side, landmarks));
    const opening = Math.max(...eyes.map((eye) => eye.opening));
    const arch = Math.max(...eyes.map((eye) => eye.arch));
    if (opening + 2 * arch <= (isSmiling ? MIN_OPENNESS.smiling : MIN_OPENNESS.resting)) {
        return eyes.map((eye) => shapeClosedEye(eye, isSmiling));
    }
    const gaze = getMean(eyes.map((eye) => eye.gaze));
    const irisRadius = getMean(eyes.map((eye) => eye.irisRadius));
    return eyes.map((eye) => shapeOpenEye({ ...eye, opening, arch, gaze, irisRadius }, youth));
}
