import { getRamp } from '../../../utilities/math/series';
import { getDistance, smoothCurve } from '../../drawing/curves';
import { sampleFibers } from '../strands/fibers';
import { sampleBoundary } from '../workingPixels';
import { getHairFlow } from './hairFlow';

/** The coherence that the usual flow of hair counts as. It decides where hair is too dark to show fibers. */
const FLOW_COHERENCE = 0.12;
const HEADING_WEIGHT = FLOW_COHERENCE / 4;
const WAVINESS_RAMP = [0.3, 0.55];
/** In face sizes. */
const WAVELENGTH = 0.55;
/** Over this range of boundaries, the fibers in the photo become the edge of the hair rather than its strands. */
const EDGE_RAMP = [0.35, 0.12];
/** Over this range of face sizes, the photo starts to resolve strands. */
const SIZE_RAMP = [50, 150];
/** A strand turns to a new direction within about this share of the face's size. */
const STIFFNESS = 0.07;
/** In working pixels. */
const STEP_LENGTH = 4.5;
const STRAND_SIGMA = 1.6;

/** Returns the direction of the hair of `head` at `point`, with the sign that agrees with `heading`. */
export function getStrandDirection(results, head, point, heading) {
    const fibers = sampleFibers(results.textureMap, point);
    const flow = getHairFlow(head, point);
    const getSign = ({ x, y }) => (x * heading.x + y * heading.y < 0 ? -1 : 1);
    const fiberWeight =
        getSign(fibers) *
        fibers.coherence *
        getRamp(head.size, SIZE_RAMP[0], SIZE_RAMP[1]) *
        getRamp(sampleBoundary(results, point), EDGE_RAMP[0], EDGE_RAMP[1]);
    const flowWeight = getSign(flow) * FLOW_COHERENCE * (flow.x * heading.x + flow.y * heading.y) ** 2;
    // Distinct fibers that agree on no direction are loose curls.
    const waviness = getRamp(fibers.amplitude - 2 * fibers.coherence, WAVINESS_RAMP[0], WAVINESS_RAMP[1]);
    const wave = waviness * Math.sin((2 * Math.PI * getDistance(head.crown, point)) / (WAVELENGTH * head.size));
    return normalizeVector(
        fiberWeight * fibers.x + flowWeight * (flow.x - wave * flow.y) + HEADING_WEIGHT * heading.x,
        fiberWeight * fibers.y + flowWeight * (flow.y + wave * flow.x) + HEADING_WEIGHT * heading.y,
    );
}

function normalizeVector(x, y) {
    const length = Math.sqrt(x * x + y * y) || 1;
    return { x: x / length, y: y / length };
}

/** Returns the line that leaves `point` in `direction` and follows the hair while `canContinue(point, length)`. */
export function traceStrand(results, head, { point, direction, isStraight }, canContinue) {
    const turnShare = isStraight ? 0 : Math.min(0.5, STEP_LENGTH / (STIFFNESS * head.size));
    const line = [];
    let heading = direction;
    let next = point;
    do {
        line.push(next);
        const target = line.length > 1 ? getStrandDirection(results, head, next, heading) : direction;
        heading = normalizeVector(
            heading.x + turnShare * (target.x - heading.x),
            heading.y + turnShare * (target.y - heading.y),
        );
        next = { x: next.x + STEP_LENGTH * heading.x, y: next.y + STEP_LENGTH * heading.y };
    } while (canContinue(next, line.length * STEP_LENGTH));
    return smoothCurve(line, STRAND_SIGMA);
}
