// A pet is drawn as a stack of parts whose usual shapes are fitted to the support map. Traced lines would also follow
// its shadows, its markings and the grass in front of it. Lengths are in the units of headSpace.js.
import { intersectContours, offsetContours, subtractContours, uniteContours } from '../../../drawing/clipping';
import { containsPoint, interpolateSpline } from '../../../drawing/curves';
import { getCentroid } from '../../../drawing/shapes';
import { createFaceSpace } from '../../featureKit/faceSpace';
import { POINT_SPACING, resampleLine } from '../../lines/line';
import { getPixelLength, sampleColor, toWorkingPixels } from '../../workingPixels';
import { placeShape } from '../headSpace';
import { TONGUE } from '../measureTongue';
import { findNotches } from './findNotches';
import { outlineBody, outlineGroup } from './outlineBody';
import { stackParts } from './parts';
import { smoothSilhouette } from './smoothSilhouette';
import { createEdgeReader } from './supportMap';
import { tracePatches } from './tracePatches';

const locateBridge = ({ eyes, space }) => space.toPicture(getCentroid(eyes));

function stackHead({ space, parts, skull, edges, isHeadOnly, mouth: { tongue } }) {
    const frontContours = tongue ? [placeShape(TONGUE, tongue, 1)] : [];
    const innerParts = parts.filter((part) => !(isHeadOnly && part === skull));
    return { space, parts, lines: stackParts(innerParts, frontContours, edges) };
}

function stackBody(silhouette, results, renderer) {
    const { pets, coat, supportMap, size } = results;
    const [pet] = pets;
    const space = createFaceSpace({ origin: locateBridge(pet), down: { x: 0, y: 1 }, scale: pet.space.scale });
    const edges = createEdgeReader(supportMap, space);
    const convertContour = (contour) => contour.map(space.fromPicture);
    const contours = silhouette.map(convertContour);
    const body = {
        contours,
        notches: findNotches(contours),
        headContours: pets.flatMap((other) => other.contours).map(convertContour),
        skull: convertContour(pet.skull.contour.map(pet.space.toPicture)),
        coat,
        getColor: (point) => sampleColor(results, toWorkingPixels([space.toPicture(point)], size)[0]),
        findPatches: (isHidden) => tracePatches(results, { space, isHidden }, renderer),
    };
    const parts = pets.length === 1 ? outlineBody(pet, body, edges) : outlineGroup(body, edges);
    return { space, parts, lines: stackParts(parts, body.headContours, edges) };
}

/** Returns `silhouette` with the parts that a mask can cut off: a cat's pale muzzle, a dark ear, and paws. */
function includeParts(silhouette, stacks, { pets, size }) {
    const paws = stacks.flatMap(({ parts, space }) => parts.map(({ paw = [] }) => [paw.map(space.toPicture)]));
    const addedRegion = uniteContours([...pets.map(({ missingRegion }) => missingRegion), ...paws]);
    // The silhouette is left open where it touches the picture's edge, so no added part may.
    const innerRegion = offsetContours(pets[0].pictureRegion, -2 * getPixelLength(size));
    const gaps = pets.flatMap(({ gapContours, space }) => gapContours.map((contour) => contour.map(space.toPicture)));
    return uniteContours([subtractContours(silhouette, gaps), intersectContours(addedRegion, innerRegion)]);
}

/**
 * Returns the picture's `silhouette`, fitted to the pets' parts. In working pixels, it also returns the visible `lines`
 * of those parts, and their `toes` and `folds`. Beside a person, a pet has only a head.
 */
export function measureAnatomy(results, renderer) {
    const { pets, picture, size } = results;
    const isOnSubject = pets.length > 0 && containsPoint(picture.silhouette ?? [], locateBridge(pets[0]));
    const hasBody = isOnSubject && picture.faces.length === 0 && !pets[0].isHeadOnly;
    const silhouette = hasBody ? smoothSilhouette(results) : picture.silhouette;
    const stacks = [...pets.map(stackHead), ...(hasBody ? [stackBody(silhouette, results, renderer)] : [])];
    const convertPoints = (points, space) => toWorkingPixels(points.map(space.toPicture), size);
    const listCurves = (name) =>
        stacks.flatMap(({ parts, space }) =>
            parts
                .flatMap((part) => part[name] ?? [])
                .map((points) => interpolateSpline(convertPoints(points, space), POINT_SPACING)),
        );
    return {
        silhouette: isOnSubject ? includeParts(silhouette, stacks, results) : silhouette,
        lines: stacks.flatMap(({ lines, space }) =>
            lines.map((stretch) => ({ ...stretch, line: resampleLine(convertPoints(stretch.line, space)) })),
        ),
        toes: listCurves('toes'),
        folds: listCurves('folds'),
    };
}
