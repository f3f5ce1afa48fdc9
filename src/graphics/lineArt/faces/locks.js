// A smooth hairline reads as a hood. Where the photo shows strands that cross it, it is cut into pointed locks, and
// where it shows curls, into scallops.
import { getDirection, getDistance, interpolatePoints, interpolateSpline } from '../../drawing/curves';
import { FOREHEAD_TOP } from './landmarks';
import { moveOutward } from './rays';
import { createRange, findBest, getMedian, getRamp, interpolateValues } from './series';
import { movePoint, reverseCurve } from './shapes';

const SAMPLE_OFFSETS = [-4.5, -1.5, 1.5, 4.5];
/** Keeps the faint texture of smooth fabric from counting as strands. */
const NOISE_ENERGY = 0.0015;
const MIN_STRAND_COHERENCE = 0.42;
/** The sine of the least angle between strands and the hairline. The edge of a hat or veil has none. */
const MIN_CROSSING = 0.5;
const MIN_LOCK_COUNT = 3;
const CURLS = { minEnergy: 0.012, maxCoherence: 0.44, minDarkness: 0.15 };
/** Hair is darker than skin, and less even than the edge of a hat. */
const COMBED_HAIR = { minDarkness: 0.1, maxCoherence: 0.86 };
const MIN_PARTING_TURN = 0.75;
/** Locks of equal length look cut by a machine. */
const LENGTH_SHARES = [1, 0.7, 1.15, 0.8];

/** Returns the structure tensor of the hair around `center`, with its mean lightness. */
function sampleHair(center, { getLightness }) {
    const hair = { xx: 0, xy: 0, yy: 0, lightness: 0 };
    for (const dy of SAMPLE_OFFSETS) {
        for (const dx of SAMPLE_OFFSETS) {
            const x = center.x + dx;
            const y = center.y + dy;
            const left = getLightness(x - 0.7, y);
            const gradientX = getLightness(x + 0.7, y) - left;
            const gradientY = getLightness(x, y + 0.7) - getLightness(x, y - 0.7);
            hair.xx += gradientX * gradientX;
            hair.xy += gradientX * gradientY;
            hair.yy += gradientY * gradientY;
            hair.lightness += left / SAMPLE_OFFSETS.length ** 2;
        }
    }
    return hair;
}

/** Describes the hair beyond one section of the hairline. `flow` points along the strands, away from the face. */
function measureSection(points, { patch, skinMap, skinColor }) {
    const tangent = getDirection(points[0], points[points.length - 1]);
    const outward = { x: tangent.y, y: -tangent.x };
    const middle = points[points.length >> 1];
    const { xx, xy, yy, lightness } = sampleHair(movePoint(middle, 7.5 * outward.x, 7.5 * outward.y), patch);
    const angle = Math.atan2(2 * xy, xx - yy) / 2;
    const crossing = Math.cos(angle) * outward.y - Math.sin(angle) * outward.x;
    return {
        points,
        middle,
        outward,
        flow: { x: -Math.sign(crossing) * Math.sin(angle), y: Math.sign(crossing) * Math.cos(angle) },
        crossing: Math.abs(crossing),
        energy: xx + yy,
        coherence: Math.hypot(xx - yy, 2 * xy) / (xx + yy + NOISE_ENERGY),
        darkness: skinColor[0] - lightness,
        hasRoom: skinMap.getMask(middle.x + 13 * outward.x, middle.y + 13 * outward.y) > 0.5,
    };
}

/** Returns the curve from after `start` to `end` whose middle is moved by `distance` along `direction`. */
function createBow(start, end, direction, distance) {
    const middle = movePoint(interpolatePoints(start, end, 0.5), distance * direction.x, distance * direction.y);
    return interpolateSpline([start, middle, end], 1.5).slice(1);
}

function cutLock({ points, middle, flow, outward }, index, { landmarks }) {
    const [start, end] = [points[0], points[points.length - 1]];
    const top = landmarks[FOREHEAD_TOP];
    // Hair that hangs over the forehead ends in longer locks than hair that grows away from it.
    const bangShare = getRamp(middle.y - top.y, -6, 6) * getRamp(outward.y, -0.3, -0.7);
    const length = interpolateValues(4, 9, bangShare) * LENGTH_SHARES[index % LENGTH_SHARES.length];
    const notch = movePoint(middle, length * flow.x, length * flow.y);
    const bow = { x: Math.sign(middle.x - top.x), y: 0.3 };
    const tip = movePoint(notch, 1.5 * length * flow.x - bangShare * bow.x, 1.5 * length * flow.y);
    return {
        points: [...createBow(start, notch, bow, 0.1 * length), ...createBow(notch, end, bow, 0.1 * length)],
        strand: [notch, movePoint(interpolatePoints(notch, tip, 0.5), 0.06 * length * bow.x, 0), tip],
    };
}

function cutCurl({ points, outward }) {
    const [start, end] = [points[0], points[points.length - 1]];
    const depth = 0.24 * getDistance(start, end);
    const shoulders = [0.22, 0.78].map((share) =>
        movePoint(interpolatePoints(start, end, share), -0.8 * depth * outward.x, -0.8 * depth * outward.y),
    );
    return { points: interpolateSpline([start, ...shoulders, end], 1.2).slice(1) };
}

/** Returns a parting above a peak of the hairline, or else strands that branch off it and sweep to one side. */
function combHair(sections) {
    const { item: peak } = findBest(sections, ({ middle }) => -middle.y);
    const peakIndex = sections.indexOf(peak);
    const [before, after] = [sections[peakIndex - 1] ?? peak, sections[peakIndex + 1] ?? peak];
    if (after.outward.x - before.outward.x > MIN_PARTING_TURN) {
        const { item: root } = findBest([...before.points, ...peak.points, ...after.points], ({ y }) => -y);
        return peak.hasRoom ? [[root, movePoint(moveOutward(root, 6), 0.6, 0), moveOutward(root, 12)]] : [];
    }
    const topSections = sections.filter(({ outward }) => outward.y < -0.55);
    return topSections.slice(1).flatMap((section, index) => {
        const previous = topSections[index];
        if (!section.hasRoom || !previous.hasRoom || !previous.points.includes(section.points[0])) {
            return [];
        }
        const points = [...previous.points, ...section.points.slice(1)];
        const lift = (point, position) => moveOutward(point, 11 * (position / points.length) ** 2);
        return [
            (peak.middle.x > 0 ? points : reverseCurve(points)).map(lift).filter((_, position) => position % 2 === 0),
        ];
    });
}

/** Returns the `points` of `hairline` with its locks, and the `strands` that continue from the notches between them. */
export function cutLocks(hairline, face) {
    const sectionSize = Math.round(3.5 + 1.5 * face.step);
    const sections = createRange(0, hairline.length - 2, sectionSize).map((index) =>
        measureSection(hairline.slice(index, index + sectionSize + 1), face),
    );
    const getTypical = (name) => getMedian(sections.map((section) => section[name]));
    const isCurly =
        getTypical('energy') > CURLS.minEnergy &&
        getTypical('coherence') < CURLS.maxCoherence &&
        getTypical('darkness') > CURLS.minDarkness;
    const hasStrands = sections.map(
        ({ coherence, crossing, darkness, hasRoom }) =>
            hasRoom && coherence > MIN_STRAND_COHERENCE && crossing > MIN_CROSSING && darkness > 0,
    );
    const hasLocks =
        sections.filter(({ outward }, index) => hasStrands[index] && outward.y < -0.4).length >= MIN_LOCK_COUNT;

    const parts = sections.map((section, index) => {
        const isInner = index > 0 && index < sections.length - 1;
        if (isInner && isCurly && section.hasRoom) {
            return cutCurl(section);
        }
        const isLock = isInner && hasLocks && hasStrands[index];
        return isLock ? cutLock(section, index, face) : { points: section.points.slice(1) };
    });
    const lockStrands = parts.map(({ strand }) => strand).filter(Boolean);
    const isCombed =
        !isCurly &&
        !hasLocks &&
        getTypical('darkness') > COMBED_HAIR.minDarkness &&
        getTypical('coherence') < COMBED_HAIR.maxCoherence;
    return {
        points: [hairline[0], ...parts.flatMap(({ points }) => points)],
        strands: isCombed ? combHair(sections) : lockStrands,
    };
}
