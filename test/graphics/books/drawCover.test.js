import { drawCover } from '../../../src/graphics/books/drawCover';
import { SCENES } from '../../../src/graphics/composition/sceneCatalog';
import { parseLineArt } from '../../../src/graphics/drawing/parseLineArt';

const drawGardenCover = (title) => drawCover({ title, coverSceneId: 'garden' });
const countClosedLines = (title) =>
    parseLineArt(drawGardenCover(title)).strokes.filter(({ isClosed }) => isClosed).length;

test.each(SCENES)('the $title cover is a portrait page', ({ id }) => {
    expect(drawCover({ title: 'Mia', coverSceneId: id })).toMatchObject({ width: 1754, height: 2480 });
});

test('draws a letter as closed outlines to color in', () => {
    // The O has an outer and an inner outline.
    expect(countClosedLines('I O') - countClosedLines('I')).toBe(2);
});

test.each(['', ' 猫 '])('draws the default title for %j', (title) => {
    expect(drawGardenCover(title)).toEqual(drawGardenCover('My Coloring Book'));
});
