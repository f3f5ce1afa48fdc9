import * as fc from 'fast-check';
import { LANDMARK_COUNT, NOSE_ROOT, NOSE_TIP, SIDES } from '../../../../src/graphics/lineArt/faces/landmarks';
import { turnPose } from '../../../../src/graphics/lineArt/faces/measuring/turnPose';
import { createFaceSpace } from '../../../../src/graphics/lineArt/featureKit/faceSpace';
import { readParts } from '../../../../src/graphics/lineArt/featureKit/readParts';
import { renderer } from '../../../support/lineArtSteps';
import { paintImage } from '../../../support/paintImage';

const SIZE = { width: 300, height: 300 };
const SPACE = createFaceSpace({ origin: { x: 150, y: 150 }, down: { x: 0, y: 1 }, scale: 1 });
const [LEFT, RIGHT] = SIDES;
/** Seen from the front. */
const POINTS = {
    [NOSE_ROOT]: { x: 0, z: -35 },
    [NOSE_TIP]: { x: 0, z: -50 },
    [LEFT.eyeCorner]: { x: -26, z: -20 },
    [LEFT.tragus]: { x: -42, z: 0 },
    [RIGHT.tragus]: { x: 42, z: 0 },
};

function createPose(yaw) {
    const [cosine, sine] = [Math.cos, Math.sin].map((getValue) => getValue((yaw * Math.PI) / 180));
    const landmarks = Array.from({ length: LANDMARK_COUNT }, (_, index) => {
        const { x, z } = POINTS[index] ?? { x: 0, z: 0 };
        return { x: x * cosine - z * sine, y: 0, z: x * sine + z * cosine };
    });
    return { space: SPACE, landmarks, yaw };
}

test('turns the landmarks back to the front from any yaw', () => {
    fc.assert(
        fc.property(fc.integer({ min: -42, max: 42 }), (yaw) => {
            const { landmarks } = turnPose(createPose(yaw));

            expect([NOSE_TIP, LEFT.eyeCorner].map((index) => landmarks[index].x)).toEqual(
                [0, -26].map((x) => expect.closeTo(x)),
            );
        }),
        { seed: 12, numRuns: 20 },
    );
});

test.each([
    [30, LEFT],
    [-30, RIGHT],
])('maps both ears to the near one at a yaw of %s', (yaw, { tragus }) => {
    const pose = createPose(yaw);
    const expected = expect.closeTo(SPACE.toPicture(pose.landmarks[tragus]).x);

    const { toPicture } = turnPose(pose).photoSpace;

    expect([-42, 42].map((x) => toPicture({ x, y: 0 }).x)).toEqual([expected, expected]);
});

test.each([20, 46, 70])('shows on both sides the pixels to which x = %s maps', (x) => {
    const { photoSpace } = turnPose(createPose(30));
    const center = photoSpace.toPicture({ x, y: 0 });
    const parts = paintImage({ ...SIZE, background: 'black' }, [{ color: 'red', circle: [center.x, center.y, 6] }]);

    const { getHair } = readParts(renderer, { ...SIZE, parts }, photoSpace, 200);

    expect([-x, 0, x].map((column) => getHair(column, 0))).toEqual([1, 0, 1]);
});
