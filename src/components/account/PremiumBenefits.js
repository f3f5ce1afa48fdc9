import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Icon from '../Icon';

const BENEFITS = [
    { icon: 'camera', label: 'Unlimited pages from your photos' },
    { icon: 'book-open-page-variant', label: 'All 61 ready-made pages' },
    { icon: 'brush', label: 'Every filter and tool, and no ads' },
];

export default function PremiumBenefits({ isCompact }) {
    return (
        <View style={styles.benefits}>
            <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
                Color everything you love
            </AppText>
            {BENEFITS.map(({ icon, label }) => (
                <View key={icon} style={styles.row}>
                    <Icon name={icon} size={22} color={colors.primary} />
                    <AppText variant={isCompact ? 'caption' : 'body'} style={styles.label}>
                        {label}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    benefits: { gap: spacing.sm, paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    label: { flex: 1 },
});
