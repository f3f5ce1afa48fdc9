import { createRange } from '../../../../utilities/math/series';
import { getDirection, getLength } from '../../../drawing/curves';

/** The changes of offset that are tried from one point to the next, in steps. */
const MOVES = createRange(-2, 2)
    .flatMap((x) => createRange(-2, 2).map((y) => ({ x, y })))
    .filter(({ x, y }) => Math.abs(x * y) < 4);
/** A step as a share of the template's mean segment. */
const STEP_SHARE = 0.2;
const BEAM_WIDTH = 8;
/**
 * The support that a point loses per squared step of its `move` against the last point, its `drift` against the first
 * one and its `offset` from the template, and per unit of cosine by which its segment turns.
 */
const COSTS = { move: 0.012, drift: 0.01, offset: 0.0045, turn: 0.8 };

/** Returns MOVES with the `cost` of each for the segment from `start` to `end`. */
function listMoves(start, end, step) {
    const expected = getDirection(start, end);
    return MOVES.map(({ x, y }) => {
        const actual = getDirection(start, { x: end.x + step * x, y: end.y + step * y });
        const turn = 1 - expected.x * actual.x - expected.y * actual.y;
        return { x, y, cost: start === end ? 0 : COSTS.move * (x * x + y * y) + COSTS.turn * turn };
    });
}

/**
 * Bends the polyline `template` onto the edges with a beam search. Returns its `points`, and a `score`: the mean of
 * `rateSegment(start, end)`, less the costs of bending and `getPenalty(point, index)`.
 */
export function fitChain(template, rateSegment, getPenalty) {
    const step = (STEP_SHARE * getLength(template)) / (template.length - 1);
    let beam = [{ column: 0, row: 0, score: 0 }];
    template.forEach((expected, index) => {
        const moves = listMoves(template[index - 1] ?? expected, expected, step);
        const nodesByCell = new Map();
        for (const previous of beam) {
            for (const move of moves) {
                const column = previous.column + move.x;
                const row = previous.row + move.y;
                const node = { x: expected.x + step * column, y: expected.y + step * row, column, row, previous };
                node.first = previous.first ?? node;
                node.score =
                    previous.score +
                    (index > 0 ? rateSegment(previous, node) : 0) -
                    move.cost -
                    COSTS.drift * ((column - node.first.column) ** 2 + (row - node.first.row) ** 2) -
                    COSTS.offset * (column * column + row * row) -
                    getPenalty(node, index);
                if (!(nodesByCell.get(100 * row + column)?.score > node.score)) {
                    nodesByCell.set(100 * row + column, node);
                }
            }
        }
        const nodes = [...nodesByCell.values()].sort((first, second) => second.score - first.score);
        beam = index > 0 ? nodes.slice(0, BEAM_WIDTH) : nodes;
    });
    const points = [];
    for (let node = beam[0]; node.previous; node = node.previous) {
        points.unshift({ x: node.x, y: node.y });
    }
    return { points, score: beam[0].score / (template.length - 1) };
}
