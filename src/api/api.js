import { createAccountApi } from './accountApi';
import { createEntitlementApi } from './entitlementApi';
import { createHttpClient } from './httpClient';
import { createQuizApi } from './quizApi';
import { createSignInApi } from './signInApi';
import { createSupportApi } from './supportApi';

/** Builds every resource module over one HTTP client. `options` are those of createHttpClient. */
export function createApi(options) {
    const httpClient = createHttpClient(options);
    return {
        account: createAccountApi(httpClient),
        entitlement: createEntitlementApi(httpClient),
        quiz: createQuizApi(httpClient),
        signIn: createSignInApi(httpClient),
        support: createSupportApi(httpClient),
    };
}
