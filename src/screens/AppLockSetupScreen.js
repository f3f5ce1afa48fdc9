import { useQuery } from '@tanstack/react-query';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import Banner from '../components/Banner';
import Card from '../components/Card';
import AppLockBanner from '../components/habit/AppLockBanner';
import AppLockDisclosure from '../components/habit/AppLockDisclosure';
import LockableAppList from '../components/habit/LockableAppList';
import { LOCK_STATUS_LABELS } from '../components/habit/lockStatusLabels';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import Toggle from '../components/Toggle';
import { useLockStatus } from '../hooks/habit/useLockStatus';
import { useSyncAppLock } from '../hooks/habit/useSyncAppLock';
import { useAction } from '../hooks/useAction';
import { useIsKeyboardOpen } from '../hooks/useIsKeyboardOpen';
import { useServices } from '../hooks/useServices';
import { useStoreState } from '../hooks/useStoreState';

export default function AppLockSetupScreen({ navigation }) {
    const { hasConsented, hasPermission, wasRevoked, acceptDisclosure } = useStoreState('appLock');
    const [runAcceptDisclosure] = useAction(acceptDisclosure, {
        failureMessage: {
            title: 'Settings didn’t open',
            message: 'Open your phone’s Settings, go to Accessibility and turn on Linnet app lock.',
        },
    });

    if (!hasConsented || !hasPermission) {
        return (
            <Screen title="App lock" isScrollable onBack={navigation.goBack}>
                <AppLockBanner isVisible={wasRevoked} />
                <AppLockDisclosure
                    hasPermission={hasPermission}
                    onAccept={runAcceptDisclosure}
                    onDecline={() => navigation.goBack()}
                />
            </Screen>
        );
    }
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <Screen title="App lock" onBack={navigation.goBack}>
                <LockSettings />
            </Screen>
        </KeyboardAvoidingView>
    );
}

function LockSettings() {
    const { appLock } = useServices();
    const { lockedPackages, setPackageLocked } = useStoreState('appLock');
    const isKeyboardOpen = useIsKeyboardOpen();
    const appsQuery = useQuery({
        queryKey: ['lockableApps'],
        queryFn: () => appLock.listApps(),
        // The list comes from the device, so it loads offline too.
        networkMode: 'always',
        retry: false,
    });

    return (
        <LockableAppList
            header={!isKeyboardOpen && <MasterSwitch />}
            status={appsQuery.status}
            apps={appsQuery.data}
            lockedPackages={lockedPackages}
            onChangeLocked={setPackageLocked}
            onRetry={appsQuery.refetch}
        />
    );
}

function MasterSwitch() {
    const { enabled, hasSaveFailed, hasSyncFailed, setEnabled, save } = useStoreState('appLock');
    const status = useLockStatus();
    const syncAppLock = useSyncAppLock();

    return (
        <>
            <Card isList>
                <ListRow
                    icon={status === 'locked' ? 'lock-outline' : 'lock-open-variant-outline'}
                    title="App lock"
                    subtitle={LOCK_STATUS_LABELS[status]}
                    trailing={<Toggle label="App lock" value={enabled} onChange={setEnabled} />}
                />
            </Card>
            {(hasSaveFailed || hasSyncFailed) && (
                <Banner
                    tone="error"
                    message="Your last change isn’t saved yet."
                    actionLabel="Try again"
                    onAction={() => Promise.all([save(), syncAppLock()])}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
