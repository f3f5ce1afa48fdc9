// A pet that runs, jumps or looks at a child shows no face, but the object detector finds its body.
import { expandRect, getArea, getCorners, isInsideRect } from '../../photo/rects';
import { removeDuplicates } from '../detections';
import { isPet } from '../detectObjects';
import { guessHead } from './guessHead';

/** A faceless pet has at least this share of the area of the largest pet or person, and of the photo. */
const MIN_AREA_SHARES = { pet: 0.3, person: 0.06, photo: 0.01 };
/** A head with a lower score tells a dog from a cat less well than its body does. */
const MIN_SURE_SCORE = 8;

/** Returns `heads`, those of dogs and cats with the `bodyRect` that is theirs alone, and a guessed head for each other body. */
export function addBodies(heads, objects, photoRect) {
    const bodies = removeDuplicates(objects.filter(isPet));
    const listHeads = ({ bounds }) =>
        heads.filter(({ center, size }) => isInsideRect(expandRect(bounds, size), center));
    const minArea = Math.max(
        MIN_AREA_SHARES.photo * getArea(photoRect),
        ...objects.map(
            (object) => (MIN_AREA_SHARES[isPet(object) ? 'pet' : object.kind] ?? 0) * getArea(object.bounds),
        ),
    );

    function addBody(head) {
        const body = isPet(head) && bodies.find((each) => listHeads(each).length === 1 && listHeads(each)[0] === head);
        return body
            ? { ...head, bodyRect: body.bounds, kind: head.score > MIN_SURE_SCORE ? head.kind : body.kind }
            : head;
    }

    const facelessBodies = bodies.filter((body) => listHeads(body).length === 0 && getArea(body.bounds) > minArea);
    return [
        ...heads.map(addBody),
        ...facelessBodies.map(({ kind, bounds }) => ({ ...guessHead([getCorners(bounds)], kind), bodyRect: bounds })),
    ];
}
