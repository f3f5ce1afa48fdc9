import { createRandom } from '../../utilities/createRandom';
import { getDistance } from '../drawing/curves';
import { getDabFlow, getDabRadius } from './brushes';

const MIN_DAB_SPACING = 0.75;
// Curves are flattened into segments of about this many pixels.
const SEGMENT_LENGTH = 6;
const TAPER_TIP_SCALE = 0.15;

/**
 * Turns the points of a stroke, `{ x, y, pressure, tilt }`, into dabs, `{ x, y, radius, flow, angle }`, evenly spaced
 * along a smooth curve. `addPoint` and `finish` return the dabs to draw next.
 */
export function createDabGenerator(brush, diameter, seed) {
    const getRandom = createRandom(seed);
    const taperDistance = brush.taperLength * diameter;
    let lastPoint = null;
    let curveEnd = null;
    let strokeLength = 0;
    let nextDabDistance = 0;
    let maxPressure = 0;
    let pendingDabs = [];

    function createDab(point, angle) {
        const radius = getDabRadius(brush, diameter, point);
        const getJitter = () => (getRandom() * 2 - 1) * brush.jitter * radius;
        return { x: point.x + getJitter(), y: point.y + getJitter(), radius, flow: getDabFlow(brush, point), angle };
    }

    function addSegment(end) {
        const length = getDistance(curveEnd, end);
        const angle = Math.atan2(end.y - curveEnd.y, end.x - curveEnd.x);
        while (nextDabDistance <= strokeLength + length) {
            const fraction = length > 0 ? (nextDabDistance - strokeLength) / length : 0;
            const dab = createDab(interpolateStrokePoints(curveEnd, end, fraction), angle);
            pendingDabs.push({ dab, distance: nextDabDistance });
            nextDabDistance += Math.max(MIN_DAB_SPACING, dab.radius * brush.spacing);
        }
        strokeLength += length;
        curveEnd = end;
    }

    function addQuadraticCurve(control, end) {
        const start = curveEnd;
        const segmentCount = Math.floor((getDistance(start, control) + getDistance(control, end)) / SEGMENT_LENGTH) + 1;
        for (let index = 1; index <= segmentCount; index += 1) {
            const fraction = index / segmentCount;
            const first = interpolateStrokePoints(start, control, fraction);
            addSegment(interpolateStrokePoints(first, interpolateStrokePoints(control, end, fraction), fraction));
        }
    }

    // A dab inside the end taper stays pending: it is drawn again, larger, as the end moves away from it.
    function takeDabs() {
        const dabs = pendingDabs.map(({ dab, distance }) => {
            const scale = getTaperScale(Math.min(distance, strokeLength - distance), taperDistance);
            return { ...dab, radius: dab.radius * scale };
        });
        pendingDabs = pendingDabs.filter(({ distance }) => strokeLength - distance < taperDistance);
        return dabs;
    }

    return {
        addPoint(point) {
            curveEnd ??= point;
            const control = lastPoint ?? point;
            addQuadraticCurve(control, interpolateStrokePoints(control, point, 0.5));
            lastPoint = point;
            maxPressure = Math.max(maxPressure, point.pressure);
            return takeDabs();
        },

        finish() {
            addSegment(lastPoint);
            const dabs = takeDabs();
            if (strokeLength < diameter / 2) {
                // A tap has no overlapping dabs, so its dot is repeated to build up the coverage of a stroke.
                const dot = createDab({ ...lastPoint, pressure: maxPressure }, 0);
                dabs.push(...Array(Math.ceil(2 / brush.spacing)).fill(dot));
            }
            return dabs;
        },
    };
}

function getTaperScale(distanceFromTip, taperDistance) {
    if (distanceFromTip >= taperDistance) {
        return 1;
    }
    return TAPER_TIP_SCALE + (1 - TAPER_TIP_SCALE) * Math.sin(((distanceFromTip / taperDistance) * Math.PI) / 2);
}

function interpolateStrokePoints(start, end, fraction) {
    return {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
        pressure: start.pressure + (end.pressure - start.pressure) * fraction,
        tilt: start.tilt + (end.tilt - start.tilt) * fraction,
    };
}
