import { RequestError } from '../../src/utilities/requestError';

export const OFFLINE_ERROR = new RequestError('Network Error', { kind: 'offline' });
export const PREMIUM_ENTITLEMENT = {
    isPremium: true,
    expiresAt: new Date(2099, 5, 15).toISOString(),
    willRenew: true,
    suspension: null,
};
export const NO_ENTITLEMENT = { isPremium: false, expiresAt: null, willRenew: false, suspension: null };

/** The server as a new subscriber sees it. Every method is a Jest mock. */
export function createFakeApi({ entitlement = PREMIUM_ENTITLEMENT } = {}) {
    return {
        account: {
            termsUrl: 'https://functions.example.com/terms',
            privacyUrl: 'https://functions.example.com/privacy',
            deleteAccount: jest.fn(async () => {}),
            isAccountDeleted: jest.fn(async () => false),
        },
        entitlement: {
            getEntitlement: jest.fn(async () => entitlement),
            verifyPurchase: jest.fn(async () => ({ ...PREMIUM_ENTITLEMENT, isPending: false })),
        },
        quiz: {
            getQuizDay: jest.fn(),
            getQuizResult: jest.fn(async () => ({ date: '2027-03-14', nextQuizInMs: 3_600_000, result: null })),
            submitQuiz: jest.fn(),
        },
        signIn: { requestLink: jest.fn(async () => {}), redeemCode: jest.fn(async () => 'custom-token') },
        support: { postMessage: jest.fn(), listMessages: jest.fn(async () => []) },
    };
}
