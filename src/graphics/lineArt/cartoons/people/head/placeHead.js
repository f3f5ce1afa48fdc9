import { clamp } from '../../../../../utilities/clamp';
import { createPlacer, mapLayers } from '../../figure';

/** Where a head turns on its neck, above its chin. */
const PIVOT_HEIGHT = 14;
/** In degrees. */
const MAX_TILT = 12;

const readTilt = ({ profileDirection, space }) =>
    profileDirection ? 0 : clamp(0.7 * space.rollDegrees, -MAX_TILT, MAX_TILT);

/**
 * Returns the result of drawHead for a `person` on a neck that starts at the origin. By default it tilts as in the
 * photo.
 */
export function placeHead({ back, front, neck }, person, { neckLength, tilt = readTilt(person.head) }) {
    const placePoint = createPlacer({ y: -neckLength - PIVOT_HEIGHT, angle: tilt });
    const placeLayers = (layers) =>
        mapLayers(layers, ({ x, y }) => placePoint({ x: x - neck.x, y: y - neck.y + PIVOT_HEIGHT }));
    return { back: placeLayers(back), front: placeLayers(front), tilt };
}
