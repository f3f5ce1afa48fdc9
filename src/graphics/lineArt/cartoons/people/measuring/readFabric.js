// A sharp photo shows stripes and prints that are too fine for the zones of readTop.js.
import { createRange, getMean, getMedian, getQuantile } from '../../../../../utilities/math/series';
import { movePoint } from '../../../../drawing/shapes';
import { measureTensor } from '../../../faces/measuring/measureTensor';
import { createFaceSpace } from '../../../featureKit/faceSpace';
import { createSampler, renderAlignedImage } from '../../../featureKit/patch';

const PATCH_SIZE = 200;
/** From the middle of the chest, which lies this far below that of the face. */
const CHEST_DROP = 115;
const CELLS = createRange(-54, 54, 18).flatMap((y) => createRange(-72, 72, 18).map((x) => ({ x, y })));
const TENSOR_OFFSETS = createRange(-6, 6, 3);
const MIN_CELL_COUNT = 5;
const MIN_CONTRASTS = { stripes: 0.015, print: 0.035, emblem: 0.06 };

/**
 * Returns 'stripes', 'dots', 'flowers', 'emblem' or 'plain' for the cloth on a person's chest, or null if too little of
 * it shows.
 */
export function readFabric({ head, space, isCloth }, picture, renderer) {
    const { origin, scale } = head.space;
    const chest = createFaceSpace({
        origin: movePoint(origin, head.skullX * scale, CHEST_DROP * scale),
        down: { x: 0, y: 1 },
        scale,
    });
    const isOnCloth = (cell) =>
        [-8, 8].every((dx) =>
            [-8, 8].every((dy) => isCloth(space.fromPicture(chest.toPicture(movePoint(cell, dx, dy))))),
        );
    const image = renderer.blurImage(renderAlignedImage(renderer, picture.image, picture, chest, PATCH_SIZE), 0.7);
    const getLightness = createSampler(renderer.readPixelMap(image), 1);
    const cells = CELLS.filter(isOnCloth).map((cell) => ({
        ...cell,
        ...measureTensor(cell, TENSOR_OFFSETS, { getLightness }),
    }));
    if (cells.length < MIN_CELL_COUNT) {
        return null;
    }
    // Folds, hems and buttons leave some of the cloth calm.
    const contrast = getQuantile(
        cells.map(({ energy }) => energy),
        0.3,
    );
    const coherence = getMedian(cells.map((cell) => cell.coherence));
    const levelness = -getMean(cells.map((cell) => cell.coherence * Math.cos(2 * cell.angle)));
    const conditions = {
        stripes: contrast > MIN_CONTRASTS.stripes && levelness > 0.35,
        dots: contrast > MIN_CONTRASTS.print && coherence < 0.22,
        flowers: contrast > MIN_CONTRASTS.print && coherence < 0.42,
        emblem:
            cells.filter((cell) => Math.abs(cell.x) < 40 && cell.energy > MIN_CONTRASTS.emblem && cell.coherence < 0.5)
                .length > 2,
        plain: true,
    };
    return Object.keys(conditions).find((name) => conditions[name]);
}
