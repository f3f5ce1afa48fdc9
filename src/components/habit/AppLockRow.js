import ListRow from '../ListRow';
import { LOCK_STATUS_LABELS } from './lockStatusLabels';

export default function AppLockRow({ isSupported, hasPremium, status, onOpenSetup }) {
    const rowProps = { icon: 'lock-outline', title: 'App lock', hasDivider: true };
    if (!isSupported) {
        return <ListRow {...rowProps} subtitle="Only available on Android" />;
    }
    if (!hasPremium) {
        return <ListRow {...rowProps} subtitle="Needs Premium. No apps are locked." />;
    }
    return <ListRow {...rowProps} subtitle={LOCK_STATUS_LABELS[status]} onPress={onOpenSetup} />;
}
