import { getRamp } from '../../../../../utilities/math/series';
import { SIDES } from '../../../faces/landmarks';
import { detectEars } from '../../../faces/measuring/detectEars';
import { readMeshPose } from '../../../faces/measuring/estimatePose';
import { measureBrows } from '../../../faces/measuring/measureBrows';
import { measureMouthColors } from '../../../faces/measuring/measureMouthColors';
import { createStockHairdo } from '../hair/hairdo';
import { poseMesh } from './poseMesh';
import { readHairdo } from './readHairdo';
import { shapeHead } from './shapeHead';
import { summarizeHair } from './summarizeHair';
import { traceHair } from './traceHair';

/** The mesh of a narrower face, in pixels of the photo, mostly repeats the model's average. */
const MIN_PIXEL_COUNT = 48;
/** See fitLandmarks.js. */
const MIN_PRESENCE_LOGIT = 9;
/** The pixels of a profile do not show these. */
const USUAL_TRAITS = { brows: { thickness: 4, strength: 0.5 }, teethShare: 1 };

export const isClearFace = ({ pixelCount, detectedFace }, face) =>
    Boolean(face) && pixelCount >= MIN_PIXEL_COUNT && detectedFace.presenceLogit >= MIN_PRESENCE_LOGIT;

/**
 * Returns the portrait of a `person` of measureGroup.js with a clear `face` of readFace.js. It has the
 * `mesh` as it is drawn, the `head` of shapeHead.js, the `hairdo` of hair/hairdo.js, the `brows` of measureBrows.js and
 * the `teethShare` of measureMouthColors.js.
 */
export function readPortrait(person, face, heads, results) {
    const { maturity, detectedFace, hairstyle } = person;
    const youth = getRamp(maturity, 0.95, 0.1);
    const mesh = {
        ...poseMesh(face.profileDirection ? readMeshPose(detectedFace) : face, youth),
        youth,
        visibleSides: SIDES,
    };
    if (face.profileDirection) {
        return { ...USUAL_TRAITS, mesh, head: shapeHead(mesh, [], maturity), hairdo: createStockHairdo(hairstyle) };
    }
    const earFits = detectEars(face);
    const trace = traceHair(shapeHead(face, earFits, maturity), face, heads, results);
    return {
        mesh,
        head: shapeHead(mesh, earFits, maturity),
        hairdo: readHairdo({ ...summarizeHair(trace), earSides: earFits.map(({ side }) => side.direction) }, person),
        brows: measureBrows(face),
        teethShare: measureMouthColors(face).teethShare,
    };
}
