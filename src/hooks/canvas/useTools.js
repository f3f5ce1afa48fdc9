import { useState } from 'react';
import { ReduceMotion, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { getBrush, getBrushDiameter } from '../../graphics/painting/brushes';
import { getPolygonPath } from '../../graphics/painting/polygon';
import { beginLassoAction, beginPaintAction, beginTapAction } from '../../graphics/painting/toolActions';
import { getDefaultOptions, TOOLS } from '../../utilities/canvas/canvasTools';
import { useServices } from '../useServices';
import { useStoreState } from '../useStoreState';

const SIZE_PREVIEW_DURATION_MS = 1200;

/** The user's tools and colors. `beginAction` starts what the current tool does with a pointer. */
export function useTools(painting) {
    const { haptics } = useServices();
    const palette = useStoreState('palette');
    const { color, staysInLines } = palette;
    const [tool, setTool] = useState(palette.coloringTool);
    const [selection, setSelection] = useState(null);
    const [isPickingColor, setIsPickingColor] = useState(false);
    const lassoPath = useSharedValue(getPolygonPath([]));
    const previewOpacity = useSharedValue(0);
    const settings = {
        tool,
        color,
        staysInLines,
        selection,
        ...getDefaultOptions(tool),
        ...palette.optionsByTool[tool],
    };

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

    function setSize(size) {
        palette.setToolOptions(tool, { size });
        previewOpacity.set(1);
        previewOpacity.set(withDelay(SIZE_PREVIEW_DURATION_MS, withTiming(0), ReduceMotion.Never));
    }

    function beginAction(point, { tapSlop }) {
        if (isPickingColor) {
            return beginTapAction(point, (lastPoint) => selectColor(painting.pickColor(lastPoint) ?? color));
        }
        if (tool === 'lasso') {
            const onOutlineChange = (points) => lassoPath.set(getPolygonPath(points));
            return beginLassoAction(point, { pageSize: painting.bounds, onOutlineChange, onSelect: setSelection });
        }
        return beginPaintAction(painting, { ...settings, tapSlop }, point);
    }

    return {
        ...settings,
        recentColors: palette.recentColors,
        savedPalettes: palette.savedPalettes,
        addPalette: palette.addPalette,
        updatePalette: palette.updatePalette,
        deletePalette: palette.deletePalette,
        lassoPath,
        previewDiameter: TOOLS[tool].brush ? getBrushDiameter(getBrush(settings), settings.size) : 0,
        previewOpacity,
        isPickingColor,
        selectTool,
        selectColor,
        setStaysInLines: palette.setStaysInLines,
        setSize,
        setOpacity: (opacity) => palette.setToolOptions(tool, { opacity }),
        setVariant: (variant) => palette.setToolOptions(tool, { variant }),
        toggleColorPicking: () => setIsPickingColor(!isPickingColor),
        clearSelection: () => setSelection(null),
        beginAction,
    };
}
