import { clamp } from '../../../utilities/clamp';
import { createRange, findBest, getQuantile } from '../../../utilities/math/series';
import { interpolatePoints } from '../../drawing/curves';
import { movePoint, reverseCurve } from '../../drawing/shapes';
import { SIDES } from '../featureKit/faceSpace';
import { floodMouth } from './floodMouth';
import { CIRCLE, isFarSide, isFrontView, placeShape } from './headSpace';
import { listMuzzlePoints, measureTongue } from './measureTongue';
import { getNoseBottom } from './nose';
import { samplePoints } from './readHead';

const MIN_OPENING_DARKNESS = 0.25;
/** How far a smile that is seen from the front reaches beyond its tongue. */
const SMILE_WIDTH_RANGE = [8, 17];
const CHIN_DEPTH = 8;
const USUAL_BULGE = 0.17;
const BOW_SHARES = createRange(0, 1, 1 / 6);

/** Returns a curve from `start` to `end` whose middle lies `bulge` of their distance to the right of that direction. */
function createBow(start, end, bulge) {
    return BOW_SHARES.map((share) => {
        const offset = 4 * share * (1 - share) * bulge;
        return movePoint(interpolatePoints(start, end, share), offset * (start.y - end.y), offset * (end.x - start.x));
    });
}

/** Returns a test of whether a position is as dark or as pink as the inside of the mouth. */
function createMouthTest({ getLightness }, head, tongue, isOnSubject) {
    const maxLightness = getQuantile(samplePoints(listMuzzlePoints(head), getLightness), 0.7) - MIN_OPENING_DARKNESS;
    return (x, y) => (tongue.isPink(x, y) || getLightness(x, y) < maxLightness) && isOnSubject({ x, y });
}

/** Returns the left and the right end of the opening around the `tongue`. */
function findCorners(head, tongue, isMouth) {
    const points = [
        ...placeShape(CIRCLE, tongue),
        ...floodMouth(head, movePoint(tongue, 0, -0.3 * tongue.radiusY), isMouth),
    ];
    return SIDES.map((side) => findBest(points, ({ x, y }) => side * x - 0.6 * y).item);
}

/** From the front, a symmetric smile looks friendlier than a traced one. */
function balanceCorners(corners, tongue, lipStart) {
    const { item, score } = findBest(corners, ({ x }) => Math.abs(x - tongue.x) - tongue.radiusX);
    const radius = tongue.radiusX + clamp(score, ...SMILE_WIDTH_RANGE);
    return SIDES.map((side) => ({ x: tongue.x + side * radius, y: clamp(item.y, lipStart.y - 3, lipStart.y + 1) }));
}

function shapeOpenMouth({ lipStart, jawStart, corners, tongue }, turn) {
    const [left, right] = SIDES.map((side, index) => ({
        lip: createBow(lipStart, corners[index], side * USUAL_BULGE),
        jaw: createBow(jawStart, corners[index], side * USUAL_BULGE),
    }));
    const jaw = [...reverseCurve(left.jaw), ...right.jaw.slice(1)].filter((_, index) => index % 2 === 0);
    const chin = [-2, -1, 0, 1, 2].map((offset) => movePoint(jaw[3 + offset], 2.2 * offset, CHIN_DEPTH - offset ** 2));
    if (!isFrontView(turn)) {
        chin[turn > 0 ? 4 : 0] = jaw[turn > 0 ? 5 : 1];
    }
    return { lips: [left.lip, right.lip], jaw, chin, tongue };
}

/**
 * Returns `{ lips, jaw, chin, tongue }`, or null if the photo shows no tongue. `jaw` is the lower edge of
 * the opening from left to right, and `tongue` is a frame.
 */
export function measureOpenMouth(patch, head, isOnSubject) {
    const { nose, isProfile, turn } = head;
    const fittedTongue = measureTongue(patch, head, isOnSubject);
    if (!fittedTongue) {
        return null;
    }
    const isMouth = createMouthTest(patch, head, fittedTongue, isOnSubject);
    const tracedCorners = findCorners(head, fittedTongue, isMouth);
    // In profile, teeth hide parts of the tongue, so it is drawn at the front of the mouth.
    const tongue = isProfile
        ? { ...fittedTongue, x: tracedCorners[turn > 0 ? 1 : 0].x - Math.sign(turn) * 0.8 * fittedTongue.radiusX }
        : fittedTongue;

    const noseBottom = getNoseBottom(nose);
    const rootY = tongue.y - tongue.radiusY;
    const lipStart = {
        x: noseBottom.x - 4 * turn,
        y: Math.max(noseBottom.y + 3, rootY - (isFrontView(turn) ? 3.5 : 5.5)),
    };
    const jawStart = { x: tongue.x, y: rootY + Math.min(1.6 * tongue.radiusY, 12 + 0.75 * tongue.radiusY) };
    const corners = isFrontView(turn)
        ? balanceCorners(tracedCorners, tongue, lipStart)
        : SIDES.map((side, index) =>
              isFarSide(side, turn)
                  ? interpolatePoints(lipStart, jawStart, 0.2)
                  : interpolatePoints(tracedCorners[index], tongue, 0.06),
          );
    return shapeOpenMouth({ lipStart, jawStart, corners, tongue }, turn);
}
