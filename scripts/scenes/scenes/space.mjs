import { drawForegroundStrip, getGroundedLayout } from '../backdrops.mjs';
import { ALIEN } from '../motifs/animals.mjs';
import { CRATER, FLAG, PIT } from '../motifs/landmarks.mjs';
import {
    COMET,
    CRATERED_PLANET,
    EARTH,
    FLYING_SAUCER,
    MOON,
    RINGED_PLANET,
    ROCKET,
    SMALL_STAR,
    SPARKLE,
    SPOT,
    STAR,
} from '../motifs/sky.mjs';
import { drawShape } from '../shapes.mjs';
import { placeInFront, placeInSky, placeOnGround, scatterMotifs } from '../slots.mjs';

export function createScene(page) {
    const { width, height, isPortrait } = page;
    const horizon = height * 0.76;
    return {
        ...getGroundedLayout(page),
        backdrop: drawShape(`M0 ${horizon + 50}Q${width / 2} ${horizon - 110} ${width} ${horizon + 50}V${height}H0Z`),
        foreground: drawForegroundStrip(page),
        slots: [
            placeInFront(ALIEN, 130, height - 60, { scale: 1.1 }),
            placeInFront(FLAG, width - 135, height - 60),
            placeInSky(ROCKET, 150, 200, { down: 300 }),
            placeInSky(RINGED_PLANET, width - 160, 135, { down: 280, scale: 1.1 }),
            placeInSky(FLYING_SAUCER, width - 145, horizon * 0.55, { down: 160 }),
            placeInSky(EARTH, 120, horizon * (isPortrait ? 0.62 : 0.76)),
            placeInSky(COMET, width * 0.52, 160),
            placeInSky(MOON, width - 130, horizon - 150),
            placeInSky(CRATERED_PLANET, width * 0.3, horizon * 0.45),
            placeOnGround(CRATER, width * 0.36, horizon + 50, { sideways: 200 }),
            placeOnGround(CRATER, width * 0.6, height - 90, { sideways: 200 }),
            ...scatterMotifs([STAR, SPARKLE, SMALL_STAR, SPOT], { width, bottom: horizon - 50, spacing: 105 }),
            ...scatterMotifs([PIT], { width, top: horizon + 60, bottom: height - 70, spacing: 140 }),
        ],
    };
}
