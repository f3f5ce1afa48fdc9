import { getDistance } from '../../drawing/curves';
import { arrangeParts } from './arrangeParts';
import { findPeaks, MODEL_FACE_SIZE } from './partEvidence';

const HEAD_KINDS = [
    { facePart: 'frontFace', nosePart: 'dogNose', isCat: false, isSideView: false },
    { facePart: 'frontFace', nosePart: 'catNose', isCat: true, isSideView: false },
    { facePart: 'sideFace', nosePart: 'sideNose', isCat: false, isSideView: true },
    { facePart: 'sideFace', nosePart: 'catNose', isCat: true, isSideView: true },
];
const PART_NAMES = ['frontFace', 'sideFace', 'eye', 'dogNose', 'catNose', 'sideNose'];
const MAX_FACE_COUNT = 5;
const MAX_PEAKS_PER_PART = 4;
/** How far a part can be from the center of its face, in face sizes. */
const MAX_PART_DISTANCE = { eye: 1, nose: 1.1 };
/** Evidence that is averaged over a head varies less than a part's, and this puts it on the same scale. */
const HEAD_WIDE_WEIGHT = 3.5;

/**
 * Returns every pet that the peaks of `evidenceMap` may form, best `score` first. Its face and its eyes pass
 * `isOnSubject(point)`.
 */
export function assemblePets(evidenceMap, isOnSubject) {
    const { view, valuesByPart } = evidenceMap;
    const size = (MODEL_FACE_SIZE * view.rect.width) / view.size.width;
    const peaksByPart = Object.fromEntries(PART_NAMES.map((name) => [name, findPeaks(evidenceMap, name)]));
    const selectNearby = (peaks, face, maxDistance) =>
        peaks.filter((peak) => getDistance(peak, face) < maxDistance * size).slice(0, MAX_PEAKS_PER_PART);

    function assemblePet(face, { nosePart, isCat, isSideView }) {
        const eyePeaks = selectNearby(peaksByPart.eye, face, MAX_PART_DISTANCE.eye).filter(isOnSubject);
        const nosePeaks = selectNearby(peaksByPart[nosePart], face, MAX_PART_DISTANCE.nose);
        const pet = arrangeParts({ eyePeaks, nosePeaks, isSideView, isOnSubject }, { center: face, size });
        if (!pet) {
            return [];
        }
        const speciesEvidence = (isCat ? 1 : -1) * valuesByPart.cat[face.cellIndex];
        const score =
            pet.score +
            face.evidence +
            HEAD_WIDE_WEIGHT * (valuesByPart.animal[face.cellIndex] + Math.min(0, speciesEvidence));
        return [{ ...pet, isCat, score }];
    }

    const pets = HEAD_KINDS.flatMap((kind) =>
        peaksByPart[kind.facePart]
            .slice(0, MAX_FACE_COUNT)
            .filter(isOnSubject)
            .flatMap((face) => assemblePet(face, kind)),
    );
    return pets.sort((first, second) => second.score - first.score);
}
