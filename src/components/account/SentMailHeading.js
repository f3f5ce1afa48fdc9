import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import AppText from '../AppText';
import IconTile from '../IconTile';

export default function SentMailHeading({ email }) {
    return (
        <View style={styles.heading}>
            <View style={styles.titleRow}>
                <IconTile icon="email-fast-outline" />
                <AppText role="heading" variant="heading" style={styles.title}>
                    Check your email
                </AppText>
            </View>
            <AppText color={colors.secondaryText}>
                Open the link we sent to <AppText variant="bodyBold">{email}</AppText>. It works for 10 minutes.
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { gap: spacing.sm },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flexShrink: 1 },
});
