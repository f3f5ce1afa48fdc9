// What a person rides toward the right, in the space of builds.js.
import { createRange } from '../../../../../utilities/math/series';
import { interpolatePoints } from '../../../../drawing/curves';
import { createEllipse, createShape, movePoint, positionShape } from '../../../../drawing/shapes';
import { transformLayer } from '../../../../drawing/stackLayers';
import { outlineStroke } from '../../../../drawing/taperStroke';
import { closeCurve, createLayer, drawSymmetricTemplate, drawTemplate } from '../../../layers';

/** In lengths of a leg's bone from the hips: the rear hub, the crank, the saddle and the front hub. */
// prettier-ignore
const BICYCLE_JOINTS = createShape([[-1.15, 1.8], [0.4, 1.8], [-0.2, 0.35], [2.35, 1.8]]);
const WHEEL_RADIUS = 0.9;
const SADDLE = { edge: 'M-28-8 Q0-4 32-4 Q36 4 24 7 Q-10 14-26 8 Q-36 0-28-8' };
const DECK = { edge: 'M0 0 H78 Q92 0 102-10 Q110-10 108-2 Q98 13 78 13 H0' };

const outlineCircle = (center, radius) => createEllipse(center, radius, radius, 48);

const drawTube = (points, width = 9) =>
    createLayer(
        outlineStroke(
            points,
            points.map(() => width),
        ),
    );

function drawWheel(center, radius) {
    const rim = outlineCircle(center, 0.8 * radius);
    return createLayer(outlineCircle(center, radius), {
        seams: [closeCurve(rim)],
        trims: createRange(3, 21, 6).map((index) => [rim[index], rim[index + 24]]),
    });
}

/** Returns the Layers of a bicycle whose handlebar is at `grip`. */
export function drawBicycle(grip, { torsoLength, legBoneLength }) {
    const [rear, crank, saddle, front] = positionShape(
        BICYCLE_JOINTS,
        { x: 0, y: torsoLength },
        legBoneLength,
        legBoneLength,
    );
    const stem = movePoint(grip, 14, 6);
    const [seatLug, headLug] = [interpolatePoints(saddle, crank, 0.28), interpolatePoints(stem, front, 0.42)];
    const tubes = [
        [rear, crank],
        [rear, seatLug],
        [seatLug, headLug],
        [crank, headLug],
        [saddle, crank],
        [stem, front],
    ];
    return [
        ...[rear, front].map((hub) => drawWheel(hub, WHEEL_RADIUS * legBoneLength)),
        ...tubes.map((tube) => drawTube(tube)),
        drawTube([movePoint(grip, -16, 0), movePoint(stem, 10, 0)], 12),
        ...[rear, front, crank].map((hub) => createLayer(outlineCircle(hub, hub === crank ? 17 : 9))),
        transformLayer(drawTemplate(SADDLE), saddle),
    ];
}

/** Returns the Layers of a skateboard under straddling legs. */
export function drawSkateboard({ torsoLength, legBoneLength, legRadius }) {
    const wheels = [-58, 58].map((x) =>
        createLayer(outlineCircle({ x, y: 24 }, 14), { seams: [closeCurve(outlineCircle({ x, y: 24 }, 5.5))] }),
    );
    const placement = { y: torsoLength + 1.87 * legBoneLength + 1.75 * legRadius, scale: (legBoneLength / 60) ** 0.6 };
    return [...wheels, drawSymmetricTemplate(DECK)].map((layer) => transformLayer(layer, placement));
}
