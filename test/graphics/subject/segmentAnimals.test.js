import * as skia from '@shopify/react-native-skia';
import { getBounds } from '../../../src/graphics/drawing/curves';
import { getCorners } from '../../../src/graphics/photo/rects';
import { createModelRunner } from '../../../src/graphics/subject/modelRunner';
import { excludeProps } from '../../../src/graphics/subject/segmentAnimals';

const RECT = { x: 0, y: 0, width: 100, height: 100 };
const runner = createModelRunner(skia, null);

/** Returns a mask that marks RECT from its left edge to `right`. */
function createMask(right, isAnimal) {
    const data = new Uint8Array(RECT.width).fill(255, 0, right);
    return { ...runner.createMask({ width: RECT.width, height: 1, data, rect: RECT }), isAnimal };
}

/** The subject segmenter marks all of RECT in both views, and the animal segmenter only `petWidth` of it. */
function excludePropsBeside(petWidth, faces = []) {
    const masks = [0, 1].flatMap(() => [createMask(RECT.width, false), createMask(petWidth, true)]);
    return excludeProps(runner, { masks, faces, pets: [{ center: { x: 20, y: 20 } }], silhouette: [getCorners(RECT)] });
}

afterEach(() => runner.releaseMasks());

test('leaves a prop out of the pet’s region', () => {
    expect(getBounds(excludePropsBeside(50).petRegion.flat()).right).toBeLessThan(55);
});

test('lets the animal masks outvote the others beside a prop', () => {
    expect(excludePropsBeside(50).masks.map(({ isAnimal }) => isAnimal)).toEqual([false, true, true]);
});

test('finds no prop beside a pet that fills its silhouette', () => {
    expect(excludePropsBeside(90)).toBeNull();
});

test('does not take a person for a prop', () => {
    expect(excludePropsBeside(50, [{}])).toBeNull();
});
