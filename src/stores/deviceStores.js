import { createAccountDeletionStore } from './accountDeletionStore';
import { createSessionStore } from './sessionStore';
import { createSignInStore } from './signInStore';
import { createTourStore } from './tourStore';

/** The stores that exist whether or not a user is signed in. */
export function createDeviceStores({ services }) {
    const session = createSessionStore({ services });
    return {
        accountDeletion: createAccountDeletionStore({ services }, session),
        session,
        signIn: createSignInStore({ services }),
        tour: createTourStore({ services }),
    };
}
