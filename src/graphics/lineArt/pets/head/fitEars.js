import { findBest, getMean, interpolateValues } from '../../../../utilities/math/series';
import { getCentroid } from '../../../drawing/shapes';
import { MARGINS } from '../../anatomy/parts';
import { isFarSide, isFrontView, listVisibleSides } from '../headSpace';
import { getShift, MIN_EAR_SCORE } from './earTemplates';
import { fitHangingEars } from './fitHangingEars';
import { fitPointedEars } from './fitPointedEars';

/** Any round head has some support for a hanging ear, and any tuft for a pointed one. */
const MIN_POINTED_LEAD = 0.05;
/** The score that the first, most usual template of a kind gains, and that of the template which both ears share. */
const USUAL_BONUS = 0.03;
const SHARED_BONUS = 0.08;

/** Returns the best fit on each side, with a preference for the template that suits both. */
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
function chooseKinds({ breed }, pointedEars, hangingEars) {
    const leads = pointedEars.map(
        ({ score }, index) => score - Math.max(0.12, hangingEars[index].score) - MIN_POINTED_LEAD,
    );
    const sharedLead = 2 * (getMean(leads) + MIN_POINTED_LEAD * (['tall', 'pointed'].includes(breed.ears) ? 3 : -3));
    return leads.map(
        (lead, index) => (lead > 2 * MIN_POINTED_LEAD || lead + sharedLead > 0 ? pointedEars : hangingEars)[index],
    );
}

/** Replaces an ear that the photo hardly shows, or that has another length, with the mirror image of the other. */
function matchEars(ears, head, { isInPicture }) {
    const rateEar = ({ score, side, points }) =>
        score - (head.isCat ? points[3].y / 50 : 0) - (isFarSide(side, head.turn) ? 2 : 0);
    const [weak, strong] = [...ears].sort((first, second) => rateEar(first) - rateEar(second));
    const isBehind = !weak.isPointed && isFarSide(weak.side, head.turn);
    const tipOffset = Math.abs(weak.points[3].y - strong.points[3].y);
    const isUnlike = weak.isPointed
        ? (weak.score < MIN_EAR_SCORE && isFrontView(head.turn)) || (head.isCat && tipOffset > 2 * MARGINS.ear)
        : tipOffset > 1.5 * MARGINS.ear;
    if (weak.isPointed !== strong.isPointed || !(isBehind || isUnlike)) {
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
    return ears.map((ear) => (ear === weak && isInPicture(mirrored.points[weak.isPointed ? 1 : 3]) ? mirrored : ear));
}

/** Returns `{ points, score, side, isPointed }` for each visible side of `head`. `points` are those of a template. */
export function fitEars(head, edges) {
    const sides = listVisibleSides(head);
    const pointedEars = selectEars(sides.map((side) => fitPointedEars(head, side, edges)));
    const ears = head.isCat
        ? pointedEars
        : chooseKinds(head, pointedEars, selectEars(sides.map((side) => fitHangingEars(head, side, edges))));
    if (!head.isProfile) {
        return matchEars(ears, head, edges);
    }
    const farEars = ears[0].isPointed ? selectEars([fitPointedEars(head, -sides[0], edges)]) : [];
    return [...ears, ...farEars.filter(({ score }) => score > MIN_EAR_SCORE)];
}
