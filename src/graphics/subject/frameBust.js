// Without their feet in the photo, people can end at any height. A row is `{ y, left, right, width }` of their
// silhouette, and rows are listed from its bottom.
import { interpolateValues } from '../../utilities/math/series';

/** Within so many rows, a side moves by this share of the width at a step in a bust. */
const STEP = { rowCount: 8, share: 0.13 };
/** From the top of the head to the hips. */
const CHEST_SHARE = 0.68;

/** Returns the y just below each hand. */
export function listHandBottoms({ faces, hands, poses }) {
    const knuckles = poses.flatMap((pose) => pose.hands.map(({ knuckle }) => knuckle));
    return [
        ...hands.map(({ bounds }) => bounds.y + 1.3 * bounds.height),
        ...knuckles.map(({ y }) => y + faces[0].bounds.height / 3),
    ];
}

/**
 * Returns the row above the highest step in the width of a bust, below its chest and its hands. There a blanket widens
 * it or an object hides a side. Below hands, it narrows only where what they hold ends.
 */
function findStepRow(rows, { hips, crown }, handBottoms) {
    const minY = Math.max(interpolateValues(crown.y, hips.y, CHEST_SHARE), ...handBottoms);

    function isAboveStep({ left, right, width }, index) {
        const lowerRow = rows[index - STEP.rowCount];
        const changes = lowerRow ? [left - lowerRow.left, lowerRow.right - right] : [];
        return changes.some((change) => (handBottoms.length > 0 ? change : Math.abs(change)) > STEP.share * width);
    }

    return rows.filter((row, index) => row.y > minY && isAboveStep(row, index)).pop();
}

/** Returns the lowest of `rows` at which people are about as large on paper as they can be with their hips and hands. */
function findClosestRow(rows, bounds, { faces, poses }, handBottoms) {
    const faceSize = faces[0].bounds.height;
    const hipsY = Math.max(...poses.map(({ hips }) => hips.y)) + faceSize / 2;
    const minY = Math.max(hipsY, ...handBottoms.filter((y) => y < hipsY + faceSize));
    const scales = rows
        .filter(({ y }) => y > minY)
        .map(({ y }) => [bounds.width, y - bounds.y])
        .map((sides) => Math.min(1 / Math.min(...sides), Math.SQRT2 / Math.max(...sides)));
    const minScale = 0.95 * Math.max(...scales);
    return rows.find((_, index) => scales[index] >= minScale);
}

/** Returns the one of `rows` at which the people of `subject`, who span `bounds`, end best, or undefined. */
export function frameBust(rows, bounds, subject) {
    const { faces, poses } = subject;
    if (faces.length === 0 || poses.length < faces.length) {
        return undefined;
    }
    const handBottoms = listHandBottoms(subject);
    const stepRow = faces.length === 1 && findStepRow(rows, poses[0], handBottoms);
    return stepRow || findClosestRow(rows, bounds, subject, handBottoms);
}
