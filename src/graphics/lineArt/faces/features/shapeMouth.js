import { clamp } from '../../../../utilities/clamp';
import { getRamp } from '../../../../utilities/math/series';
import { getDistance, smoothCurve } from '../../../drawing/curves';
import { blendCurves, getSag, movePoint } from '../../../drawing/shapes';
import { LIP_MIDDLE, LIPS, selectPoints, SIDES } from '../landmarks';

/** The gap between the lips from which the mouth is drawn open. */
const MIN_OPENING = 2.4;
/** The thickness of both lips together from which the upper one is part of the likeness. */
const MIN_FULLNESS = 10.5;
const MAX_TEETH_HEIGHT = 8.5;
/** A child gets no outline around its lips. */
const MIN_CHILD_YOUTH = 0.3;

// A smile shows in the sag of the mouth, or in its width over the span of the eyes when a raised head hides the sag.
const SMILE_SAG_RAMP = [0.5, 3];
const SMILE_WIDTH_RAMP = [0.46, 0.59];
const WIDTH_GAIN_PER_DEGREE = 0.002;

// Without the cheeks' shading, lines need more curve than the photo to show the same mood, so the corners are raised.
// `sagShare` of the mouth's own sag counts toward that lift, and its middle sinks by `middleShare` of the lift.
const CORNER_LIFT = { neutral: 1.3, baby: 2, smile: 2.3, max: 4.5, sagShare: 0.6, middleShare: 0.3 };
/** A foreshortened half of the mouth that is narrower than this gets less of the lift. */
const MIN_HALF_WIDTH = 11;
const LIP_SIGMA = 0.5;
/** The outer line of a lip moves inward by this share of its thickness, which makes up for the line's own width. */
const LIP_INSET = 0.1;

const getCorner = (lip, direction) => lip[LIP_MIDDLE + LIP_MIDDLE * direction];

const getGap = (firstLip, secondLip) => getDistance(firstLip[LIP_MIDDLE], secondLip[LIP_MIDDLE]);

/** Returns 0 for a mouth of neutral width, and 1 for one as wide as a full smile. */
function rateSmileWidth({ landmarks, yaw }) {
    const innerUpper = selectPoints(landmarks, LIPS.innerUpper);
    const mouthWidth = getDistance(getCorner(innerUpper, -1), getCorner(innerUpper, 1));
    const eyeSpan = getDistance(...SIDES.map(({ eyeCorner }) => landmarks[eyeCorner]));
    return getRamp(mouthWidth / eyeSpan - WIDTH_GAIN_PER_DEGREE * Math.abs(yaw), ...SMILE_WIDTH_RAMP);
}

const measureSag = (landmarks) =>
    getSag(blendCurves(selectPoints(landmarks, LIPS.innerUpper), selectPoints(landmarks, LIPS.innerLower), 0.5));

/** Returns 0 for a neutral mouth, and 1 for a full smile. */
export const rateSmile = (face) =>
    Math.max(getRamp(measureSag(face.landmarks), ...SMILE_SAG_RAMP), rateSmileWidth(face));

/** Returns how far each point of a lip moves up. */
function getLifts(innerUpper, { sag, smile, youth }) {
    const moodLift = Math.max(CORNER_LIFT.baby * youth, (CORNER_LIFT.smile + youth) * smile);
    const lift = clamp(CORNER_LIFT.neutral + moodLift - CORNER_LIFT.sagShare * sag, 0, CORNER_LIFT.max);
    const middle = innerUpper[LIP_MIDDLE];
    return innerUpper.map((point, index) => {
        const corner = getCorner(innerUpper, index < LIP_MIDDLE ? -1 : 1);
        const halfWidth = Math.max(MIN_HALF_WIDTH, getDistance(corner, middle));
        return lift * ((getDistance(point, middle) / halfWidth) ** 2 - CORNER_LIFT.middleShare);
    });
}

export function shapeMouth({ teethShare, hasRedLips }, face) {
    const { landmarks, visibleSides, youth } = face;
    const [outerUpper, innerUpper, innerLower, outerLower] = Object.values(LIPS).map((indexes) =>
        selectPoints(landmarks, indexes),
    );
    const smile = rateSmile(face);
    const lifts = getLifts(innerUpper, { sag: measureSag(landmarks), smile, youth });
    const shapeLip = (points) =>
        smoothCurve(points, LIP_SIGMA).map((point, index) => movePoint(point, 0, -lifts[index]));

    const isChild = youth > MIN_CHILD_YOUTH;
    const opening = getGap(innerUpper, innerLower);
    const drawnInnerUpper = shapeLip(smoothCurve(innerUpper, Math.max(smile, youth)));
    return {
        outerUpper: shapeLip(blendCurves(outerUpper, innerUpper, LIP_INSET)),
        innerUpper: drawnInnerUpper,
        innerLower: shapeLip(innerLower),
        outerLower: shapeLip(blendCurves(outerLower, innerLower, LIP_INSET)),
        opening,
        youth,
        smile,
        isOpen: opening > MIN_OPENING,
        teethShare: Math.min(teethShare, MAX_TEETH_HEIGHT / opening),
        isFull: !isChild && getGap(outerUpper, innerUpper) + getGap(outerLower, innerLower) > MIN_FULLNESS,
        hasLipColor: hasRedLips && !isChild,
        corners: visibleSides.map(({ direction }) => ({ direction, point: getCorner(drawnInnerUpper, direction) })),
    };
}
