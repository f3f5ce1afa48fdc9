import { getRamp } from '../../../utilities/math/series';
import { uniteContours } from '../../drawing/clipping';
import { getDistance, interpolatePoints, resampleCurve, simplifyCurve, smoothCurve } from '../../drawing/curves';
import { movePoint } from '../../drawing/shapes';
import { CURVE_SPACING } from '../anatomy/parts';
import { outlineHand, outlineShoe } from './extremities';
import { outlineLimb } from './outlineLimb';
import { outlineTorso } from './outlineTorso';
import { findSkirtHem, outlineSkirt } from './skirt';

/** As shares of the torso. */
const SHIRT_LENGTHS = { withSkirt: 0.68, withTrousers: 0.97 };

/** A joint that was not seen has no depth, and lies behind one that was. */
const sortByDepth = (limbs) => [...limbs].sort((first, second) => (first[1].z ?? 1e4) - (second[1].z ?? 1e4));

function outlineArm(arm, person) {
    const { clothes, skin } = outlineLimb('arm', arm, person);
    return [...clothes, outlineHand(arm, person.radius), ...skin];
}

function outlineLeg(leg, person) {
    const { clothes, skin } = outlineLimb('leg', leg, person);
    return [...clothes, ...outlineShoe(leg, person.radius), ...skin];
}

/** Smooths the `contour` of a body, in picture units, where the sleeves meet the shirt. */
function roundShoulders(contour, { space, arms, radius }) {
    const points = resampleCurve(contour, CURVE_SPACING * space.scale, true);
    const tops = arms.map(([shoulder]) =>
        space.toPicture(movePoint(shoulder, 0.5 * Math.sign(shoulder.x) * radius, -0.7 * radius)),
    );
    const rounded = smoothCurve(points, 4, true).map((smoothed, index) => {
        const distance = Math.min(...tops.map((top) => getDistance(top, smoothed))) / space.scale;
        return interpolatePoints(points[index], smoothed, getRamp(distance, 1.3 * radius, 0.8 * radius));
    });
    return simplifyCurve(rounded, 0.3);
}

/** Returns the region of the `parts` of `person`, in picture units. */
export function uniteParts(parts, person) {
    const regions = parts
        .filter(({ contour }) => contour.length > 0)
        .map(({ contour }) => [contour.map(person.space.toPicture)]);
    return uniteContours(regions).map((contour) => roundShoulders(contour, person));
}

/** Returns the parts of a `person` of measurePerson.js below the head, from front to back. */
export function outlinePerson(person) {
    const { arms, legs, torsoLength, radius } = person;
    // The legs of a neighbor would pass for a skirt.
    const skirtHem = person.hasNeighbor ? null : findSkirtHem(person);
    const torso = outlineTorso(person, torsoLength * SHIRT_LENGTHS[skirtHem ? 'withSkirt' : 'withTrousers']);
    // Seen from the side, the far arm would show only as a sliver.
    const isBehind = ([shoulder, elbow, wrist]) =>
        !wrist.handJoints &&
        !elbow.isVisible &&
        shoulder.z >= Math.max(...arms.map(([{ z }]) => z)) &&
        Math.abs(shoulder.x) < 2 * radius;
    // The legs under a skirt are bare.
    const legOwner = skirtHem ? { ...person, isSkin: () => true } : person;
    return [
        ...sortByDepth(arms.filter((arm) => !isBehind(arm))).flatMap((arm) => outlineArm(arm, person)),
        ...torso.parts,
        ...(skirtHem ? [outlineSkirt(torso.hem, skirtHem)] : []),
        ...sortByDepth(legs).flatMap((leg) => outlineLeg(leg, legOwner)),
    ];
}
