import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createAccountController } from './controller/accountController.js';
import { createPageController } from './controller/pageController.js';
import { createSignInController } from './controller/signInController.js';
import { createMailer } from './gateway/mailer.js';
import { createEndpointFactory } from './http/endpoint.js';
import { createQuizFunctions } from './quizFunctions.js';
import { createAccountRepository } from './repository/accountRepository.js';
import { createEntitlementRepository } from './repository/entitlementRepository.js';
import { createRateLimitRepository } from './repository/rateLimitRepository.js';
import { createSignInCodeRepository } from './repository/signInCodeRepository.js';
import { createAccountService } from './service/accountService.js';
import { createEntitlementService } from './service/entitlementService.js';
import { createRateLimiter } from './service/rateLimiter.js';
import { createSignInService } from './service/signInService.js';
import { createSupportFunctions } from './supportFunctions.js';

/**
 * Builds every Cloud Function, keyed by name.
 * `getSettings` is called only while handling a request, because secrets have no value during deployment.
 */
export function createFunctions({ getSettings, storeVerifiers }) {
    const app = initializeApp();
    const auth = getAuth(app);
    const firestore = getFirestore(app);

    const accountRepository = createAccountRepository({ auth, firestore });
    const entitlementRepository = createEntitlementRepository(firestore);
    const signInCodeRepository = createSignInCodeRepository(firestore);

    const mailer = createMailer(getSettings);
    const rateLimiter = createRateLimiter({ rateLimitRepository: createRateLimitRepository(firestore) });
    const accountService = createAccountService({ accountRepository, entitlementRepository });
    const entitlementService = createEntitlementService({ entitlementRepository, storeVerifiers });
    const signInService = createSignInService({ accountRepository, signInCodeRepository, rateLimiter, mailer });

    const createEndpoint = createEndpointFactory(auth);
    const dependencies = { auth, firestore, getSettings, createEndpoint, rateLimiter, entitlementService };

    return {
        ...createSignInController({ createEndpoint, signInService }),
        ...createAccountController({ createEndpoint, accountService, entitlementService }),
        ...createPageController({ getSettings }),
        ...createQuizFunctions(dependencies),
        ...createSupportFunctions(dependencies),
    };
}
