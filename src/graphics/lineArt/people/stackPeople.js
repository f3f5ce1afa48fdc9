import { findBest } from '../../../utilities/math/series';
import { indexRegion } from '../../drawing/clipRegion';
import { resampleCurve } from '../../drawing/curves';
import { mapRegion } from '../../drawing/shapes';
import { createCoverTest, createRegionEdges, CURVE_SPACING, stackParts } from '../anatomy/parts';
import { createBodyPart } from './bodyPart';

/** Returns the stack for the edge of a `region` that lies inside the indexed `silhouette`, before somebody else. */
function stackOutline({ space, region, isSpare }, frontContours, silhouette) {
    const parts = mapRegion(region, space.fromPicture).map((contour) =>
        createBodyPart(resampleCurve([...contour, contour[0]], CURVE_SPACING), { contour: [], isSpare }),
    );
    return {
        space,
        parts,
        lines: stackParts(parts, mapRegion(frontContours, space.fromPicture), createRegionEdges(silhouette, space)),
    };
}

/** Returns the stack for the `parts` inside the `region` of a person. That and `frontContours` are in picture units. */
function stackPerson({ space, parts, region }, frontContours) {
    const front = mapRegion(frontContours, space.fromPicture);

    function hideClefts({ clefts }, index) {
        const isHidden = clefts && createCoverTest([...front, ...parts.slice(0, index).map(({ contour }) => contour)]);
        return { clefts: clefts?.filter((cleft) => !cleft.some(isHidden)) };
    }

    return {
        space,
        parts: parts.map(hideClefts),
        lines: stackParts(parts, front, createRegionEdges(indexRegion(region), space)),
    };
}

/** Returns the stacks of `people`, who are ordered from front to back, and of the pets that are their `companions`. */
export function stackPeople(people, { companions, hair, faces, silhouette }) {
    const silhouetteIndex = indexRegion(silhouette);
    const foreground = [...faces, ...companions.silhouette];

    function listStacks(person, index) {
        const front = [...foreground, ...hair, ...people.slice(0, index).flatMap(({ region }) => region)];
        const outlines = index < people.length - 1 ? [stackOutline(person, front, silhouetteIndex)] : [];
        return [...outlines, stackPerson(person, front)];
    }

    const { space } = findBest(people, ({ portrait }) => portrait.space.scale).item.portrait;
    return [
        stackOutline({ space, region: companions.silhouette }, faces, silhouetteIndex),
        ...companions.stacks,
        ...people.flatMap(listStacks),
        // The traced edge of the hair has gaps where the clothes are of its color.
        stackOutline({ space, region: hair, isSpare: true }, foreground, silhouetteIndex),
    ];
}
