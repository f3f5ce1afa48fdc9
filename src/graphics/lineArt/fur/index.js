import { getDistance, resampleCurve } from '../../drawing/curves';
import { POINT_SPACING } from '../lines/line';
import { isInMask, toWorkingPixels } from '../workingPixels';
import { collectFurrows } from './collectFurrows';
import { findEars } from './ears';
import { findPaws } from './paws';
import { readFurMaps } from './readFurMaps';
import { readToneMap } from './toneMap';
import { traceMarkings } from './traceMarkings';

/** In head sizes. Beside a person, only what is this near to a pet's eyes is surely the pet. */
const HEAD_RADIUS = 2;
const NO_FUR = { isAllFur: false, isOnPet: () => false, ears: [], paws: [], markings: [], furrows: [] };

/**
 * Measures the coats of the pets. Returns their `ears`, `paws`, `markings` and `furrows` in working pixels, the test
 * `isOnPet(point)`, the maps that were read, and `isAllFur`, which is true if the page shows nothing else.
 */
export function measureFur(earlierResults, renderer) {
    const { picture, petHeads, isOnSubject, size } = earlierResults;
    if (petHeads.length === 0) {
        return NO_FUR;
    }
    const isPetSubject = picture.faces.length === 0 && picture.silhouette !== null && isOnSubject(petHeads[0]);
    const isNearHead = (point) =>
        petHeads.some(
            (head) => getDistance(head, point) < HEAD_RADIUS * head.size && isOnSubject(head) === isOnSubject(point),
        );
    const fur = {
        isAllFur: isPetSubject && !picture.hasBackground,
        isOnPet: (point) => isInMask(earlierResults, point) && (isPetSubject ? isOnSubject(point) : isNearHead(point)),
        toneMap: readToneMap(earlierResults, renderer),
        ...readFurMaps(earlierResults, renderer),
    };
    const results = { ...earlierResults, ...fur };
    const contours = (picture.silhouette ?? []).map((contour) =>
        resampleCurve(toWorkingPixels(contour, size), POINT_SPACING, true),
    );
    // An ear can span the point at which a contour starts.
    const overlappingContours = contours.map((line) => line.concat(line.slice(0, line.length / 3)));
    const ears = findEars(overlappingContours, results);
    return {
        ...fur,
        ears,
        paws: findPaws(contours, results),
        markings: traceMarkings(results),
        furrows: collectFurrows({ ...results, ears }),
    };
}
