import { clamp } from '../../../utilities/clamp';
import { getMedian } from '../../../utilities/math/series';
import { getDistance, interpolateSpline } from '../../drawing/curves';
import { createShape, getCentroid, mirrorShape } from '../../drawing/shapes';
import { fitBestParameters } from './fitParameters';
import { CIRCLE, listVisibleSides, placeShape } from './headSpace';
import { sampleMean, samplePoints } from './readHead';

// prettier-ignore
const DOG_NOSE = {
    radiusX: 10.5,
    aspect: 0.82,
    outline: mirrorShape(createShape([
        [0, -0.96], [0.55, -0.88], [0.93, -0.5], [0.97, 0.08], [0.66, 0.58], [0.28, 0.9], [0, 1.06],
    ])),
};
// prettier-ignore
const CAT_NOSE = {
    radiusX: 6.4,
    aspect: 0.75,
    outline: mirrorShape(createShape([[0, -0.84], [0.6, -0.86], [1.02, -0.58], [0.82, 0], [0.34, 0.66], [0, 1]])),
};
// prettier-ignore
const HIGHLIGHT = createShape([
    [-0.48, -0.52], [-0.26, -0.7], [0.12, -0.73], [0.44, -0.58], [0.26, -0.47], [-0.1, -0.47],
]);
// prettier-ignore
const NOSTRIL = createShape([
    [0.22, 0.05], [0.36, -0.2], [0.62, -0.16], [0.72, 0.06], [0.93, 0.02], [0.7, 0.3], [0.38, 0.32],
]);
// prettier-ignore
const NOSTRIL_RIM = createShape([[0.2, 0.08], [0.36, 0.3], [0.6, 0.27], [0.8, 0.06], [0.62, 0.4], [0.32, 0.42]]);
// prettier-ignore
const SEPTUM = createShape([[0, 0.15], [0, 0.6], [0, 1]]);
/** The points of a nose that lie in its nostrils, and those that lie beside them. */
// prettier-ignore
const PROBES = {
    dark: createShape([[-0.47, 0.1], [0.47, 0.1]]),
    light: createShape([[-0.4, -0.55], [0, 0], [0.4, -0.55]]),
};
/** The detector often marks the shadow under a nose, so the search also starts above its point. */
const STARTS = [0, -5, -11].map((y) => ({ x: 0, y }));
/** A start lies at least this far below the eyes. */
const MIN_BRIDGE_LENGTHS = { cat: 18, dog: 7 };
/** The score that a nose loses per unit of distance from that point. */
const DISTANCE_COST = 0.004;
/** More than this comes from the light on the fur. */
const MAX_CONTRAST = 0.15;
/** The outline's own width enlarges a nose. */
const INSET_SCALE = 0.95;
const POINT_SPACING = 0.8;
/** A dog's nose that is at least this red is left open to be colored, like a cat's. */
const MIN_OPEN_REDNESS = 0.46;
/** The heights of a nose, in pen widths, that give room for each detail. */
const MIN_HEIGHTS = { openDogNose: 13.5, openCatNose: 5, nostrilRims: 9.5 };

/** Places a shape that lies on the rounded front of the nose, which a turn of the head moves sideways. */
const placeOnNose = (shape, nose) =>
    placeShape(
        shape.map(({ x, y }) => ({ x: x + nose.shift * (1 - x * x) * (1 - 0.6 * y * y), y })),
        nose,
    );

export const getNoseBottom = (nose) => placeOnNose(SEPTUM, nose)[2];

/** A nose has an outline and two dark nostrils. It is pinker than the fur on a cat, and darker on a dog. */
function rateNose({ getLightness, getPinkness, getOutline }, nose, { isCat, isProfile }) {
    const rim = placeShape((isCat ? CAT_NOSE : DOG_NOSE).outline, nose, isProfile ? 2 : 0.5);
    const [dark, light] = [PROBES.dark, PROBES.light].map((shape) =>
        sampleMean(placeOnNose(shape, nose), getLightness),
    );
    const darkness = sampleMean(placeShape(CIRCLE, nose, 3), getLightness) - light;
    const colorScore =
        0.6 * Math.min(MAX_CONTRAST, light - dark) +
        (isCat ? 2 * getPinkness(nose.x, nose.y) : Math.min(MAX_CONTRAST, darkness));
    return sampleMean(rim, getOutline) + colorScore - DISTANCE_COST * Math.hypot(nose.x, nose.y);
}

/** Returns the frame of the nose, with its `redness` and the sideways `shift` of its front. */
export function measureNose(patch, head) {
    const { eyes, isCat, isProfile, turn } = head;
    const design = isCat ? CAT_NOSE : DOG_NOSE;
    const bridge = getCentroid(eyes);
    const shift = isCat ? 0 : clamp(0.8 * turn, -0.45, 0.45);
    const createNose = ({ x, y, radiusX, aspect }) => ({ x, y, radiusX, radiusY: aspect * radiusX, shift });

    function createPriors(start) {
        // A long muzzle ends in a large nose.
        const radiusX = design.radiusX * ((isProfile ? 0.12 : 0.66) + 0.013 * getDistance(bridge, start));
        const aspect = isProfile ? 1 : design.aspect;
        return { y: [start.y, 2.5], x: [start.x, 2.5], radiusX: [radiusX, 0.1 * radiusX], aspect: [aspect, 0.06] };
    }

    const isPlausible = ({ y }) => y === 0 || y - bridge.y > (isCat ? MIN_BRIDGE_LENGTHS.cat : MIN_BRIDGE_LENGTHS.dog);
    const starts = isProfile ? STARTS : [...STARTS, { x: bridge.x / 2, y: -4 }];
    const fit = fitBestParameters(starts.filter(isPlausible).map(createPriors), (parameters) =>
        rateNose(patch, createNose(parameters), head),
    );
    // The nose of a flat face would touch its enlarged eyes.
    const y = isProfile ? fit.y : Math.max(fit.y, bridge.y + 1.3 * fit.radiusX);
    const nose = createNose({ ...fit, y, radiusX: INSET_SCALE * fit.radiusX });
    const innerPoints = placeShape(design.outline, nose, -0.3 * nose.radiusY);
    return { ...nose, redness: getMedian(samplePoints(innerPoints, patch.getRedness)) };
}

export function drawNose({ nose, isCat, isProfile, turn }, pen) {
    const createContour = (shape) => interpolateSpline(placeOnNose(shape, nose), POINT_SPACING, true);
    const createPair = (shape) =>
        listVisibleSides({ isProfile, turn }).map((side) =>
            createContour(shape.map(({ x, y }) => ({ x: side * x, y }))),
        );
    const outline = interpolateSpline(placeShape((isCat ? CAT_NOSE : DOG_NOSE).outline, nose), POINT_SPACING, true);
    const height = (2 * nose.radiusY) / pen.width;
    const isOpen = isCat
        ? height > MIN_HEIGHTS.openCatNose
        : height > MIN_HEIGHTS.openDogNose && nose.redness > MIN_OPEN_REDNESS;
    const strokes = [{ points: outline, width: 1.3 * pen.width, isClosed: true }];
    if (!isOpen) {
        const rims = height > MIN_HEIGHTS.nostrilRims ? createPair(NOSTRIL_RIM) : [];
        return { strokes, fills: [[outline, createContour(HIGHLIGHT), ...rims]] };
    }
    const septum = pen.drawLine(placeOnNose(SEPTUM, nose), 1, [0.3, 1]);
    const gleam = pen.drawLine(placeOnNose(HIGHLIGHT.slice(0, 4), nose), 0.7);
    return { strokes, fills: isCat ? [] : [createPair(NOSTRIL), septum, gleam] };
}
