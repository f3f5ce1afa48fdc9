// A limb is a tube around its joints, with a wider one over as much of it as clothes cover.
import { findBest, interpolateSeries } from '../../../utilities/math/series';
import { uniteContours } from '../../drawing/clipping';
import {
    getDirection,
    getDistance,
    getSignedArea,
    resampleCurve,
    simplifyCurve,
    smoothCurve,
} from '../../drawing/curves';
import { createEllipse, getLastPoint, movePoint, reverseCurve } from '../../drawing/shapes';
import { CURVE_SPACING } from '../anatomy/parts';
import { splitContour } from '../featureKit/splitContour';
import { getSidePoints, getTangent } from '../lines/line';
import { createBodyPart, createCurve } from './bodyPart';

const SPINE_SPACING = 9;
/** In radii of an upper arm: the radii from root to end, how far the root has no line, and the shortest clothes. */
const LIMBS = {
    arm: {
        skin: [0.95, 0.98, 0.88, 0.78, 0.8, 0.66, 0.54],
        clothes: [0.95, 1.14, 1.12, 1.02, 0.96, 0.86, 0.74],
        rootLength: 1.5,
        minClothesLength: 2.1,
    },
    leg: {
        skin: [1.5, 1.42, 1.24, 1.02, 1.06, 0.84, 0.66],
        clothes: [1.55, 1.6, 1.5, 1.34, 1.24, 1.12, 1.02],
        rootLength: 2.1,
        minClothesLength: 2.6,
    },
};

/** Returns the share of a limb that lies under clothes, which cover it from its root. */
function measureClothedShare(joints, isSkin) {
    const spine = resampleCurve(joints.slice(0, 3), SPINE_SPACING);
    const scores = [0];
    spine.forEach((point, index) => scores.push(scores[index] + (isSkin(point) ? -1.6 : 1)));
    const share = scores.lastIndexOf(Math.max(...scores)) / spine.length;
    return share > 0.85 ? 1 : share;
}

/** Returns the two sides of a straight `bone`, whose points have a `radius`. */
function listSides(bone) {
    return [0, 1].map((side) => bone.map(({ radius }, index) => getSidePoints(bone, index, radius)[side]));
}

/** Returns the arc across the end of `bone`, from its first side to its second. */
function outlineHem(bone) {
    const end = getLastPoint(bone);
    const { x, y } = getTangent(bone, bone.length - 1);
    return [1, 0.5, 0, -0.5, -1].map((offset) => {
        const sag = 0.15 * (1 - offset * offset);
        return movePoint(end, end.radius * (sag * x + offset * y), end.radius * (sag * y - offset * x));
    });
}

const outlineCuff = (sleeve) =>
    createBodyPart(createCurve(outlineHem(sleeve.slice(0, -1))), { contour: [], isFine: true });

function outlineBone(bone) {
    const [first, second] = listSides(bone).map((side) => simplifyCurve(side, 0.2));
    const [root] = bone;
    return [
        [[...first, ...outlineHem(bone), ...reverseCurve(second)]],
        [createEllipse(root, root.radius, root.radius)],
    ];
}

/** Returns the tube around `spine`, after the inner edge of its second bone if that folds over the first. */
function outlineTube(spine, jointIndex, rootLength) {
    const bones = [spine.slice(0, jointIndex + 1), spine.slice(jointIndex)].filter(({ length }) => length > 1);
    const outline = findBest(uniteContours(bones.flatMap(outlineBone)), getSignedArea).item;
    const contour = smoothCurve(resampleCurve(outline, CURVE_SPACING, true), 0.8, true);
    const openLength = Math.min(rootLength, SPINE_SPACING * (spine.length - 1));
    const lines = splitContour(contour, (point) => getDistance(point, spine[0]) > openLength);
    const tube = createBodyPart(findBest(lines, ({ length }) => length).item ?? [], {
        contour,
        ends: ['free', 'free'],
    });
    const [toRoot, toEnd] = [spine[0], getLastPoint(spine)].map((point) =>
        getDirection(spine[jointIndex] ?? spine[0], point),
    );
    if (bones.length < 2 || toRoot.x * toEnd.x + toRoot.y * toEnd.y < 0.4) {
        return [tube];
    }
    const innerSide = listSides(bones[1])[Number(toRoot.x * toEnd.y < toRoot.y * toEnd.x)];
    const fold = resampleCurve(innerSide.slice(innerSide.length >> 2), CURVE_SPACING);
    return [createBodyPart(fold, { contour: [], ends: ['free', 'fixed'] }), tube];
}

/** Returns the parts of an 'arm' or a 'leg' of `person` as `{ clothes, skin }`. */
export function outlineLimb(kind, [root, joint, end], { arms, legs, radius, looseness, isSkin }) {
    const limb = LIMBS[kind];
    // A hidden limb shows no skin, so both get the clothes of the barer one.
    const clothedShare = Math.min(
        ...(kind === 'arm' ? arms : legs).map((joints) => measureClothedShare(joints, isSkin)),
    );
    const firstBone = resampleCurve([root, joint], SPINE_SPACING);
    const spine = [...firstBone, ...resampleCurve([joint, end], SPINE_SPACING).slice(1)];
    const clothedCount = Math.max(
        Math.round(clothedShare * spine.length),
        Math.round((limb.minClothesLength * radius) / SPINE_SPACING),
    );

    const widenSpine = (profile, widening) =>
        spine.map((point, index) => {
            const share = index / (spine.length - 1);
            const factor = 1 + (widening - 1) * interpolateSeries([0, 1, 1, 1, 0.4], share);
            return { ...point, radius: factor * radius * interpolateSeries(profile, share) };
        });
    const createTube = (points) => outlineTube(points, firstBone.length - 1, limb.rootLength * radius);
    const sleeve = widenSpine(limb.clothes, looseness[kind]).slice(0, clothedCount);
    return {
        clothes: [...(clothedShare === 1 ? [outlineCuff(sleeve)] : []), ...createTube(sleeve)],
        skin: clothedCount < spine.length ? createTube(widenSpine(limb.skin, 1)) : [],
    };
}
