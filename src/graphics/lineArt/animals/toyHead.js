// Plush hides the seam between a toy's head and its body, but the silhouette has a notch at each end of that seam.
// Angles are in degrees above the horizontal, toward one side of the head.
import { createRange, findBest, interpolateValues } from '../../../utilities/math/series';
import { containsPoint, getDistance } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';

const SIDES = [-1, 1];
const SECTORS = { jaw: [-60, -20], temple: [10, 42], ear: [42, 70], crown: [70, 90] };
/** A silhouette that is farther than this from the eyes belongs to something else. */
const MAX_HEAD_RADIUS = 150;
/** An ear, or an arm beside the head, reaches at least this many of the head's radii. */
const MIN_PROTRUSION = 1.18;
/** A notch this much farther out than the other one is filled by something behind the head. */
const MAX_TEMPLE_RATIO = 1.08;
const MIN_TRACED_BOUNDARY = 0.3;
const SHARES = createRange(0, 1, 1 / 20);

function toPolar(center, side, point) {
    const angle = (Math.atan2(center.y - point.y, side * (point.x - center.x)) * 180) / Math.PI;
    return { angle, radius: getDistance(center, point) };
}

function fromPolar(center, side, { angle, radius }) {
    const radians = (angle * Math.PI) / 180;
    return movePoint(center, side * radius * Math.cos(radians), -radius * Math.sin(radians));
}

function traceArc(center, side, start, end) {
    return SHARES.map((share) =>
        fromPolar(center, side, {
            angle: interpolateValues(start.angle, end.angle, share),
            radius: interpolateValues(start.radius, end.radius, share),
        }),
    );
}

/** Returns the notches and the ear's tip as `{ angle, radius }`. One that the silhouette lacks is undefined. */
function locateCorners(silhouette, center, side) {
    const edge = silhouette.flat().map((point) => toPolar(center, side, point));
    const selectSector = ([start, end]) =>
        edge.filter(({ angle, radius }) => angle > start && angle < end && radius < MAX_HEAD_RADIUS);
    const findNotch = (sector) => findBest(selectSector(sector), ({ radius }) => -radius).item;
    const [jaw, temple, crown] = [SECTORS.jaw, SECTORS.temple, SECTORS.crown].map(findNotch);
    const earTip = findBest(selectSector(SECTORS.ear), ({ radius }) => radius).item;
    return { jaw, temple, crown, earTip };
}

function traceCheek({ silhouette, getBoundary }, center, side, { jaw, temple }) {
    const getCheekPoint = (factor) =>
        fromPolar(center, side, { angle: 0, radius: (factor * (jaw.radius + temple.radius)) / 2 });
    const isCheekTraced = createRange(0.7, MIN_PROTRUSION, 0.02)
        .map(getCheekPoint)
        .some(({ x, y }) => getBoundary(x, y) > MIN_TRACED_BOUNDARY);
    const isBesideBody = containsPoint(silhouette, getCheekPoint(MIN_PROTRUSION));
    return isBesideBody && !isCheekTraced ? [traceArc(center, side, temple, jaw)] : [];
}

function traceInnerEar(center, side, { crown, earTip }) {
    const earRadius = 0.4 * (earTip.radius - crown.radius);
    const earCenter = fromPolar(center, side, { ...earTip, radius: earTip.radius - 2 * earRadius });
    const earEnds = [-115, 115].map((turn) => ({ angle: earTip.angle + turn, radius: earRadius }));
    return traceArc(earCenter, side, ...earEnds);
}

/** Returns the cheeks that no other line draws, and the insides of a pair of ears. `center` lies between the eyes. */
export function measureHeadLines(patch, center) {
    const sides = SIDES.map((side) => locateCorners(patch.silhouette, center, side));
    if (!sides.flatMap(Object.values).every(Boolean)) {
        return [];
    }
    const { temple } = findBest(sides, (corners) => -corners.temple.radius).item;
    const hasEars = sides.every(
        ({ crown, earTip }) => earTip.radius > Math.max(MIN_PROTRUSION * crown.radius, temple.radius),
    );
    return SIDES.flatMap((side, index) => {
        const ears = hasEars ? [traceInnerEar(center, side, sides[index])] : [];
        const isNotchFilled = hasEars && sides[index].temple.radius > MAX_TEMPLE_RATIO * temple.radius;
        const start = isNotchFilled ? toPolar(center, side, ears[0][0]) : sides[index].temple;
        return [...ears, ...traceCheek(patch, center, side, { ...sides[index], temple: start })];
    });
}
