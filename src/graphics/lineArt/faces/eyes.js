import { clamp } from '../../../utilities/clamp';
import { getDistance, interpolatePoints } from '../../drawing/curves';
import { selectPoints } from './landmarks';
import { getMean } from './series';
import { bendCurve, blendCurves, createEllipse, getCentroid, getCurveY, getSag, movePoint } from './shapes';

const ENLARGEMENT = 1.12;

export function measureEyes({ landmarks, visibleSides }) {
    const eyes = visibleSides.map((side) => {
        const [upperLid, lowerLid, iris] = [side.upperLid, side.lowerLid, side.iris].map((indexes) =>
            selectPoints(landmarks, indexes),
        );
        return {
            direction: side.direction,
            upperLid,
            lowerLid,
            center: getCentroid([...upperLid, ...lowerLid]),
            iris,
            opening: lowerLid[4].y - upperLid[4].y,
            width: getDistance(upperLid[0], upperLid[8]),
        };
    });
    const opening = Math.max(...eyes.map((eye) => eye.opening));
    const arch = Math.max(...eyes.map((eye) => -getSag(eye.upperLid)));
    const gaze = getMean(eyes.map(({ iris, center, width }) => (iris[0].x - center.x) / width));
    const irisRadius = getMean(eyes.map(({ iris }) => getDistance(iris[2], iris[4]) / 2));
    const isOpen = opening + 2 * arch > 4.25;
    return eyes.map((eye) => {
        const { center, direction } = eye;
        const enlarge = (points) => points.map((point) => interpolatePoints(center, point, ENLARGEMENT));
        if (!isOpen) {
            const lid = blendCurves(eye.upperLid, eye.lowerLid, 0.5);
            return {
                direction,
                center,
                isOpen,
                upperLid: enlarge(bendCurve(lid, Math.max(0, 0.15 * eye.width - getSag(lid)))),
            };
        }
        const widening = 0.78 * opening + 2.4 - eye.opening;
        return {
            direction,
            center,
            isOpen,
            upperLid: enlarge(bendCurve(eye.upperLid, -0.6 * widening)),
            lowerLid: enlarge(bendCurve(eye.lowerLid, 0.4 * widening)),
            irisX: center.x + 0.6 * gaze * eye.width + 0.4 * (eye.iris[0].x - center.x),
            irisRadius: 1.3 * irisRadius,
            irisAspect: clamp(eye.width / (4.4 * irisRadius), 0.6, 1),
        };
    });
}

function drawIris({ upperLid, lowerLid, irisX, irisRadius, irisAspect }, pen) {
    const [top, bottom] = [getCurveY(upperLid, irisX), getCurveY(lowerLid, irisX)];
    const radius = Math.max(irisRadius, 0.6 * (bottom - top));
    const center = { x: irisX, y: top + 0.4 * (bottom - top) };
    const createDisk = (diskRadius, y = center.y) =>
        createEllipse({ x: irisX, y }, irisAspect * diskRadius, diskRadius, 28).map(({ x, y }) => ({
            x,
            y: clamp(y, getCurveY(upperLid, x) - 0.2, getCurveY(lowerLid, x) + 0.2),
        }));
    const isColorable = pen.detail > 0.1;
    if (!isColorable) {
        const highlightRadius = Math.min(0.3 * radius, 0.2 * (bottom - top));
        const highlightCenter = {
            x: irisX + 0.3 * radius * irisAspect,
            y: Math.max(center.y - 0.25 * radius, top + 1.5 * highlightRadius),
        };
        return [
            [createDisk(radius), createEllipse(highlightCenter, highlightRadius * irisAspect, highlightRadius, 12)],
        ];
    }
    const highlightRadius = 0.23 * radius;
    const highlightCenter = movePoint(center, 0.28 * radius * irisAspect, -0.3 * radius);
    return [
        [createDisk(radius), createDisk(radius - 0.8 * pen.width, center.y + 0.2 * pen.width)],
        [
            createDisk(0.63 * radius, center.y - 0.14 * radius),
            createEllipse(highlightCenter, highlightRadius * irisAspect, highlightRadius, 12),
        ],
    ];
}

export function drawEye(eye, pen) {
    const { upperLid, lowerLid, direction } = eye;
    const lashWeight = Math.min(1.7, 2.6 / pen.width);
    if (!eye.isOpen) {
        const lashes =
            pen.detail > -1
                ? [4, 5, 6].map((index) =>
                      pen.drawLine(
                          [upperLid[index], movePoint(upperLid[index], (index - 3.3) * 0.7 * direction, 2.7)],
                          0.6,
                          [1, 0.3],
                      ),
                  )
                : [];
        return [pen.drawLine(upperLid, 0.85 * lashWeight, [0.3, 0.9, 1, 1, 0.4]), ...lashes];
    }
    const lashLine = [
        ...bendCurve(upperLid, -0.4 * lashWeight * pen.width),
        movePoint(upperLid[8], 1.5 * direction, 0.5),
    ];
    return [
        pen.drawLine(lashLine, lashWeight, [0.3, 0.7, 0.95, 1, 1, 0.95, 0.25]),
        pen.detail > -0.8
            ? pen.drawLine(bendCurve(lowerLid, 0.2 * pen.width), 0.5, [0.8, 0.8, 1, 1.1])
            : pen.drawLine(bendCurve(lowerLid, 0.2 * pen.width).slice(2), 0.5, [0.3, 0.9, 1, 1]),
        ...(pen.detail > -0.1
            ? [
                  pen.drawLine(
                      bendCurve(upperLid, -1 - pen.width)
                          .slice(1, 7)
                          .map((point) => movePoint(point, 0.3 * direction, -1.4)),
                      0.45,
                  ),
              ]
            : []),
        ...drawIris(eye, pen),
    ];
}
