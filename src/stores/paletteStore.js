import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { COLORING_TOOLS, MAX_TOOL_SIZE, MIN_TOOL_SIZE } from '../utilities/canvas/canvasTools';
import { PALETTES } from '../utilities/canvas/palettes';
import { createPersistedSlice } from './persistedSlice';
import { getUserKey } from './storedRecord';

const MAX_RECENT_COLOR_COUNT = 12;

const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/);
const schema = z.object({
    coloringTool: z.enum(COLORING_TOOLS),
    color: colorSchema,
    recentColors: z.array(colorSchema),
    sizesByTool: z.record(z.string(), z.number().min(MIN_TOOL_SIZE).max(MAX_TOOL_SIZE)),
    staysInLines: z.boolean(),
});
const defaults = {
    coloringTool: 'marker',
    color: Object.keys(PALETTES.Classic)[0],
    recentColors: [],
    sizesByTool: {},
    staysInLines: true,
};

/** The tool settings and recent colors, which all of a user's pages share. */
export function createPaletteStore({ services, uid }) {
    return createStore((set, get) => ({
        ...createPersistedSlice({ services, key: getUserKey(uid, 'palette'), schema, defaults }, set, get),

        /** A page opens with the last tool that adds color, never with the eraser or the lasso. */
        async rememberTool(tool) {
            if (COLORING_TOOLS.includes(tool)) {
                await get().save({ coloringTool: tool });
            }
        },

        setToolSize: (tool, size) =>
            get().save(({ sizesByTool }) => ({ sizesByTool: { ...sizesByTool, [tool]: size } })),
        setStaysInLines: (staysInLines) => get().save({ staysInLines }),

        selectColor(hexColor) {
            const color = hexColor.toUpperCase();
            return get().save(({ recentColors }) => ({
                color,
                recentColors: [...new Set([color, ...recentColors])].slice(0, MAX_RECENT_COLOR_COUNT),
            }));
        },
    }));
}
