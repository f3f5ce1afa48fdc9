import { listBorderPoints } from '../backdrops.mjs';
import { BUTTERFLY } from '../motifs/animals.mjs';
import { BLOSSOM, drawBlossom, drawDahlia, drawDaisy, drawLeaf, drawRose, LEAF } from '../motifs/plants.mjs';
import { SPOT } from '../motifs/sky.mjs';
import { addMirrorImage, drawCircle, FINE, moveShape, stackShapes } from '../shapes.mjs';
import { placeInSky, scatterMotifs } from '../slots.mjs';

const flowers = [drawDahlia(76), drawRose(56), drawDaisy(58), drawBlossom(62)];
/** Fills the gap between two flowers. Its long leaf points into the page. */
const sprig = stackShapes(
    addMirrorImage(stackShapes(drawLeaf(0, 0, 76, 34), drawLeaf(0, 0, 84, 142))),
    drawLeaf(0, 0, 108, 180),
    drawCircle(0, 0, 21, FINE),
);

export function createScene(page) {
    const { width, height, isPortrait } = page;
    const points = listBorderPoints(page, 114, 76);
    const sprigs = points
        .filter((_, index) => index % 2 === 1)
        .map(({ x, y, sideAngle }) => moveShape(sprig, x, y, { angle: sideAngle }));
    const [cornerFlower, ...sideFlowers] = flowers;
    const blooms = points
        .filter((_, index) => index % 2 === 0)
        .map(({ x, y, isCorner }, index) =>
            moveShape(isCorner ? cornerFlower : sideFlowers[index % sideFlowers.length], x, y),
        );
    return {
        padding: { side: 130, top: isPortrait ? 220 : 170, bottom: 150 },
        titlePadding: { side: 120, top: 120 },
        backdrop: stackShapes(sprigs, blooms),
        slots: [
            placeInSky(BUTTERFLY, 300, 300, { sideways: 20, up: 20, down: 200, scale: 0.9 }),
            placeInSky(BUTTERFLY, width - 300, height * 0.56, { sideways: 20, up: 160, scale: 0.8, isMirrored: true }),
            ...scatterMotifs([BLOSSOM, LEAF, SPOT], { width, top: 240, bottom: height - 240, spacing: 100 }),
        ],
    };
}
