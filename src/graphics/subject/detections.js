// A detection is `{ score, bounds }` of a face or a hand.
import { getArea, intersectRects } from '../photo/rects';

/** Two detections are of one object when this share of the smaller one lies inside the other. */
const MIN_DUPLICATE_OVERLAP = 0.5;

export function isDuplicate(first, second) {
    const overlap = getArea(intersectRects(first.bounds, second.bounds));
    return overlap > MIN_DUPLICATE_OVERLAP * Math.min(getArea(first.bounds), getArea(second.bounds));
}

/** Keeps the detection with the highest score of each object, in descending order of score. */
export function removeDuplicates(detections) {
    const uniqueDetections = [];
    for (const detection of [...detections].sort((first, second) => second.score - first.score)) {
        if (!uniqueDetections.some((other) => isDuplicate(other, detection))) {
            uniqueDetections.push(detection);
        }
    }
    return uniqueDetections;
}
