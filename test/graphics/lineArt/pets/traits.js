/** The evidence for a short, plain coat, and none for either kind of ear. */
export const PLAIN_TRAITS = { longFur: -4, pointedEars: 0, longEars: -4, beard: -4, tabby: -4 };
