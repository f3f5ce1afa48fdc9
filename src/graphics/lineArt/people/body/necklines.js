import { createEllipse, positionShape } from '../../../drawing/shapes';
import { createLayer, flipCurve, mirrorCurve, traceEdge } from '../../anatomy/layers';

// These are of the right side, in radii of the neck from its base.
// prettier-ignore
const EDGES = {
    neck: [[[0.95, -2.5], [0.92, -0.8], [1, 0]]],
    roundNeckline: [[[1, 0], [0.72, 0.62], [0.25, 0.86], [0, 0.88]]],
    scoopNeckline: [[[1, 0], [1.3, 0.13]], [[1.3, 0.13], [1.05, 1], [0.4, 1.5], [0, 1.54]]],
    openNeckline: [[[1, 0], [0.6, 0.6], [0, 1.1]]],
    band: [[[1, -0.05], [1.4, 0.14]], [[1.4, 0.14], [1, 0.94], [0.35, 1.26], [0, 1.29]]],
    pointed: [[[0.97, -0.35], [1.4, 0.1], [1.3, 0.8], [0.85, 1.6]], [[0.85, 1.6], [0, 1.1]], [[0, 1.1], [0.62, 0.5], [0.97, -0.35]]],
    round: [[[1, -0.08], [1.65, 0.25], [1.45, 1.15], [0.6, 1.55], [0, 0.88]], [[0, 0.88], [0.72, 0.62], [1, -0.08]]],
    bowTie: [[[0, 1.2], [0.5, 0.9], [1, 0.8], [1.1, 1.3], [1, 1.8], [0.5, 1.7], [0, 1.4]]],
};
const NECKLINES = { band: 'roundNeckline', round: 'roundNeckline', pointed: 'openNeckline', none: 'scoopNeckline' };

/** Returns the Layers of the neck and of the `collar` of an outfit, from back to front. */
export function drawNeck({ collar, hasBowTie }, { neckRadius }) {
    const scaleShape = (shape) => positionShape(shape, { x: 0, y: 0 }, neckRadius, neckRadius);
    const outlineEdge = (name) => scaleShape(traceEdge(EDGES[name], 0.12));
    const drawPair = (name) => [outlineEdge(name), flipCurve(outlineEdge(name))].map((points) => createLayer(points));
    return [
        ...(collar === 'band' ? [createLayer(mirrorCurve(outlineEdge('band')))] : []),
        createLayer(mirrorCurve([...outlineEdge('neck'), ...outlineEdge(NECKLINES[collar])])),
        ...(collar === 'pointed' || collar === 'round' ? drawPair(collar) : []),
        ...(hasBowTie
            ? [...drawPair('bowTie'), createLayer(scaleShape(createEllipse({ x: 0, y: 1.3 }, 0.24, 0.28)))]
            : []),
    ];
}
