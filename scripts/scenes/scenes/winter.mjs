import { drawForegroundStrip, drawGround, getGroundedLayout } from '../backdrops.mjs';
import { PENGUIN } from '../motifs/animals.mjs';
import { ROCKS } from '../motifs/dinosaurs.mjs';
import { CABIN, PIT, SNOWMAN } from '../motifs/landmarks.mjs';
import { PINE } from '../motifs/plants.mjs';
import { CLOUD, SNOW_CRYSTAL, SNOWFLAKE, SPOT } from '../motifs/sky.mjs';
import { decorateShape, drawLine, drawShape, FINE, moveShape, stackShapes } from '../shapes.mjs';
import { placeBehind, placeInFront, placeInSky, scatterMotifs } from '../slots.mjs';

const mountain = decorateShape(
    drawShape('M-300 120L-14-250Q0-266 14-250L300 120Z'),
    drawLine('M-90-170L-48-140L-24-172L4-132L30-170L52-144L90-172', FINE),
);

export function createScene(page) {
    const { width, height } = page;
    const horizon = height * 0.64;
    return {
        ...getGroundedLayout(page),
        backdrop: stackShapes(
            moveShape(mountain, width * 0.64, horizon + 40),
            moveShape(mountain, width * 0.34, horizon + 70),
            drawGround(page, [horizon - 30, horizon - 10, horizon + 20, horizon - 30]),
            drawGround(page, [horizon + 130, horizon + 90, horizon + 110, horizon + 140]),
        ),
        foreground: drawForegroundStrip(page),
        slots: [
            placeInFront(SNOWMAN, 150, height - 58),
            placeInFront(PENGUIN, width - 135, height - 58),
            placeBehind(PINE, 135, horizon + 20, { up: 40, sideways: 160 }),
            placeBehind(CABIN, width - 150, horizon + 24, { up: 40 }),
            placeBehind(PINE, width - 310, horizon + 70, { scale: 0.75 }),
            placeInSky(SNOWFLAKE, 130, 135, { scale: 1.35, down: 260 }),
            placeInSky(SNOWFLAKE, width - 125, horizon * 0.42, { scale: 1.2, down: 160 }),
            placeInSky(CLOUD, width - 200, 120),
            placeInSky(SNOWFLAKE, width * 0.44, 120, { scale: 1.1 }),
            placeInSky(SNOWFLAKE, 220, horizon * 0.45, { scale: 1.1 }),
            ...scatterMotifs([SPOT, SNOW_CRYSTAL, SPOT], { width, bottom: horizon - 130, spacing: 105 }),
            ...scatterMotifs([ROCKS, SPOT, PIT], { width, top: horizon + 180, bottom: height - 80, spacing: 160 }),
        ],
    };
}
