import { forEachRun } from './runSet';

/** Intersects the clip of `canvas` with `runSet` dilated by `margin` pixels. */
export function clipToRuns(skia, canvas, runSet, margin) {
    const path = createRunPath(skia, runSet, margin);
    canvas.clipPath(path, skia.ClipOp.Intersect, false);
    path.dispose();
}

export function clipOutRuns(skia, canvas, runSet) {
    const path = createRunPath(skia, runSet, 0);
    canvas.clipPath(path, skia.ClipOp.Difference, false);
    path.dispose();
}

/** Intersects the clip of `canvas` with the polygon `selection`, unless it is null. */
export function clipToSelection(skia, canvas, selection) {
    if (selection) {
        const path = skia.Skia.Path.Polygon(selection, true);
        canvas.clipPath(path, skia.ClipOp.Intersect, true);
        path.dispose();
    }
}

export function isInsideSelection(skia, selection, { x, y }) {
    const path = skia.Skia.Path.Polygon(selection, true);
    const isInside = path.contains(x, y);
    path.dispose();
    return isInside;
}

// One string crosses into Skia in one call, where `addRect` would take a call for each of thousands of runs.
function createRunPath(skia, runSet, margin) {
    const commands = ['M0 0'];
    forEachRun(runSet, (y, start, end) => {
        commands.push(`M${start - margin} ${y - margin}H${end + margin}V${y + 1 + margin}H${start - margin}Z`);
    });
    return skia.Skia.Path.MakeFromSVGString(commands.join(''));
}
