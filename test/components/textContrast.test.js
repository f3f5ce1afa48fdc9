import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { colors } from '../../src/styles/theme';

extend([a11yPlugin]);

const BANNER_BACKGROUNDS = ['accentTint', 'rewardTint', 'dangerTint'];
const BACKGROUNDS_BY_TEXT_COLOR = {
    text: [
        'surface',
        'background',
        'workspace',
        'accent',
        'selectedTint',
        'reward',
        'lavender',
        'pink',
        ...BANNER_BACKGROUNDS,
    ],
    secondaryText: ['surface', 'background', 'workspace'],
    link: ['surface', 'background', 'selectedTint', ...BANNER_BACKGROUNDS],
    onPrimary: ['primary', 'danger', 'text'],
    danger: ['surface', 'background'],
    success: ['surface'],
};
const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textColor, backgrounds]) =>
    backgrounds.map((background) => [textColor, background]),
);

test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5', (textColor, background) => {
    expect(colord(colors[textColor]).contrast(colors[background])).toBeGreaterThanOrEqual(4.5);
});
