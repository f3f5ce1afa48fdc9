// A pet or a person is drawn as a stack of parts whose usual shapes are fitted to the photo. Traced lines would also
// follow shadows, prints and whatever lies in front, and miss a limb that has the color of the body behind it.
import { indexRegion } from '../../drawing/clipRegion';
import { getDistance, interpolateSpline, simplifyRegion } from '../../drawing/curves';
import { mergeInk } from '../../drawing/drawing';
import { arrangeToy } from '../animals/arrangeToy';
import { POINT_SPACING, resampleLine } from '../lines/line';
import { arrangeBust } from '../people/arrangeBust';
import { arrangePeople } from '../people/arrangePeople';
import { arrangePets } from '../pets/arrangePets';
import { arrangeSmallPets } from '../smallPets';
import { getLineScale } from '../style';
import { getPixelLength, toWorkingPixels } from '../workingPixels';

const NO_LAYERS = { ink: mergeInk([]), faces: [], findHairRegion: () => [], palms: [], looks: [] };

function arrangeSubject(results, renderer) {
    if (results.picture.hasCartoonPeople) {
        return arrangePeople(results, renderer);
    }
    return (
        arrangeBust(results, renderer) ??
        arrangeToy(results) ??
        arrangeSmallPets(results) ??
        arrangePets(results, renderer)
    );
}

/**
 * Returns the `pets` as they are drawn, the `lineScale` of style.js, and the `anatomy`:
 * - `silhouette`: that of the picture, fitted to the parts, and its `cutEdges` if they differ from the picture's
 * - `ink`: that of the stacked layers of layers.js
 * - `faces`, `palms`, `findHairRegion` and `looks`: those of people/arrangePeople.js. The rest is in working pixels.
 * - `lines`: the visible stretches of the parts, each with the `unit` of its space
 * - `clefts` and `folds`: their brush strokes
 * - `redrawnRegion`: where lines may lie if the bodies are drawn anew, or else null
 * - `isComplete` if it needs no traced outlines
 */
export function measureAnatomy(results, renderer) {
    const { size } = results;
    const { stacks, pets, isRedrawn, ...arrangement } = arrangeSubject(results, renderer);
    const { silhouette } = arrangement;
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
        ...NO_LAYERS,
        ...(isRedrawn && { cutEdges: { left: false, top: false, right: false, bottom: Boolean(arrangement.isCut) } }),
        ...arrangement,
        redrawnRegion: isRedrawn ? indexWorkingRegion(silhouette) : null,
        isOnSoftPart: (point) => softPoints.some((other) => getDistance(point, other) < 2 * POINT_SPACING),
        lines: stacks.flatMap(listLines),
        clefts: listCurves('clefts'),
        folds: listCurves('folds'),
    };
    return { anatomy, pets, lineScale: isRedrawn ? getLineScale(silhouette, results.picture) : 1 };
}
