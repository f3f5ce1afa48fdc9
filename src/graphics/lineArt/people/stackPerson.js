import { indexRegion } from '../../drawing/clipRegion';
import { resampleCurve } from '../../drawing/curves';
import { createCoverTest, CURVE_SPACING, stackParts } from '../anatomy/parts';
import { createBodyPart } from './bodyPart';

const convertRegion = (region, space) => region.map((contour) => contour.map(space.fromPicture));

const createEdges = ({ containsPoint }, space) => ({
    isOnSubject: (point) => containsPoint(space.toPicture(point)),
    isInPicture: () => true,
});

/** Returns the stack for the edge of a `region` that lies inside the indexed `silhouette`, before somebody else. */
export function stackOutline({ space, region, isSpare }, frontContours, silhouette) {
    const parts = convertRegion(region, space).map((contour) =>
        createBodyPart(resampleCurve([...contour, contour[0]], CURVE_SPACING), { contour: [], isSpare }),
    );
    return {
        space,
        parts,
        lines: stackParts(parts, convertRegion(frontContours, space), createEdges(silhouette, space)),
    };
}

/** Returns the stack for the `parts` inside the `region` of a person. That and `frontContours` are in picture units. */
export function stackPerson({ space, parts, region }, frontContours) {
    const front = convertRegion(frontContours, space);

    function hideToes({ toes }, index) {
        const isHidden = toes && createCoverTest([...front, ...parts.slice(0, index).map(({ contour }) => contour)]);
        return { toes: toes?.filter((toe) => !toe.some(isHidden)) };
    }

    return {
        space,
        parts: parts.map(hideToes),
        lines: stackParts(parts, front, createEdges(indexRegion(region), space)),
    };
}
