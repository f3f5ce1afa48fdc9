import LoadingView from '../LoadingView';
import StateView from '../StateView';
import ChatIntro from './ChatIntro';

/** `status` is 'offline', 'error', 'loading' or 'ready'. */
export default function EmptyThread({ status, onRetry }) {
    if (status === 'offline') {
        return (
            <StateView
                icon="wifi-off"
                title="You’re offline"
                message="Write now, and we’ll send your message when you’re back online."
            />
        );
    }
    if (status === 'error') {
        return (
            <StateView
                icon="cloud-alert-outline"
                title="We couldn’t load your chat"
                message="Please try again in a moment."
                actionLabel="Try again"
                onAction={onRetry}
            />
        );
    }
    if (status === 'loading') {
        return <LoadingView message="Opening your chat…" />;
    }
    return <ChatIntro />;
}
