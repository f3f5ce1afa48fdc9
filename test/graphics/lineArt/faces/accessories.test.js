import { FOREHEAD, LEFT_CHEEK, MOUTH } from './facePositions';
import { loadSamplePicture, markPart, measurePortraits, paintOver, renderFaces } from './faceSteps';

let picture;
let page;

beforeAll(async () => {
    picture = await loadSamplePicture();
    page = renderFaces(picture);
});

describe('glasses, beards and scarves', () => {
    const LENSES = 'M188 91H219V116H188ZM231 93H263V118H231Z';
    const FRAME = { path: `${LENSES}M219 99L231 100`, strokeWidth: 2.5 };
    const HAIRS = Array.from({ length: 28 }, (_, index) => `M${184 + 3 * index} 134v46`).join('');
    const BELOW_LEFT_EYE = [203, 111];

    test('draws no lenses on a bare face', () => {
        expect(page.getArea(BELOW_LEFT_EYE)).toBe(page.getArea(LEFT_CHEEK));
    });

    test('closes the lenses of glasses', () => {
        const glassesPage = renderFaces(markPart(picture, 'other', FRAME));

        expect([0, glassesPage.getArea(LEFT_CHEEK)]).not.toContain(glassesPage.getArea(BELOW_LEFT_EYE));
    });

    test('draws no glasses under the brim of a hat', () => {
        expect(measurePortraits(markPart(picture, 'other', { path: 'M150 96V10H300V96Z' }))[0].glasses).toBeNull();
    });

    test('draws no glasses for a mark across the nose of a bare face', () => {
        const bareFace = markPart(picture, 'face', { path: 'M170 70H280V130H170Z' });
        const path = 'M221 100H228';

        expect(measurePortraits(markPart(bareFace, 'other', { path, strokeWidth: 3 }))[0].glasses).toBeNull();
    });

    test('draws no beard on a chin in shadow', () => {
        const [{ beard }] = measurePortraits(paintOver(picture, [{ path: 'M0 133H512V512H0Z', color: '#00000090' }]));

        expect(beard).toBeNull();
    });

    test('draws the lenses of sunglasses dark', () => {
        const sunglassesPage = renderFaces(markPart(markPart(picture, 'other', FRAME), 'other', { path: LENSES }));

        expect(sunglassesPage.getInkShare([195, 98, 211, 106])).toBeGreaterThan(0.5);
    });

    test('gives a beard its own fill', () => {
        const beardPage = renderFaces(paintOver(picture, [{ path: HAIRS, color: '#20140C', strokeWidth: 2.2 }]));

        expect([0, beardPage.getArea(FOREHEAD)]).not.toContain(beardPage.getArea([222, 160]));
    });

    test('outlines a moustache without a beard', () => {
        const path = Array.from({ length: 18 }, (_, index) => `M${198 + 3 * index} 131v10`).join('');

        const [{ beard }] = measurePortraits(paintOver(picture, [{ path, color: '#20140C', strokeWidth: 2.2 }]));

        expect([beard.edges.length, beard.hairs.length]).toEqual([2, 0]);
    });

    describe('stubble that leaves the front of the chin light', () => {
        let stubblePage;

        beforeAll(() => {
            const hairs = { path: HAIRS, color: '#20140C', strokeWidth: 2.2 };
            const lightChin = { path: 'M204 156H240V171H204Z', color: '#D8B49C' };
            stubblePage = renderFaces(paintOver(picture, [hairs, lightChin]));
        });

        test('gets hairs', () => {
            expect(stubblePage.getInkShare([212, 164, 232, 172])).toBeGreaterThan(0);
        });

        test('shares the fill of the skin', () => {
            expect(stubblePage.getArea([222, 161])).toBe(stubblePage.getArea(FOREHEAD));
        });
    });

    test('draws no mouth on a scarf', () => {
        const scarfPage = renderFaces(markPart(picture, 'other', { path: 'M160 136H290V200H160Z' }));

        expect(scarfPage.getInkShare(MOUTH)).toBe(0);
    });
});
