// Lengths are in the space of pets/body/measureBody.js, where the eyes are 40 apart.
import { createRange, getMean, interpolateValues } from '../../../../../utilities/math/series';
import { getBounds } from '../../../../drawing/curves';
import { getCorners } from '../../../../photo/rects';

/** Of a whole pet, in its heights. */
const MIN_LEVEL_WIDTH = 1.05;
const CHEST_DEPTH = 120;
/** Of a dog from the side and from the front, and of a cat, whose tail leaves a gap too. */
const MIN_LEG_GAPS = { side: 0.1, front: 0.22, cat: 0.28 };
/** The body of a pet that faces the camera lies no farther beside its head. */
const MAX_UPRIGHT_OFFSET = 18;

/** A dog on the move has one or two paws down, so its lowest quarter has at most this share of the width of its middle. */
const MAX_MOVING_TAPER = 0.66;
/** The open eyes of many dogs, and of a distant cat, give as little. */
const MAX_CLOSED_EYE_EVIDENCE = 0.35;

function measureTaper({ left, top, right, bottom }, { isOnSubject }) {
    const measureCover = (shares) =>
        getMean(
            shares.flatMap((share) =>
                createRange(left, right, (right - left) / 20).map((x) =>
                    isOnSubject({ x, y: interpolateValues(top, bottom, share) }),
                ),
            ),
        );
    return measureCover([0.78, 0.87, 0.96]) / measureCover([0.38, 0.5, 0.62]);
}

/** Returns the share of the background in the rows through the legs. */
function measureLegGaps({ left, right, bottom }, { isOnSubject }) {
    const flags = [0.68, 0.76, 0.84].flatMap((share) => {
        const row = createRange(left, right, 4).map((x) => isOnSubject({ x, y: share * bottom }));
        return row.slice(row.indexOf(true), row.lastIndexOf(true) + 1);
    });
    return 1 - getMean(flags);
}

/** Returns the `posture` of body/postures.js for a `body`, and the sign of x on its `rumpSide`. */
export function readPosture({ pet, space, contours, edges }) {
    const ownRegion = pet.bodyRect ? [getCorners(pet.bodyRect).map(space.fromPicture)] : contours;
    const bounds = getBounds(ownRegion.flat());
    const { left, top, right, bottom } = bounds;
    const offset = (left + right) / 2;
    const chest = { x: 0, y: CHEST_DEPTH };
    const isShown = edges.isInPicture(chest) || !edges.isOnSubject(chest);
    const isLevel = right - left > MIN_LEVEL_WIDTH * (bottom - top);
    const gaps = measureLegGaps(bounds, edges);
    // A dog at rest mostly faces the camera, so a hidden face suggests motion.
    const isMoving = !pet.isCat && pet.isDistant && (pet.isGuessed || measureTaper(bounds, edges) < MAX_MOVING_TAPER);
    const conditions = {
        running: isMoving && isLevel,
        trotting: isMoving,
        standing:
            isShown && bottom > CHEST_DEPTH && gaps > MIN_LEG_GAPS[pet.isCat ? 'cat' : isLevel ? 'side' : 'front'],
        sleeping: isShown && isLevel && pet.isCat && !pet.isDistant && pet.eyeEvidence < MAX_CLOSED_EYE_EVIDENCE,
        lying: isShown && isLevel,
        upright: Math.abs(offset) < MAX_UPRIGHT_OFFSET && !pet.isGuessed,
        sitting: true,
    };
    return { posture: Object.keys(conditions).find((name) => conditions[name]), rumpSide: offset < 0 ? -1 : 1 };
}
