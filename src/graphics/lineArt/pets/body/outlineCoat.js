import { getBounds, getDistance } from '../../../drawing/curves';
import { findCollar } from './findCollar';
import { outlineRuff } from './outlineRuff';
import { outlineStripes } from './outlineStripes';
import { createCoverTest, createPart, MARGINS, setMargin } from '../anatomy/parts';

/** A patch that lies within this distance of the middle of the chest is a bib. */
const CHEST_RADIUS = 85;

/** A small closed patch is more often a glint, or the ground between two legs. */
const isLargePatch = (line) => line.some((point) => getDistance(point, line[0]) > CHEST_RADIUS / 2);

const outlinePatch = (line) =>
    createPart(setMargin(line, MARGINS.leg), { contour: [], ends: ['cut', 'cut'], isPatch: true });

/** Returns the collar, the chest, the patches and the stripes of a body of measureBody.js, from front to back. */
export function outlineCoat({ pet, contours, edges, frontContours, skull, coat, otherHeads, getColor, findPatches }) {
    const parts = [];
    const createHiddenTest = () => createCoverTest([...frontContours, ...parts.map(({ contour }) => contour)]);

    parts.push(...findCollar({ turn: pet.turn, isHidden: createHiddenTest(), getColor }, edges));
    const patches = pet.isTabby || otherHeads.length > 0 ? [] : findPatches(createHiddenTest());
    // The edge of a bib is broken by the shadow of the chin, so it gets its usual shape.
    const chest = { x: 0, y: getBounds(skull).bottom + CHEST_RADIUS / 2 };
    const bodyPatches = patches.filter((line) => line.some((point) => getDistance(point, chest) > CHEST_RADIUS));
    if (parts.length === 0 && !(pet.isCat && pet.isProfile)) {
        parts.push(...outlineRuff(skull, { coat, hasBib: bodyPatches.length < patches.length }, edges));
    }
    parts.push(...bodyPatches.filter(isLargePatch).map(outlinePatch));
    const stripes = pet.isTabby ? outlineStripes(contours, createHiddenTest(), edges) : [];
    // One or two stripes do not read as a pattern.
    return stripes.length > 2 ? [...parts, ...stripes] : parts;
}
