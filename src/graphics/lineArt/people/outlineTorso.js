import { clamp } from '../../../utilities/clamp';
import { getMedian } from '../../../utilities/math/series';
import { getLastPoint, positionShape, reverseCurve } from '../../drawing/shapes';
import { SIDES } from '../featureKit/faceSpace';
import { createBodyPart, createCurve, measureReach } from './bodyPart';
import { outlinePattern } from './shirtPattern';

const NECKLINE_DEPTHS = [20, 42];
const COLLAR_WIDTH = 8;

/** The origin of `placePoint(x, y)` is the base of the neck, and its x follows the shoulders. */
function locateNeck({ arms: [[left], [right]], head, radius }) {
    const slope = clamp((right.y - left.y) / Math.max(120, right.x - left.x), -0.5, 0.5);
    const baseY = clamp(head.chinY + 4, -2.3 * radius, -1.55 * radius);
    return {
        neckRadius: 11 + 0.55 * radius,
        placePoint: (x, y) => ({ x: 0.35 * head.x + x, y: baseY + y + slope * x }),
    };
}

/** Returns the neck down to the neckline, and the band around that. */
function outlineNeck(person) {
    const { head, isSkin } = person;
    const { neckRadius, placePoint } = locateNeck(person);
    const base = placePoint(0, 0);
    const throat = { x: base.x, y: Math.max(head.chinY + 6, base.y) };
    const skinY = throat.y + measureReach(isSkin, throat, { x: 0, y: 1 }, NECKLINE_DEPTHS[1]);
    const depth = clamp(skinY - base.y, ...NECKLINE_DEPTHS);
    const createNeckline = (margin) =>
        createCurve(
            [-1, -0.72, 0, 0.72, 1].map((x) =>
                placePoint(x * (neckRadius + margin), 0.35 * margin + Math.sqrt(1 - x * x) * (depth + 0.65 * margin)),
            ),
        );
    const [leftSide, rightSide] = SIDES.map((side) =>
        createCurve([
            { x: 0.7 * head.x + side * (neckRadius - 2), y: head.y + 10 },
            placePoint(side * (neckRadius - 2), -8),
            placePoint(side * neckRadius, 0),
        ]),
    );
    return [
        createBodyPart([...leftSide, ...createNeckline(0).slice(1, -1), ...reverseCurve(rightSide)]),
        createBodyPart(createNeckline(COLLAR_WIDTH), { isFine: true }),
    ];
}

/** Returns the edge of a shirt on one `side`, from the neck to `hemY`. It keeps near the silhouette. */
function outlineSide(person, side, hemY) {
    const { arms, legs, radius, isOnSubject } = person;
    const { neckRadius, placePoint } = locateNeck(person);
    const [[shoulder], [hip]] = [arms, legs].map((limbs) => limbs[SIDES.indexOf(side)]);
    // Seen from the side, the joints lie in the middle of the body.
    const minReach = 2.1 * radius;
    const shoulderX = side * Math.max(side * shoulder.x, side * placePoint(side * (neckRadius + 6), 0).x);
    const chestReach = Math.max(side * shoulder.x - 0.1 * radius, minReach);
    const isWaist = hemY < 0.8 * person.torsoLength;
    const hipReach = isWaist ? 0.92 * chestReach : Math.max(side * hip.x + 1.6 * radius, minReach);

    const usualEdge = [
        { x: chestReach, y: 0.45 * hemY },
        { x: (chestReach + hipReach) / 2.04, y: 0.74 * hemY },
        { x: hipReach, y: hemY },
    ];
    // An arm or a neighbor hides the edge where the silhouette reaches much farther.
    const factors = usualEdge.map(({ x, y }) => measureReach(isOnSubject, { x: 0, y }, { x: side, y: 0 }, 1.3 * x) / x);
    const factor = Math.max(0.94, getMedian(factors.filter((value) => value < 1.25)) ?? 1);
    return createCurve([
        placePoint(side * neckRadius, 0),
        { x: shoulderX, y: shoulder.y - 0.95 * radius },
        { x: shoulderX + 0.55 * side * radius, y: shoulder.y },
        ...positionShape(usualEdge, { x: 0, y: 0 }, side * factor),
    ]);
}

/** Returns the `parts` of the neck and of a shirt that ends at `hemY`, and the left and the right end of its `hem`. */
export function outlineTorso(person, hemY) {
    const [left, right] = SIDES.map((side) => outlineSide(person, side, hemY));
    const hem = [left, right].map(getLastPoint);
    const hemLine = createCurve([hem[0], { x: 0, y: hemY + 0.3 * person.radius }, hem[1]]).slice(1, -1);
    const shirt = createBodyPart([...left, ...hemLine, ...reverseCurve(right)]);
    return { hem, parts: [...outlineNeck(person), ...outlinePattern(shirt, person), shirt] };
}
