import * as fc from 'fast-check';
import { composePage } from '../../../src/graphics/composition';
import { clipToFrame } from '../../../src/graphics/composition/clipToFrame';
import { createFrameRegion } from '../../../src/graphics/composition/pageStyle';
import { containsPoint, getBounds } from '../../../src/graphics/drawing/curves';
import { transformPoints } from '../../../src/graphics/drawing/drawing';
import { labelPaperAreas } from '../../support/paperAreas';
import { BUST, COUPLE, createFigure, parseRegion, STANDING_CHILD } from '../../support/sampleFigures';

const SIDES = ['left', 'top', 'right', 'bottom'];
const PANORAMA = createFigure({ width: 2480, height: 1000, pathData: 'M0 500H2480V1000H0Z', hasBackground: true });

const roundValues = (object) =>
    Object.fromEntries(Object.entries(object).map(([key, value]) => [key, Math.round(value)]));
const getPlacedBounds = (points, { placement }) => roundValues(getBounds(transformPoints(points, placement)));

/** A cross whose arms reach the picture's edge on `cutSides`. */
function createCross({ width, height, cutSides }) {
    const [left, top, right, bottom] = SIDES.map((side) => (cutSides.includes(side) ? 0 : 100));
    const [x1, x2, y1, y2] = [0.35 * width, 0.65 * width, 0.35 * height, 0.65 * height];
    const pathData = `M${x1} ${top}H${x2}V${y1}H${width - right}V${y2}H${x2}V${height - bottom}H${x1}V${y2}H${left}V${y1}H${x1}Z`;
    return createFigure({ width, height, pathData, cutSides });
}

test('uses the page size and margin of the library', () => {
    const { drawing, frame } = composePage(STANDING_CHILD);

    expect(drawing).toMatchObject({ width: 1754, height: 2480 });
    expect(roundValues(frame)).toEqual({ left: 63, top: 63, right: 1691, bottom: 2417 });
});

test('centers an uncut subject and fills the height with it', () => {
    expect(getPlacedBounds(STANDING_CHILD.silhouette[0], composePage(STANDING_CHILD))).toEqual({
        left: 444,
        top: 143,
        right: 1310,
        bottom: 2337,
    });
});

test.each([
    [['bottom'], 2480],
    [[], 1754],
])('a square subject that is cut at %j gets a page %d wide', (cutSides, expectedWidth) => {
    const figure = createCross({ width: 2400, height: 2400 - 100 * cutSides.length, cutSides });

    expect(composePage(figure).drawing.width).toBe(expectedWidth);
});

test('turns the page for a wide subject', () => {
    expect(composePage(COUPLE).drawing).toMatchObject({ width: 2480, height: 1754 });
});

test.each([
    ['a wide subject', COUPLE],
    ['a panorama', PANORAMA],
])('keeps a forced orientation for %s', (_description, figure) => {
    expect(composePage(figure, { orientation: 'portrait' }).drawing).toMatchObject({ width: 1754, height: 2480 });
});

test('gives a photo with its background a page of its own shape', () => {
    expect(composePage(PANORAMA).drawing).toMatchObject({ width: 2480, height: 1056 });
});

test('keeps the space that a manual crop leaves around the subject', () => {
    const page = composePage(STANDING_CHILD, { hasManualCrop: true });

    expect(getPlacedBounds(parseRegion('M0 0L1100 2480')[0], page)).toMatchObject({ top: 143, bottom: 2337 });
});

test('keeps the background out of the subject, whichever edges cut it', () => {
    const length = fc.integer({ min: 1000, max: 2480 });
    const cross = fc.record({ width: length, height: length, cutSides: fc.subarray(SIDES) });
    fc.assert(
        fc.property(cross, fc.constantFrom('', 'Mia'), ({ width, height, cutSides }, lettering) => {
            const { drawing, placement } = composePage(createCross({ width, height, cutSides }), { lettering });
            const probes = [
                [0.5, 0.5],
                [0.3, 0.3],
                [0.7, 0.3],
                [0.3, 0.7],
                [0.7, 0.7],
            ].map(([x, y]) => ({ x: x * width, y: y * height }));
            const [subjectLabel, ...backgroundLabels] = transformPoints(probes, placement).map(
                labelPaperAreas(drawing).getLabel,
            );

            expect(backgroundLabels).not.toContain(subjectLabel);
        }),
        { seed: 1, numRuns: 24 },
    );
});

test('never trims the head of a bust', () => {
    const bust = fc.record({
        width: fc.integer({ min: 1300, max: 2480 }),
        height: fc.integer({ min: 1300, max: 2480 }),
        left: fc.integer({ min: 40, max: 500 }),
    });
    fc.assert(
        fc.property(bust, ({ width, height, left }) => {
            const headPath = `M${left} 1100V100H${left + 760}V1100`;
            const page = composePage(
                createFigure({
                    width,
                    height,
                    pathData: `${headPath}L${width} 1250V${height}H0V1250Z`,
                    cutSides: ['left', 'right', 'bottom'],
                    faceBounds: [{ left: left + 120, top: 400, right: left + 640, bottom: 1100 }],
                }),
            );
            const head = getPlacedBounds(parseRegion(headPath)[0], page);
            const { frame } = page;

            expect(
                Math.min(
                    head.left - frame.left,
                    head.top - frame.top,
                    frame.right - head.right,
                    frame.bottom - head.bottom,
                ),
            ).toBeGreaterThan(0);
        }),
        { seed: 1 },
    );
});

test('clips any fill to the rounded frame', () => {
    const frame = { left: 100, top: 100, right: 500, bottom: 500 };
    const point = fc.record({ x: fc.integer({ min: 0, max: 600 }), y: fc.integer({ min: 0, max: 600 }) });
    fc.assert(
        fc.property(fc.array(point, { minLength: 3 }), point, (contour, { x, y }) => {
            const probe = { x: x + 0.317, y: y + 0.713 };
            const { fills } = clipToFrame({ strokes: [], fills: [[contour]] }, frame);

            expect(containsPoint(fills.flat(), probe)).toBe(
                containsPoint([contour], probe) && containsPoint(createFrameRegion(frame), probe),
            );
        }),
        { seed: 1, numRuns: 500, unbiased: true },
    );
});

test('moves the subject down to make room for lettering', () => {
    expect(
        getPlacedBounds(BUST.silhouette[0], composePage(BUST, { lettering: 'Happy 5th Birthday, Mia!' })).top,
    ).toBeGreaterThan(600);
});

test('shows the new ink after a slider change that keeps the silhouette', () => {
    const stroke = { points: parseRegion('M450 400H650')[0], width: 99, isClosed: false };
    composePage(STANDING_CHILD, { sceneId: 'garden' });

    const { drawing } = composePage(
        { ...STANDING_CHILD, drawing: { ...STANDING_CHILD.drawing, strokes: [stroke] } },
        { sceneId: 'garden' },
    );

    expect(drawing.strokes.filter(({ width }) => width > 50)).toHaveLength(1);
});

describe('shading', () => {
    const shading = {
        jpeg: 'gray',
        rect: { x: 0, y: 0, width: 2480, height: 1000 },
        clipContours: parseRegion('M0 0H2480V1000H0Z'),
    };
    const composeShading = () =>
        composePage({ ...PANORAMA, drawing: { ...PANORAMA.drawing, shading } }).drawing.shading;

    test('moves with the picture', () => {
        expect(roundValues(composeShading().rect)).toEqual({ x: 47, y: 47, width: 2387, height: 962 });
    });

    test('ends at the frame', () => {
        expect(roundValues(getBounds(composeShading().clipContours.flat()))).toEqual({
            left: 63,
            top: 63,
            right: 2417,
            bottom: 993,
        });
    });
});
