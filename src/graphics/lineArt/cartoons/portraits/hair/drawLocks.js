// Straight and wavy hair.
import { clamp } from '../../../../../utilities/clamp';
import { createRange, getRamp } from '../../../../../utilities/math/series';
import { uniteContours } from '../../../../drawing/clipping';
import { getDistance, getLargestContour, smoothCurve } from '../../../../drawing/curves';
import { blendCurves, getLastPoint, movePoint, positionShape, reverseCurve } from '../../../../drawing/shapes';
import { SIDES } from '../../../featureKit/faceSpace';
import { createCurve, parseCurve } from '../../../layers';
import { outlineCurls } from './curls';
import { listFineLines } from './fineLines';
import { FRONTS } from './fronts';
import { MAX_BOB_LENGTH } from './hairdo';
import { outlineLocks, outlineTufts } from './locks';
import { createStrand, getJitter, sliceStrand } from './strands';

const LINE_KINDS = ['seams', 'notches', 'folds', 'hairs', 'strands'];
const LOCK_WIDTH = 13;
/** In radians per unit of y. */
const WAVE_FREQUENCY = 0.135;
const FLICK_SHARES = [0.56, 0.69, 0.8, 0.88];
/** From the crown. */
const COWLICK = 'M-5 4 Q-12 0-16-7 Q-8-7-3-3 Q-4-8-1-12 Q2-5 8-1 V6';
const MIN_COWLICK_HEIGHT = 3.2;
const TUFT_SHARES = [
    [0.44, 0.72],
    [0.33, 0.56, 0.74],
];

function spreadStrands(inner, outer, maxLockCount = 5) {
    const width = Math.max(
        ...inner.map((point, index) => (index > inner.length / 3 ? getDistance(point, outer[index]) : 0)),
    );
    const count = clamp(Math.round(width / LOCK_WIDTH), 1, maxLockCount);
    return createRange(0, count).map((index) =>
        blendCurves(inner, outer, (index + (index % count === 0 ? 0 : 0.15 * getJitter(index))) / count),
    );
}

/** The innermost of `strands` stays straight beside the face. All end in the `phase` of a wave. */
function addWaves(strands, height, length, phase) {
    return strands.map((strand, index) =>
        strand.map((point) => {
            const share = getRamp(point.y, ...(index === 0 ? [25, 60] : [-50, 20]));
            return movePoint(
                point,
                share * height * Math.sin(WAVE_FREQUENCY * (point.y - length) + phase + 0.3 * (index - 2)),
                0,
            );
        }),
    );
}

/** Returns what outlineLocks does, for locks that curl under on one `side`. */
function outlineRoundEnds(strands, side) {
    const edge = strands.slice(1).flatMap((strand, index) => {
        const ends = [strands[index], strand].map(getLastPoint);
        const arc = outlineCurls(side > 0 ? reverseCurve(ends) : ends, Infinity, 0.85).edge;
        return side > 0 ? reverseCurve(arc) : arc;
    });
    return {
        edge,
        notches: strands.slice(1, -1).map((strand, index) => sliceStrand(strand, index % 2 === 0 ? 0.2 : 0.05, 1)),
    };
}

// Each of these returns the `edge` of one side from the crown to behind the face, and its lines.

function drawShortSide(guide, rim, index, { front, tuftHeight }) {
    const strands = spreadStrands(guide, front === 'brushedUp' ? createStrand(sliceStrand(rim, 0.45, 1)) : rim);
    const tufts = outlineTufts(rim, SIDES[index], tuftHeight > 0 ? TUFT_SHARES[index] : [], tuftHeight);
    const folds = strands.slice(1, -1).map((strand, step) => sliceStrand(strand, step % 2 === 0 ? 0.3 : 0.1, 0.9));
    return {
        edge: tuftHeight > 0 ? tufts.edge : createCurve(rim),
        folds,
        notches: tufts.notches,
        ...listFineLines(strands),
    };
}

/** The layers of shaggy hair flick outward. */
function drawLayeredSide([inner, outer], side, tuftHeight) {
    const strands = spreadStrands(inner, outer, 3);
    const { edge, notches } = outlineTufts(
        createStrand([...outer, getLastPoint(inner)]),
        side,
        FLICK_SHARES,
        1.3 * tuftHeight,
    );
    const folds = strands.slice(1, -1).map((strand) => sliceStrand(strand, 0.15, 0.85));
    return { edge, notches, folds, ...listFineLines(strands, 0.45) };
}

function drawLongSide(guide, rim, fall, side, { waveHeight, tuftHeight }) {
    const length = getLastPoint(fall.inner).y;
    const isBob = length < MAX_BOB_LENGTH;
    const bounds = [
        smoothCurve([...guide, ...fall.inner.slice(1)], 2),
        smoothCurve([...rim, ...fall.outer.slice(1)], 1.2),
    ];
    if (isBob && tuftHeight > 0) {
        return drawLayeredSide(bounds, side, tuftHeight);
    }
    const strands = addWaves(spreadStrands(...bounds, isBob ? 3 : 5), side * waveHeight, length, isBob ? 3.6 : 0.9);
    const { edge, notches } = isBob
        ? outlineRoundEnds(strands, side)
        : outlineLocks(strands, { depth: 6 + length / 8, getLean: () => (waveHeight > 2 ? 0.5 : -0.4) });
    const [inner, outer] = [
        [strands[0].slice(guide.length), edge[0]],
        [getLastPoint(strands), getLastPoint(edge)],
    ].map(([strand, end]) => createCurve([...strand.filter(({ y }) => y < end.y - 1), end]));
    return { edge: [...outer, ...reverseCurve([...inner, ...edge])], notches, ...listFineLines(strands) };
}

/**
 * Returns the `contour` of a `mass` of outlineMass.js, the `hairline` that is drawn, and the `lines` of createLayer.
 */
export function drawLocks({ hairline, rims, falls }, hairdo) {
    const front = FRONTS[hairdo.front](hairline, rims, hairdo);
    const [left, right] = falls.map((fall, index) =>
        fall
            ? drawLongSide(front.guides[index], rims[index], fall, SIDES[index], hairdo)
            : drawShortSide(front.guides[index], rims[index], index, hairdo),
    );
    const listLines = (kind) => [front.lines, left, right].flatMap((part) => part[kind] ?? []).map(createCurve);
    const contour = [...reverseCurve(left.edge), ...right.edge];
    const hasCowlick = hairdo.front === 'fringe' && !falls[0] && hairdo.tuftHeight > MIN_COWLICK_HEIGHT;
    const cowlickScale = hairdo.tuftHeight / 4.5;
    const crest = hasCowlick
        ? positionShape(parseCurve(COWLICK), rims[0][0], (hairdo.sweep < 0 ? -1 : 1) * cowlickScale, cowlickScale)
        : front.crest;
    return {
        contour: crest ? getLargestContour(uniteContours([[contour], [crest]])) : contour,
        hairline: front.edge,
        lines: Object.fromEntries(LINE_KINDS.map((kind) => [kind, listLines(kind)])),
    };
}
