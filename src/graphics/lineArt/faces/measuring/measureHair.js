import { createRange, getMedian } from '../../../../utilities/math/series';
import { getDirection } from '../../../drawing/curves';
import { getCentroid, getMiddlePoint, movePoint } from '../../../drawing/shapes';
import { FOREHEAD_TOP } from '../landmarks';

/** The number of hairline points in a section. A small face, with its larger `step`, gets fewer and wider locks. */
const SECTION_SIZE = { base: 3.5, perStep: 1.5 };
/** From the hairline to the hair that is sampled, and to where it must still be hair to have room for a lock. */
const SAMPLE_DISTANCE = 9;
const MIN_HAIR_DEPTH = 13;
const SAMPLE_OFFSETS = [-4.5, -1.5, 1.5, 4.5];
const GRADIENT_TAP_DISTANCE = 0.7;
/** Keeps the faint texture of smooth fabric from counting as strands. */
const NOISE_ENERGY = 0.0015;
/** A section is on top of the forehead if its normal is within the angle of this cosine of straight up. */
const MIN_TOP_COSINE = 0.45;

/** `crossing` is the sine of the angle between strands and the hairline. The edge of a hat or veil has none. */
const HANGING_HAIR = { minCoherence: 0.42, minCrossing: 0.5, minSteepness: 0.75 };
/** Bangs end at most `maxHeight` above the mesh, and hang in this many and this share of the sections there. */
const BANGS = { maxHeight: 4, minCount: 2, minShare: 0.4 };
const CURLS = { minEnergy: 0.012, maxCoherence: HANGING_HAIR.minCoherence, minDarkness: 0.3 };
/** A small child's hair is too fine to show strands. It is darker than skin, and less even than the edge of a hat. */
const FINE_HAIR = { minYouth: 0.8, minDarkness: 0.1, maxCoherence: 0.86 };

/** Returns the structure tensor of the hair around `center`, with its mean lightness. */
function sampleHair(center, { getLightness }) {
    const hair = { xx: 0, xy: 0, yy: 0, lightness: 0 };
    const sampleCount = SAMPLE_OFFSETS.length ** 2;
    for (const dy of SAMPLE_OFFSETS) {
        for (const dx of SAMPLE_OFFSETS) {
            const x = center.x + dx;
            const y = center.y + dy;
            const left = getLightness(x - GRADIENT_TAP_DISTANCE, y);
            const gradientX = getLightness(x + GRADIENT_TAP_DISTANCE, y) - left;
            const gradientY = getLightness(x, y + GRADIENT_TAP_DISTANCE) - getLightness(x, y - GRADIENT_TAP_DISTANCE);
            hair.xx += gradientX * gradientX;
            hair.xy += gradientX * gradientY;
            hair.yy += gradientY * gradientY;
            hair.lightness += left / sampleCount;
        }
    }
    return hair;
}

/** Describes the hair beyond one section of the hairline. `flow` points along the strands, away from the face. */
function measureSection(points, { patch, skinMap, skinColor }) {
    const tangent = getDirection(points[0], points[points.length - 1]);
    const outward = { x: tangent.y, y: -tangent.x };
    const middle = getMiddlePoint(points);
    const center = movePoint(middle, SAMPLE_DISTANCE * outward.x, SAMPLE_DISTANCE * outward.y);
    const { xx, xy, yy, lightness } = sampleHair(center, patch);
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
        isOnTop: -outward.y > MIN_TOP_COSINE,
        hasRoom: !skinMap.isBackground(middle.x + MIN_HAIR_DEPTH * outward.x, middle.y + MIN_HAIR_DEPTH * outward.y),
    };
}

function isHanging({ coherence, crossing, flow, darkness }) {
    const { minCoherence, minCrossing, minSteepness } = HANGING_HAIR;
    return coherence > minCoherence && crossing > minCrossing && -flow.y > minSteepness && darkness > 0;
}

/** Returns the `sections` that bangs hang over and their mean `flow`, or null. */
function findBangs(sections, { landmarks }) {
    const minY = landmarks[FOREHEAD_TOP].y - BANGS.maxHeight;
    const lowSections = sections.filter(({ middle, isOnTop, hasRoom }) => hasRoom && isOnTop && middle.y > minY);
    const hangingSections = lowSections.filter(isHanging);
    if (hangingSections.length < Math.max(BANGS.minCount, BANGS.minShare * lowSections.length)) {
        return null;
    }
    return { sections: lowSections, flow: getCentroid(hangingSections.map(({ flow }) => flow)) };
}

/** Splits `hairline` into `sections`, and classifies the `texture` beyond them: 'curls', 'bangs', 'fine' or 'smooth'. */
export function measureHair(hairline, face) {
    const sectionSize = Math.round(SECTION_SIZE.base + SECTION_SIZE.perStep * face.step);
    const sections = createRange(0, hairline.length - 2, sectionSize).map((index) =>
        measureSection(hairline.slice(index, index + sectionSize + 1), face),
    );
    const [energy, coherence, darkness] = ['energy', 'coherence', 'darkness'].map((name) =>
        getMedian(sections.map((section) => section[name])),
    );
    if (energy > CURLS.minEnergy && coherence < CURLS.maxCoherence && darkness > CURLS.minDarkness) {
        return { sections, texture: 'curls' };
    }
    const bangs = findBangs(sections, face);
    if (bangs) {
        return { sections, texture: 'bangs', bangs };
    }
    const isFine =
        face.youth > FINE_HAIR.minYouth && darkness > FINE_HAIR.minDarkness && coherence < FINE_HAIR.maxCoherence;
    return { sections, texture: isFine ? 'fine' : 'smooth' };
}
