import { createRange, findBest, getMedian, getQuantile } from '../../../../utilities/math/series';
import { getDirection } from '../../../drawing/curves';
import { createShape, getCentroid, getMiddlePoint, movePoint, positionShape } from '../../../drawing/shapes';
import { getRadius } from '../../featureKit/rays';
import { FOREHEAD_TOP } from '../landmarks';
import { measureTensor } from './measureTensor';

/** The number of hairline points in a section. A small face, with its larger `step`, gets fewer and wider locks. */
const SECTION_SIZE = { base: 5.5, perStep: 1.2 };
/** From the hairline to the hair that is sampled. */
const SAMPLE_DISTANCES = { edge: 4, near: 8, far: 17.6 };
const TENSOR_OFFSETS = { strands: createRange(-4.5, 4.5, 3), curls: createRange(-7, 7, 2) };
/** A section is on top of the forehead if its normal is within the angle of this cosine of straight up. */
const MIN_TOP_COSINE = 0.45;
/** The shares are of the sections with thick hair. Below `fullShare`, `maxCoherence` falls with that evidence. */
const CURLS = { minShare: 0.4, fullShare: 0.95, minEnergy: 0.012, maxCoherence: 0.18 };
/** Bangs end within `margin` of the top of the mesh or below it, across `halfWidth` to both sides. */
const BANGS = { margin: 4, halfWidth: 24, minCoherence: 0.3, minShare: 0.4 };
/** The flow of bangs that show no strands. */
const SWEPT_FLOW = { x: -0.6, y: -0.8 };
/** Long hair hangs at three or more of these offsets from the tragus. */
// prettier-ignore
const LONG_HAIR_OFFSETS = createShape([[-8, 45], [7, 25], [7, 37], [20, 25], [20, 40], [40, 30], [40, 45], [60, 30], [60, 45]]);

const isInHair = ({ x, y }, { getHair }) => getHair(x, y) > 0.5;

const isFine = (face) => face.youth > 0.4 && !hasLongHair(face);

/** Describes what lies beyond one section of the hairline. */
function measureSection(points, { landmarks, parts }) {
    const tangent = getDirection(points[0], points[points.length - 1]);
    const outward = { x: tangent.y, y: -tangent.x };
    const middle = getMiddlePoint(points);
    const [edgePoint, center, farPoint] = Object.values(SAMPLE_DISTANCES).map((distance) =>
        movePoint(middle, distance * outward.x, distance * outward.y),
    );
    return {
        points,
        middle,
        outward,
        center,
        farPoint,
        isHair: isInHair(edgePoint, parts) || isInHair(center, parts),
        isThick: isInHair(farPoint, parts),
        isOnTop: -outward.y > MIN_TOP_COSINE,
        isLow: middle.y > landmarks[FOREHEAD_TOP].y - BANGS.margin,
    };
}

/** Returns the upward direction of the strands that hang across a section, or null. */
function measureHangingFlow({ center, outward }, { patch }) {
    const { angle, coherence } = measureTensor(center, TENSOR_OFFSETS.strands, patch);
    const flow = { x: Math.sin(angle), y: -Math.cos(angle) };
    const isAcross = flow.x * outward.x + flow.y * outward.y > MIN_TOP_COSINE;
    return coherence > BANGS.minCoherence && isAcross && -flow.y > Math.abs(flow.x) ? flow : null;
}

/** Returns the `sections` that bangs hang over and their mean `flow`, or null. */
function findBangs(topSections, face) {
    const hairSections = topSections.filter(
        ({ isHair, middle }) => isHair && middle.x * face.profileDirection > -BANGS.halfWidth,
    );
    // Unless it is long, a child's hair lies forward.
    if (isFine(face) && hairSections.filter(({ isThick }) => isThick).length > hairSections.length / 3) {
        return { sections: hairSections, flow: SWEPT_FLOW };
    }
    const sections = hairSections.filter(({ isLow }) => isLow);
    const flows = sections.map((section) => measureHangingFlow(section, face)).filter(Boolean);
    if (flows.length > Math.max(2, BANGS.minShare * sections.length)) {
        return { sections, flow: getCentroid(flows) };
    }
    const { x, y } = face.landmarks[FOREHEAD_TOP];
    const frontSections = hairSections.filter(({ middle }) => Math.abs(middle.x - x) < BANGS.halfWidth);
    // In profile, the sections at the top of the forehead run down its front.
    const heights = frontSections.map(({ middle }) => y - middle.y);
    const hidesForehead = heights.length > 1 && getQuantile(heights, face.profileDirection ? 0.5 : 1) < -BANGS.margin;
    return hidesForehead ? { sections, flow: SWEPT_FLOW } : null;
}

/** Curls agree on no direction. They are looked for deep in the hair, away from the hairline's own edge. */
function hasCurls(sections, { patch }) {
    const thickSections = sections.filter(({ isThick }) => isThick);
    const share = thickSections.length / sections.length;
    if (share < CURLS.minShare) {
        return false;
    }
    const tensors = thickSections.map(({ farPoint }) => measureTensor(farPoint, TENSOR_OFFSETS.curls, patch));
    const energy = getMedian(tensors.map((tensor) => tensor.energy));
    const coherence = getMedian(tensors.map((tensor) => tensor.coherence)) / Math.min(1, share / CURLS.fullShare);
    // Large curls have more contrast, and agree a little more.
    return energy > CURLS.minEnergy && coherence < CURLS.maxCoherence + energy;
}

/** Hair parts where the hairline is high and has a peak. Returns the index of that section. */
function findParting(sections) {
    function ratePeak(index) {
        const [previous, point, next] = [-1, 0, 1].map((offset) => sections[index + offset].middle);
        return getRadius(point) - getRadius(getCentroid([previous, next])) - point.y / 4;
    }
    return findBest(createRange(1, sections.length - 2), ratePeak).item ?? 0;
}

export function hasLongHair({ visibleSides, landmarks, parts }) {
    return visibleSides.some(
        ({ tragus, direction }) =>
            positionShape(LONG_HAIR_OFFSETS, landmarks[tragus], direction).filter((point) => isInHair(point, parts))
                .length > 2,
    );
}

/** Splits `hairline` into `sections`, and describes the hair beyond them. Under a hat or a veil, it `isCovered`. */
export function measureHair(hairline, face) {
    const sectionSize = Math.round(SECTION_SIZE.base + SECTION_SIZE.perStep * face.step);
    const sections = createRange(0, hairline.length - 2, sectionSize).map((index) =>
        measureSection(hairline.slice(index, index + sectionSize + 1), face),
    );
    const topSections = sections.filter(({ isOnTop }) => isOnTop);
    const isCovered = topSections.filter(({ isHair }) => isHair).length < topSections.length / 2;
    return {
        sections,
        partingIndex: findParting(sections),
        bangs: isCovered ? null : findBangs(topSections, face),
        isCovered,
        isFine: isFine(face),
        isCurly: !isCovered && hasCurls(sections, face),
        isLong: hasLongHair(face),
    };
}
