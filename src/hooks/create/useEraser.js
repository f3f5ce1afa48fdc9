import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { formatPolyline } from '../../graphics/lineArt/pathData';
import { useDrawGesture } from '../canvas/useDrawGesture';

const DEFAULT_DIAMETER = 24;
const EMPTY_PATH = 'M0 0';

/**
 * Reports each tap or drag of `gesture` to `onErase` as `{ radius, points }` in line-art units.
 * `diameter` is in points on the screen, so `radius` shrinks as `viewport` zooms in.
 */
export function useEraser(viewport, onErase) {
    const [diameter, setDiameter] = useState(DEFAULT_DIAMETER);
    const trailPath = useSharedValue(EMPTY_PATH);

    function beginErasure(firstPoint) {
        const radius = diameter / 2 / viewport.pageTransform.get().scale;
        const points = [];
        const clearTrail = () => trailPath.set(EMPTY_PATH);

        function addPoint({ x, y }) {
            points.push({ x, y });
            // The first point is repeated, because a path without a segment draws nothing.
            trailPath.set(formatPolyline([firstPoint, ...points]));
        }

        addPoint(firstPoint);
        return {
            move: addPoint,
            cancel: clearTrail,
            finish() {
                onErase({ radius, points });
                clearTrail();
            },
        };
    }

    const { gesture } = useDrawGesture({ viewport, beginAction: beginErasure });
    return { gesture, trailPath, diameter, setDiameter };
}
