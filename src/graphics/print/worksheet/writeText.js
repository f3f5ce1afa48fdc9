import { getBounds } from '../../drawing/curves';
import { transformPoints } from '../../drawing/drawing';
import { GLYPHS } from './letterforms';

const LETTER_GAP = 22;
const SPACE_WIDTH = 34;
// These letters' hooks reach above or below the next letter.
const OVERHANGS = { f: 15, q: 26 };

/** Sets `text` in glyph units. Returns its `width`, and `letters`, each a list of pencil strokes. */
export function writeText(text, letterGap = LETTER_GAP) {
    const letters = [];
    let x = 0;
    for (const character of text) {
        if (character === ' ') {
            x += SPACE_WIDTH;
        } else {
            const placement = { scale: 1, x, y: 0 };
            const letter = GLYPHS[character].map((points) => transformPoints(points, placement));
            letters.push(letter);
            x = getBounds(letter.flat()).right + letterGap - (OVERHANGS[character] ?? 0);
        }
    }
    return { letters, width: getBounds(letters.flat(2)).right };
}
