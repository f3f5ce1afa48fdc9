// A limb is a list of joints. The angle of a bone is in degrees from straight down, and positive toward the right.
import { createRange, interpolateSeries } from '../../../../../utilities/math/series';
import {
    getDirection,
    getDistance,
    interpolatePoints,
    resampleCurve,
    simplifyCurve,
    smoothCurve,
} from '../../../../drawing/curves';
import { getLastPoint, movePoint, reverseCurve } from '../../../../drawing/shapes';
import { SIDES } from '../../../featureKit/faceSpace';
import { createCurve } from '../../../layers';

const toRadians = (degrees) => (degrees * Math.PI) / 180;

const moveToward = (point, radians, distance) =>
    movePoint(point, distance * Math.sin(radians), distance * Math.cos(radians));

const measureAngle = (start, end) => Math.atan2(end.x - start.x, end.y - start.y);

/** Returns the three joints of a limb whose bones have `angles`. */
export function bendLimb(root, [firstAngle, secondAngle], boneLength) {
    const joint = moveToward(root, toRadians(firstAngle), boneLength);
    return [root, joint, moveToward(joint, toRadians(secondAngle), 0.92 * boneLength)];
}

/** Returns the angles of the right arm of a build whose wrist is at `target`. `elbowSide` is 1 for out, or -1 for in. */
export function reachPoint(target, { shoulder, armBoneLength }, elbowSide = 1) {
    const bend = Math.acos(Math.min(1, getDistance(shoulder, target) / (1.92 * armBoneLength)));
    return [bend, -bend].map((offset) => ((measureAngle(shoulder, target) + elbowSide * offset) * 180) / Math.PI);
}

/** Returns the joints of the right arm in a gesture. */
export const bendArm = ({ angles, shoulder }, build) =>
    bendLimb(shoulder ?? build.shoulder, angles, build.armBoneLength);

export function locatePalm(gesture, build) {
    return moveToward(
        bendArm(gesture, build)[2],
        toRadians(gesture.wristAngle ?? gesture.angles[1]),
        1.1 * build.radius,
    );
}

/** Returns the first bone of `limb`, up to a `share` of its length. */
export const shortenLimb = ([root, joint], share) => [0, 0.5, 1].map((t) => interpolatePoints(root, joint, t * share));

/** Returns an arc across the last bone of `limb`, at `inset` from its end, that reaches `radius` to either side. */
export function outlineHem([, joint, end], radius, inset = 0) {
    const { x, y } = getDirection(joint, end);
    return createCurve(
        [-1, 0, 1].map((side) => {
            const advance = (side === 0 ? 0.16 * radius : 0) - inset;
            return movePoint(end, advance * x + side * radius * y, advance * y - side * radius * x);
        }),
    );
}

/** The outside of a bend is round, and its inside is a corner. */
function outlineSide([root, joint, end], radii, side) {
    const [first, second] = [measureAngle(root, joint), measureAngle(joint, end)];
    const bend = Math.atan2(Math.sin(second - first), Math.cos(second - first));
    const offsetPoint = (point, angle, share, factor = 1) =>
        moveToward(point, angle + (side * Math.PI) / 2, factor * interpolateSeries(radii, share));
    const [start, finish] = [offsetPoint(root, first, 0), offsetPoint(end, second, 1)];
    const jointPoints =
        side * bend > 0
            ? [offsetPoint(joint, first + bend / 2, 0.5, 1 / Math.cos(bend / 2))]
            : [0, 0.5, 1].map((share) => offsetPoint(joint, first + share * bend, 0.5));
    return smoothCurve(resampleCurve([start, ...jointPoints, finish], radii[0] / 4), side * bend > 0 ? 1 : 2.2);
}

/** Returns the contour around `limb`, with `radii` from its round root to its hem. */
export function outlineTube(limb, radii) {
    const [left, right] = SIDES.map((side) => outlineSide(limb, radii, side));
    const cap = createRange(0.6, 1.4, 0.1).map((turn) =>
        moveToward(limb[0], measureAngle(limb[0], limb[1]) + turn * Math.PI, radii[0]),
    );
    return simplifyCurve([...left, ...outlineHem(limb, getLastPoint(radii)), ...reverseCurve(right), ...cap], 0.1);
}
