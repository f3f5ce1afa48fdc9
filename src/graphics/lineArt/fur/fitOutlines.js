import { getMean } from '../../../utilities/math/series';
import { getDistance } from '../../drawing/curves';
import { getMiddlePoint } from '../../drawing/shapes';
import { findRuns, getLineLength, getSidePoints, isLoop } from '../lines/line';
import { findEars } from './ears';
import { findNearestHead, isOnFace, isOnPattern } from './petHeads';
import { compareTones, SIDE_DISTANCE } from './toneMap';

/** A line on a face is a marking if it has this contrast, and this length in head sizes. */
const MARKING = { contrast: 0.27, length: 0.4 };
/** Fur blurs the edges of ears, so lines within `radius` head sizes of the eyes count `gain` times. */
const EAR_ZONE = { radius: 2.2, gain: 1.1 };

function isMarking(line, head, toneMap) {
    const getContrast = (_, index) => compareTones(toneMap, getSidePoints(line, index, SIDE_DISTANCE));
    const outerPoints = line.filter((point) => head.eyes.every((eye) => getDistance(eye, point) > 0.4 * head.size));
    return (
        !head.hasPattern &&
        getLineLength(outerPoints) > MARKING.length * head.size &&
        getMean(line.map(getContrast)) > MARKING.contrast
    );
}

function weighOutline(line, { petHeads, toneMap }) {
    const head = findNearestHead(petHeads, getMiddlePoint(line));
    const isInEarZone = (point) =>
        point.y < head.nose.y + 0.6 * head.size && getDistance(head, point) < EAR_ZONE.radius * head.size;
    const weights = line.map((point) => (isInEarZone(point) ? EAR_ZONE.gain : 1));
    for (const { start, end } of findRuns(line, (point) => isOnFace(head, point) || isOnPattern(head, point))) {
        weights.fill(isMarking(line.slice(start, end), head, toneMap) ? 1 : 0, start, end);
    }
    const weighted = line.map(({ x, y, salience }, index) => ({ x, y, salience: weights[index] * salience }));
    return isLoop(line) ? [...weighted.slice(0, -1), weighted[0]] : weighted;
}

/**
 * Returns the `outlines` without the stains and highlights on the pets' faces, and the `outlinedEars`: pointed ears that
 * stand in front of the body, and so are no part of the silhouette.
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
