import { clamp } from '../../../utilities/clamp';
import { getFrameContact } from './regionMeasures';

/** `grayOffset` keeps two grays, whose hues are noise, from matching. A highlight is pale, so it needs the loose test. */
const LOOSE_HUE_TEST = { grayOffset: 10, angleWeight: 0.7 };
const STRICT_HUE_TEST = { grayOffset: 1400, angleWeight: 3 };
/** In pixels of the outline size: about a face in a portrait. */
const MAX_PATCH_AREA = 15000;
/** How far contact with the frame, which suggests a background, rules out a patch. */
const BACKGROUND_EXEMPTION = 0.7;
/** The visible shares at which a boundary is fully soft and fully crisp. */
const SOFT_VISIBILITY = 0.65;
const CRISP_VISIBILITY = 0.73;
/** Skin and most fur are redder than this. A soft boundary between two greens or blues is usually a real one. */
const MIN_WARM_REDNESS = 10;

function matchHues({ first, second }, { grayOffset, angleWeight }) {
    const dot = Math.max(0, first.redness * second.redness + first.yellowness * second.yellowness);
    const cross = Math.abs(first.redness * second.yellowness - first.yellowness * second.redness);
    return dot / (dot + grayOffset + angleWeight * cross);
}

/**
 * Returns how likely (0-1) a boundary is a change of light on one object. Both its sides then have one hue, and either
 * it surrounds a small patch or it is soft and lies on skin or fur.
 */
export function getShadingShare(boundary) {
    const { first, second, length, visibleLength } = boundary;
    const frameContact = Math.max(getFrameContact(first), getFrameContact(second));
    const smallness = 1 - Math.min(first.area, second.area) / MAX_PATCH_AREA;
    const softness = clamp((CRISP_VISIBILITY - visibleLength / length) / (CRISP_VISIBILITY - SOFT_VISIBILITY), 0, 1);
    return Math.max(
        matchHues(boundary, LOOSE_HUE_TEST) * smallness * (1 - BACKGROUND_EXEMPTION * frameContact),
        Math.min(first.redness, second.redness) > MIN_WARM_REDNESS
            ? matchHues(boundary, STRICT_HUE_TEST) * softness
            : 0,
    );
}
