import { getMean } from '../../../utilities/math/series';
import { getDistance } from '../../drawing/curves';
import { getMiddlePoint } from '../../drawing/shapes';
import { findRuns, getLineLength, getSidePoints, isLoop } from '../lines/line';
import { findEars } from './ears';
import { findNearestHead, isOnFace, isOnPattern } from './petHeads';
import { compareTones, SIDE_DISTANCE } from './toneMap';

/** A line on a face is a marking if it has this contrast, and this length in head sizes. */
const MARKING = { contrast: 0.27, length: 0.4 };
/** Long fur blurs the edges of ears, within EAR_RADIUS head sizes of the eyes, and gives a body false ones. */
const WEIGHTS = { ears: 1.05, body: 0.85 };
const EAR_RADIUS = 2.2;
/** In working pixels. */
const EDGE_DISTANCE = 10;

function isMarking(line, head, toneMap) {
    const getContrast = (_, index) => compareTones(toneMap, getSidePoints(line, index, SIDE_DISTANCE));
    const outerPoints = line.filter((point) => head.eyes.every((eye) => getDistance(eye, point) > 0.4 * head.size));
    return (
        !head.hasPattern &&
        getLineLength(outerPoints) > MARKING.length * head.size &&
        getMean(line.map(getContrast)) > MARKING.contrast
    );
}

function weighOutline(line, { petHeads, toneMap, coat, isOnPet }) {
    const head = findNearestHead(petHeads, getMiddlePoint(line));
    const weights = line.map((point, index) => {
        if (coat !== 'long' || !isOnPet(point)) {
            return 1;
        }
        // Tufts move the silhouette off its own boundary, which must not be drawn beside it.
        if (!getSidePoints(line, index, EDGE_DISTANCE).every(isOnPet)) {
            return 0;
        }
        const isNearEars = point.y < head.nose.y + 0.6 * head.size && getDistance(head, point) < EAR_RADIUS * head.size;
        return isNearEars ? WEIGHTS.ears : WEIGHTS.body;
    });
    for (const { start, end } of findRuns(line, (point) => isOnFace(head, point) || isOnPattern(head, point))) {
        weights.fill(isMarking(line.slice(start, end), head, toneMap) ? 1 : 0, start, end);
    }
    const weighted = line.map(({ x, y, salience }, index) => ({ x, y, salience: weights[index] * salience }));
    return isLoop(line) ? [...weighted.slice(0, -1), weighted[0]] : weighted;
}

/**
 * Returns the `outlines` without the stains and highlights on the pets' faces, and the `outlinedEars`: pointed ears
 * that stand in front of the body, and so are no part of the silhouette.
 */
export function fitOutlinesToPets(results) {
    const { outlines, petHeads, ears } = results;
    const isNewEar = (ear) =>
        ears.every((other) => getDistance(getMiddlePoint(ear), getMiddlePoint(other)) > getLineLength(ear) / 2);
    return {
        outlines: petHeads.length > 0 ? outlines.map((line) => weighOutline(line, results)) : outlines,
        outlinedEars: findEars(outlines, results).filter(isNewEar),
    };
}
