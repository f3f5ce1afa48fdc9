import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../styles/theme';
import AppText from './AppText';
import Button from './Button';

/** Visible while mounted. `actions` is a list of Button props; Android Back calls `onDismiss`. */
export default function Dialog({ title, message, children, actions = [], onDismiss }) {
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            onRequestClose={onDismiss}
        >
            <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
                <View aria-modal style={styles.card}>
                    <View style={styles.band} />
                    <ScrollView
                        contentContainerStyle={styles.content}
                        keyboardShouldPersistTaps="handled"
                        bounces={false}
                    >
                        <AppText role="heading" variant="heading" isCentered>
                            {title}
                        </AppText>
                        {Boolean(message) && (
                            <AppText color={colors.secondaryText} isCentered>
                                {message}
                            </AppText>
                        )}
                        {children}
                        <View style={styles.actions}>
                            {actions.map((buttonProps) => (
                                <Button key={buttonProps.label} {...buttonProps} />
                            ))}
                        </View>
                    </ScrollView>
                </View>
            </KeyboardAvoidingView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
    card: {
        width: '88%',
        maxWidth: 380,
        maxHeight: '86%',
        overflow: 'hidden',
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    band: { height: 22, backgroundColor: colors.primary, borderBottomWidth: 6, borderBottomColor: colors.accent },
    content: { padding: spacing.xl, gap: spacing.md },
    actions: { gap: spacing.sm, marginTop: spacing.xs },
});
