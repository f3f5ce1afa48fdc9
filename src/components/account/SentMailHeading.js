import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Icon from '../Icon';

export default function SentMailHeading({ email }) {
    return (
        <View style={styles.heading}>
            <View style={styles.titleRow}>
                <View style={styles.iconTile}>
                    <Icon name="email-fast-outline" color={colors.link} />
                </View>
                <AppText role="heading" variant="heading" style={styles.title}>
                    Check your email
                </AppText>
            </View>
            <AppText color={colors.secondaryText}>
                Within 10 minutes, open the link we sent to <AppText variant="bodyBold">{email}</AppText>
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { gap: spacing.sm },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    iconTile: { padding: spacing.sm, borderRadius: radii.field, backgroundColor: colors.selectedTint },
    title: { flexShrink: 1 },
});
