import { SURROUNDINGS_SCALE } from '../pixels/surroundings';

/** The steps of the rays that test for enclosure. None points down, since a subject often runs off the bottom. */
const RAYS = [
    { dx: -12, dy: 0 },
    { dx: -12, dy: -4 },
    { dx: 0, dy: -12 },
    { dx: 12, dy: -4 },
    { dx: 12, dy: 0 },
];
/** Within this share of the way from the middle to the frame, a shape counts as subject without being enclosed. */
const CENTRAL_RADIUS = 0.3;
const BACKGROUND_WEIGHT = 0.66;
/** Below this byte of edge strength a shape is out of focus, and its distance from the subject counts many times over. */
const FOCUSED_STRENGTH = 58;
const DEFOCUS_EXPONENT = 4;
/** Edge strength is sampled once per this many pixel sides of a contour. */
const STRENGTH_SAMPLE_SPACING = 8;
/** A shape whose center is within this many pixels of the edge of the picture would only double the page frame. */
const FRAME_CLEARANCE = 9;
/** The byte of grain up to which a surface is smooth. */
const SMOOTH_GRAIN = 36;

const getCenter = ({ bounds }) => ({ x: (bounds.left + bounds.right) / 2, y: (bounds.top + bounds.bottom) / 2 });

function doesRayMeetOutline({ width, height, data }, startX, startY, { dx, dy }) {
    for (let x = startX, y = startY; x >= 0 && y >= 0 && x < width && y < height; x += dx, y += dy) {
        if (data[4 * ((y | 0) * width + (x | 0)) + 2] >= 128) {
            return true;
        }
    }
    return false;
}

function measureEdgeStrength({ contours: [sides] }, inkMap, edgeMap) {
    let strengthSum = 0;
    for (let index = 0; index < sides.length; index += STRENGTH_SAMPLE_SPACING) {
        const pixel = sides[index] >> 2;
        const x = (((pixel % inkMap.width) / inkMap.width) * edgeMap.width) | 0;
        const y = ((pixel / inkMap.width / inkMap.height) * edgeMap.height) | 0;
        strengthSum += edgeMap.data[4 * (y * edgeMap.width + x) + 1];
    }
    return strengthSum / Math.ceil(sides.length / STRENGTH_SAMPLE_SPACING);
}

export function isAlongFrame(shape, { width, height }) {
    const { x, y } = getCenter(shape);
    return Math.min(x, y, width - x, height - y) < FRAME_CLEARANCE;
}

/**
 * Returns 1 for a shape on the subject, which is enclosed by outlines or central. It returns less in the background,
 * and down to 0 where that is out of focus.
 */
export function getSubjectWeight(shape, { inkMap, edgeMap }) {
    const { x, y } = getCenter(shape);
    const enclosure = RAYS.filter((ray) => doesRayMeetOutline(inkMap, x, y, ray)).length / RAYS.length;
    const centrality = 1 + CENTRAL_RADIUS - Math.hypot((2 * x) / inkMap.width - 1, (2 * y) / inkMap.height - 1);
    const penalty = 1 - Math.max(enclosure, centrality, BACKGROUND_WEIGHT);
    if (penalty <= 0) {
        return 1;
    }
    const defocus = Math.max(1, FOCUSED_STRENGTH / measureEdgeStrength(shape, inkMap, edgeMap));
    return Math.max(0, 1 - penalty * defocus ** DEFOCUS_EXPONENT);
}

/** Returns 1 for a shape on a smooth surface, and less in grass, fur or waves, where a line says little. */
export function getSmoothness(shape, { width, data }) {
    const { x, y } = getCenter(shape);
    const grain = data[4 * (Math.floor(y * SURROUNDINGS_SCALE) * width + Math.floor(x * SURROUNDINGS_SCALE)) + 1];
    return Math.min(1, SMOOTH_GRAIN / grain);
}
