// Pixels of the sample photo of faceSteps.js.
export const LEFT_CHEEK = [194, 128];
export const RIGHT_CHEEK = [254, 130];
export const FOREHEAD = [225, 90];
export const CHIN = [222, 167];
export const HAIR = [230, 60];
export const NECK = [222, 187];
export const TEETH = [223, 146];
// Boxes are [left, top, right, bottom].
export const LEFT_EYE = [191, 96, 215, 108];
export const RIGHT_EYE = [235, 98, 259, 110];
export const MOUTH = [208, 142, 238, 154];
export const FEATURES = [190, 92, 258, 160];
