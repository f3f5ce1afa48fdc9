import { createRange } from '../../../../../utilities/math/series';
import { createArch, createEllipse } from '../../../../drawing/shapes';
import { transformLayer } from '../../../../drawing/stackLayers';
import { createLayer } from '../../../layers';

const RADIUS = 32;

/** `share` is the distance from the center in radii. */
function locatePoint(share, degrees) {
    const radians = (degrees * Math.PI) / 180;
    return { x: share * RADIUS * Math.sin(radians), y: -share * RADIUS * Math.cos(radians) };
}

/** One pentagon in the middle, and a seam from each of its corners to a pentagon on the rim. */
function listSoccerSeams() {
    // prettier-ignore
    const fifth = [[[0.36, 72], [0.36, 0], [0.64, 0]], [[1.1, -20], [0.82, -22], [0.64, 0], [0.82, 22], [1.1, 20]], [[0.82, 22], [0.82, 50]]];
    return createRange(0, 288, 72).flatMap((turn) =>
        fifth.map((seam) => seam.map(([share, degrees]) => locatePoint(share, turn + degrees))),
    );
}

function listBasketballSeams() {
    const createSeam = (start, end, sag) =>
        createArch(locatePoint(1.05, start), locatePoint(1.05, end), { sag: sag * RADIUS });
    return [createSeam(0, 180, 0.1), createSeam(270, 90, 0.1), createSeam(310, 50, 0.26), createSeam(130, 230, 0.2)];
}

const SEAM_LISTERS = { soccerBall: listSoccerSeams, basketball: listBasketballSeams };

/** Returns where a ball lies in front of a person of `build` in a `stance` of stances.js. */
export const locateBall = ({ lap }, { torsoLength, legBoneLength, legRadius }) => ({
    x: (lap ? 3 * legRadius : 1.25 * legBoneLength) + 4.4 * legRadius + RADIUS,
    y: torsoLength + (lap ? legRadius : 1.55 * legBoneLength),
});

export const locateBounce = (palm) => ({ x: palm.x, y: palm.y + 1.7 * RADIUS });

export function drawBall(prop, center) {
    const ball = createLayer(createEllipse({ x: 0, y: 0 }, RADIUS, RADIUS, 48), { seams: SEAM_LISTERS[prop]() });
    return transformLayer(ball, { ...center, angle: 20 });
}
