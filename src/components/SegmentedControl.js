import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../styles/theme';
import AppPressable from './AppPressable';
import AppText from './AppText';

/** `options` is `[{ value, label }]`. */
export default function SegmentedControl({ label, options, value, onChange, style }) {
    return (
        <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <AppPressable
                        key={option.label}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={styles.target}
                    >
                        <View
                            style={[styles.segment, options.length > 3 && styles.narrow, isSelected && styles.selected]}
                        >
                            <AppText
                                variant="label"
                                color={isSelected ? colors.text : colors.secondaryText}
                                isCentered
                                maxFontSizeMultiplier={sizes.maxBarFontScale}
                            >
                                {option.label}
                            </AppText>
                        </View>
                    </AppPressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', maxWidth: '100%', borderRadius: radii.panel, backgroundColor: colors.workspace },
    target: { flexShrink: 1, justifyContent: 'center', padding: spacing.xs },
    segment: {
        minHeight: sizes.touchTarget - 2 * spacing.xs,
        justifyContent: 'center',
        paddingHorizontal: spacing.md,
        borderRadius: radii.card,
    },
    narrow: { minWidth: sizes.touchTarget - 2 * spacing.xs, paddingHorizontal: spacing.sm },
    selected: { backgroundColor: colors.surface, ...shadows.card },
});
