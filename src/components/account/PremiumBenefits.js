import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import AppText from '../AppText';
import IconText from '../IconText';

const BENEFITS = [
    { icon: 'camera', label: 'Unlimited pages from your photos' },
    { icon: 'book-open-page-variant', label: 'All 61 ready-made pages' },
    { icon: 'brush', label: 'Every filter and tool, and no ads' },
    { icon: 'shield-lock', label: 'Photos never leave your device' },
];

export default function PremiumBenefits({ isCompact }) {
    return (
        <View style={styles.benefits}>
            <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
                Color everything you love
            </AppText>
            {BENEFITS.map(({ icon, label }) => (
                <IconText key={icon} icon={icon} variant={isCompact ? 'caption' : 'body'}>
                    {label}
                </IconText>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    benefits: { gap: spacing.sm, paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
});
