// Positions are in the space of a person: from between the shoulders, with a face of 100.
import { offsetPolyline, uniteContours } from '../../../../src/graphics/drawing/clipping';
import { indexRegion } from '../../../../src/graphics/drawing/clipRegion';
import { containsPoint, getDistance } from '../../../../src/graphics/drawing/curves';
import { createEllipse, createShape, positionShape } from '../../../../src/graphics/drawing/shapes';
import { NOSE_ROOT, SIDES } from '../../../../src/graphics/lineArt/faces/landmarks';
import { createFaceSpace } from '../../../../src/graphics/lineArt/featureKit/faceSpace';
import { createOutline, createRays } from '../../../../src/graphics/lineArt/featureKit/rays';
import { arrangePeople } from '../../../../src/graphics/lineArt/people/arrangePeople';
import { createSquare } from '../../../../src/graphics/photo/rects';

const [PICTURE_SIZE, MAP_SIZE, SCALE] = [2480, 248, 3];
const SPACE = createFaceSpace({ origin: { x: 1240, y: 600 }, down: { x: 0, y: 1 }, scale: SCALE });
const HEAD = { x: 0, y: -95 };

const createPair = (pairs) => [-1, 1].map((side) => positionShape(createShape(pairs), { x: 0, y: 0 }, side));

// prettier-ignore
export const ARMS = createPair([[65, 0], [130, 90], [190, 170]]);
// prettier-ignore
export const LEGS = createPair([[38, 210], [45, 350], [48, 480]]);
const FACE = createEllipse(HEAD, 42, 52);
const BODY = uniteContours([
    [createEllipse(HEAD, 46, 70)],
    offsetPolyline(
        [
            { x: 0, y: 20 },
            { x: 0, y: 170 },
        ],
        68,
    ),
    ...[...ARMS, ...LEGS].map((limb) => offsetPolyline(limb, 33)),
]);

/** Returns the pixel map whose channels are `getChannels(point)`. */
function createMap(getChannels) {
    const data = new Uint8Array(4 * MAP_SIZE ** 2);
    for (let pixel = 0; pixel < MAP_SIZE ** 2; pixel += 1) {
        const [x, y] = [pixel % MAP_SIZE, Math.floor(pixel / MAP_SIZE)].map(
            (value) => (value * PICTURE_SIZE) / MAP_SIZE,
        );
        data.set(getChannels(SPACE.fromPicture({ x, y })), 4 * pixel);
    }
    return { width: MAP_SIZE, height: MAP_SIZE, data };
}

function createFace(noseLength) {
    const landmarks = new Array(478).fill({ x: 0, y: 0, z: 0 });
    landmarks[NOSE_ROOT] = { x: 0, y: SCALE * noseLength, z: 0 };
    landmarks[SIDES[0].tragus] = { x: SCALE * 95, y: 0, z: 0 };
    return { landmarks, yaw: 0, bounds: createSquare(SPACE.toPicture(HEAD), 100 * SCALE) };
}

/**
 * Arranges a standing child in a gray shirt and trousers. Returns null if it is traced, or else the tests
 * `hasLine(x, y)` and `isInSilhouette(x, y)`. The silhouette also has the `addedContours`, and `held` is an accessory.
 */
export function arrangeChild({
    arms = ARMS,
    legs = LEGS,
    noseLength = 30,
    isSkin = () => false,
    getLightness = () => 128,
    addedContours = [],
    held = [],
} = {}) {
    const convertRegion = (region) => region.map((contour) => contour.map(SPACE.toPicture));
    const convertLimbs = (limbs) =>
        limbs.map((limb) => limb.map((joint) => ({ z: 0, isVisible: true, ...joint, ...SPACE.toPicture(joint) })));
    const nose = SPACE.toPicture(HEAD);
    const isOnHead = indexRegion([createEllipse(HEAD, 44, 66)]).containsPoint;
    const arrangement = arrangePeople({
        picture: {
            width: PICTURE_SIZE,
            height: PICTURE_SIZE,
            canComplete: true,
            cutEdges: {},
            silhouette: convertRegion(uniteContours([BODY, addedContours, held])),
            faces: [createFace(noseLength)],
            poses: [{ nose, faceSize: 100 * SCALE, arms: convertLimbs(arms), legs: convertLimbs(legs) }],
            accessories: convertRegion(held),
            furRegion: [],
            hands: [],
            animals: [],
        },
        size: { width: 800, height: 800 },
        portraits: [
            {
                space: createFaceSpace({ origin: nose, down: { x: 0, y: 1 }, scale: SCALE }),
                contour: FACE.map(SPACE.toPicture),
                head: { ...createOutline(createRays(60), createEllipse({ x: 0, y: 0 }, 42, 52)), folds: [] },
                hair: { center: { x: 0, y: 0 } },
            },
        ],
        hands: [],
        pets: [],
        partMap: createMap((point) => [0, isOnHead(point) ? 255 : 0, isSkin(point) ? 255 : 0]),
        planeMap: createMap((point) => [getLightness(point), 128, 128]),
    });
    if (!arrangement) {
        return null;
    }
    // The first stack is the outline of the pets.
    const [, { space, lines }] = arrangement.stacks;
    const points = lines.filter(({ isDetail }) => !isDetail).flatMap(({ line }) => line);
    return {
        hasLine: (x, y) => points.some((point) => getDistance(point, { x, y }) < 9),
        isInSilhouette: (x, y) => containsPoint(arrangement.silhouette, space.toPicture({ x, y })),
    };
}
