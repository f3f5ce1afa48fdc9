import { clamp } from '../../../../utilities/clamp';
import { getRamp, interpolateValues } from '../../../../utilities/math/series';
import { getBounds, interpolatePoints, interpolateSpline } from '../../../drawing/curves';
import { createArch, getCurveY, getMiddlePoint, getSag, movePoint } from '../../../drawing/shapes';
import { getDepth } from '../../featureKit/rays';
import { TAPERS, WEIGHTS } from '../lineStyle';

const POINT_SPACING = 2.5;
const SAG_RANGE = [-4.5, -2.2];
const THICKNESS_RANGE = [2.5, 5.5];
/**
 * The drawn share of a brow's thickness, the share of its length that is cut from each end, and the skew of its arch.
 */
const FAINT_BROW = { thickness: 0.3, trim: 0.11, skew: 0 };
const STRONG_BROW = { thickness: 0.8, trim: 0, skew: 0.3 };
/** On a turned head the far brow is foreshortened. Its arch grows from flat to full between these widths. */
const FORESHORTENING_RAMP = [4, 22];
/**
 * A brow looks angry unless its inner end is `neutralRise` above its outer end. The ends move by these shares of the
 * difference.
 */
const FROWN_CORRECTION = { neutralRise: 1.5, innerShare: -0.55, outerShare: 0.25 };

/** The least distance from a brow to the upper lid, the rim of a lens and the hairline. */
const MIN_CLEARANCE = { lid: 9.5, lens: 4.5, hairline: 5 };
/** A low brow is part of the likeness, so it rises by only this share of its missing clearance from the lid. */
const LID_CORRECTION_SHARE = 0.7;
const MAX_HAIRLINE_CORRECTION = 4;
/** A brow of which bangs or a hat leave less in view is left out. */
const MIN_VISIBLE_SHARE = 0.35;

const getStyle = (name, strength) => interpolateValues(FAINT_BROW[name], STRONG_BROW[name], strength);

/** Replaces a traced brow with one arch. */
function createBrowArch(trace, strength) {
    const [inner, outer] = [trace[0], trace[trace.length - 1]];
    const widthShare = getRamp(Math.abs(outer.x - inner.x), ...FORESHORTENING_RAMP);
    const frown = widthShare * Math.max(0, inner.y - outer.y + FROWN_CORRECTION.neutralRise);
    const trim = getStyle('trim', strength);
    return createArch(
        movePoint(interpolatePoints(inner, outer, trim), 0, FROWN_CORRECTION.innerShare * frown),
        movePoint(interpolatePoints(outer, inner, trim), 0, FROWN_CORRECTION.outerShare * frown),
        { sag: widthShare * clamp(getSag(trace), ...SAG_RANGE), skew: getStyle('skew', strength) },
    );
}

function raiseAboveEye(arch, eye, lens) {
    const { x, y } = getMiddlePoint(arch);
    const lidShift = LID_CORRECTION_SHARE * (getCurveY(eye.upperLid, x) - MIN_CLEARANCE.lid - y);
    const lensShift = lens ? getBounds(lens).top - MIN_CLEARANCE.lens - y : 0;
    return arch.map((point) => movePoint(point, 0, Math.min(0, lidShift, lensShift)));
}

/** Moves `brow` down from a hairline just above it, and returns its points that are then clear of the hairline. */
function fitBelowHairline(brow, skin) {
    const depth = getDepth(skin, brow[Math.floor(brow.length / 4)]);
    const shift = depth > -2 ? clamp(MIN_CLEARANCE.hairline - depth, 0, MAX_HAIRLINE_CORRECTION) : 0;
    return brow
        .map((point) => movePoint(point, 0, shift))
        .filter((point) => getDepth(skin, movePoint(point, 0, -MIN_CLEARANCE.hairline / 2)) > 0);
}

/** Returns `{ points, thickness }` for each brow of measureBrows that is in view. */
export function shapeBrows({ traces, thickness, strength }, { skin, eyes, lenses }) {
    const drawnThickness = clamp(thickness, ...THICKNESS_RANGE) * getStyle('thickness', strength);
    return traces.flatMap((trace, index) => {
        const arch = raiseAboveEye(createBrowArch(trace, strength), eyes[index], lenses[index]);
        const brow = interpolateSpline(arch, POINT_SPACING);
        const points = fitBelowHairline(brow, skin);
        return points.length > MIN_VISIBLE_SHARE * brow.length ? [{ points, thickness: drawnThickness }] : [];
    });
}

export function drawBrow({ points, thickness }, pen) {
    return pen.drawLine(points, Math.max(WEIGHTS.regular, thickness / pen.width), TAPERS.brow);
}
