import { getQuantile } from '../../../utilities/math/series';
import { interpolateSpline } from '../../drawing/curves';
import { fitParameters } from './fitParameters';
import { CIRCLE, placeShape } from './headSpace';
import { sampleMean, samplePoints } from './readHead';

const SPOT = { radiusX: 3.4, radiusY: 4.2 };
/** The margins at which a spot and the fur around it are sampled. */
const MARGINS = { inside: -1.5, outside: 4 };
/** A spot is this much lighter and more yellow than nearly all the fur around it. */
const MIN_CONTRAST = 0.1;
/** A white spot is the top of a mask, as on a husky. */
const MIN_YELLOWNESS = 0.41;

function fitSpot({ getLightness, getYellowness }, eye) {
    const getTan = (x, y) => getLightness(x, y) + getYellowness(x, y);
    const priors = { x: [eye.x - 0.75 * eye.radiusX, 2.5], y: [eye.y - 10.5, 2.5] };
    return fitParameters(priors, ({ x, y }) => {
        const [inside, outside] = [MARGINS.inside, MARGINS.outside].map((margin) =>
            placeShape(CIRCLE, { ...SPOT, x, y }, margin),
        );
        return sampleMean(inside, getTan) - getQuantile(samplePoints(outside, getTan), 0.8);
    });
}

function outlineSpot({ x, y }, eye) {
    // The eye is drawn larger than it is.
    const maxY = eye.y - eye.radiusY - SPOT.radiusY - 2;
    const frame = { ...SPOT, x, y: Math.min(y, maxY), slant: -0.35 * Math.sign(eye.radiusX) };
    return interpolateSpline(placeShape(CIRCLE, frame), 1, true);
}

/** Returns the contours of the tan spots over the eyes, as on a Rottweiler, or none. */
export function findBrowSpots(patch, { eyes }) {
    const contours = [];
    for (const eye of eyes) {
        const { x, y, score } = fitSpot(patch, eye);
        if (eyes.length < 2 || score < MIN_CONTRAST || patch.getYellowness(x, y) < MIN_YELLOWNESS) {
            return [];
        }
        contours.push(outlineSpot({ x, y }, eye));
    }
    return contours;
}
