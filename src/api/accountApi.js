export function createAccountApi(httpClient) {
    return {
        termsUrl: httpClient.getUri({ url: 'terms' }),
        privacyUrl: httpClient.getUri({ url: 'privacy' }),

        async deleteAccount() {
            await httpClient.post('deleteAccount', {});
        },

        async isAccountDeleted(uid) {
            const { data } = await httpClient.post('getAccountStatus', { uid });
            return data.isDeleted === true;
        },
    };
}
