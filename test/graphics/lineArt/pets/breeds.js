export const PLAIN_TRAITS = { longFur: -4, tabby: -4 };

const PLAIN_BREED = { size: 'medium', tail: 'plain', marking: null, hasLongFur: false, hasBeard: false };
export const DOG_BREED = { ...PLAIN_BREED, ears: 'hanging', muzzle: 'long' };
export const CAT_BREED = { ...PLAIN_BREED, ears: 'wide', muzzle: 'short' };
