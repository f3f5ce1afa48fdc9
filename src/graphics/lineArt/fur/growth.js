import { getDirection } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { POINT_SPACING } from '../lines/line';
import { computeFlow } from '../pixels/flowField';
import { TEXTURE_SCALE } from '../pixels/measureTexture';
import { scaleSize } from '../pixels/renderer';
import { sampleFibers } from '../strands/fibers';
import { findNearestHead } from './petHeads';

/** The coherence that the usual growth counts as. It decides where the photo shows no direction. */
const USUAL_COHERENCE = 0.14;
const GRAVITY = 0.8;
/** A hair turns to the growth by this share at each point, and samples it once in this many points. */
const STEERING = 0.22;
const SAMPLE_INTERVAL = 4;

/** In pixels of the growth map. */
const GROWTH_SIGMA = 6;

/** Returns the growth map: the direction that neighboring locks share, in the format of the texture map. */
export function readGrowthMap({ planes, size }, renderer) {
    const smallPlanes = renderer.resizeImage(
        renderer.resizeImage(planes, scaleSize(size, 0.5)),
        scaleSize(size, TEXTURE_SCALE),
    );
    return renderer.readPixelMap(renderer.blurImage(computeFlow(renderer, smallPlanes), GROWTH_SIGMA));
}

export const getAlignment = (first, second) => first.x * second.x + first.y * second.y;

/** Returns a number from 0 to 1 that varies without a pattern between points, and is the same on every run. */
export const getVariation = ({ x, y }) =>
    Math.abs(43758.5 * Math.sin(12.99 * Math.round(x) + 78.23 * Math.round(y))) % 1;

/** Returns the unit vector along which fur usually grows at `point`: away from the nearest nose, and down. */
export function getUsualGrowth(petHeads, point) {
    const away = getDirection(findNearestHead(petHeads, point)?.nose ?? point, point);
    return getDirection({ x: 0, y: -GRAVITY }, away);
}

/** Returns the unit vector from the roots to the tips of the photo's fur at `point`. */
function sampleGrowth({ petHeads, growthMap }, point) {
    const usual = getUsualGrowth(petHeads, point);
    const fibers = sampleFibers(growthMap, point);
    // A direction across the usual growth is more likely an edge or a fold than fur.
    const weight = (1.5 * getAlignment(fibers, usual) * fibers.coherence) / USUAL_COHERENCE;
    return getDirection({ x: -weight * fibers.x, y: -weight * fibers.y }, usual);
}

/** Returns the line of `length` that follows the fur through `center`, from root to tip. */
export function traceHair(results, center, length) {
    const [toRoot, toTip] = [-POINT_SPACING, POINT_SPACING].map((step) => {
        const points = [center];
        let growth = sampleGrowth(results, center);
        let direction = growth;
        for (let index = 1; index * POINT_SPACING <= length / 2; index += 1) {
            growth = index % SAMPLE_INTERVAL === 0 ? sampleGrowth(results, points[index - 1]) : growth;
            direction = getDirection({ x: -STEERING * growth.x, y: -STEERING * growth.y }, direction);
            points.push(movePoint(points[index - 1], step * direction.x, step * direction.y));
        }
        return points;
    });
    return [...toRoot.reverse(), ...toTip.slice(1)];
}
