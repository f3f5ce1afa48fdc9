import { transformLayer } from '../../../../drawing/stackLayers';
import { drawSymmetricTemplate } from '../../../layers';
import { locatePalm } from '../body/limb';

// The templates are of the right half, for a shoulder at x = 32.
const PAGES = { edge: 'M0-18 Q14-34 38-32 L40 16 H0' };
const COVER = { edge: 'M0-15 L44-25 V23 L0 32', seams: 'M4-17 V32', trims: 'M12-6 L34-11 V-1 L12 4 Z' };

/** An open book is held at its edges, with its cover toward the viewer. */
export function planBook(build) {
    const gesture = { angles: [36, -14], hand: 'relaxed', front: 'hand', wristAngle: -66 };
    const palm = locatePalm(gesture, build);
    const placement = { y: palm.y - 1.1 * build.radius, scale: palm.x / 42 };
    return {
        gestures: [gesture, gesture],
        held: [PAGES, COVER].map((part) => transformLayer(drawSymmetricTemplate(part), placement)),
    };
}
