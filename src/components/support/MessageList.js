import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../styles/theme';
import { getDayLabel } from '../../utilities/support/supportMessages';
import AppText from '../AppText';
import Button from '../Button';
import ChatIntro from './ChatIntro';
import MessageBubble from './MessageBubble';

/** `messages` is oldest first. `olderPageStatus` is 'none', 'idle', 'pending', 'success' or 'error'. */
export default function MessageList({ messages, olderPageStatus, onLoadOlder, onRetry, onDiscard }) {
    // An inverted list starts at the bottom, and keeps its position when older messages are added.
    const newestFirst = [...messages].reverse();

    function renderMessage({ item, index }) {
        const dayLabel = getDayLabel(item, newestFirst[index + 1]);
        return (
            <View style={styles.item}>
                {dayLabel && (
                    <AppText role="heading" variant="badge" color={colors.secondaryText} isCentered style={styles.day}>
                        {dayLabel}
                    </AppText>
                )}
                <MessageBubble message={item} onRetry={onRetry} onDiscard={onDiscard} />
            </View>
        );
    }

    function renderThreadStart() {
        if (olderPageStatus === 'pending') {
            return (
                <ActivityIndicator
                    aria-label="Loading earlier messages"
                    color={colors.primary}
                    style={styles.spinner}
                />
            );
        }
        if (olderPageStatus === 'none') {
            return <ChatIntro />;
        }
        return <Button variant="text" isCompact label="Show earlier messages" onPress={() => onLoadOlder()} />;
    }

    function handleEndReached() {
        if (olderPageStatus === 'idle' || olderPageStatus === 'success') {
            onLoadOlder();
        }
    }

    return (
        <FlatList
            inverted
            data={newestFirst}
            renderItem={renderMessage}
            ListFooterComponent={renderThreadStart()}
            onEndReached={handleEndReached}
            onEndReachedThreshold={0.5}
            keyboardShouldPersistTaps="handled"
            style={styles.list}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    list: { flex: 1 },
    content: {
        width: '100%',
        maxWidth: sizes.contentWidth + 2 * spacing.lg,
        alignSelf: 'center',
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
    item: { paddingVertical: spacing.xs },
    day: { paddingTop: spacing.sm, paddingBottom: spacing.md },
    spinner: { height: sizes.touchTarget },
});
