// Beside a person, the object detector takes many dogs for a second person or a bear. The classifier knows dogs better.
import { getArea } from '../../photo/rects';
import { SPECIES_CLASSES } from '../classes/breeds';
import { classifyRect, sumGroups } from '../classes/classifyRect';

const MISTAKEN_KINDS = ['person', 'bear', 'dog'];
const MIN_DOG_PROBABILITY = 0.55;
/** Of the photo. */
const MIN_AREA_SHARE = 0.02;
/** Bounds the inference time. */
const MAX_CANDIDATE_COUNT = 2;

/**
 * Resolves to the `objects` of a subject with `faces`. Each that has no face and shows a dog has that kind, and the
 * `probabilities` of all classes in its box, which leaves out more of the people than a square does.
 */
export async function findMistakenDogs(runner, layers, { objects, faces }) {
    const isCandidate = ({ kind, bounds }) =>
        faces.length > 0 &&
        MISTAKEN_KINDS.includes(kind) &&
        getArea(bounds) > MIN_AREA_SHARE * getArea(layers[0].rect) &&
        !faces.some(({ bodyRect }) => bodyRect === bounds);
    const candidates = objects.filter(isCandidate).slice(0, MAX_CANDIDATE_COUNT);

    async function correctKind(object) {
        const probabilities = await classifyRect(runner, layers, object.bounds);
        const isDog = sumGroups(SPECIES_CLASSES, probabilities).dog > MIN_DOG_PROBABILITY;
        return isDog ? { ...object, kind: 'dog', probabilities } : object;
    }

    return Promise.all(objects.map((object) => (candidates.includes(object) ? correctKind(object) : object)));
}
