import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { colors, shadows, sizes, spacing } from '../../styles/theme';
import { getDayLabel, MAX_LATEST_OFFSET } from '../../utilities/support/supportMessages';
import AppText from '../AppText';
import Button from '../Button';
import ChatIntro from './ChatIntro';
import MessageBubble from './MessageBubble';

// A new message scrolls into view only when the list is at its end.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: MAX_LATEST_OFFSET };

/** `messages` is oldest first. `olderPageStatus` is 'none', 'idle', 'pending', 'success' or 'error'. */
export default function MessageList({
    listRef,
    messages,
    hasUnseenReply,
    olderPageStatus,
    onLoadOlder,
    onScroll,
    onShowLatest,
    onRetry,
    onDiscard,
}) {
    // An inverted list starts at the bottom, and keeps its position when older messages are added.
    const newestFirst = [...messages].reverse();

    function renderMessage({ item, index }) {
        const dayLabel = getDayLabel(item, newestFirst[index + 1], new Date());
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
        <View style={styles.list}>
            <FlatList
                ref={listRef}
                inverted
                data={newestFirst}
                renderItem={renderMessage}
                ListFooterComponent={renderThreadStart()}
                onEndReached={handleEndReached}
                onEndReachedThreshold={0.5}
                onScroll={onScroll}
                maintainVisibleContentPosition={SCROLL_ANCHORING}
                keyboardShouldPersistTaps="handled"
                style={styles.list}
                contentContainerStyle={styles.content}
            />
            {hasUnseenReply && (
                <Button
                    isCompact
                    variant="secondary"
                    icon="arrow-down"
                    label="New reply"
                    onPress={onShowLatest}
                    style={styles.replyButton}
                />
            )}
        </View>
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
    replyButton: { position: 'absolute', bottom: spacing.md, alignSelf: 'center', ...shadows.control },
    spinner: { height: sizes.touchTarget },
});
