import Banner from '../Banner';

export default function AppLockBanner({ isVisible, onOpenSetup, onDismiss }) {
    if (!isVisible) {
        return null;
    }
    return (
        <Banner
            tone="warning"
            icon="lock-open-alert-outline"
            message="App lock is off because it lost its accessibility permission."
            actionLabel={onOpenSetup && 'Turn it back on'}
            onAction={onOpenSetup}
            onDismiss={onDismiss}
        />
    );
}
