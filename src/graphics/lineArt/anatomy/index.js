// A traced pet is drawn as parts whose usual shapes are fitted to the photo. Its own lines would also follow shadows
// and whatever lies in front.
import { interpolateSpline } from '../../drawing/curves';
import { POINT_SPACING, resampleLine } from '../lines/line';
import { arrangePets } from '../pets/arrangePets';
import { getPixelLength, toWorkingPixels } from '../workingPixels';

/**
 * Returns the `pets` as they are drawn, and the `anatomy`:
 * - `silhouette`: that of the picture, fitted to the parts. The rest is in working pixels.
 * - `lines`: the visible stretches of the parts, each with the `unit` of its space
 * - `folds`: their brush strokes
 * - `isComplete` if it needs no traced outlines
 */
export function measureAnatomy(results, renderer) {
    const { size } = results;
    const { stacks, pets, ...arrangement } = arrangePets(results, renderer);
    const convertPoints = (points, space) => toWorkingPixels(points.map(space.toPicture), size);
    const listFolds = ({ parts, space }) =>
        parts
            .flatMap(({ folds = [] }) => folds)
            .map((points) => interpolateSpline(convertPoints(points, space), POINT_SPACING));
    const listLines = ({ lines, space }) =>
        lines.map((stretch) => ({
            ...stretch,
            line: resampleLine(convertPoints(stretch.line, space)),
            unit: space.scale / getPixelLength(size),
        }));
    return { pets, anatomy: { ...arrangement, lines: stacks.flatMap(listLines), folds: stacks.flatMap(listFolds) } };
}
