import * as fc from 'fast-check';
import { getBounds } from '../../../src/graphics/drawing/curves';
import { removeSlivers } from '../../../src/graphics/drawing/removeSlivers';
import { parseRegion } from '../../support/sampleFigures';

const MIN_RADIUS = 16;
const FRAME = { points: parseRegion('M0 0H400V400H0Z')[0], width: 14, isClosed: true, fixedGroup: 'frame' };

function removeSliversInFrame(pathData, fixedGroup) {
    const lines = parseRegion(pathData).map((points) => ({ points, width: 10, fixedGroup }));
    const { strokes, fills } = removeSlivers({ strokes: [FRAME, ...lines], fills: [] }, MIN_RADIUS);
    return { lineBounds: strokes.filter(({ width }) => width === 10).map(({ points }) => getBounds(points)), fills };
}

test('removes a line that runs close beside a fixed one, and keeps a distant one', () => {
    expect(removeSliversInFrame('M10 0V400M200 0V400').lineBounds).toEqual([
        { left: 200, top: 0, right: 200, bottom: 400 },
    ]);
});

test('removes only one side of a sliver, so that the areas on either side stay apart', () => {
    expect(removeSliversInFrame('M200 400V20M200 20L170 0M200 20L210 0').lineBounds).toEqual([
        { left: 200, top: 20, right: 200, bottom: 400 },
        { left: 200, top: 0, right: 210, bottom: 20 },
    ]);
});

test('removes a sliver whose side is drawn twice', () => {
    expect(removeSliversInFrame('M30 0L0 30M30 0L0 30').lineBounds).toEqual([]);
});

test('inks a sliver between two fixed lines', () => {
    const { fills } = removeSliversInFrame('M0 20L20 0', 'subject');

    expect(fills.map(([contour]) => getBounds(contour))).toEqual([{ left: 0, top: 0, right: 20, bottom: 20 }]);
});

test('removes a line across a corner exactly when the incircle of the corner is too small', () => {
    const leg = fc.integer({ min: 8, max: 120 });
    fc.assert(
        fc.property(leg, leg, (x, y) => {
            const radius = (x + y - Math.hypot(x, y)) / 2;

            expect(removeSliversInFrame(`M${x} 0L0 ${y}`).lineBounds).toHaveLength(radius < MIN_RADIUS ? 0 : 1);
        }),
        { seed: 1 },
    );
});

test('keeps two mirrored loops that start at the same point', () => {
    const { lineBounds } = removeSliversInFrame('M200 200L300 100V300L200 200M200 200L100 300V100L200 200');

    expect(lineBounds).toHaveLength(2);
});
