// The bare head comes from the face mesh alone, so that a hand or the photo's edge takes nothing from it.
import { getRamp, interpolateValues } from '../../../../../utilities/math/series';
import { getBounds, resampleCurve } from '../../../../drawing/curves';
import { getCentroid, reverseCurve } from '../../../../drawing/shapes';
import { CHIN, FOREHEAD_TOP, getBrowY, measureSpan, selectPoints, SIDES } from '../../../faces/landmarks';
import { shapeEar } from '../../../faces/outline/ears';
import { parseCurve } from '../../../layers';

// Above the tragus.
const TEMPLE_HEIGHT = 9;
const SKULL_HEIGHTS = { middle: 18, baby: 78, adult: 72 };
/** How far the back of the skull lies behind the ears. */
const SKULL_DEPTH = 38;
/** The span of the jaw over that of the ears, from a pointed face to a square one. */
const JAW_RAMP = [0.7, 0.86];
/** Degrees of yaw from which the cheek hides the far ear. */
const MAX_FAR_EAR_YAW = 14;
const USUAL_EAR = { reach: 9, shift: 3, radius: 14 };

const measureWidth = (landmarks, getIndex) => measureSpan(landmarks, ...SIDES.map(getIndex));

/** Returns the edge of the face from its right temple to its left one. As a line, the mesh's own rim looks heavy. */
function outlineJaw(landmarks, temples, maturity) {
    const chin = { x: interpolateValues(getCentroid(temples).x, landmarks[CHIN].x, 0.7), y: landmarks[CHIN].y };
    const ratio =
        measureWidth(landmarks, ({ lowerJaw }) => lowerJaw[0]) / measureWidth(landmarks, ({ tragus }) => tragus);
    const squareness = getRamp(ratio, ...JAW_RAMP) + 0.25 * getRamp(maturity, 0.5, 0);
    const bulge = 3.5 * getRamp(maturity, 0.45, 0) + (maturity < 0.7 ? 1 : -1);
    const [left, right] = temples.map(({ x, y }, index) => {
        const cheekY = interpolateValues(y, chin.y, 0.6 + 0.16 * squareness);
        const chinX = chin.x + SIDES[index].direction * (16 + 8 * squareness);
        return parseCurve(
            `M${x} ${y} C${x + SIDES[index].direction * bulge} ${cheekY} ${chinX} ${chin.y} ${chin.x} ${chin.y}`,
        );
    });
    return resampleCurve([...right, ...reverseCurve(left)], 3);
}

/**
 * Returns the head of a mesh: its `jaw`, its left and right `temples` and `ears`, the ellipse of its `skull`, its
 * `brow` above the nose, its `eyeBounds` and the sine of its yaw as `turn`. An ear is null behind a cheek. `earFits`
 * are those of detectEars.js.
 */
export function shapeHead({ landmarks, yaw, crownDrop = 0 }, earFits, maturity) {
    const turn = Math.sin((yaw * Math.PI) / 180);
    const tragusY = getCentroid(SIDES.map(({ tragus }) => landmarks[tragus])).y;
    const rim = getBounds(
        selectPoints(
            landmarks,
            SIDES.flatMap(({ meridians }) => meridians.flat()),
        ),
    );
    const temples = [rim.left, rim.right].map((x) => ({ x, y: tragusY - TEMPLE_HEIGHT }));

    function locateEar(side, index) {
        const { direction } = side;
        const { reach, shift, radius } = earFits.find((fit) => fit.side === side) ?? USUAL_EAR;
        return shapeEar({
            side,
            tragus: { x: temples[index].x - direction * (2 + 12 * Math.abs(turn)), y: tragusY },
            reach: interpolateValues(12, 16, getRamp(reach, 8, 18)) - 8 * Math.min(0, direction * turn),
            shift: 1 + shift / 3,
            radius: (radius + USUAL_EAR.radius) / 2.15,
        });
    }

    const [left, right] = SIDES.map(
        ({ direction }, index) => temples[index].x + direction * (5 + SKULL_DEPTH * Math.max(0, -direction * turn)),
    );
    const { middle, baby, adult } = SKULL_HEIGHTS;
    const top =
        crownDrop + Math.min(landmarks[FOREHEAD_TOP].y - middle, tragusY - interpolateValues(baby, adult, maturity));
    return {
        jaw: outlineJaw(landmarks, temples, maturity),
        temples,
        ears: SIDES.map((side, index) => (side.direction * yaw < MAX_FAR_EAR_YAW ? locateEar(side, index) : null)),
        skull: {
            x: (left + right) / 2,
            y: tragusY - middle,
            radiusX: (right - left) / 2,
            radiusY: tragusY - middle - top,
        },
        brow: { x: landmarks[FOREHEAD_TOP].x, y: getBrowY(landmarks) },
        eyeBounds: getBounds(SIDES.map(({ eyeCorner }) => landmarks[eyeCorner])),
        turn,
    };
}
