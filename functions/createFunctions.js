import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createAccountController } from './controller/accountController.js';
import { createPageController } from './controller/pageController.js';
import { createQuizController } from './controller/quizController.js';
import { createSignInController } from './controller/signInController.js';
import { createSupportConsoleController } from './controller/supportConsoleController.js';
import { createSupportController } from './controller/supportController.js';
import { createMailer } from './gateway/mailer.js';
import { createEndpointFactory } from './http/endpoint.js';
import { createAccountRepository } from './repository/accountRepository.js';
import { createEntitlementRepository } from './repository/entitlementRepository.js';
import { createQuizRepository } from './repository/quizRepository.js';
import { createRateLimitRepository } from './repository/rateLimitRepository.js';
import { createSignInCodeRepository } from './repository/signInCodeRepository.js';
import { createSupportRepository } from './repository/supportRepository.js';
import { createAccountService } from './service/accountService.js';
import { createEntitlementService } from './service/entitlementService.js';
import { createQuizService } from './service/quizService.js';
import { createRateLimiter } from './service/rateLimiter.js';
import { createSignInService } from './service/signInService.js';
import { createSupportService } from './service/supportService.js';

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
    const quizRepository = createQuizRepository(firestore);
    const rateLimitRepository = createRateLimitRepository(firestore);
    const signInCodeRepository = createSignInCodeRepository(firestore);
    const supportRepository = createSupportRepository(firestore);

    const mailer = createMailer(getSettings);
    const rateLimiter = createRateLimiter({ rateLimitRepository });
    const accountService = createAccountService({
        accountRepository,
        entitlementRepository,
        quizRepository,
        rateLimiter,
    });
    const entitlementService = createEntitlementService({ accountRepository, entitlementRepository, storeVerifiers });
    const quizService = createQuizService({ quizRepository });
    const signInService = createSignInService({ accountRepository, signInCodeRepository, rateLimiter, mailer });
    const supportService = createSupportService({ supportRepository, rateLimiter });

    const createEndpoint = createEndpointFactory(auth);

    return {
        ...createSignInController({ createEndpoint, signInService }),
        ...createAccountController({ createEndpoint, accountService, entitlementService }),
        ...createPageController({ getSettings }),
        ...createQuizController({ createEndpoint, entitlementService, quizService }),
        ...createSupportController({ createEndpoint, supportService }),
        ...createSupportConsoleController({ getSettings }),
    };
}
