import { DEFAULT_RECIPE } from '../../src/utilities/create/recipe';
import { storedRecipeSchema } from '../../src/utilities/create/storedRecipeSchema';

export const STORED_RECIPE = storedRecipeSchema.parse({
    ...DEFAULT_RECIPE,
    schemaVersion: 1,
    layout: {
        photoTransform: { quarterTurns: 0, scale: 1, x: 0, y: 0 },
        frame: { left: 20, top: 20, right: 780, bottom: 980 },
        subjectRegion: [],
        decorationKey: null,
    },
});
