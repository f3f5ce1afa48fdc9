/** Each tool's fixed settings for `beginPaintAction`, in display order. */
export const CHILD_TOOLS = {
    fill: {},
    crayon: { size: 85, staysInLines: true },
    eraser: { size: 70, staysInLines: false },
};

/** Maps each color to the name that screen readers speak. */
export const CHILD_COLORS = {
    '#E5322D': 'Red',
    '#FF7A3D': 'Orange',
    '#FFD23F': 'Yellow',
    '#8BC34A': 'Light green',
    '#2E9E5B': 'Green',
    '#73C2FB': 'Light blue',
    '#2563D9': 'Blue',
    '#7B3FC4': 'Purple',
    '#F77FA8': 'Pink',
    '#EBBB8E': 'Beige',
    '#87533A': 'Brown',
    '#45434B': 'Black',
};
