import { getLineLength } from '../lines/line';
import { scoreLine } from '../lines/weighLines';
import { fitLine } from './fitLine';
import { joinEnds } from './lineLayout';
import { getClearance } from './placeMajorLines';

/** What a line that touches no other needs at Standard. */
const MIN_SCORE = 1.45;
const MIN_LENGTH = 26;
/** A line that starts from another, as a finger or a fold does, needs this share of that score and length. */
const JOINED_SHARE = 0.55;
const JOIN_REACH = 11;

/** Adds folds, seams and other details to `layout` where there is room. Returns strokes: `{ line, isJoined }`. */
export function placeMinorLines(layout, candidates, { scoreFactor, spacingFactor }) {
    function placePiece(piece, { weight, isCoarse }) {
        const merit = Math.min(
            (weight * scoreLine(piece)) / (scoreFactor * MIN_SCORE),
            getLineLength(piece) / (spacingFactor * MIN_LENGTH * (isCoarse ? 2 : 1)),
        );
        if (merit < JOINED_SHARE) {
            return [];
        }
        const line = fitLine(piece);
        const targets = [0, 1].map((side) => layout.findTarget(line, side, JOIN_REACH + 0.08 * getLineLength(line)));
        if (merit < 1 && !targets.some(Boolean)) {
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
                .flatMap((piece) => placePiece(piece, candidate)),
        );
}
