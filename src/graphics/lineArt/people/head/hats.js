// A traced hat is a lump, so it is drawn as the nearest of three kinds. Lengths are in the face space of a portrait.
import { createRange } from '../../../../utilities/math/series';
import { createArch, createEllipse, createShape } from '../../../drawing/shapes';
import { stackLayers, transformLayer } from '../../../drawing/stackLayers';
import { createCurve, createLayer, flipCurve, mapLayer, mirrorCurve, traceEdge } from '../../anatomy/layers';
import { SIDES } from '../../featureKit/faceSpace';
import { TURNED_SHIFT } from './hair';

// Each hat has its origin in the middle of its lower edge, and suits a head that looks ahead or to the right.
const joinCurves = (...curves) => traceEdge(curves);

// prettier-ignore
function drawBeanie() {
    const crown = joinCurves([[-52, 0], [-46, -30], [-26, -49], [0, -55], [26, -49], [46, -30], [52, 0]], [[52, 0], [0, -12]]);
    const cuff = joinCurves(
        [[-54, 22], [-34, 6], [0, 0], [34, 6], [54, 22]], [[54, 22], [58, 12], [56, 0]],
        [[56, 0], [34, -14], [0, -20], [-34, -14], [-56, 0]], [[-56, 0], [-58, 12], [-54, 22]],
    );
    const ribs = createRange(-42, 42, 14).map((x) => createShape([[1.1 * x, -24], [0.92 * x, 24]]));
    return { back: [], front: [createLayer(crown), createLayer(cuff, { trims: ribs })] };
}

// prettier-ignore
function drawCap(isTurned) {
    const crown = joinCurves([[-53, 22], [-51, -14], [-32, -40], [0, -49], [32, -40], [51, -14], [53, 12]], [[53, 12], [0, -4], [-53, 22]]);
    const visor = isTurned
        ? joinCurves([[-22, 6], [14, -12], [52, -10], [86, 8]], [[86, 8], [70, 13], [40, 4], [10, 1], [-22, 6]])
        : joinCurves([[-56, 18], [-42, -6], [0, -17], [42, -6], [56, 18]], [[56, 18], [34, 5], [0, 1], [-34, 5], [-56, 18]]);
    const seams = SIDES.map((side) => joinCurves([[0, -49], [20 * side, -32], [28 * side, 12]]));
    return { back: [], front: [createLayer(createEllipse({ x: 0, y: -50 }, 7, 5)), createLayer(crown, { trims: seams }), createLayer(visor)] };
}

/** The brim is seen from below, so it lies behind the head. */
// prettier-ignore
function drawSunHat() {
    const crown = joinCurves([[-54, 0], [-48, -38], [-28, -58], [0, -62], [28, -58], [48, -38], [54, 0]]);
    const band = createCurve(createArch({ x: -56, y: -22 }, { x: 56, y: -22 }, { sag: -14 }));
    const brim = createEllipse({ x: 0, y: 12 }, 88, 34, 48);
    const front = [...brim.slice(24), brim[0], ...createCurve(createArch(brim[0], brim[24], { sag: -14 }))];
    return { back: [createLayer(brim)], front: [createLayer(crown, { seams: [band] }), createLayer(front)] };
}

const KINDS = { beanie: drawBeanie, cap: drawCap, sunHat: drawSunHat };

/** Returns the Layers of the `hat` of an outfit, `back` and `front` of the head of a portrait. */
export function drawHat({ kind, edgeY }, { skullX }) {
    const { back, front } = KINDS[kind](Math.abs(skullX) > TURNED_SHIFT);
    const scaleX = (skullX > 0 ? -1 : 1) * (1 + Math.abs(skullX) / 180);
    const placeLayers = (layers) =>
        mapLayer(stackLayers(layers), ({ x, y }) => ({ x: skullX + scaleX * x, y: edgeY + y }));
    return { back: placeLayers(back), front: placeLayers(front) };
}

// prettier-ignore
export function drawBridalVeil({ skullX }) {
    const side = joinCurves(
        [[0, -92], [40, -84], [70, -40], [92, 50], [120, 170]],
        [[120, 170], [100, 186], [78, 180]], [[78, 180], [58, 194], [0, 190]],
    );
    const fold = joinCurves([[40, -60], [66, 50], [78, 180]]);
    return transformLayer(createLayer(mirrorCurve(side), { trims: [fold, flipCurve(fold)] }), { x: skullX });
}
