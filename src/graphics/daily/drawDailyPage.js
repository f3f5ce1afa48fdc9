import SURROUNDS from '../../../assets/daily/surrounds.json';
import TILINGS from '../../../assets/daily/tilings.json';
import WREATHS from '../../../assets/daily/wreaths.json';
import { getDailyDesign } from '../../utilities/daily/dailyDesign';
import { THEMES } from '../../utilities/daily/themes';
import { mergeInk, transformInk } from '../drawing/drawing';
import { formatLineArt } from '../drawing/formatLineArt';
import { createStyle } from './createStyle';
import { drawPanel } from './drawPanel';
import { MANDALA_LAYOUTS, TILING_LAYOUTS } from './freeLayouts';
import { FRAME_STROKE, PAGE_SIZE } from './partSizes';

/** A prime step through a list of layouts visits each once per round, and keeps similar neighbors apart. */
const LAYOUT_STEP = 7;

function listLayouts({ kind, theme }, level) {
    const createLayouts = (panels) => panels.map((panel) => (style) => drawPanel(style, panel));
    switch (kind) {
        case 'mandala':
            return [...MANDALA_LAYOUTS, ...createLayouts(SURROUNDS[level])];
        case 'tiling':
            return [...TILING_LAYOUTS, ...createLayouts(TILINGS[level])];
        default:
            return createLayouts([WREATHS[level][THEMES.indexOf(theme)]]);
    }
}

/** Returns the LineArt of the page for a local `date`. `level` is 'simple' or 'intricate'. */
export function drawDailyPage(date, level) {
    const design = getDailyDesign(date);
    const layouts = listLayouts(design, level);
    const drawLayout = layouts[(design.kindIndex * LAYOUT_STEP) % layouts.length];
    const ink = mergeInk([drawLayout(createStyle(design, level)), { strokes: [FRAME_STROKE], fills: [] }]);
    return formatLineArt({
        ...PAGE_SIZE,
        ...transformInk(ink, { scale: 1, x: PAGE_SIZE.width / 2, y: PAGE_SIZE.height / 2 }),
    });
}
