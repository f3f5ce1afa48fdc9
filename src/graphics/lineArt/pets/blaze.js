// A blaze is white fur that covers the muzzle, narrows between the eyes, and can go on over the forehead.
import { createRange } from '../../../utilities/math/series';
import { getDistance, interpolatePoints } from '../../drawing/curves';
import { createEllipse, getCentroid, movePoint } from '../../drawing/shapes';
import { SIDES } from '../featureKit/faceSpace';
import { isFarSide } from './headSpace';
import { sampleMean } from './readHead';

/** The bridge of the nose is this much whiter than the fur above or under each eye. */
const MIN_CONTRASTS = { cat: 0.15, dog: 0.2 };
const MIN_WHITENESS = -0.42;
/** The rows in which the blaze is measured: their height above the eyes, and its greatest half width there. */
const FOREHEAD_ROWS = [
    { height: 2, maxRadius: 9 },
    { height: 17, maxRadius: 11 },
    { height: 32, maxRadius: 19 },
];
const MAX_MUZZLE_RADIUS = 17;
const MIN_RADIUS = 2;

/** Returns the control points of the edges of a blaze, from the corners of the mouth up, or none. */
export function findBlaze(
    { getLightness, getRedness, getYellowness },
    { eyes, nose, mouth, muzzleFold, isCat, isProfile, turn },
    isOnFace,
) {
    const getWhiteness = (x, y) => 0.5 * getLightness(x, y) - getRedness(x, y) - getYellowness(x, y);
    const measureWhiteness = (point, radius) => sampleMean(createEllipse(point, radius, 3, 6), getWhiteness);
    const bridge = getCentroid(eyes);
    const muzzle = interpolatePoints(bridge, movePoint(nose, 0, -nose.radiusY), 0.72);
    const white = Math.max(measureWhiteness(muzzle, 2), measureWhiteness(interpolatePoints(muzzle, bridge, 0.4), 2));
    const colored = Math.max(
        ...eyes
            .filter((eye) => !isFarSide(Math.sign(eye.radiusX), turn))
            .map((eye) =>
                Math.min(
                    ...[1, -1].map((sign) =>
                        measureWhiteness(movePoint(eye, 0.3 * eye.radiusX, sign * (eye.radiusY + 5)), 4),
                    ),
                ),
            ),
    );
    if (isProfile || muzzleFold || white < Math.max(MIN_WHITENESS, colored + MIN_CONTRASTS[isCat ? 'cat' : 'dog'])) {
        return [];
    }

    const isWhite = (point) => measureWhiteness(point, 0.5) > (white + colored) / 2;
    const isNearEye = (point) => eyes.some((eye) => getDistance(eye, point) < Math.abs(eye.radiusX) + 3 * MIN_RADIUS);
    function findEdges(expectedCenter, maxRadius) {
        const center = [0, -2, 2, -4, 4].map((offset) => movePoint(expectedCenter, offset, 0)).find(isWhite);
        const findEdge = (side) =>
            createRange(MIN_RADIUS, maxRadius)
                .map((radius) => movePoint(center, side * radius, 0))
                .find(
                    (point, index, points) =>
                        !isWhite(point) || isNearEye(point) || !isOnFace(point) || index === points.length - 1,
                );
        return center && SIDES.map(findEdge);
    }

    const rows = [findEdges(muzzle, MAX_MUZZLE_RADIUS) ?? [muzzle, muzzle]];
    for (const { height, maxRadius } of FOREHEAD_ROWS) {
        const center = movePoint(bridge, turn * (8 - 0.3 * height), -height);
        if (!isOnFace(center)) {
            break;
        }
        const edges = findEdges(center, maxRadius);
        rows.push(edges ?? [center, center]);
        if (!edges) {
            break;
        }
    }
    // A narrow blaze ends in a point.
    const lastRow = rows[rows.length - 1];
    if (lastRow[1].x - lastRow[0].x < 6 * MIN_RADIUS) {
        lastRow.fill(getCentroid(lastRow));
    }
    return SIDES.map((side, index) => {
        const lip = mouth.lips[index];
        const edge = rows.map((row) => row[index]);
        if (isFarSide(side, turn)) {
            return [movePoint(nose, 0.6 * side * nose.radiusX, -0.85 * nose.radiusY), ...edge.slice(1)];
        }
        const corner = lip[lip.length - (mouth.tongue ? 3 : 1)];
        return [corner, movePoint(interpolatePoints(corner, edge[0], 0.5), 2.5 * side, 0), ...edge];
    });
}
