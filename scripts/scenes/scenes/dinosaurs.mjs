import { drawForegroundStrip, drawGround, getGroundedLayout } from '../backdrops.mjs';
import { BRONTOSAURUS, FOOTPRINT, HATCHLING, PTERODACTYL, ROCKS, STEGOSAURUS, VOLCANO } from '../motifs/dinosaurs.mjs';
import { FERN, GRASS, LEAF, PALM } from '../motifs/plants.mjs';
import { CLOUD, SUN } from '../motifs/sky.mjs';
import { stackShapes } from '../shapes.mjs';
import { placeBehind, placeInFront, placeInSky, placeOnGround, scatterMotifs } from '../slots.mjs';

export function createScene(page) {
    const { width, height } = page;
    const horizon = height * 0.55;
    return {
        ...getGroundedLayout(page),
        backdrop: stackShapes(
            drawGround(page, [horizon - 20, horizon - 10, horizon - 50, horizon - 20, horizon - 30]),
            drawGround(page, [horizon + 90, horizon + 120, horizon + 90, horizon + 110]),
        ),
        foreground: drawForegroundStrip(page),
        slots: [
            placeInFront(BRONTOSAURUS, 185, height - 58),
            placeInFront(STEGOSAURUS, width - 180, height - 58, { isMirrored: true }),
            placeBehind(PALM, 130, horizon + 30, { up: 40, down: 120, maxOverlapShare: 0.45 }),
            placeBehind(VOLCANO, width - 150, horizon + 10, { up: 20, down: 60 }),
            placeInSky(PTERODACTYL, width * 0.34, 140, { sideways: 200, down: 240 }),
            placeInSky(SUN, width - 145, 140, { sideways: 240 }),
            placeInSky(CLOUD, width * 0.58, 230),
            placeInSky(CLOUD, 130, 200, { scale: 0.75, isMirrored: true }),
            placeOnGround(HATCHLING, width - 130, height - 250, {
                isMirrored: true,
                scale: 0.9,
                sideways: 260,
                down: 180,
            }),
            placeOnGround(FERN, width * 0.36, horizon + 190, { scale: 0.8, sideways: 200, down: 60 }),
            ...scatterMotifs([LEAF], { width, bottom: horizon - 120, spacing: 210 }),
            ...scatterMotifs([FOOTPRINT, GRASS, ROCKS], {
                width,
                top: horizon + 60,
                bottom: height - 80,
                spacing: 135,
            }),
        ],
    };
}
