import { clamp } from '../../../utilities/clamp';
import { getDistance, resampleCurve } from '../../drawing/curves';
import { intersectEnds } from '../lines/ends';
import { getMeanSalience, isLoop, locateFromEnd, POINT_SPACING } from '../lines/line';
import { getArcEnd, getHeading, getTurn, sampleArc, splitIntoArcs } from './arcs';
import { fitSpline } from './fitSpline';

const { abs, cos, sin, min, max } = Math;

/** The penalties of splitIntoArcs for each kind of line. One that `isRuled` is drawn as exactly those arcs. */
const STYLES = {
    angularObject: { arc: 11, curve: 11, isRuled: true },
    roundObject: { arc: 13, curve: 0.1 },
    organic: { arc: 13, curve: 0.1 },
    portrait: { arc: 24, curve: 0.1 },
};

/** Successive straight arcs that are nearly in line follow the two sides of one thin bar. They become one. */
function appendRuledArc(arcs, arc) {
    const last = arcs[arcs.length - 1];
    const isParallel = last && !last.curvature && !arc.curvature && abs(getTurn(last.heading, arc.heading)) < 0.1;
    return isParallel && locateFromEnd(getArcEnd(last, last.length), arc).aside < 7
        ? arcs.slice(0, -1).concat(splitIntoArcs(last.points.concat(arc.points), { arc: 1e9, curve: 1e9 }))
        : arcs.concat(arc);
}

/** Returns the arcs that give `line` its shape. */
function listArcs(line, style) {
    // A bump shows most in a long line, and the course of a faint line is uncertain.
    const factor = clamp(line.length / 80, 0.7, 1.35) / Math.min(1, getMeanSalience(line) || 1) ** 2;
    const penalties = { arc: factor * style.arc, curve: min(factor, 1.35) * style.curve };
    // A loop starts anywhere, so it is split from the end of its first arc.
    const startIndex = isLoop(line) ? splitIntoArcs(line.slice(0, 80), penalties)[0].points.length - 1 : 0;
    const arcs = splitIntoArcs(line.slice(startIndex).concat(line.slice(1, startIndex + 1)), penalties);
    // A short arc beside long ones is a jog, a blunt corner or a hook.
    const minLength = min(style.isRuled ? 20 : 10, max(...arcs.map(({ length }) => length)) / 3);
    const mainArcs = arcs.filter(({ length }) => length >= minLength);
    return style.isRuled ? mainArcs.reduce(appendRuledArc, []) : mainArcs;
}

/**
 * Returns the `corner` between two successive arcs with the `trimCounts` of the points that it replaces on each, or
 * else the `turn` that bending one into the other must take.
 */
function joinArcs(before, after, { isRuled }) {
    const turn = abs(getTurn(getHeading(before, 1), after.heading));
    const precision = min(before.precision, after.precision);
    const minRuledTurn = before.curvature || after.curvature ? 0.6 : 0.2;
    const [minTurn, reach] = isRuled
        ? [minRuledTurn, 13 - 10 * precision]
        : [max(0.38, 1.5 - 2 * precision), 3 + 3 * precision];
    const [end, start] = [getArcEnd(before, before.length), getArcEnd(after, 0)];
    const corner = intersectEnds(end, start);
    const nearPoints = [...before.points.slice(-5), ...after.points.slice(0, 5)];
    // The blunter a corner, the longer its sides must be.
    if (
        turn < max(minTurn, 22 / min(before.length, after.length)) ||
        !nearPoints.some((point) => getDistance(point, corner) < reach)
    ) {
        return { turn, trimCounts: [0, 0] };
    }
    // Tracing rounds a corner over two points on each side, and an arc can run past it.
    const overshoots = [-locateFromEnd(end, corner).ahead, locateFromEnd(start, corner).ahead];
    return {
        corner,
        turn: 0,
        trimCounts: overshoots.map((overshoot) => 2 + max(0, Math.round(overshoot / POINT_SPACING))),
    };
}

/** Returns the knots along `path` that make a spline curve like `arc`, and smooth it over `scale` working pixels. */
function listKnots(path, { heading, curvature, length }, scale) {
    const points = resampleCurve(path, POINT_SPACING);
    const step = getDistance(points[0], points[1]);
    const stiffness = (scale / POINT_SPACING) ** 4;
    const bend = curvature * step * step;
    return points.map(({ x, y }, index) => {
        const angle = heading + curvature * (length / 2 + step * (index - (points.length - 1) / 2));
        return { x, y, weight: 1, stiffness, bendX: -bend * sin(angle), bendY: bend * cos(angle) };
    });
}

/** A loop's spline runs on past both ends, so that it closes smoothly. */
function fitLoop(knots) {
    const overlap = min(knots.length, 40);
    return fitSpline([...knots.slice(-overlap), ...knots, ...knots.slice(0, overlap)]).slice(overlap, -overlap);
}

/** Redraws `line` as smooth curves between its corners. `kind` is a subject's kind. */
export function fitLine(line, kind = 'organic') {
    const style = STYLES[kind];
    const arcs = listArcs(line, style);
    const paths = arcs.map((arc) => (style.isRuled ? sampleArc(arc) : arc.points));
    const hasNext = (index) => index < arcs.length - 1 || isLoop(line);
    const joints = arcs.map((arc, index) =>
        hasNext(index) ? joinArcs(arc, arcs[index + 1] ?? arcs[0], style) : { turn: 0, trimCounts: [0, 0] },
    );
    const knots = arcs.flatMap((arc, index) => {
        const [start, end] = [joints[(index || arcs.length) - 1], joints[index]];
        const path = [
            start.corner,
            ...paths[index].slice(start.trimCounts[1], -end.trimCounts[0] || Infinity),
            end.corner ?? (hasNext(index) && (paths[index + 1] ?? paths[0])[0]),
        ];
        // Smoothing a sharper turn as widely would cut too far inside it.
        const scale = min(arc.length / 4, 30, 14 / max(start.turn, end.turn));
        const arcKnots = listKnots(path.filter(Boolean), arc, scale);
        Object.assign(arcKnots[0], start.corner && { weight: 100, stiffness: 0 });
        return hasNext(index) ? arcKnots.slice(0, -1) : arcKnots;
    });
    const fitted = (isLoop(line) ? fitLoop(knots) : fitSpline(knots)).map(({ x, y }, index) => ({
        x,
        y,
        salience: line[((index * line.length) / knots.length) | 0].salience,
    }));
    return isLoop(line) ? fitted.concat(fitted[0]) : fitted;
}
