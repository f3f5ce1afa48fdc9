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

    async function confirmDeletion() {
        const isConfirmed = await confirm({
            title: 'Delete your account?',
            message:
                'Your pages, streak, quiz results and messages will be gone for good.\n\n' +
                `This does not cancel a subscription. Billing continues until you cancel it in ${subscription.storeName}.`,
            confirmLabel: 'Delete forever',
            cancelLabel: 'Keep my account',
            isDestructive: true,
        });
        if (isConfirmed) {
            startAction('deleteAccount');
        }
    }

    return {
        email: user?.email,
        runningAction: isPending ? actionName : null,
        notice: error && getErrorNotice(error, 'That didn’t work.'),
        retryAction: () => startAction(actionName),
        confirmSignOut,
        confirmDeletion,
    };
}
