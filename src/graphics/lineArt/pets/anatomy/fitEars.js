// Each template is of the ear on the right, from the point between the eyes.
import { clamp } from '../../../../utilities/clamp';
import { findBest, getMean, interpolateValues } from '../../../../utilities/math/series';
import { getLength, getSignedArea, interpolatePoints } from '../../../drawing/curves';
import { blendCurves, createShape, getCentroid, movePoint, positionShape } from '../../../drawing/shapes';
import { getEye, isFarSide, isFrontView, listVisibleSides, SIDES } from '../headSpace';
import { fitTemplateToBulge } from './earBulge';
import { fitChain } from './fitChain';

/** The crown, the ear's root, its inner edge, its tip, its outer edge, and its base on the cheek. */
// prettier-ignore
const POINTED_EARS = [
    [[2, -50], [19, -48], [34, -66], [52, -78], [57, -52], [50, -24]],
    [[2, -66], [22, -64], [40, -88], [66, -108], [77, -72], [68, -32]],
    [[2, -36], [17, -34], [34, -53], [55, -62], [54, -34], [38, -10]],
    [[2, -32], [20, -28], [28, -38], [37, -44], [40, -28], [35, -12]],
].map(createShape);
/** The ear's root, two points of its front edge, its tip, two points of its back edge, and the root again. */
// prettier-ignore
const HANGING_EARS = [
    [[29, -33], [33, -8], [38, 18], [50, 27], [65, 2], [50, -23], [29, -33]],
    [[36, -38], [41, -10], [45, 18], [58, 30], [72, 6], [59, -23], [36, -38]],
    [[27, -20], [25, 20], [22, 62], [38, 82], [62, 50], [49, 4], [27, -20]],
    // A small, folded ear, which is not told from a tuft in long fur.
    [[24, -35], [32, -23], [40, -10], [51, -4], [58, -20], [44, -35], [24, -35]],
].map(createShape);
/** How far behind the eyes the ears appear, per unit of turn, and at most on the near and on the far side. */
const SHIFT = { perTurn: 55, near: 24, far: 36 };
/** In profile, the line from the eye to the nose of a level head falls by this many radians. */
const LEVEL_PITCH = 0.55;
/** A shorter chain finds support by chance, so it counts less. */
const FULL_LENGTH = 140;
/** Without this limit, both edges of a hanging ear collapse onto the silhouette. */
const MAX_HANGING_SUPPORT = 0.42;
/** Any round head has some support for a hanging ear, and any tuft for a pointed one. */
const MIN_POINTED_LEAD = 0.05;
const MAX_TIP_STEP = 16;
const MIN_EAR_SCORE = 0.15;
/** The score that the first, most usual template of a kind gains, and that of the template which both ears share. */
const USUAL_BONUS = 0.03;
const SHARED_BONUS = 0.08;

function getShift({ turn, isProfile }, side) {
    const maxShift = side * turn > 0 ? SHIFT.far : SHIFT.near;
    // The near ear of a profile lies as far behind its one eye as beside the middle of two.
    return isProfile && side * turn < 0 ? 0 : clamp(-SHIFT.perTurn * turn, -maxShift, maxShift);
}

const weighScore = ({ points, score }) => score * Math.sqrt(Math.min(1, getLength(points) / FULL_LENGTH));

function placeTemplate(shape, { eyes, nose, turn, isProfile }, side, shift) {
    const bridge = getCentroid(eyes);
    const pitch = isProfile ? Math.max(0, LEVEL_PITCH - Math.atan2(nose.y - bridge.y, Math.abs(nose.x - bridge.x))) : 0;
    const [cosine, sine] = [Math.cos(pitch), -Math.sign(side * turn) * Math.sin(pitch)];
    return shape.map(({ x, y }) => movePoint(bridge, shift + side * (cosine * x - sine * y), sine * x + cosine * y));
}

/** Returns the penalty for a point that lies well outside the subject. */
function createOutsidePenalty({ eyes }, { isOnSubject }) {
    const bridge = getCentroid(eyes);
    return (point) => (isOnSubject(interpolatePoints(point, bridge, 0.1)) ? 0 : 0.3);
}

/** Returns one fit for each of POINTED_EARS. */
function listPointedEars(head, side, edges) {
    const { rateSegment, isOnSubject, isInPicture } = edges;
    const eye = getEye(head, side);
    const getOutsidePenalty = createOutsidePenalty(head, edges);

    function getPenalty(point, index) {
        const isUnderCrown =
            index < 2 && isOnSubject(movePoint(point, -5 * side, -8)) && !isOnSubject(movePoint(point, -5 * side, -26));
        const isOnFace = side * (point.x - eye.x) < 12 && point.y > eye.y - 24;
        return getOutsidePenalty(point) + (isUnderCrown ? 0.15 : 0) + (isOnFace ? 1 : 0);
    }

    return POINTED_EARS.map((shape) => {
        const template = placeTemplate(shape, head, side, getShift(head, side));
        const fit = fitChain(template, rateSegment, getPenalty);
        // A cat's ear that the picture cuts off has little support, and would be bent onto other edges.
        if (head.isCat && shape === POINTED_EARS[0] && !isInPicture(template[3]) && fit.score < MIN_EAR_SCORE) {
            return { points: template, score: MIN_EAR_SCORE, side, isPointed: true };
        }
        return { points: fit.points, score: weighScore(fit), side, isPointed: true };
    });
}

/** Returns one fit for each of HANGING_EARS. */
function listHangingEars(head, side, edges) {
    const { eyes, nose, mouth } = head;
    const shift = side * Math.max(0, side * getShift(head, side));
    const usualFrontX = side * (getCentroid(eyes).x + shift) + HANGING_EARS[0][2].x;
    const features = [...eyes, nose]
        .map((frame) => movePoint(frame, side * Math.abs(frame.radiusX), 0))
        .concat(findBest(mouth.lips.flat(), ({ x }) => side * x).item);
    const getOutsidePenalty = createOutsidePenalty(head, edges);

    /** The front edge runs close beside the features, and leaves room for the ear. */
    function getFrontPenalty(point) {
        const isOnFace = features.some(({ x, y }) => side * (x - point.x) > -1 && Math.abs(y - point.y) < 20);
        const hasRoom = edges.isOnSubject(movePoint(point, 6 * side, 0));
        return (isOnFace ? 3 : 0) + (hasRoom ? 0 : 1.7) + Math.max(0, side * point.x - usualFrontX) / 55;
    }

    /** The back edge does not leave a thin strip between itself and the silhouette. */
    function getBackPenalty(point, index) {
        const hasStrip =
            (index === 4 || index === 5) &&
            edges.isOnSubject(movePoint(point, 8 * side, 0)) &&
            !edges.isOnSubject(movePoint(point, 24 * side, 0));
        return hasStrip ? 0.4 : getOutsidePenalty(point);
    }

    function fitTemplate(template) {
        const fit = fitChain(
            template,
            (start, end) => Math.min(MAX_HANGING_SUPPORT, edges.rateSegment(start, end)),
            (point, index) => (index === 1 || index === 2 ? getFrontPenalty(point) : getBackPenalty(point, index)),
        );
        const areaShare = Math.min(1, Math.abs(getSignedArea(fit.points) / getSignedArea(template)));
        return {
            points: fit.points,
            score: fit.score * Math.sqrt(areaShare * Math.min(1.2, getLength(fit.points) / FULL_LENGTH)),
            side,
            isPointed: false,
        };
    }

    const templates = HANGING_EARS.slice(0, head.hasLongFur ? -1 : undefined).map((shape) =>
        placeTemplate(shape, head, side, shift),
    );
    const bulge = fitTemplateToBulge(templates[0], { bridge: getCentroid(eyes), side }, edges);
    const bulgeFit = bulge && fitTemplate(bulge);
    return bulgeFit?.score > MIN_EAR_SCORE
        ? templates.map(() => ({ ...bulgeFit, points: blendCurves(bulge, bulgeFit.points, 0.5), isOnBulge: true }))
        : templates.map(fitTemplate);
}

/** Returns the fits of the template that suits both sides best. */
function selectEars(fitsBySide) {
    const fitsByTemplate = fitsBySide[0].map((_, index) => fitsBySide.map((fits) => fits[index]));
    const rateFits = (fits) =>
        getMean(fits.map(({ score }) => Math.max(0, score))) + (fits === fitsByTemplate[0] ? USUAL_BONUS : 0);
    const sharedFits = findBest(fitsByTemplate, rateFits).item;
    return fitsBySide.map(
        (fits, index) => findBest(fits, (fit) => fit.score + (fit === sharedFits[index] ? SHARED_BONUS : 0)).item,
    );
}

/** A dog's ears differ in kind only if the evidence on both sides is plain. */
function chooseKinds(pointedEars, hangingEars) {
    const leads = pointedEars.map(
        ({ score }, index) => score - Math.max(0.12, hangingEars[index].score) - MIN_POINTED_LEAD,
    );
    return leads.map((lead, index) => (lead + 2 * getMean(leads) > 0 ? pointedEars : hangingEars)[index]);
}

/** Replaces an ear that the photo hardly shows, or that hangs to another length, with the mirror image of the other. */
function matchEars(ears, head, { isInPicture }) {
    const rateEar = ({ score, side, isOnBulge }) => score + (isOnBulge ? 1 : 0) - (isFarSide(side, head.turn) ? 2 : 0);
    const [weak, strong] = [...ears].sort((first, second) => rateEar(first) - rateEar(second));
    const isBehind = !weak.isPointed && isFarSide(weak.side, head.turn);
    const isUnlike = weak.isPointed
        ? weak.score < MIN_EAR_SCORE && isFrontView(head.turn)
        : Math.abs(weak.points[3].y - strong.points[3].y) > MAX_TIP_STEP;
    if (weak.isPointed !== strong.isPointed || weak.isOnBulge || !(isBehind || isUnlike)) {
        return ears;
    }
    const axisX = getCentroid(head.eyes).x + getShift(head, weak.side) / (weak.isPointed ? 1 : 2);
    const mirrored = {
        ...weak,
        isInferred: true,
        points: strong.points.map(({ x, y }) => ({
            x: 2 * axisX - x,
            y: isBehind ? interpolateValues(strong.points[0].y, y, 0.88) : y,
        })),
    };
    return ears.map((ear) => (ear === weak && isInPicture(mirrored.points[3]) ? mirrored : ear));
}

/** Returns `{ points, score, side, isPointed }` for each visible side of `head`. `points` are those of a template. */
export function fitEars(head, edges) {
    const sides = listVisibleSides(head);
    const pointedEars = selectEars(sides.map((side) => listPointedEars(head, side, edges)));
    const ears = head.isCat
        ? pointedEars
        : chooseKinds(pointedEars, selectEars(sides.map((side) => listHangingEars(head, side, edges))));
    if (!head.isProfile) {
        return matchEars(ears, head, edges);
    }
    const farEars = ears[0].isPointed ? selectEars([listPointedEars(head, -sides[0], edges)]) : [];
    return [...ears, ...farEars.filter(({ score }) => score > MIN_EAR_SCORE)];
}

/** Returns the mean score of the most usual pointed ears above `eyes`. */
export function rateUsualEars(eyes, edges) {
    const getPenalty = createOutsidePenalty({ eyes }, edges);
    const templates = SIDES.map((side) => positionShape(POINTED_EARS[0], getCentroid(eyes), side));
    return getMean(templates.map((template) => fitChain(template, edges.rateSegment, getPenalty).score));
}
