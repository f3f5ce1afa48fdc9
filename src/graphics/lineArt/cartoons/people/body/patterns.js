// A print would be traced as scraps, so it is drawn as an even pattern or as one emblem.
import { createRange } from '../../../../../utilities/math/series';
import { containsPoint, getBounds, getDistance, interpolatePoints } from '../../../../drawing/curves';
import { createArch, createEllipse, createShape, movePoint, positionShape } from '../../../../drawing/shapes';
import { closeCurve, createCurve, mirrorCurve } from '../../../layers';

// These are in radii of the build.
const SPACINGS = { stripe: 1.15, dot: 1.8, flower: 2.4 };
// prettier-ignore
const HEART = createShape([[0, -0.6], [0.45, -1.15], [1.15, -1], [1.3, -0.2], [0.75, 0.6], [0, 1.25]]);
// prettier-ignore
const POCKET = createShape([[-0.6, -0.2], [0.6, -0.2], [0.6, -0.6], [-0.6, -0.6], [-0.6, 0.45], [0, 0.75], [0.6, 0.45], [0.6, -0.2]]);

function listGridPoints(contour, spacing) {
    const { top, right, bottom } = getBounds(contour);
    const reach = spacing * Math.ceil(right / spacing);
    return createRange(top + spacing / 2, bottom, 0.85 * spacing).flatMap((y, row) =>
        createRange(((row % 2) * spacing) / 2 - reach, reach, spacing).map((x) => ({ x, y })),
    );
}

/** Returns the closed curves of `outlineMotif(center)` that lie wholly on the garment `contour`. */
const listMotifs = (contour, spacing, outlineMotif) =>
    listGridPoints(contour, spacing)
        .filter((center) => containsPoint([contour], center))
        .map(outlineMotif)
        .filter(([edge]) => edge.every((point, index) => index % 4 > 0 || containsPoint([contour], point)))
        .flatMap((curves) => curves.map(closeCurve));

export const listDots = (contour, radius) =>
    listMotifs(contour, SPACINGS.dot * radius, (center) => [createEllipse(center, 0.4 * radius, 0.4 * radius, 14)]);

function outlineFlower(center, radius) {
    const petals = createEllipse(center, radius, radius, 30).map((point, index) =>
        interpolatePoints(center, point, 0.58 + 0.42 * Math.sqrt(Math.abs(Math.sin((index * Math.PI) / 6)))),
    );
    return [petals, createEllipse(center, radius / 4, radius / 4, 10)];
}

const listFlowers = (contour, radius) =>
    listMotifs(contour, SPACINGS.flower * radius, (center) => outlineFlower(center, 0.78 * radius));

function listStripes(contour, radius) {
    const { left, right, bottom } = getBounds(contour);
    return createRange(2 * radius, bottom - radius, SPACINGS.stripe * radius).map((y) =>
        createArch({ x: left, y }, { x: right, y }, { sag: radius / 3 }),
    );
}

function listChecks(contour, radius) {
    const { bottom } = getBounds(contour);
    const columns = createRange(-3.5, 3.5).map((share) =>
        [0, bottom].map((y) => ({ x: 1.4 * SPACINGS.stripe * share * radius, y })),
    );
    return [...listStripes(contour, 1.4 * radius), ...columns];
}

function outlineStar(center, radius) {
    return createRange(0, 10).map((index) => {
        const reach = index % 2 === 0 ? radius : radius / 2;
        return movePoint(center, reach * Math.sin((index * Math.PI) / 5), -reach * Math.cos((index * Math.PI) / 5));
    });
}

/** Returns the lines of createLayer for a `pattern` that covers the garment `contour`, or null for any other. */
export function drawCover(pattern, contour, radius) {
    const listLines = { checks: listChecks, dots: listDots, flowers: listFlowers, stripes: listStripes }[pattern];
    return listLines ? { trims: listLines(contour, radius) } : null;
}

/** Returns the lines of createLayer for a `pattern` on the chest of the shirt `contour`. */
export function drawEmblem(pattern, contour, { radius, shoulderX }) {
    const chest = { x: pattern === 'plain' ? shoulderX / 2 : 0, y: 1.4 * radius + 0.3 * getBounds(contour).bottom };
    const emblems = {
        star: () => outlineStar(chest, 1.55 * radius),
        heart: () => mirrorCurve(createCurve(positionShape(HEART, chest, radius, radius))),
        plain: () => positionShape(POCKET, movePoint(chest, 0, -radius / 2), radius, radius),
    };
    const { bottom } = getBounds(contour);
    const isClear = (point) =>
        getDistance(point, chest) > 1.7 * radius && point.y > 1.9 * radius && point.y < bottom - 1.1 * radius;
    return {
        trims: [emblems[pattern]()],
        ornaments: listDots(contour, radius).filter((dot) => dot.every(isClear)),
    };
}
