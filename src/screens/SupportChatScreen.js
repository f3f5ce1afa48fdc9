import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Screen from '../components/Screen';
import ConnectionBanner from '../components/support/ConnectionBanner';
import EmptyThread from '../components/support/EmptyThread';
import MessageComposer from '../components/support/MessageComposer';
import MessageList from '../components/support/MessageList';
import { useSupportChat } from '../hooks/support/useSupportChat';
import { useThreadScroll } from '../hooks/support/useThreadScroll';
import { useIsOnline } from '../hooks/useIsOnline';
import { useStoreState } from '../hooks/useStoreState';
import { colors, spacing } from '../styles/theme';

// A separate component, so that typing does not render the thread again.
function DraftComposer({ onSend }) {
    const draft = useStoreState('supportDraft', (state) => state.draft);
    const setDraft = useStoreState('supportDraft', (state) => state.setDraft);
    return <MessageComposer text={draft} onChangeText={setDraft} onSend={onSend} />;
}

function getStatus(query, isOnline) {
    if (!isOnline || query.error?.kind === 'offline') {
        return 'offline';
    }
    // A query without data returns to 'pending' on each poll, which must not hide its failure.
    if (query.isError || (query.isPending && query.errorUpdateCount > 0)) {
        return 'error';
    }
    return query.isPending ? 'loading' : 'ready';
}

export default function SupportChatScreen({ navigation }) {
    const { listRef, isAtLatest, handleScroll, scrollToLatest } = useThreadScroll();
    const chat = useSupportChat({ isAtLatest });
    const { query, messages } = chat;
    const status = getStatus(query, useIsOnline());
    // The keyboard covers the home bar, so it may also cover the composer's padding for it.
    const keyboardOffset = Math.min(0, spacing.lg - useSafeAreaInsets().bottom);

    function sendDraft() {
        scrollToLatest();
        chat.sendDraft();
    }

    function retryMessage(message) {
        scrollToLatest();
        chat.retryMessage(message);
    }

    return (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={styles.screen}>
            <Screen title="Support" onBack={navigation.goBack}>
                {messages.length === 0 ? (
                    <ScrollView contentContainerStyle={styles.emptyContent} keyboardShouldPersistTaps="handled">
                        <EmptyThread status={status} onRetry={query.refetch} />
                    </ScrollView>
                ) : (
                    <>
                        <ConnectionBanner status={status} onRetry={query.refetch} />
                        <MessageList
                            listRef={listRef}
                            messages={messages}
                            hasUnseenReply={chat.hasUnreadReply && !isAtLatest}
                            olderPageStatus={chat.olderPageStatus}
                            onLoadOlder={chat.loadOlderPage}
                            onScroll={handleScroll}
                            onShowLatest={scrollToLatest}
                            onRetry={retryMessage}
                            onDiscard={chat.discardMessage}
                        />
                    </>
                )}
                <DraftComposer onSend={sendDraft} />
            </Screen>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    emptyContent: { flexGrow: 1 },
});
