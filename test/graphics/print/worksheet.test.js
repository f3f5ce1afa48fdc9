import { getBounds, getSignedArea } from '../../../src/graphics/drawing/curves';
import { drawWorksheet } from '../../../src/graphics/print/worksheet/drawWorksheet';
import { GLYPHS } from '../../../src/graphics/print/worksheet/letterforms';
import { drawTracingRow } from '../../../src/graphics/print/worksheet/tracingRow';
import { createLibrarySource } from '../../../src/hooks/print/printSources';
import { listLibraryItems } from '../../../src/utilities/pages/library';

const AREA = { x: 24, y: 60, width: 564, height: 708 };

function listLettersBetween(expectedTop, expectedBottom) {
    return [...'abcdefghijklmnopqrstuvwxyz']
        .filter((letter) => {
            const { top, bottom } = getBounds(GLYPHS[letter].flat());
            return Math.abs(top - expectedTop) < 1 && Math.abs(bottom - expectedBottom) < 1;
        })
        .join('');
}

test.each([
    ['the midline to the baseline', 50, 100, 'acemnorsuvwxz'],
    ['the top line to the baseline', 0, 100, 'bdfhklt'],
    ['the midline to the descender line', 50, 148, 'gpqy'],
])('small letters run from %s', (_, top, bottom, expectedLetters) => {
    expect(listLettersBetween(top, bottom)).toBe(expectedLetters);
});

test.each([...'adgoq'])('%s starts with a counterclockwise ball', (letter) => {
    expect(getSignedArea(GLYPHS[letter][0]) / (Math.PI * 25 ** 2)).toBeCloseTo(-1);
});

test('puts the largest dot of a dotted letter where its first stroke starts', () => {
    const marks = drawTracingRow({ text: 'A', styles: ['dotted'] }, 200);

    const [startDot] = marks.sort((first, second) => second.width - first.width);
    // The apex is 40 units into the letter, after 26 units of padding.
    expect(startDot.points[0]).toEqual({ x: 66, y: 0 });
});

test.each(listLibraryItems('letters'))('$title stays inside its area and clear of its picture', async ({ id }) => {
    const { worksheet, lineArt } = await createLibrarySource(id).load({ isWorksheet: true });

    const { marks, pictureArea } = drawWorksheet(worksheet, lineArt, AREA);

    const isInside = (point, { x, y, width, height }) =>
        point.x >= x && point.x <= x + width + 0.01 && point.y >= y && point.y <= y + height;
    const points = marks.flatMap((mark) => mark.points);
    expect(points.filter((point) => !isInside(point, AREA) || isInside(point, pictureArea))).toEqual([]);
});
