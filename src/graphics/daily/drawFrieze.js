// A frieze is one cell of a border, which a projection lays along a ring or a straight row. A projection is
// `{ mapPoint(point), getScale(y), getTurn(x) }`, where y is 0 at the cell's tips and `frieze.height` at its base.
import FRIEZES from '../../../assets/daily/friezes.json';
import { simplifyCurve } from '../drawing/curves';
import { mapInk, mergeInk } from '../drawing/drawing';
import { drawMotif, drawThemeMotif } from './drawMotif';
import { CURVE_TOLERANCE, FRIEZE_CELL_WIDTH } from './partSizes';
import { getExponential, getPolarPoint, placeInk, repeatInk, unpackInk } from './placeInk';

const HALF_LINE_WIDTH = 2.6;
/** Bending a cell leaves a little less room in it than the scale at one point suggests. */
const BENT_SHARE = 0.95;

/** A conformal map, so that each shape keeps its proportions. */
export function createRingProjection(outerRadius, cellCount) {
    const turnsPerUnit = 1 / (cellCount * FRIEZE_CELL_WIDTH);
    const getRadius = (y) => outerRadius * getExponential(-2 * Math.PI * turnsPerUnit * y);
    return {
        getRadius,
        getScale: (y) => 2 * Math.PI * turnsPerUnit * getRadius(y) * BENT_SHARE,
        getTurn: (x) => x * turnsPerUnit,
        mapPoint: (x, y) => getPolarPoint(getRadius(y), x * turnsPerUnit),
    };
}

export function createRowProjection(cellWidth) {
    const scale = cellWidth / FRIEZE_CELL_WIDTH;
    return { getScale: () => scale, getTurn: () => 0, mapPoint: (x, y) => ({ x: scale * x, y: scale * y }) };
}

/** Picks a frieze of `kind` whose regions can be colored under `projection`, or returns undefined. */
export function pickFrieze(style, { kind, projection, isBounded, isHeightAllowed }) {
    const isColorable = ({ height, gaps, walledGaps }) =>
        (isBounded ? walledGaps : gaps).every(
            (gap) => gap[1] * projection.getScale(height + gap[0]) - HALF_LINE_WIDTH >= style.clearance,
        );
    const friezes = FRIEZES.filter(
        (frieze) => frieze.kind === kind && isHeightAllowed(frieze.height) && isColorable(frieze),
    );
    // Petal friezes are stored from plain to ornate. A plain one looks bare where an ornate one has room.
    return style.pickItem(kind === 'petals' ? friezes.slice(Math.floor(friezes.length * style.plainShare)) : friezes);
}

/** Draws `cellCount` cells of `frieze` with motifs in their slots. `getPlacement(index)` positions each. */
export function drawFrieze(style, frieze, { projection, cellCount, isBounded, getPlacement }) {
    const mapPoint = ({ x, y }) => projection.mapPoint(x, y + frieze.height);
    const lines = mapInk(unpackInk(frieze.ink), (points) => simplifyCurve(points.map(mapPoint), CURVE_TOLERANCE));
    const accents = [style.pickItem([style.theme.accent, style.theme.accent, 'drop', 'bead']), 'bead'];
    const firstMotifIndex = style.pickItem([1, 2]);

    function fillSlot(slot, parity) {
        const radius = slot.radius * projection.getScale(slot.y + frieze.height) - HALF_LINE_WIDTH;
        const isFigure = slot.x === 0 && radius >= style.minFigureRadius;
        const motif = isFigure
            ? drawThemeMotif(style, firstMotifIndex + parity, radius)
            : drawMotif(style, slot.x === 0 ? accents : ['bead'], Math.min(radius, style.minFigureRadius));
        return placeInk(motif, { ...mapPoint(slot), turn: projection.getTurn(slot.x) });
    }
    const drawCell = (slots, parity) => mergeInk([lines, ...slots.map((slot) => fillSlot(slot, parity))]);
    const cells = [0, 1].map((parity) => drawCell(frieze.slots, parity));

    return repeatInk(cellCount, (index) => {
        // The slot on the edge of the last cell would lie on the boundary.
        const isAtBoundary = isBounded && index === cellCount - 1;
        const cell = isAtBoundary
            ? drawCell(
                  frieze.slots.filter(({ x }) => x === 0),
                  index % 2,
              )
            : cells[index % 2];
        return placeInk(cell, getPlacement(index));
    });
}
