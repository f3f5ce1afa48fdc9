import { getLineLength } from '../lines/line';
import { scoreLine } from '../lines/weighLines';
import { fitLine, splitAtCorners } from './fitLine';
import { joinEnds } from './lineLayout';
import { getClearance } from './placeMajorLines';

/** What a line that touches no other needs at Standard. */
const MIN_SCORE = 1.5;
const MIN_LENGTH = 26;
/** A line that starts from another, as a finger or a fold does, needs this share of that score and length. */
const JOINED_SHARE = 0.62;

/** Adds folds, seams and other details to `layout` where there is room. Returns strokes: `{ line, isJoined }`. */
export function placeMinorLines(layout, candidates, { scoreFactor, spacingFactor, looseness }) {
    function placePiece(piece, { weight, isCoarse }) {
        const merit = Math.min(
            (weight * scoreLine(piece)) / (scoreFactor * MIN_SCORE),
            getLineLength(piece) / (spacingFactor * MIN_LENGTH * Math.max(isCoarse ? 1.8 : 1, looseness)),
        );
        if (merit < JOINED_SHARE) {
            return [];
        }
        const line = fitLine(piece, 1.25 * looseness);
        const targets = [0, 1].map((side) =>
            layout.findTarget(line, side, Math.min(26, 7 + 0.16 * getLineLength(line)) / looseness),
        );
        if (
            merit < 1 &&
            !targets.some((target) => target && (!target.line || target.line.length > Math.max(30, line.length)))
        ) {
            return [];
        }
        layout.addLine(line);
        return joinEnds(line, targets);
    }

    return candidates
        .filter(({ score, weight }) => score * weight > JOINED_SHARE * scoreFactor * MIN_SCORE)
        .flatMap((candidate) =>
            layout
                .cutLine(candidate.line, spacingFactor * getClearance(candidate))
                .flatMap(splitAtCorners)
                .flatMap((piece) => placePiece(piece, candidate)),
        );
}
