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

/** Returns 1 for a shape on the subject, which is enclosed by outlines or central, and less in the background. */
export function getSubjectWeight(shape, inkMap) {
    const { x, y } = getCenter(shape);
    const enclosure = RAYS.filter((ray) => doesRayMeetOutline(inkMap, x, y, ray)).length / RAYS.length;
    const centrality = 1 + CENTRAL_RADIUS - Math.hypot((2 * x) / inkMap.width - 1, (2 * y) / inkMap.height - 1);
    return Math.min(1, Math.max(enclosure, centrality, BACKGROUND_WEIGHT));
}

/** Returns 1 for a shape on a smooth surface, and less in grass, fur or waves, where a line says little. */
export function getSmoothness(shape, { width, data }) {
    const { x, y } = getCenter(shape);
    const grain = data[4 * (Math.floor(y * SURROUNDINGS_SCALE) * width + Math.floor(x * SURROUNDINGS_SCALE)) + 1];
    return Math.min(1, SMOOTH_GRAIN / grain);
}
