import { containsPoint, getBounds, resampleCurve } from '../../../../src/graphics/drawing/curves';
import { createShape } from '../../../../src/graphics/drawing/shapes';
import { SIDES } from '../../../../src/graphics/lineArt/faces/landmarks';
import { completeEars } from '../../../../src/graphics/lineArt/faces/measuring/detectEars';
import { hasLongHair } from '../../../../src/graphics/lineArt/faces/measuring/measureHair';
import { roundHairline } from '../../../../src/graphics/lineArt/faces/outline/hairline';

const landmarks = Object.fromEntries(SIDES.map(({ tragus, direction }) => [tragus, { x: 42 * direction, y: 0 }]));

test.each([true, false])('a turned head has long hair if the unturned one has: %s', (isLong) => {
    const createFace = (hasHair) => ({ visibleSides: SIDES, landmarks, parts: { getHair: () => Number(hasHair) } });

    expect(hasLongHair({ ...createFace(!isLong), unturnedFace: createFace(isLong) })).toBe(isLong);
});

describe('the ears of a redrawn head', () => {
    /** The face is 84 wide, and its skin goes on to `skinRight`. */
    function fitEars({ yaw = 0, skinRight = 42, isHair = () => false } = {}) {
        const isSkin = (x, y) => Math.abs(x) < 42 || (x > 0 && x < skinRight && Math.abs(y) < 16);
        const parts = { getFace: (x, y) => Number(isSkin(x, y)), getHair: (x) => Number(isHair(x)) };
        return completeEars({ visibleSides: SIDES, yaw, landmarks, parts });
    }

    const listDirections = (ears) => ears.map(({ side }) => side.direction);

    test('are added where the photo is too blurred to show them', () => {
        expect(listDirections(fitEars())).toEqual([-1, 1]);
    });

    test('stay under hair', () => {
        expect(listDirections(fitEars({ isHair: (x) => x > 42 }))).toEqual([-1]);
    });

    test('stay behind the cheek of a turned head', () => {
        expect(listDirections(fitEars({ yaw: 30 }))).toEqual([-1]);
    });

    test('stand out no more than usual beside a patch of skin', () => {
        expect(fitEars({ skinRight: 72 }).map(({ reach }) => reach)).toEqual([15, 15]);
    });
});

describe('a rounded hairline', () => {
    // prettier-ignore
    const square = resampleCurve(createShape([[-40, 0], [-40, -55], [40, -55], [40, 0]]), 2);

    test('has no corners', () => {
        expect(containsPoint([roundHairline(square)], { x: 34, y: -48 })).toBe(false);
    });

    test('keeps the height of the forehead', () => {
        expect(getBounds(roundHairline(square)).top).toBeCloseTo(-55, 0);
    });
});
