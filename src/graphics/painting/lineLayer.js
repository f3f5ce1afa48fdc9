import { clamp } from '../../utilities/clamp';
import { drawLineArt } from '../page/drawLineArt';
import { getPageColors } from '../page/pageColors';
import { getRasterSize } from '../page/pageSize';
import { renderPage, THUMBNAIL_LONG_EDGE } from '../page/renderPage';
import { createIncrementalTask } from './incrementalTask';
import { buildRegionIndex, findRegion } from './regionIndex';
import { drawFilteredImage, readRgba, recordPicture } from './skiaHelpers';

const MAX_LINE_OVERLAP = 3;

/** The locked lines of a page, in the pixels of its color layer, and the regions that they enclose. */
export function createLineLayer(skia, { lineArt, isInverted, longEdge }) {
    const { width, height } = getRasterSize(lineArt, longEdge);
    const bounds = { x: 0, y: 0, width, height };
    const image = renderPage(skia, { lineArt, isInverted }, { longEdge, isTransparent: true });
    const thumbnailImage = renderPage(
        skia,
        { lineArt, isInverted },
        { longEdge: THUMBNAIL_LONG_EDGE, isTransparent: true },
    );
    // A library page has only fills, whose lines are at least 6 px wide, so it gets the maximum overlap.
    const minLineWidth = (Math.min(...lineArt.strokes.map((stroke) => stroke.width)) * width) / lineArt.width;
    // Color extends this many pixels under a line: past its anti-aliased edge, but never out of its other side.
    const lineOverlap = clamp(Math.floor(minLineWidth / 2), 1, MAX_LINE_OVERLAP);
    const regionIndex = createIncrementalTask(
        buildRegionIndex({ pixels: readRgba(skia, image, bounds), width, height }, lineOverlap),
    );

    return {
        bounds,
        lineOverlap,
        thumbnailImage,
        /** Starts finding the regions, which otherwise happens on first use. Returns a function that stops it. */
        indexInBackground: regionIndex.runInBackground,
        getRegions: regionIndex.getResult,
        findRegion: (point) => findRegion(regionIndex.getResult(), point),
        createRasterPicture: () => recordPicture(skia, (canvas) => drawFilteredImage(skia, canvas, image, bounds)),
        createVectorPicture: () =>
            recordPicture(skia, (canvas) => {
                canvas.scale(width / lineArt.width, height / lineArt.height);
                drawLineArt(skia, canvas, lineArt, getPageColors(isInverted).ink);
            }),
        dispose: () => [image, thumbnailImage].forEach((resource) => resource.dispose()),
    };
}
