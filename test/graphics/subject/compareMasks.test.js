import * as skia from '@shopify/react-native-skia';
import { createGrayImage } from '../../../src/graphics/photo/layers';
import { getCorners } from '../../../src/graphics/photo/rects';
import { isBodyTruncated, isFineMaskComplete } from '../../../src/graphics/subject/compareMasks';
import { createModelRunner } from '../../../src/graphics/subject/modelRunner';

const RECT = { x: 0, y: 0, width: 100, height: 100 };
const LEFT_PERSON = { x: 10, y: 10, width: 35, height: 70 };
const RIGHT_PERSON = { ...LEFT_PERSON, x: 55 };
const GAP = { ...LEFT_PERSON, x: 45, width: 10 };
const FACES = [20, 65].map((x) => ({ bounds: { x, y: 20, width: 15, height: 15 } }));
const runner = createModelRunner(skia);

function createMask(rects) {
    const data = new Uint8Array(RECT.width * RECT.height);
    for (const { x, y, width, height } of rects) {
        for (let row = y; row < y + height; row += 1) {
            data.fill(255, row * RECT.width + x, row * RECT.width + x + width);
        }
    }
    return { image: createGrayImage(skia, { ...RECT, data }), rect: RECT };
}

function createSegmentation(fineRects, coarseRects) {
    return { fineMask: createMask(fineRects), coarseMask: createMask(coarseRects), faces: FACES };
}

test.each([
    ['only the gap between two people', RIGHT_PERSON, true],
    ["a person's hair", { ...RIGHT_PERSON, y: 20, height: 60 }, false],
    ["a person's body", { ...RIGHT_PERSON, height: 30 }, false],
])('judges whether a fine mask that lacks %s is complete', (_, rightPart, isExpected) => {
    const segmentation = createSegmentation([LEFT_PERSON, rightPart], [LEFT_PERSON, GAP, RIGHT_PERSON]);

    expect(isFineMaskComplete(runner, segmentation)).toBe(isExpected);
});

test.each([
    ['goes on below it', 90, true],
    ['ends with it', 70, false],
])('judges whether a body is truncated when the coarse mask %s', (_, height, isExpected) => {
    const segmentation = createSegmentation([LEFT_PERSON], [{ ...LEFT_PERSON, height }]);

    expect(isBodyTruncated(runner, segmentation, [getCorners(LEFT_PERSON)])).toBe(isExpected);
});
