// A head that is turned away, bowed or seen from close by has odd proportions on a redrawn body. It is therefore drawn
// from the front, and keeps its tilt, a little of its turn, the length of its muzzle, its eyes and its tongue.
import { clamp } from '../../../utilities/clamp';
import { getCentroid } from '../../drawing/shapes';
import { createFaceSpace, SIDES } from '../featureKit/faceSpace';
import { EYE_DISTANCE } from './headSpace';
import { shapeClosedMouth } from './lips';
import { shapeFrontSmile } from './measureOpenMouth';

const MAX_TURN = 0.14;
const MAX_TILT_DEGREES = 14;
/** By muzzle: the range of the nose's `depth` below the eyes, its radius, and the lips of lips.js. */
const MUZZLES = {
    dog: {
        flat: { depth: [12, 14], radiusX: 9, lips: { length: 7, width: 23, drop: 7 } },
        short: { depth: [17, 22], radiusX: 8, lips: { length: 4, width: 16, drop: 4 } },
        long: { depth: [23, 29], radiusX: 10.5, lips: { length: 5.5, width: 20, drop: 5 } },
    },
    cat: {
        flat: { depth: [13, 16], radiusX: 5.4, lips: { length: 4, width: 13, drop: 4 } },
        short: { depth: [17, 21], radiusX: 5.6, lips: { length: 4, width: 13.5, drop: 4 } },
    },
};
const EYES = { dog: { radiusX: 7.8, radiusY: 7, tilt: 0 }, cat: { radiusX: 10.2, radiusY: 9.2, tilt: -0.06 } };

/** Returns `head`, whose features are measured, with the space and the features in which it is redrawn. */
export function redrawFeatures(head) {
    const { breed, isCat, isGuessed } = head;
    const kind = isCat ? 'cat' : 'dog';
    const muzzle = MUZZLES[kind][breed.muzzle];
    const realBridge = getCentroid(head.eyes);
    const turn = clamp(head.turn, -MAX_TURN, MAX_TURN);
    const bridge = { x: -EYE_DISTANCE * turn, y: -clamp(head.nose.y - realBridge.y, ...muzzle.depth) };

    const radians = (clamp(head.space.rollDegrees, -MAX_TILT_DEGREES, MAX_TILT_DEGREES) * Math.PI) / 180;
    const axes = { down: { x: -Math.sin(radians), y: Math.cos(radians) }, scale: head.space.scale };
    const origin = createFaceSpace({ ...axes, origin: head.space.toPicture(realBridge) }).toPicture({
        x: -bridge.x,
        y: -bridge.y,
    });

    const { radiusX, radiusY, tilt } = EYES[kind];
    const eyes = SIDES.map((side) => ({
        x: bridge.x + (side * (EYE_DISTANCE + (isCat ? 3 : 0))) / 2,
        y: bridge.y,
        radiusX: side * radiusX,
        radiusY,
        tilt: side * tilt,
        irisLightness: head.eyes[0].irisLightness,
        isClosed: isCat && !isGuessed && head.eyes[0].isClosed,
    }));
    const nose = {
        x: 0,
        y: 0,
        radiusX: muzzle.radiusX,
        radiusY: 0.78 * muzzle.radiusX,
        shift: isCat ? 0 : 0.8 * turn,
        redness: head.nose.redness,
    };
    const mouth =
        head.mouth.tongue && !isGuessed
            ? shapeFrontSmile(nose, muzzle.lips, turn)
            : shapeClosedMouth(nose, muzzle.lips, { turn, isCat });
    return {
        ...head,
        space: createFaceSpace({ ...axes, origin }),
        eyes,
        nose,
        mouth: { ...mouth, hasChin: !isCat && !mouth.tongue && breed.hasBeard },
        turn,
        isProfile: false,
        hasBeard: breed.hasBeard,
    };
}
