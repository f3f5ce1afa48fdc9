// Lengths are in the space of pets/body/measureBody.js, where the eyes are 40 apart.
import { createRange, getMean } from '../../../../../utilities/math/series';
import { getBounds } from '../../../../drawing/curves';
import { getCorners } from '../../../../photo/rects';

/** Of a whole pet, in its heights. */
const MIN_LEVEL_WIDTH = 1.05;
const CHEST_DEPTH = 120;
/** Of a dog from the side and from the front, and of a cat, whose tail leaves a gap too. */
const MIN_LEG_GAPS = { side: 0.1, front: 0.22, cat: 0.28 };
/** The body of a pet that faces the camera lies no farther beside its head. */
const MAX_UPRIGHT_OFFSET = 18;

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
    const conditions = {
        standing:
            isShown && bottom > CHEST_DEPTH && gaps > MIN_LEG_GAPS[pet.isCat ? 'cat' : isLevel ? 'side' : 'front'],
        lying: isShown && isLevel,
        upright: Math.abs(offset) < MAX_UPRIGHT_OFFSET && !pet.isGuessed,
        sitting: true,
    };
    return { posture: Object.keys(conditions).find((name) => conditions[name]), rumpSide: offset < 0 ? -1 : 1 };
}
