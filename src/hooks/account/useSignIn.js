import { useEffect, useEffectEvent } from 'react';
import { findErrorNotice, getErrorNotice } from '../../utilities/account/accountNotices';
import { useAction } from '../useAction';
import { useServices } from '../useServices';
import { useStoreState } from '../useStoreState';

const RESENT_NOTICE = { tone: 'info', icon: 'email-check-outline', message: 'A new link is on its way.' };

/** `linkParams` are the route params of the sign-in link that opened the screen, if any. */
export function useSignIn(linkParams) {
    const { socialSignIn } = useServices();
    const signIn = useStoreState('signIn');
    const [runAction, { variables: lastAction, isPending, isSuccess, error, reset: resetAction }] = useAction(
        ({ operation }) => operation(),
        { isExpectedError: findErrorNotice },
    );
    const startAction = (name, operation) => runAction({ name, operation });

    const redeemCode = (code) => startAction('redeemCode', () => signIn.redeemCode(code));

    const redeemLinkCode = useEffectEvent(redeemCode);
    useEffect(() => {
        if (linkParams?.code) {
            redeemLinkCode(linkParams.code);
        }
    }, [linkParams]);

    function getNotice() {
        if (error) {
            return getErrorNotice(error, 'We couldn’t sign you in.');
        }
        return isSuccess && lastAction.name === 'resendLink' ? RESENT_NOTICE : null;
    }

    return {
        email: signIn.email,
        isAwaitingCode: signIn.isAwaitingCode,
        providers: socialSignIn.providers,
        runningAction: isPending ? lastAction.name : null,
        notice: getNotice(),
        retryAction: () => runAction(lastAction),
        clearNotice: resetAction,
        redeemCode,
        requestLink: (email) => startAction('requestLink', () => signIn.requestLink(email)),
        resendLink: () => startAction('resendLink', () => signIn.requestLink(signIn.email)),
        signInWithProvider: (provider) => startAction(provider, () => signIn.signInWithProvider(provider)),
        changeEmail() {
            resetAction();
            signIn.changeEmail();
        },
    };
}
