// The mesh does not fit a head that is seen squarely from the side. Such a face is drawn from a template, which is
// placed by the detector's keypoints and then fitted to the edge of the skin.
import { createRange, findBest, getMean, getMedian, getRamp } from '../../../utilities/math/series';
import { getDirection, getDistance, interpolateSpline } from '../../drawing/curves';
import { createArch, createEllipse, createShape, reverseCurve } from '../../drawing/shapes';
import { createFaceSpace } from '../featureKit/faceSpace';
import { readPatch } from '../featureKit/patch';
import { createOutline, createRays, moveOutward } from '../featureKit/rays';
import { drawBrow } from './features/brows';
import { drawEye } from './features/eyes';

// The template looks toward positive x.
// prettier-ignore
const FRONT = createShape([
    [25, -58], [30, -44], [33, -28], [31.5, -19], [37, -7], [42.5, 3], [41, 8], [35, 11.5], [37, 19], [34, 23], [35.5, 27],
    [32, 33], [32, 42], [26, 50],
]);
// prettier-ignore
const BACK = createShape([
    [8, 49], [-15, 38], [-28, 24], [-33, 10], [-40, 11], [-48, 2], [-52, -11], [-47, -20], [-38, -19], [-33, -10],
    [-26, -7], [-21, -13], [-17, -24], [-6, -34], [-5, -47], [6, -56],
]);
// prettier-ignore
const LINES = [
    [[-39, -12], [-44, -14], [-46, -8], [-41, 3]],
    [[31, 1], [28.5, 4.5], [30.5, 8]],
    [[34, 23], [27, 23], [20, 20]],
].map(createShape);
const NOSE = { x: 44, y: 3 };
const EAR = { x: -40, y: 3 };
const EYE = { x: 19, y: -17 };

const PATCH_SIZE = 200;
const RAY_COUNT = 120;
/** The mean of how much more like skin the inside of the FRONT is than its outside, below which no face is drawn. */
const MIN_FIT = 0.4;

/** Returns null unless both eyes lie between the nose and the far ear, as they do only in profile. */
function placeByKeypoints([leftEye, rightEye, nose, mouth, ...ears]) {
    const ear = findBest(ears, (candidate) => getDistance(candidate, nose)).item;
    const forward = getDirection(ear, nose);
    if ([leftEye, rightEye].some(({ x, y }) => (x - nose.x) * forward.x + (y - nose.y) * forward.y > 0)) {
        return null;
    }
    const direction = (mouth.y - nose.y) * forward.x > (mouth.x - nose.x) * forward.y ? 1 : -1;
    const down = { x: -direction * forward.y, y: direction * forward.x };
    const scale = getDistance(ear, nose) / getDistance(EAR, NOSE);
    const origin = createFaceSpace({ origin: nose, down, scale }).toPicture({ x: -direction * NOSE.x, y: -NOSE.y });
    return { direction, space: createFaceSpace({ origin, down, scale }) };
}

/** Returns `{ item, score }`, where `item` is the space within the patch in which `front` best bounds the skin. */
function fitFront(front, patch) {
    const [lightness, redness] = patch.getMedianColor(createEllipse({ x: 0, y: 8 }, 10, 10, 8));
    const getSkin = ({ x, y }) =>
        getRamp(
            Math.abs(patch.getLightness(x, y) - lightness) + 3 * Math.abs(patch.getRedness(x, y) - redness),
            0.45,
            0.15,
        );
    const [inside, outside] = [-2.5, 2.5].map((distance) => front.map((point) => moveOutward(point, distance)));
    const createSpace = ({ x, y, angle, scale }) =>
        createFaceSpace({ origin: { x, y }, down: { x: Math.sin(angle), y: Math.cos(angle) }, scale });
    function ratePose(pose) {
        const { toPicture: toPatch } = createSpace(pose);
        return getMean(inside.map((point, index) => getSkin(toPatch(point)) - getSkin(toPatch(outside[index]))));
    }
    const poses = createRange(-12, 12, 3).flatMap((x) =>
        createRange(-15, 15, 5).flatMap((y) =>
            createRange(-0.3, 0.3, 0.15).map((angle) => ({ x, y, angle, scale: 1 })),
        ),
    );
    let best = findBest(poses, ratePose);
    for (const [name, change] of Object.entries({ scale: 0.08, y: 2, angle: 0.06, x: 1.5 })) {
        const pose = best.item;
        best = findBest(
            [0, -change, change].map((offset) => ({ ...pose, [name]: pose[name] + offset })),
            ratePose,
        );
    }
    return { item: createSpace(best.item), score: best.score };
}

/** Looks for the arm of a pair of glasses: a thin, dark line from the eye to the top of the ear. */
function detectGlasses(getLightness) {
    const getDarkness = (x, y) => Math.min(getLightness(x, y - 2.5), getLightness(x, y + 2.5)) - getLightness(x, y);
    const rateArm = (y, slope) => getMedian(createRange(-26, 6, 4).map((x) => getDarkness(x, y + slope * x)));
    return createRange(-30, -8).some((y) => createRange(-0.3, 0.3, 0.1).some((slope) => rateArm(y, slope) > 0.08));
}

/** Returns a portrait of the face at the detector's `keypoints`, or null if it is not a clear profile. */
export function measureProfile(picture, { keypoints }, renderer) {
    const placement = placeByKeypoints(keypoints);
    if (!placement) {
        return null;
    }
    const { direction } = placement;
    const mirror = (points) => points.map(({ x, y }) => ({ x: direction * x, y }));
    const patch = readPatch(renderer, picture, placement.space, PATCH_SIZE);
    const { item: fit, score } = fitFront(mirror(FRONT), patch);
    if (score < MIN_FIT) {
        return null;
    }
    const [origin, below] = [0, 1].map((y) => placement.space.toPicture(fit.toPicture({ x: 0, y })));
    const space = createFaceSpace({ origin, down: getDirection(origin, below), scale: getDistance(origin, below) });
    const points = interpolateSpline(mirror([...BACK, ...FRONT]), 2, true);
    const head = createOutline(createRays(RAY_COUNT), direction > 0 ? points : reverseCurve(points));
    const hasGlasses = detectGlasses((x, y) => {
        const point = fit.toPicture({ x: direction * x, y });
        return patch.getLightness(point.x, point.y);
    });
    return { isTemplate: true, space, head, profileDirection: direction, hasGlasses };
}

export function drawProfile({ head, profileDirection: direction, hasGlasses }, pen) {
    const place = (dx, dy) => ({ x: direction * (EYE.x + dx), y: EYE.y + dy });
    const createLid = (sag) => createArch(place(4.5, 0), place(-7, 0.5), { sag, skew: -0.4, exponent: 0.8 });
    const eye = {
        direction: -direction,
        isOpen: true,
        upperLid: createLid(-3.8),
        lowerLid: createLid(2),
        iris: { x: place(1, 0).x, radius: 3.7, aspect: 0.7 },
    };
    const frames = hasGlasses ? [createEllipse(place(12, 1), 3.5, 11), [place(9, -6.5), place(-57, -2)]] : [];
    return {
        strokes: [
            { points: head.contour, width: pen.outlineWidth, isClosed: true },
            ...frames.map((points) => ({ points, width: pen.width, isClosed: points.length > 2 })),
        ],
        fills: [
            ...drawEye(eye, pen, {}),
            drawBrow({ points: createArch(place(8, -13), place(-10, -11), { sag: -2.2 }), thickness: 2.6 }, pen),
            ...LINES.map((points) =>
                pen.drawLine(
                    points.map(({ x, y }) => ({ x: direction * x, y })),
                    0.9,
                ),
            ),
        ],
    };
}
