// A snapshot catches a face from above, from the side or in the middle of a word, which looks distorted as lines. The
// mesh has depth, so it is turned toward the viewer, and its halves are evened out.
import { clamp } from '../../../../../utilities/clamp';
import { getMean, getRamp, interpolateValues } from '../../../../../utilities/math/series';
import { CHIN, FOREHEAD_TOP, LIPS, MIDLINE, NOSE_ROOT, NOSE_TIP, orderSides, SIDES } from '../../../faces/landmarks';

/** The share of each angle that is kept, and its limit in degrees. */
const YAW = { share: 0.85, max: 16 };
const PITCH = { share: 0.6, max: 10, bias: 3 };
/** Each half of a face is drawn with this share of the other one's shape. */
const MIRRORED_SHARE = 0.3;
/** In lines alone a child looks older, so its crown and eyes are drawn lower and its chin higher by these distances. */
const YOUTH_SHIFTS = { crown: 4.5, eyes: 3.5, chin: 4 };
/** A child's face below the eyes, in its widths. The model gives an unclear face an adult's length. */
const CHILD_LENGTH = 0.76;
/** The model overrates depth, which would widen a face that is turned. */
const DEPTH_SHARE = 0.75;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

const listIndexes = ({ direction, iris, ...parts }) => Object.values(parts).flat(2);

/** Turns each of `points` in the plane of `axis` and z. */
function turnPoints(points, axis, radians) {
    const [cosine, sine] = [Math.cos(radians), Math.sin(radians)];
    return points.map((point) => ({
        ...point,
        [axis]: cosine * point[axis] - sine * point.z,
        z: sine * point[axis] + cosine * point.z,
    }));
}

function centerPoints(points) {
    const anchors = [FOREHEAD_TOP, CHIN, NOSE_TIP, ...SIDES.map(({ tragus }) => tragus)].map((index) => points[index]);
    const [x, y] = ['x', 'y'].map((axis) => getMean(anchors.map((point) => point[axis])));
    return points.map((point) => ({ x: point.x - x, y: point.y - y, z: point.z }));
}

/** The model only guesses the far half of a turned face, so that half takes more from the near one. */
function evenOut(points, yaw) {
    const [nearIndexes, farIndexes] = orderSides(yaw).map(listIndexes);
    const bias = Math.min(MIRRORED_SHARE, Math.abs(yaw) / 100);
    const middleX = getMean(MIDLINE.map((index) => points[index].x));
    const evenPoints = [...points];

    function blendMirrorImage(index, otherIndex, share) {
        const [point, other] = [points[index], points[otherIndex]];
        evenPoints[index] = {
            x: interpolateValues(point.x, 2 * middleX - other.x, share),
            y: interpolateValues(point.y, other.y, share),
            z: interpolateValues(point.z, other.z, share),
        };
    }

    nearIndexes.forEach((nearIndex, position) => {
        blendMirrorImage(nearIndex, farIndexes[position], MIRRORED_SHARE - bias / 2);
        blendMirrorImage(farIndexes[position], nearIndex, MIRRORED_SHARE + bias);
    });
    MIDLINE.forEach((index) => blendMirrorImage(index, index, MIRRORED_SHARE));
    for (const lip of Object.values(LIPS)) {
        lip.forEach((index, position) => blendMirrorImage(index, lip[lip.length - 1 - position], MIRRORED_SHARE));
    }
    return evenPoints;
}

function shortenFace(points, youth) {
    const [left, right] = SIDES.map(({ tragus }) => points[tragus].x);
    const excess = Math.max(0, points[CHIN].y - points[NOSE_ROOT].y - CHILD_LENGTH * (right - left));
    const chinShift = YOUTH_SHIFTS.chin + Math.min(excess / 2, YOUTH_SHIFTS.chin);
    return points.map(({ x, y, z }) => ({
        x,
        y: y + youth * (YOUTH_SHIFTS.eyes * getRamp(y, 14, -10) - chinShift * getRamp(y, 0, 50)),
        z: DEPTH_SHARE * z,
    }));
}

/** Returns the `landmarks`, the `yaw` and the `crownDrop` with which a face of `youth` (0-1) is drawn. */
export function poseMesh({ landmarks, yaw }, youth) {
    const turned = turnPoints(landmarks, 'x', toRadians(-yaw));
    const pitch = Math.atan2(turned[CHIN].z - turned[FOREHEAD_TOP].z, turned[CHIN].y - turned[FOREHEAD_TOP].y);
    const frontal = shortenFace(centerPoints(evenOut(turnPoints(turned, 'y', -pitch), yaw)), youth);
    // The mesh of a profile is too deep.
    const maxYaw = YAW.max * (1 - 0.55 * getRamp(Math.abs(yaw), 26, 46));
    const drawnYaw = clamp(YAW.share * yaw, -maxYaw, maxYaw);
    const drawnPitch = clamp(PITCH.share * pitch, -toRadians(PITCH.bias), toRadians(PITCH.max)) + toRadians(PITCH.bias);
    return {
        landmarks: centerPoints(turnPoints(turnPoints(frontal, 'y', drawnPitch), 'x', toRadians(drawnYaw))),
        yaw: drawnYaw,
        crownDrop: YOUTH_SHIFTS.crown * youth,
    };
}
