// Pictures with a round opening, in which the generator draws a mandala.
import { MIN_AREA_RADIUS } from '../packPanel.mjs';
import { drawCircle, stackAndMerge } from '../shapes.mjs';
import {
    drawBrocade,
    drawCarpet,
    drawDoily,
    drawFlowerBed,
    drawFullBloom,
    drawLeafBurst,
    drawPeacockFan,
    drawSunburst,
} from './surroundPatterns.mjs';
import {
    drawBalloon,
    drawDreamcatcher,
    drawLotusThrone,
    drawPendant,
    drawPottedFlower,
    drawRoseWindow,
    drawSunrise,
} from './surroundPictures.mjs';

function createSurround({ y = 0, radius, layers, slots = [], hasScatter = false }) {
    return {
        layer: stackAndMerge([layers, drawCircle(0, y, radius, 6)], MIN_AREA_RADIUS),
        slots: [{ x: 0, y, role: 'mandala' }, ...slots],
        hasScatter,
    };
}

const SURROUNDS = [
    drawFullBloom,
    drawDreamcatcher,
    drawSunrise,
    drawCarpet,
    drawPottedFlower,
    drawPeacockFan,
    drawRoseWindow,
    drawSunburst,
    drawPendant,
    drawDoily,
    drawBalloon,
    drawFlowerBed,
    drawLotusThrone,
    drawLeafBurst,
    drawBrocade,
];

export const listSurrounds = (isIntricate) =>
    SURROUNDS.map((drawSurround) => () => createSurround(drawSurround(isIntricate)));
