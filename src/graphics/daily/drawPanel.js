import { mergeInk } from '../drawing/drawing';
import { drawMotif, drawThemeMotif } from './drawMotif';
import { drawMandala, drawRosette, drawRoundel } from './drawRosette';
import { addMirrorImage, placeInk, unpackInk } from './placeInk';

/** Half the width of the circle around a mandala's opening. */
const HALF_RIM_WIDTH = 3;
const TILE_KIND_COUNT = 4;
const MIN_ROSETTE_RADIUS = 110;
const MIN_SETTING_RADIUS = 150;
const SETTING_PADDING = 18;
const ROSETTE_PADDING = 12;
/** Scattered motifs stay this much smaller than their slots, which touch each other. */
const SCATTER_SHARE = 0.9;
const MIN_SCATTERED_FIGURE_RADIUS = 56;

/** Tiles show the theme's three motifs and a flower in turn. */
function drawTile(style, { radius, index }) {
    const { motifs, flower } = style.theme;
    const motifIndex = index % TILE_KIND_COUNT;
    if (motifIndex < motifs.length) {
        return drawThemeMotif(style, motifIndex, radius);
    }
    return radius > MIN_ROSETTE_RADIUS && style.level === 'intricate'
        ? drawRosette(style, radius - ROSETTE_PADDING)
        : drawMotif(style, [flower, 'floret'], radius);
}

function drawScatter(style, { radius }) {
    return radius < MIN_SCATTERED_FIGURE_RADIUS
        ? drawMotif(
              style,
              [style.pickItem([style.theme.accent, style.theme.accent, 'floret']), 'bead'],
              Math.min(radius, 40),
          )
        : drawThemeMotif(style, style.pickItem([1, 2]), SCATTER_SHARE * radius);
}

/** A theme's garland is always the same, so its main motif stands in a mandala, alone and in a ring in turn. */
function drawCenterpiece(style, { radius, index }) {
    const drawSetting = radius >= MIN_SETTING_RADIUS && [drawMandala, null, drawRoundel][style.kindIndex % 3];
    return drawSetting
        ? drawSetting(style, radius - SETTING_PADDING, { motifIndex: index })
        : drawThemeMotif(style, index, radius);
}

const SLOT_DRAWERS = {
    mandala: (style, { radius }) => drawMandala(style, radius + HALF_RIM_WIDTH, { isEnclosed: true }),
    centerpiece: drawCenterpiece,
    tile: drawTile,
    scatter: drawScatter,
};

/** Draws a panel of assets/daily, which holds the right half of a page, and fills its slots with the day's theme. */
export function drawPanel(style, { ink, slots }) {
    // Equal tiles share one drawing, because drawing a second would make other random choices.
    const inksByKey = new Map();
    const slotInks = slots.map((slot, slotIndex) => {
        const key = slot.role === 'tile' ? `${slot.index % TILE_KIND_COUNT} ${Math.floor(slot.radius / 2)}` : slotIndex;
        if (!inksByKey.has(key)) {
            inksByKey.set(key, SLOT_DRAWERS[slot.role](style, slot));
        }
        const slotInk = placeInk(inksByKey.get(key), slot);
        return slot.x === 0 ? slotInk : addMirrorImage(slotInk);
    });
    return mergeInk([addMirrorImage(unpackInk(ink)), ...slotInks]);
}
