export function createSignInApi(httpClient) {
    return {
        async requestLink({ email, secretHash }) {
            await httpClient.post('requestSignInLink', { email, secretHash });
        },

        /** Resolves to a Firebase custom token. */
        async redeemCode({ email, code, secret }) {
            const { data } = await httpClient.post('redeemSignInCode', { email, code, secret });
            return data.customToken;
        },
    };
}
