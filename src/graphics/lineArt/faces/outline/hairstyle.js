// A smooth hairline looks like the edge of a cap, so it gets locks or curls, and strands grow from it.
import { getDirection, getDistance, interpolatePoints } from '../../../drawing/curves';
import { movePoint } from '../../../drawing/shapes';
import { createNotch } from '../../hair/createNotch';
import { getHairFlow } from '../../hair/hairFlow';

const CROWN_HEIGHT = 90;
const PARTING_DEPTH = 3;
/** See getHairFlow. */
const LIFTS = { long: 0.75, short: 1 };
/** Locks cycle through these lengths, since equal ones look artificial. */
const LOCK_LENGTHS = [11, 17, 8, 14];

/** Returns the gap between two locks, and the `root` of the strand that continues it. */
function shapeLock({ points, middle }, length, direction) {
    const apex = movePoint(middle, length * direction.x, length * direction.y);
    // Both edges bow away from the middle of the face, as hair does that lies on a round skull.
    const bow = (Math.sign(middle.x) * length) / 9;
    const bend = { x: -bow * direction.y, y: bow * direction.x };
    return { points: createNotch(points, apex, bend), root: { point: apex, direction } };
}

/** The cusp between two curls lies in the middle of a section, so the curls take nothing from the forehead. */
function shapeCurl({ points, middle, outward }) {
    const depth = getDistance(points[0], points[points.length - 1]) / 3;
    const bend = { x: (-depth * outward.x) / 3, y: (-depth * outward.y) / 3 };
    return { points: createNotch(points, movePoint(middle, depth * outward.x, depth * outward.y), bend) };
}

/** A parting runs straight over the skull, so it points beyond the crown. */
function shapeParting(section, { center, crown }) {
    const direction = getDirection(section.middle, interpolatePoints(center, crown, 1.5));
    const { points, root } = shapeLock(section, PARTING_DEPTH, direction);
    return { points, root: { ...root, isStraight: true } };
}

function shapeSection(section, index, hair) {
    const { sections, partingIndex, bangs, isCovered, isCurly } = hair;
    const { points, middle, isHair, isThick } = section;
    const length = LOCK_LENGTHS[index % LOCK_LENGTHS.length] / (isThick && !hair.isFine ? 1 : 1.8);
    const isAtEnd = index === 0 || index === sections.length - 1;
    if (!isHair || isAtEnd || isCovered) {
        return { points };
    }
    if (isCurly) {
        return shapeCurl(section);
    }
    if (bangs) {
        const toCrown = getDirection(middle, hair.crown);
        return hair.hasRoomForLocks && bangs.sections.includes(section)
            ? shapeLock(section, length, interpolatePoints(bangs.flow, toCrown, 0.5))
            : { points };
    }
    if (index === partingIndex) {
        return shapeParting(section, hair);
    }
    return { points, root: { point: middle, direction: getHairFlow(hair, middle) } };
}

/**
 * Styles the result of measureHair. Returns the `hairline` after its first point, the `roots` of strands on it, and
 * what getHairFlow needs.
 */
export function styleHair(measuredHair, { skullX, space }) {
    const { sections, partingIndex, isLong } = measuredHair;
    const center = { x: skullX, y: 0 };
    const hair = {
        ...measuredHair,
        hasRoomForLocks: space.scale > 2.8,
        center,
        crown: movePoint(center, 0, -CROWN_HEIGHT),
        parting: sections[partingIndex].middle,
        lift: isLong ? LIFTS.long : LIFTS.short,
    };
    const parts = sections.map((section, index) => shapeSection(section, index, hair));
    return {
        ...hair,
        hairline: parts.flatMap(({ points }) => points.slice(1)),
        // The parting comes first, so that the other strands end at it.
        roots: [parts[partingIndex], ...parts.filter((_, index) => index !== partingIndex)].flatMap(
            ({ root }) => root ?? [],
        ),
    };
}
