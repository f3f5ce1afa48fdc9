import { getDistance } from '../drawing/curves';
import { isInsideRect } from '../photo/rects';
import { isInsidePolygon } from './polygon';

/**
 * A use of Fill, as an operation of painting.js. A tap fills its shape when it ends. Once the pointer has moved
 * `tapSlop` page pixels, it fills every shape that it crosses, but not the margin.
 */
export function beginFillOperation({ lineLayer, fillRenderer }, settings, firstPoint) {
    const { color, variant, selection, tapSlop = 0 } = settings;
    const filledRegions = new Set();
    let lastPoint = firstPoint;
    let isDragging = false;
    let hasChangedPixels = false;

    const findFirstTarget = () =>
        isInsideRect(lineLayer.bounds, firstPoint) ? lineLayer.findRegion(firstPoint) : null;

    function fillTarget({ region, seed }, highlight) {
        if (!filledRegions.has(region) && (!selection || isInsidePolygon(selection, seed))) {
            filledRegions.add(region);
            const isDrawn = fillRenderer.drawFill({ region, seed, highlight, color, variant, selection });
            hasChangedPixels ||= isDrawn;
        }
    }

    return {
        addPoint(point) {
            if (!isDragging && getDistance(firstPoint, point) <= tapSlop) {
                return;
            }
            const targets = [!isDragging && findFirstTarget(), ...lineLayer.findCrossedRegions(lastPoint, point)];
            targets
                .filter((target) => target && !lineLayer.isMargin(target.region))
                .forEach((target) => fillTarget(target, null));
            isDragging = true;
            lastPoint = point;
        },
        finish() {
            const target = !isDragging && findFirstTarget();
            if (target) {
                fillTarget(target, target.seed);
            }
            return hasChangedPixels;
        },
    };
}
