import { Pressable, StyleSheet, View } from 'react-native';
import { colors, opacities, radii, shadows, sizes, spacing } from '../styles/theme';
import AppText from './AppText';

/** `options` is `[{ value, label }]`. */
export default function SegmentedControl({ label, options, value, onChange, style }) {
    return (
        <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Pressable
                        key={option.label}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
                    >
                        <View style={[styles.segment, isSelected && styles.selected]}>
                            <AppText variant="label" color={isSelected ? colors.text : colors.secondaryText} isCentered>
                                {option.label}
                            </AppText>
                        </View>
                    </Pressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', maxWidth: '100%', borderRadius: radii.panel, backgroundColor: colors.workspace },
    target: { flexShrink: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
    segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.md, borderRadius: radii.card },
    selected: { backgroundColor: colors.surface, ...shadows.card },
    pressed: { opacity: opacities.pressed },
});
