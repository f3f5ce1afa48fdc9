// The space of a body is upright, and has its origin between the eyes.
import { getBounds } from '../../../drawing/curves';
import { findCollar } from './findCollar';
import { findForelegs } from './findForelegs';
import { findPaws } from './findPaws';
import { outlineLyingLegs, outlineSittingLegs } from './outlineFoldedLegs';
import { outlineForelegs } from './outlineForelegs';
import { outlineRuff } from './outlineRuff';
import { outlineStripes } from './outlineStripes';
import { createCoverTest, MARGINS } from './parts';
import { traceLimbs } from './traceLimbs';

function outlineLegs({ contours, headContours, coat }, freePaws, edges) {
    const forelegs = findForelegs(contours, coat, edges);
    const chinY = getBounds(headContours.flat()).bottom;
    if (!forelegs.some(({ top }) => top.y > chinY + 2 * MARGINS.ear)) {
        return outlineLyingLegs({ chinY, hasFreePaws: freePaws.length > 0 }, contours, edges);
    }
    return [...outlineForelegs(forelegs, freePaws, edges), ...outlineSittingLegs(forelegs, contours, edges)];
}

/**
 * Returns the parts of a `pet` below its head, from front to back. `body` has the `contours` and the `notches` of the
 * silhouette, the `headContours`, the `skull` among them, the `coat` and `getColor(point)`.
 */
export function outlineBody(pet, body, edges) {
    const { contours, notches, headContours, skull, coat, getColor } = body;
    const parts = [];
    const createHiddenTest = () => createCoverTest([...headContours, ...parts.map(({ contour }) => contour)]);

    parts.push(...findCollar({ turn: pet.turn, isHidden: createHiddenTest(), getColor }, edges));
    if (parts.length === 0 && !(pet.isCat && pet.isProfile)) {
        parts.push(...outlineRuff(skull, coat, edges));
    }
    const freePaws = findPaws(contours, createHiddenTest(), edges);
    const legs = outlineLegs(body, freePaws, edges);
    const isOnDrawnPaw = createCoverTest(legs.map(({ paw = [] }) => paw));
    parts.push(...legs, ...freePaws.filter(({ paw }) => !paw.some(isOnDrawnPaw)));
    parts.push(...traceLimbs(notches, { parts, isHidden: createHiddenTest() }, edges));
    const stripes = pet.isTabby ? outlineStripes(contours, createHiddenTest(), edges) : [];
    // One or two stripes do not read as a pattern.
    return stripes.length > 2 ? [...parts, ...stripes] : parts;
}

/** The bodies of a group share one silhouette, so they keep their traced outlines and get only their paws. */
export const outlineGroup = ({ contours, headContours }, edges) =>
    findPaws(contours, createCoverTest(headContours), edges);
