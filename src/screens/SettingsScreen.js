import MembershipCard from '../components/account/MembershipCard';
import NoticeBanner from '../components/account/NoticeBanner';
import SessionRows from '../components/account/SessionRows';
import SettingsSection from '../components/account/SettingsSection';
import Badge from '../components/Badge';
import AppLockRow from '../components/habit/AppLockRow';
import ReminderRows from '../components/habit/ReminderRows';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import { useAccount } from '../hooks/account/useAccount';
import { useExternalLinks } from '../hooks/account/useExternalLinks';
import { useAppLockRow } from '../hooks/habit/useAppLockRow';
import { useReminderSettings } from '../hooks/habit/useReminderSettings';
import { useHasUnreadSupport } from '../hooks/support/useHasUnreadSupport';
import { useStoreState } from '../hooks/useStoreState';

/** A tab for subscribers. Without premium, the Paywall opens it as a screen of its own. */
export default function SettingsScreen({ navigation }) {
    const { entitlement, hasPremium } = useStoreState('entitlement');
    const account = useAccount();
    const reminderSettings = useReminderSettings();
    const appLockRow = useAppLockRow();
    const hasUnreadSupport = useHasUnreadSupport();
    const { openTerms, openPrivacy, openStoreSubscriptions } = useExternalLinks();
    const returnToPaywall = () => navigation.goBack();

    return (
        <Screen title="Settings" isScrollable onBack={hasPremium ? undefined : returnToPaywall}>
            <MembershipCard
                email={account.email}
                hasPremium={hasPremium}
                expiresAt={entitlement?.expiresAt}
                onManage={openStoreSubscriptions}
                onSeePlans={returnToPaywall}
            />
            <SettingsSection title="Daily habit">
                <ReminderRows {...reminderSettings} />
                <AppLockRow {...appLockRow} />
            </SettingsSection>
            <SettingsSection title="Help">
                <ListRow
                    icon="chat-outline"
                    title="Chat with support"
                    trailing={hasUnreadSupport && <Badge label="New reply" />}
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
            </SettingsSection>
            <NoticeBanner notice={account.notice} onRetry={account.retryAction} />
            <SettingsSection title="Account">
                <SessionRows
                    runningAction={account.runningAction}
                    onSignOut={account.confirmSignOut}
                    onDeleteAccount={account.confirmDeletion}
                />
            </SettingsSection>
        </Screen>
    );
}
