import { drawForegroundStrip, drawGround, getGroundedLayout } from '../backdrops.mjs';
import { BEE, BIRD, BUTTERFLY, SNAIL } from '../motifs/animals.mjs';
import { BLOSSOM, BLOSSOM_BRANCH, DAISIES, GRASS, LEAF, MUSHROOMS, TULIPS } from '../motifs/plants.mjs';
import { CLOUD, SUN } from '../motifs/sky.mjs';
import { drawBox, drawShape, mapRange, moveShape, stackShapes } from '../shapes.mjs';
import { placeBehind, placeInFront, placeInSky, placeOnGround, scatterMotifs } from '../slots.mjs';

function drawFence(width, bottom) {
    const picket = drawShape('M-21 40V-112L0-140L21-112V40Z');
    const count = Math.round((width - 60) / 78);
    return [
        drawBox(0, bottom - 88, width, bottom - 60),
        mapRange(count, (index) => moveShape(picket, 30 + ((index + 0.5) * (width - 60)) / count, bottom)),
    ];
}

export function createScene(page) {
    const { width, height } = page;
    const horizon = height * 0.69;
    return {
        ...getGroundedLayout(page),
        backdrop: stackShapes(
            drawFence(width, horizon),
            drawGround(page, [horizon - 6, horizon + 8, horizon - 6, horizon + 6]),
        ),
        foreground: drawForegroundStrip(page),
        slots: [
            placeInFront(TULIPS, 145, height - 58),
            placeInFront(DAISIES, width - 145, height - 58),
            placeBehind(BLOSSOM_BRANCH, 30, 135, { sideways: 0, down: 240 }),
            placeInSky(SUN, width - 145, 145, { down: 260 }),
            placeInSky(BUTTERFLY, 140, horizon * 0.54, { down: 130 }),
            placeInSky(BIRD, width - 140, horizon * 0.56, { isMirrored: true }),
            placeInSky(CLOUD, width * 0.55, 120),
            placeInSky(BEE, 290, horizon * 0.42, { sideways: 200 }),
            placeInSky(BUTTERFLY, width - 290, horizon - 250, { scale: 0.75, isMirrored: true, sideways: 200 }),
            placeOnGround(SNAIL, width * 0.42, height - 70),
            placeOnGround(MUSHROOMS, width * 0.62, horizon + 140, { scale: 0.75, sideways: 200 }),
            ...scatterMotifs([BLOSSOM, LEAF], { width, bottom: horizon - 200, spacing: 170 }),
            ...scatterMotifs([GRASS, GRASS, BLOSSOM], { width, top: horizon + 75, bottom: height - 80, spacing: 130 }),
        ],
    };
}
