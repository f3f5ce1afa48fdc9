import { useState } from 'react';
import { findErrorNotice, getErrorNotice } from '../../utilities/account/accountNotices';
import { useAction } from '../useAction';
import { useDialog } from '../useDialog';
import { useServices } from '../useServices';
import { useStoreState } from '../useStoreState';

/** The signed-in user, and the two actions that end the session. Both ask first. */
export function useAccount() {
    const { subscription } = useServices();
    const { user, signOut } = useStoreState('session');
    const deleteAccount = useStoreState('accountDeletion', (state) => state.deleteAccount);
    const { confirm } = useDialog();
    const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
    const actions = { signOut, deleteAccount };
    const [startAction, { variables: actionName, isPending, error }] = useAction((name) => actions[name](), {
        isExpectedError: findErrorNotice,
    });

    async function confirmSignOut() {
        const isConfirmed = await confirm({
            title: 'Sign out?',
            message: 'Your pages and streak stay on this device, ready for when you sign in again.',
            confirmLabel: 'Yes, sign out',
        });
        if (isConfirmed) {
            startAction('signOut');
        }
    }

    const deletionDialog = {
        storeName: subscription.storeName,
        onClose: () => setIsConfirmingDeletion(false),
        onConfirm() {
            setIsConfirmingDeletion(false);
            startAction('deleteAccount');
        },
    };

    return {
        email: user?.email,
        runningAction: isPending ? actionName : null,
        notice: error && getErrorNotice(error, 'That didn’t work.'),
        retryAction: () => startAction(actionName),
        confirmSignOut,
        confirmDeletion: () => setIsConfirmingDeletion(true),
        deletionDialog: isConfirmingDeletion ? deletionDialog : null,
    };
}
