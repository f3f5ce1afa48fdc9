import { getCentroid } from '../../../drawing/shapes';
import { CHIN, FOREHEAD_TOP, SIDES } from '../landmarks';

/** The shares of a head's pitch and yaw that its features lose. */
const SHARES = { pitch: 0.7, yaw: 0.25 };
/** How far the axes lie in front of the ears. */
const AXIS_OFFSET = 22;

/** Returns the `landmarks` of a mesh, turned toward the viewer. Features that are seen from below look like a snout. */
export function turnToViewer({ landmarks, yaw }) {
    const tragi = SIDES.map(({ tragus }) => landmarks[tragus]);
    const center = { ...getCentroid(tragi), z: (tragi[0].z + tragi[1].z) / 2 - AXIS_OFFSET };
    const [top, chin] = [landmarks[FOREHEAD_TOP], landmarks[CHIN]];
    const pitch = SHARES.pitch * Math.atan2(chin.z - top.z, chin.y - top.y);
    const turn = (SHARES.yaw * yaw * Math.PI) / 180;
    const [turnCosine, turnSine, pitchCosine, pitchSine] = [turn, pitch].flatMap((angle) => [
        Math.cos(angle),
        Math.sin(angle),
    ]);
    return landmarks.map(({ x, y, z }) => ({
        x: center.x + (x - center.x) * turnCosine + (z - center.z) * turnSine,
        y: center.y + (y - center.y) * pitchCosine + (z - center.z) * pitchSine,
    }));
}
