import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { RequestError } from '../utilities/requestError';
import { createPersistedSlice } from './persistedSlice';

const CODE_LIFETIME_MS = 10 * 60 * 1000;

const linkRequestSchema = z.object({
    email: z.string(),
    secret: z.string(),
    secretHash: z.string(),
    sentAt: z.iso.datetime().nullable(),
});

const persistence = {
    key: 'signInRequest',
    schema: z.object({ request: linkRequestSchema.nullable() }),
    migrations: [(request) => ({ request })],
    defaults: { request: null },
};

/**
 * The steps of signing in. An emailed code works only together with the secret of the request, which
 * stays in this device's secure storage. `email` is the address of the latest request.
 */
export function createSignInStore({ services }) {
    const { api, auth, crashReporter, secrets, secureStorage, socialSignIn } = services;
    // The server accepts a code once, so its token is kept for a retry of the Firebase sign-in.
    const customTokensByCode = new Map();

    return createStore((set, get) => {
        const slice = createPersistedSlice({ services, storage: secureStorage, ...persistence }, set, get);

        async function readRequest() {
            await slice.load();
            return get().request;
        }

        async function clearRequest() {
            set({ email: '', isAwaitingCode: false });
            customTokensByCode.clear();
            await slice.reset().catch(crashReporter.reportError);
        }

        return {
            ...slice,
            email: '',
            isAwaitingCode: false,

            async load() {
                const request = await readRequest();
                if (request?.sentAt && Date.now() - Date.parse(request.sentAt) < CODE_LIFETIME_MS) {
                    set({ email: request.email, isAwaitingCode: true });
                }
            },

            async requestLink(email) {
                const previousRequest = await readRequest();
                // A resend keeps the secret, so the earlier mail still works if the resend is refused.
                const request =
                    previousRequest?.email === email
                        ? previousRequest
                        : { email, ...(await secrets.generateSecret()), sentAt: null };
                // Stored first, because the mail can arrive even when the response is lost.
                await slice.replace({ request });
                await api.signIn.requestLink({ email, secretHash: request.secretHash });
                await slice.replace({ request: { ...request, sentAt: new Date().toISOString() } });
                set({ email, isAwaitingCode: true });
            },

            async redeemCode(code) {
                const request = await readRequest();
                if (!request) {
                    throw new RequestError('This device holds no secret for the sign-in code', {
                        kind: 'refused',
                        code: 'missing-secret',
                    });
                }
                if (!customTokensByCode.has(code)) {
                    const { email, secret } = request;
                    customTokensByCode.set(code, await api.signIn.redeemCode({ email, code, secret }));
                }
                await auth.signInWithCustomToken(customTokensByCode.get(code));
                await clearRequest();
            },

            async signInWithProvider(provider) {
                const providerToken = await socialSignIn.requestToken(provider);
                if (providerToken) {
                    await auth.signInWithProviderToken(providerToken);
                    await clearRequest();
                }
            },

            changeEmail: () => set({ isAwaitingCode: false }),
        };
    });
}
