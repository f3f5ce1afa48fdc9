import { updateLook } from '../../../src/utilities/create/looks';
import { storedRecipeSchema } from '../../../src/utilities/create/storedRecipeSchema';
import { STORED_RECIPE } from '../../support/sampleRecipe';

test('reads a stored recipe without isTraced as not traced', () => {
    expect(storedRecipeSchema.parse({ ...STORED_RECIPE, isTraced: undefined }).isTraced).toBe(false);
});

test('keeps isTraced', () => {
    expect(storedRecipeSchema.parse({ ...STORED_RECIPE, isTraced: true }).isTraced).toBe(true);
});

test('reads a stored recipe without looks as having none', () => {
    expect(storedRecipeSchema.parse({ ...STORED_RECIPE, looks: undefined }).looks).toEqual([]);
});

test('keeps the look of a pet', () => {
    const looks = [{ breed: 'pug', posture: 'lying', pattern: 'spots', hasCollar: true, isShown: false }];

    expect(storedRecipeSchema.parse({ ...STORED_RECIPE, looks }).looks).toEqual(looks);
});

test('keeps looks', () => {
    const looks = updateLook([], 1, { hair: 'bob', hasHat: false });

    expect(storedRecipeSchema.parse({ ...STORED_RECIPE, looks }).looks).toEqual([{}, { hair: 'bob', hasHat: false }]);
});
