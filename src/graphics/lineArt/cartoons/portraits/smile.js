// The lips of a snapshot pout, chew or are about to speak. A portrait keeps their width, fullness and opening in a
// smile.
import { clamp } from '../../../../utilities/clamp';
import { createRange, getRamp, interpolateValues } from '../../../../utilities/math/series';
import { intersectContours, subtractContours } from '../../../drawing/clipping';
import {
    createEllipse,
    getCurveY,
    getLastPoint,
    movePoint,
    positionShape,
    reverseCurve,
} from '../../../drawing/shapes';
import { LIP_MIDDLE, LIPS, selectPoints } from '../../faces/landmarks';
import { TAPERS, WEIGHTS } from '../../faces/lineStyle';
import { SIDES } from '../../featureKit/faceSpace';
import { parseCurve } from '../../layers';

/** From the left corner to the right one, for each point of a lip. */
const POSITIONS = [-1, -0.88, -0.68, -0.44, -0.2, 0, 0.2, 0.44, 0.68, 0.88, 1];
/** Shares of the upper lip's thickness, from its middle to a corner. */
const CUPIDS_BOW = [0.88, 1, 0.8, 0.48, 0.18, 0];
/** Lips that are less parted are drawn closed. Without a smile, the second limit holds. */
const MIN_OPENINGS = [5.5, 2.2];
/** From the right corner. */
const DIMPLE = 'M-1.2-1.9 Q1.2-1.2 2 1.4';
/** Of both lips together. */
const MIN_FULLNESS = 11;
const TEETH_HEIGHTS = [4.4, 6.4];

/**
 * Returns the four curves of LIPS for a `mesh`. `smile` is that of rateSmile. An outline looks like lipstick, so only a
 * woman `hasLips`, and an adult with full ones.
 */
export function shapeSmile({ landmarks, youth }, { smile, teethShare, hasLips }) {
    const lips = Object.values(LIPS).map((indexes) => selectPoints(landmarks, indexes));
    const [top, upper, lower, bottom] = lips.map((lip) => lip[LIP_MIDDLE]);
    const corners = [lips[0][0], getLastPoint(lips[0])];
    const gap = lower.y - upper.y;
    const opening =
        gap > interpolateValues(...MIN_OPENINGS, getRamp(smile, 0.2, 0.7)) ? clamp(0.85 * gap + 1.6, 5.4, 13) : 0;
    const widening = (29 - corners[1].x + corners[0].x) * (0.04 + 0.16 * youth);
    const sag = opening > 0 ? 1.4 + 1.4 * smile : 1.3 + 2.3 * youth + (2.2 - youth) * smile;
    const y = opening > 0 ? upper.y - 0.5 : (upper.y + lower.y) / 2 + 0.5;
    const [upperThickness, lowerThickness] = [upper.y - top.y, bottom.y - lower.y].map((value) =>
        clamp(0.85 * value, 2.2, 6),
    );
    const createLip = (getDrop) =>
        POSITIONS.map((position, index) => {
            const corner = corners[position < 0 ? 0 : 1];
            const bulge = 1 - position ** 2;
            return {
                x: interpolateValues(upper.x, corner.x, Math.abs(position)) + widening * position,
                y: y - sag * (1 - bulge) + getDrop(bulge, index),
            };
        });
    return {
        outerUpper: createLip((_, index) => -upperThickness * CUPIDS_BOW[Math.abs(index - LIP_MIDDLE)]),
        innerUpper: createLip(() => 0),
        innerLower: createLip((bulge) => opening * bulge ** 0.8),
        outerLower: createLip((bulge) => (opening + lowerThickness) * bulge ** (opening > 0 ? 0.72 : 1)),
        opening,
        isOpen: opening > 0,
        smile,
        teethHeight:
            youth < 0.85 || (teethShare > 0 && opening < 9)
                ? Math.min(opening - 0.7, clamp(teethShare * opening, ...TEETH_HEIGHTS))
                : 0,
        hasOutline: opening === 0 && (hasLips || (youth === 0 && upperThickness + lowerThickness > MIN_FULLNESS)),
    };
}

/** Behind the teeth and the tongue, the mouth is dark. */
function drawOpening({ innerUpper, innerLower, opening, teethHeight }, pen) {
    const [upper, lower] = [innerUpper, innerLower].map(pen.createCurve);
    const [left, middle, right] = [innerUpper[0], innerUpper[LIP_MIDDLE], getLastPoint(innerUpper)];
    const locateX = (position) => interpolateValues(middle.x, position < 0 ? left.x : right.x, Math.abs(position));
    const biteLine = createRange(-0.8, 0.8, 0.05).map((position) => ({
        x: locateX(position),
        y:
            getCurveY(upper, locateX(position)) +
            teethHeight * Math.max(0, 1 - Math.abs(position / 0.8) ** 3.5) ** 0.6 -
            0.1,
    }));
    const room = opening - teethHeight;
    const tongue = createEllipse(movePoint(innerLower[LIP_MIDDLE], 0, 1), 0.3 * (right.x - left.x), 1 + 0.62 * room);
    const throat = intersectContours(
        [[...upper, ...reverseCurve(lower)]],
        [
            [
                movePoint(left, 0, -1),
                ...biteLine,
                movePoint(right, 0, -1),
                movePoint(right, 0, 30),
                movePoint(left, 0, 30),
            ],
        ],
    );
    return [
        pen.drawLine(innerLower, WEIGHTS.regular, TAPERS.bluntEnds),
        room > 4 ? subtractContours(throat, [tongue]) : throat,
    ];
}

export function drawSmile(mouth, pen) {
    const { outerUpper, innerUpper, outerLower, isOpen, smile, hasOutline } = mouth;
    const corners = smile > 0.4 ? [innerUpper[0], getLastPoint(innerUpper)] : [];
    return [
        pen.drawLine(innerUpper, WEIGHTS.bold, TAPERS.bluntEnds),
        ...(isOpen ? drawOpening(mouth, pen) : []),
        ...(hasOutline
            ? [outerUpper, outerLower].map((lip) => pen.drawLine(lip, WEIGHTS.light, TAPERS.bluntEnds))
            : [pen.drawLine(outerLower.slice(3, -3), WEIGHTS.light)]),
        ...corners.map((corner, index) =>
            pen.drawLine(positionShape(parseCurve(DIMPLE), corner, SIDES[index]), WEIGHTS.medium),
        ),
    ];
}
