// Indexes into MediaPipe's 478-point face mesh. Left and right are the viewer's.

export const LANDMARK_COUNT = 478;

export const FOREHEAD_TOP = 10;
export const NOSE_ROOT = 168;
export const NOSE_TIP = 4;
export const NOSE_BASE = 19;
export const PHILTRUM_TOP = 2;
export const CHIN = 152;

export const NOSE_RIDGE = [168, 6, 197, 195, 5, 4, 1, 19, 94];
export const MIDLINE = [10, 151, 9, 8, ...NOSE_RIDGE, 2, 164, 0, 11, 13, 14, 16, 17, 18, 200, 199, 175, 152];
/** The points of the MIDLINE that shape a profile. */
export const PROFILE_LINE = [10, 151, 9, 168, 197, 5, 4, 1, 2, 0, 13, 14, 16, 18, 199, 175, 152];

/** Each curve runs from the left corner of the mouth to the right one. */
export const LIPS = {
    outerUpper: [61, 185, 40, 39, 37, 0, 267, 269, 270, 409, 291],
    innerUpper: [61, 191, 80, 81, 82, 13, 312, 311, 310, 415, 291],
    innerLower: [61, 95, 88, 178, 87, 14, 317, 402, 318, 324, 291],
    outerLower: [61, 146, 91, 181, 84, 17, 314, 405, 321, 375, 291],
};
/** An index into each curve of the LIPS. */
export const LIP_MIDDLE = 5;

/**
 * The two halves of the face. `direction` is the sign of x on that half. Curves run from the nose outward or from the
 * top down. `cheek` points are almost always bare skin, and hair may cover `skinEdge` points. The first of the
 * `meridians` is the rim of the mesh, and each of the others lies closer to the MIDLINE.
 */
export const SIDES = [
    {
        direction: -1,
        upperLid: [133, 173, 157, 158, 159, 160, 161, 246, 33],
        lowerLid: [133, 155, 154, 153, 145, 144, 163, 7, 33],
        eyeCorner: 33,
        iris: [468, 469, 470, 471, 472],
        browTop: [107, 66, 105, 63, 70],
        browBottom: [55, 65, 52, 53, 46],
        eyeSocket: [168, 222, 223, 224, 225, 113, 226, 31, 228, 229, 230],
        tragus: 234,
        temple: 21,
        lowerJaw: [172, 136, 150],
        lowerLip: [16, 85, 180],
        moustache: [167, 165, 92],
        chinFront: [208, 199, 32],
        chin: [171, 140, 175, 208, 170],
        jaw: [135, 169, 138, 210, 214],
        moustacheEdge: [164, 167, 165, 92, 186, 57],
        beardEdge: [212, 214, 192, 213, 177, 93],
        goateeEdge: [202, 210, 169, 150],
        noseWing: [102, 64],
        nostril: [166, 79, 60],
        noseRidge: [193, 122, 196, 3, 51, 45, 44, 125, 141],
        smileLine: [203, 206, 216],
        cheek: [50, 101, 36, 205, 123, 187, 116, 174, 118],
        skinEdge: [108, 69, 104, 143, 137, 213, 214, 32],
        meridians: [
            [10, 109, 67, 103, 54, 21, 162, 127, 234, 93, 132, 58, 172, 136, 150, 149, 176, 148, 152],
            [151, 108, 69, 104, 68, 71, 139, 34, 227, 137, 177, 215, 138, 135, 169, 170, 140, 171, 175],
            [105, 63, 70, 156, 143, 116, 123, 147, 213, 192, 214, 210, 211, 32, 208, 199],
            [107, 66, 52, 113, 226, 111, 117, 50, 187, 207, 212, 202, 204, 194, 201, 200],
        ],
    },
    {
        direction: 1,
        upperLid: [362, 398, 384, 385, 386, 387, 388, 466, 263],
        lowerLid: [362, 382, 381, 380, 374, 373, 390, 249, 263],
        eyeCorner: 263,
        iris: [473, 474, 475, 476, 477],
        browTop: [336, 296, 334, 293, 300],
        browBottom: [285, 295, 282, 283, 276],
        eyeSocket: [168, 442, 443, 444, 445, 342, 446, 261, 448, 449, 450],
        tragus: 454,
        temple: 251,
        lowerJaw: [397, 365, 379],
        lowerLip: [16, 315, 404],
        moustache: [393, 391, 322],
        chinFront: [428, 199, 262],
        chin: [396, 369, 175, 428, 395],
        jaw: [364, 394, 367, 430, 434],
        moustacheEdge: [164, 393, 391, 322, 410, 287],
        beardEdge: [432, 434, 416, 433, 401, 323],
        goateeEdge: [422, 430, 394, 379],
        noseWing: [331, 294],
        nostril: [392, 309, 290],
        noseRidge: [417, 351, 419, 248, 281, 275, 274, 354, 370],
        smileLine: [423, 426, 436],
        cheek: [280, 330, 266, 425, 352, 411, 345, 399, 347],
        skinEdge: [337, 299, 333, 372, 366, 433, 434, 262],
        meridians: [
            [10, 338, 297, 332, 284, 251, 389, 356, 454, 323, 361, 288, 397, 365, 379, 378, 400, 377, 152],
            [151, 337, 299, 333, 298, 301, 368, 264, 447, 366, 401, 435, 367, 364, 394, 395, 369, 396, 175],
            [334, 293, 300, 383, 372, 345, 352, 376, 433, 416, 434, 430, 431, 262, 428, 199],
            [336, 296, 282, 342, 446, 340, 346, 280, 411, 427, 432, 422, 424, 418, 421, 200],
        ],
    },
];

export const selectPoints = (landmarks, indexes) => indexes.map((index) => landmarks[index]);

/** Returns `[near, far]`: the side that faces the camera on a head that is turned by `yaw`, then the other. */
export const orderSides = (yaw) => (yaw > 0 ? SIDES : [SIDES[1], SIDES[0]]);

/** From the root of the nose up to the top of the brows, in face space. */
const BROW_HEIGHT = 14;

export const getBrowY = (landmarks) => landmarks[NOSE_ROOT].y - BROW_HEIGHT;

/** The distance between two landmarks in three dimensions, which does not change as the head turns. */
export function measureSpan(landmarks, firstIndex, secondIndex) {
    const [first, second] = [landmarks[firstIndex], landmarks[secondIndex]];
    return Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z);
}
