// The usual postures of a dog or a cat, each with its rump to the right. The origin lies in the middle of the head.
// - `torso`: from the throat around to the nape
// - `nearLegs` and `farLegs`, in front of the torso and behind it: each has its `points` and the `sole` under its toes
// - `tails`: the spines of the ways to hold it. A cat usually has the first, and a dog the second.
import { createShape } from '../../../drawing/shapes';

/** `lean` is 1 for toes that point to the left, and 0 for toes that point at the viewer. */
const createLeg = ([x, y, lean], pairs) => ({ sole: { x, y }, lean, points: createShape(pairs) });

function transformLeg({ sole, lean, points }, scaleX, dx = 0, dy = 0) {
    const transformPoint = ({ x, y }) => ({ x: scaleX * x + dx, y: y + dy });
    return { sole: transformPoint(sole), lean: scaleX * lean, points: points.map(transformPoint) };
}

const createPair = (leg) => [leg, transformLeg(leg, -1)];

// prettier-ignore
const LEGS = {
    lyingFore: createLeg([-18, 141, 1], [
        [36, 94], [23, 105], [2, 112], [-16, 112], [-29, 120], [-32, 133], [-22, 141], [2, 141], [34, 138], [62, 134],
        [77, 120], [79, 98],
    ]),
    lyingHind: createLeg([130, 129, 1], [
        [184, 48], [158, 52], [143, 70], [145, 90], [153, 102], [148, 102], [133, 101], [119, 108], [116, 121],
        [126, 129], [162, 129], [199, 124], [220, 105], [225, 79],
    ]),
    crouchingFore: createLeg([12, 160, 0.6], [
        [28, 98], [22, 116], [8, 129], [-5, 139], [-5, 154], [10, 160], [28, 155], [48, 141], [66, 124], [68, 96],
    ]),
    crouchingHind: createLeg([94, 124, 1], [
        [126, 48], [106, 56], [97, 74], [103, 96], [99, 96], [87, 99], [79, 111], [86, 123], [110, 123], [136, 114],
        [150, 90], [152, 60],
    ]),
    uprightFore: createLeg([-23, 231, 0], [
        [-50, 108], [-44, 150], [-37, 194], [-42, 212], [-39, 227], [-23, 231], [-8, 227], [-5, 212], [-8, 192],
        [-10, 142],
    ]),
    uprightThigh: createLeg([-74, 223, 0.7], [
        [-40, 130], [-66, 151], [-77, 178], [-71, 200], [-74, 200], [-85, 207], [-87, 218], [-74, 223], [-30, 219],
    ]),
    sittingFore: createLeg([1, 231, 0.8], [
        [-4, 124], [0, 162], [2, 200], [-9, 209], [-13, 222], [-2, 231], [20, 230], [30, 217], [33, 175], [44, 132],
    ]),
    sittingHind: createLeg([58, 229, 1], [
        [106, 148], [78, 149], [62, 170], [65, 193], [74, 205], [70, 205], [56, 205], [45, 212], [45, 224], [57, 229],
        [100, 228], [128, 218], [140, 190],
    ]),
    standingFore: createLeg([21, 241, 0.8], [
        [12, 122], [19, 168], [22, 210], [11, 219], [7, 232], [18, 241], [40, 240], [50, 227], [52, 180], [62, 132],
    ]),
    standingHind: createLeg([219, 241, 0.8], [
        [180, 104], [188, 144], [212, 180], [219, 210], [209, 219], [205, 232], [216, 241], [238, 240], [247, 226],
        [248, 182], [243, 150], [250, 105],
    ]),
    approachingFore: createLeg([-25, 261, 0], [
        [-49, 112], [-43, 170], [-39, 224], [-44, 242], [-41, 257], [-25, 261], [-10, 257], [-7, 242], [-11, 220],
        [-8, 152],
    ]),
    approachingHind: createLeg([101, 230, 0.4], [
        [76, 108], [80, 148], [92, 180], [93, 203], [86, 213], [88, 226], [103, 230], [118, 225], [121, 205],
        [122, 175], [120, 140], [126, 100],
    ]),
};

// prettier-ignore
export const POSTURES = [
    {
        name: 'lying',
        torso: createShape([
            [-46, 68], [-36, 102], [10, 122], [70, 128], [130, 122], [199, 121], [220, 105], [225, 79], [211, 41],
            [172, 22], [122, 24], [80, 27],
        ]),
        nearLegs: [LEGS.lyingFore, LEGS.lyingHind],
        farLegs: [transformLeg(LEGS.lyingFore, 1, -50, -13)],
        tails: [
            [[205, 76], [227, 100], [213, 125], [178, 134], [140, 137]],
            [[205, 70], [232, 50], [243, 20], [235, -10]],
            [[205, 92], [245, 112], [290, 113], [325, 98]],
        ].map(createShape),
    },
    {
        name: 'crouching',
        maxLogSize: 0.28,
        // Seen from above, a pet that sits has this outline too.
        cost: 0.07,
        torso: createShape([
            [-48, 62], [-44, 92], [-20, 116], [12, 122], [60, 118], [122, 114], [150, 90], [152, 60], [132, 28],
            [90, 16],
        ]),
        nearLegs: [LEGS.crouchingFore, LEGS.crouchingHind],
        farLegs: [transformLeg(LEGS.crouchingFore, 1, -66, -10)],
        tails: [
            [[134, 64], [155, 88], [144, 116], [118, 129], [90, 131]],
            [[132, 60], [160, 42], [172, 14], [165, -14]],
        ].map(createShape),
    },
    {
        name: 'sittingUpright',
        torso: createShape([
            [-38, 56], [-53, 100], [-42, 150], [-28, 202], [0, 210], [28, 202], [42, 150], [53, 100], [38, 56],
        ]),
        nearLegs: createPair(LEGS.uprightFore),
        farLegs: createPair(LEGS.uprightThigh),
        tails: [
            [[55, 188], [94, 182], [112, 152], [104, 120], [112, 94]],
            [[55, 188], [90, 180], [109, 156], [110, 124]],
            [[55, 190], [100, 192], [138, 204], [172, 196]],
        ].map(createShape),
    },
    {
        name: 'sittingSideways',
        torso: createShape([
            [-38, 62], [-43, 102], [-28, 138], [6, 165], [36, 196], [70, 215], [128, 216], [140, 190], [134, 148],
            [104, 104], [66, 72], [50, 48],
        ]),
        nearLegs: [LEGS.sittingFore, LEGS.sittingHind],
        farLegs: [transformLeg(LEGS.sittingFore, 1, -28, -8)],
        tails: [
            [[122, 180], [143, 200], [132, 224], [100, 234], [66, 237]],
            [[120, 200], [154, 194], [174, 168], [174, 134]],
            [[120, 202], [160, 216], [204, 217], [238, 203]],
        ].map(createShape),
    },
    {
        name: 'standing',
        isStanding: true,
        torso: createShape([
            [-40, 68], [-35, 106], [-8, 142], [50, 157], [120, 151], [180, 138], [235, 135], [250, 105], [242, 66],
            [208, 46], [140, 48], [82, 42],
        ]),
        nearLegs: [LEGS.standingFore, LEGS.standingHind],
        farLegs: [transformLeg(LEGS.standingFore, 1, -29, -8), transformLeg(LEGS.standingHind, 1, -46, -7)],
        tails: [
            [[228, 74], [262, 54], [274, 16], [268, -18], [280, -44]],
            [[228, 74], [260, 54], [275, 22], [270, -12]],
            [[228, 72], [265, 92], [280, 138], [302, 170]],
            [[228, 70], [246, 36], [228, 8], [194, 14]],
        ].map(createShape),
    },
    {
        name: 'approaching',
        isStanding: true,
        torso: createShape([
            [-48, 68], [-50, 106], [-32, 150], [0, 166], [45, 162], [85, 148], [118, 132], [126, 100], [116, 62],
            [80, 42],
        ]),
        nearLegs: [...createPair(LEGS.approachingFore), LEGS.approachingHind],
        farLegs: [transformLeg(LEGS.approachingHind, 1, -50, -10)],
        tails: [
            [[102, 72], [132, 52], [142, 18], [136, -12], [146, -36]],
            [[102, 72], [130, 54], [143, 26], [139, -4]],
            [[104, 72], [138, 90], [152, 128], [170, 154]],
        ].map(createShape),
    },
];
