import { getRamp, interpolateValues } from '../../utilities/math/series';
import { taperStroke } from '../drawing/taperStroke';
import { getMeanSalience } from './lines/line';

/** The saliences at which a line has the width of a crease and of an outline. */
const SALIENCE_RANGE = [0.28, 0.75];
/** A free end narrows over this many points, to this share of its width. */
const TAPER = { pointCount: 10, tipShare: 0.3 };

/**
 * Returns the strokes of a line, which is wider the more salient it is. `isJoined` tells, for its start and
 * its end, which meet another line. The others taper.
 */
export function inkLine({ line, isJoined }, points, { crease, outline }) {
    const weight = getRamp(getMeanSalience(line), ...SALIENCE_RANGE);
    const lastIndex = line.length - 1;
    const strokes = [];
    for (let index = 1; index <= lastIndex; index += 1) {
        const endDistance = Math.min(isJoined[0] ? Infinity : index - 1, isJoined[1] ? Infinity : lastIndex - index);
        const taper = Math.min(1, TAPER.tipShare + endDistance / TAPER.pointCount);
        const width = Math.ceil(taper * interpolateValues(crease, outline, weight));
        if (width !== strokes[strokes.length - 1]?.width) {
            strokes.push({ points: [points[index - 1]], width, isClosed: false });
        }
        strokes[strokes.length - 1].points.push(points[index]);
    }
    return strokes;
}

/** Returns the fill of a crease or a strand, which tapers from its middle or from the line that it starts at. */
export function inkFineLine({ isJoined }, points, { crease }) {
    const [startTaper, endTaper] = isJoined.map((isEndJoined) => (isEndJoined ? 0 : 0.45));
    return [taperStroke(points, crease, { startTaper, endTaper })];
}
