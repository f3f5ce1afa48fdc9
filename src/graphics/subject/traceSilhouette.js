import { clamp } from '../../utilities/clamp';
import {
    getDistance,
    getSignedArea,
    interpolatePoints,
    resampleCurve,
    simplifyCurve,
    smoothCurve,
} from '../drawing/curves';
import { traceContours } from '../drawing/traceContours';
import { getCenter } from '../photo/rects';
import { MASK_LEVEL } from './modelRunner';

// Lengths are in pixels of the mask.
export const MASK_LONG_EDGE = 512;
const POINT_SPACING = 2;
const SIMPLIFY_TOLERANCE = 0.05;
/** Removes only the steps between pixels. */
export const CRISP_SIGMA = 1.5;
/** Smooths fur, grass and folds. */
const BODY_SIGMA = 6;
/** The outline is crisp within this many face sizes of a face's center. */
const FACE_RADIUS = 0.6;
/** Follows a profile's nose and lips. */
const SIGMA_PER_FACE_RADIUS = 0.035;
const MIN_CONTOUR_AREA = 16;

/** Smoothing shrinks ear tips and fingers. What it removed is smoothed too and put back, where wiggles cancel out. */
function smoothWithoutShrinking(points, sigma) {
    const smoothedPoints = smoothCurve(points, sigma / POINT_SPACING, true);
    const twiceSmoothedPoints = smoothCurve(smoothedPoints, sigma / POINT_SPACING, true);
    return smoothedPoints.map((point, index) => interpolatePoints(twiceSmoothedPoints[index], point, 2));
}

/** 1 on a face, falling to 0 at twice the face's radius. */
function getFaceProximity(point, faceCircles) {
    let proximity = 0;
    for (const { center, radius } of faceCircles) {
        proximity = Math.max(proximity, 2 - getDistance(point, center) / radius);
    }
    return Math.min(1, proximity);
}

/** Points on the map's border stay on it, which marks where the subject is cut off. */
function smoothContour(contour, { width, height }, sigma, faceCircles) {
    const points = resampleCurve(contour, POINT_SPACING, true);
    const bodyPoints = smoothWithoutShrinking(points, sigma);
    const faceSigma = Math.min(sigma, ...faceCircles.map(({ radius }) => SIGMA_PER_FACE_RADIUS * radius));
    const crispPoints =
        faceSigma < sigma ? smoothWithoutShrinking(points, Math.max(CRISP_SIGMA, faceSigma)) : bodyPoints;
    return points.map((point, index) => {
        const { x, y } = interpolatePoints(bodyPoints[index], crispPoints[index], getFaceProximity(point, faceCircles));
        return {
            x: point.x % width === 0 ? point.x : clamp(x, 0, width),
            y: point.y % height === 0 ? point.y : clamp(y, 0, height),
        };
    });
}

function stretchContour(contour, { width, height }, rect) {
    return contour.map(({ x, y }) => ({
        x: rect.x + (x / width) * rect.width,
        y: rect.y + (y / height) * rect.height,
    }));
}

/** Returns the contours of the mask's pixel `map`, which covers `rect`, without smoothing. */
export function traceMask(map, rect) {
    return traceContours(map, MASK_LEVEL).map((contour) => stretchContour(contour, map, rect));
}

/** Returns the smooth contours of the mask's pixel `map`, which covers `rect`. */
export function traceSilhouette(map, rect, { channel = 0, sigma = BODY_SIGMA, faces = [] } = {}) {
    const [scaleX, scaleY] = [map.width / rect.width, map.height / rect.height];
    const faceCircles = faces.map(({ bounds }) => {
        const { x, y } = getCenter(bounds);
        return {
            center: { x: (x - rect.x) * scaleX, y: (y - rect.y) * scaleY },
            radius: FACE_RADIUS * bounds.width * scaleX,
        };
    });
    return traceContours(map, MASK_LEVEL, channel)
        .filter((contour) => Math.abs(getSignedArea(contour)) > MIN_CONTOUR_AREA)
        .map((contour) => smoothContour(contour, map, sigma, faceCircles))
        .map((contour) => stretchContour(simplifyCurve(contour, SIMPLIFY_TOLERANCE), map, rect));
}
