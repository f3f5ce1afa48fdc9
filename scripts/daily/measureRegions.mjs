import { renderPage } from '../../src/graphics/page/renderPage';

// In Jest's sandbox, looking up a global for each pixel takes minutes.
const { min, SQRT2 } = Math;

const PIXELS_PER_UNIT = 2;
const MIN_PAPER_VALUE = 128;
/** Where two lines converge, rasterizing leaves specks of paper up to this radius, which read as part of the line. */
const MAX_PINHOLE_RADIUS = 1;

/** Returns each pixel's chamfer distance to the nearest ink or image edge, in pixels. */
function measureDistances(pixels, width, height) {
    const distances = new Float32Array(width * height);
    const getNeighborDistance = (index, step) =>
        min(
            min(distances[index + step], distances[index + step * width]) + 1,
            min(distances[index + step * width - 1], distances[index + step * width + 1]) + SQRT2,
        );
    for (let row = 1; row < height - 1; row += 1) {
        for (let index = row * width + 1; index < (row + 1) * width - 1; index += 1) {
            distances[index] = pixels[4 * index] < MIN_PAPER_VALUE ? 0 : getNeighborDistance(index, -1);
        }
    }
    for (let index = distances.length - 1; index >= 0; index -= 1) {
        if (distances[index] > 0) {
            distances[index] = min(distances[index], getNeighborDistance(index, 1));
        }
    }
    return distances;
}

/** Clears the connected paper around `seedIndex` in `distances`, and returns its pixels and its deepest one. */
function takeRegion(distances, width, seedIndex) {
    const region = { pixelIndexes: [], deepestIndex: seedIndex, depth: 0 };
    function visitPixel(index) {
        if (distances[index] > region.depth) {
            region.depth = distances[index];
            region.deepestIndex = index;
        }
        if (distances[index] > 0) {
            distances[index] = 0;
            region.pixelIndexes.push(index);
        }
    }
    visitPixel(seedIndex);
    for (let position = 0; position < region.pixelIndexes.length; position += 1) {
        const index = region.pixelIndexes[position];
        visitPixel(index - 1);
        visitPixel(index + 1);
        visitPixel(index - width);
        visitPixel(index + width);
    }
    return region;
}

/**
 * Rasterizes `lineArt` and returns its enclosed regions of paper as `{ x, y, radius, listPoints }`: the largest circle
 * that fits, and a function that lists the region's pixels. All are in the units of `lineArt`.
 */
export function measureRegions(skia, lineArt) {
    const image = renderPage(
        skia,
        { lineArt },
        { longEdge: PIXELS_PER_UNIT * Math.max(lineArt.width, lineArt.height) },
    );
    const width = image.width();
    const distances = measureDistances(image.readPixels(), width, image.height());
    image.dispose();

    const getPoint = (index) => ({
        x: ((index % width) + 0.5) / PIXELS_PER_UNIT,
        y: (Math.floor(index / width) + 0.5) / PIXELS_PER_UNIT,
    });
    const regions = [];
    for (let index = 0; index < distances.length; index += 1) {
        if (distances[index] > 0) {
            regions.push(takeRegion(distances, width, index));
        }
    }
    // The first region is the paper around the drawing.
    return regions
        .slice(1)
        .map(({ pixelIndexes, deepestIndex, depth }) => ({
            ...getPoint(deepestIndex),
            radius: (depth - 0.5) / PIXELS_PER_UNIT,
            listPoints: () => pixelIndexes.map(getPoint),
        }))
        .filter(({ radius }) => radius > MAX_PINHOLE_RADIUS);
}
