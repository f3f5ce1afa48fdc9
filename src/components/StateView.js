import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../styles/theme';
import AppText from './AppText';
import Button from './Button';
import StateIllustration from './StateIllustration';

/** An empty, error, offline or denied state: an illustration, one sentence and one action. */
export default function StateView({ icon, title, message, actionLabel, onAction, children, style }) {
    return (
        <View style={[styles.state, style]}>
            {icon && <StateIllustration icon={icon} />}
            <AppText role="heading" variant="heading" isCentered>
                {title}
            </AppText>
            <AppText color={colors.secondaryText} isCentered style={styles.message}>
                {message}
            </AppText>
            {actionLabel && <Button label={actionLabel} onPress={() => onAction()} style={styles.action} />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
    message: { maxWidth: 320 },
    action: { minWidth: 200, marginTop: spacing.md },
});
