// A ball lies on the ground beside a person's foot, in the space of builds.js.
import { createRange } from '../../../../utilities/math/series';
import { createArch, createEllipse } from '../../../drawing/shapes';
import { transformLayer } from '../../../drawing/stackLayers';
import { createLayer } from '../../anatomy/layers';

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

/** Returns the Layer of the ball `prop` in front of a person of `build` in a `stance` of stances.js. */
export function drawBall(prop, { lap }, { torsoLength, legBoneLength, legRadius }) {
    const ball = createLayer(createEllipse({ x: 0, y: 0 }, RADIUS, RADIUS, 48), { seams: SEAM_LISTERS[prop]() });
    const x = (lap ? 3 * legRadius : 1.15 * legBoneLength) + 3.8 * legRadius + RADIUS;
    return transformLayer(ball, { x, y: torsoLength + (lap ? legRadius : 1.55 * legBoneLength), angle: 20 });
}
