import { composePage } from '../../../src/graphics/composition';
import { SCENES } from '../../../src/graphics/composition/sceneCatalog';
import { intersectInk, offsetContours } from '../../../src/graphics/drawing/clipping';
import { containsPoint, getBounds, resampleCurve } from '../../../src/graphics/drawing/curves';
import { transformPoints } from '../../../src/graphics/drawing/drawing';
import { createRoundedRectangle, getCenter, transformBounds } from '../../../src/graphics/drawing/rectangles';
import { labelPaperAreas } from '../../support/paperAreas';
import { BUST, COUPLE, createFigure, parseRegion, STANDING_CHILD } from '../../support/sampleFigures';

// In square page units. A smaller area is a few pixels of antialiasing in a sharp corner, and 70 is 1 mm² on A4.
const MIN_SLIVER_AREA = 20;
const MAX_SLIVER_AREA = 70;

const SUBJECTS = [
    ['a bust with a name', BUST, 'Zoë'],
    ['a standing child', STANDING_CHILD, ''],
    ['a couple in landscape', COUPLE, ''],
];

describe.each(SCENES.map(({ id }) => id))('%s', (sceneId) => {
    describe.each(SUBJECTS)('around %s', (_description, figure, lettering) => {
        let page;
        let paper;
        let faces;

        beforeAll(() => {
            page = composePage(figure, { sceneId, lettering });
            paper = labelPaperAreas(page.drawing);
            faces = figure.faceBounds.map((bounds) => transformBounds(bounds, page.placement));
        });

        test('has many areas to color', () => {
            expect(paper.areas.filter((area) => area > MAX_SLIVER_AREA).length).toBeGreaterThan(40);
        });

        test('leaves no slivers', () => {
            expect(paper.areas.filter((area) => area > MIN_SLIVER_AREA && area < MAX_SLIVER_AREA)).toEqual([]);
        });

        test('draws nothing over a face', () => {
            const { strokes, fills } = intersectInk(
                page.drawing,
                faces.map((bounds) => createRoundedRectangle(bounds, Infinity)),
            );

            expect([...strokes, ...fills]).toEqual([]);
        });

        test('keeps a fill of the scene out of the subject', () => {
            const [surround] = offsetContours([transformPoints(figure.silhouette[0], page.placement)], 20);
            const probes = resampleCurve(surround, 20, true).filter(({ y }) => y < faces[0].bottom);

            expect(probes.map(paper.getLabel)).not.toContain(paper.getLabel(getCenter(faces[0])));
        });
    });
});

test('continues cut shoulders as arms where the page is wider than the bust', () => {
    const { drawing, placement } = composePage(BUST, { sceneId: 'mandala', orientation: 'landscape' });
    const probes = [
        { x: 800, y: 2300 },
        { x: -50, y: 2380 },
        { x: 1650, y: 2380 },
        { x: -50, y: 1900 },
    ];

    const [chestLabel, ...otherLabels] = transformPoints(probes, placement).map(labelPaperAreas(drawing).getLabel);

    expect(otherLabels.map((label) => label === chestLabel)).toEqual([true, true, false]);
});

test('hangs a photo with its background in a frame of its own', () => {
    const photo = createFigure({ width: 1860, height: 2480, pathData: 'M0 1240H1860V2480H0Z', hasBackground: true });
    const { drawing, placement } = composePage(photo, { sceneId: 'hearts' });
    const probes = [
        { x: 930, y: 600 },
        { x: 150, y: 150 },
        { x: 1710, y: 1100 },
        { x: 930, y: -30 },
        { x: 930, y: 1400 },
    ];

    const [skyLabel, ...otherLabels] = transformPoints(probes, placement).map(labelPaperAreas(drawing).getLabel);

    expect(otherLabels.map((label) => label === skyLabel)).toEqual([true, true, false, false]);
});

test('keeps shading off a motif in front of the subject', () => {
    const shading = { jpeg: 'gray', rect: { x: 0, y: 0, width: 1600, height: 2480 }, clipContours: BUST.silhouette };
    const { drawing } = composePage({ ...BUST, drawing: { ...BUST.drawing, shading } }, { sceneId: 'birthday' });
    const [onChest, onCake] = [
        { x: 877, y: 2180 },
        { x: 400, y: 2180 },
    ];

    expect([onChest, onCake].map((point) => containsPoint(drawing.shading.clipContours, point))).toEqual([true, false]);
});

test('ends the lines of a cut body behind the foreground', () => {
    const seam = { points: parseRegion('M800 1800V2480')[0], width: 99, isClosed: false };
    const { drawing } = composePage(
        { ...BUST, drawing: { ...BUST.drawing, strokes: [seam] } },
        { sceneId: 'birthday' },
    );

    const { bottom } = getBounds(drawing.strokes.find(({ width }) => width > 50).points);

    expect(Math.round(bottom)).toBe(2234);
});

test('rejects an unknown sceneId', () => {
    expect(() => composePage(BUST, { sceneId: 'circus' })).toThrow('Unknown sceneId: circus');
});
