import { createRange, findBest } from '../../../../utilities/math/series';
import { uniteContours } from '../../../drawing/clipping';
import { getSignedArea } from '../../../drawing/curves';
import {
    createArch,
    createEllipse,
    createShape,
    getLastPoint,
    mirrorShape,
    positionShape,
    reverseCurve,
} from '../../../drawing/shapes';
import { stackLayers, transformLayer } from '../../../drawing/stackLayers';
import { createCurve, createLayer, createLoop, flipCurve, mirrorCurve } from '../../anatomy/layers';
import { SIDES } from '../../featureKit/faceSpace';
import { bendLimb, outlineHem, outlineTube, shortenLimb } from './limb';
import { listDots } from './patterns';

/** From the hip, in radii of the build. */
const RADII = { skin: [1.3, 1.24, 1.06, 1.02, 0.74], shorts: [1.45, 1.5], trousers: [1.45, 1.42, 1.3, 1.22, 1.12] };

/** From the ankle, with the toe on the right, for a build of this `radius`. */
// prettier-ignore
const SHOE = {
    radius: 15.5,
    edge: [
        [[-12, -2], [-16, 9], [-16.5, 22], [-10, 27], [10, 29.5], [29, 28], [34, 21], [29, 11], [19, 5], [12, -3]],
        [[12, -3], [1, 2], [-12, -2]],
    ].map(createShape),
    sole: createShape([[-19, 16], [-8, 20], [10, 22.5], [28, 21], [36, 17]]),
    trims: [[[27, 7], [19, 13], [17, 22.4]], [[16, 2], [11, 4.5], [7, 8.5]], [[21, 5], [15, 8.6], [11, 13.5]]].map(createShape),
};
// prettier-ignore
const SOLE = createShape([[0, -33], [15, -27], [21, -10], [17, 10], [12, 24], [0, 28]]);
/** In radii of the build: where the shirt's hem crosses the hip, and the opening of a pocket from there. */
// prettier-ignore
const POCKET = createShape([[-1.2, 0], [-0.8, 0.95], [0.6, 1.45]]);
/** The right side of trousers whose legs point at the viewer, in radii of a leg from between the hips. */
// prettier-ignore
const LAP = createShape([[2.3, -1], [3.6, -0.6], [5, 0.6], [5, 2.6], [3.6, 3.2], [1.6, 2.7], [0, 2.2]]);
const PLEAT_COUNT = 5;

function drawShoe({ toeSide, shoeAngle }, ankle, radius) {
    const layer = createLayer(SHOE.edge.flatMap(createCurve), {
        seams: [createCurve(SHOE.sole)],
        trims: SHOE.trims.map(createCurve),
    });
    return transformLayer(layer, { ...ankle, angle: -shoeAngle, scale: radius / SHOE.radius, isMirrored: toeSide < 0 });
}

/** The foot of a leg that points at the viewer shows its sole. */
function drawSole({ shoeAngle }, ankle, radius) {
    const contour = createLoop(mirrorShape(SOLE));
    const trims = [-12, -3, 12].map((y) => createArch({ x: -22, y }, { x: 22, y }, { sag: -3 }));
    const sole = createLayer(positionShape(contour, { x: 0, y: 0 }, 0.74, 0.8), { trims });
    return transformLayer(stackLayers([createLayer(contour), sole]), {
        ...ankle,
        angle: -shoeAngle,
        scale: radius / SHOE.radius,
    });
}

const outlineLeg = (leg, name, radius) =>
    outlineTube(
        leg,
        RADII[name].map((share) => share * radius),
    );

function drawBareLeg(leg, radius) {
    const sock = outlineHem(leg, 1.3 * radius, 0.85 * radius);
    return createLayer(outlineLeg(leg, 'skin', radius), { trims: [sock] });
}

function drawTrousers(legs, legwear, { legRadius: radius, shoulderX, torsoLength, legBoneLength }) {
    const tubes =
        legwear === 'shorts' ? legs.map((leg) => shortenLimb(leg, 0.45 + (1.3 * radius) / legBoneLength)) : legs;
    const seat = createEllipse({ x: 0, y: torsoLength }, shoulderX, radius);
    const region = uniteContours([[seat], ...tubes.map((tube) => [outlineLeg(tube, legwear, radius)])]);
    const pocket = createCurve(positionShape(POCKET, { x: shoulderX, y: torsoLength }, radius, radius));
    const cuffs = tubes.map((tube) => outlineHem(tube, 1.55 * radius, 0.6 * radius));
    return createLayer(findBest(region, getSignedArea).item, {
        trims: [...cuffs, pocket, flipCurve(pocket)],
    });
}

function drawLap({ legRadius, torsoLength }) {
    const edge = createCurve(positionShape(LAP, { x: 0, y: torsoLength }, legRadius, legRadius));
    return createLayer(mirrorCurve(edge), { seams: [[{ x: 0, y: 0 }, getLastPoint(edge)]] });
}

export const hasSkirt = ({ legwear }) => legwear === 'skirt' || legwear === 'gown';

/** A skirt flares from the waist until it covers the knees of `legs`, or their shins if it is a gown. */
function drawSkirt(legs, { legwear, pattern }, { radius, shoulderX, torsoLength, legBoneLength }) {
    const waist = { x: 0.88 * shoulderX, y: 0.62 * torsoLength };
    const kneeY = Math.max(...legs.map(([, knee]) => knee.y), torsoLength + 1.6 * radius);
    const bottom = kneeY + (legwear === 'gown' ? 0.6 * (kneeY - torsoLength) : -0.15 * legBoneLength);
    const corner = { x: waist.x + 0.75 * radius + 0.3 * (bottom - waist.y), y: bottom };
    const placePoint = (across, down) => ({
        x: across * (waist.x + (corner.x - waist.x) * down ** 0.8),
        y: waist.y + down * (corner.y - waist.y + 0.16 * corner.x * (1 - across ** 2)),
    });
    const createPleat = (across) => createCurve([0, 0.3, 0.65, 1].map((down) => placePoint(across, down)));
    const pleats = createRange(-1, 1, 2 / PLEAT_COUNT);
    const scallops = pleats
        .slice(1)
        .flatMap((across, index) =>
            createArch(placePoint(pleats[index], 1), placePoint(across, 1), { sag: radius / 3 }),
        );
    const contour = [...createPleat(-1), ...scallops, ...reverseCurve(createPleat(1))];
    const [folds, dots] = [pleats.slice(1, -1).map(createPleat), listDots(contour, radius)];
    return createLayer(contour, pattern === 'dots' ? { trims: dots } : { trims: folds, ornaments: dots });
}

/** Returns the Layers of everything below the waist in a `stance` of stances.js, from back to front. */
export function drawLegs(stance, outfit, build) {
    const { legwear } = outfit;
    const { legRadius: radius, torsoLength, legBoneLength } = build;
    const legs = stance.legs.map(({ angles }, index) =>
        bendLimb(
            { x: 1.32 * SIDES[index] * radius, y: torsoLength },
            angles,
            stance.isSeated ? 2 * radius : (stance.legScale ?? 1) * legBoneLength,
        ),
    );
    const drawFeet = (drawFoot) => stance.legs.map((leg, index) => drawFoot(leg, legs[index][2], radius));
    const skirt = hasSkirt(outfit) && drawSkirt(legs, outfit, build);
    if (stance.isSeated) {
        return [drawLap(build), ...(skirt ? [skirt] : []), ...drawFeet(drawSole)];
    }
    return [
        ...(legwear === 'trousers' ? [] : legs.map((leg) => drawBareLeg(leg, radius))),
        ...drawFeet(drawShoe),
        skirt || drawTrousers(legs, legwear, build),
    ];
}
