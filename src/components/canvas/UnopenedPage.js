import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import LoadingView from '../LoadingView';
import StateView from '../StateView';
import TopBar from './TopBar';

/** `status` is 'loading', 'missing' or 'damaged'. */
export default function UnopenedPage({ status, onBack, onRetry }) {
    return (
        <SafeAreaView style={styles.screen}>
            <TopBar onBack={onBack} />
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                {status === 'loading' && <LoadingView message="Opening your page…" />}
                {status === 'missing' && (
                    <StateView
                        icon="file-search-outline"
                        title="This page isn’t here"
                        message="It may have been deleted, or made on another device."
                        actionLabel="Choose another page"
                        onAction={onBack}
                    />
                )}
                {status === 'damaged' && (
                    <StateView
                        icon="image-broken-variant"
                        title="This page won’t open"
                        message="Part of it couldn’t be read. Nothing was changed or deleted."
                        actionLabel="Try again"
                        onAction={onRetry}
                    />
                )}
            </ScrollView>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { flexGrow: 1 },
});
