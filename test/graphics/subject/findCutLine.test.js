import { createEllipse, createShape } from '../../../src/graphics/drawing/shapes';
import { getCorners } from '../../../src/graphics/photo/rects';
import { findCutLine } from '../../../src/graphics/subject/findCutLine';
import { NO_SUBJECT } from '../../../src/graphics/subject/findSubject';

const SIZE = { width: 100, height: 100 };
const BOUNDARY_LEVELS = { faint: 30, clear: 150 };
const OVAL = createEllipse({ x: 50, y: 50 }, 36, 40, 100);

function findLine(contour, boundaryLevel, subject) {
    const boundaryMap = { ...SIZE, data: new Uint8Array(4 * SIZE.width * SIZE.height).fill(boundaryLevel) };
    return findCutLine([contour], boundaryMap, { x: 0, y: 0, ...SIZE }, { ...NO_SUBJECT, ...subject });
}

describe('an animal', () => {
    test('with a faint lower boundary is cut where it is still wide', () => {
        // The oval has 80% of its width at y = 74.
        expect(findLine(OVAL, BOUNDARY_LEVELS.faint)).toBeCloseTo(73, -0.5);
    });

    test('with a clear boundary stays whole', () => {
        expect(findLine(OVAL, BOUNDARY_LEVELS.clear)).toBeNull();
    });

    test('whose paws the lower edge cuts off is cut where it is still wide', () => {
        expect(findLine(createEllipse({ x: 50, y: 60 }, 36, 40, 100), BOUNDARY_LEVELS.clear)).toBeCloseTo(83, -0.5);
    });

    test('stays whole if it is a pet that shows its legs', () => {
        const pets = [{ center: { x: 50, y: 25 }, size: 10, eyes: [{ x: 45, y: 22 }] }];

        expect(findLine(OVAL, BOUNDARY_LEVELS.faint, { pets })).toBeNull();
    });

    test('that lies stays whole', () => {
        expect(findLine(createEllipse({ x: 50, y: 50 }, 40, 20, 100), BOUNDARY_LEVELS.faint)).toBeNull();
    });

    test('that is wide at the lower edge stays whole', () => {
        expect(findLine(getCorners({ x: 30, y: 10, width: 40, height: 90 }), BOUNDARY_LEVELS.faint)).toBeNull();
    });
});

describe('a person', () => {
    // prettier-ignore
    const PARTLY_HIDDEN_BUST = createShape([[20, 10], [80, 10], [80, 85], [55, 85], [55, 100], [20, 100]]);

    function findPersonLine(contour, { hipsX = 50, hipsY = 100, feet = [], hands = [], coats = [] } = {}) {
        return findLine(contour, BOUNDARY_LEVELS.clear, {
            faces: [{ bounds: { x: 42, y: 12, width: 16, height: 16 } }],
            hands,
            coats,
            poses: [{ crown: { x: 50, y: 10 }, hips: { x: hipsX, y: hipsY }, hands: [], feet }],
        });
    }

    test('whose feet show stays whole', () => {
        expect(findPersonLine(OVAL, { feet: [{ x: 50, y: 88 }] })).toBeNull();
    });

    test('who lies down stays whole', () => {
        expect(findPersonLine(OVAL, { hipsX: 80, hipsY: 30 })).toBeNull();
    });

    test('keeps all of their hair', () => {
        const coats = [getCorners({ x: 55, y: 10, width: 25, height: 75 })];

        expect(findPersonLine(PARTLY_HIDDEN_BUST, { coats })).toBeNull();
    });

    test('behind a table is cut just above its edge', () => {
        expect(findPersonLine(getCorners({ x: 20, y: 10, width: 60, height: 70 }))).toBeCloseTo(78, 0);
    });

    test('whose legs leave the photo is cut to the proportions of paper', () => {
        const line = findPersonLine(getCorners({ x: 30, y: 10, width: 40, height: 90 }), { hipsY: 50 });

        expect((line - 10) / 40).toBeCloseTo(1.45, 1);
    });

    test('is never cut above the hips only to fill the paper', () => {
        const line = findPersonLine(getCorners({ x: 38, y: 10, width: 24, height: 90 }), { hipsY: 70 });

        expect(line).toBeGreaterThan(70);
    });

    test('whose lower right is hidden is cut above that part', () => {
        expect(findPersonLine(PARTLY_HIDDEN_BUST)).toBeCloseTo(79, -0.5);
    });

    test('keeps a hand beside a hidden part', () => {
        expect(findPersonLine(PARTLY_HIDDEN_BUST, { hands: [{ bounds: { y: 78, height: 10 } }] })).toBeNull();
    });
});
