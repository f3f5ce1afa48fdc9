/** A mask tool corrects the subject on the photo. The others change the lines of the page. */
export const EDIT_TOOLS = {
    pen: { label: 'Pen', icon: 'fountain-pen-tip', hint: 'Draw a line. Its ends join nearby lines.' },
    eraser: { label: 'Eraser', icon: 'eraser', hint: 'Rub out lines. Zoom in with two fingers.' },
    keep: {
        label: 'Keep',
        icon: 'plus-circle-outline',
        hint: 'Paint over what belongs on the page.',
        isMaskTool: true,
    },
    remove: {
        label: 'Remove',
        icon: 'minus-circle-outline',
        hint: 'Paint over what should be left out.',
        isMaskTool: true,
    },
};

export const isMaskEdit = ({ tool }) => Boolean(EDIT_TOOLS[tool].isMaskTool);

export const LINE_TOOLS = ['pen', 'eraser'];
export const ALL_TOOLS = Object.keys(EDIT_TOOLS);

export const PEN_THICKNESS_RANGE = { minimum: 1, maximum: 5 };
/** The diameter of the eraser and of the mask brushes, in points on the screen. */
export const BRUSH_SIZE_RANGE = { minimum: 8, maximum: 64 };

/** By thickness, as fractions of the page's long edge. Thickness 3 matches the lines of a Standard page. */
const PEN_WIDTH_FRACTIONS = [0.0024, 0.0036, 0.0052, 0.007, 0.009];

export function getPenWidth(thickness, { width, height }) {
    return PEN_WIDTH_FRACTIONS[thickness - 1] * Math.max(width, height);
}
