import { appendRun, containsPixel, forEachRun } from './runSet';
import { splitComponents } from './splitComponents';

const MAX_CHANNEL_DIFFERENCE = 0.1 * 255;

/**
 * Returns the run set of the pixels of `region` that are connected to `seed` and within 10% of its color.
 * `pixels` holds one premultiplied 32-bit value for each pixel of `region.bounds`.
 */
export function findMatchingArea(region, seed, pixels) {
    const { bounds } = region;
    const getRowOffset = (y) => (y - bounds.y) * bounds.width - bounds.x;
    const seedPixel = pixels[getRowOffset(seed.y) + seed.x];
    const rows = region.rows.map(() => []);

    forEachRun(region, (y, start, end) => {
        const rowOffset = getRowOffset(y);
        const endOffset = rowOffset + end;
        let offset = rowOffset + start;
        while (offset < endOffset) {
            const startOffset = offset;
            const pixel = pixels[offset];
            do {
                offset += 1;
            } while (offset < endOffset && pixels[offset] === pixel);
            if (isWithinTolerance(pixel, seedPixel)) {
                appendRun(rows[y - region.top], startOffset - rowOffset, offset - rowOffset);
            }
        }
    });
    return splitComponents({ top: region.top, rows }).find((component) => containsPixel(component, seed));
}

function isWithinTolerance(first, second) {
    for (let shift = 24; shift >= 0; shift -= 8) {
        if (Math.abs(((first >>> shift) & 255) - ((second >>> shift) & 255)) > MAX_CHANNEL_DIFFERENCE) {
            return false;
        }
    }
    return true;
}
