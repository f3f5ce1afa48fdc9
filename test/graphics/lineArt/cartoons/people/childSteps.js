// Positions are in the space of a person: from between the shoulders, with a face of 100.
import { offsetPolyline, uniteContours } from '../../../../../src/graphics/drawing/clipping';
import { indexRegion } from '../../../../../src/graphics/drawing/clipRegion';
import { getSignedArea } from '../../../../../src/graphics/drawing/curves';
import { createEllipse, createShape, positionShape } from '../../../../../src/graphics/drawing/shapes';
import { createFaceSpace } from '../../../../../src/graphics/lineArt/featureKit/faceSpace';
import { createSquare } from '../../../../../src/graphics/photo/rects';

const [PICTURE_SIZE, MAP_SIZE, SCALE] = [2480, 248, 3];
export const SPACE = createFaceSpace({ origin: { x: 1240, y: 600 }, down: { x: 0, y: 1 }, scale: SCALE });
const HEAD = { x: 0, y: -95 };
// prettier-ignore
const KEYPOINTS = createShape([[-20, -18], [20, -18], [0, 5], [0, 25], [-45, 0], [45, 0]]);

const createPair = (pairs) => [-1, 1].map((side) => positionShape(createShape(pairs), { x: 0, y: 0 }, side));

// prettier-ignore
const ARMS = createPair([[65, 0], [130, 90], [190, 170]]);
// prettier-ignore
const LEGS = createPair([[38, 210], [45, 350], [48, 480]]);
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

/** Renders nothing, and reads every image as black. */
export const BLANK_RENDERER = {
    resizeImage: () => null,
    runShader: () => null,
    blurImage: () => null,
    readPixelMap: () => ({ width: 0, height: 0, data: [] }),
};

export const countShapes = ({ silhouette }) => silhouette.filter((contour) => getSignedArea(contour) > 0).length;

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

function createFace({ isUpsideDown, ...center }) {
    const sign = isUpsideDown ? -1 : 1;
    return {
        bounds: createSquare(SPACE.toPicture(center), 100 * SCALE),
        keypoints: positionShape(KEYPOINTS, center, sign, sign).map(SPACE.toPicture),
        presenceLogit: -1,
    };
}

/**
 * Returns the results of the stages for a standing child in a gray shirt and trousers. The silhouette also has the
 * `addedContours` and the `accessories`, and there are more faces at `otherHeads`.
 */
export function createResults({
    arms = ARMS,
    legs = LEGS,
    maturity = 0.45,
    femininity = 0.2,
    pixelCount = 300,
    looks = [],
    garments = {},
    classes = {},
    prop = null,
    otherHeads = [],
    animals = [],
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
        ...createFace(center),
        maturity: center.maturity ?? maturity,
        femininity,
        pixelCount,
        garments: { dress: 0, ...garments },
    }));
    const isOnHead = indexRegion([HEAD, ...otherHeads].map((center) => createEllipse(center, 46, 70))).containsPoint;
    const silhouette = convertRegion(uniteContours([BODY, addedContours, accessories]));
    return {
        picture: {
            width: PICTURE_SIZE,
            height: bottom ? SPACE.toPicture({ x: 0, y: bottom }).y : PICTURE_SIZE,
            looks,
            prop,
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
            animals,
        },
        size: { width: 800, height: 800 },
        pets: [],
        isInSilhouette: indexRegion(silhouette).containsPoint,
        partMap: createMap((point) => [isHair(point), isOnHead(point), isSkin(point)].map((flag) => (flag ? 255 : 0))),
        planeMap: createMap((point) => [getLightness(point), 128, 128]),
        textureMap: createMap(() => [128, 128, 0]),
    };
}
