import { ARC_STEP_LENGTH, createArc, measureEvidence } from '../lines/arcs';
import { bendEnd, fillGaps, getEnd, getLineLength } from '../lines/line';
import { splitAtCorners } from './fitLine';

/** Shorter strokes end where they end. */
const MIN_LENGTH = 50;
/** A stroke goes on for this share of its length without evidence, and for up to MAX_EXTENSION along a faint line. */
const UNCHECKED_SHARE = 0.2;
const MAX_EXTENSION = 110;
/** That line has at least this share of the contrast of the stroke itself. */
const MIN_EVIDENCE_SHARE = 0.35;
const CURVATURES = [0, -0.005, 0.005, -0.012, 0.012, -0.022, 0.022];
/** A part line that meets no other line within the first length ends freely at the second. */
const MAX_PART_LINE_LENGTH = 190;
const OPEN_PART_LINE_LENGTH = 100;

/** Returns the start of `points` up to the first line other than `ownLine` that it meets, ending on that line. */
function runToLine(layout, points, ownLine) {
    for (let index = 0; index < points.length; index += 1) {
        const target = layout.findNearest(points[index], 0.9 * ARC_STEP_LENGTH, index < 3 ? ownLine : null);
        if (target) {
            return { points: points.slice(0, index + 1), target };
        }
        if (!layout.isDrawable(points[index])) {
            break;
        }
    }
    return null;
}

/** Returns `line` continued from its last point to the line that closes its part, or null. */
function extendLine(layout, results, line, ownLine) {
    const start = getEnd(line, 1);
    const length = getLineLength(splitAtCorners(line).pop());
    if (length < MIN_LENGTH / 2) {
        return null;
    }
    const angle = Math.atan2(start.direction.y, start.direction.x);
    const arcs = CURVATURES.map((curvature) => {
        const points = createArc({ start, angle, curvature }, Math.min(MAX_EXTENSION, length));
        return { points, rating: measureEvidence(results, points.slice(0, 10)) - 150 * Math.abs(curvature) };
    }).sort((first, second) => second.rating - first.rating);
    // Fur and backgrounds show faint lines in every direction.
    const minEvidence =
        (results.coat || !results.isOnSubject(start) ? 1.5 : 1) * MIN_EVIDENCE_SHARE * measureEvidence(results, line);
    for (const arc of arcs.slice(0, 2)) {
        const run = runToLine(layout, arc.points, ownLine);
        if (
            run &&
            (run.points.length * ARC_STEP_LENGTH < UNCHECKED_SHARE * Math.min(length, 150) ||
                measureEvidence(results, run.points.slice(0, -1)) > minEvidence)
        ) {
            const extension = fillGaps([line[line.length - 1], ...run.points]);
            layout.addLine(extension);
            return bendEnd(line.concat(extension.slice(1)), run.target, extension.length);
        }
    }
    return null;
}

/** Continues the free ends of long `strokes` to the next line, so that the parts that they bound hold a fill. */
export function closeStrokes(layout, results, strokes) {
    return strokes.map((stroke) => {
        if (getLineLength(stroke.line) < (stroke.isJoined.includes(true) ? MIN_LENGTH : 2 * MIN_LENGTH)) {
            return stroke;
        }
        const forward = stroke.isJoined[1] ? null : extendLine(layout, results, stroke.line, stroke.source);
        const reversed = (forward ?? stroke.line).slice().reverse();
        const backward = stroke.isJoined[0] ? null : extendLine(layout, results, reversed, stroke.source);
        return {
            ...stroke,
            line: backward ?? reversed,
            isJoined: [stroke.isJoined[1] || forward !== null, stroke.isJoined[0] || backward !== null],
        };
    });
}

/** Adds a line from each notch of the silhouette at which none starts yet, and returns them as strokes. */
export function placePartLines(layout, results) {
    return results.partArcs.flatMap((arc) => {
        const points = createArc(arc, MAX_PART_LINE_LENGTH);
        const origin = layout.findNearest(arc.start, 16);
        if (!origin || [1, 4].some((index) => layout.findNearest(points[index], 13, origin.line))) {
            return [];
        }
        const innerPoints = points.slice(2);
        const run = runToLine(layout, innerPoints, origin.line);
        const openPoints = innerPoints.slice(0, OPEN_PART_LINE_LENGTH / ARC_STEP_LENGTH);
        if (run ? run.points.length < 5 : !openPoints.every(layout.isDrawable)) {
            return [];
        }
        const course = fillGaps([arc.start, ...(run?.points ?? openPoints)]);
        const line = bendEnd((run ? bendEnd(course, run.target, 12) : course).reverse(), origin, 12);
        layout.addLine(line, 4);
        return { line, isJoined: [run !== null, true], isOutline: true };
    });
}
