import { clamp } from '../../../utilities/clamp';
import { getDistance, interpolatePoints, interpolateSpline, smoothCurve } from '../../drawing/curves';
import { LIPS, selectPoints } from './landmarks';
import { createRange, getMean, getRamp } from './series';
import { bendCurve, blendCurves, getSag, movePoint, reverseCurve } from './shapes';

export function measureMouth({ landmarks, patch, visibleSides }) {
    const [outerUpper, innerUpper, innerLower, outerLower] = Object.values(LIPS).map((indexes) =>
        selectPoints(landmarks, indexes),
    );
    const opening = getDistance(innerUpper[5], innerLower[5]);
    const skin = patch.getMedianColor(visibleSides.flatMap(({ cheek }) => selectPoints(landmarks, cheek)));
    const lip = patch.getMedianColor(blendCurves(innerLower, outerLower, 0.5).slice(3, 8));
    const rows = createRange(0.1, 0.9, 0.1).map((share) => {
        const points = blendCurves(innerUpper, innerLower, share).slice(4, 7);
        return getMean(
            points.map(({ x, y }) => patch.getLightness(x, y) - skin[0] - 1.5 * (patch.getRedness(x, y) - skin[1])),
        );
    });
    const best = Math.max(...rows.slice(0, 6));
    const end = rows.findIndex((value, index) => index > rows.indexOf(best) && value < best - 0.33);
    const teethShare = best < -0.3 ? 0 : Math.min(7.5 / opening, end < 0 ? 1 : 0.1 * (end + 0.5));
    const sag = getSag(blendCurves(innerUpper, innerLower, 0.5));
    const width = getDistance(innerUpper[0], innerUpper[10]) / getDistance(landmarks[33], landmarks[263]);
    const smile = Math.max(getRamp(width, 0.47, 0.6), getRamp(sag, 0.5, 3));
    const lift = clamp(1.1 + 2.6 * smile - 0.55 * sag, 0.5, 4);
    const getLift = (index) =>
        lift *
        ((getDistance(innerUpper[index], innerUpper[5]) /
            Math.max(getDistance(innerUpper[index < 5 ? 0 : 10], innerUpper[5]), 11)) **
            2 -
            0.3);
    const shape = (points) => smoothCurve(points, 0.55).map((point, index) => movePoint(point, 0, -getLift(index)));
    return {
        outerUpper: shape(blendCurves(outerUpper, innerUpper, 0.12)),
        innerUpper: shape(smoothCurve(innerUpper, 0.8)),
        innerLower: shape(innerLower),
        outerLower: shape(blendCurves(outerLower, innerLower, 0.1)),
        opening,
        teethShare,
        smile,
        fullness: getDistance(outerUpper[5], innerUpper[5]) + getDistance(outerLower[5], innerLower[5]),
        hasLipColor: lip[1] - skin[1] > 0.16,
        directions: visibleSides.map(({ direction }) => direction),
    };
}

export function drawMouth(
    { outerUpper, innerUpper, innerLower, outerLower, opening, teethShare, smile, fullness, hasLipColor, directions },
    pen,
) {
    const fills = [];
    const fillBetween = (upper, lower) => [
        [...interpolateSpline(upper, pen.spacing), ...reverseCurve(interpolateSpline(lower, pen.spacing))],
    ];
    const isOpen = opening > Math.max(2.4, 1.2 * pen.width);
    if (isOpen) {
        const gain = (0.2 + 0.8 * smile) * pen.width;
        const upper = bendCurve(innerUpper, -0.3 * gain);
        const lower = bendCurve(innerLower, gain);
        const getRow = (shares) =>
            upper.map((point, index) => interpolatePoints(point, lower[index], shares[Math.abs(index - 5)]));
        fills.push(pen.drawLine(upper, 0.95, [0.8, 1, 1, 0.8]), pen.drawLine(lower, 0.65, [1, 1]));
        const share = teethShare && Math.min(1, Math.max(teethShare, (2.6 + 0.5 * pen.width) / opening));
        const teethEdge = getRow([1, 1, 1, 0.92, 0.3, 0].map((value) => value * share));
        const hasTongue = (1 - share) * (opening + gain) > 2.2 * pen.width + 1;
        fills.push(
            fillBetween(
                teethEdge,
                hasTongue ? getRow([0.38, 0.42, 0.6, 1, 1, 1].map((value) => share + (1 - share) * value)) : lower,
            ),
        );
        outerLower = bendCurve(outerLower, 0.8 * gain);
    } else {
        fills.push(pen.drawLine(blendCurves(innerUpper, innerLower, 0.5), 1.1, [0.7, 0.9, 1.1, 0.9, 0.7]));
    }
    const isFull = fullness > 11.5;
    if (hasLipColor ? pen.detail > -1 : isFull && pen.detail > -0.2) {
        fills.push(
            pen.drawLine(outerUpper, hasLipColor ? 0.6 : 0.48, [0.7, 1, 1, 0.7]),
            pen.drawLine(outerLower, hasLipColor ? 0.7 : 0.62, [0.5, 0.8, 1.1, 0.8, 0.5]),
        );
    } else if (isFull && pen.detail > -1) {
        fills.push(pen.drawLine(outerUpper.slice(2, 9), 0.5), pen.drawLine(outerLower.slice(2, 9), 0.7));
    } else if (!isOpen || pen.detail > -1.3) {
        fills.push(pen.drawLine(outerLower.slice(3, 8), 0.7));
    }
    if (smile > 0.5) {
        for (const direction of directions) {
            const corner = innerUpper[direction < 0 ? 0 : 10];
            fills.push(
                pen.drawLine(
                    [
                        movePoint(corner, -1.1 * direction, -1.7),
                        movePoint(corner, 0.6 * direction, -0.6),
                        movePoint(corner, 1.6 * direction, 1.3),
                    ],
                    0.65,
                ),
            );
        }
    }
    return fills;
}
