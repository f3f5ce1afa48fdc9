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
    const actions = {
        requestLink: signIn.requestLink,
        resendLink: () => signIn.requestLink(signIn.email),
        redeemCode: signIn.redeemCode,
        apple: () => signIn.signInWithProvider('apple'),
        google: () => signIn.signInWithProvider('google'),
    };
    const [runAction, { variables: lastAction, isPending, isSuccess, error, reset: clearNotice }] = useAction(
        ({ name, input }) => actions[name](input),
        { isExpectedError: findErrorNotice },
    );
    const redeemCode = (code) => runAction({ name: 'redeemCode', input: code });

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
        // A mail may have arrived although its request failed, and an earlier mail outlasts a refused request.
        canEnterCode: signIn.request !== null && !isPending,
        providers: socialSignIn.providers,
        runningAction: isPending ? lastAction.name : null,
        notice: getNotice(),
        // A retry repeats the last input, so each form calls clearNotice when its field is edited.
        retryAction: () => runAction(lastAction),
        clearNotice,
        redeemCode,
        requestLink: (email) => runAction({ name: 'requestLink', input: email }),
        resendLink: () => runAction({ name: 'resendLink' }),
        signInWithProvider: (provider) => runAction({ name: provider }),
        enterCode() {
            clearNotice();
            signIn.enterCode();
        },
        changeEmail() {
            clearNotice();
            signIn.changeEmail();
        },
    };
}
