import { drawGround, getGroundedLayout } from '../backdrops.mjs';
import {
    CAKE,
    CANDY,
    DOTTED_BALLOON,
    drawBunting,
    GIFTS,
    HEART_BALLOON,
    PARTY_HAT,
    STAR_BALLOON,
    STREAMER,
    STRIPED_BALLOON,
} from '../motifs/party.mjs';
import { SMALL_STAR, SPOT, STAR } from '../motifs/sky.mjs';
import { decorateShape, drawBox, drawLine, FINE, mapRange, stackShapes } from '../shapes.mjs';
import { placeBehind, placeInFront, placeInSky, scatterMotifs } from '../slots.mjs';

function drawTablecloth(page) {
    const top = page.height - 118;
    const count = Math.round(page.width / 60);
    const length = page.width / count;
    const hem = `M0 ${top + 22}${`q${length / 2} 36 ${length} 0`.repeat(count)}`;
    return decorateShape(drawGround(page, [top, top]), drawLine(hem, FINE));
}

export function createScene(page) {
    const { width, height, isPortrait } = page;
    const floor = height * 0.84;
    const stripeCount = Math.round(width / 64);
    const balloonTop = isPortrait ? 300 : 260;
    return {
        ...getGroundedLayout(page),
        backdrop: stackShapes(
            mapRange(stripeCount, (index) =>
                drawLine(`M${30 + (index * (width - 60)) / stripeCount} ${floor - 90}V${floor}`, FINE),
            ),
            drawBox(0, floor - 104, width, floor - 82),
            drawGround(page, [floor, floor]),
        ),
        foreground: drawTablecloth(page),
        slots: [
            placeInFront(CAKE, 155, height - 58),
            placeInFront(GIFTS, width - 160, height - 58),
            placeBehind(drawBunting(width / 2), width / 2, 56, {
                sideways: 0,
                down: 290,
                isResizable: false,
                maxOverlapShare: 0.55,
            }),
            placeInSky(STAR_BALLOON, 115, balloonTop, { down: 260 }),
            placeInSky(STRIPED_BALLOON, width - 115, balloonTop, { down: 260 }),
            placeInSky(DOTTED_BALLOON, isPortrait ? 130 : 250, floor - 350, { down: 120 }),
            placeInSky(HEART_BALLOON, width - (isPortrait ? 130 : 250), floor - 350, { down: 120 }),
            placeInSky(PARTY_HAT, width * 0.36, balloonTop),
            ...scatterMotifs([STAR, STREAMER, SPOT, CANDY, SMALL_STAR], { width, bottom: floor - 150, spacing: 115 }),
        ],
    };
}
