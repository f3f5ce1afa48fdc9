import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { CODE_LIFETIME_MINUTES } from '../utilities/account/signInInput';
import { RequestError } from '../utilities/requestError';
import { createPersistedSlice } from './persistedSlice';

const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * 60 * 1000;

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

function hasValidCode({ sentAt }) {
    return sentAt !== null && Date.now() - Date.parse(sentAt) < CODE_LIFETIME_MS;
}

/**
 * The steps of signing in. An emailed code works only together with the secret of the request, which
 * stays in this device's secure storage. `email` is the address of the latest request, even one that failed.
 */
export function createSignInStore({ services }) {
    const { api, auth, crashReporter, secrets, secureStorage, socialSignIn } = services;
    // A Firebase sign-in consumes the code even when its response is lost, so a retry needs the same token.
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
                if (request) {
                    set({ email: request.email, isAwaitingCode: hasValidCode(request) });
                }
            },

            async requestLink(email) {
                const previousRequest = await readRequest();
                // The secret lasts until a sign-in, so an earlier mail still works if this request is refused.
                const { secret, secretHash } = previousRequest ?? (await secrets.generateSecret());
                const sentAt = previousRequest?.email === email ? previousRequest.sentAt : null;
                const request = { email, secret, secretHash, sentAt };
                // Stored first, because the mail can arrive even when the response is lost.
                await slice.replace({ request });
                set({ email });
                await api.signIn.requestLink({ email, secretHash });
                await slice.replace({ request: { ...request, sentAt: new Date().toISOString() } });
                set({ isAwaitingCode: true });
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

            enterCode: () => set({ isAwaitingCode: true }),

            changeEmail: () => set({ isAwaitingCode: false }),
        };
    });
}
