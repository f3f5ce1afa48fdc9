import { drawForegroundStrip, drawGround, getGroundedLayout } from '../backdrops.mjs';
import { CLOUD_CASTLE, CROWN, FROG_PRINCE, WAND } from '../motifs/landmarks.mjs';
import { SMALL_HEART } from '../motifs/party.mjs';
import { BLOSSOM, GRASS, MUSHROOMS } from '../motifs/plants.mjs';
import { CLOUD, SMILING_STAR, SPARKLE, STAR } from '../motifs/sky.mjs';
import { drawCircle, FINE, mapRange, stackShapes } from '../shapes.mjs';
import { placeInFront, placeInSky, scatterMotifs } from '../slots.mjs';

const RAINBOW_BAND_COUNT = 5;

export function createScene(page) {
    const { width, height, isPortrait } = page;
    const horizon = height * 0.72;
    const [centerY, radius] = isPortrait ? [horizon + 10, 520] : [horizon + 230, 570];
    const cloudY = horizon - (isPortrait ? 290 : 150);
    return {
        ...getGroundedLayout(page),
        backdrop: stackShapes(
            mapRange(RAINBOW_BAND_COUNT + 1, (index) => drawCircle(width / 2, centerY, radius - index * 30, FINE)),
            drawGround(page, [horizon + 10, horizon + 10, horizon - 40, horizon - 20]),
            drawGround(page, [horizon - 40, horizon - 20, horizon + 50, horizon + 70]),
        ),
        foreground: drawForegroundStrip(page),
        slots: [
            placeInFront(MUSHROOMS, 150, height - 60),
            placeInFront(FROG_PRINCE, width - 140, height - 60),
            placeInSky(CLOUD_CASTLE, 175, 330, { scale: 0.9, sideways: 560, down: 160 }),
            placeInSky(SMILING_STAR, width * 0.5, 115),
            placeInSky(CROWN, width - 145, 125, { down: 260 }),
            placeInSky(WAND, width - 110, 270, { down: 240 }),
            placeInSky(CLOUD, width - 150, cloudY),
            placeInSky(CLOUD, 150, cloudY + 20, { isMirrored: true }),
            ...scatterMotifs([SPARKLE, STAR, SMALL_HEART], { width, bottom: horizon - 100, spacing: 120 }),
            ...scatterMotifs([BLOSSOM, GRASS], { width, top: horizon + 60, bottom: height - 80, spacing: 130 }),
        ],
    };
}
