import { ActivityIndicator } from 'react-native';
import { colors } from '../../styles/theme';
import ListRow from '../ListRow';

export default function SessionRows({ runningAction, onSignOut, onDeleteAccount }) {
    const isSigningOut = runningAction === 'signOut';
    const isDeleting = runningAction === 'deleteAccount';
    const spinner = <ActivityIndicator color={colors.primary} />;

    return (
        <>
            <ListRow
                icon="logout"
                title={isSigningOut ? 'Signing out…' : 'Sign out'}
                trailing={isSigningOut && spinner}
                onPress={runningAction ? undefined : onSignOut}
            />
            <ListRow
                hasDivider
                isDestructive
                icon="trash-can-outline"
                title={isDeleting ? 'Deleting your account…' : 'Delete account'}
                trailing={isDeleting && spinner}
                onPress={runningAction ? undefined : onDeleteAccount}
            />
        </>
    );
}
