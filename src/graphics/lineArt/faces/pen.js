import { getLength, interpolateSpline, resampleCurve } from '../../drawing/curves';
import { outlineStroke } from '../../drawing/taperStroke';
import { interpolateSeries } from './series';

/** A face of this many picture units per unit is drawn with the page's detail width. */
const REFERENCE_SCALE = 6.5;

export const TAPERED = [0.25, 0.8, 1, 0.8, 0.25];

export function createPen(scale, { simplicity, widths }) {
    const sizeFactor = Math.sqrt(scale / REFERENCE_SCALE);
    const width = (widths.detail * sizeFactor) / scale;
    const spacing = 0.7 * width;
    return {
        width,
        spacing,
        outlineWidth: (widths.outline * Math.min(1, sizeFactor)) / scale,
        detail: Math.log2(scale / REFERENCE_SCALE) - 0.7 * simplicity,
        drawLine(controlPoints, weight = 1, profile = TAPERED) {
            const lineSpacing = Math.min(spacing, getLength(controlPoints) / 6 || spacing);
            const points = resampleCurve(interpolateSpline(controlPoints, lineSpacing), lineSpacing);
            const lastIndex = points.length - 1;
            return [
                outlineStroke(
                    points,
                    points.map((_, index) => weight * width * interpolateSeries(profile, index / lastIndex)),
                ),
            ];
        },
    };
}
