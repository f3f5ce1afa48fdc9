import { drawForegroundStrip, drawGround, getGroundedLayout } from '../backdrops.mjs';
import { CRAB, JELLYFISH, SCALED_FISH, STRIPED_FISH, TURTLE, WHALE } from '../motifs/animals.mjs';
import { PIT } from '../motifs/landmarks.mjs';
import { BUBBLE, CORAL, SEAWEED, SHELL, STARFISH, TREASURE_CHEST } from '../motifs/seabed.mjs';
import { SPOT } from '../motifs/sky.mjs';
import { drawLine, OUTLINE, stackShapes } from '../shapes.mjs';
import { placeBehind, placeInFront, placeInSky, placeOnGround, scatterMotifs } from '../slots.mjs';

function drawWaves(width) {
    const count = Math.round(width / 105);
    const length = width / count;
    return drawLine(`M0 52${`q${length / 2} 50 ${length} 0`.repeat(count)}`, OUTLINE);
}

export function createScene(page) {
    const { width, height } = page;
    const seabed = height * 0.76;
    return {
        ...getGroundedLayout(page),
        titlePadding: { side: 44, top: 78 },
        backdrop: stackShapes(
            drawWaves(width),
            drawGround(page, [seabed - 30, seabed, seabed - 24, seabed + 10, seabed - 36]),
        ),
        foreground: drawForegroundStrip(page),
        slots: [
            placeInFront(CORAL, 155, height - 62),
            placeInFront(TREASURE_CHEST, width - 145, height - 58),
            placeBehind(SEAWEED, width - 115, seabed + 40, { sideways: 20 }),
            placeBehind(SEAWEED, 105, seabed + 50, { sideways: 20, scale: 0.8, isMirrored: true }),
            placeInSky(WHALE, 175, 210, { up: 20, down: 240 }),
            placeInSky(JELLYFISH, width - 125, 180, { up: 20, down: 260 }),
            placeInSky(TURTLE, width * 0.56, 165, { isMirrored: true, sideways: 260, up: 20, down: 240 }),
            placeInSky(STRIPED_FISH, 140, seabed * 0.52, { down: 140, sideways: 200 }),
            placeInSky(SCALED_FISH, width - 190, seabed * 0.5, { isMirrored: true, down: 140 }),
            placeInSky(STRIPED_FISH, width * 0.34, seabed - 130, { scale: 0.75 }),
            placeOnGround(CRAB, width * 0.46, height - 60, { scale: 0.9, sideways: 200 }),
            placeOnGround(STARFISH, width * 0.68, seabed + 80, { scale: 0.9, sideways: 160 }),
            placeOnGround(SHELL, width * 0.38, seabed + 60),
            ...scatterMotifs([BUBBLE, SPOT], { width, top: 130, bottom: seabed - 70, spacing: 110 }),
            ...scatterMotifs([PIT, SPOT], { width, top: seabed + 50, bottom: height - 70, spacing: 150 }),
        ],
    };
}
