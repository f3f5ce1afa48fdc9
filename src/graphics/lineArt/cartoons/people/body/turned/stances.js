// Somebody who walks, crouches or rides is seen from the side, heading right. Only the torso of such a stance leans,
// about the neck, so all angles are from straight down.
import { getRamp } from '../../../../../../utilities/math/series';
import { movePoint } from '../../../../../drawing/shapes';
import { createPlacer } from '../../../figure';

/**
 * The near and the far limb each list the angles of their two bones, and then that of the foot or the hand. Without
 * `arms`, the photo's are drawn.
 */
const createStance = (torsoAngle, legs, arms, hand = 'relaxed') => ({
    isTurned: true,
    torsoAngle,
    legs: legs.map(([thigh, shin, shoeAngle]) => ({ angles: [thigh, shin], toeSide: 1, shoeAngle })),
    arms,
    hand,
});

// prettier-ignore
export const TURNED_STANCES = {
    facing: createStance(0, [[-2, -4, 0], [7, 2, 0]]),
    walking: createStance(3, [[-10, -26, -20], [22, 8, 10]], [[-26, -10], [22, 48]]),
    running: createStance(13, [[-14, -88, -84], [58, 10, 14]], [[-62, 8], [42, 128]], 'fist'),
    kicking: createStance(-5, [[2, -14, -4], [52, 34, 22]], [[-58, -30], [52, 100]], 'spread'),
    lounging: createStance(-9, [[90, 84, 64], [110, 90, 70]], [[-16, -8, -24], [48, 132]]),
    crouching: createStance(18, [[76, -34, -4], [84, -22, 0]], [[2, 56, 44], [46, 72]]),
    kneeling: createStance(6, [[56, -90, -104], [62, -90, -104]], [[4, 44], [30, 122]]),
    crawling: createStance(74, [[-6, -92, -112], [20, -92, -112]], [[-2, 0, 30], [28, 20, 46]]),
    lifting: createStance(-3, [[-6, -8, 0], [10, 4, 0]], [[58, 122], [96, 142]]),
    carried: createStance(-2, [[70, -4, -20], [84, 14, -4]], [[4, 78], [52, 108]]),
    flying: createStance(30, [[-34, -78, -84], [8, -44, -50]], [[-100, -132], [70, 100]], 'spread'),
    pedaling: createStance(14, [[36, -4, -4], [80, 0, 4]], [[24, 74], [44, 78]], 'fist'),
    scooting: createStance(10, [[-18, -64, -56], [14, -4, 0]], [[22, 76], [40, 78]], 'fist'),
    riding: createStance(2, [[48, -2, 4]], [[14, 72], [-10, -6]], 'fist'),
    sledding: createStance(-6, [[104, 74, 56], [118, 78, 60]], [[18, 84], [58, 136]], 'fist'),
    skiing: createStance(16, [[26, -16, 0], [30, -10, 0]], [[-34, 44], [40, 90]], 'fist'),
    sliding: createStance(-4, [[62, 54, 44], [76, 52, 44]], [[-74, -136], [74, 136]], 'spread'),
};

export const isLevel = ({ torsoAngle }) => torsoAngle > 45;

/** Returns the function that moves a point of an upright torso to where it lies in a `stance`. */
export const createTorsoPlacer = ({ torsoAngle }) => createPlacer({ angle: torsoAngle });

/** Returns where a shoulder or a hip lies. Those of a level torso lie behind each other, not one above the other. */
export function locateJoint(stance, x, y) {
    const levelness = getRamp(stance.torsoAngle, 30, 70);
    const point = createTorsoPlacer(stance)({ x: x * (1 - levelness) + 0.3 * levelness * Math.abs(x), y });
    return movePoint(point, (levelness * x) / 3, 0);
}
