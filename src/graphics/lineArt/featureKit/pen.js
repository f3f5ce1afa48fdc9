import { interpolateSeries } from '../../../utilities/math/series';
import { getDistance, getLength, interpolateSpline } from '../../drawing/curves';
import { outlineStroke } from '../../drawing/taperStroke';

/** At this many picture units per unit of face space, a face is drawn with the page's own line widths. */
const REFERENCE_SCALE = 6.5;
/** The distance between the points of a curve, in picture units. */
const POINT_SPACING = 7;
/** The same in face space, which keeps the curves of a small face round. */
const MAX_POINT_SPACING = 2.5;
const MAX_OUTLINE_FACTOR = 1.15;
const DETAIL_PER_SIMPLICITY = 0.7;
const DEFAULT_TAPER = [0.25, 0.8, 1, 0.8, 0.25];

/**
 * Returns the pen for a face of `scale` in the page's `style`. Its widths are in face space. They grow with the face by
 * the power `growth`, so that a small face keeps printable lines.
 */
export function createPen(scale, { simplicity, widths, lineScale }, growth = 0.5) {
    const pageSize = scale / lineScale / REFERENCE_SCALE;
    const sizeFactor = pageSize ** growth;
    const width = (widths.detail * sizeFactor) / scale;
    const createCurve = (controlPoints) =>
        interpolateSpline(controlPoints, Math.min(MAX_POINT_SPACING, POINT_SPACING / scale));
    return {
        width,
        outlineWidth: (widths.outline * Math.min(MAX_OUTLINE_FACTOR, sizeFactor)) / scale,
        /**
         * How much the face has room for: 0 at REFERENCE_SCALE in Standard, and 1 less for each halving of its size.
         */
        detail: Math.log2(pageSize) - DETAIL_PER_SIMPLICITY * simplicity,
        createCurve,

        /** Returns the fill of a line of `weight` pen widths. `taper` lists shares of that width from end to end. */
        drawLine(controlPoints, weight, taper = DEFAULT_TAPER) {
            const points = createCurve(controlPoints);
            const length = getLength(points) || 1;
            let position = 0;
            const lineWidths = points.map((point, index) => {
                position += index > 0 ? getDistance(points[index - 1], point) : 0;
                return weight * width * interpolateSeries(taper, position / length);
            });
            return [outlineStroke(points, lineWidths)];
        },
    };
}
