import { mergeInk } from '../drawing/drawing';
import { createRingProjection, drawFrieze, pickFrieze } from './drawFrieze';
import { drawMotif, drawThemeMotif } from './drawMotif';
import { drawPolyline, getPolarPoint, placeInk } from './placeInk';

const CIRCLE_WIDTH = 5;
const COUNT_MULTIPLES = [0.5, 1, 2, 3, 4, 5];
const NICHE_WIDTH = 175;
const MIN_NICHE_RING_RADIUS = 205;

function drawArc(radius, sweep) {
    const segmentCount = Math.ceil(6 * Math.sqrt(radius) * sweep);
    const points = Array.from({ length: segmentCount + 1 }, (_, index) =>
        getPolarPoint(radius, (sweep * index) / segmentCount),
    );
    return drawPolyline(points, CIRCLE_WIDTH);
}

/** Returns the multiple of `symmetry` that gives cells nearest to `cellWidth`, and a whole number of them. */
function getCellCount({ symmetry, sweep }, radius, cellWidth) {
    const idealCount = (2 * Math.PI * radius) / cellWidth;
    const getError = (count) => Math.max(count / idealCount, idealCount / count);
    return COUNT_MULTIPLES.map((multiple) => multiple * symmetry)
        .filter((count) => count >= 8 && count % 2 === 0 && Number.isInteger(count * sweep))
        .reduce((best, count) => (getError(count) < getError(best) ? count : best));
}

/** Returns the `{ ink, innerRadius }` of a ring of `kind` inside `radius`, or null if none has room. */
function drawRing(style, rosette, { kind, radius, phase }) {
    const { sweep, hubRadius } = rosette;
    const cellWidths = {
        petals: Math.min(style.petalWidth * (0.5 + radius / 400), 0.6 * radius),
        band: style.bandWidth,
        niches: NICHE_WIDTH,
    };
    const count = getCellCount(rosette, radius, cellWidths[kind]);
    const projection = createRingProjection(radius, count);
    const isBounded = sweep < 1;
    const frieze = pickFrieze(style, {
        kind,
        projection,
        isBounded,
        isHeightAllowed: (height) => projection.getRadius(height) >= hubRadius,
    });
    if (!frieze) {
        return null;
    }
    const getPlacement = (index) => ({ turn: (index + (isBounded ? 0.5 : phase)) / count });
    return {
        ink: drawFrieze(style, frieze, { projection, cellCount: count * sweep, isBounded, getPlacement }),
        innerRadius: projection.getRadius(frieze.height),
    };
}

/** Draws rings of `kinds` from the outside in, leaving out those without room. Returns `{ ink, innerRadius }`. */
function drawRings(style, rosette, kinds) {
    const inks = [];
    let { radius } = rosette;
    kinds.forEach((kind, index) => {
        const plainRing = radius - style.plainBandWidth >= rosette.hubRadius && {
            ink: mergeInk([]),
            innerRadius: radius - style.plainBandWidth,
        };
        const ring =
            kind === 'plain' ? plainRing : drawRing(style, rosette, { kind, radius, phase: Math.floor(index / 2) / 2 });
        if (ring) {
            radius = ring.innerRadius;
            inks.push(ring.ink, drawArc(radius, rosette.sweep));
        }
    });
    return { ink: mergeInk(inks), innerRadius: radius };
}

/** Draws a mandala around the theme's motif at `motifIndex`. `isEnclosed` means that a circle of `radius` is there. */
export function drawMandala(style, radius, { motifIndex = 0, isEnclosed = false } = {}) {
    const hasNiches = radius > MIN_NICHE_RING_RADIUS + 80 && style.pickItem([true, false, false]);
    const [firstBand, secondBand] = style.pickItem([
        ['band', 'plain'],
        ['plain', 'band'],
        ['band', 'band'],
    ]);
    const rim = isEnclosed && !hasNiches && style.level === 'intricate' ? [secondBand] : [];
    const kinds = [...rim, hasNiches ? 'niches' : 'petals', firstBand, 'petals', secondBand, 'petals', 'band', 'plain'];
    const rosette = {
        radius,
        sweep: 1,
        symmetry: style.pickItem(style.symmetries),
        hubRadius: Math.min(style.hubRadius, 0.55 * radius),
    };
    const { ink, innerRadius } = drawRings(style, rosette, kinds);
    return mergeInk([ink, drawThemeMotif(style, motifIndex, innerRadius - CIRCLE_WIDTH / 2)]);
}

/** Draws one narrow band around the theme's motif at `motifIndex`. */
export function drawRoundel(style, radius, { motifIndex }) {
    const rosette = { radius, sweep: 1, symmetry: style.pickItem(style.symmetries), hubRadius: 0.78 * radius };
    const { ink, innerRadius } = drawRings(style, rosette, ['band', 'plain']);
    return mergeInk([drawArc(radius, 1), ink, drawThemeMotif(style, motifIndex, innerRadius - CIRCLE_WIDTH / 2)]);
}

/** Draws a small mandala around the theme's flower. */
export function drawRosette(style, radius) {
    const rosette = { radius, sweep: 1, symmetry: style.pickItem([8, 10, 12]), hubRadius: 0.36 * radius };
    const { ink, innerRadius } = drawRings(style, rosette, ['petals']);
    return mergeInk([
        ink,
        drawMotif(style, [style.theme.flower, 'blossom', 'floret', 'bead'], innerRadius - CIRCLE_WIDTH / 2),
    ]);
}

/** Draws a quarter or a half of a mandala, clockwise from the top. Its straight sides must lie on the frame. */
export function drawFan(style, radius, sweep) {
    const symmetry = style.level === 'simple' && radius < 300 ? 12 : style.pickItem([16, 20]);
    const rosette = { radius, sweep, symmetry, hubRadius: Math.max(58, 0.3 * radius) };
    const { ink, innerRadius } = drawRings(style, rosette, [
        'petals',
        style.pickItem(['plain', 'band']),
        'petals',
        'plain',
        'petals',
        'band',
    ]);
    // The largest circle inside the hub's sector.
    const slotRadius = innerRadius * (sweep === 0.5 ? 0.5 : Math.SQRT2 - 1);
    const motif = drawMotif(style, [style.theme.flower, 'floret', 'bead'], slotRadius - CIRCLE_WIDTH);
    return mergeInk([ink, placeInk(motif, { ...getPolarPoint(innerRadius - slotRadius, sweep / 2), turn: sweep / 2 })]);
}
