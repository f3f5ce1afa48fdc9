// npm run build:lettering: writes the outlines of the lettering font as polylines.
import { openSync } from 'fontkit';
import { writeFileSync } from 'node:fs';
import { offsetContours, subtractContours, uniteContours } from '../../src/graphics/drawing/clipping';
import { getSignedArea, simplifyCurve } from '../../src/graphics/drawing/curves';
import { transformPoints } from '../../src/graphics/drawing/drawing';
import { packPoints } from '../../src/graphics/drawing/packedPoints';
import { parsePath } from '../../src/graphics/drawing/parseLineArt';
import { loadSkia } from '../support/loadSkia.mjs';

const FONT_PATH = 'node_modules/@expo-google-fonts/nunito/900Black/Nunito_900Black.ttf';
const INCLUDED_CHARACTER = /[\p{Lu}\p{Ll}!-~¡¿«»‘’ʻʼ“”„–—…·€£]/u;
// Distances are in font units, 1000 to the em.
const TOLERANCE = 0.7;
/** Counters, such as the eye of "e", grow by this much so that they still hold a fill inside their outline. */
const COUNTER_GROWTH = 10;

const { Skia, PathOp } = await loadSkia();

/** Returns a glyph as an even-odd region. The font's own contours overlap each other and themselves. */
function weldGlyph(glyph) {
    const outline = Skia.Path.MakeFromSVGString(glyph.path.scale(1, -1).toSVG());
    const path = Skia.Path.MakeFromOp(outline, Skia.Path.Make(), PathOp.Union);
    const contours = uniteContours([parsePath(path.toSVGString(), TOLERANCE / 4).map(({ points }) => points)]);
    const counters = contours.filter((points) => getSignedArea(points) < 0);
    return subtractContours(contours, offsetContours(counters, COUNTER_GROWTH));
}

const font = openSync(FONT_PATH);
const characters = font.characterSet.map((codePoint) => String.fromCodePoint(codePoint));
// Accented letters repeat the contours of their base letter and of their accent, so each shape is stored once.
const shapes = [];
const glyphs = {};

for (const character of characters.filter((candidate) => INCLUDED_CHARACTER.test(candidate))) {
    glyphs[character] = weldGlyph(font.glyphForCodePoint(character.codePointAt(0))).map((points) => {
        const [{ x, y }] = points;
        const shape = packPoints(simplifyCurve(transformPoints(points, { scale: 1, x: -x, y: -y }), TOLERANCE));
        if (!shapes.includes(shape)) {
            shapes.push(shape);
        }
        return [shapes.indexOf(shape), Math.round(x), Math.round(y)];
    });
}
writeFileSync('assets/lettering/font.json', JSON.stringify({ capHeight: font.capHeight, shapes, glyphs }));
