import * as skia from '@shopify/react-native-skia';
import { measureHeapBytes } from '../../../scripts/support/skiaHeap';
import { createEvenOddPath } from '../../../src/graphics/page/evenOddPath';

const NESTED_SQUARES = 'M0 0H30V30H0ZM10 10H20V20H10Z';

test('a contour inside another one is a hole, whatever its direction', () => {
    const path = createEvenOddPath(skia, NESTED_SQUARES);

    expect([path.contains(5, 5), path.contains(15, 15)]).toEqual([true, false]);
});

test('disposing of a path frees its memory', () => {
    const createAndDispose = () => createEvenOddPath(skia, NESTED_SQUARES.repeat(2000)).dispose();
    createAndDispose();
    const initialByteCount = measureHeapBytes();

    Array.from({ length: 10 }).forEach(createAndDispose);

    // One leaked path is 150 kB.
    expect(measureHeapBytes() - initialByteCount).toBeLessThan(100e3);
});
