// A pet is drawn as a stack of parts whose usual shapes are fitted to the support map. Traced lines would also follow
// its shadows, its markings and the grass in front of it. Lengths are in the units of headSpace.js.
import { intersectContours, offsetContours, subtractContours, uniteContours } from '../../../drawing/clipping';
import { indexRegion } from '../../../drawing/clipRegion';
import { containsPoint, interpolateSpline } from '../../../drawing/curves';
import { POINT_SPACING, resampleLine } from '../../lines/line';
import { getPixelLength, toWorkingPixels } from '../../workingPixels';
import { isBust, locateBridge, measureBody } from '../body/measureBody';
import { outlineCoat } from '../body/outlineCoat';
import { redrawBodies } from '../body/redrawBodies';
import { placeShape } from '../headSpace';
import { TONGUE } from '../measureTongue';
import { stackParts } from './parts';
import { smoothSilhouette } from './smoothSilhouette';

function stackHead({ space, parts, skull, edges, isHeadOnly, mouth: { tongue } }) {
    const frontContours = tongue ? [placeShape(TONGUE, tongue, 1)] : [];
    const innerParts = parts.filter((part) => !(isHeadOnly && part === skull));
    return { space, parts, lines: stackParts(innerParts, frontContours, edges) };
}

function stackBody(body) {
    const { space, edges, frontContours, limbs = [] } = body;
    const parts = [...outlineCoat(body), ...limbs];
    return { space, parts, lines: stackParts(parts, frontContours, edges) };
}

/** Returns `silhouette` with the parts that a mask can cut off: a cat's pale muzzle and a dark ear. */
function includeParts(silhouette, { pets, size }) {
    const addedRegion = uniteContours(pets.map(({ missingRegion }) => missingRegion));
    // The silhouette is left open where it touches the picture's edge, so no added part may.
    const innerRegion = offsetContours(pets[0].pictureRegion, -2 * getPixelLength(size));
    const gaps = pets.flatMap(({ gapContours, space }) => gapContours.map((contour) => contour.map(space.toPicture)));
    return uniteContours([subtractContours(silhouette, gaps), intersectContours(addedRegion, innerRegion)]);
}

/** Returns `{ silhouette, heads, bodies, isRedrawn, isComplete }`. Beside a person, a pet has only a head. */
function arrangePets(results, renderer) {
    const { pets: heads, picture } = results;
    if (heads.length === 0 || !containsPoint(picture.silhouette ?? [], locateBridge(heads[0]))) {
        return { silhouette: picture.silhouette, heads, bodies: [] };
    }
    if (picture.faces.length > 0 || heads[0].isHeadOnly) {
        return { silhouette: includeParts(picture.silhouette, results), heads, bodies: [] };
    }
    const silhouette = smoothSilhouette(results);
    const bodies = heads.map((pet) => measureBody(pet, silhouette, results, renderer));
    const areBusts = bodies.every(isBust);
    if (picture.canComplete && picture.animals.length === 0 && !areBusts) {
        return { ...redrawBodies(bodies), isRedrawn: true, isComplete: true };
    }
    // The bodies of a group share one silhouette, so they get only traced outlines.
    const isAlone = bodies.length === 1;
    return {
        silhouette: includeParts(silhouette, results),
        heads,
        bodies: isAlone ? bodies : [],
        isComplete: isAlone && areBusts,
    };
}

/**
 * Returns the picture's `silhouette`, fitted to the pets' parts. In working pixels, it also returns the visible `lines`
 * of those parts, their `toes` and `folds`, and the `redrawnRegion` if their bodies are drawn anew. Unless the
 * anatomy `isComplete`, their limbs need traced outlines.
 */
export function measureAnatomy(results, renderer) {
    const { silhouette, heads, bodies, isRedrawn, isComplete = false } = arrangePets(results, renderer);
    const stacks = [...heads.map(stackHead), ...bodies.map(stackBody)];
    const convertContour = (contour) => toWorkingPixels(contour, results.size);
    const convertPoints = (points, space) => convertContour(points.map(space.toPicture));
    const listCurves = (name) =>
        stacks.flatMap(({ parts, space }) =>
            parts
                .flatMap((part) => part[name] ?? [])
                .map((points) => interpolateSpline(convertPoints(points, space), POINT_SPACING)),
        );
    return {
        silhouette,
        isComplete,
        redrawnRegion: isRedrawn ? indexRegion(silhouette.map(convertContour)) : null,
        lines: stacks.flatMap(({ lines, space }) =>
            lines.map((stretch) => ({ ...stretch, line: resampleLine(convertPoints(stretch.line, space)) })),
        ),
        toes: listCurves('toes'),
        folds: listCurves('folds'),
    };
}
