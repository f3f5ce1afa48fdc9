import { createSessionStore } from './sessionStore';
import { createSignInStore } from './signInStore';
import { createTourStore } from './tourStore';

/** The stores that exist whether or not a user is signed in. */
export function createDeviceStores({ services }) {
    return {
        session: createSessionStore({ services }),
        signIn: createSignInStore({ services }),
        tour: createTourStore({ services }),
    };
}
