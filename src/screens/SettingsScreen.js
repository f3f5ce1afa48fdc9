import DeleteAccountDialog from '../components/account/DeleteAccountDialog';
import MembershipCard from '../components/account/MembershipCard';
import NoticeBanner from '../components/account/NoticeBanner';
import SessionRows from '../components/account/SessionRows';
import SettingsSection from '../components/account/SettingsSection';
import BackupDialog from '../components/backup/BackupDialog';
import BackupRows from '../components/backup/BackupRows';
import RestoreDialog from '../components/backup/RestoreDialog';
import Badge from '../components/Badge';
import Banner from '../components/Banner';
import AppLockRow from '../components/habit/AppLockRow';
import ReminderRows from '../components/habit/ReminderRows';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import { useAccount } from '../hooks/account/useAccount';
import { useExternalLinks } from '../hooks/account/useExternalLinks';
import { useUnreadableSettings } from '../hooks/account/useUnreadableSettings';
import { useBackup } from '../hooks/backup/useBackup';
import { useRestore } from '../hooks/backup/useRestore';
import { useAppLockRow } from '../hooks/habit/useAppLockRow';
import { useReminderSettings } from '../hooks/habit/useReminderSettings';
import { useSupportMarker } from '../hooks/support/useSupportMarker';
import { useStoreState } from '../hooks/useStoreState';

function BackupSection() {
    const pageCount = useStoreState('pages', ({ status, pages }) => (status === 'ready' ? pages.length : null));
    const [startBackup, backupDialog] = useBackup();
    const [startRestore, restoreDialog] = useRestore();

    return (
        <SettingsSection title="Your pages">
            <BackupRows pageCount={pageCount} onBackUp={startBackup} onRestore={startRestore} />
            <BackupDialog {...backupDialog} />
            <RestoreDialog {...restoreDialog} />
        </SettingsSection>
    );
}

/** A tab for subscribers. Without premium, the Paywall opens it as a screen of its own. */
export default function SettingsScreen({ navigation }) {
    const { entitlement, hasPremium } = useStoreState('entitlement');
    const account = useAccount();
    const reminderSettings = useReminderSettings();
    const appLockRow = useAppLockRow();
    const supportMarker = useSupportMarker();
    const { openTerms, openPrivacy, openStoreSubscriptions } = useExternalLinks();
    const { hasUnreadableSettings, retryLoad } = useUnreadableSettings();
    const returnToPaywall = () => navigation.goBack();

    return (
        <Screen title="Settings" isScrollable onBack={hasPremium ? undefined : returnToPaywall}>
            <MembershipCard
                email={account.email}
                hasPremium={hasPremium}
                expiresAt={entitlement?.expiresAt}
                suspension={entitlement?.suspension}
                onManage={openStoreSubscriptions}
                onSeePlans={returnToPaywall}
            />
            {hasUnreadableSettings && (
                <Banner
                    tone="error"
                    message="We couldn’t read some of your settings."
                    actionLabel="Try again"
                    onAction={retryLoad}
                />
            )}
            <SettingsSection title="Daily habit">
                <ReminderRows {...reminderSettings} />
                <AppLockRow {...appLockRow} />
            </SettingsSection>
            <BackupSection />
            <SettingsSection title="Help">
                <ListRow
                    icon="chat-outline"
                    title="Chat with support"
                    trailing={supportMarker && <Badge label={supportMarker} />}
                    onPress={() => navigation.navigate('SupportChat')}
                />
                <ListRow
                    hasDivider
                    icon="compass-outline"
                    title="Take the tour"
                    onPress={() => navigation.navigate('Tour')}
                />
                <ListRow hasDivider icon="file-document-outline" title="Terms" onPress={openTerms} />
                <ListRow hasDivider icon="shield-check-outline" title="Privacy" onPress={openPrivacy} />
                <ListRow
                    hasDivider
                    icon="heart-outline"
                    title="Credits"
                    onPress={() => navigation.navigate('Credits')}
                />
            </SettingsSection>
            <NoticeBanner notice={account.notice} onRetry={account.retryAction} />
            <SettingsSection title="Account">
                <SessionRows
                    runningAction={account.runningAction}
                    onSignOut={account.confirmSignOut}
                    onDeleteAccount={account.confirmDeletion}
                />
            </SettingsSection>
            {account.deletionDialog && <DeleteAccountDialog {...account.deletionDialog} />}
        </Screen>
    );
}
