import { clipToRuns, clipToSelection } from './clipping';

/** The grayscale surface in which the dabs of one stroke accumulate. It is black between strokes. */
export function createCoverageMask(skia, { width, height }) {
    const surface = skia.Skia.Surface.Make(width, height);
    const canvas = surface.getCanvas();
    const blackPaint = skia.Skia.Paint();
    canvas.drawPaint(blackPaint);

    // Clipping to a large region takes several frames' work, so that clip stays for the next stroke in the region.
    let clipRegion = null;
    canvas.save();

    function setClipRegion(region, lineOverlap) {
        clipRegion = region;
        canvas.restore();
        canvas.save();
        if (region) {
            clipToRuns(skia, canvas, region, lineOverlap);
        }
    }

    return {
        canvas,

        /** Restricts `canvas` to `region` and to `selection`. Either may be null. */
        beginStroke({ region, lineOverlap, selection }) {
            if (region !== clipRegion) {
                setClipRegion(region, lineOverlap);
            }
            canvas.save();
            clipToSelection(skia, canvas, selection);
        },

        /** `rects` must cover every dab of the stroke. */
        endStroke(rects) {
            canvas.restore();
            rects.forEach((rect) => canvas.drawRect(rect, blackPaint));
        },

        createImage: (rect) => surface.makeImageSnapshot(rect),
        dispose: () => [blackPaint, surface].forEach((resource) => resource.dispose()),
    };
}
