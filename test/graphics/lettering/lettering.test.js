import * as fc from 'fast-check';
import { offsetContours } from '../../../src/graphics/drawing/clipping';
import { getBounds, getSignedArea } from '../../../src/graphics/drawing/curves';
import { drawLettering, findUnsupportedCharacters, MAX_LETTERING_LENGTH } from '../../../src/graphics/lettering';
import { labelPaperAreas } from '../../support/paperAreas';

const AREA = { left: 50, top: 50, right: 1450, bottom: 510 };

test.each([
    // The paper around the text, each separate part of a letter, and each counter.
    ['Zoë', 1 + 5 + 2],
    ['José', 1 + 5 + 2],
    ['Happy 5th Birthday, Mia!', 1 + 24 + 8],
])('gives each letter of "%s" its own area to fill', (text, areaCount) => {
    const { areas } = labelPaperAreas({ width: 1500, height: 560, ...drawLettering(text, AREA).ink });

    expect(areas).toHaveLength(areaCount);
});

test.each([
    ['a decomposed accent', 'Jose\u0301 Luis'],
    ['extra white space', ' José\u00a0 Luis\n'],
    ['invisible characters', '\u200eJosé Lu\u00adis'],
])('draws text with %s like clean text', (_description, text) => {
    expect(drawLettering(text, AREA)).toEqual(drawLettering('José Luis', AREA));
});

test.each([
    ['Mia Rose', 1],
    ['Happy 5th Birthday, Mia!', 2],
])('sets "%s" on %i lines', (text, lineCount) => {
    expect(drawLettering(text, AREA).lineCount).toBe(lineCount);
});

test.each(['', '  ', '🎂'])('draws nothing for "%s"', (text) => {
    expect(drawLettering(text, AREA)).toBeNull();
});

test.each(['Zoe\u0308', 'Mia’s “Café” & Co.', 'Łucja Šťastná', 'Nguyễn', 'Даша'])('supports "%s"', (text) => {
    expect(findUnsupportedCharacters(text)).toEqual([]);
});

test('reports each character that the font lacks once', () => {
    expect(findUnsupportedCharacters('Mia 🎂🎂 美')).toEqual(['🎂', '美']);
});

test('fits any text inside the area', () => {
    fc.assert(
        fc.property(fc.string({ maxLength: MAX_LETTERING_LENGTH - 1, size: 'max' }), (text) => {
            const { left, top, right, bottom } = getBounds(drawLettering(`É${text}`, AREA).contours.flat());

            expect(Math.min(left - AREA.left, top - AREA.top, AREA.right - right, AREA.bottom - bottom)).toBeCloseTo(0);
        }),
        { seed: 1, numRuns: 40 },
    );
});

test('never lets the outlines of two letters touch', () => {
    const letter = fc.constantFrom(...'AFJLPTVWYafgorstvwy7.,’-');
    fc.assert(
        fc.property(fc.array(letter, { minLength: 2, maxLength: 5 }), (letters) => {
            const { contours, ink } = drawLettering(letters.join(''), AREA);
            const inkedContours = offsetContours(contours, ink.strokes[0].width / 2);

            expect(inkedContours.filter((points) => getSignedArea(points) > 0)).toHaveLength(letters.length);
        }),
        { seed: 1, numRuns: 60 },
    );
});
