import { expandRect, findOverlap, getLongEdge } from '../photo/rects';
import { isDuplicate } from './detections';

/**
 * In order of precedence. A prop needs the `probability` of its name among the classes of the subject, or an object of its
 * `kind` with this `score`.
 */
const PROPS = {
    swing: { probability: 0.95 },
    swimRing: { probability: 0.22 },
    guitar: { probability: 0.3 },
    cake: { probability: 0.45, kind: 'cake', score: 0.65 },
    bicycle: { probability: 0.6, kind: 'bicycle', score: 0.48 },
    sled: { probability: 0.36 },
    skis: { probability: 0.94 },
    skateboard: { kind: 'skateboard', score: 0.47 },
    racket: { kind: 'racket', score: 0.6 },
    bat: { kind: 'bat', score: 0.55 },
    basketball: { probability: 0.7 },
    soccerBall: { probability: 0.5, kind: 'ball', score: 0.6 },
    teddy: { kind: 'bear', score: 0.45 },
    bubbles: { probability: 0.6 },
    lolly: { probability: 0.9 },
    umbrella: { probability: 0.9 },
};
/** In face sizes: the least size of a prop, and its greatest distance from a face. */
const LIMITS = { minSize: 0.95, maxDistance: 8 };

/** Returns the name of what the people of a subject play with, or null. */
export function findProp({ classes, objects, faces, poses }) {
    const isInReach = ({ bounds }) =>
        faces.some(
            (face) =>
                getLongEdge(bounds) > LIMITS.minSize * face.bounds.width &&
                findOverlap(bounds, expandRect(face.bounds, LIMITS.maxDistance * face.bounds.width)),
        );
    // A child in a furry coat passes for a bear, and a round head for a ball.
    const coversFace = ({ kind, bounds }) =>
        ['bear', 'ball'].includes(kind) && faces.some((face) => isDuplicate({ bounds }, face));
    const nearObjects = objects.filter((object) => isInReach(object) && !coversFace(object));
    // A flag or a shelf behind a portrait passes for a guitar.
    const showsHand = poses.some(({ hands }) => hands.length > 0);
    const isShown = ([name, { probability, kind, score }]) =>
        (classes[name] > probability && (showsHand || name !== 'guitar')) ||
        nearObjects.some((object) => object.kind === kind && object.score > score);
    return Object.entries(PROPS).find(isShown)?.[0] ?? null;
}

/** For the ball of a pet, whose size is at most `maxShare` of the pet's. */
const PET_BALL = { probability: 0.1, score: 0.5, maxShare: 0.4 };

/** True if one of the pets of a subject plays with a ball. */
export function showsPetBall({ classes, objects, pets }) {
    const isInReach = ({ bounds }, { bodyRect }) => {
        const reach = PET_BALL.maxShare * getLongEdge(bodyRect);
        return getLongEdge(bounds) < reach && findOverlap(bounds, expandRect(bodyRect, 2 * reach));
    };
    const balls = objects.filter(({ kind, score }) => kind === 'ball' && score > PET_BALL.score);
    return (
        classes.tennisBall > PET_BALL.probability ||
        pets.some((pet) => pet.bodyRect && balls.some((ball) => isInReach(ball, pet)))
    );
}
