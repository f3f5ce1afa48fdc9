import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { COLORING_TOOLS, OPACITY_RANGE, SIZE_RANGE, TOOLS } from '../utilities/canvas/canvasTools';
import { PALETTES } from '../utilities/canvas/palettes';
import { createPersistedSlice } from './persistedSlice';
import { getUserKey } from './storedRecord';

const MAX_RECENT_COLOR_COUNT = 12;

const colorSchema = z.string().regex(/^#[0-9A-F]{6}$/);
const createRangeSchema = ({ minimum, maximum }) => z.number().min(minimum).max(maximum);
const createOptionsSchema = ({ variants = {} }) =>
    z
        .object({
            size: createRangeSchema(SIZE_RANGE),
            opacity: createRangeSchema(OPACITY_RANGE),
            variant: z.enum(Object.keys(variants)),
        })
        .partial();
const mapValues = (object, transform) =>
    Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));

const schema = z.object({
    coloringTool: z.enum(COLORING_TOOLS),
    color: colorSchema,
    recentColors: z.array(colorSchema),
    savedPalettes: z.array(z.object({ id: z.string(), name: z.string(), colors: z.array(colorSchema) })),
    optionsByTool: z.object(mapValues(TOOLS, createOptionsSchema)).partial(),
    staysInLines: z.boolean(),
});
const migrations = [
    ({ sizesByTool, ...settings }) => ({
        ...settings,
        savedPalettes: [],
        optionsByTool: mapValues(sizesByTool, (size) => ({ size })),
    }),
];
const defaults = {
    coloringTool: COLORING_TOOLS[0],
    color: Object.keys(PALETTES.Classic)[0],
    recentColors: [],
    savedPalettes: [],
    optionsByTool: {},
    staysInLines: true,
};

/** The tool settings, recent colors and saved palettes, which all of a user's pages share. */
export function createPaletteStore({ services, uid }) {
    return createStore((set, get) => ({
        ...createPersistedSlice({ services, key: getUserKey(uid, 'palette'), schema, migrations, defaults }, set, get),

        /** A page opens with the last tool that adds color, never with the eraser or the lasso. */
        async rememberTool(tool) {
            if (TOOLS[tool].usesColor) {
                await get().save({ coloringTool: tool });
            }
        },

        /** `options` has any of `size`, `opacity` and `variant`. */
        setToolOptions: (tool, options) =>
            get().save(({ optionsByTool }) => ({
                optionsByTool: { ...optionsByTool, [tool]: { ...optionsByTool[tool], ...options } },
            })),
        setStaysInLines: (staysInLines) => get().save({ staysInLines }),

        selectColor(hexColor) {
            const color = hexColor.toUpperCase();
            return get().save(({ recentColors }) => ({
                color,
                recentColors: [...new Set([color, ...recentColors])].slice(0, MAX_RECENT_COLOR_COUNT),
            }));
        },

        /** Returns the id of the new palette. */
        addPalette({ name, colors }) {
            const id = services.device.createUuid();
            get().save(({ savedPalettes }) => ({ savedPalettes: [{ id, name, colors }, ...savedPalettes] }));
            return id;
        },

        updatePalette: (paletteId, changes) =>
            get().save(({ savedPalettes }) => ({
                savedPalettes: savedPalettes.map((palette) =>
                    palette.id === paletteId ? { ...palette, ...changes } : palette,
                ),
            })),

        deletePalette: (paletteId) =>
            get().save(({ savedPalettes }) => ({ savedPalettes: savedPalettes.filter(({ id }) => id !== paletteId) })),
    }));
}
