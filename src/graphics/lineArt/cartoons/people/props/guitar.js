import { createRange } from '../../../../../utilities/math/series';
import { createEllipse } from '../../../../drawing/shapes';
import { transformLayer } from '../../../../drawing/stackLayers';
import { addMirrorImage, createLayer, createOverlay, drawSymmetricTemplate, parseLines } from '../../../layers';
import { reachPoint } from '../body/limb';

/** In degrees from upright. */
const TILT = 62;

/** Returns the Layers of an upright guitar, from its sound hole. */
function drawUprightGuitar() {
    const frets = createRange(-122, -30, 15).map((y) => `M0 ${y} H8`);
    const pegs = createRange(-165, -143, 11).map((y) => createLayer(createEllipse({ x: 15, y }, 5.5, 4.2, 14)));
    return [
        drawSymmetricTemplate({ edge: 'M0-40 C40-42 38-10 31 4 C28 16 48 30 46 54 C44 78 20 83 0 83' }),
        drawSymmetricTemplate({ edge: 'M0-138 H8 V-10 H0', trims: frets.join('') }),
        createLayer(createEllipse({ x: 0, y: 0 }, 16, 16)),
        createOverlay(parseLines({ trims: 'M-5-16 V44 M0-16 V44 M5-16 V44' })),
        drawSymmetricTemplate({ edge: 'M0 42 H16 V52 H0' }),
        ...pegs.flatMap(addMirrorImage),
        drawSymmetricTemplate({ edge: 'M0-174 Q12-174 12-168 V-140 L8-134 H0' }),
    ];
}

/** A guitar lies across the belly. One hand strums it, and the other holds its neck. */
export function planGuitar(build) {
    const { torsoLength, radius } = build;
    const placement = { x: 0.06 * torsoLength, y: 0.7 * torsoLength, angle: TILT, scale: torsoLength / 140 };
    const [sine, cosine] = [Math.sin, Math.cos].map((getRatio) => getRatio((TILT * Math.PI) / 180));
    const fretDistance = 112 * placement.scale;
    const fretWrist = {
        x: placement.x + fretDistance * sine - radius,
        y: placement.y - fretDistance * cosine + 1.6 * radius,
    };
    const strumWrist = { x: 0.12 * torsoLength + radius, y: 0.68 * torsoLength };
    return {
        gestures: [
            { angles: reachPoint(strumWrist, build), hand: 'relaxed', front: 'forearm' },
            { angles: reachPoint(fretWrist, build, -1), hand: 'fist', front: 'hand', wristAngle: 140 },
        ],
        held: drawUprightGuitar().map((layer) => transformLayer(layer, placement)),
    };
}
