import * as fc from 'fast-check';
import {
    areFramingsEqual,
    FULL_CROP,
    getCenteredCrop,
    getCropViewport,
    moveCrop,
    resizeCrop,
    rotateFraming,
} from '../../../src/utilities/create/framing';

const EPSILON = 1e-9;
const PIXEL_SIZE = { width: 4000, height: 3000 };
const distance = fc.double({ min: -2, max: 2, noNaN: true });
const corner = fc.record({ xEdge: fc.constantFrom('left', 'right'), yEdge: fc.constantFrom('top', 'bottom') });
const drag = fc.record({ offset: fc.record({ x: distance, y: distance }), corner: fc.option(corner) });
const applyDrag = (crop, step) =>
    step.corner ? resizeCrop(crop, step.corner, step.offset, PIXEL_SIZE) : moveCrop(crop, step.offset);
const draggedCrop = fc.array(drag).map((drags) => drags.reduce(applyDrag, FULL_CROP));

test('keeps the crop inside the photo after any drags', () => {
    const isInside = (crop) => Object.values(crop).every((edge) => edge >= -EPSILON && edge <= 1 + EPSILON);

    fc.assert(fc.property(draggedCrop, isInside), { seed: 1 });
});

test('keeps at least 128 pixels of each side after any drags', () => {
    const isLargeEnough = (crop) =>
        Math.min((crop.right - crop.left) * 4000, (crop.bottom - crop.top) * 3000) >= 128 - EPSILON;

    fc.assert(fc.property(draggedCrop, isLargeEnough), { seed: 1 });
});

test('moves a top-left crop to the top right on a clockwise turn', () => {
    const framing = rotateFraming({ quarterTurns: 3, crop: { left: 0, top: 0, right: 0.5, bottom: 0.25 } });

    expect(framing).toEqual({ quarterTurns: 0, crop: { left: 0.75, top: 0, right: 1, bottom: 0.5 } });
});

test('centers a square crop on a wide photo', () => {
    const crop = getCenteredCrop({ width: 400, height: 200 }, { width: 1, height: 1 });

    expect(crop).toEqual({ left: 0.25, top: 0, right: 0.75, bottom: 1 });
});

test('crops 500 pixels out of a 12 MP photo', () => {
    const crop = resizeCrop(FULL_CROP, { xEdge: 'right', yEdge: 'bottom' }, { x: -0.875, y: 0 }, PIXEL_SIZE);

    expect(crop.right * 4000).toBe(500);
});

test('four turns give an equal framing', () => {
    const isRestored = (crop) => {
        const framing = { quarterTurns: 0, crop };
        return areFramingsEqual(rotateFraming(rotateFraming(rotateFraming(rotateFraming(framing)))), framing);
    };

    fc.assert(fc.property(draggedCrop, isRestored), { seed: 1 });
});

test('zooms the view to twice a small crop, inside the photo', () => {
    const viewport = getCropViewport({ left: 0.875, top: 0.5, right: 1, bottom: 0.625 });

    expect(viewport).toEqual({ left: 0.75, top: 0.4375, right: 1, bottom: 0.6875 });
});
