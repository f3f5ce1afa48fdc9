import { createRange } from '../../../../../utilities/math/series';
import { createArch, createEllipse, reverseCurve } from '../../../../drawing/shapes';
import { addFlippedCurve, closeCurve, createCurve, createLayer, mirrorCurve } from '../../../layers';
import { drawNeck } from './necklines';
import { drawOuterwear } from './outerwear';
import { drawCover, drawEmblem } from './patterns';
import { hasSkirt } from './skirt';

/** As a share of the torso. */
const DRESS_WAIST = 0.66;

/** Returns the right half of a shirt, from the neck to the middle of its hem. That of a dress ends at the waist. */
export function outlineShirt(outfit, { neckRadius, shoulder: { x, y }, waistX, torsoLength, radius }) {
    const isDress = hasSkirt(outfit);
    const top = { x: x + 0.32 * radius, y: y - 1.07 * radius };
    const hem = isDress ? { x: 0.95 * waistX, y: DRESS_WAIST * torsoLength } : { x: x + 0.45 * radius, y: torsoLength };
    const waist = { x: isDress ? (waistX + x) / 2.04 : waistX, y: 0.65 * hem.y };
    return [
        { x: neckRadius, y: 0 },
        ...createCurve([top, { x: x - 0.1 * radius, y: y + 0.4 * radius }, waist, hem]),
        ...reverseCurve(createArch({ x: -hem.x, y: hem.y }, hem, { sag: radius / 2.5 })).slice(0, 5),
    ];
}

export function listButtons(bottom, { neckRadius, radius }) {
    const placket = [0, 2 * bottom].map((y) => ({ x: 0.5 * radius, y }));
    const buttons = createRange(2.1 * neckRadius, bottom, 1.6 * radius).map((y) =>
        closeCurve(createEllipse({ x: 0, y }, radius / 4.5, radius / 4.5, 14)),
    );
    return [...addFlippedCurve(placket), ...buttons];
}

/** Returns the lines of createLayer on the shirt `contour`. */
function decorateShirt(contour, outfit, build, isChestHidden) {
    const { outerwear, collar, pattern } = outfit;
    const { torsoLength, shoulderX, radius } = build;
    const y = (hasSkirt(outfit) ? DRESS_WAIST : 1) * torsoLength - 0.7 * radius;
    if (collar === 'pointed' || collar === 'bowTie') {
        return { seams: listButtons(y, build) };
    }
    const hem = createArch({ x: -1.2 * shoulderX, y }, { x: 1.2 * shoulderX, y }, { sag: radius / 2.2 });
    // The frame or a jacket would cut through an emblem.
    const hasEmblem = !isChestHidden && !outerwear && !(hasSkirt(outfit) && pattern === 'plain');
    return (
        drawCover(pattern, contour, radius) ?? { seams: [hem], ...(hasEmblem && drawEmblem(pattern, contour, build)) }
    );
}

/** Returns the Layers of the `clothes` on a torso and of its `neck`, from back to front. */
export function drawTorso(outfit, build, isChestHidden) {
    const edge = outlineShirt(outfit, build);
    const contour = mirrorCurve(edge);
    return {
        clothes: [
            createLayer(contour, decorateShirt(contour, outfit, build, isChestHidden)),
            ...(outfit.outerwear ? drawOuterwear(outfit.outerwear, edge, build) : []),
        ],
        neck: drawNeck(outfit, build),
    };
}
