import { getMean } from '../../../utilities/math/series';
import { movePoint } from '../../drawing/shapes';
import { fitOval } from './fitOval';
import { moveInside, traceOval } from './oval';

/** An eye that is drawn at its true size looks mean. */
const ENLARGEMENT = 1.1;

/** Returns the oval at each of `points`. They are level and have one size, of at least `minDrawnRadius`. */
export function measureEyes(patch, points, { minDrawnRadius, ...limits }) {
    const ovals = points.map((point) => fitOval(patch, point, limits));
    const radius = ENLARGEMENT * getMean(ovals.map((oval) => oval.radius * Math.sqrt(oval.aspect)));
    const size = { radius: Math.max(minDrawnRadius, radius), aspect: 1 };
    const eyes = ovals.map((oval) => moveInside(patch.silhouette, { ...oval, ...size }));
    return eyes.map((eye) => ({ ...eye, y: getMean(eyes.map(({ y }) => y)) }));
}

/** Returns the fill of a solid `oval` with a highlight. */
export function drawBead(oval) {
    const radius = 0.3 * oval.radius;
    return [traceOval(oval), traceOval({ ...movePoint(oval, radius, -radius * oval.aspect), radius, aspect: 1 })];
}
