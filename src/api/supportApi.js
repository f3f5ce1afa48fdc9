export function createSupportApi(httpClient) {
    return {
        /** Resolves to the stored message. Posting the same `id` again stores nothing. */
        async postMessage({ id, body }) {
            const { data } = await httpClient.post('postSupportMessage', { id, body });
            return data.message;
        },

        /** Resolves to one page, oldest first. `before` and `after` are sequence numbers; the default is the newest page. */
        async listMessages({ before, after } = {}) {
            const { data } = await httpClient.post('listSupportMessages', { before, after });
            return data.messages;
        },
    };
}
