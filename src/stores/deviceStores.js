import { createAccountDeletionStore } from './accountDeletionStore';
import { createChildModeStore } from './childModeStore';
import { createSessionStore } from './sessionStore';
import { createSignInStore } from './signInStore';
import { createTourStore } from './tourStore';
import { createTrialPageStore } from './trialPageStore';

/** The stores that exist whether or not a user is signed in. */
export function createDeviceStores({ services }) {
    const session = createSessionStore({ services });
    return {
        accountDeletion: createAccountDeletionStore({ services }, session),
        childMode: createChildModeStore({ services }),
        session,
        signIn: createSignInStore({ services }),
        tour: createTourStore({ services }),
        trialPage: createTrialPageStore({ services }),
    };
}
