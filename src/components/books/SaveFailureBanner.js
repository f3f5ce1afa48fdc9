import Banner from '../Banner';

export default function SaveFailureBanner({ onRetry }) {
    return (
        <Banner
            tone="error"
            message="We couldn’t save your last change. Your device may be low on storage."
            actionLabel="Try again"
            onAction={() => onRetry()}
        />
    );
}
