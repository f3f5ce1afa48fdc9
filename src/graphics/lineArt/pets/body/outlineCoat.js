import { getBounds, getDistance } from '../../../drawing/curves';
import { createEllipse } from '../../../drawing/shapes';
import { outlineSpots } from '../../anatomy/outlineSpots';
import { createCoverTest, createPart, MARGINS, setMargin } from '../../anatomy/parts';
import { splitContour } from '../../featureKit/splitContour';
import { findCollar } from './findCollar';
import { outlineRuff } from './outlineRuff';
import { outlineStripes } from './outlineStripes';

/** A patch that lies within this distance of the middle of the chest is a bib. */
const CHEST_RADIUS = 85;
const MIN_SPOT_COUNT = 15;
/** Each patch lies at a share of the line around the torso. */
const SADDLE = [
    { share: 0.78, radius: 38 },
    { share: 0.6, radius: 24 },
];

/** A small closed patch is more often a glint, or the ground between two legs. */
const isLargePatch = (line) => line.some((point) => getDistance(point, line[0]) > CHEST_RADIUS / 2);

const outlinePatch = (line) =>
    createPart(setMargin(line, MARGINS.leg), { contour: [], ends: ['cut', 'cut'], isPatch: true });

/** The patches of the photo do not fit a redrawn body, which gets round ones along its back instead. */
function shapeSaddle(limbs) {
    const { line, contour } = limbs.find(({ isTorso }) => isTorso);
    const isOnTorso = createCoverTest([contour]);
    return SADDLE.flatMap(({ share, radius }) =>
        splitContour(createEllipse(line[Math.floor(share * line.length)], radius, 1.25 * radius, 120), isOnTorso),
    );
}

/** Returns the collar, the chest, and the patches, spots or stripes of a body of measureBody.js, from front to back. */
export function outlineCoat({
    pet,
    contours,
    edges,
    frontContours,
    skull,
    coat,
    otherHeads,
    limbs = [],
    getColor,
    findPatches,
    findSpots,
}) {
    const parts = [];
    const createHiddenTest = () => createCoverTest([...frontContours, ...parts.map(({ contour }) => contour)]);

    parts.push(...findCollar({ turn: pet.turn, isHidden: createHiddenTest(), getColor }, edges));
    const patches = pet.isTabby || otherHeads.length > 0 ? [] : findPatches(createHiddenTest());
    // The edge of a bib is broken by the shadow of the chin, so it gets its usual shape.
    const chest = { x: 0, y: getBounds(skull).bottom + CHEST_RADIUS / 2 };
    const bodyPatches = patches.filter((line) => line.some((point) => getDistance(point, chest) > CHEST_RADIUS));
    if (parts.length === 0 && !(pet.isProfile && (pet.isCat || coat === 'short'))) {
        parts.push(...outlineRuff(skull, { coat, hasBib: bodyPatches.length < patches.length }, edges));
    }
    const isSpotted = pet.breed.marking === 'spots' && limbs.length > 0 && (patches.length > 0 || pet.hasLongFur);
    if (!pet.isTabby && !isSpotted) {
        const largePatches = bodyPatches.filter(isLargePatch);
        const hasSaddle =
            limbs.length > 0 && (largePatches.length > 0 || (pet.breed.marking === 'blaze' && patches.length > 0));
        return [...parts, ...(hasSaddle ? shapeSaddle(limbs) : largePatches).map(outlinePatch)];
    }
    const isHidden = createHiddenTest();
    if (isSpotted || findSpots().filter((spot) => !isHidden(spot)).length >= MIN_SPOT_COUNT) {
        const plainPoints = [chest, ...limbs.flatMap(({ clefts = [] }) => clefts.flat())];
        return [
            ...parts,
            ...outlineSpots(
                contours,
                (point) =>
                    edges.isOnSubject(point) &&
                    !isHidden(point) &&
                    plainPoints.every((other) => getDistance(point, other) > CHEST_RADIUS / 2.5),
            ),
        ];
    }
    const stripes = outlineStripes(contours, isHidden, edges);
    // One or two stripes do not read as a pattern.
    return stripes.length > 2 ? [...parts, ...stripes] : parts;
}
