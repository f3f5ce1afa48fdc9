import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../styles/theme';
import { useWindowLayout } from '../styles/useWindowLayout';
import AppModal from './AppModal';
import AppText from './AppText';
import Button from './Button';
import StateIllustration from './StateIllustration';

/** Visible while mounted. `actions` is a list of Button props; Android Back calls `onDismiss`. */
export default function Dialog({ icon, title, message, children, actions = [], onDismiss }) {
    const { top, bottom } = useSafeAreaInsets();
    const { isShort } = useWindowLayout();
    return (
        <AppModal onDismiss={onDismiss}>
            <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
                <View style={[styles.card, { marginTop: top + spacing.sm, marginBottom: bottom + spacing.sm }]}>
                    <View style={styles.band} />
                    <ScrollView
                        contentContainerStyle={styles.content}
                        keyboardShouldPersistTaps="handled"
                        bounces={false}
                    >
                        {icon && !isShort && (
                            <View style={styles.illustration}>
                                <StateIllustration icon={icon} />
                            </View>
                        )}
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
        </AppModal>
    );
}

const styles = StyleSheet.create({
    scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
    card: {
        flexShrink: 1,
        width: '88%',
        maxWidth: 380,
        overflow: 'hidden',
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    band: {
        height: 22,
        backgroundColor: colors.primary,
        borderBottomWidth: sizes.track,
        borderBottomColor: colors.accent,
    },
    content: { padding: spacing.xl, gap: spacing.md },
    illustration: { alignItems: 'center' },
    actions: { gap: spacing.sm, marginTop: spacing.xs },
});
