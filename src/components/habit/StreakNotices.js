import Banner from '../Banner';

export default function StreakNotices({ hasLoadFailed, hasSaveFailed, onRetryLoad, onRetrySave }) {
    if (hasLoadFailed) {
        return (
            <Banner tone="error" message="Your streak didn’t load." actionLabel="Try again" onAction={onRetryLoad} />
        );
    }
    return (
        hasSaveFailed && (
            <Banner
                tone="error"
                message="Your streak isn’t saved yet."
                actionLabel="Try again"
                onAction={onRetrySave}
            />
        )
    );
}
