import { clipOutRuns, clipToRuns, clipToSelection } from './clipping';
import { findMatchingArea } from './findMatchingArea';
import { inflateRect } from './rects';
import { getBounds, subtractRunSet } from './runSet';

/** Fills the part of `region` that matches the color at `seed`, and `lineOverlap` pixels under the lines around it. */
export function drawFill(skia, colorLayer, { region, seed, color, lineOverlap, selection }) {
    const { Skia, BlendMode } = skia;
    const { canvas } = colorLayer;
    const { area, remainder } = findFillArea(colorLayer, region, seed);

    canvas.save();
    clipToRuns(skia, canvas, area, lineOverlap);
    clipToSelection(skia, canvas, selection);
    if (remainder) {
        // Where a stroke bounds the fill, the overlap goes beneath its soft edge and does not cover it.
        canvas.save();
        clipToRuns(skia, canvas, remainder, 0);
        canvas.drawColor(Skia.Color(color), BlendMode.DstOver);
        canvas.restore();
        clipOutRuns(skia, canvas, remainder);
    }
    canvas.drawColor(Skia.Color(color));
    canvas.restore();

    for (const cell of colorLayer.findCells(inflateRect(getBounds(area), lineOverlap))) {
        colorLayer.updateTile(cell, { isWholeRegionFill: !remainder && !selection });
    }
}

/** Splits `region` into the `area` to fill and the `remainder`, which is null when it is empty. */
function findFillArea(colorLayer, region, seed) {
    if (colorLayer.hasUniformRegions(region.bounds)) {
        return { area: region, remainder: null };
    }
    const area = findMatchingArea(region, seed, colorLayer.readPixels(region.bounds));
    const remainder = subtractRunSet(region, area);
    return { area, remainder: getBounds(remainder) && remainder };
}
