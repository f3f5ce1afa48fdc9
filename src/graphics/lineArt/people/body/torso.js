import { createRange } from '../../../../utilities/math/series';
import { createArch, createEllipse, reverseCurve } from '../../../drawing/shapes';
import { closeCurve, createCurve, createLayer, flipCurve, mirrorCurve } from '../../anatomy/layers';
import { hasSkirt } from './legs';
import { drawNeck } from './necklines';
import { drawOuterwear } from './outerwear';
import { drawPattern } from './patterns';

/** As a share of the torso. */
const DRESS_WAIST = 0.66;

/** Returns the right half of a shirt, from the neck to the middle of its hem. That of a dress ends at the waist. */
function outlineShirt(isDress, { neckRadius, shoulder: { x, y }, torsoLength, radius }) {
    const hem = isDress ? { x: 0.92 * x, y: DRESS_WAIST * torsoLength } : { x: x + 0.4 * radius, y: torsoLength };
    const top = { x: x + 0.2 * radius, y: y - 1.1 * radius };
    const waist = { x: 0.96 * x, y: 0.65 * hem.y };
    return [
        { x: neckRadius, y: 0 },
        ...createCurve([top, { x: x - 0.1 * radius, y: y + 0.4 * radius }, waist, hem]),
        ...reverseCurve(createArch({ x: -hem.x, y: hem.y }, hem, { sag: radius / 3 })).slice(0, 5),
    ];
}

function listButtons(bottom, { neckRadius, radius }) {
    const placket = [0, 2 * bottom].map((y) => ({ x: 0.5 * radius, y }));
    const buttons = createRange(2.1 * neckRadius, bottom, 1.6 * radius).map((y) =>
        closeCurve(createEllipse({ x: 0, y }, radius / 4.5, radius / 4.5, 14)),
    );
    return [placket, flipCurve(placket), ...buttons];
}

/** Returns the Layers of the clothes on a torso and of the neck, from back to front. */
export function drawTorso(outfit, build, isChestHidden) {
    const { outerwear, collar, pattern } = outfit;
    const { torsoLength, shoulderX, radius } = build;
    const isDress = hasSkirt(outfit);
    const edge = outlineShirt(isDress, build);
    const contour = mirrorCurve(edge);
    const isCovered = collar !== 'pointed' && (pattern === 'stripes' || pattern === 'dots');
    const y = (isDress ? DRESS_WAIST : 1) * torsoLength - 0.65 * radius;
    const seams = isCovered
        ? []
        : [createArch({ x: -1.2 * shoulderX, y }, { x: 1.2 * shoulderX, y }, { sag: radius / 2.5 })];
    const hasButtons = collar === 'pointed';
    // The frame, a jacket or buttons would cut through an emblem.
    const patternLines =
        isCovered || !(isChestHidden || outerwear || hasButtons || (isDress && pattern === 'plain'))
            ? drawPattern(pattern, contour, build)
            : {};
    return [
        createLayer(contour, { seams: hasButtons ? listButtons(y, build) : seams, ...patternLines }),
        ...drawOuterwear(outerwear, edge, build),
        ...drawNeck(outfit, build),
    ];
}
