import { clamp } from '../../utilities/clamp';
import { getColorDifference, getCompositeColor } from './pixelColors';
import {
    appendRun,
    containsPixel,
    countPixels,
    dilateRunSet,
    forEachRun,
    intersectRunSets,
    subtractRunSet,
    uniteRunSets,
} from './runSet';
import { sampleGradation, sampleGrain } from './sampleTappedColor';
import { splitComponents } from './splitComponents';

const MAX_COLOR_DIFFERENCE = 0.1 * 255;
// A patch of fewer pixels is a speck of grain rather than a shape.
const MIN_PATCH_AREA = 300;
// The width of a stroke's anti-aliased edge.
const EDGE_WIDTH = 2;

const isPatch = (component) => countPixels(component) >= MIN_PATCH_AREA;

/**
 * Finds what a tap at `seed` fills. `pixels` holds one premultiplied 32-bit value for each pixel of `region.bounds`.
 * - `area` is the run set that is connected to `seed` and within 10% of the color seen there.
 * - `strokes` is the run set of the other colors that adjoin `area`.
 * - `tappedPixels` lists the values that make up the tapped color, starting with that of `seed`.
 */
export function findMatchingArea(region, seed, { pixels, isInverted }) {
    const { x: left, y: top, width, height } = region.bounds;
    const getPixel = (x, y) => pixels[clamp(y - top, 0, height - 1) * width + clamp(x - left, 0, width - 1)];
    const grainPixels = sampleGrain({ getPixel, isInverted }, region, seed);
    const tappedPixels = [...sampleGradation({ getPixel, isInverted }, region, seed), ...grainPixels];

    let matches = findMatchingRuns(region, pixels, createMatcher(tappedPixels, isInverted));
    if (grainPixels.length > 0) {
        const specks = splitComponents(subtractRunSet(region, matches)).filter((component) => !isPatch(component));
        matches = uniteRunSets([matches, ...specks]);
    }
    const reach = findReach(region, seed, matches);
    // Specks of the tapped color that show through an adjoining crayon stroke are part of the area.
    return { area: intersectRunSets(matches, reach), strokes: subtractRunSet(reach, matches), tappedPixels };
}

/** The part of `region` around `seed`, up to the patches of `matches` that strokes cut off from it. */
function findReach(region, seed, matches) {
    const containsSeed = (component) => containsPixel(component, seed);
    const components = splitComponents(matches);
    const otherPatches = components.filter((component) => isPatch(component) && !containsSeed(component));
    if (otherPatches.length === 0) {
        return region;
    }
    const openPart = subtractRunSet(region, dilateRunSet(uniteRunSets(otherPatches), EDGE_WIDTH));
    return splitComponents(uniteRunSets([openPart, components.find(containsSeed)])).find(containsSeed);
}

/** The seed's color is compared exactly. The rest of `tappedPixels` is compared once for each 15-bit color. */
function createMatcher(tappedPixels, isInverted) {
    const getBucket = (color) => ((color >> 3) & 0x1f) | ((color >> 6) & 0x3e0) | ((color >> 9) & 0x7c00);
    const [seedColor, ...otherColors] = tappedPixels.map((pixel) => getCompositeColor(pixel, isInverted));
    const distinctColors = [...new Map(otherColors.map((color) => [getBucket(color), color])).values()];
    const resultsByBucket = new Array(2 ** 15).fill(null);

    return function isMatch(pixel) {
        const color = getCompositeColor(pixel, isInverted);
        const bucket = getBucket(color);
        resultsByBucket[bucket] ??= isNearAny(color, distinctColors);
        return resultsByBucket[bucket] || getColorDifference(color, seedColor) <= MAX_COLOR_DIFFERENCE;
    };
}

function isNearAny(color, otherColors) {
    return otherColors.some((otherColor) => getColorDifference(color, otherColor) <= MAX_COLOR_DIFFERENCE);
}

function findMatchingRuns(region, pixels, isMatch) {
    const { bounds } = region;
    const rows = region.rows.map(() => []);
    forEachRun(region, (y, start, end) => {
        const rowOffset = (y - bounds.y) * bounds.width - bounds.x;
        const endOffset = rowOffset + end;
        let offset = rowOffset + start;
        while (offset < endOffset) {
            const startOffset = offset;
            const pixel = pixels[offset];
            do {
                offset += 1;
            } while (offset < endOffset && pixels[offset] === pixel);
            if (isMatch(pixel)) {
                appendRun(rows[y - region.top], startOffset - rowOffset, offset - rowOffset);
            }
        }
    });
    return { top: region.top, rows };
}
