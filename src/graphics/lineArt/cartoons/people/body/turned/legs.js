import { uniteContours } from '../../../../../drawing/clipping';
import { containsPoint, getDistance, getLargestContour, resampleCurve } from '../../../../../drawing/curves';
import { createEllipse } from '../../../../../drawing/shapes';
import { SIDES } from '../../../../featureKit/faceSpace';
import { createLayer } from '../../../../layers';
import { filterLine } from '../../../../lines/line';
import { LEG_RADII } from '../legs';
import { bendLimb, outlineHem, outlineTube, shortenLimb } from '../limb';
import { drawShoe } from '../shoes';
import { hasSkirt } from '../skirt';
import { drawDrapedSkirt, drawHangingSkirt } from './skirts';
import { createTorsoPlacer, isLevel, locateJoint } from './stances';

/** In degrees, between the torso and the near thigh. */
const MAX_UPRIGHT_BEND = 20;

const uniteShapes = (...contours) => getLargestContour(uniteContours(contours.map((contour) => [contour])));

/** Returns the `contour` of a `leg` of `radii`, and the `seams` between its thigh and its calf if it is folded. */
function outlineLeg(leg, radii) {
    const [, knee, ankle] = leg;
    const thigh = outlineTube(shortenLimb(leg, 1), radii.slice(0, 3));
    const shin = outlineTube(shortenLimb([knee, ankle], 1), radii.slice(2));
    const isInFold = (point) => getDistance(point, knee) > 1.5 * radii[2] && containsPoint([shin], point);
    return {
        contour: uniteShapes(thigh, shin, createEllipse(knee, radii[2], radii[2])),
        seams: filterLine(resampleCurve(thigh, 1), isInFold),
    };
}

/** Returns the Layers of one `leg`. Its trousers include the contours of the `seat`. */
function drawLeg(leg, shoe, { legwear }, radius, seat) {
    const listRadii = (name) => LEG_RADII[name].map((share) => share * radius);
    const shoeLayer = drawShoe(hasSkirt({ legwear }) ? 'strap' : 'sneaker', shoe, leg[2], radius);
    const { contour, seams } = outlineLeg(leg, listRadii(legwear === 'trousers' ? 'trousers' : 'skin'));
    // The hem of a folded leg would cross its thigh.
    const trims = seams.length > 0 ? [] : [outlineHem(leg, 1.15 * radius, 0.7 * radius)];
    if (legwear === 'trousers') {
        return [shoeLayer, createLayer(uniteShapes(contour, ...seat), { seams, trims })];
    }
    const thigh = shortenLimb(leg, 0.72);
    const shorts = createLayer(uniteShapes(outlineTube(thigh, listRadii('shorts')), ...seat), {
        trims: [outlineHem(thigh, 1.55 * radius, 0.6 * radius)],
    });
    return [createLayer(contour, { seams, trims }), shoeLayer, ...(legwear === 'shorts' ? [shorts] : [])];
}

/** Returns the joints of the near and the far leg in a turned `stance`. */
export function bendTurnedLegs(stance, { shoulderX, torsoLength, legBoneLength, legRadius }) {
    return stance.legs.map(({ angles }, index) => {
        const hip = locateJoint(stance, 0.38 * SIDES[index] * shoulderX, torsoLength + 0.7 * legRadius);
        return bendLimb(hip, angles, 0.92 * legBoneLength);
    });
}

/** Returns the Layers of everything below the waist in a turned `stance`, from back to front. */
export function drawTurnedLegs(stance, outfit, build) {
    const { shoulderX, torsoLength, legRadius: radius } = build;
    const placePoint = createTorsoPlacer(stance);
    const legs = bendTurnedLegs(stance, build);
    const seat = createEllipse(
        { x: 0, y: torsoLength },
        0.96 * shoulderX,
        (isLevel(stance) ? 2.3 : 1.5) * radius,
        32,
    ).map(placePoint);
    const isUpright = Math.abs(stance.legs[0].angles[0] + stance.torsoAngle) < MAX_UPRIGHT_BEND;
    const [near, far = []] = legs.map((leg, index) =>
        drawLeg(leg, stance.legs[index], outfit, radius, isUpright && index === 0 ? [] : [seat]),
    );
    if (!hasSkirt(outfit)) {
        return [...far, ...near];
    }
    const skirt = isUpright ? drawHangingSkirt(legs, stance, outfit, build) : drawDrapedSkirt(legs, stance, build);
    return [...far, ...near, skirt];
}
