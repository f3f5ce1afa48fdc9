import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../styles/theme';
import AppText from './AppText';
import Icon from './Icon';

export default function Badge({ label, icon, backgroundColor = colors.accent, style }) {
    return (
        <View style={[styles.badge, { backgroundColor }, style]}>
            {icon && <Icon name={icon} size={14} />}
            <AppText variant="badge" maxFontSizeMultiplier={sizes.maxBarFontScale}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.pill,
    },
});
