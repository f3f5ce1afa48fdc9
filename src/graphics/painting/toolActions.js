// Each function starts what one kind of tool does with a pointer, and returns `{ move(point), finish(), cancel() }`.
// Nothing is final before `finish`, because a pointer may still turn out to be part of a pinch.
import { isUsableSelection } from './polygon';

/** For a brush or Fill. `settings` is that of `painting.beginStroke`. */
export function beginPaintAction(painting, settings, point) {
    painting.beginStroke(settings, point);
    return { move: painting.extendStroke, finish: painting.finishStroke, cancel: painting.cancelStroke };
}

/** Calls `onLift` with the pointer's last position. */
export function beginTapAction(point, onLift) {
    let lastPoint = point;
    return {
        move(nextPoint) {
            lastPoint = nextPoint;
        },
        finish: () => onLift(lastPoint),
        cancel() {},
    };
}

export function beginLassoAction(point, { pageSize, onOutlineChange, onSelect }) {
    const points = [point];
    return {
        move(nextPoint) {
            points.push(nextPoint);
            onOutlineChange(points);
        },
        finish() {
            onOutlineChange([]);
            if (isUsableSelection(points, pageSize)) {
                onSelect(points);
            }
        },
        cancel: () => onOutlineChange([]),
    };
}
