import { storedRecipeSchema } from '../../../src/utilities/create/storedRecipeSchema';
import { STORED_RECIPE } from '../../support/sampleRecipe';

test('reads a stored recipe without isTraced as not traced', () => {
    expect(storedRecipeSchema.parse({ ...STORED_RECIPE, isTraced: undefined }).isTraced).toBe(false);
});

test('keeps isTraced', () => {
    expect(storedRecipeSchema.parse({ ...STORED_RECIPE, isTraced: true }).isTraced).toBe(true);
});
