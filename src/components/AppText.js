import { Text } from 'react-native';
import { colors, sizes, typography } from '../styles/theme';

/** `variant` is a key of the theme's typography. */
export default function AppText({
    variant = 'body',
    color = colors.text,
    isCentered,
    maxFontSizeMultiplier = sizes.maxFontScale,
    style,
    ...textProps
}) {
    return (
        <Text
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={[typography[variant], { color }, isCentered && { textAlign: 'center' }, style]}
            {...textProps}
        />
    );
}
