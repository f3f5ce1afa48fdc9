import { getBounds, getRegionArea } from '../../drawing/curves';
import { getCentroid, movePoint } from '../../drawing/shapes';
import { arrangeParts } from './arrangeParts';

/** In squares of a face's size. */
const USUAL_BODY_AREA = 28;

/** Returns a head at the top of the `silhouette` of a dog or a cat whose face does not show. */
export function guessHead(silhouette, kind) {
    const size = Math.sqrt(getRegionArea(silhouette) / USUAL_BODY_AREA);
    const points = silhouette.flat();
    const { top } = getBounds(points);
    const bridge = { x: getCentroid(points.filter(({ y }) => y < top + size)).x, y: top + 1.2 * size };
    const eyes = [-0.5, 0.5].map((share) => movePoint(bridge, share * size, 0));
    return {
        ...arrangeParts(eyes, movePoint(bridge, 0, 0.7 * size)),
        kind,
        isGuessed: true,
        eyeEvidences: [0, 0],
        traits: { longFur: 0, tabby: 0 },
    };
}
