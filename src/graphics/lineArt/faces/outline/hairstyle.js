// A smooth hairline looks like the edge of a hood, so it is shaped by the texture that measureHair found.
import { findBest } from '../../../../utilities/math/series';
import { getDistance, interpolatePoints, interpolateSpline } from '../../../drawing/curves';
import { movePoint, reverseCurve } from '../../../drawing/shapes';
import { moveOutward } from '../../featureKit/rays';
import { FOREHEAD_TOP } from '../landmarks';

const POINT_SPACING = 1.5;
/** Locks cycle through these lengths, since equal ones look artificial. */
const LOCK_LENGTHS = [8.5, 6, 10, 7];
/** Shares of a lock's length: how far its edges bend toward the temple and down, and the length of its strand. */
const LOCK = { bendX: 0.1, bendY: 0.03, strandLength: 1.5 };
/** `depth` is a share of the curl's width, and `bend` a share of its depth. */
const CURL = { depth: 0.3, bend: 0.33 };
/** How far the tip of a strand of fine hair rises above the hairline. */
const FINE_STRAND_RISE = 11;

/** Returns the control points of a curve from `start` to `end` whose middle is moved by `bend`. */
const bendSegment = (start, end, bend) => [start, movePoint(interpolatePoints(start, end, 0.5), bend.x, bend.y), end];

/** Returns two bent edges that join the ends of `points` to `apex`, without the first point. */
function createNotch(points, apex, bend) {
    const edges = [bendSegment(points[0], apex, bend), bendSegment(apex, points[points.length - 1], bend)];
    return edges.flatMap((edge) => interpolateSpline(edge, POINT_SPACING).slice(1));
}

function shapeLock({ points, middle }, length, flow, { landmarks }) {
    const direction = Math.sign(middle.x - landmarks[FOREHEAD_TOP].x);
    const bend = { x: direction * LOCK.bendX * length, y: LOCK.bendY * length };
    const apex = movePoint(middle, length * flow.x, length * flow.y);
    const tip = movePoint(interpolatePoints(middle, apex, 1 + LOCK.strandLength), -bend.x, 0);
    return { points: createNotch(points, apex, bend), strand: bendSegment(apex, tip, bend) };
}

/** The cusp between two curls lies in the middle of a section, so the curls take nothing from the forehead. */
function shapeCurl({ points, middle, outward }) {
    const depth = CURL.depth * getDistance(points[0], points[points.length - 1]);
    const bend = { x: -CURL.bend * depth * outward.x, y: -CURL.bend * depth * outward.y };
    return { points: createNotch(points, movePoint(middle, depth * outward.x, depth * outward.y), bend) };
}

/** Returns strands that branch off the top of the hairline and sweep toward its higher side. */
function shapeFineStrands(sections) {
    const { item: peak } = findBest(sections, ({ middle }) => -middle.y);
    return sections.slice(1).flatMap((section, index) => {
        const previous = sections[index];
        if (![previous, section].every(({ isOnTop, hasRoom }) => isOnTop && hasRoom)) {
            return [];
        }
        const points = [...previous.points, ...section.points.slice(1)];
        const strand = (peak.middle.x > 0 ? points : reverseCurve(points)).map((point, pointIndex) =>
            moveOutward(point, FINE_STRAND_RISE * (pointIndex / points.length) ** 2),
        );
        return [strand.filter((_, pointIndex) => pointIndex % 2 === 0)];
    });
}

/** Returns the `points` of the hairline after its first, with its locks or curls, and the `strands` that leave it. */
export function styleHairline({ sections, texture, bangs }, face) {
    const parts = sections.map((section, index) => {
        if (texture === 'bangs' && bangs.sections.includes(section)) {
            return shapeLock(section, LOCK_LENGTHS[index % LOCK_LENGTHS.length], bangs.flow, face);
        }
        const isInner = index > 0 && index < sections.length - 1;
        return texture === 'curls' && isInner && section.hasRoom
            ? shapeCurl(section)
            : { points: section.points.slice(1) };
    });
    return {
        points: parts.flatMap(({ points }) => points),
        strands: texture === 'fine' ? shapeFineStrands(sections) : parts.map(({ strand }) => strand).filter(Boolean),
    };
}
