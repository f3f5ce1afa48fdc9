import { clamp } from '../../../utilities/clamp';
import { drawBrow, measureBrows } from './brows';
import { attachEars, measureEars } from './ears';
import { drawEye, measureEyes } from './eyes';
import { createFaceSpace } from './faceSpace';
import { SIDES } from './landmarks';
import { drawMouth, measureMouth } from './mouth';
import { drawNose, measureNose } from './nose';
import { measureOutline } from './outline';
import { readPatch } from './patch';
import { createPen } from './pen';
import { createOutline, createRays } from './rays';
import { readSkinMap } from './skinMap';

export function measurePortrait(picture, { landmarks, yaw }, renderer) {
    const space = createFaceSpace(landmarks);
    const step = clamp(5 / space.scale, 1, 2.5);
    const face = {
        space,
        yaw,
        step,
        landmarks: landmarks.map(space.fromPicture),
        visibleSides: SIDES.filter(({ direction }) => direction * yaw < 42),
    };
    face.patch = readPatch(renderer, picture, space, Math.round(280 / Math.sqrt(step)));
    face.skinMap = readSkinMap(renderer, picture, face);
    face.rays = createRays(Math.round(150 / step));
    const ears = measureEars(face);
    const outline = measureOutline(face, ears, []);
    const { contour: headContour, cheekLines, folds } = attachEars(outline, ears);
    const contour = headContour.map(space.toPicture);
    const { width, height } = picture;
    const isCut = contour.some(({ x, y }) => x < 0 || y < 0 || x > width || y > height);
    const clipRegion = isCut
        ? [
              [
                  { x: 0, y: 0 },
                  { x: width, y: 0 },
                  { x: width, y: height },
                  { x: 0, y: height },
              ],
          ]
        : null;
    return {
        space,
        contour,
        clipRegion,
        outline,
        cheekLines,
        folds,
        head: createOutline(face.rays, headContour),
        eyes: measureEyes(face),
        brows: measureBrows(face, outline),
        nose: measureNose(face, outline),
        mouth: measureMouth(face),
    };
}

export function drawPortrait({ space, outline, head, cheekLines, folds, eyes, brows, nose, mouth }, style) {
    const pen = createPen(space.scale, style);
    const fills = [
        ...eyes.flatMap((eye) => drawEye(eye, pen)),
        ...brows.flatMap((brow) => drawBrow(brow, pen)),
        ...drawNose(nose, pen),
        ...drawMouth(mouth, pen),
        ...folds.map((fold) => pen.drawLine(fold, 0.7)),
        ...outline.strands.map((strand) => pen.drawLine(strand, 1.2, [1, 0.7, 0.2])),
    ];
    return {
        strokes: [head.contour, ...cheekLines].map((points, index) => ({
            points: points.map(space.toPicture),
            width: pen.outlineWidth * space.scale,
            isClosed: index === 0,
        })),
        fills: fills.map((contours) => contours.map((points) => points.map(space.toPicture))),
    };
}
