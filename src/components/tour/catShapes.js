import { colors } from '../../styles/theme';

export const CAT_WIDTH = 200;
export const CAT_HEIGHT = 260;

function getCirclePath(x, y, radius) {
    return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
}

function getFlowerShapes(x, y, color) {
    const petals = `M${x - 4.1} ${y - 5.7}a5 5 0 1 1 8.2 0a5 5 0 1 1 2.6 7.9a5 5 0 1 1 -6.7 4.8a5 5 0 1 1 -6.7 -4.8a5 5 0 1 1 2.6 -7.9z`;
    return [
        { group: 'scene', detail: 1, color, path: petals },
        { group: 'scene', detail: 1, color: colors.reward, path: getCirclePath(x, y, 3.5) },
    ];
}

/**
 * The tour's sample picture, back to front. A shape appears from its `detail` level up (0 to 2),
 * and is colored with its `group`. A shape without a `color` is an open line.
 */
export const CAT_SHAPES = [
    // Sky, sun, cloud and lawn
    { group: 'scene', detail: 0, color: colors.sky, path: 'M0 0H200V260H0z' },
    { group: 'scene', detail: 1, color: colors.reward, path: getCirclePath(175, 25, 14) },
    {
        group: 'scene',
        detail: 2,
        color: colors.surface,
        path: 'M17 30a7 7 0 0 1 2 -14a11 11 0 0 1 20 -1a8 8 0 0 1 6 15z',
    },
    { group: 'scene', detail: 2, color: colors.surface, path: 'M90 34a6 6 0 0 1 2 -12a9 9 0 0 1 17 0a6 6 0 0 1 3 12z' },
    { group: 'scene', detail: 0, color: colors.green, path: 'M0 204Q100 176 200 204V260H0z' },
    ...getFlowerShapes(24, 232, colors.pink),
    ...getFlowerShapes(178, 240, colors.lavender),
    // Tail, body, stripes, chest and paws
    {
        group: 'body',
        detail: 0,
        color: colors.orange,
        path: 'M132 220c32 4 54 -14 52 -50c-1 -15 -22 -15 -22 0c1 20 -9 31 -30 28z',
    },
    { group: 'body', detail: 2, color: colors.cream, path: 'M184 170c-1 -15 -22 -15 -22 0l-0.3 8q11 7 22 3z' },
    {
        group: 'body',
        detail: 0,
        color: colors.orange,
        path: 'M70 128c-14 22 -22 52 -18 78c2 16 12 24 26 24h44c14 0 24 -8 26 -24c4 -26 -4 -56 -18 -78z',
    },
    {
        group: 'body',
        detail: 2,
        color: colors.brown,
        path: 'M56 161l17 10l-20 2zM51.5 185l18 8l-18 5zM144 161l-17 10l20 2zM148.5 185l-18 8l18 5z',
    },
    { group: 'body', detail: 1, color: colors.cream, path: 'M79 138c-2 24 6 46 21 56c15 -10 23 -32 21 -56z' },
    {
        group: 'body',
        detail: 0,
        color: colors.cream,
        path: 'M66 228c0 -20 32 -20 32 0c0 10 -32 10 -32 0zM102 228c0 -20 32 -20 32 0c0 10 -32 10 -32 0z',
    },
    { detail: 2, path: 'M77 227v7M87 227v7M113 227v7M123 227v7' },
    // Ears, head, stripes, cheeks, muzzle, nose, mouth and whiskers
    {
        group: 'head',
        detail: 0,
        color: colors.orange,
        path: 'M51 86c-5 -16 -5 -34 -1 -47c15 2 29 10 39 23zM149 86c5 -16 5 -34 1 -47c-15 2 -29 10 -39 23z',
    },
    {
        group: 'head',
        detail: 1,
        color: colors.pink,
        path: 'M58 78c-2 -9 -3 -19 -1 -29c8 3 15 8 20 14zM142 78c2 -9 3 -19 1 -29c-8 3 -15 8 -20 14z',
    },
    {
        group: 'head',
        detail: 0,
        color: colors.orange,
        path: 'M100 56c32 0 56 20 56 48c0 26 -24 42 -56 42s-56 -16 -56 -42c0 -28 24 -48 56 -48z',
    },
    {
        group: 'head',
        detail: 2,
        color: colors.brown,
        path: 'M95 56l5 23l5 -23zM80 58.5l8 16l2 -18zM120 58.5l-8 16l-2 -18z',
    },
    { group: 'head', detail: 2, color: colors.pink, path: getCirclePath(66, 112, 6.5) + getCirclePath(134, 112, 6.5) },
    {
        group: 'head',
        detail: 1,
        color: colors.cream,
        path: 'M100 101c12 0 23 10 23 21c0 10 -10 15 -23 15s-23 -5 -23 -15c0 -11 11 -21 23 -21z',
    },
    { detail: 0, path: 'M100 117v3c0 8 -11 8 -13 2M100 120c0 8 11 8 13 2' },
    { group: 'head', detail: 0, color: colors.primary, path: 'M93 110q7 -4 14 0q-2 6 -7 7q-5 -1 -7 -7z' },
    { detail: 1, path: 'M54 116l-24 -3M58 124l-23 7M146 116l24 -3M142 124l23 7' },
];

export const CAT_EYES_PATH = getCirclePath(77, 96, 7.5) + getCirclePath(123, 96, 7.5);
export const CAT_EYE_HIGHLIGHTS_PATH = getCirclePath(79.5, 93, 2.5) + getCirclePath(125.5, 93, 2.5);
