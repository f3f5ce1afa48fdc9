import { intersectInk } from '../../drawing/clipping';
import { getBounds } from '../../drawing/curves';
import { mergeInk } from '../../drawing/drawing';
import { mapInkToPicture } from '../featureKit/faceSpace';
import { createPen } from '../featureKit/pen';
import { drawEyes } from './eyes';
import { drawLips } from './lips';
import { drawMuzzleFold } from './muzzle';
import { drawNose } from './nose';
import { drawOpenMouth } from './openMouth';
import { drawWhiskerRoots, drawWhiskers } from './whiskers';

export { measurePets } from './measurePets';

const drawMarkings = ({ markings }, pen) => ({
    strokes: markings.map((points) => ({ points, width: 0.7 * pen.width, isClosed: true })),
    fills: [],
});

function drawPet(head, style) {
    const pen = createPen(head.space.scale, style);
    const drawMouth = head.mouth.tongue ? drawOpenMouth : drawLips;
    const faceInk = mergeInk(
        [drawEyes, drawNose, drawMouth, drawMuzzleFold, drawWhiskerRoots].map((drawFeature) => drawFeature(head, pen)),
    );
    const [face, markings, whiskers] = [faceInk, drawMarkings(head, pen), drawWhiskers(head, pen)].map((ink) =>
        mapInkToPicture(ink, head.space),
    );
    return mergeInk([intersectInk(face, head.subjectRegion), markings, intersectInk(whiskers, head.pictureRegion)]);
}

/** Returns `{ ink, clearContours, faceBounds }` for the result of measurePets. */
export function drawPets(heads, style) {
    return {
        ink: mergeInk(heads.map((head) => drawPet(head, style))),
        clearContours: heads.flatMap(({ clearContours }) => clearContours),
        faceBounds: heads.map(({ clearContours }) => getBounds(clearContours.flat())),
    };
}
