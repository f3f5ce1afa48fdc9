import { getDistance, getLength, resampleCurve } from '../../drawing/curves';
import { getDepth, getRadius, getRayPoint } from './rays';
import { getRamp, interpolateValues } from './series';
import { findNearestIndex } from './shapes';

const moveOutward = (point, distance) => getRayPoint(point, 1 + distance / (getRadius(point) || 1));

function fitContour(contour, { space, head }) {
    const outset = 3 / space.scale;
    const reach = Math.max(...head.radii) + 16;
    const samples = contour.flatMap((point, index) => {
        const next = contour[(index + 1) % contour.length];
        if (
            getDistance(point, space.origin) > reach * space.scale + getDistance(point, next) ||
            point.x === next.x ||
            point.y === next.y
        ) {
            return [{ point, pull: 0 }];
        }
        return resampleCurve([point, next], 2 * space.scale)
            .slice(0, -1)
            .map((sample) => {
                const local = space.fromPicture(sample);
                const gap = -getDepth(head, local);
                const margin = interpolateValues(1, 3.5, getRamp(local.y, -35, -15)) + 10 / space.scale;
                const pull = getRamp(gap, 1.8 * margin, margin);
                return {
                    local,
                    pull,
                    point: pull > 0 ? space.toPicture(moveOutward(local, pull * (outset - gap))) : sample,
                };
            });
    });
    const startIndex = Math.max(
        0,
        samples.findIndex(({ pull }) => pull < 1),
    );
    const points = [];
    let run = [];
    function closeRun() {
        if (run.length > 0) {
            const [first, last] = [run[0], run[run.length - 1]].map(({ point }) =>
                findNearestIndex(head.contour, space.fromPicture(point)),
            );
            const arc = [...head.contour, ...head.contour].slice(
                first,
                last + 1 + (last < first ? head.contour.length : 0),
            );
            const isDetour = getLength(arc) > 2 * getLength(run.map(({ local }) => local)) + 10;
            points.push(
                ...(isDetour
                    ? run.map(({ point }) => point)
                    : arc.map((point) => space.toPicture(moveOutward(point, outset)))),
            );
            run = [];
        }
    }
    for (const sample of [...samples.slice(startIndex), ...samples.slice(0, startIndex)]) {
        if (sample.pull === 1) {
            run.push(sample);
        } else {
            closeRun();
            points.push(sample.point);
        }
    }
    closeRun();
    return points;
}

export const fitSilhouette = (silhouette, portraits) =>
    silhouette.map((contour) => portraits.reduce(fitContour, contour));
