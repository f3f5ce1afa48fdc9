// A horse, a cow, a goat or a deer has dark eyes under long lids, and nostrils in place of a solid nose.
import { createRange } from '../../../utilities/math/series';
import { containsPoint, getDirection, interpolateSpline } from '../../drawing/curves';
import { createShape, mirrorShape, movePoint, positionShape } from '../../drawing/shapes';
import { createFaceSpace } from '../featureKit/faceSpace';
import { measureBlaze } from './blaze';
import { drawBead, measureEyes } from './eyes';
import { fitOval } from './fitOval';
import { outlineHoofedHead } from './hoofedHead';
import { moveInside, traceOval } from './oval';

const EYE_LIMITS = { maxShift: 4, minRadius: 2.5, maxRadius: 4, minDrawnRadius: 4 };
/** The nostril of a profile lies `depth` behind the front of the face. */
const NOSTRIL = { depth: 6, radius: 2.4 };
const MUZZLE_LIMITS = { maxShift: 4, minRadius: 11, maxRadius: 18, isDark: false };
const POINT_SPACING = 0.5;
// These shapes are of the right side, in the radii of their part.
// prettier-ignore
const SHAPES = {
    upperLid: createShape([[-1.4, 0.65], [-0.85, -0.5], [0.1, -0.95], [0.95, -0.6], [1.6, -0.2]]),
    lowerLid: createShape([[-1.4, 0.65], [0, 1], [0.9, 0.6], [1.4, -0.25]]),
    brow: createShape([[-1.6, -0.8], [-0.8, -1.7], [0.5, -1.85]]),
    muzzle: createShape([[0, -0.7], [0.55, -0.62], [0.86, -0.2], [0.98, 0.35], [0.68, 0.7], [0, 0.76]]),
    chin: createShape([[0.78, 0.64], [0.52, 0.98], [0, 1.1]]),
    nostril: createShape([[0.5, -1.35], [1.15, -0.4], [0.5, 0.9], [-0.75, 1.3], [-0.75, -0.3]]),
    nostrilWing: createShape([[-0.9, -1.7], [0.5, -2.1], [1.7, -1], [1.6, 0.7]]),
};
/** From its corner to beyond the lips. The origin is the nostril, x points to the jaw, and y away from the eye. */
// prettier-ignore
const PROFILE_MOUTH = createShape([[13, -11], [13.5, -6], [12, 0], [9, 6], [4, 13]]);

const positionOnOval = (shape, { side = 1, radius, ...center }) => positionShape(shape, center, side * radius, radius);

function measureFrontMuzzle(patch, eyes, nose) {
    const muzzle = fitOval(patch, nose, MUZZLE_LIMITS);
    const nostrils = [-1, 1].map((side) => ({
        ...movePoint(muzzle, 0.42 * side * muzzle.radius, -0.05 * muzzle.radius),
        radius: 0.15 * muzzle.radius,
        side,
    }));
    const outline = interpolateSpline(positionOnOval(mirrorShape(SHAPES.muzzle), muzzle), POINT_SPACING, true);
    const chin = interpolateSpline(positionOnOval(mirrorShape(SHAPES.chin), muzzle), POINT_SPACING);
    const blaze = measureBlaze(patch, eyes, outline);
    const head = outlineHoofedHead(patch.edges, eyes, { ...muzzle, contours: [outline, chin] });
    const lines = [[...outline, outline[0]], chin, blaze].filter(Boolean);
    return { nostrils, lines: [...lines, ...head.lines], clearContours: lines, headRegion: head.region };
}

function measureProfileMuzzle(patch, eye, nose) {
    const side = eye.x < nose.x ? -1 : 1;
    const { toPicture } = createFaceSpace({ origin: nose, down: getDirection(eye, nose), scale: 1 });
    const isOutside = (distance) => !containsPoint(patch.silhouette, toPicture({ x: -side * distance, y: 0 }));
    const frontDistance = createRange(0, 3 * NOSTRIL.depth, POINT_SPACING).find(isOutside) || NOSTRIL.depth;
    const origin = { x: side * (NOSTRIL.depth - frontDistance), y: 0 };
    const nostril = moveInside(patch.silhouette, { ...toPicture(origin), radius: NOSTRIL.radius });
    const mouth = positionShape(PROFILE_MOUTH, origin, side).map(toPicture);
    const visibleMouth = interpolateSpline(mouth, POINT_SPACING).filter((point) =>
        containsPoint(patch.silhouette, point),
    );
    return {
        nostrils: [{ ...nostril, side }],
        lines: visibleMouth.length > 1 ? [visibleMouth] : [],
        clearContours: [traceOval({ ...nose, radius: 2 * NOSTRIL.depth, aspect: 1 })],
    };
}

export function measureHoofed(patch, { eyes, nose }) {
    return {
        eyes: measureEyes(patch, eyes, EYE_LIMITS).map((eye, index) => ({
            ...eye,
            side: eyes.length === 2 ? 2 * index - 1 : Math.sign(eye.x - nose.x),
        })),
        ...(eyes.length === 2 ? measureFrontMuzzle(patch, eyes, nose) : measureProfileMuzzle(patch, eyes[0], nose)),
    };
}

export function drawHoofed({ eyes, nostrils, lines, clearContours }, pen) {
    const drawShape = (shape, part, weight) => pen.drawLine(positionOnOval(shape, part), weight);
    return {
        strokes: lines.map((points) => ({ points, width: pen.outlineWidth, isClosed: false })),
        fills: [
            ...eyes.flatMap((eye) => [
                drawBead({ ...eye, radius: 0.92 * eye.radius }),
                drawShape(SHAPES.upperLid, eye, 1.5),
                drawShape(SHAPES.lowerLid, eye, 0.8),
                drawShape(SHAPES.brow, eye, 0.7),
            ]),
            ...nostrils.flatMap((nostril) => [
                [interpolateSpline(positionOnOval(SHAPES.nostril, nostril), POINT_SPACING, true)],
                drawShape(SHAPES.nostrilWing, nostril, 0.7),
            ]),
        ],
        clearContours: [...[...eyes, ...nostrils].map((oval) => traceOval(oval, 2.4)), ...clearContours],
    };
}
