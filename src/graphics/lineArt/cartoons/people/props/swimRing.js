// Shapes are in the space of builds.js, from the middle of the ring.
import { createRange } from '../../../../../utilities/math/series';
import { reverseCurve } from '../../../../drawing/shapes';
import { transformLayer } from '../../../../drawing/stackLayers';
import { addFlippedCurve, addMirrorImage, createLayer, drawTemplate, parseLines } from '../../../layers';

/** The ring and the water are drawn for a torso of this half width. */
const SHOULDER_X = 33;
const HOLE = { y: -13, radiusX: 39, radiusY: 12 };
const RING = { y: 0, radiusX: 80, radiusY: 38 };
/** These are of the right side. */
const STRIPES = { seams: 'M10-1.5 C20 8 22 26 17 38 M29-5 C46-2 56 14 54 29 M39-14 C52-24 68-22 77-12' };
const RIPPLES = { folds: 'M88 14 Q95 28 78 42 M12 56 Q26 52 36 57 Q48 58 60 50' };
const WATER = { y: 24, radiusX: 114, radiusY: 52, waveCount: 13, waveShare: 0.045 };
const DROP = { edge: 'M0 15 C-2 8-8 1-8-5 C-8-15 8-15 8-5 C8 1 2 8 0 15' };
const DROP_PLACEMENTS = [
    { x: 82, y: -42, angle: 26, scale: 0.9 },
    { x: 103, y: -24, angle: 50, scale: 0.7 },
];

/** Angles are in degrees, clockwise from the right. */
const traceArc = ({ y, radiusX, radiusY }, start, end, getShare = () => 1) =>
    createRange(start, end, 3).map((degrees) => {
        const radians = (degrees * Math.PI) / 180;
        const share = getShare(radians);
        return { x: share * radiusX * Math.cos(radians), y: y + share * radiusY * Math.sin(radians) };
    });

const drawWater = () =>
    createLayer(
        traceArc(WATER, 0, 357, (radians) => 1 + WATER.waveShare * Math.sin(WATER.waveCount * radians)),
        parseLines(RIPPLES, addFlippedCurve),
    );

/** Returns the `backdrop` and the `held` Layers of a ring that floats around the waist of a person of `build`. */
export function planSwimRing({ shoulderX, torsoLength }) {
    const stripes = parseLines(STRIPES, addFlippedCurve);
    const [frontRim, frontHole] = [RING, HOLE].map((oval) => traceArc(oval, 0, 180));
    const placeLayers = (layers) =>
        layers.map((layer) => transformLayer(layer, { y: 0.86 * torsoLength, scale: shoulderX / SHOULDER_X }));
    const drops = DROP_PLACEMENTS.flatMap((placement) => addMirrorImage(transformLayer(drawTemplate(DROP), placement)));
    return {
        backdrop: placeLayers([
            ...drops,
            drawWater(),
            createLayer(traceArc(RING, 0, 357), stripes),
            createLayer(traceArc(HOLE, 0, 357)),
        ]),
        held: placeLayers([
            createLayer([...frontRim, ...reverseCurve(frontHole)], { ...stripes, outlines: [frontRim, frontHole] }),
        ]),
    };
}
