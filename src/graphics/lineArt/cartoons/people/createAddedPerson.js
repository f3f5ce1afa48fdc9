// Somebody whom the user adds is measured like anybody else, but beside the picture, where the photo suggests nothing.
import { getCenter } from '../../../photo/rects';
import { createDetection } from '../../../subject/findHiddenHead';
import { addAppearance } from './measuring/measureGroup';
import { measurePerson } from './measuring/measurePerson';

const CHILD = { maturity: 0.45, pixelCount: 0, presenceLogit: -1, garments: { dress: 0 } };
/** Any other hair goes with lashes and a woman's build. */
const NEUTRAL_HAIR_NAMES = ['short', 'buzz', 'curly', 'cornrows', 'locs', 'bald'];

/**
 * Returns a person of measureGroup.js with a `look`, who stands to the right of everybody and level with `neighbor`, which
 * is undefined if there are only pets. Those with a higher `index` stand farther right.
 */
export function createAddedPerson({ look, index, neighbor }, earlierResults, renderer) {
    const { width, height } = earlierResults.picture;
    const bounds = neighbor?.detectedFace.bounds ?? { x: 0, y: 0, width: height / 4, height: height / 4 };
    const center = { x: (5 + index) * width, y: getCenter(bounds).y };
    const results = { ...earlierResults, isInSilhouette: () => false };
    const hair = look.hair ?? 'short';
    const face = {
        ...createDetection(center, bounds.width),
        ...CHILD,
        femininity: NEUTRAL_HAIR_NAMES.includes(hair) ? 0.3 : 1,
    };
    const person = measurePerson(face, results, renderer);
    const fields = { look: { ...look, hair }, isTouching: [true, false], prop: null };
    return addAppearance({ ...person, ...fields }, [person.head], results, renderer);
}
