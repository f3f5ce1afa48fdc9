import { clamp } from '../../utilities/clamp';
import { drawLineArt } from '../page/drawLineArt';
import { drawShading } from '../page/drawShading';
import { getPageColors } from '../page/pageColors';
import { getRasterSize } from '../page/pageSize';
import { expandRect } from '../photo/rects';
import { drawFilteredImage, readRgba, recordPicture } from '../skiaHelpers';
import { createIncrementalTask } from './incrementalTask';
import { buildRegionIndex, findCrossedRegions, findRegion } from './regionIndex';
import { intersectRows } from './runSet';

const MAX_LINE_OVERLAP = 3;
// The paper outside a page's frame lies within this fraction of the short edge from the edges.
const MAX_MARGIN_FRACTION = 0.1;

/**
 * The locked lines and optional shading of a page, in the pixels of its color layer, and the regions that the lines
 * enclose. Shading bounds no region.
 */
export function createLineLayer(skia, { lineArt, isInverted, longEdge }) {
    const { width, height } = getRasterSize(lineArt, longEdge);
    const bounds = { x: 0, y: 0, width, height };
    const recordLineArt = (draw) =>
        recordPicture(skia, (canvas) => {
            canvas.scale(width / lineArt.width, height / lineArt.height);
            draw(canvas);
        });
    const lines = recordLineArt((canvas) => drawLineArt(skia, canvas, lineArt, getPageColors(isInverted).ink));
    const shading = recordLineArt((canvas) => drawShading(skia, canvas, lineArt));
    const image = renderPicture(skia, lines, bounds);
    // A library page has only fills, whose lines are at least 6 px wide, so it gets the maximum overlap.
    const minLineWidth = (Math.min(...lineArt.strokes.map((stroke) => stroke.width)) * width) / lineArt.width;
    // Color extends this many pixels under a line: past its anti-aliased edge, but never out of its other side.
    const lineOverlap = clamp(Math.floor(minLineWidth / 2), 1, MAX_LINE_OVERLAP);
    const regionIndex = createIncrementalTask(findRegions());

    function* findRegions() {
        return yield* buildRegionIndex({ pixels: readRgba(skia, image, bounds), width, height }, lineOverlap);
    }

    return {
        bounds,
        lineOverlap,
        /** Starts finding the regions, which otherwise happens on first use. Returns a function that stops it. */
        indexInBackground: regionIndex.runInBackground,
        getRegions: regionIndex.getResult,
        findRegion: (point) => findRegion(regionIndex.getResult(), point),
        findCrossedRegions: (start, end) => findCrossedRegions(regionIndex.getResult(), start, end),
        isMargin: (region) => isMargin(region, bounds),

        // The caller disposes of each of these SkPictures.
        createRasterPicture: () => recordPicture(skia, (canvas) => drawFilteredImage(skia, canvas, image, bounds)),
        createVectorPicture: () => recordPicture(skia, (canvas) => canvas.drawPicture(lines)),
        createShadingPicture: () => recordPicture(skia, (canvas) => canvas.drawPicture(shading)),
        /** Draws the shading and then the lines. */
        draw: (canvas) => [shading, lines].forEach((picture) => canvas.drawPicture(picture)),
        dispose: () => [image, lines, shading].forEach((resource) => resource.dispose()),
    };
}

function renderPicture({ Skia }, picture, { width, height }) {
    const surface = Skia.Surface.Make(width, height);
    surface.getCanvas().drawPicture(picture);
    const image = surface.makeImageSnapshot();
    surface.dispose();
    return image;
}

/** Whether `region` touches an edge of the page and stays near the edges. An unframed background does not. */
function isMargin({ top, rows, bounds }, page) {
    const touchesEdge =
        bounds.x === 0 ||
        bounds.y === 0 ||
        bounds.x + bounds.width === page.width ||
        bounds.y + bounds.height === page.height;
    const inner = expandRect(page, -Math.round(MAX_MARGIN_FRACTION * Math.min(page.width, page.height)));
    const innerRows = rows.slice(Math.max(0, inner.y - top), Math.max(0, inner.y + inner.height - top));
    return touchesEdge && innerRows.every((row) => intersectRows(row, [inner.x, inner.x + inner.width]).length === 0);
}
