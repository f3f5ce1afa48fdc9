import { createEllipse, createShape, getLastPoint, positionShape } from '../../../drawing/shapes';
import { transformLayer } from '../../../drawing/stackLayers';
import { closeCurve, createCurve, createLayer, mirrorCurve } from '../../anatomy/layers';

// These are of the right side: x is in half widths of the shoulders, and y in lengths of the shirt.
// prettier-ignore
const JACKET = {
    front: createShape([[0.36, 0], [0.3, 0.2], [0.16, 0.55], [0.16, 0.9], [0.24, 1.03], [0.6, 1.06], [1.17, 1.02]]),
    lapel: createShape([[0.56, 0], [0.74, 0.15], [0.58, 0.19], [0.7, 0.24], [0.12, 0.6]]),
    pocket: createShape([[0.48, 0.76], [0.9, 0.75], [0.91, 0.83], [0.49, 0.84], [0.48, 0.76]]),
};
// prettier-ignore
const BIB = {
    side: createShape([[0.58, 0.34], [0.62, 0.58], [0.78, 0.72], [1.02, 0.77]]),
    strap: createShape([[0.56, 0.02], [0.82, 0.05], [0.58, 0.42], [0.32, 0.42]]),
    pocket: createShape([[0.32, 0.5], [0.32, 0.64], [0, 0.7]]),
    button: { x: 0.46, y: 0.41 },
};

const addMirrorImage = (layer) => [layer, transformLayer(layer, { isMirrored: true })];

/** Returns the Layers of a 'jacket', of the 'bib' of overalls or an apron, or none. `edge` is that of the shirt. */
export function drawOuterwear(outerwear, edge, { shoulderX, radius }) {
    const length = getLastPoint(edge).y;
    const scaleShape = (shape) => positionShape(shape, { x: 0, y: 0 }, shoulderX, length);
    if (outerwear === 'jacket') {
        const front = createCurve(scaleShape(JACKET.front)).reverse();
        const side = edge.filter(({ y }) => y < 0.8 * length);
        const lines = { seams: [scaleShape(JACKET.lapel)], trims: [scaleShape(JACKET.pocket)] };
        return addMirrorImage(createLayer([...side, ...front], lines));
    }
    if (outerwear === 'bib') {
        const side = [...createCurve(scaleShape(BIB.side)), ...edge.filter(({ y }) => y > 0.8 * length)];
        const button = createEllipse(scaleShape([BIB.button])[0], 0.4 * radius, 0.4 * radius, 16);
        return [
            createLayer(mirrorCurve(side), { trims: [closeCurve(mirrorCurve(scaleShape(BIB.pocket)))] }),
            ...[scaleShape(BIB.strap), button].flatMap((contour) => addMirrorImage(createLayer(contour))),
        ];
    }
    return [];
}
