// The space of a body is upright, and has its origin between the eyes.
import { getBounds, getDistance } from '../../../drawing/curves';
import { findCollar } from './findCollar';
import { findForelegs } from './findForelegs';
import { findPaws } from './findPaws';
import { outlineLyingLeg, outlineSittingLegs } from './outlineFoldedLegs';
import { outlineForelegs } from './outlineForelegs';
import { outlineRuff } from './outlineRuff';
import { outlineStripes } from './outlineStripes';
import { createCoverTest, createPart, MARGINS, setMargin } from './parts';
import { traceLimbs } from './traceLimbs';

/** A patch that lies within this distance of the middle of the chest is a bib. */
const CHEST_RADIUS = 85;

/** A small closed patch is more often a glint, or the ground between two legs. */
const isLargePatch = (line) => line.some((point) => getDistance(point, line[0]) > CHEST_RADIUS / 2);

const outlinePatch = (line) =>
    createPart(setMargin(line, MARGINS.leg), { contour: [], ends: ['cut', 'cut'], isPatch: true });

function outlineLegs({ contours, headContours, coat }, freePaws, edges) {
    const forelegs = findForelegs(contours, coat, edges);
    const chinY = getBounds(headContours.flat()).bottom;
    if (!forelegs.some(({ top }) => top.y > chinY + 2 * MARGINS.ear)) {
        return outlineLyingLeg(contours, edges);
    }
    return [...outlineForelegs(forelegs, freePaws, edges), ...outlineSittingLegs(forelegs, contours, edges)];
}

/**
 * Returns the parts of a `pet` below its head, from front to back. `body` has the `contours` and the `notches` of the
 * silhouette, the `headContours`, the `skull` among them, the `coat`, `getColor(point)` and
 * `findPatches(isHidden)`.
 */
export function outlineBody(pet, body, edges) {
    const { contours, notches, headContours, skull, coat, getColor, findPatches } = body;
    const parts = [];
    const createHiddenTest = () => createCoverTest([...headContours, ...parts.map(({ contour }) => contour)]);

    parts.push(...findCollar({ turn: pet.turn, isHidden: createHiddenTest(), getColor }, edges));
    const patches = pet.isTabby ? [] : findPatches(createHiddenTest());
    // The edge of a bib is broken by the shadow of the chin, so it gets its usual shape.
    const chest = { x: 0, y: getBounds(skull).bottom + CHEST_RADIUS / 2 };
    const bodyPatches = patches.filter((line) => line.some((point) => getDistance(point, chest) > CHEST_RADIUS));
    if (parts.length === 0 && !(pet.isCat && pet.isProfile)) {
        parts.push(...outlineRuff(skull, { coat, hasBib: bodyPatches.length < patches.length }, edges));
    }
    const freePaws = findPaws(contours, createHiddenTest(), edges);
    const legs = outlineLegs(body, freePaws, edges);
    const isOnDrawnPaw = createCoverTest(legs.map(({ paw = [] }) => paw));
    parts.push(...legs, ...freePaws.filter(({ paw }) => !paw.some(isOnDrawnPaw)));
    parts.push(...traceLimbs(notches, { parts, isHidden: createHiddenTest() }, edges));
    parts.push(...bodyPatches.filter(isLargePatch).map(outlinePatch));
    const stripes = pet.isTabby ? outlineStripes(contours, createHiddenTest(), edges) : [];
    // One or two stripes do not read as a pattern.
    return stripes.length > 2 ? [...parts, ...stripes] : parts;
}

/** The bodies of a group share one silhouette, so they keep their traced outlines and get only their paws. */
export const outlineGroup = ({ contours, headContours }, edges) =>
    findPaws(contours, createCoverTest(headContours), edges);
