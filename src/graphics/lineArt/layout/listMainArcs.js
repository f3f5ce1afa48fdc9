import { clamp } from '../../../utilities/clamp';
import { sumValues } from '../../../utilities/math/series';
import { getMeanPrecision, isLoop, locateFromEnd } from '../lines/line';
import { getArcEnd, getHeading, getTurn, splitIntoArcs } from './arcs';

const { abs, sin, min } = Math;

/** Penalties that no error outweighs. */
const SINGLE_LINE = { arc: 1e9, curve: 1e9 };

/** A short arc that leads barely aside from longer ones is a jog or a blunt corner, and at an end it is a hook. */
function isJog(arc, before, after, { isRuled }) {
    const neighbors = [before, after].filter(Boolean);
    const getShift = (other) =>
        arc.length * abs(sin(getHeading(arc, 0.5) - getHeading(other, Number(other === before))));
    const maxLength = min(isRuled ? 36 : 13, sumValues(neighbors.map(({ length }) => length)) / 2.5);
    return arc.length < maxLength && neighbors.some((other) => getShift(other) < 11 && other.length > arc.length);
}

/** Successive straight arcs that are nearly parallel follow the two sides of one thin bar. They become one. */
function mergeParallelArcs(arcs) {
    const mergedArcs = [];
    for (const arc of arcs) {
        const last = mergedArcs[mergedArcs.length - 1];
        const isParallel = last && !last.curvature && !arc.curvature && abs(getTurn(last.heading, arc.heading)) < 0.07;
        const isInLine = isParallel && locateFromEnd(getArcEnd(last, last.length), arc).aside < 6;
        mergedArcs.push(...(isInLine ? splitIntoArcs(mergedArcs.pop().points.concat(arc.points), SINGLE_LINE) : [arc]));
    }
    return mergedArcs;
}

/** A bump shows most in a long line and in a small loop. An imprecise loop on an angular object is a round knob. */
function getPenaltyFactor(line, { isRuled }) {
    if (!isLoop(line) || line.length >= 50) {
        return clamp(line.length / 80, 0.7, 1.35);
    }
    return isRuled && getMeanPrecision(line) < 0.55 ? 50 : 3;
}

/** Returns the arcs that give `line` its shape. `style` is `{ arc, curve, isRuled }`, see fitLine.js. */
export function listMainArcs(line, style) {
    const factor = getPenaltyFactor(line, style);
    const penalties = { arc: factor * style.arc, curve: min(factor, 1.35) * style.curve };
    // A loop starts anywhere, so it is split from the end of its first arc.
    const startIndex = isLoop(line) ? splitIntoArcs(line.slice(0, 80), penalties)[0].points.length - 1 : 0;
    const arcs = splitIntoArcs(line.slice(startIndex).concat(line.slice(1, startIndex + 1)), penalties);
    const mainArcs = arcs.filter((arc, index) => !isJog(arc, arcs[index - 1], arcs[index + 1], style));
    return style.isRuled ? mergeParallelArcs(mainArcs) : mainArcs;
}
