import { measureProfile } from './measureLine';

export const ARC_STEP_LENGTH = 5;
/** An arc's evidence is read this far to each side of it. */
const OFFSETS = [-8, 0, 8];

/** Returns the circular arc of `length` that leaves `start` at `angle` and turns by `curvature` radians per pixel. */
export function createArc({ start, angle, curvature }, length) {
    const points = [];
    let { x, y } = start;
    for (let distance = ARC_STEP_LENGTH / 2; distance < length; distance += ARC_STEP_LENGTH) {
        x += ARC_STEP_LENGTH * Math.cos(angle + curvature * distance);
        y += ARC_STEP_LENGTH * Math.sin(angle + curvature * distance);
        points.push({ x, y, salience: start.salience });
    }
    return points;
}

/** Returns the contrast, in bytes, of the crease or step along `points`. It finds lines that are too faint to trace. */
export function measureEvidence(results, points) {
    const profile = measureProfile(results, points, OFFSETS, 16);
    const step = Math.abs(profile[0] - profile[2]);
    return Math.max(0, Math.min(profile[0], profile[2]) - profile[1] + step / 2) + step / 4;
}
