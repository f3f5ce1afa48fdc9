import { listBorderPoints } from '../backdrops.mjs';
import { BUTTERFLY } from '../motifs/animals.mjs';
import { BLOSSOM, drawBlossom, drawDahlia, drawDaisy, drawLeaf, drawRose, LEAF } from '../motifs/plants.mjs';
import { SPOT } from '../motifs/sky.mjs';
import { moveShape, stackShapes, stackWithoutSlivers } from '../shapes.mjs';
import { placeInSky, scatterMotifs } from '../slots.mjs';

const cornerFlower = drawDahlia(96);
const largeFlowers = [drawRose(62), drawDaisy(62), drawBlossom(64)];
const smallFlower = drawBlossom(34);

// Each part is drawn for the top side, where the page lies below it.
function drawGarlandPart({ isCorner }, index, points) {
    const isBesideCorner = points.at(index - 1).isCorner || points[(index + 1) % points.length].isCorner;
    if (isCorner) {
        return { leaves: drawLeaf(40, 40, 124, 135), flowers: cornerFlower };
    }
    if (isBesideCorner) {
        return { leaves: stackShapes(), flowers: stackShapes() };
    }
    if (index % 2 === 1) {
        return { leaves: drawLeaf(0, 10, 110, 0), flowers: moveShape(smallFlower, 0, 34) };
    }
    return {
        leaves: stackShapes(drawLeaf(-8, 26, 78, 200), drawLeaf(8, 26, 92, 166)),
        flowers: moveShape(largeFlowers[(index / 2) % largeFlowers.length], 0, -2),
    };
}

export function createScene(page) {
    const { width, height, isPortrait } = page;
    const points = listBorderPoints(page, 108, 76);
    const parts = points.map(drawGarlandPart);
    const placeParts = (name) =>
        stackShapes(
            points.map(({ x, y, sideAngle }, index) => moveShape(parts[index][name], x, y, { angle: sideAngle })),
        );
    return {
        padding: { side: 130, top: isPortrait ? 220 : 170, bottom: 150 },
        titlePadding: { side: isPortrait ? 120 : 190, top: 178 },
        backdrop: stackWithoutSlivers(['leaves', 'flowers'].map(placeParts)),
        slots: [
            placeInSky(BUTTERFLY, 300, 320, { sideways: 20, up: 20, down: 200, scale: 0.9 }),
            placeInSky(BUTTERFLY, width - 300, height * 0.56, { sideways: 20, up: 160, scale: 0.8, isMirrored: true }),
            ...scatterMotifs([BLOSSOM, LEAF, SPOT], { width, top: 240, bottom: height - 240, spacing: 100 }),
        ],
    };
}
