// The closed mouth: a line down from the nose, from whose end a lip curves away to each side, above the chin.
import { createRange } from '../../../utilities/math/series';
import { getDirection } from '../../drawing/curves';
import { createArch, createShape, movePoint } from '../../drawing/shapes';
import { SIDES } from '../featureKit/faceSpace';
import { fitBestParameters, fitParameters } from './fitParameters';
import { isFlatFace, placeShape } from './headSpace';
import { getNoseBottom } from './nose';
import { sampleMean } from './readHead';

// Where the search starts: the `length` of the line under the nose, and how far a lip reaches out and down from it.
// A flat face has one of the last two.
const DOG_MOUTHS = [
    { length: 4, width: 17, drop: 3 },
    { length: 9, width: 21, drop: 6 },
    { length: 10, width: 25, drop: 13 },
    { length: 18, width: 23, drop: 7 },
];
const CAT_MOUTHS = [{ length: 4.5, width: 15, drop: 4.5 }];
/** The points of a lip: a share of its width, a share of its drop, and how far they curl up, in widths. */
const LIP = [
    { out: 0, down: 0, curl: 0 },
    { out: 0.16, down: 0.3, curl: -0.03 },
    { out: 0.36, down: 0.7, curl: -0.03 },
    { out: 0.6, down: 1, curl: 0 },
    { out: 0.82, down: 1, curl: 0.09 },
    { out: 0.97, down: 0.85, curl: 0.24 },
    { out: 1.03, down: 0.35, curl: 0.34 },
];
// prettier-ignore
const PROFILE_LIP = createShape([
    [-0.15, -1.2], [0, 0], [0.12, 0.6], [0.3, 0.95], [0.5, 1], [0.7, 0.85], [0.88, 0.5], [1, -0.1],
]);
/** From the nose, with x toward the eye. */
// prettier-ignore
const CAT_PROFILE_LIP = createShape([[-2, 3], [-3.2, 6], [-3, 9], [-1, 12], [2, 14.3], [5, 15.4], [8, 15.6]]);
const LOWEST_INDEX = 3;
const MIN_LENGTH = 2.5;
/** Flatter lips make a long muzzle look square, and steeper ones look sad. */
const MIN_DROP_PER_LENGTH = 0.36;
const MAX_DROP_PER_WIDTH = 0.34;
/** How far the chin lies below the point where the lips meet. */
const CHIN_DEPTH = 11.5;

export const getCorner = (lip) => lip[lip.length - 1];

function createLips(noseBottom, turn, { length, width, drop, offset = 0, skew = turn, tilt = 0 }) {
    const start = movePoint(noseBottom, offset - 0.3 * turn * length, Math.max(MIN_LENGTH, length));
    return SIDES.map((side) => {
        const sideWidth = width * Math.max(0.45, 1 - side * skew);
        const sideDrop = Math.max(MIN_LENGTH, drop * Math.min(1, Math.sqrt(sideWidth / width)) + side * tilt);
        return LIP.map(({ out, down, curl }) =>
            movePoint(start, side * out * sideWidth, down * sideDrop - curl * sideWidth),
        );
    });
}

function outlineChin(lips) {
    const [left, right] = lips.map((lip) => lip[LOWEST_INDEX]);
    const drop = (left.y + right.y) / 2 - lips[0][0].y;
    const sag = Math.max(5.5, Math.min(CHIN_DEPTH - drop, 0.3 * (right.x - left.x)));
    return createArch(left, right, { sag, exponent: 0.75 });
}

function shapeClosedMouth(nose, parameters, { turn, isCat }) {
    const lips = createLips(getNoseBottom(nose), turn, parameters);
    return { lips: isCat ? lips.map((lip) => lip.slice(0, -1)) : lips, chin: outlineChin(lips) };
}

/** In profile, one lip runs from the front of the muzzle back to below the eye. */
function fitProfileMouth({ getCrease }, { nose, eyes: [eye], isCat }, isOnSubject) {
    const back = Math.sign(eye.x - nose.x) || 1;
    if (isCat) {
        const { x: cosine, y: sine } = getDirection(nose, eye);
        const lip = CAT_PROFILE_LIP.map(({ x, y }) =>
            movePoint(nose, cosine * x - back * sine * y, sine * x + back * cosine * y),
        );
        return { lips: [lip], chin: [] };
    }
    const radiusX = 0.8 * (eye.x - nose.x) || 1;
    const muzzleDepth = createRange(10, 56, 2).find((depth) => !isOnSubject(movePoint(nose, 10 * back, depth))) ?? 0;
    const priors = {
        y: [nose.y + Math.max(nose.radiusY + 6, 0.55 * muzzleDepth), 2],
        tilt: [(0.5 * (eye.y - nose.y)) / radiusX + 0.2 * back, 0.08],
        radiusY: [5, 1],
    };
    const createLip = (parameters) => placeShape(PROFILE_LIP, { ...parameters, x: nose.x, radiusX });
    const lip = createLip(fitParameters(priors, (parameters) => sampleMean(createLip(parameters), getCrease)));
    return { lips: [lip], chin: [] };
}

/** Returns `{ lips, chin }`: the control points of both lips, from where they meet, and of the chin. */
export function measureClosedMouth(patch, head, isOnSubject) {
    const { nose, isCat, isProfile, turn } = head;
    if (isProfile) {
        return fitProfileMouth(patch, head, isOnSubject);
    }
    const { getCrease, getContrast, getBoundary } = patch;
    const noseBottom = getNoseBottom(nose);
    const isOnNose = (x, y) => ((x - nose.x) / nose.radiusX) ** 2 + ((y - nose.y) / nose.radiusY) ** 2 < 1.8;
    const getLipScore = (x, y) =>
        isOnNose(x, y) ? 0 : getCrease(x, y) + 0.4 * getContrast(x, y) + 0.6 * getBoundary(x, y);
    const priorsList = (isCat || head.hasBeard ? CAT_MOUTHS : DOG_MOUTHS.slice(isFlatFace(head) ? 2 : 0)).map(
        ({ length, width, drop }) => ({
            length: [length, 2],
            drop: [drop, 0.3 * drop],
            width: [width, 0.12 * width],
            offset: [0, 0.7],
            skew: [turn, 0.06],
            tilt: [0, 0.6],
        }),
    );
    const fit = fitBestParameters(priorsList, (parameters) => {
        const [left, right] = createLips(noseBottom, turn, parameters);
        return (sampleMean(left, getLipScore) + sampleMean(right, getLipScore)) / 2;
    });
    const drop = Math.min(Math.max(fit.drop, MIN_DROP_PER_LENGTH * fit.length), MAX_DROP_PER_WIDTH * fit.width);
    return shapeClosedMouth(nose, { ...fit, length: fit.length + 0.7 * (fit.drop - drop), drop }, head);
}

export function drawLips({ mouth: { lips, chin, hasChin }, nose, muzzleFold, isProfile }, pen) {
    const lipFills = lips.map((lip) => pen.drawLine(lip, 1.5, [0.9, 1, 1, 0.85, muzzleFold ? 0.75 : 0.45]));
    return {
        strokes: isProfile ? [] : [{ points: [getNoseBottom(nose), lips[0][0]], width: 1.2 * pen.width }],
        fills: hasChin ? [...lipFills, pen.drawLine(chin, 1.15, [0.7, 1, 1, 0.7])] : lipFills,
    };
}
