// Positions are in the space of a person: from between the shoulders, with a face of 100.
import { offsetPolyline, uniteContours } from '../../../../src/graphics/drawing/clipping';
import { indexRegion } from '../../../../src/graphics/drawing/clipRegion';
import { createEllipse, createShape, positionShape } from '../../../../src/graphics/drawing/shapes';
import { NOSE_ROOT, SIDES } from '../../../../src/graphics/lineArt/faces/landmarks';
import { createFaceSpace } from '../../../../src/graphics/lineArt/featureKit/faceSpace';
import { createOutline, createRays } from '../../../../src/graphics/lineArt/featureKit/rays';
import { createSquare, getCenter } from '../../../../src/graphics/photo/rects';

const [PICTURE_SIZE, MAP_SIZE, SCALE] = [2480, 248, 3];
export const SPACE = createFaceSpace({ origin: { x: 1240, y: 600 }, down: { x: 0, y: 1 }, scale: SCALE });
const HEAD = { x: 0, y: -95 };

const createPair = (pairs) => [-1, 1].map((side) => positionShape(createShape(pairs), { x: 0, y: 0 }, side));

// prettier-ignore
export const ARMS = createPair([[65, 0], [130, 90], [190, 170]]);
// prettier-ignore
export const LEGS = createPair([[38, 210], [45, 350], [48, 480]]);
export const ADULT = {
    noseLength: 40,
    youth: 0,
    legs: LEGS.map(([hip, ...joints]) => [{ ...hip, y: 270 }, ...joints]),
};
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

function createFace(center, noseLength) {
    const landmarks = new Array(478).fill({ x: 0, y: 0, z: 0 });
    landmarks[NOSE_ROOT] = { x: 0, y: SCALE * noseLength, z: 0 };
    landmarks[SIDES[0].tragus] = { x: SCALE * 95, y: 0, z: 0 };
    return { landmarks, yaw: 0, bounds: createSquare(SPACE.toPicture(center), 100 * SCALE) };
}

function createPortrait(detectedFace, { youth, hair, eyes }) {
    const space = createFaceSpace({ origin: getCenter(detectedFace.bounds), down: { x: 0, y: 1 }, scale: SCALE });
    const skin = createOutline(createRays(60), createEllipse({ x: 0, y: 0 }, 42, 52));
    const portrait = {
        space,
        photoSpace: space,
        skin,
        youth,
        eyes,
        skullX: 0,
        contour: skin.contour.map(space.toPicture),
        head: { ...skin, folds: [] },
        hair: { center: { x: 0, y: 0 }, ...hair },
    };
    return { ...portrait, detectedFace, redrawFace: () => portrait };
}

/**
 * Returns the results of the stages for a standing child in a gray shirt and trousers. The silhouette also has the
 * `addedContours` and the `accessories`, and there are more faces at `otherHeads`.
 */
export function createResults({
    arms = ARMS,
    legs = LEGS,
    noseLength = 20,
    youth = 0.5,
    hair,
    eyes = [],
    garments = {},
    classes = {},
    otherHeads = [],
    isSkin = () => false,
    isHair = () => false,
    getLightness = () => 128,
    addedContours = [],
    accessories = [],
    bottom,
} = {}) {
    const convertRegion = (region) => region.map((contour) => contour.map(SPACE.toPicture));
    const convertLimbs = (limbs) =>
        limbs.map((limb) => limb.map((joint) => ({ z: 0, isVisible: true, ...joint, ...SPACE.toPicture(joint) })));
    const faces = [HEAD, ...otherHeads].map((center) => ({
        ...createFace(center, noseLength),
        garments: { dress: 0, ...garments },
    }));
    const isOnHead = indexRegion([HEAD, ...otherHeads].map((center) => createEllipse(center, 46, 70))).containsPoint;
    const silhouette = convertRegion(uniteContours([BODY, addedContours, accessories]));
    return {
        picture: {
            width: PICTURE_SIZE,
            height: bottom ? SPACE.toPicture({ x: 0, y: bottom }).y : PICTURE_SIZE,
            image: { width: () => PICTURE_SIZE },
            canComplete: true,
            cutEdges: { bottom: Boolean(bottom) },
            silhouette,
            faces,
            classes: { dress: 0, ...classes },
            poses: [
                {
                    nose: SPACE.toPicture(HEAD),
                    faceSize: 100 * SCALE,
                    arms: convertLimbs(arms),
                    legs: convertLimbs(legs),
                },
            ],
            accessories: convertRegion(accessories),
            furRegion: [],
            hands: [],
            pets: [],
            animals: [],
        },
        size: { width: 800, height: 800 },
        portraits: faces.map((face) => createPortrait(face, { youth, hair, eyes })),
        pets: [],
        isInSilhouette: indexRegion(silhouette).containsPoint,
        partMap: createMap((point) => [isHair(point), isOnHead(point), isSkin(point)].map((flag) => (flag ? 255 : 0))),
        planeMap: createMap((point) => [getLightness(point), 128, 128]),
        textureMap: createMap(() => [128, 128, 0]),
    };
}
