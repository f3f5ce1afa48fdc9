import { useEffect, useEffectEvent, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { formatPolyline } from '../../graphics/drawing/formatLineArt';
import { finishEdit } from '../../graphics/editing/finishEdit';
import { EDIT_TOOLS, getPenWidth } from '../../utilities/create/editTools';
import { useDrawGesture } from '../canvas/useDrawGesture';
import { useViewport } from '../canvas/useViewport';
import { useBackHandler } from '../useBackHandler';

const DEFAULT_PEN_THICKNESS = 3;
const DEFAULT_BRUSH_SIZE = 24;
const EMPTY_PATH = 'M0 0';

/** A viewport that fits its content again when that changes size, as a page can after a mask edit. */
function useResizableViewport({ width, height }, viewSize) {
    const viewport = useViewport({ width, height });
    const layOutViewport = useEffectEvent(() => viewport.setViewSize(viewSize));
    const resetZoom = useEffectEvent(() => viewport.fitPage());
    useEffect(() => layOutViewport(), [viewSize, width, height]);
    useEffect(() => resetZoom(), [width, height]);
    return viewport;
}

/**
 * The tools, zoom and gestures of Edit lines. `onEdit` receives each finished gesture in the units of `drawing`, or in
 * those of `maskSize` for a mask tool. A two-finger tap calls `onUndo`, and Android Back `onBack`.
 */
export function useLineEditor({ drawing, maskSize, onEdit, onUndo, onBack }) {
    const [tool, setTool] = useState('pen');
    const [penThickness, setPenThickness] = useState(DEFAULT_PEN_THICKNESS);
    const [brushSize, setBrushSize] = useState(DEFAULT_BRUSH_SIZE);
    const [viewSize, setViewSize] = useState({ width: 0, height: 0 });
    const pageViewport = useResizableViewport(drawing, viewSize);
    const maskViewport = useResizableViewport(maskSize ?? drawing, viewSize);
    const viewport = EDIT_TOOLS[tool].isMaskTool ? maskViewport : pageViewport;
    const trailPath = useSharedValue(EMPTY_PATH);
    const trailWidth = useSharedValue(0);

    // The trail stays until the page shows its edit.
    useEffect(() => trailPath.set(EMPTY_PATH), [drawing, trailPath]);

    function beginEdit(firstPoint) {
        const viewScale = viewport.pageTransform.get().scale;
        const diameter = tool === 'pen' ? getPenWidth(penThickness, drawing) : brushSize / viewScale;
        const points = [];

        function addPoint({ x, y }) {
            points.push({ x, y });
            // The first point is repeated, because a path without a segment draws nothing.
            trailPath.set(formatPolyline([firstPoint, ...points]));
        }

        trailWidth.set(diameter);
        addPoint(firstPoint);
        return {
            move: addPoint,
            cancel: () => trailPath.set(EMPTY_PATH),
            finish: () => onEdit(finishEdit({ tool, radius: diameter / 2, points }, { drawing, viewScale })),
        };
    }

    const { gesture, shouldIgnoreBack } = useDrawGesture({ viewport, beginAction: beginEdit, onTwoFingerTap: onUndo });
    useBackHandler(true, () => shouldIgnoreBack() || onBack());

    return {
        tools: { tool, setTool, penThickness, setPenThickness, brushSize, setBrushSize },
        surface: { viewport, gesture, trailPath, trailWidth, setViewSize },
    };
}
