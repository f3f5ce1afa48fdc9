import * as skia from '@shopify/react-native-skia';
import { getCorners } from '../../../src/graphics/photo/rects';
import { findSheetRect } from '../../../src/graphics/subject/isLineDrawing';
import { createModelRunner } from '../../../src/graphics/subject/modelRunner';
import { paintImage } from '../../support/paintImage';

const RECT = { x: 0, y: 0, width: 400, height: 400 };

/** Looks for a drawing in a white area with one small ring, on a dark ground. */
function findDrawing(area) {
    const image = paintImage({ ...RECT, background: '#303030' }, [
        { color: 'white', rect: [area.x, area.y, area.width, area.height] },
        { color: 'black', circle: [200, 130, 60], strokeWidth: 2 },
    ]);
    return findSheetRect(createModelRunner(skia, null), { image, rect: RECT }, [getCorners(area)]);
}

test('finds a sparse drawing on a sheet that lies on a table', () => {
    expect(findDrawing({ x: 20, y: 10, width: 360, height: 240 }).width).toBeCloseTo(353, 0);
});

test('does not take a pale sky with a few marks for a sheet', () => {
    expect(findDrawing({ x: 0, y: 0, width: 400, height: 250 })).toBeNull();
});
