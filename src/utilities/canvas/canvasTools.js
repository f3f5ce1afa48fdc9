/** `defaultSize` is from 1 to 100. A tool without one has no size, and shows its `hint` in place of the slider. */
export const TOOLS = {
    marker: { label: 'Marker', defaultSize: 45 },
    crayon: { label: 'Crayon', defaultSize: 45 },
    watercolor: { label: 'Watercolor', defaultSize: 50 },
    pencil: { label: 'Pencil', defaultSize: 45 },
    pen: { label: 'Pen', defaultSize: 35 },
    fill: { label: 'Fill', hint: 'Tap a shape to color it in.' },
    eraser: { label: 'Eraser', defaultSize: 40 },
    lasso: { label: 'Lasso', hint: 'Circle the area to color.' },
};

export const COLORING_TOOLS = ['marker', 'crayon', 'watercolor', 'pencil', 'pen', 'fill'];

export const MIN_TOOL_SIZE = 1;
export const MAX_TOOL_SIZE = 100;
