import * as skia from '@shopify/react-native-skia';
import * as fc from 'fast-check';
import { containsPoint, getBounds, resampleCurve } from '../../../../src/graphics/drawing/curves';
import { mergeInk } from '../../../../src/graphics/drawing/drawing';
import { createShape } from '../../../../src/graphics/drawing/shapes';
import { drawHands, fitSilhouetteToHands, measureHands } from '../../../../src/graphics/lineArt/hands';
import { createRenderer } from '../../../../src/graphics/lineArt/pixels/renderer';
import { renderView } from '../../../../src/graphics/photo/layers';
import { getCorners } from '../../../../src/graphics/photo/rects';
import { labelPaperAreas } from '../../../support/paperAreas';

const SIZE = { width: 800, height: 800 };
const STYLE = { widths: { outline: 13, detail: 9 } };
// An open hand that points up: the wrist, then one finger per row, starting with the thumb on the left.
// prettier-ignore
const JOINTS = [
    [400, 640],
    [330, 590], [270, 530], [220, 480], [170, 450],
    [320, 400], [290, 290], [275, 230], [260, 170],
    [385, 380], [380, 260], [378, 190], [375, 130],
    [445, 395], [465, 285], [475, 220], [485, 160],
    [495, 425], [540, 345], [565, 300], [590, 255],
].map(([x, y]) => ({ x, y, z: 0 }));
const FINGERTIPS = [4, 8, 12, 16, 20].map((index) => JOINTS[index]);
const PALM_CENTER = { x: 400, y: 500 };

/** The photo is all skin, except for `coverRect`. */
function measureInPhoto({ joints = JOINTS, coverRect } = {}) {
    const parts = renderView(skia, { rect: { x: 0, y: 0, ...SIZE }, size: { width: 200, height: 200 } }, (canvas) => {
        canvas.clear(skia.Skia.Color('blue'));
        if (coverRect) {
            const paint = skia.Skia.Paint();
            paint.setColor(skia.Skia.Color('black'));
            canvas.drawRect(coverRect, paint);
        }
    });
    const renderer = createRenderer(skia);
    const hands = measureHands({ ...SIZE, parts, hands: [{ joints }] }, renderer);
    renderer.releaseImages();
    return hands;
}

/** Folds the last two joints of each finger that starts at one of `knuckleIndexes` back onto its knuckle. */
function foldFingers(knuckleIndexes) {
    const findKnuckle = (index) => knuckleIndexes.find((knuckleIndex) => [2, 3].includes(index - knuckleIndex));
    return JOINTS.map((_, index) => JOINTS[findKnuckle(index) ?? index]);
}

function isPalmClosed(hands) {
    const { getLabel } = labelPaperAreas({ ...SIZE, ...drawHands(hands, mergeInk([]), STYLE) });
    return getLabel(PALM_CENTER) !== getLabel({ x: 400, y: 760 });
}

const listDrawnFingertips = ([{ contour }]) => FINGERTIPS.map((point) => containsPoint([contour], point));

test('draws all five fingers of an open hand', () => {
    expect(listDrawnFingertips(measureInPhoto())).toEqual([true, true, true, true, true]);
});

test('omits a finger that is behind something', () => {
    const hands = measureInPhoto({ coverRect: { x: 505, y: 200, width: 200, height: 210 } });

    expect(listDrawnFingertips(hands)).toEqual([true, true, true, true, false]);
});

test('never draws the middle finger alone', () => {
    const joints = foldFingers([5, 13, 17]);

    expect(listDrawnFingertips(measureInPhoto({ joints }))).toEqual([true, false, false, false, false]);
});

test('omits a fist that is seen from the side', () => {
    const joints = foldFingers([5, 9, 13, 17]).map(({ x, y }) => ({ x: 400 + x / 20, y, z: x }));

    expect(measureInPhoto({ joints })).toEqual([]);
});

test('removes a thin object that sticks out of a fist from the silhouette', () => {
    // prettier-ignore
    const armWithSpoon = createShape([
        [320, 790], [290, 280], [360, 250], [360, 40], [400, 40], [400, 250], [540, 330], [480, 790],
    ]);
    const hands = measureInPhoto({ joints: foldFingers([5, 9, 13, 17]) });

    const silhouette = fitSilhouetteToHands([resampleCurve(armWithSpoon, 9, true)], hands, SIZE);

    expect(containsPoint(silhouette, { x: 380, y: 100 })).toBe(false);
});

test('omits a hand whose palm is behind something', () => {
    expect(measureInPhoto({ coverRect: { x: 340, y: 400, width: 110, height: 160 } })).toEqual([]);
});

test('omits a hand that is too small to color', () => {
    expect(measureInPhoto({ joints: JOINTS.map(({ x, y }) => ({ x: x / 4, y: y / 4, z: 0 })) })).toEqual([]);
});

test('leaves the wrist open to a bare arm', () => {
    expect(isPalmClosed(measureInPhoto())).toBe(false);
});

test('closes the wrist at a sleeve', () => {
    expect(isPalmClosed(measureInPhoto({ coverRect: { x: 200, y: 680, width: 400, height: 120 } }))).toBe(true);
});

test('hides the ink behind the hand', () => {
    const stroke = { points: [PALM_CENTER, { x: 790, y: 500 }], width: 5, isClosed: false };

    const { strokes } = drawHands(measureInPhoto(), { strokes: [stroke], fills: [] }, STYLE);

    expect(getBounds(strokes.find(({ width }) => width === 5).points).left).toBeGreaterThan(500);
});

test('adds the fingers that the silhouette lacks', () => {
    const arm = getCorners({ x: 320, y: 500, width: 160, height: 300 });

    const silhouette = fitSilhouetteToHands([arm], measureInPhoto(), SIZE);

    expect(silhouette.map((contour) => FINGERTIPS.every((point) => containsPoint([contour], point)))).toEqual([true]);
});

test('keeps the ink of any pose inside the picture', () => {
    const coordinate = fc.integer({ min: -100, max: 900 });
    const poses = fc.array(fc.record({ x: coordinate, y: coordinate, z: coordinate }), {
        minLength: 21,
        maxLength: 21,
    });
    const isOutside = ({ x, y }) => !(x >= 0 && x <= 800 && y >= 0 && y <= 800);

    fc.assert(
        fc.property(poses, (joints) => {
            const { strokes } = drawHands(measureInPhoto({ joints }), mergeInk([]), STYLE);

            expect(strokes.flatMap(({ points }) => points).filter(isOutside)).toEqual([]);
        }),
        { seed: 12, numRuns: 10 },
    );
});
