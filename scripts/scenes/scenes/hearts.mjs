import { listBorderPoints } from '../backdrops.mjs';
import {
    DOUBLE_HEART,
    HEART_BALLOON,
    LOVE_LETTER,
    SMALL_HEART,
    STRIPED_HEART,
    WINGED_HEART,
} from '../motifs/party.mjs';
import { SPARKLE } from '../motifs/sky.mjs';
import { DETAIL, drawHeart, drawScallops, FINE, moveShape, stackShapes } from '../shapes.mjs';
import { placeInSky, scatterMotifs } from '../slots.mjs';

export function createScene(page) {
    const { width, height, isPortrait } = page;
    const borderHearts = listBorderPoints(page, 78, 82).map(({ x, y }, index) =>
        moveShape(index % 2 ? drawHeart(20, FINE) : stackShapes(drawHeart(33), drawHeart(16, DETAIL)), x, y - 2),
    );
    return {
        padding: { side: 124, top: isPortrait ? 240 : 165, bottom: 150 },
        titlePadding: { side: 138, top: 138 },
        backdrop: stackShapes(borderHearts, drawScallops(listBorderPoints(page, 140, 48))),
        slots: [
            placeInSky(HEART_BALLOON, 225, 220, { sideways: 0, up: 0, down: 240 }),
            placeInSky(WINGED_HEART, width - 265, 205, { sideways: 0, up: 0, down: 240 }),
            placeInSky(LOVE_LETTER, width - 220, height * 0.48, { sideways: 0, up: 100 }),
            placeInSky(STRIPED_HEART, 210, height * 0.56, { sideways: 0, up: 100 }),
            ...scatterMotifs([SMALL_HEART, DOUBLE_HEART, SPARKLE], {
                width,
                top: 190,
                bottom: height - 190,
                spacing: 110,
            }),
        ],
    };
}
