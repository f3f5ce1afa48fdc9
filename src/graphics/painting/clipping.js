import { forEachRun } from './runSet';

/** Combines the clip of `canvas` with the whole pixels inside the SVG `pathData`. */
export function clipToPath(skia, canvas, pathData, operation = skia.ClipOp.Intersect) {
    const path = skia.Skia.Path.MakeFromSVGString(pathData);
    canvas.clipPath(path, operation, false);
    path.dispose();
}

/** Intersects the clip of `canvas` with `runSet` dilated by `margin` pixels. */
export function clipToRuns(skia, canvas, runSet, margin) {
    clipToPath(skia, canvas, formatRunPath(runSet, margin));
}

export function clipOutRuns(skia, canvas, runSet) {
    clipToPath(skia, canvas, formatRunPath(runSet, 0), skia.ClipOp.Difference);
}

/** Intersects the clip of `canvas` with the polygon `selection`, unless it is null. */
export function clipToSelection(skia, canvas, selection, { isAntiAliased = true } = {}) {
    if (selection) {
        const path = skia.Skia.Path.Polygon(selection, true);
        canvas.clipPath(path, skia.ClipOp.Intersect, isAntiAliased);
        path.dispose();
    }
}

// One string crosses into Skia in one call, where `addRect` would take a call for each of thousands of runs.
function formatRunPath(runSet, margin) {
    const commands = ['M0 0'];
    forEachRun(runSet, (y, start, end) => {
        commands.push(`M${start - margin} ${y - margin}H${end + margin}V${y + 1 + margin}H${start - margin}Z`);
    });
    return commands.join('');
}
