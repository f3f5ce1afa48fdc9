import { intersectInk, uniteContours } from '../../../../drawing/clipping';
import { getLargestContour } from '../../../../drawing/curves';
import { createEllipse, positionShape } from '../../../../drawing/shapes';
import { transformLayer } from '../../../../drawing/stackLayers';
import { SIDES } from '../../../featureKit/faceSpace';
import {
    addFlippedCurve,
    addMirrorImage,
    createLayer,
    drawSymmetricTemplate,
    drawTemplate,
    parseCurve,
} from '../../../layers';
import { bendLimb, outlineHem, outlineTube, shortenLimb } from './limb';
import { drawShoe } from './shoes';
import { drawSkirt, hasSkirt } from './skirt';

/** From the hip, in radii of the build. */
export const LEG_RADII = {
    skin: [1.3, 1.24, 1.06, 1.02, 0.74],
    shorts: [1.45, 1.5],
    trousers: [1.45, 1.42, 1.3, 1.22, 1.1],
};

// These are in tenths of a leg's radius. The pocket is from where the shirt's hem crosses the hip, and the laps of
// legs that point at the viewer are from between the hips.
const POCKET = 'M-13 0 Q-10 13 6 14.5';
const OPEN_LAP = { edge: 'M0-10 H26 C36-4 52 12 52 28 C50 44 28 44 16 32 Q6 22 0 15', seams: 'M0 0 V15' };
const CROSSED_LEG = {
    edge: 'M0-10 H24 C42-8 64-2 62 15 C60 31 20 40-16 45 L-22 26 Q-10 22 0 21',
    folds: 'M44 10 Q20 14-2 22',
    trims: 'M-16 22 L-9 46',
};

function outlineLeg(leg, name, radius) {
    const radii = LEG_RADII[name].map((share) => share * radius);
    return outlineTube(leg, radii);
}

function drawBareLeg(leg, radius) {
    const sock = outlineHem(leg, 1.3 * radius, 0.85 * radius);
    return createLayer(outlineLeg(leg, 'skin', radius), { trims: [sock] });
}

function drawTrousers(legs, legwear, { legRadius: radius, shoulderX, torsoLength, legBoneLength }) {
    const tubes =
        legwear === 'shorts' ? legs.map((leg) => shortenLimb(leg, 0.45 + (1.3 * radius) / legBoneLength)) : legs;
    const [near, far] = tubes.map((tube) => outlineLeg(tube, legwear, radius));
    const region = uniteContours([[createEllipse({ x: 0, y: torsoLength }, shoulderX, radius)], [near], [far]]);
    const inseam = near.filter(({ y }) => y > torsoLength + (legs[0][1].x > 0 ? 0 : 0.9 * radius));
    const pocket = positionShape(parseCurve(POCKET), { x: shoulderX, y: torsoLength }, radius / 10, radius / 10);
    return createLayer(getLargestContour(region), {
        seams: intersectInk({ strokes: [{ points: inseam }], fills: [] }, [far]).strokes.map(({ points }) => points),
        trims: [
            ...tubes.map((tube) => outlineHem(tube, (legwear === 'shorts' ? 1.55 : 1.15) * radius, 0.6 * radius)),
            ...addFlippedCurve(pocket).filter((_, index) => Math.abs(legs[1 - index][1].x) < 3.2 * radius),
        ],
    });
}

/** Returns the Layers of everything below the waist in a `stance` of stances.js, from back to front. */
export function drawLegs(stance, outfit, build) {
    if (stance.legs.length === 0) {
        return [];
    }
    const { legwear } = outfit;
    const { legRadius: radius, torsoLength, legBoneLength } = build;
    const boneLength = stance.lap ? 2.25 * radius : (stance.legScale ?? 1) * legBoneLength;
    const legs = stance.legs.map(({ angles }, index) =>
        bendLimb({ x: SIDES[index] * build.hipX, y: torsoLength }, angles, boneLength),
    );
    const skirts = hasSkirt(outfit) ? [drawSkirt(legs, outfit, build)] : [];
    const drawFoot = (kind, index) =>
        drawShoe(kind, stance.legs[index], legs[index][2], kind === 'sole' ? 0.88 * radius : radius);
    const placeLap = (layer) => transformLayer(layer, { y: torsoLength, scale: radius / 10 });
    if (stance.lap === 'open') {
        return [placeLap(drawSymmetricTemplate(OPEN_LAP)), ...skirts, drawFoot('sole', 0), drawFoot('sole', 1)];
    }
    if (stance.lap === 'crossed') {
        const ankle = { x: -2.1 * radius, y: torsoLength + 3.6 * radius };
        const shoe = drawShoe('sneaker', { toeSide: -1, shoeAngle: -62 }, ankle, 0.9 * radius);
        const [frontLeg, backLeg] = addMirrorImage(placeLap(drawTemplate(CROSSED_LEG)));
        const [frontShoe, backShoe] = addMirrorImage(shoe);
        return [backShoe, backLeg, frontShoe, frontLeg, ...skirts];
    }
    const drawLowerLeg = (index) => [
        ...(legwear === 'trousers' ? [] : [drawBareLeg(legs[index], radius)]),
        drawFoot(hasSkirt(outfit) ? 'strap' : 'sneaker', index),
    ];
    return [...[1, 0].flatMap(drawLowerLeg), ...(hasSkirt(outfit) ? skirts : [drawTrousers(legs, legwear, build)])];
}
