// The hair over the forehead. Each kind takes the `hairline` between the temples and the left and right `rims` of the
// hair, which are strands. It returns the drawn `edge` in place of the hairline, its `lines`, and for each side the
// inner `guide` of the hair beside it, which ends at the temple.
import { clamp } from '../../../../../utilities/clamp';
import { createRange, interpolateValues } from '../../../../../utilities/math/series';
import { getDirection, getLength, interpolatePoints } from '../../../../drawing/curves';
import { blendCurves, getLastPoint, movePoint, reverseCurve } from '../../../../drawing/shapes';
import { createCurve, parseCurve } from '../../../layers';
import { listFineLines } from './fineLines';
import { outlineLocks } from './locks';
import { createStrand, getJitter, getStrandPoint, SEGMENT_COUNT, sliceStrand } from './strands';

/** The share of the hairline at each end that lies beside the forehead. */
const TEMPLE_SHARE = 0.17;
const CREST_LOCK_COUNT = 6;
const CREST_HEIGHT = 6;

/** Returns the strand that runs over the skull to `target`, and bends sideways by `sweep` on its way. */
function traceMeridian(rims, target, sweep) {
    const [left, right] = rims.map((rim) => rim.find(({ y }) => y > target.y) ?? getLastPoint(rim));
    const across = clamp((target.x - sweep - left.x) / (right.x - left.x), 0.06, 0.94);
    const meridian = blendCurves(...rims, across);
    const points = meridian.slice(0, Math.max(3, meridian.findLastIndex(({ y }) => y < target.y) + 2));
    const end = getLastPoint(points);
    return createStrand(points).map((point, index, { length }) => {
        const share = index / (length - 1);
        return movePoint(point, (target.x - end.x) * share ** 2.2, (target.y - end.y) * share);
    });
}

function spreadMeridians(hairline, rims, lockWidth, sweep) {
    // Hair cannot hang across a steep stretch of the hairline.
    const isLevel = (point, index) => index > 0 && Math.abs(getDirection(hairline[index - 1], point).y) < 0.72;
    const start = clamp((hairline.findIndex(isLevel) - 1) / SEGMENT_COUNT, TEMPLE_SHARE, 2 * TEMPLE_SHARE);
    const end = clamp(hairline.findLastIndex(isLevel) / SEGMENT_COUNT, 1 - 2 * TEMPLE_SHARE, 1 - TEMPLE_SHARE);
    const count = Math.max(3, Math.round(((end - start) * getLength(hairline)) / lockWidth));
    return createRange(0, count).map((index) => {
        const share = (index + (index % count === 0 ? 0 : 0.22 * getJitter(index, 1))) / count;
        const target = getStrandPoint(hairline, interpolateValues(start, end, share));
        return traceMeridian(rims, target, sweep * (0.3 + 2.8 * share * (1 - share)));
    });
}

const listTempleEdges = (hairline) => [
    sliceStrand(hairline, 0.9 * TEMPLE_SHARE, 0),
    sliceStrand(hairline, 1 - 0.9 * TEMPLE_SHARE, 1),
];

const listGuides = (strands, hairline) =>
    [strands[0], getLastPoint(strands)].map((strand, index) =>
        createStrand([...strand, ...listTempleEdges(hairline)[index]]),
    );

const outlineTemple = (temple, notch) =>
    parseCurve(
        `M${temple.x} ${temple.y} Q${(2 * temple.x + notch.x) / 3} ${(temple.y + 2 * notch.y) / 3} ${notch.x} ${notch.y}`,
    );

function drawFringe(hairline, rims, { sweep, lockDepth }) {
    const line = createStrand(hairline, 1.5);
    const strands = spreadMeridians(line, rims, 8 + 0.5 * lockDepth, sweep * (6 + lockDepth));
    const getLean = (index) => 0.65 * sweep + 0.3 * (0.5 - (index + 0.5) / (strands.length - 1));
    const { edge, notches } = outlineLocks(strands, { depth: lockDepth, getLean });
    return {
        edge: [
            ...outlineTemple(line[0], edge[0]),
            ...edge,
            ...reverseCurve(outlineTemple(getLastPoint(line), getLastPoint(edge))),
        ],
        lines: { notches, ...listFineLines(strands, 0.86) },
        guides: listGuides(strands, line),
    };
}

function drawParting(hairline, rims, { partingIndex }) {
    const guides = [reverseCurve(hairline.slice(0, partingIndex + 1)), hairline.slice(partingIndex)].map((half) =>
        createStrand(half, 3.5),
    );
    const [start, end] = [guides[0][0], rims[0][0]];
    const middle = movePoint(interpolatePoints(start, end, 0.5), (start.x - end.x) / 4, 0);
    return {
        edge: [...reverseCurve(guides[0]), ...guides[1]],
        lines: { seams: [createCurve([start, middle, end])] },
        guides,
    };
}

function drawPulledBack(hairline, rims) {
    const edge = createStrand(hairline, 1.2);
    const strands = spreadMeridians(edge, rims, 12, 0);
    return {
        edge: createCurve(edge),
        lines: { folds: strands.map((strand, index) => sliceStrand(strand, index % 2 === 0 ? 0.2 : 0.5, 1.15)) },
        guides: listGuides(strands, edge),
    };
}

/** Its locks rise from the hairline, and their tips are a `crest` above the rims. */
function drawBrushedUp(hairline, rims, { sweep }) {
    const edge = createStrand(hairline, 0.8);
    const crown = createStrand([...sliceStrand(rims[0], 0.5, 0), ...sliceStrand(rims[1], 0.02, 0.5)]);
    const strands = createRange(0, CREST_LOCK_COUNT).map((index) => {
        const share = (index + 0.2 * getJitter(index)) / CREST_LOCK_COUNT;
        const root = getStrandPoint(edge, 0.24 + 0.52 * share);
        const top = getStrandPoint(crown, 0.14 + 0.72 * share + 0.07 * Math.sign(sweep));
        const middle = movePoint(interpolatePoints(root, top, 0.55), -3 * Math.sign(sweep), -1);
        return createStrand([root, middle, movePoint(top, 4 * Math.sign(sweep), -CREST_HEIGHT)]);
    });
    const locks = outlineLocks(strands, { depth: 1.4 * CREST_HEIGHT, getLean: () => 0.4 * Math.sign(sweep) });
    const guides = [0, 1].map((side) =>
        createStrand([getStrandPoint(rims[side], 0.45), ...listTempleEdges(edge)[side]]),
    );
    return {
        edge: createCurve(edge),
        crest: [strands[0][0], ...locks.edge, getLastPoint(strands)[0]],
        lines: {
            folds: strands
                .slice(1, -1)
                .map((strand, index) => sliceStrand(strand, ...(index % 2 === 0 ? [-0.1, 0.5] : [0.15, 0.72]))),
        },
        guides,
    };
}

export const FRONTS = { fringe: drawFringe, brushedUp: drawBrushedUp, parted: drawParting, pulledBack: drawPulledBack };
