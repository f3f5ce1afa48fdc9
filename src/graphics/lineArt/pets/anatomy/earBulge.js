import { createRange } from '../../../../utilities/math/series';
import { interpolatePoints } from '../../../drawing/curves';
import { movePoint } from '../../../drawing/shapes';

/** A silhouette that reaches farther to the side of the eyes belongs to the body. */
const MAX_WIDTH = 100;

/**
 * A hanging ear that stands out from the neck is a bulge of the silhouette, and ends at a notch. Returns the `template`
 * of a hanging ear on one `side` of `bridge`, moved onto such a bulge, or null if there is none.
 */
export function fitTemplateToBulge(template, { bridge, side }, { isOnSubject }) {
    const rows = createRange(-24, 110, 3).map((y) => {
        const width =
            createRange(20, MAX_WIDTH, 2).find((x) => !isOnSubject(movePoint(bridge, side * x, y))) ?? Infinity;
        return { ...movePoint(bridge, side * width, y), width };
    });
    const findWidestRow = (endIndex) =>
        rows.slice(0, endIndex).reduce((widest, row) => (row.width > widest.width ? row : widest), rows[0]);
    const notchIndex = rows.findIndex(
        ({ width }, index) => width < findWidestRow(index).width - 5 && rows[index + 2]?.width >= width - 1,
    );
    const widest = findWidestRow(notchIndex);
    if (notchIndex < 0 || widest.width > MAX_WIDTH) {
        return null;
    }
    const [root, upper] = template;
    const notch = rows[notchIndex];
    const tip = { x: side * Math.max(side * upper.x + 4, side * notch.x - 4), y: notch.y + 1 };
    const lower = { x: interpolatePoints(upper, tip, 0.3).x, y: interpolatePoints(root, tip, 0.85).y };
    return [
        root,
        { x: upper.x, y: (root.y + lower.y) / 2 },
        lower,
        tip,
        widest,
        movePoint(interpolatePoints(root, widest, 0.5), 3 * side, -4),
        root,
    ];
}
