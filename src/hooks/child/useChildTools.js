import { useState } from 'react';
import { beginPaintAction } from '../../graphics/painting/toolActions';
import { CHILD_COLORS, CHILD_TOOLS } from '../../utilities/child/childTools';
import { useServices } from '../useServices';

/** The child's tool and color. They are not stored, so the adult's stay as they were. */
export function useChildTools(painting) {
    const { haptics } = useServices();
    const [color, setColor] = useState(Object.keys(CHILD_COLORS)[0]);
    const [coloringTool, setColoringTool] = useState('fill');
    const [isErasing, setIsErasing] = useState(false);
    const tool = isErasing ? 'eraser' : coloringTool;

    return {
        tool,
        color,
        selectTool(nextTool) {
            haptics.playSelection();
            setIsErasing(nextTool === 'eraser');
            if (nextTool !== 'eraser') {
                setColoringTool(nextTool);
            }
        },
        selectColor(nextColor) {
            haptics.playSelection();
            setIsErasing(false);
            setColor(nextColor);
        },
        beginAction: (point, { tapSlop }) =>
            beginPaintAction(painting, { ...CHILD_TOOLS[tool], tool, color, tapSlop }, point),
    };
}
