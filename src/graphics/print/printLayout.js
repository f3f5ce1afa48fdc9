// A PrintLayout is one page as it prints: `{ width, height, layers }` in points. The PDF and the preview both draw it.
// A layer is `{ lineArt, placement, inkColor, paperColor, colorImage }`; the last two are optional.
import { getCenteredPlacement, getPageSize, PRINT_MARGIN } from '../../utilities/print/sheetGeometry';
import { getPageColors } from '../page/pageColors';
import { drawWorksheet } from './worksheet/drawWorksheet';
import { BASELINE } from './worksheet/letterforms';
import { createMarkLayers, createRule, transformMarks } from './worksheet/marks';
import { drawSolidLetters } from './worksheet/tracingRow';
import { writeText } from './worksheet/writeText';

const NAME_AREA_HEIGHT = 36;
const NAME_BASELINE = PRINT_MARGIN + 28;
const NAME_LINE_WIDTH = 320;
const NAME_SCALE = 0.14;

function drawNameLine(left) {
    const { letters, width } = writeText('Name');
    const placement = { scale: NAME_SCALE, x: left + 1, y: NAME_BASELINE - NAME_SCALE * BASELINE };
    const rule = { left: left + NAME_SCALE * width + 8, right: left + NAME_LINE_WIDTH, y: NAME_BASELINE };
    return [...transformMarks(drawSolidLetters(letters, 10), placement), createRule(rule, 0.8)];
}

/**
 * `page` is `{ lineArt, isInverted, colorImage, worksheet }`, where `colorImage` is encoded bytes and `worksheet` is
 * `{ letter, word }`. A landscape page turns the paper unless `isPortraitOnly`. A worksheet always has a name line.
 */
export function createPrintLayout(page, { paper, pagesPerSheet, hasNameLine, isPortraitOnly }) {
    const { lineArt, isInverted, colorImage, worksheet } = page;
    const size = getPageSize({ paper, pagesPerSheet, isLandscape: !isPortraitOnly && lineArt.width > lineArt.height });
    const nameMarks = hasNameLine || worksheet ? drawNameLine(PRINT_MARGIN) : [];
    const top = PRINT_MARGIN + (nameMarks.length > 0 ? NAME_AREA_HEIGHT : 0);
    const area = {
        x: PRINT_MARGIN,
        y: top,
        width: size.width - 2 * PRINT_MARGIN,
        height: size.height - top - PRINT_MARGIN,
    };
    const { marks, pictureArea } = worksheet
        ? drawWorksheet(worksheet, lineArt, area)
        : { marks: [], pictureArea: area };

    const colors = getPageColors(isInverted);
    const pictureLayer = {
        lineArt,
        placement: getCenteredPlacement(lineArt, pictureArea),
        inkColor: colors.ink,
        paperColor: isInverted ? colors.paper : null,
        colorImage,
    };
    return { ...size, layers: [pictureLayer, ...createMarkLayers([...nameMarks, ...marks], size)] };
}
