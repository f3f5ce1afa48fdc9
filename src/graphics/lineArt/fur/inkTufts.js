import { createRange, interpolateValues } from '../../../utilities/math/series';
import { getDirection, getLength, resampleCurve } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { outlineStroke } from '../../drawing/taperStroke';
import { getMeanSalience } from '../lines/line';
import { toPictureUnits } from '../workingPixels';
import { frayInnerLine } from './frayLine';
import { getAlignment } from './growth';

/** A line turns by more than this cosine at the tip and at the notch of a lock. */
const MAX_CORNER_COSINE = -0.35;
const END_WIDTH_SHARES = { blunt: 1, corner: 0.45, tip: 0.1 };
/** In line widths: the length over which a stroke narrows to an end, and by which a tip runs past its corner. */
const TAPER_LENGTH = 6;
const OVERSHOOT = 2;
/** In picture units. */
const POINT_SPACING = 10;

function splitAtTips(points) {
    const pieces = [[points[0]]];
    for (let index = 1; index < points.length; index += 1) {
        const [previous, point, next] = [points[index - 1], points[index], points[index + 1]];
        pieces[pieces.length - 1].push(point);
        if (next && getAlignment(getDirection(previous, point), getDirection(point, next)) < MAX_CORNER_COSINE) {
            pieces.push([point]);
        }
    }
    return pieces;
}

/** Each of the two `ends` is 'blunt', 'corner' or 'tip'. A tip runs on and ends in a point. */
function inkPiece(piece, width, ends) {
    const points = resampleCurve(piece, POINT_SPACING);
    for (const end of [ends[1], ends[0]]) {
        const last = points[points.length - 1];
        const { x, y } = getDirection(points[points.length - 2], last);
        const distances = end === 'tip' ? createRange(POINT_SPACING, OVERSHOOT * width, POINT_SPACING) : [];
        points.push(...distances.map((distance) => movePoint(last, distance * x, distance * y)));
        points.reverse();
    }
    function getWidth(end, stepCount) {
        const ramp = Math.min(1, (stepCount * POINT_SPACING) / (TAPER_LENGTH * width));
        return width * interpolateValues(END_WIDTH_SHARES[end], 1, ramp * (2 - ramp));
    }
    const widths = points.map((_, index) =>
        Math.min(getWidth(ends[0], index), getWidth(ends[1], points.length - 1 - index)),
    );
    return [outlineStroke(points, widths)];
}

/**
 * Returns the fills of a frayed line in picture units, with one brush stroke for each side of a lock. `isJoined` tells
 * which of its two ends stay blunt.
 */
function inkTufts(points, width, isJoined = [true, true]) {
    const pieces = splitAtTips(points);
    const lengths = pieces.map((piece) => getLength(piece));
    return pieces.map((piece, index) => {
        const ends = [lengths[index - 1], lengths[index + 1]].map((neighborLength, side) => {
            if (neighborLength === undefined) {
                return isJoined[side] ? 'blunt' : 'tip';
            }
            return lengths[index] > neighborLength ? 'tip' : 'corner';
        });
        return inkPiece(piece, width, ends);
    });
}

/** Returns the ink of a `stroke` among `strokes` if a pet's long coat frays it, or else null. */
export function inkFurLine(stroke, strokes, results, { crease, outline }) {
    const { line, isJoined, furSide } = stroke;
    const listEnds = () => strokes.flatMap((other) => [other.line[0], other.line[other.line.length - 1]]);
    const frayed = furSide && (results.coat === 'long' || stroke.isPatch) && frayInnerLine(stroke, listEnds(), results);
    if (!frayed) {
        return null;
    }
    const points = toPictureUnits(frayed, results.size);
    const width = interpolateValues(crease, outline, Math.min(1, 1.2 * getMeanSalience(line)));
    return { strokes: [], fills: inkTufts(points, width, isJoined) };
}

/**
 * Returns the silhouette's `ink` with pointed locks, if the `coat` is long. A thin stroke under them keeps it closed.
 */
export function sharpenTufts(ink, coat) {
    if (coat !== 'long') {
        return ink;
    }
    return {
        strokes: ink.strokes.map((stroke) => ({ ...stroke, width: END_WIDTH_SHARES.corner * stroke.width })),
        fills: ink.strokes.flatMap(({ points, width, isClosed }) =>
            inkTufts(isClosed ? [...points, points[0]] : points, width),
        ),
    };
}
