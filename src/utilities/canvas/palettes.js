/** Each palette maps its colors to the names that screen readers speak. */
export const PALETTES = {
    Classic: {
        '#E41366': 'Raspberry',
        '#FF7A3D': 'Orange',
        '#FFD23F': 'Yellow',
        '#65C27A': 'Green',
        '#73C2FB': 'Sky blue',
        '#C9B2FF': 'Lavender',
        '#9C6B48': 'Brown',
        '#E5322D': 'Red',
        '#2563D9': 'Blue',
        '#7B3FC4': 'Purple',
        '#1F1C22': 'Black',
        '#FFFFFF': 'White',
    },
    Pastel: {
        '#FFB3C9': 'Candy pink',
        '#FFD6DC': 'Blush',
        '#FFCBA4': 'Peach',
        '#F6E2CB': 'Cream',
        '#FFF1A8': 'Butter',
        '#D8F0B2': 'Pistachio',
        '#B2EED6': 'Mint',
        '#B5E8F2': 'Ice blue',
        '#BBD4FF': 'Powder blue',
        '#C5C4FA': 'Periwinkle',
        '#E7C8F5': 'Lilac',
        '#DEDCE3': 'Dove gray',
    },
    'Skin tones': {
        '#FDE8DA': 'Fair cool',
        '#FADCBF': 'Fair warm',
        '#F2C6AC': 'Light cool',
        '#EBBB8E': 'Light warm',
        '#D9A07E': 'Medium cool',
        '#CF9760': 'Medium warm',
        '#B47A58': 'Tan cool',
        '#A86D3A': 'Tan warm',
        '#87533A': 'Dark cool',
        '#754522': 'Dark warm',
        '#553226': 'Deep cool',
        '#3D2314': 'Deep warm',
    },
    Garden: {
        '#C3DE5A': 'Lime',
        '#8BC34A': 'Grass',
        '#2E9E5B': 'Leaf',
        '#1B6142': 'Pine',
        '#9DB591': 'Sage',
        '#74802F': 'Moss',
        '#F9B416': 'Sunflower',
        '#F2552C': 'Poppy',
        '#F77FA8': 'Peony',
        '#B3204D': 'Rose',
        '#B565C9': 'Orchid',
        '#5B55B8': 'Iris',
    },
    Ocean: {
        '#D6F5F0': 'Sea foam',
        '#7FE3D4': 'Lagoon',
        '#22BDB8': 'Turquoise',
        '#0E8388': 'Teal',
        '#2F8FE8': 'Wave blue',
        '#175A9C': 'Deep sea',
        '#1B2A5C': 'Midnight',
        '#66809B': 'Storm',
        '#A9BCC9': 'Mist',
        '#EBD5A3': 'Sand',
        '#FFA78F': 'Shell',
        '#FF6B63': 'Coral',
    },
    Earth: {
        '#E8C872': 'Wheat',
        '#CC9329': 'Ochre',
        '#DB7420': 'Pumpkin',
        '#C4623F': 'Terracotta',
        '#96372A': 'Brick',
        '#64233A': 'Wine',
        '#C79566': 'Caramel',
        '#6B4A38': 'Bark',
        '#A3968A': 'Taupe',
        '#BFBDB8': 'Pebble',
        '#7C7C82': 'Stone',
        '#45434B': 'Charcoal',
    },
};

const NAMES_BY_COLOR = Object.assign({}, ...Object.values(PALETTES));

export function getColorName(color) {
    return NAMES_BY_COLOR[color] ?? `Custom color ${color}`;
}

/** The colors of the tray: the recent ones, then every palette. */
export function getTrayColors(recentColors) {
    return [...new Set([...recentColors, ...Object.keys(NAMES_BY_COLOR)])];
}

export function getNewPaletteName(savedPalettes) {
    const names = Array.from({ length: savedPalettes.length + 1 }, (_, index) => `Palette ${index + 1}`);
    return names.find((name) => savedPalettes.every((palette) => palette.name !== name));
}
