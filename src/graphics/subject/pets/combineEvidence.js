import { getMean } from '../../../utilities/math/series';
import { getDistance } from '../../drawing/curves';
import { getCentroid } from '../../drawing/shapes';
import { createEvidenceReader, findPeaks, MODEL_FACE_SIZE } from './partEvidence';

/** Peaks that are closer than this, in face sizes, are one part. */
const MAX_PART_SPREAD = 0.22;
const MAX_PEAK_COUNT = 32;

const compareEvidence = (first, second) => second.evidence - first.evidence;

/**
 * Returns the mean evidence of `evidenceMaps`, which show one area of the photo. Its `faces`, `eyes` and `noses` are
 * `{ x, y, evidence }`, strongest first.
 */
export function combineEvidence(evidenceMaps, isOnSubject) {
    const readers = evidenceMaps.map(createEvidenceReader);
    const bestSize = MODEL_FACE_SIZE * getMean(evidenceMaps.map(({ view }) => view.rect.width / view.size.width));
    const readEvidence = (partName, point) => getMean(readers.map((readValue) => readValue(partName, point)));
    const isSamePart = (first, second) => getDistance(first, second) < MAX_PART_SPREAD * bestSize;
    const isStrongest = (part, _, sortedParts) => sortedParts.find((other) => isSamePart(part, other)) === part;

    function listParts(partName) {
        const peaks = evidenceMaps
            .flatMap((evidenceMap) => findPeaks(evidenceMap, partName))
            .sort(compareEvidence)
            .slice(0, MAX_PEAK_COUNT);
        return peaks
            .filter(isStrongest)
            .map((peak) => getCentroid(peaks.filter((other) => isSamePart(peak, other))))
            .map((point) => ({ ...point, evidence: readEvidence(partName, point) }))
            .sort(compareEvidence);
    }

    /** A nose counts less on the head of the other species. `catSign` is 1 for a cat's nose and -1 for a dog's. */
    function listNoses(partName, catSign) {
        return listParts(partName).map((nose) => ({
            ...nose,
            evidence: nose.evidence + Math.min(0, catSign * readEvidence('cat', nose)) / 2,
        }));
    }

    return {
        faces: listParts('face').filter(isOnSubject),
        eyes: listParts('eye').filter(isOnSubject),
        noses: [...listNoses('dogNose', -1), ...listNoses('sideNose', -1), ...listNoses('catNose', 1)]
            .sort(compareEvidence)
            .filter(isStrongest),
        readEvidence,
        isOnSubject,
        /** Returns the size that a face with its center at `point` appears to have. */
        estimateSize: (point) => bestSize * Math.exp(readEvidence('logSize', point)),
    };
}
