import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Card from '../Card';

export default function SettingsSection({ title, children }) {
    return (
        <View style={styles.section}>
            <AppText role="heading" variant="label" color={colors.secondaryText} style={styles.title}>
                {title}
            </AppText>
            <Card isList>{children}</Card>
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: spacing.sm, marginTop: spacing.xs },
    title: { paddingHorizontal: spacing.lg },
});
