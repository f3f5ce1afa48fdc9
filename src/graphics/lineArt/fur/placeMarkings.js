import { joinEnds } from '../layout/lineLayout';
import { getLineLength } from '../lines/line';
import { MIN_MARKING_LENGTH } from './traceMarkings';

/** At Standard. */
const MIN_SCORE = 0.2;
const SALIENCE = 0.22;
// In working pixels.
const CLEARANCE = 12;
const REACH = 70;

function placeMarking(layout, points) {
    const line = points.map(({ x, y }) => ({ x, y, salience: SALIENCE }));
    layout.addLine(line);
    const targets = [0, 1].map((end) => layout.findTarget(line, end, REACH, 1.5));
    return { ...joinEnds(line, targets), isSoft: true };
}

/** Adds the markings that double no line to `layout`, and returns them as strokes. */
export function placeMarkings(layout, { markings }, { scoreFactor }) {
    return markings
        .filter(({ score }) => score > MIN_SCORE * scoreFactor ** 0.3)
        .flatMap(({ line }) =>
            layout
                .cutLine(line, CLEARANCE)
                .filter((piece) => getLineLength(piece) > MIN_MARKING_LENGTH)
                .map((piece) => placeMarking(layout, piece)),
        );
}
