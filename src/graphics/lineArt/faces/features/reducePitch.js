import { CHIN, FOREHEAD_TOP, SIDES } from '../landmarks';

/** The share of a head's pitch that its features lose. */
const PITCH_SHARE = 0.7;
/** How far the axis lies in front of the ears. */
const AXIS_OFFSET = 22;

/** Returns the `landmarks` of a mesh, tilted toward the viewer. Features that are seen from below look like a snout. */
export function reducePitch({ landmarks }) {
    const [left, right] = SIDES.map(({ tragus }) => landmarks[tragus]);
    const axis = { y: (left.y + right.y) / 2, z: (left.z + right.z) / 2 - AXIS_OFFSET };
    const [top, chin] = [landmarks[FOREHEAD_TOP], landmarks[CHIN]];
    const pitch = PITCH_SHARE * Math.atan2(chin.z - top.z, chin.y - top.y);
    const [cosine, sine] = [Math.cos(pitch), Math.sin(pitch)];
    return landmarks.map(({ x, y, z }) => ({ x, y: axis.y + (y - axis.y) * cosine + (z - axis.z) * sine }));
}
