// Where one part lies over another, their silhouette has a notch, and the edge of the upper part runs on from it.
import { getDirection, resampleCurve } from '../../drawing/curves';
import { createArc, measureEvidence } from '../lines/arcs';
import { isInMask, isOnEdge, toWorkingPixels } from '../workingPixels';

const SAMPLE_SPACING = 5;
/** A notch turns inward by this many radians between the chords over NOTCH_REACH samples on each side. */
const MIN_NOTCH_TURN = 0.65;
const NOTCH_REACH = 5;
const CURVATURES = [-0.018, -0.012, -0.007, -0.003, 0.003, 0.007, 0.012, 0.018];
const TESTED_LENGTH = 90;
const MIN_EVIDENCE = 10;

function findNotches(outline, size) {
    const getPoint = (index) => outline[(index + NOTCH_REACH * outline.length) % outline.length];
    const bends = outline.map((start, index) => {
        const before = getDirection(getPoint(index - NOTCH_REACH), start);
        const after = getDirection(start, getPoint(index + NOTCH_REACH));
        const turn = Math.atan2(before.y * after.x - before.x * after.y, before.x * after.x + before.y * after.y);
        return { start, turn, inwardAngle: Math.atan2(before.y - after.y, before.x - after.x) };
    });
    const isSharpest = ({ turn }, index) =>
        bends.slice(Math.max(0, index - NOTCH_REACH), index + NOTCH_REACH).every((other) => other.turn <= turn);
    return bends.filter(
        (bend, index) => bend.turn > MIN_NOTCH_TURN && isSharpest(bend, index) && !isOnEdge(bend.start, size),
    );
}

function findClearestArc(results, { start, inwardAngle }) {
    const arcs = [-0.9, -0.6, -0.3, 0, 0.3, 0.6, 0.9].flatMap((deviation) =>
        CURVATURES.filter((curvature) => curvature * deviation <= 0).map((curvature) => {
            const arc = { start: { ...start, salience: 2 }, angle: inwardAngle + deviation, curvature };
            const points = createArc(arc, TESTED_LENGTH);
            const exitIndex = points.findIndex((point, index) => index > 1 && !isInMask(results, point));
            const innerPoints = points.slice(2, exitIndex < 0 ? undefined : exitIndex - 2);
            return { ...arc, evidence: innerPoints.length > 3 ? measureEvidence(results, innerPoints) : 0 };
        }),
    );
    return arcs.reduce((best, arc) => (arc.evidence > best.evidence ? arc : best));
}

/**
 * Returns the arcs, `{ start, angle, curvature }`, that part the ears, heads and limbs of a soft toy, clearest first.
 */
export function findPartArcs(results) {
    const { picture, toyFace, size } = results;
    // A soft toy is sewn from round parts. On a real animal these guesses would cut through the body.
    return (toyFace ? picture.silhouette : [])
        .flatMap((contour) => findNotches(resampleCurve(toWorkingPixels(contour, size), SAMPLE_SPACING, true), size))
        .map((notch) => findClearestArc(results, notch))
        .filter(({ evidence }) => evidence > MIN_EVIDENCE)
        .sort((first, second) => second.evidence - first.evidence);
}
