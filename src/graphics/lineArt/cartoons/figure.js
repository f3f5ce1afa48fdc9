// The figure of a person or a pet is `{ layers, palms, hips }`: their Layers from back to front, and three points. The Layer of a
// face also has `drawFeatures(pen)`, and the `axis` from the origin of its head space to y = 1. That of hair `isHair`.
import { createFaceSpace } from '../featureKit/faceSpace';
import { mapLayer } from '../layers';

/** Returns the function that scales a point, rotates it clockwise by `angle` degrees and moves it. */
export function createPlacer({ x = 0, y = 0, angle = 0, scale = 1 }) {
    const radians = (angle * Math.PI) / 180;
    return createFaceSpace({ origin: { x, y }, down: { x: -Math.sin(radians), y: Math.cos(radians) }, scale })
        .toPicture;
}

export const mapLayers = (layers, mapPoint) =>
    layers.map((layer) => ({ ...layer, ...mapLayer(layer, mapPoint), axis: layer.axis?.map(mapPoint) }));

export const createPlainFigure = (layers) => ({ layers, palms: [], hips: { x: 0, y: 0 } });

export function placeFigure({ layers, palms, hips }, placement) {
    const placePoint = createPlacer(placement);
    return { layers: mapLayers(layers, placePoint), palms: palms.map(placePoint), hips: placePoint(hips) };
}

/** Returns the `pair` of a left and a right arm for a person who heads toward the sign of x that `heading` has. */
export const orderArms = (pair, heading) => (heading < 0 ? [...pair].reverse() : pair);

export const listCoverPoints = ({ layers }) => layers.flatMap(({ cover }) => cover.flat());
