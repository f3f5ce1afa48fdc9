import { getBounds, getDistance } from '../../../drawing/curves';
import { outlineSpots } from '../../anatomy/outlineSpots';
import { createCoverTest, createPart, MARGINS, setMargin } from '../../anatomy/parts';
import { findCollar } from './findCollar';
import { outlineRuff } from './outlineRuff';
import { outlineStripes } from './outlineStripes';

/** A patch that lies within this distance of the middle of the chest is a bib. */
export const CHEST_RADIUS = 85;
export const MIN_SPOT_COUNT = 15;

/** A small closed patch is more often a glint, or the ground between two legs. */
export const isLargePatch = (line) => line.some((point) => getDistance(point, line[0]) > CHEST_RADIUS / 2);

const outlinePatch = (line) =>
    createPart(setMargin(line, MARGINS.leg), { contour: [], ends: ['cut', 'cut'], isPatch: true });

/** Returns the collar, the chest, and the patches, spots or stripes of a body of measureBody.js, from front to back. */
export function outlineCoat({ pet, contours, edges, frontContours, skull, coat, getColor, findPatches, findSpots }) {
    const parts = [];
    const createHiddenTest = () => createCoverTest([...frontContours, ...parts.map(({ contour }) => contour)]);

    parts.push(...findCollar({ turn: pet.turn, isHidden: createHiddenTest(), getColor }, edges));
    const patches = pet.isTabby ? [] : findPatches(createHiddenTest());
    // The edge of a bib is broken by the shadow of the chin, so it gets its usual shape.
    const chest = { x: 0, y: getBounds(skull).bottom + CHEST_RADIUS / 2 };
    const bodyPatches = patches.filter((line) => line.some((point) => getDistance(point, chest) > CHEST_RADIUS));
    if (parts.length === 0 && !(pet.isProfile && (pet.isCat || coat === 'short'))) {
        parts.push(...outlineRuff(skull, { coat, hasBib: bodyPatches.length < patches.length }, edges));
    }
    if (!pet.isTabby) {
        return [...parts, ...bodyPatches.filter(isLargePatch).map(outlinePatch)];
    }
    const isHidden = createHiddenTest();
    if (findSpots().filter((spot) => !isHidden(spot)).length >= MIN_SPOT_COUNT) {
        const isAllowed = (point) =>
            edges.isOnSubject(point) && !isHidden(point) && getDistance(point, chest) > CHEST_RADIUS / 2.5;
        return [...parts, ...outlineSpots(contours, isAllowed)];
    }
    const stripes = outlineStripes(contours, isHidden, edges);
    // One or two stripes do not read as a pattern.
    return stripes.length > 2 ? [...parts, ...stripes] : parts;
}
