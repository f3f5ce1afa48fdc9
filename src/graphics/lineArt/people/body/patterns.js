// A print would be traced as scraps, so it is drawn as even stripes, as dots or as one emblem.
import { createRange } from '../../../../utilities/math/series';
import { getBounds, getDistance } from '../../../drawing/curves';
import { createArch, createEllipse, createShape, movePoint, positionShape } from '../../../drawing/shapes';
import { closeCurve, createCurve, mirrorCurve } from '../../anatomy/layers';

// These are in radii of the build.
const SPACINGS = { stripe: 1.15, dot: 1.7 };
// prettier-ignore
const HEART = createShape([[0, -0.6], [0.45, -1.15], [1.15, -1], [1.3, -0.2], [0.75, 0.6], [0, 1.25]]);
// prettier-ignore
const POCKET = createShape([[-0.6, -0.2], [0.6, -0.2], [0.6, -0.6], [-0.6, -0.6], [-0.6, 0.45], [0, 0.75], [0.6, 0.45], [0.6, -0.2]]);

/** Returns the circles of a pattern that covers the bounds of `contour`. */
export function listDots(contour, radius) {
    const { top, right, bottom } = getBounds(contour);
    const spacing = SPACINGS.dot * radius;
    const reach = spacing * Math.ceil(right / spacing);
    return createRange(top + spacing / 2, bottom, 0.85 * spacing)
        .flatMap((y, row) => createRange(((row % 2) * spacing) / 2 - reach, reach, spacing).map((x) => ({ x, y })))
        .map((center) => closeCurve(createEllipse(center, spacing / 4.5, spacing / 4.5, 14)));
}

function listStripes(contour, radius) {
    const { left, right, bottom } = getBounds(contour);
    return createRange(2 * radius, bottom - radius, SPACINGS.stripe * radius).map((y) =>
        createArch({ x: left, y }, { x: right, y }, { sag: radius / 3 }),
    );
}

function outlineStar(center, radius) {
    return createRange(0, 10).map((index) => {
        const reach = index % 2 === 0 ? radius : radius / 2;
        return movePoint(center, reach * Math.sin((index * Math.PI) / 5), -reach * Math.cos((index * Math.PI) / 5));
    });
}

/** Returns the lines of createLayer for the `pattern` of an outfit on the shirt `contour`. */
export function drawPattern(pattern, contour, { radius, shoulderX }) {
    if (pattern === 'stripes' || pattern === 'dots') {
        return { trims: (pattern === 'dots' ? listDots : listStripes)(contour, radius) };
    }
    const chest = { x: pattern === 'plain' ? shoulderX / 2 : 0, y: 1.4 * radius + 0.3 * getBounds(contour).bottom };
    const emblems = {
        star: () => outlineStar(chest, 1.55 * radius),
        heart: () => mirrorCurve(createCurve(positionShape(HEART, chest, radius, radius))),
        plain: () => positionShape(POCKET, movePoint(chest, 0, -radius / 2), radius, radius),
    };
    return {
        trims: [emblems[pattern]()],
        ornaments: listDots(contour, radius).filter(([point]) => getDistance(point, chest) > 2.2 * radius),
    };
}
