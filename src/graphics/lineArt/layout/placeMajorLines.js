import { getLineLength, locateFromEnd } from '../lines/line';
import { linkLines } from '../lines/linkLines';
import { sampleLine } from '../lines/measureLine';
import { scoreLine } from '../lines/weighLines';
import { isInFur, measureContrast } from '../workingPixels';
import { splitAtCorners } from './fitLine';
import { joinEnds } from './lineLayout';

/** The score that a major line needs at Standard. */
const MIN_SCORE = 4.2;
/** What a line gains in weight by lying on an outline. */
const OUTLINE_BONUS = 2;
const MIN_LENGTH = 26;
/** In fur, a line with less contrast is no marking or collar, and its corners are those of shadows. */
const MIN_MARKING_CONTRAST = 0.28;
/** Two ends this close can be a corner or one broken line. */
const MAX_GAP = 16;

function getCornerCost(first, second) {
    const getCost = ({ ahead, aside }) => Math.max(ahead, -4 * ahead) + 2 * aside;
    const turn = 1 + first.direction.x * second.direction.x + first.direction.y * second.direction.y;
    return (getCost(locateFromEnd(first, second)) + getCost(locateFromEnd(second, first))) / (2 * MAX_GAP) + 0.3 * turn;
}

/** Traced lines are more exact than outlines, so they come first, and outlines supply only what is still missing. */
function selectPieces(draft, { results, outlines }, { scoreFactor, spacingFactor }) {
    const minScore = MIN_SCORE * Math.sqrt(scoreFactor);
    const rateLine = (line, { weight, outlineWeight }) =>
        scoreLine(line) *
        (weight + OUTLINE_BONUS * outlineWeight * Math.min(1, 1.5 * weight) * outlines.getOverlap(line) ** 2);
    const pieces = [];
    const minorCandidates = [];
    function addPiece(piece) {
        pieces.push(piece);
        draft.addLine(piece);
    }
    results.candidates.forEach((candidate) => {
        const { line, isMark, score, weight } = candidate;
        if (isMark || score * (weight + OUTLINE_BONUS) < minScore || rateLine(line, candidate) < minScore) {
            minorCandidates.push(candidate);
            return;
        }
        const clearance = spacingFactor * candidate.clearance;
        if (draft.isDuplicate(line, clearance)) {
            return;
        }
        draft.cutLine(line, clearance).forEach((piece) => {
            if (getLineLength(piece) > MIN_LENGTH / 2 && rateLine(piece, candidate) > 0.65 * minScore) {
                addPiece(piece);
            } else {
                minorCandidates.push({ ...candidate, line: piece, score: scoreLine(piece) });
            }
        });
    });
    outlines.lines.forEach((line) => draft.cutLine(line, 6).filter(outlines.isVisible).forEach(addPiece));
    return { pieces, minorCandidates };
}

/** Fits a line. A jagged outline is fitted more loosely, and any other line keeps only its long stretches. */
function fitMajorLine(line, { results, outlines }, { fitLine, looseness }) {
    const stretches = splitAtCorners(line);
    const isJagged = stretches.length > 2 && getLineLength(line) < 1.3 * looseness * stretches.length * MIN_LENGTH;
    const isMarking = () => sampleLine(line, (index) => measureContrast(results, line, index)) > MIN_MARKING_CONTRAST;
    if (isInFur(results, line[line.length >> 1]) && ((isJagged && !results.toyFace) || !isMarking())) {
        return stretches
            .filter((stretch) => getLineLength(stretch) > 2 * MIN_LENGTH)
            .map((stretch) => fitLine(stretch, 1.6 * looseness));
    }
    const isLong = (stretch) => getLineLength(stretch) > MIN_LENGTH;
    if (outlines.getOverlap(line) > 0.35 || stretches.length === 1) {
        return [fitLine(line, isJagged ? 1.6 * looseness : looseness)];
    }
    const kept = stretches.slice(stretches.findIndex(isLong), stretches.map(isLong).lastIndexOf(true) + 1);
    return kept.length > 0 ? [fitLine(kept.flat(), looseness)] : [];
}

/**
 * Adds the lines between the parts of the picture to `layout`, with their gaps closed so that each part holds a fill.
 * Returns them as `strokes`, each `{ line, isJoined, isOutline }`, and the `minorCandidates` that are left.
 */
export function placeMajorLines(layout, sources, style) {
    const { results, outlines } = sources;
    const { pieces, minorCandidates } = selectPieces(layout.createCopy(), sources, style);
    const lines = linkLines(pieces, { size: results.size, maxGap: MAX_GAP, getCost: getCornerCost }).flatMap((line) =>
        fitMajorLine(line, sources, style),
    );
    const isLong = (line) => getLineLength(line) > style.spacingFactor * MIN_LENGTH;
    lines.filter(isLong).forEach((line) => layout.addLine(line));

    // An outline must close, so its end also turns sideways.
    function findTarget(line, side) {
        const isOnOutline = outlines.getOverlap([line[side * (line.length - 1)]]) > 0;
        const reach = Math.min(2 * MAX_GAP, 10 + 0.2 * getLineLength(line));
        return (
            layout.findTarget(line, side, reach) ?? (isOnOutline ? layout.findTarget(line, side, MAX_GAP, 1.2) : null)
        );
    }

    const strokes = lines.flatMap((line) => {
        const targets = [findTarget(line, 0), findTarget(line, 1)];
        const isOutline = outlines.getOverlap(line) > 0.5;
        if (!isLong(line)) {
            if (!isOutline || !targets.every(Boolean)) {
                return [];
            }
            layout.addLine(line);
        }
        return { ...joinEnds(line, targets), isOutline };
    });
    return { strokes, minorCandidates };
}
