import { loadFont } from '../../../assets/lettering';
import { transformPoints } from '../drawing/drawing';
import { centerBounds, getHeight, getWidth, transformBounds } from '../drawing/rectangles';
import { outlineRegion } from '../drawing/stackLayers';
import { splitWords } from './letteringText';
import { shapeWord } from './shapeWord';

// In font units, 1000 to the em.
const WORD_GAP = 290;
const LINE_HEIGHT = 980;
const MIN_LINE_GAP = 90;
const OUTLINE_WIDTH = 42;

/** In page units. Large letters are outlined no more heavily than the page's frame. */
const MAX_OUTLINE_WIDTH = 14;

/** Another line is used only if it makes the letters larger by this factor. */
const MIN_GAIN_PER_LINE = 1.15;

/** Returns every way to break `words` into at most `maxLineCount` lines. */
function listLineBreaks(words, maxLineCount) {
    const candidates = [[words]];
    for (let wordCount = 1; maxLineCount > 1 && wordCount < words.length; wordCount += 1) {
        for (const otherLines of listLineBreaks(words.slice(wordCount), maxLineCount - 1)) {
            candidates.push([words.slice(0, wordCount), ...otherLines]);
        }
    }
    return candidates;
}

/** Centers each line on x = 0. Returns `{ words: [{ contours, x, y }], bounds }`. */
function arrangeLines(lines) {
    const words = [];
    const bounds = { left: 0, top: Infinity, right: 0, bottom: -Infinity };
    let baseline = 0;
    for (const line of lines) {
        const width = line.reduce((sum, word) => sum + getWidth(word.bounds) + WORD_GAP, -WORD_GAP);
        const top = Math.min(...line.map((word) => word.bounds.top));
        baseline = Math.max(baseline + LINE_HEIGHT, bounds.bottom + MIN_LINE_GAP - top);
        let left = -width / 2;
        for (const word of line) {
            words.push({ contours: word.contours, x: left - word.bounds.left, y: baseline });
            left += getWidth(word.bounds) + WORD_GAP;
        }
        bounds.right = Math.max(bounds.right, width / 2);
        bounds.left = -bounds.right;
        bounds.top = Math.min(bounds.top, baseline + top);
        bounds.bottom = baseline + Math.max(...line.map((word) => word.bounds.bottom));
    }
    return { words, bounds };
}

/**
 * Draws `text` as outlined letters, centered in the bounds `area` and as large as fits. Returns
 * `{ ink, contours, bounds, lineCount }`, where `contours` is the region inside the letters, or null if the font has
 * none of the characters.
 */
export function drawLettering(text, area, { maxLineCount = 3, maxCapHeight = Infinity } = {}) {
    const shapedWords = splitWords(text).map(shapeWord);
    if (shapedWords.length === 0) {
        return null;
    }
    const { words, bounds, scale, lineCount } = listLineBreaks(shapedWords, maxLineCount)
        .map((lines) => {
            const block = arrangeLines(lines);
            const blockScale = Math.min(
                getWidth(area) / getWidth(block.bounds),
                getHeight(area) / getHeight(block.bounds),
                maxCapHeight / loadFont().capHeight,
            );
            const score = blockScale / MIN_GAIN_PER_LINE ** lines.length;
            return { ...block, scale: blockScale, lineCount: lines.length, score };
        })
        .reduce((best, candidate) => (candidate.score > best.score ? candidate : best));

    const placement = centerBounds(bounds, area, scale);
    const contours = words.flatMap((word) => {
        const [origin] = transformPoints([word], placement);
        return word.contours.map((points) => transformPoints(points, { scale, ...origin }));
    });
    const { ink } = outlineRegion(contours, Math.min(OUTLINE_WIDTH * scale, MAX_OUTLINE_WIDTH));
    return { ink, contours, bounds: transformBounds(bounds, placement), lineCount };
}
