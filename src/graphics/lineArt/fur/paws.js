// A paw is the stretch of the silhouette that runs from one side of an ankle around the toes to the other.
import { createRange } from '../../../utilities/math/series';
import { getDirection, getDistance, interpolatePoints } from '../../drawing/curves';
import { getMiddlePoint, movePoint } from '../../drawing/shapes';
import { getLineLength, POINT_SPACING } from '../lines/line';
import { isOnEdge } from '../workingPixels';
import { findNearestHead } from './petHeads';

/** In head sizes: how far a paw lies below the eyes at least, and how long each side of it is. */
const MIN_DEPTH = 2.9;
const PAW_LENGTH = 0.95;
/** The range of an ankle's width, in head sizes. A tail is narrower, and a haunch is wider. */
const ANKLE_WIDTHS = [0.42, 1.18];
/** The lines between the toes: where they start along a paw, and their height, as shares of its length. */
const TOES = { starts: [0.435, 0.565], height: 0.13 };

function listCandidates(contour, { petHeads }) {
    const getPoint = (index) => contour[(index + contour.length) % contour.length];
    return contour.flatMap((tip, index) => {
        const { y, size } = findNearestHead(petHeads, tip);
        const reach = Math.round((PAW_LENGTH * size) / POINT_SPACING);
        if (tip.y < y + MIN_DEPTH * size || 2 * reach > contour.length) {
            return [];
        }
        const ends = [getPoint(index - reach), getPoint(index + reach)];
        const ankleWidth = getDistance(...ends) / size;
        if (ankleWidth > ANKLE_WIDTHS[1]) {
            return [];
        }
        const ankle = interpolatePoints(...ends, 0.5);
        const getPaw = () => createRange(index - reach, index + reach).map(getPoint);
        return { tip, ankle, ankleWidth, size, length: getDistance(ankle, tip), getPaw };
    });
}

/** Returns the paws on the closed `contours` of the silhouette. */
export function findPaws(contours, results) {
    const candidates = contours.flatMap((contour) => listCandidates(contour, results));
    const isLongest = ({ tip, length, size }) =>
        candidates.every((other) => other.length <= length || getDistance(other.tip, tip) > 0.6 * size);
    return candidates
        .filter(
            ({ tip, ankle, ankleWidth }) => ankleWidth > ANKLE_WIDTHS[0] && tip.y > ankle.y && results.isOnPet(ankle),
        )
        .filter(isLongest)
        .map(({ getPaw }) => getPaw())
        .filter((paw) => !paw.some((point) => isOnEdge(point, results.size)));
}

/** Returns the lines between the toes, which rise from the sole and curve toward the ankle. */
export function createToes(paw) {
    const getPoint = (share) => paw[Math.round(share * (paw.length - 1))];
    const tip = getMiddlePoint(paw);
    const toAnkle = getDirection(tip, interpolatePoints(getPoint(0), getPoint(1), 0.5));
    const shiftToSole = 0.1 * Math.sign(getPoint(0.7).y - getPoint(0.3).y) * Math.abs(toAnkle.x);
    const height = TOES.height * getLineLength(paw);
    return TOES.starts.map((share) => {
        const start = getPoint(share + shiftToSole);
        const lean = toAnkle.x * height + 0.3 * (tip.x - start.x);
        return createRange(0, 1, 0.25).map((rise) =>
            movePoint(start, lean * rise ** 2, (0.3 * Math.abs(lean) * rise - height) * rise),
        );
    });
}
