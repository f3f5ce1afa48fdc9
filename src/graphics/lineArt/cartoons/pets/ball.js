import { getBounds } from '../../../drawing/curves';
import { createEllipse } from '../../../drawing/shapes';
import { transformLayer } from '../../../drawing/stackLayers';
import { addFlippedCurve, createLayer, parseLines } from '../../layers';

const RADIUS = 27;
const GAP = 12;
/** The right one of a tennis ball's two bands. */
const BAND = { seams: 'M22-22 C2-12 2 12 22 22 M26-17 C10-9 10 9 26 17' };

/** Returns the Layer of a ball on the ground to the left of the Layers of a `body`. */
export function drawBall(body) {
    const points = body.flatMap(({ cover }) => cover.flat());
    const { bottom } = getBounds(points);
    const { left } = getBounds(points.filter(({ y }) => y > bottom - 2 * RADIUS));
    const ball = createLayer(createEllipse({ x: 0, y: 0 }, RADIUS, RADIUS, 48), parseLines(BAND, addFlippedCurve));
    return transformLayer(ball, { x: left - GAP - RADIUS, y: bottom - RADIUS, angle: 35 });
}
