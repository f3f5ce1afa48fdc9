// A pet or a person is drawn as a stack of parts whose usual shapes are fitted to the photo. Traced lines would also
// follow shadows, prints and whatever lies in front, and miss a limb that has the color of the body behind it.
import { indexRegion } from '../../drawing/clipRegion';
import { getDistance, interpolateSpline, simplifyRegion } from '../../drawing/curves';
import { mergeInk } from '../../drawing/drawing';
import { arrangeToy } from '../animals/arrangeToy';
import { POINT_SPACING, resampleLine } from '../lines/line';
import { arrangePeople } from '../people/arrangePeople';
import { arrangePets } from '../pets/arrangePets';
import { getLineScale } from '../style';
import { getPixelLength, toWorkingPixels } from '../workingPixels';

/**
 * Returns the `portraits`, `pets` and `hands` as they are drawn, the `lineScale` of style.js, and the `anatomy`:
 * - `silhouette`: that of the picture, fitted to the parts, and its `cutEdges` if they differ from the picture's
 * - `ink`: that of the stacked layers of layers.js. The rest is in working pixels.
 * - `lines`: the visible stretches of the parts, each with the `unit` of its space
 * - `clefts` and `folds`: their brush strokes
 * - `redrawnRegion`: where lines may lie if the bodies are drawn anew, or else null
 * - `isComplete` if it needs no traced outlines
 */
export function measureAnatomy(results, renderer) {
    const { size } = results;
    const {
        silhouette,
        stacks,
        pets,
        portraits = results.portraits,
        ink = mergeInk([]),
        cutEdges,
        hands = results.hands,
        isRedrawn,
        isComplete = false,
    } = arrangePeople(results, renderer) ?? arrangeToy(results) ?? arrangePets(results, renderer);
    const convertPoints = (points, space) => toWorkingPixels(points.map(space.toPicture), size);
    const listCurves = (name) =>
        stacks.flatMap(({ parts, space }) =>
            parts
                .flatMap((part) => part[name] ?? [])
                .map((points) => interpolateSpline(convertPoints(points, space), POINT_SPACING)),
        );
    const listLines = ({ lines, space }) =>
        lines.map((stretch) => ({
            ...stretch,
            line: resampleLine(convertPoints(stretch.line, space)),
            unit: space.scale / getPixelLength(size),
        }));
    const indexWorkingRegion = (region) =>
        indexRegion(simplifyRegion(region, 1).map((contour) => toWorkingPixels(contour, size)));
    const softPoints = stacks.flatMap(({ parts, space }) =>
        parts.filter(({ isTorso }) => isTorso).flatMap(({ line }) => resampleLine(convertPoints(line, space))),
    );
    const anatomy = {
        silhouette,
        cutEdges,
        ink,
        isComplete,
        redrawnRegion: isRedrawn ? indexWorkingRegion(silhouette) : null,
        isOnSoftPart: (point) => softPoints.some((other) => getDistance(point, other) < 2 * POINT_SPACING),
        lines: stacks.flatMap(listLines),
        clefts: listCurves('clefts'),
        folds: listCurves('folds'),
    };
    return { anatomy, portraits, pets, hands, lineScale: isRedrawn ? getLineScale(silhouette, results.picture) : 1 };
}
