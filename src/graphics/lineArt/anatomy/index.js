// A traced pet, and the shoulders of a traced portrait, are drawn as parts whose usual shapes are fitted to the photo. Its own
// lines would also follow shadows, prints and whatever lies in front.
import { indexRegion } from '../../drawing/clipRegion';
import { interpolateSpline, simplifyRegion } from '../../drawing/curves';
import { mergeInk } from '../../drawing/drawing';
import { POINT_SPACING, resampleLine } from '../lines/line';
import { arrangePets } from '../pets/arrangePets';
import { getLineScale } from '../style';
import { getPixelLength, toWorkingPixels } from '../workingPixels';
import { arrangeBust } from './arrangeBust';

/**
 * Returns the `pets` as they are drawn, the `lineScale` of style.js, no `hands` for a bust, and the `anatomy`:
 * - `silhouette`: that of the picture, fitted to the parts, and its `cutEdges` if they differ from the picture's
 * - `ink`: that of the stacked Layers of a bust. The rest is in working pixels.
 * - `lines`: the visible stretches of the parts, each with the `unit` of its space
 * - `folds`: their brush strokes
 * - `redrawnRegion`: where lines may lie on a bust, or else null
 * - `isComplete` if it needs no traced outlines
 */
export function measureAnatomy(results, renderer) {
    const { size } = results;
    const { stacks, pets, isRedrawn, ...arrangement } =
        arrangeBust(results, renderer) ?? arrangePets(results, renderer);
    const { silhouette } = arrangement;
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
    const indexWorkingRegion = (region) =>
        indexRegion(simplifyRegion(region, 1).map((contour) => toWorkingPixels(contour, size)));
    const anatomy = {
        ink: mergeInk([]),
        ...(isRedrawn && { cutEdges: { left: false, top: false, right: false, bottom: true } }),
        ...arrangement,
        redrawnRegion: isRedrawn ? indexWorkingRegion(silhouette) : null,
        lines: stacks.flatMap(listLines),
        folds: stacks.flatMap(listFolds),
    };
    return isRedrawn
        ? { anatomy, pets, hands: [], lineScale: getLineScale(silhouette, results.picture) }
        : { anatomy, pets, lineScale: 1 };
}
