import memoizeOne from 'memoize-one';
import { clamp } from '../../../../utilities/clamp';
import { createRange, findBest, sumValues } from '../../../../utilities/math/series';
import { getBounds, simplifyRegion } from '../../../drawing/curves';
import { createCoverTest } from '../../anatomy/parts';
import { SIDES } from '../../featureKit/faceSpace';
import { fitParameters } from '../fitParameters';
import { placeShape } from '../headSpace';
import { POSTURES } from './postures';

const ORIGIN = { x: 0, y: 0, scale: 1 };
const SAMPLE_SPACING = 21;
const MIN_STANDING_DEPTH = 140;
const MIN_LYING_DEPTH = 120;
const SHORTLIST_LENGTH = 3;
/** For each way to distort a posture: the `step` of the search, and the overlap that it `costs` per square. */
const DISTORTIONS = {
    logSize: { step: 0.1, cost: 0.12 },
    logAspect: { step: 0.1, cost: 1.6 },
    x: { step: 14, cost: 6e-5 },
    y: { step: 14, cost: 1e-4 },
    tilt: { step: 0.12, cost: 0.8 },
    slant: { step: 0.12, cost: 1.2 },
};
/** That of a puppy, and the range for each size of breed. A larger body would leave too small a head for its face. */
const LOG_SIZES = { min: -0.22, small: [-0.24, -0.12], medium: [-0.16, -0.04], large: [-0.12, -0.06] };
/** How much shorter or longer than usual a neck is drawn at most. */
const NECK_LENGTHS = [-8, 10];
const MAX_SHIFT = 10;

function listSamples(contours, isInside) {
    const { left, top, right, bottom } = getBounds(contours.flat());
    const listRow = (y, row) =>
        createRange(left + ((row % 2) * SAMPLE_SPACING) / 2, right, SAMPLE_SPACING).map((x) => ({ x, y }));
    return createRange(top + SAMPLE_SPACING / 2, bottom, SAMPLE_SPACING)
        .flatMap(listRow)
        .filter(isInside);
}

const measureDepth = (samples) => Math.max(0, getBounds(samples).bottom) + SAMPLE_SPACING / 2;

const listSampledPostures = memoizeOne(() =>
    POSTURES.map((posture) => {
        const { torso, nearLegs, farLegs } = posture;
        const contours = [[ORIGIN, ...torso], ...[...nearLegs, ...farLegs].map(({ points }) => points)];
        return { ...posture, samples: listSamples(contours, createCoverTest(contours)) };
    }),
);

/** Returns the frame of placeShape for a body that lies on one `side` of its head. */
function createFrame(side, { logSize, logAspect = 0, x = 0, y = 0, tilt = 0, slant = 0 }) {
    return { x, y, radiusX: side * Math.exp(logSize + logAspect), radiusY: Math.exp(logSize - logAspect), tilt, slant };
}

/** Legs rarely overlap those of a posture, so the background between them is the evidence that a pet stands. */
function rateStanding(samples, { isOnSubject }) {
    const { left, right } = getBounds(samples);
    const flags = [0.68, 0.76, 0.84].flatMap((share) => {
        const y = share * measureDepth(samples);
        const row = createRange(left, right, 4).map((x) => isOnSubject({ x, y }));
        return row.slice(row.indexOf(true), row.lastIndexOf(true) + 1);
    });
    const gapShare = flags.filter((flag) => !flag).length / (flags.length || 1);
    return clamp(0.8 * gapShare - 0.13, -0.07, 0.14);
}

/** Returns a test for the points that lie on a head, or more likely on the body under one of `otherHeads`. */
function createForeignTest({ frontContours, otherHeads }) {
    const isOnHead = createCoverTest(simplifyRegion(frontContours, 4));
    const measureReach = ({ x, y }, head) => Math.hypot(x - head.x, (y < head.y ? 2 : 0.2) * (y - head.y)) / head.scale;
    return (point) =>
        isOnHead(point) || otherHeads.some((head) => measureReach(point, head) < measureReach(point, ORIGIN));
}

/** Returns the `posture` that suits the `body` of measureBody.js best, and the `frame` that places it. */
export function fitPosture(body) {
    const { isOnSubject, isInPicture } = body.edges;
    const isForeign = createForeignTest(body);
    const ownSamples = listSamples(body.contours, (point) => isOnSubject(point) && !isForeign(point));
    const area = ownSamples.length;
    const standingScore =
        body.otherHeads.length > 0 || measureDepth(ownSamples) < MIN_STANDING_DEPTH
            ? -0.1
            : rateStanding(ownSamples, body.edges);

    /** Returns the shared area over the united one. */
    function measureOverlap({ samples }, frame) {
        const sampleArea = Math.abs(frame.radiusX * frame.radiusY) * (1 - frame.tilt * frame.slant);
        const onSubject = placeShape(samples, frame).filter(isOnSubject);
        const sharedCount = onSubject.filter((point) => isInPicture(point) && !isForeign(point)).length;
        // Behind another pet, or beyond an edge that cuts this one, most of a posture is probably right.
        const excessCount =
            samples.length -
            onSubject.length +
            (onSubject.length - sharedCount) * (body.otherHeads.length > 0 ? 0.7 : 0.2);
        return Math.min(area, sampleArea * sharedCount) / (area + sampleArea * excessCount || 1);
    }

    function rateFit(posture, side, values) {
        const costs = Object.keys(values).map((name) => DISTORTIONS[name].cost * values[name] ** 2);
        const sizeExcess = Math.max(0, LOG_SIZES.min - values.logSize, values.logSize - (posture.maxLogSize ?? 1));
        const overlap = measureOverlap(posture, createFrame(side, values));
        return overlap - sumValues(costs) - sizeExcess + (posture.isStanding ? standingScore : 0) - (posture.cost ?? 0);
    }

    function guessFit(posture) {
        const logSize = Math.max(LOG_SIZES.min, Math.log(measureDepth(ownSamples) / measureDepth(posture.samples)));
        const { item: side, score } = findBest(SIDES, (sign) => rateFit(posture, sign, { logSize }));
        return { posture, side, logSize, score };
    }

    function refineFit(guess) {
        const priors = Object.entries(DISTORTIONS).map(([name, { step }]) => [name, [guess[name] ?? 0, step]]);
        // The factor outweighs the costs of fitParameters itself.
        const getScore = (values) => 10 * rateFit(guess.posture, guess.side, values);
        return { ...guess, ...fitParameters(Object.fromEntries(priors), getScore) };
    }

    // Pets in a row, and a pet whose body the photo does not show, fill the page best if they sit.
    const isSitting =
        body.otherHeads.length > 0 ||
        (!isInPicture({ x: 0, y: MIN_LYING_DEPTH }) && isOnSubject({ x: 0, y: MIN_LYING_DEPTH }));
    const guesses = listSampledPostures()
        .filter(({ name }) => !isSitting || name.startsWith('sitting'))
        .map(guessFit)
        .sort((first, second) => second.score - first.score);
    const { posture, side, ...values } = findBest(
        guesses.slice(0, SHORTLIST_LENGTH).map(refineFit),
        ({ score }) => score,
    ).item;
    const { size } = body.pet.breed;
    const logSize = clamp(values.logSize - 0.1, ...LOG_SIZES[size]);
    // A large dog has long legs.
    const logAspect = values.logAspect / 2 - (size === 'large' ? 0.07 : 0);
    const x = clamp(values.x, -MAX_SHIFT, MAX_SHIFT);
    return {
        posture,
        frame: createFrame(side, {
            ...values,
            logSize,
            logAspect,
            x,
            y: clamp(values.y, ...NECK_LENGTHS),
        }),
    };
}
