import { createEllipse, positionShape } from '../../../../drawing/shapes';
import { joinLayers, stackLayers } from '../../../../drawing/stackLayers';
import { clipLayer, closeCurve, createLayer, flipCurve, mirrorCurve, traceEdge } from '../../../layers';
import { listDots } from './patterns';

// prettier-ignore
const EDGES = {
    side: [[[0, -20], [40, -20], [62, 10], [68, 65], [56, 125], [26, 160], [0, 165]]],
    flap: [[[50, -14], [20, 26], [-30, 54], [-80, 66]], [[-80, 66], [-80, 200]], [[-80, 200], [90, 200]], [[90, 200], [90, -14]]],
    foot: [[[-80, 84], [-20, 96], [30, 116], [70, 142]], [[70, 142], [0, 260]]],
};
const BASKET = { x: 0, y: 5, radiusX: 100, radiusY: 178, rimWidth: 22, loopCount: 36 };
const DOT_RADIUS = 13;

/** Returns the Layer of a baby's blanket, in the space of builds.js. A `length` of 1 fills the basket. */
export function drawSwaddle(length) {
    const outlineEdge = (edge) => positionShape(traceEdge(edge), { x: 0, y: 0 }, 0.6 + 0.4 * length, length);
    const contour = mirrorCurve(outlineEdge(EDGES.side));
    const flap = outlineEdge(EDGES.flap);
    const flaps = [
        createLayer(flipCurve(flap)),
        createLayer(flap, { trims: listDots(contour, DOT_RADIUS) }),
        createLayer(outlineEdge(EDGES.foot)),
    ];
    const { ink } = clipLayer(stackLayers(flaps), [contour]);
    return joinLayers([{ ink, cover: [] }, createLayer(contour)]);
}

/** Returns the Layer of the basket in which it lies. */
export function drawBasket() {
    const { radiusX, radiusY, rimWidth, loopCount } = BASKET;
    const [inner, middle, outer] = [0, 0.6, 1].map((share) =>
        createEllipse(BASKET, radiusX + share * rimWidth, radiusY + share * rimWidth, 3 * loopCount),
    );
    const loops = inner.flatMap((point, index) =>
        index % 3 === 0 ? [[point, middle[index + 1], outer[index + 2]]] : [],
    );
    return createLayer(outer, { seams: [closeCurve(inner)], trims: loops });
}
