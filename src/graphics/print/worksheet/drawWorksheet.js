import { BASELINE, DESCENDER_LINE } from './letterforms';
import { transformMarks } from './marks';
import { drawModelLetters } from './modelLetters';
import { drawGuides, drawSolidLetters, drawTracingRow } from './tracingRow';
import { writeText } from './writeText';

// Lengths are in the glyph units of the tracing rows. On A4 this width makes their capitals 15 mm tall.
const WIDTH = 1290;
const ROW_ADVANCE = 182;
const MAX_PICTURE_HEIGHT = 980;
const COLUMN_GAP = 30;
const MODEL_LETTER_GAP = 42;
const MODEL_PADDING = 20;
const MAX_MODEL_SCALE = 3;

function listRows(capital, word) {
    const smallLetter = capital.toLowerCase();
    return [
        { text: capital, styles: ['solid', 'dotted'] },
        { text: smallLetter, styles: ['solid', 'dotted'] },
        { text: word, styles: ['dotted'] },
        { text: `${capital}${smallLetter}`, styles: ['solid', 'dotted', 'startDots'] },
    ];
}

/** The model letters on their guides, centered in a column of `width`. */
function drawModel(capital, width, centerY) {
    const text = writeText(`${capital}${capital.toLowerCase()}`, MODEL_LETTER_GAP);
    const scale = Math.min(MAX_MODEL_SCALE, width / (text.width + 2 * MODEL_PADDING));
    const y = centerY - (scale * BASELINE) / 2;
    return [
        ...transformMarks(drawGuides(width / scale, 0.6), { scale, x: 0, y }),
        ...transformMarks(drawModelLetters(text.letters), { scale, x: (width - scale * text.width) / 2, y }),
    ];
}

function drawCaption(caption, { width, baseline, maxScale }) {
    const text = writeText(caption);
    const scale = Math.min(maxScale, (0.92 * width) / text.width);
    const placement = { scale, x: (width - scale * text.width) / 2, y: baseline - scale * BASELINE };
    return transformMarks(drawSolidLetters(text.letters, 10), placement);
}

/**
 * Lays out the worksheet for the capital `letter` and its `word` in the rectangle `area`. Returns its `marks`, and the
 * `pictureArea` that it leaves for a picture with the proportions of `pictureSize`.
 */
export function drawWorksheet({ letter, word }, pictureSize, area) {
    const scale = area.width / WIDTH;
    const rows = listRows(letter, word);
    const height = area.height / scale;
    const pictureHeight = Math.min(MAX_PICTURE_HEIGHT, height - rows.length * ROW_ADVANCE);
    const pictureWidth = (pictureHeight * pictureSize.width) / pictureSize.height;
    const width = WIDTH - pictureWidth - COLUMN_GAP;
    const rowAdvance = (height - pictureHeight) / rows.length;
    const getRowTop = (index) => pictureHeight + (index + 1) * rowAdvance - DESCENDER_LINE - 4;

    const marks = [
        ...drawModel(letter, width, 0.26 * pictureHeight),
        ...drawCaption(`${letter} is for`, { width, baseline: 0.7 * pictureHeight, maxScale: 0.62 }),
        ...drawCaption(word, { width, baseline: 0.88 * pictureHeight, maxScale: 1.15 }),
        ...rows.flatMap((row, index) =>
            transformMarks(drawTracingRow(row, WIDTH), { scale: 1, x: 0, y: getRowTop(index) }),
        ),
    ];
    const pictureLeft = area.x + scale * (WIDTH - pictureWidth);
    return {
        marks: transformMarks(marks, { scale, x: area.x, y: area.y }),
        pictureArea: { x: pictureLeft, y: area.y, width: scale * pictureWidth, height: scale * pictureHeight },
    };
}
