import { BREEDS } from '../../../../src/graphics/subject/classes/breeds';

export const PLAIN_TRAITS = { longFur: -4, tabby: -4 };
export const DOG_BREED = BREEDS.labrador;
export const CAT_BREED = BREEDS.shorthair;
