import { getDistance } from '../../drawing/curves';
import { getLineLength } from '../lines/line';
import { scoreLine } from '../lines/weighLines';
import { fitLine, splitAtCorners } from './fitLine';
import { joinEnds } from './lineLayout';

/**
 * What a line needs at Standard if it touches no other, and if it starts from a longer one, as a finger or a fold does.
 */
const FREE_LIMITS = { score: 1.6, length: 38 };
const ANCHORED_LIMITS = { score: 1.02, length: 16 };
/** A face has no more marks than this. */
const MAX_MARK_COUNT = 10;

const isAnchor = (target, line) =>
    target !== null && (target === line[0] || target.line.length > Math.max(30, line.length));

/** Adds folds, seams and other details to `layout` where there is room. Returns strokes: `{ line, isJoined }`. */
export function placeMinorLines(layout, candidates, { scoreFactor, spacingFactor, looseness, fitLine: fitPiece }) {
    function placePiece(piece, { weight, isCoarse }) {
        const score = (weight * scoreLine(piece)) / scoreFactor;
        const length = getLineLength(piece) / spacingFactor / Math.max(isCoarse ? 1.7 : 1, looseness * looseness);
        const meetsLimits = (limits) => score > limits.score && length > limits.length;
        const isHookInFur =
            looseness > 1 && getDistance(piece[0], piece[piece.length - 1]) < 0.82 * getLineLength(piece);
        if (!meetsLimits(ANCHORED_LIMITS) || isHookInFur) {
            return [];
        }
        const line = fitPiece(piece, 1.25 * looseness);
        const reach = Math.min(26, 7 + 0.16 * getLineLength(line)) / looseness;
        const targets = [layout.findTarget(line, 0, reach), layout.findTarget(line, 1, reach)];
        if (!meetsLimits(FREE_LIMITS) && !targets.some((target) => isAnchor(target, line))) {
            return [];
        }
        layout.addLine(line);
        return joinEnds(line, targets);
    }

    return candidates
        .filter(
            ({ line, score, weight, isMark }) =>
                !isMark &&
                getLineLength(line) > ANCHORED_LIMITS.length &&
                score * weight > scoreFactor * ANCHORED_LIMITS.score,
        )
        .flatMap((candidate) => {
            const clearance = spacingFactor * candidate.clearance;
            const pieces = layout.isDuplicate(candidate.line, clearance)
                ? []
                : layout.cutLine(candidate.line, clearance);
            return pieces.flatMap(splitAtCorners).flatMap((piece) => placePiece(piece, candidate));
        });
}

/** Adds the candidates that are marks to `layout`, however short they are, and returns them as strokes. */
export function placeMarks(layout, candidates) {
    return candidates
        .filter(({ isMark }) => isMark)
        .slice(0, MAX_MARK_COUNT)
        .flatMap(({ line, clearance }) =>
            layout
                .cutLine(line, clearance / 2)
                .filter((piece) => piece.length > 4)
                .map((piece) => {
                    layout.addLine(piece);
                    return { line: fitLine(piece), isJoined: [false, false], isOutline: true };
                }),
        );
}
