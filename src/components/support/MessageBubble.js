import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';

const DELIVERY_STATES = {
    queued: { icon: 'clock-outline', label: 'Waiting to send', color: colors.secondaryText },
    sent: { icon: 'check', label: 'Sent', color: colors.secondaryText },
    failed: { icon: 'alert-circle', label: 'Not sent. Tap to try again.', color: colors.danger },
};

const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

function formatTime({ createdAt }) {
    return timeFormat.format(new Date(createdAt));
}

function AgentMessage({ message }) {
    return (
        <View accessible style={styles.agentMessage}>
            <View style={[styles.bubble, styles.agentBubble]}>
                <AppText selectable>{message.body}</AppText>
            </View>
            <AppText variant="footnote" color={colors.secondaryText}>
                Linnet support · {formatTime(message)}
            </AppText>
        </View>
    );
}

function OwnMessageContent({ message }) {
    const { icon, label, color } = DELIVERY_STATES[message.localState];
    const isSent = message.localState === 'sent';
    return (
        <>
            <View style={[styles.bubble, styles.ownBubble, !isSent && styles.unsentBubble]}>
                <AppText selectable={isSent} color={isSent ? colors.onPrimary : colors.text}>
                    {message.body}
                </AppText>
            </View>
            <View style={styles.status}>
                <Icon name={icon} size={14} color={color} />
                <AppText variant="footnote" color={color} style={styles.statusText}>
                    {isSent ? `${label} · ${formatTime(message)}` : label}
                </AppText>
            </View>
        </>
    );
}

export default function MessageBubble({ message, onRetry, onDiscard }) {
    if (message.fromAgent) {
        return <AgentMessage message={message} />;
    }
    if (message.localState !== 'failed') {
        return (
            <View accessible style={styles.ownMessage}>
                <OwnMessageContent message={message} />
            </View>
        );
    }
    return (
        <View style={styles.failedRow}>
            <IconButton
                icon="trash-can-outline"
                label="Delete message"
                color={colors.secondaryText}
                onPress={() => onDiscard(message)}
            />
            <AppPressable
                role="button"
                aria-label={`Not sent. Send again: ${message.body}`}
                onPress={() => onRetry(message)}
                style={styles.ownMessage}
            >
                <OwnMessageContent message={message} />
            </AppPressable>
        </View>
    );
}

const styles = StyleSheet.create({
    agentMessage: { maxWidth: '82%', alignSelf: 'flex-start', alignItems: 'flex-start', gap: spacing.xs },
    ownMessage: { maxWidth: '82%', alignSelf: 'flex-end', alignItems: 'flex-end', gap: spacing.xs },
    bubble: {
        maxWidth: '100%',
        minWidth: sizes.touchTarget,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.card,
    },
    agentBubble: { backgroundColor: colors.accent, borderBottomLeftRadius: radii.paper },
    ownBubble: {
        backgroundColor: colors.primary,
        borderWidth: 1,
        borderColor: colors.primary,
        borderBottomRightRadius: radii.paper,
    },
    unsentBubble: { backgroundColor: colors.selectedTint },
    status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    statusText: { flexShrink: 1 },
    failedRow: { flexDirection: 'row', justifyContent: 'flex-end' },
});
