import { containsPoint } from '../../../../src/graphics/drawing/curves';
import { createEllipse } from '../../../../src/graphics/drawing/shapes';
import { arrangeBust } from '../../../../src/graphics/lineArt/anatomy/arrangeBust';
import { createFaceSpace } from '../../../../src/graphics/lineArt/featureKit/faceSpace';
import { createResults, SPACE } from '../cartoons/people/childSteps';

const FACE = createEllipse({ x: 0, y: 0 }, 42, 50);
const HAIR = createEllipse({ x: 10, y: -140 }, 75, 60);

function arrangePortrait(options) {
    const results = createResults({
        maturity: 1,
        addedContours: [HAIR, createEllipse({ x: -150, y: -60 }, 60, 60)],
        isHair: (point) => containsPoint([HAIR], point),
        isSkin: ({ x, y }) => Math.abs(x) < 25 && y > -50 && y < -10,
        ...options,
    });
    const space = createFaceSpace({ ...SPACE, origin: SPACE.toPicture({ x: 0, y: -95 }) });
    return arrangeBust({
        ...results,
        picture: { ...results.picture, canComplete: true, cutEdges: {} },
        portraits: [{ space, skullX: 0, hair: {}, skin: { contour: FACE }, contour: FACE.map(space.toPicture) }],
        hands: [],
    });
}

test.each([
    ['its own hair', { x: 75, y: -140 }, true],
    ['a shoulder', { x: -80, y: 10 }, true],
    ['a cushion behind it', { x: -150, y: -60 }, false],
])('gives a portrait %s at %j: %s', (_, point, expected) => {
    expect(containsPoint(arrangePortrait().silhouette, SPACE.toPicture(point))).toBe(expected);
});

test('redraws the clothes of a portrait with a covered neck', () => {
    expect(arrangePortrait({ isSkin: () => false })).toMatchObject({ isRedrawn: true });
});

test('traces the clothes of a portrait with a hat', () => {
    expect(arrangePortrait({ isHair: () => false })).toBeNull();
});
