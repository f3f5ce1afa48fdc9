// A smooth hairline reads as a hood. Where the photo shows bangs, it is cut into pointed locks, and
// where it shows curls, into scallops.
import { createRange, findBest, getMedian } from '../../../../utilities/math/series';
import { getDirection, getDistance, interpolatePoints, interpolateSpline } from '../../../drawing/curves';
import { getCentroid, movePoint, reverseCurve } from '../../../drawing/shapes';
import { moveOutward } from '../../featureKit/rays';
import { FOREHEAD_TOP } from '../landmarks';

const SAMPLE_OFFSETS = [-4.5, -1.5, 1.5, 4.5];
/** Keeps the faint texture of smooth fabric from counting as strands. */
const NOISE_ENERGY = 0.0015;
/** `crossing` is the sine of the angle between strands and the hairline. The edge of a hat or veil has none. */
const BANGS = { minCoherence: 0.42, minCrossing: 0.5, minSteepness: 0.75 };
const CURLS = { minEnergy: 0.012, maxCoherence: 0.42, minDarkness: 0.3 };
/** A small child's hair is too fine to show strands. It is darker than skin, and less even than the edge of a hat. */
const WISPS = { minYouth: 0.8, minDarkness: 0.1, maxCoherence: 0.86 };
/** Locks of equal length look cut by a machine. */
const LOCK_LENGTHS = [8.5, 6, 10, 7];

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
    const { xx, xy, yy, lightness } = sampleHair(movePoint(middle, 9 * outward.x, 9 * outward.y), patch);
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

function cutLock({ points, middle, flow }, index, { landmarks }) {
    const [start, end] = [points[0], points[points.length - 1]];
    const top = landmarks[FOREHEAD_TOP];
    const length = LOCK_LENGTHS[index % LOCK_LENGTHS.length];
    const notch = movePoint(middle, length * flow.x, length * flow.y);
    const bow = { x: Math.sign(middle.x - top.x), y: 0.3 };
    const tip = movePoint(notch, 1.5 * length * flow.x - bow.x, 1.5 * length * flow.y);
    return {
        points: [...createBow(start, notch, bow, 0.1 * length), ...createBow(notch, end, bow, 0.1 * length)],
        strand: [notch, movePoint(interpolatePoints(notch, tip, 0.5), 0.06 * length * bow.x, 0), tip],
    };
}

/** The cusp between two curls lies in the middle of a section, so the curls take nothing from the forehead. */
function cutCurl({ points, middle, outward }) {
    const [start, end] = [points[0], points[points.length - 1]];
    const depth = 0.3 * getDistance(start, end);
    const cusp = movePoint(middle, depth * outward.x, depth * outward.y);
    return {
        points: [...createBow(start, cusp, outward, -0.33 * depth), ...createBow(cusp, end, outward, -0.33 * depth)],
    };
}

/** Returns strands that branch off the top of the hairline and sweep toward its higher side. */
function createWisps(sections) {
    const { item: peak } = findBest(sections, ({ middle }) => -middle.y);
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

const isHanging = ({ coherence, crossing, flow, darkness }) =>
    coherence > BANGS.minCoherence && crossing > BANGS.minCrossing && -flow.y > BANGS.minSteepness && darkness > 0;

/** Returns the sections that bangs hang over, all with the bangs' mean flow, or none. */
function findBangs(sections, { landmarks }) {
    const foreheadTop = landmarks[FOREHEAD_TOP].y;
    const lowSections = sections.filter(
        ({ middle, outward, hasRoom }) => hasRoom && outward.y < -0.45 && middle.y > foreheadTop - 4,
    );
    const hanging = lowSections.filter(isHanging);
    if (hanging.length < Math.max(2, 0.4 * lowSections.length)) {
        return [];
    }
    const flow = getCentroid(hanging.map((section) => section.flow));
    return lowSections.map((section) => ({ ...section, flow }));
}

/** Returns the `points` of `hairline` with its locks or curls, and the `strands` that leave it. */
export function styleHairline(hairline, face) {
    const sectionSize = Math.round(3.5 + 1.5 * face.step);
    const sections = createRange(0, hairline.length - 2, sectionSize).map((index) =>
        measureSection(hairline.slice(index, index + sectionSize + 1), face),
    );
    const [energy, coherence, darkness] = ['energy', 'coherence', 'darkness'].map((name) =>
        getMedian(sections.map((section) => section[name])),
    );
    const isCurly = energy > CURLS.minEnergy && coherence < CURLS.maxCoherence && darkness > CURLS.minDarkness;
    const bangs = isCurly ? [] : findBangs(sections, face);

    const parts = sections.map((section, index) => {
        const bang = bangs.find(({ points }) => points === section.points);
        if (bang) {
            return cutLock(bang, index, face);
        }
        const isInner = index > 0 && index < sections.length - 1;
        return isCurly && isInner && section.hasRoom ? cutCurl(section) : { points: section.points.slice(1) };
    });
    const isFine = face.youth > WISPS.minYouth && darkness > WISPS.minDarkness && coherence < WISPS.maxCoherence;
    return {
        points: [hairline[0], ...parts.flatMap(({ points }) => points)],
        strands:
            isFine && !isCurly && bangs.length === 0
                ? createWisps(sections)
                : parts.map(({ strand }) => strand).filter(Boolean),
    };
}
