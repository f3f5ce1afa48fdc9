// A pet that runs, jumps or looks at a child shows no face, but the object detector finds its body.
import { expandRect, getArea, getCorners, isInsideRect } from '../../photo/rects';
import { removeDuplicates } from '../detections';
import { isAnimal, isPet } from '../detectObjects';
import { guessHead } from './guessHead';

/** A faceless pet has at least this share of the area of the largest pet or person, and of the photo. */
const MIN_AREA_SHARES = { pet: 0.3, person: 0.06, photo: 0.01 };
/** A head with a lower score tells a dog from a cat less well than its body does. */
const MIN_SURE_SCORE = 8;
/** Of the photo. */
const MAX_DISTANT_SHARE = 0.4;
/** A page has room for no more of a herd. */
const MAX_FACELESS_COUNT = 3;

/**
 * Returns `heads`, those of animals with the `body` that is theirs alone and its `bodyRect`,
 * and a guessed head for each other body. An animal `isDistant` if the photo shows the ground around its feet.
 */
export function addBodies(heads, objects, photoRect) {
    const bodies = removeDuplicates(objects.filter(isAnimal));
    const listHeads = ({ bounds }) =>
        heads.filter(({ center, size }) => isInsideRect(expandRect(bounds, size), center));
    const minArea = Math.max(
        MIN_AREA_SHARES.photo * getArea(photoRect),
        ...objects.map(
            (object) => (MIN_AREA_SHARES[isAnimal(object) ? 'pet' : object.kind] ?? 0) * getArea(object.bounds),
        ),
    );

    const isDistant = ({ bounds }) =>
        getArea(bounds) < MAX_DISTANT_SHARE * getArea(photoRect) && bounds.y + bounds.height < 0.98 * photoRect.height;
    const joinBody = (head, body) => ({ ...head, body, bodyRect: body.bounds, isDistant: isDistant(body) });

    function addBody(head) {
        const isOwn = (body) => listHeads(body).length === 1 && listHeads(body)[0] === head;
        const body = head.kind !== 'toy' && bodies.find(isOwn);
        if (!body) {
            return head;
        }
        const isOverruled = isPet(head) && isPet(body) && !(head.score > MIN_SURE_SCORE);
        return joinBody({ ...head, kind: isOverruled ? body.kind : head.kind }, body);
    }

    const facelessBodies = bodies
        .filter((body) => listHeads(body).length === 0 && getArea(body.bounds) > minArea)
        .slice(0, MAX_FACELESS_COUNT);
    return [
        ...heads.map(addBody),
        // The detector takes some dogs for horses or sheep, which the classifier then tells apart.
        ...facelessBodies.map((body) =>
            joinBody(guessHead([getCorners(body.bounds)], body.kind === 'cat' ? 'cat' : 'dog'), body),
        ),
    ];
}
