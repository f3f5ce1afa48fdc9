import { createRange, findBest } from '../../../utilities/math/series';
import { interpolatePoints } from '../../drawing/curves';
import { movePoint, reverseCurve } from '../../drawing/shapes';
import { SIDES } from '../featureKit/faceSpace';
import { createBodyPart, createCurve, measureReach } from './bodyPart';

/** In radii of an upper arm. Two legs in trousers are narrower than the first, and a coat or a seat than the second. */
const MIN_WIDTHS = { likely: 9.8, certain: 15 };
const FOLD_COUNT = 4;

/** Returns the left and the right end of the hem of a skirt or a dress, or null if `person` wears neither. */
export function findSkirtHem({ legs, torsoLength, radius, portrait, isOnSubject, isSkin }) {
    const isCovered = (point) => isOnSubject(point) && !isSkin(point);
    const maxY = Math.max(...legs.map(([, , ankle]) => (ankle.isVisible ? ankle.y : 2 * torsoLength))) - radius;
    const rows = createRange(torsoLength + radius, maxY, radius / 2).map((y) =>
        SIDES.map((side) => ({ x: side * measureReach(isCovered, { x: 0, y }, { x: side, y: 0 }, 0.62 * y), y })),
    );
    const getWidth = ([left, right]) => right.x - left.x;
    const endIndex = rows.findIndex((row) => getWidth(row) < 0.6 * MIN_WIDTHS.likely * radius);
    const skirtRows = endIndex < 0 ? rows : rows.slice(0, endIndex);
    const maxWidth = findBest(skirtRows, getWidth).score;
    const isSeated = legs.some(([hip, knee]) => knee.y - hip.y < Math.max(Math.abs(knee.x - hip.x), 2.5 * radius));
    return maxWidth > MIN_WIDTHS[portrait.hair?.isLong ? 'likely' : 'certain'] * radius && !isSeated
        ? skirtRows.findLast((row) => getWidth(row) > 0.9 * maxWidth)
        : null;
}

/** Returns the part for a skirt with folds, between the ends of a `waist` and those of a `hem`. */
export function outlineSkirt(waist, hem) {
    const sag = (hem[1].x - hem[0].x) / 3.5;
    const placePoint = (across, down) =>
        movePoint(
            interpolatePoints(interpolatePoints(...waist, across), interpolatePoints(...hem, across), down),
            sag * (across - 0.5) * down * (1 - down),
            sag * down * across * (1 - across),
        );
    const listColumn = (across, shares) => shares.map((down) => placePoint(across, down));
    const [left, right] = [0, 1].map((across) => createCurve(listColumn(across, [0, 0.5, 1])));
    const scallops = createRange(0, FOLD_COUNT).flatMap((index) => {
        const [start, middle, end] = [0, 0.5, 1].map((offset) => placePoint((index + offset) / (FOLD_COUNT + 1), 1));
        return createCurve([start, movePoint(middle, 0, sag / 12), end]).slice(1);
    });
    const folds = createRange(1, FOLD_COUNT).map((index) =>
        listColumn(index / (FOLD_COUNT + 1), [0.99, 0.7, 0.3 + 0.15 * (index % 2)]),
    );
    return createBodyPart([...left, ...scallops, ...reverseCurve(right).slice(1)], { clefts: folds });
}
