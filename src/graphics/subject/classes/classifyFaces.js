import { createRange, getRamp, interpolateValues } from '../../../utilities/math/series';
import { findSharpestLayer } from '../../photo/layers';
import { createSquare, getCenter } from '../../photo/rects';
import { getRollDegrees } from '../faceKeypoints';
import { selectForegroundFaces } from '../findFaces';
import { sumGroups } from './classifyRect';

const INPUT_SIZE = { width: 224, height: 224 };
/** In face sizes. */
const VIEW_SIZE = 1.4;
/** The model's first class is the age of 1. */
const AGE_GROUPS = { baby: createRange(0, 2), adult: createRange(16, 99), senior: createRange(54, 99) };
/** A larger group is traced, and needs no ages. */
const MAX_FACE_COUNT = 6;
const UNKNOWN_FEMININITY = 0.5;

/** The faces of a crowd and in the background are not. */
export const isClassified = (face) => 'maturity' in face;

export const isBaby = ({ maturity }) => maturity < 0.2;

export const isChild = ({ maturity }) => maturity < 0.7;

/** The model takes any unclear face for an adult's, so a small or a hidden one needs more evidence. */
function estimateMaturity({ baby, adult }, pixelCount) {
    const sharpness = getRamp(pixelCount, 50, 150);
    const minAdult = pixelCount === 0 ? 0.94 : interpolateValues(0.92, 0.62, getRamp(pixelCount, 90, 150));
    const asChild = 0.42 - 0.42 * getRamp(baby, 0.05, 0.95) + (0.12 + 0.2 * sharpness) * adult;
    return interpolateValues(asChild, 1, getRamp(adult, minAdult, interpolateValues(minAdult, 1, 0.8)));
}

async function classifyFace(runner, layers, { bounds, keypoints, isGuessed }) {
    const rect = createSquare(getCenter(bounds), VIEW_SIZE * bounds.width);
    const view = { rect, size: INPUT_SIZE, angle: getRollDegrees(keypoints) };
    const layer = findSharpestLayer(layers, bounds);
    const { ageProbabilities, masculinity } = await runner.runModel('faceClassifier', [runner.readLayer(layer, view)]);
    const ageGroups = sumGroups(AGE_GROUPS, ageProbabilities);
    const pixelCount = isGuessed ? 0 : (bounds.width * layer.image.width()) / layer.rect.width;
    return {
        pixelCount,
        maturity: estimateMaturity(ageGroups, pixelCount),
        adultProbability: ageGroups.adult,
        isSenior: ageGroups.senior > 0.45,
        femininity: isGuessed ? UNKNOWN_FEMININITY : 1 - masculinity[0],
    };
}

/**
 * Resolves to `faces`. Each that `isClassified` has its width as a `pixelCount`, which is 0 if it is hidden, its
 * `femininity` and its `adultProbability` (0-1), whether it `isSenior`, and its `maturity`: 0 for a baby, 0.5 for a child and 1 for an adult.
 */
export async function classifyFaces(runner, layers, faces) {
    const foregroundFaces = selectForegroundFaces(faces);
    const classifiedFaces = [];
    for (const face of faces) {
        const isDrawn = foregroundFaces.length <= MAX_FACE_COUNT && foregroundFaces.includes(face);
        classifiedFaces.push(isDrawn ? { ...face, ...(await classifyFace(runner, layers, face)) } : face);
    }
    return classifiedFaces;
}
