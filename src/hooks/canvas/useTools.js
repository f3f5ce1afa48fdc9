import { useState } from 'react';
import { ReduceMotion, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { BRUSHES, getBrushDiameter } from '../../graphics/painting/brushes';
import { beginBrushAction, beginLassoAction, beginTapAction } from '../../graphics/painting/toolActions';
import { TOOLS } from '../../utilities/canvas/canvasTools';
import { getPolygonPath } from '../../utilities/canvas/polygon';
import { useServices } from '../useServices';
import { useStoreState } from '../useStoreState';

const SIZE_PREVIEW_DURATION_MS = 1200;

/** The state of the tools. `beginAction(point)` starts what the current tool does with a pointer. */
export function useTools(painting) {
    const { haptics } = useServices();
    const palette = useStoreState('palette');
    const { color, recentColors, staysInLines, setStaysInLines } = palette;
    const [tool, setTool] = useState(palette.coloringTool);
    const [selection, setSelection] = useState(null);
    const [isPickingColor, setIsPickingColor] = useState(false);
    const lassoPath = useSharedValue(getPolygonPath([]));
    const previewOpacity = useSharedValue(0);
    const size = palette.sizesByTool[tool] ?? TOOLS[tool].defaultSize;

    function selectTool(nextTool) {
        haptics.playSelection();
        setIsPickingColor(false);
        setTool(nextTool);
        palette.rememberTool(nextTool);
    }

    // The eraser and the lasso use no color, so choosing one returns to the last tool that does.
    function selectColor(nextColor) {
        selectTool(palette.coloringTool);
        palette.selectColor(nextColor);
    }

    function setSize(nextSize) {
        palette.setToolSize(tool, nextSize);
        previewOpacity.set(1);
        previewOpacity.set(withDelay(SIZE_PREVIEW_DURATION_MS, withTiming(0), ReduceMotion.Never));
    }

    function beginAction(point) {
        const settings = { tool, color, size, staysInLines, selection };
        if (isPickingColor) {
            return beginTapAction(point, (lastPoint) => selectColor(painting.pickColor(lastPoint) ?? color));
        }
        if (tool === 'fill') {
            return beginTapAction(point, (lastPoint) => painting.fillAt(settings, lastPoint));
        }
        if (tool === 'lasso') {
            const onOutlineChange = (points) => lassoPath.set(getPolygonPath(points));
            return beginLassoAction(point, { onOutlineChange, onSelect: setSelection });
        }
        return beginBrushAction(painting, settings, point);
    }

    return {
        tool,
        size,
        color,
        recentColors,
        staysInLines,
        selection,
        lassoPath,
        previewDiameter: tool in BRUSHES ? getBrushDiameter(BRUSHES[tool], size) : 0,
        previewOpacity,
        isPickingColor,
        selectTool,
        selectColor,
        setStaysInLines,
        setSize,
        toggleColorPicking: () => setIsPickingColor(!isPickingColor),
        clearSelection: () => setSelection(null),
        beginAction,
    };
}
