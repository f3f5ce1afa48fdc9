// Lengths are in the face space of a portrait.
import { createRange } from '../../../../utilities/math/series';
import { movePoint, reverseCurve } from '../../../drawing/shapes';
import { createCurve, createLayer, NO_LAYER } from '../../anatomy/layers';

/** In radians from straight up. */
const BEARINGS = [-0.5, -0.25, 0, 0.25, 0.5];
const RADII = createRange(48, 92, 2);
const WIDTH = 9;

/** Returns the Layer of a headband, which shows as a strip of cloth across the hair whose contour is `cap`. */
export function drawHeadband(cap, { skullX }, { isCloth, isAccessory }) {
    const crossesCloth = (bearing) =>
        RADII.map((radius) =>
            movePoint({ x: skullX, y: 0 }, radius * Math.sin(bearing), -radius * Math.cos(bearing)),
        ).filter((point) => isCloth(point) && isAccessory(point)).length > 1;
    if (BEARINGS.filter(crossesCloth).length < 3) {
        return NO_LAYER;
    }
    const crown = cap.filter(({ y }, index) => y < -34 && index % 4 === 0);
    const outer = crown.map((point) => movePoint(point, 0, -1));
    const inner = crown.map((point, index) =>
        movePoint(point, 0, WIDTH * (0.8 + 0.2 * Math.sin((Math.PI * index) / crown.length))),
    );
    return createLayer([...createCurve(outer), ...reverseCurve(createCurve(inner))]);
}
