import { clamp } from '../../../../utilities/clamp';
import { isInsideRect } from '../../../photo/rects';
import { readPatch } from '../../featureKit/patch';
import { createRays } from '../../featureKit/rays';
import { readBoundaries, readParts } from '../../featureKit/readParts';
import { selectPoints, SIDES } from '../landmarks';

/** The size of the patch in pixels and the number of rays, at a `step` of 1. */
const PATCH_SIZE = 310;
const RAY_COUNT = 150;
/** How far behind the center of the face that of the skull lies. */
const SKULL_DEPTH = 25;
/** A small face needs fewer samples, and the faces of a large group share one time budget. */
const STEP = { pictureUnits: 7.3, perFace: 0.27, min: 1.35, max: 2.9 };

/** Returns the x of the center of a skull that is turned by `yaw` degrees. */
export const locateSkull = (yaw) => -SKULL_DEPTH * Math.sin((yaw * Math.PI) / 180);

/**
 * Returns the `face` that every part is measured from: the result of estimatePose, with the pixels around it. `step` is
 * the distance between samples.
 */
export function readFace(picture, pose, renderer) {
    const { space, landmarks, profileDirection } = pose;
    const step = clamp(
        Math.max(STEP.pictureUnits / space.scale, STEP.perFace * picture.faces.length),
        STEP.min,
        STEP.max,
    );
    const visibleSides = SIDES.filter(({ direction }) => direction !== profileDirection);
    const pixelSize = Math.round(PATCH_SIZE / Math.sqrt(step));
    const patch = readPatch(renderer, picture, space, pixelSize);
    const parts = readParts(renderer, picture, space, pixelSize);
    const otherFaces = picture.faces.filter(({ bounds }) => !isInsideRect(bounds, space.origin));
    return {
        ...pose,
        skullX: locateSkull(pose.yaw),
        step,
        isSmall: step === STEP.max,
        visibleSides,
        patch,
        rays: createRays(Math.round(RAY_COUNT / step)),
        skinColor: patch.getMedianColor(visibleSides.flatMap(({ cheek }) => selectPoints(landmarks, cheek))),
        getBoundary: readBoundaries(renderer, picture, space, pixelSize >> 1),
        parts,
        isOnOtherFace: (point) =>
            parts.getFace(point.x, point.y) > 0.5 &&
            otherFaces.some(({ bounds }) => isInsideRect(bounds, space.toPicture(point))),
    };
}
